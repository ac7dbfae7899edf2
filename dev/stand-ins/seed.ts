import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { hostSchema, type Host } from '@/lib/model/host';
import { unwrap, wrap } from '@/lib/storage/envelope';
import type { Keychain } from '@/lib/storage/keychain';
import { saveSecret } from '@/lib/storage/secrets';
import type { StandInOptions } from './services';

export interface SeededHost {
  host: Host;
  token: string | null;
}

export interface Seed extends StandInOptions {
  hosts?: SeededHost[];
}

declare global {
  var pullfinchSeed: Seed | undefined;
}

const HOSTS = 'hosts/';
const MARKER = 'dev.seeded';
/** Outside AsyncStorage, so that Delete all data does not bring the hosts back. */
const markers = Platform.OS === 'web' ? sessionStorage : SecureStore;

export const readSeed = (): Seed =>
  globalThis.pullfinchSeed ?? JSON.parse(process.env.EXPO_PUBLIC_DEV_SEED || '{}');

function saveHostsOnce(seeded: SeededHost[]) {
  const addresses = seeded.map(({ host }) => host.baseUrl).join();
  if (seeded.length === 0 || markers.getItem(MARKER) === addresses) return;
  markers.setItem(MARKER, addresses);
  void AsyncStorage.multiSet(seeded.map(({ host }) => [HOSTS + host.id, wrap(host)]));
}

async function restoreTestLogins(seeded: SeededHost[], keychain: Keychain) {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(HOSTS));
  for (const [, text] of await AsyncStorage.multiGet(keys)) {
    const saved = unwrap(text ?? '', hostSchema);
    if (!saved?.hasToken) continue;
    const logins = seeded.filter(({ host }) => host.baseUrl === saved.baseUrl);
    const token = (logins.find(({ host }) => host.id === saved.id) ?? logins[0])?.token;
    if (token) await saveSecret(keychain, `token.${saved.id}`, token);
  }
}

/**
 * A phone cannot wait for this before it mounts the app, and need not: AsyncStorage answers calls in order,
 * and these come before the app's own.
 */
export async function plantSeed({ hosts = [], keychain: given }: Seed, keychain: Keychain): Promise<void> {
  saveHostsOnce(hosts);
  if (!given) await restoreTestLogins(hosts, keychain);
}
