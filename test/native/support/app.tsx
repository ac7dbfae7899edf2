import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import type { ReactTestInstance } from 'react-test-renderer';
import type { FakeHost } from '@/dev/fakes/host';
import { createDeviceServices } from '@/lib/device/services';
import { createRuntime, RuntimeContext, type Runtime } from '@/lib/queries/runtime';
import { cache } from '@/lib/storage/cache';
import { wrap } from '@/lib/storage/envelope';
import { saveSecret } from '@/lib/storage/secrets';
import { nativeFaults } from './native-rules';
import { hold, nativeViews, setNetwork } from './phone';

const routes = getMockContext('./app');
// Loading them here keeps a cold transform cache out of the first test's time limit.
routes.keys().forEach(routes);

type Role = Parameters<typeof screen.getByRole>[0];
type Name = string | RegExp;

let runtime: Runtime | undefined;

afterEach(async () => {
  runtime?.connections.closeAll();
  runtime?.queryClient.clear();
  await cache.remove(() => true);
});

/** Mounts app/ on the device's own services, as index.ts does, with these hosts already saved. */
export async function launch(...fakes: FakeHost[]): Promise<void> {
  runtime = createRuntime(createDeviceServices());
  for (const fake of fakes) {
    const { host } = fake.seed();
    await AsyncStorage.setItem(`hosts/${host.id}`, wrap(host));
    await saveSecret(runtime.services.keychain, `token.${host.id}`, fake.token);
  }
  render(
    <RuntimeContext value={runtime}>
      <ExpoRoot context={routes} />
    </RuntimeContext>,
  );
  await waitFor(() => hold('upright'));
  setNetwork({ isConnected: true });
}

export const openSheets = () => nativeViews('Modal');

/** What a finger can reach: the topmost sheet, or else the screen. */
export function front() {
  const sheet = openSheets().at(-1);
  return sheet ? within(sheet) : screen;
}

/**
 * Waits for an element, and holds everything that is drawn by then to the rules of a phone. `then` runs in
 * the same turn, before a reply can replace the element.
 */
async function reach(get: () => ReactTestInstance, then?: (element: ReactTestInstance) => void) {
  const { element, faults } = await waitFor(() => {
    const found = { element: get(), faults: nativeFaults() };
    then?.(found.element);
    return found;
  });
  expect(faults).toEqual([]);
  return element;
}

const enabled = (name: Name, role: Role = 'button') =>
  front().getByRole(role, { name, disabled: false, busy: false });

export const see = (text: Name) => reach(() => front().getAllByText(text)[0]!);
export const labelled = (label: Name) => reach(() => front().getByLabelText(label));
export const control = (name: Name, role?: Role) => reach(() => enabled(name, role));
export const tap = (name: Name, role?: Role) => reach(() => enabled(name, role), fireEvent.press);

function textBox(label: string) {
  const box = front()
    .getAllByLabelText(label)
    .find(({ props }) => props.onChangeText);
  if (!box) throw new Error(`No text box has the label "${label}".`);
  return box;
}

export const type = (label: string, text: string) =>
  reach(
    () => textBox(label),
    (box) => fireEvent.changeText(box, text),
  );

export const sheetsToClose = () => waitFor(() => expect(openSheets().length).toBe(0));

export async function dismissSheet(): Promise<void> {
  await tap('Dismiss');
  await sheetsToClose();
}

export async function openPull(fake: FakeHost, { title }: { title: string }): Promise<void> {
  await launch(fake);
  await tap(new RegExp(`^${title}`));
  await control(/^Conversation/, 'tab');
}
