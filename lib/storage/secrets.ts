import PQueue from 'p-queue';
import type { Keychain } from './keychain';

export type SecretKey = `token.${string}` | `proxy.${string}` | 'relay';

// A keychain cannot be listed and can outlive the app, so it carries its own list of keys.
const INDEX_KEY = 'index';

const changes = new PQueue({ concurrency: 1 });

const readIndex = async (keychain: Keychain) => (await keychain.get(INDEX_KEY))?.split(' ') ?? [];

export const readSecret = (keychain: Keychain, key: SecretKey): Promise<string | null> => keychain.get(key);

export function saveSecret(keychain: Keychain, key: SecretKey, secret: string): Promise<void> {
  return changes.add(async () => {
    await keychain.set(INDEX_KEY, [...new Set([...(await readIndex(keychain)), key])].join(' '));
    await keychain.set(key, secret);
  });
}

export function removeSecrets(keychain: Keychain, keys: SecretKey[] | 'all'): Promise<void> {
  return changes.add(async () => {
    const index = await readIndex(keychain);
    const removed: string[] = keys === 'all' ? index : keys;
    for (const key of removed) await keychain.remove(key);
    const kept = index.filter((key) => !removed.includes(key));
    await (kept.length > 0 ? keychain.set(INDEX_KEY, kept.join(' ')) : keychain.remove(INDEX_KEY));
  });
}
