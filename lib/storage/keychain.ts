/** The device's secure storage. Keys hold only letters, digits, `.`, `-` and `_`, and cannot be listed. */
export interface Keychain {
  get(key: string): Promise<string | null>;
  set(key: string, secret: string): Promise<void>;
  remove(key: string): Promise<void>;
}
