import './global.css';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { createRuntime, RuntimeContext } from './lib/queries/runtime';
import type { Services } from './lib/services';

const routes = require.context('./app', true, /\.tsx$/);

const FIRST_SCREEN = ['./_layout.tsx', './(tabs)/_layout.tsx', './(tabs)/index.tsx'];

/** Mounts the app on the services that the entry point hands in. */
export function start(services: Services): void {
  const runtime = createRuntime(services);
  // The router would load these one after another, and the last two only once storage has been read.
  FIRST_SCREEN.forEach((route) => routes(route));
  registerRootComponent(function Pullfinch() {
    return (
      <RuntimeContext value={runtime}>
        <ExpoRoot context={routes} />
      </RuntimeContext>
    );
  });
}
