import { createLogSource } from '../hosts/log-source';
import { createHttpsRelay } from '../push/https-relay';
import type { Services } from '../services';
import { deviceFetch } from './fetch';
import { deviceKeychain } from './keychain';
import { createDeviceNetwork } from './network';
import { createDeviceNotifications } from './notifications';

export const createDeviceServices = (): Services => ({
  fetch: deviceFetch,
  keychain: deviceKeychain,
  network: createDeviceNetwork(),
  notifications: createDeviceNotifications(),
  pushRelay: createHttpsRelay(deviceFetch),
  createLogSource,
});
