import type { DeviceToken } from '@/lib/push/relay';
import type { Notifications } from '@/lib/services';

export interface NotificationOptions {
  /** How the system answers when asked. The default is true. */
  isPermitted?: boolean;
  /** Null for a phone that gets no token. */
  device?: DeviceToken | null;
  /** The data of the notification whose tap launched the app. */
  launchedBy?: unknown;
}

const DEFAULT_DEVICE: DeviceToken = { platform: 'ios', token: 'f1'.repeat(32) };

function createChannel<T>() {
  const listeners = new Set<(value: T) => void>();
  return {
    emit: (value: T) => listeners.forEach((listener) => listener(value)),
    subscribe(listener: (value: T) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export function createNotifications(options: NotificationOptions = {}) {
  let { isPermitted = true, device = DEFAULT_DEVICE, launchedBy } = options;
  let settingsOpened = 0;
  const tokens = createChannel<DeviceToken>();
  const taps = createChannel<unknown>();

  const notifications: Notifications = {
    isPermitted: async () => isPermitted,
    requestPermission: async () => isPermitted,
    openSystemSettings: async () => void settingsOpened++,
    async getDeviceToken() {
      if (!device) throw new Error('The system gave no push token.');
      // As on a phone, listeners also hear of a token that was asked for.
      tokens.emit(device);
      return device;
    },
    onDeviceToken: tokens.subscribe,
    onTap(listener) {
      if (launchedBy !== undefined) listener(launchedBy);
      launchedBy = undefined;
      return taps.subscribe(listener);
    },
  };
  return {
    ...notifications,
    setPermitted: (value: boolean) => void (isPermitted = value),
    changeDeviceToken: (next: DeviceToken) => tokens.emit((device = next)),
    tap: taps.emit,
    timesSettingsOpened: () => settingsOpened,
  };
}
