import { beforeEach, describe, expect, test, vi } from 'vitest';
import * as z from 'zod';
import { cache } from '@/lib/storage/cache';
import { createCollection } from '@/lib/storage/collection';
import { createRecentCollection } from '@/lib/storage/recent-collection';
import { openStorage, unsavedKeys } from '@/lib/storage/records';
import { removeSecrets, saveSecret } from '@/lib/storage/secrets';
import { device } from './device-store';

vi.mock('@react-native-async-storage/async-storage', async () => ({
  default: (await import('./device-store')).device,
}));

const MB = 1024 * 1024;
const notes = createCollection('notes', z.string());
const restart = openStorage;
const cached = async (id) => (await cache.read(id, z.string()))?.value;

beforeEach(async () => {
  device.reset();
  await openStorage();
});

describe('records', () => {
  test('a damaged record costs no other, and is left as it was', async () => {
    await notes.set('a', 'kept');
    const others = {
      'notes/b': '{"version":1,"da',
      'notes/c': '{"version":1,"data":7}',
      'notes/d': '{"version":99,"data":"later"}',
    };
    await device.multiSet(Object.entries(others));
    await restart();
    expect(notes.list()).toEqual(['kept']);
    expect(Object.fromEntries(device.items)).toMatchObject(others);
  });

  test('a failed read stops the start instead of starting empty', async () => {
    await notes.set('a', 'kept');
    device.isLocked = true;
    await expect(restart()).rejects.toThrow();
    device.isLocked = false;
    expect(await restart()).toEqual({ isNewInstall: false });
    expect(notes.get('a')).toBe('kept');
  });

  test('on a full device the cache gives way', async () => {
    await cache.write('host/big', 'x'.repeat(1000));
    device.capacity = device.size();
    expect(await notes.set('a', 'typed text')).toBe(true);
    await restart();
    expect(notes.get('a')).toBe('typed text');
  });

  test('a record that cannot be stored is reported, and stored with the next one', async () => {
    device.capacity = 0;
    expect(await notes.set('a', 'typed text')).toBe(false);
    expect(unsavedKeys.getState()).toEqual(['notes/a']);
    device.capacity = Infinity;
    await notes.set('b', 'more');
    await restart();
    expect(notes.list()).toEqual(['typed text', 'more']);
  });
});

test('a bounded collection keeps the records that were saved last', () => {
  const places = createRecentCollection('places', z.string(), 2);
  ['a', 'b', 'a', 'c'].forEach((id, time) => {
    vi.spyOn(Date, 'now').mockReturnValueOnce(time);
    places.set(id, id);
  });
  expect(['a', 'b', 'c'].map(places.get)).toEqual(['a', undefined, 'c']);
});

describe('cache', () => {
  test('a large value is stored in pieces of at most 1 MB and read back whole', async () => {
    const text = '🐦é'.repeat(200_000);
    await cache.write('host/big', text);
    expect(Math.max(...[...device.items.values()].map((piece) => Buffer.byteLength(piece)))).toBe(MB);
    await restart();
    expect(await cached('host/big')).toBe(text);
  });

  test('a shorter value leaves no piece of the longer one', async () => {
    await cache.write('host/a', 'x'.repeat(2 * MB));
    await cache.write('host/a', 'short');
    expect(device.size()).toBeLessThan(200);
  });

  test('past 40 MB the least recently used goes first, also across a restart', async () => {
    const big = 'x'.repeat(13 * MB);
    await cache.write('first', big);
    await cache.write('second', big);
    await cached('first');
    await cache.write('third', big);
    await restart();
    await cache.write('fourth', big);
    expect(['first', 'second', 'third', 'fourth'].filter(cache.has)).toEqual(['first', 'third', 'fourth']);
    expect(device.size()).toBeLessThan(40 * MB);
  });

  test('a damaged record is dropped alone', async () => {
    await cache.write('host/a', 'first');
    await cache.write('host/b', 'second');
    const key = [...device.items.keys()].find((name) => name.endsWith('host/a'));
    await device.multiSet([
      [key, '{"vers'],
      ['cache/order', '['],
    ]);
    await restart();
    expect([await cached('host/a'), await cached('host/b')]).toEqual([undefined, 'second']);
    expect(device.items.has(key)).toBe(false);
  });
});

test('secrets saved at the same time can all be wiped', async () => {
  const entries = new Map();
  const keychain = {
    get: async (key) => entries.get(key) ?? null,
    set: async (key, secret) => entries.set(key, secret),
    remove: async (key) => entries.delete(key),
  };
  await Promise.all(['token.a', 'token.b', 'relay'].map((key) => saveSecret(keychain, key, 'secret')));
  await removeSecrets(keychain, ['token.a']);
  expect([...entries.keys()]).toEqual(['index', 'token.b', 'relay']);
  await removeSecrets(keychain, 'all');
  expect(entries.size).toBe(0);
});
