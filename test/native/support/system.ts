import { create } from 'zustand';

/** A native event, with the subscription that Expo's and React Native's modules hand out. */
function createEvent<T>() {
  const listeners = new Set<(value: T) => void>();
  return {
    emit: (value: T) => [...listeners].forEach((listener) => listener(value)),
    addListener(listener: (value: T) => void) {
      listeners.add(listener);
      return { remove: () => void listeners.delete(listener) };
    },
  };
}

export const keychain = new Map<string, string>();

/** The native half of expo-secure-store. Its JavaScript half, which refuses some keys, is the real one. */
export const secureStore = {
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  getValueWithKeyAsync: async (key: string) => keychain.get(key) ?? null,
  setValueWithKeyAsync: jest.fn(async (value: string, key: string) => void keychain.set(key, value)),
  deleteValueWithKeyAsync: async (key: string) => void keychain.delete(key),
};

export const DEVICE_TOKEN = 'c0ffee'.repeat(8);
export const pushTokens = createEvent<{ data: string }>();
export const pushTaps = createEvent<object>();

export const notifications = {
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => null),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: DEVICE_TOKEN })),
  getLastNotificationResponse: jest.fn((): object | null => null),
  clearLastNotificationResponse: jest.fn(),
  addPushTokenListener: pushTokens.addListener,
  addNotificationResponseReceivedListener: jest.fn(pushTaps.addListener),
};

export const tapOnPush = (data: object) => ({
  notification: { date: 1, request: { identifier: JSON.stringify(data), content: { data } } },
});

const useKeyboardState = create(() => ({ isVisible: false, height: 0 }));

export const keyboard = {
  useKeyboardState,
  KeyboardController: { isVisible: () => useKeyboardState.getState().isVisible },
};
