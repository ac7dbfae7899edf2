import '@expo/metro-runtime';
import { start } from '@/start';
import { plantSeed, readSeed } from './stand-ins/seed';
import { createStandIns, type Controls } from './stand-ins/services';

declare global {
  /** For tests and the debugger's console. */
  var pullfinch: Controls;
}

const seed = readSeed();
const { services, controls } = createStandIns(seed);
globalThis.pullfinch = controls;
void plantSeed(seed, services.keychain);
start(services);
