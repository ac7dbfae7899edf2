// Leaves the sandbox with the globals that Hermes and React Native provide. jest-expo has added Expo's own.
import { Platform } from 'react-native';

const ABSENT: [object, string[]][] = [
  [
    globalThis,
    ['Buffer', 'crypto', 'WebAssembly', 'MessageChannel', 'BroadcastChannel', 'SharedArrayBuffer'],
  ],
  [Intl, ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames', 'Locale']],
  [Array.prototype, ['toSorted']],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
];
for (const [owner, names] of ABSENT) for (const name of names) Reflect.deleteProperty(owner, name);

// These lack much of what Node's have, such as a signal's `reason` and `throwIfAborted`.
const { AbortController, AbortSignal } = jest.requireActual('abort-controller/dist/abort-controller');
const { Headers, Request, Response } = jest.requireActual('whatwg-fetch');
Object.assign(globalThis, { AbortController, AbortSignal, Headers, Request, Response, self: globalThis });
Object.defineProperty(globalThis, 'navigator', { value: { product: 'ReactNative' }, configurable: true });

// Metro writes this into the code, also of the packages that Jest runs untransformed.
Object.assign(process.env, { EXPO_OS: Platform.OS, EXPO_ROUTER_IMPORT_MODE: 'sync' });
