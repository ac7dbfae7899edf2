import AsyncStorage from '@react-native-async-storage/async-storage';
import PQueue from 'p-queue';
import { createStore } from 'zustand';
import { cache, isCacheKey } from './cache';
import { wrap } from './envelope';

/** Everything that the user saved, as stored text by key. Keys are `COLLECTION/ID`. */
export const records = createStore<Record<string, string>>(() => ({}));

/** Keys whose latest text is only in memory, because the device refused to store it. */
export const unsavedKeys = createStore<string[]>(() => []);

const writes = new PQueue({ concurrency: 1 });

/** Rejects when the device cannot be read: starting empty instead would let new records replace old ones. */
export async function openStorage(): Promise<{ isNewInstall: boolean }> {
  const keys = await AsyncStorage.getAllKeys();
  const recordKeys = keys.filter((key) => !isCacheKey(key));
  const [entries] = await Promise.all([AsyncStorage.multiGet(recordKeys), cache.open(keys)]);
  records.setState(Object.fromEntries(entries.map(([key, text]) => [key, text ?? ''])), true);
  return { isNewInstall: keys.length === 0 };
}

async function store(keys: string[]) {
  for (const key of keys) {
    const text = records.getState()[key];
    await (text === undefined ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, text));
  }
}

function persist(changed: string[]): Promise<boolean> {
  return writes.add(async () => {
    const keys = [...new Set([...changed, ...unsavedKeys.getState()])];
    try {
      // On a full device the cache gives way to what cannot be fetched again.
      await store(keys).catch(() => cache.remove(() => true).then(() => store(keys)));
      if (unsavedKeys.getState().length > 0) unsavedKeys.setState([], true);
      return true;
    } catch {
      unsavedKeys.setState(keys, true);
      return false;
    }
  });
}

/** Takes effect in memory at once, and resolves to whether the device stored it. */
export function saveRecord(key: string, value: unknown): Promise<boolean> {
  records.setState({ [key]: wrap(value) });
  return persist([key]);
}

export function removeRecords(matches: (key: string) => boolean): Promise<boolean> {
  const entries = Object.entries(records.getState());
  records.setState(Object.fromEntries(entries.filter(([key]) => !matches(key))), true);
  return persist(entries.map(([key]) => key).filter(matches));
}
