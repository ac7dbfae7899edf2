import { Platform } from 'react-native';
import { deviceFetch } from '@/lib/device/fetch';
import { createDeviceNetwork } from '@/lib/device/network';
import { createLogSource } from '@/lib/hosts/log-source';
import { createHttpsRelay } from '@/lib/push/https-relay';
import type { Services } from '@/lib/services';
import { browserFetch } from './fetch';
import { createMemoryKeychain } from './keychain';
import { browserNetwork, withMeteredSwitch } from './network';
import { createNotifications, type NotificationOptions } from './notifications';
import { createRecordingRelay } from './relay';

export interface StandInOptions {
  /** The keychain's whole content, in place of the test logins. */
  keychain?: Record<string, string>;
  isMetered?: boolean;
  notifications?: NotificationOptions;
  usesRealRelay?: boolean;
}

export type Controls = ReturnType<typeof createStandIns>['controls'];

export function createStandIns(options: StandInOptions = {}) {
  const isBrowser = Platform.OS === 'web';
  const fetch = isBrowser ? browserFetch : deviceFetch;
  const controls = {
    keychain: createMemoryKeychain(options.keychain),
    network: withMeteredSwitch(isBrowser ? browserNetwork : createDeviceNetwork(), options.isMetered),
    notifications: createNotifications(options.notifications),
    pushRelay: createRecordingRelay(),
  };
  const services: Services = { ...controls, fetch, createLogSource };
  if (options.usesRealRelay) services.pushRelay = createHttpsRelay(fetch);
  return { services, controls };
}
