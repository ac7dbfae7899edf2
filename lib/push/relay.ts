export interface DeviceToken {
  platform: 'ios' | 'android';
  token: string;
}

/** The user's own webhook relay. Both calls reject with a `HostError`. */
export interface PushRelay {
  register(relayUrl: string, device: DeviceToken, key: string): Promise<void>;
  unregister(relayUrl: string, device: DeviceToken, key: string): Promise<void>;
}
