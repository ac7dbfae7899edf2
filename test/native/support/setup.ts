import './engine';
import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import { format } from 'node:util';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { StyleSheet } from 'nativewind';
// NativeWind leaves React Native's components alone under Jest unless this is loaded.
import 'react-native-css-interop/dist/runtime/components';
import { resetInternet } from './native-fetch';
import { keyboard, keychain } from './system';

jest.unmock('react-native/Libraries/AppState/AppState');
jest.mock('react-native/Libraries/AppState/NativeAppState', () => ({
  getConstants: () => ({ initialAppState: 'active' }),
  getCurrentAppState() {},
  addListener() {},
  removeListeners() {},
}));
jest.mock('expo/src/winter/fetch/ExpoFetchModule', () => jest.requireActual('./native-fetch'));
jest.mock('expo-secure-store/build/ExpoSecureStore', () => jest.requireActual('./system').secureStore);
jest.mock('expo-notifications', () => jest.requireActual('./system').notifications);
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
  impactAsync: jest.fn(async () => {}),
}));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: { scheme: 'pullfinch', version: '1.0.0' } },
}));
jest.mock('react-native-reanimated', () => ({ useReducedMotion: () => false }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () => ({
  ...jest.requireActual('react-native-keyboard-controller/jest'),
  ...jest.requireActual('./system').keyboard,
}));

configure({ asyncUtilTimeout: 15_000 });
StyleSheet.registerCompiled(JSON.parse(process.env.COMPILED_CLASSES!));

let complaints: string[] = [];

beforeEach(async () => {
  // NativeWind reports a component that it had to remount through `log`.
  for (const level of ['error', 'warn', 'log'] as const) {
    console[level] = (...parts) => void complaints.push(format(...parts));
  }
  resetInternet();
  keychain.clear();
  keyboard.useKeyboardState.setState({ isVisible: false, height: 0 });
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

afterEach(() => {
  // The app runs on real timers, so replies arrive between a test's steps as they do on a phone.
  const unexpected = complaints.filter((text) => !text.includes('not wrapped in act('));
  complaints = [];
  expect(unexpected).toEqual([]);
});
