import AsyncStorage from '@react-native-async-storage/async-storage';
import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';
import * as z from 'zod';
import { unwrap, wrap } from './envelope';

const MAX_BYTES = 40 * 1024 * 1024;
/** Android cannot read a row of about 2 MB back. */
const PIECE_BYTES = 1024 * 1024;
const PREFIX = 'cache/';
const ORDER_KEY = `${PREFIX}order`;

const savedSchema = z.object({ savedAt: z.number(), value: z.unknown() });
const orderSchema = z.array(z.string());

export const isCacheKey = (key: string): boolean => key.startsWith(PREFIX);

// A key holds its value's size, so the list of keys is the index and no record depends on another.
const keysOf = (id: string, size: number) =>
  Array.from({ length: Math.ceil(size / PIECE_BYTES) }, (_, piece) => `${PREFIX}${size}/${piece}/${id}`);

let evictedKeys: string[] = [];
const sizes = new LRUCache<string, number>({
  maxSize: MAX_BYTES,
  sizeCalculation: (size) => size,
  dispose: (size, id) => evictedKeys.push(...keysOf(id, size)),
});
const changes = new PQueue({ concurrency: 1 });

async function removeEvicted() {
  const keys = evictedKeys;
  evictedKeys = [];
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

const saveOrder = () =>
  sizes.size > 0
    ? AsyncStorage.setItem(ORDER_KEY, wrap([...sizes.rkeys()]))
    : AsyncStorage.removeItem(ORDER_KEY);

// In ASCII a length is a size in bytes, and no piece can end inside a character.
const toAscii = (json: string) =>
  json.replace(/[^\0-~]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);

async function store(id: string, text: string) {
  const pieces = keysOf(id, text.length).map((key, index): [string, string] => [
    key,
    text.slice(index * PIECE_BYTES, (index + 1) * PIECE_BYTES),
  ]);
  sizes.set(id, text.length);
  await removeEvicted();
  if (!sizes.has(id)) return;
  try {
    await AsyncStorage.multiSet(pieces);
  } catch {
    // The device is full. This value is given up, and the oldest one makes room for the next.
    sizes.delete(id);
    if (pieces.length === 1) sizes.pop();
    await removeEvicted();
  }
}

/** What hosts last answered. All of it can be fetched again, so a failed read or write is only a miss. */
export const cache = {
  async open(allKeys: readonly string[]): Promise<void> {
    sizes.clear();
    evictedKeys = [];
    for (const key of allKeys) {
      const [, size, id] = /^cache\/([1-9]\d*)\/\d+\/(.*)$/s.exec(key) ?? [];
      if (id) sizes.set(id, Number(size));
    }
    const order = await AsyncStorage.getItem(ORDER_KEY).catch(() => null);
    for (const id of unwrap(order ?? '', orderSchema) ?? []) sizes.get(id);
  },

  has: (id: string): boolean => sizes.has(id),

  async read<T>(id: string, schema: z.ZodType<T>): Promise<{ value: T; savedAt: number } | undefined> {
    const size = sizes.get(id);
    if (size === undefined) return undefined;
    const keys = keysOf(id, size);
    const pieces = new Map(await AsyncStorage.multiGet(keys).catch(() => []));
    const saved = unwrap(keys.map((key) => pieces.get(key)).join(''), savedSchema);
    const value = schema.safeParse(saved?.value);
    if (saved && value.success) return { value: value.data, savedAt: saved.savedAt };
    if (sizes.peek(id) === size) await cache.remove((other) => other === id).catch(() => {});
    return undefined;
  },

  write(id: string, value: unknown): Promise<void> {
    const savedAt = Date.now();
    return changes
      .add(async () => {
        // The screen that waits for this value is drawn first.
        await new Promise((resolve) => setTimeout(resolve));
        await store(id, toAscii(wrap({ savedAt, value })));
        if (changes.size === 0) await saveOrder();
      })
      .catch(() => {});
  },

  remove(matches: (id: string) => boolean): Promise<void> {
    return changes.add(async () => {
      for (const id of [...sizes.keys()].filter(matches)) sizes.delete(id);
      await removeEvicted();
      await saveOrder();
    });
  },
};
