import type { Keychain } from '@/lib/storage/keychain';

/** SecureStore's rule, so that a key which a phone would refuse fails here too. */
function checked(key: string): string {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`"${key}" is not a valid keychain key.`);
  return key;
}

export function createMemoryKeychain(initial: Record<string, string> = {}) {
  const secrets = new Map(Object.entries(initial));
  const keychain: Keychain = {
    get: async (key) => secrets.get(checked(key)) ?? null,
    set: async (key, secret) => void secrets.set(checked(key), secret),
    remove: async (key) => void secrets.delete(checked(key)),
  };
  return { ...keychain, entries: () => Object.fromEntries(secrets) };
}
