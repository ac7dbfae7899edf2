import type { ClientParts } from './hosts/client';
import type { Fetch, Send } from './http/types';
import type { LogSource } from './logs/source';
import type { DeviceToken, PushRelay } from './push/relay';
import type { Keychain } from './storage/keychain';

type Unsubscribe = () => void;

export interface NetworkState {
  /** On any network, with or without the internet. */
  isConnected: boolean;
  isMetered: boolean;
}

export interface Network {
  /** Calls the listener with the current state soon, and again on each change. */
  subscribe(listener: (state: NetworkState) => void): Unsubscribe;
}

export interface Notifications {
  /** Never asks the user. */
  isPermitted(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  getDeviceToken(): Promise<DeviceToken>;
  onDeviceToken(listener: (device: DeviceToken) => void): Unsubscribe;
  /** Gets each tapped notification's data, starting with the one that launched the app. */
  onTap(listener: (data: unknown) => void): Unsubscribe;
}

/** What an entry point hands to `start`. */
export interface Services {
  fetch: Fetch;
  keychain: Keychain;
  network: Network;
  notifications: Notifications;
  pushRelay: PushRelay;
  /** `sendToProxy` carries the proxy's key, and is null for a host without a log proxy. */
  createLogSource(parts: ClientParts, sendToProxy: Send | null): LogSource;
}
