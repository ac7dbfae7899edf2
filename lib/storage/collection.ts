import type * as z from 'zod';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { unwrap } from './envelope';
import { records, removeRecords, saveRecord } from './records';

/**
 * Versioned, validated records of one kind, each under its own key, so a damaged one costs no other.
 * An id that is a host's id, or starts with it and a slash (as `pullKey` does), is deleted with that host.
 */
export function createCollection<T>(name: string, schema: z.ZodType<T>) {
  const parsed = new Map<string, { text: string; value: T | undefined }>();

  function read(key: string): T | undefined {
    const text = records.getState()[key];
    if (text === undefined) parsed.delete(key);
    else if (parsed.get(key)?.text !== text) parsed.set(key, { text, value: unwrap(text, schema) });
    return parsed.get(key)?.value;
  }

  const get = (id: string) => read(`${name}/${id}`);
  const list = (idPrefix = '') =>
    Object.keys(records.getState())
      .filter((key) => key.startsWith(`${name}/${idPrefix}`))
      .sort()
      .map(read)
      .filter((value) => value !== undefined);

  return {
    get,
    /** In the order of their ids. */
    list,
    set: (id: string, value: T) => saveRecord(`${name}/${id}`, value),
    remove: (id: string) => removeRecords((key) => key === `${name}/${id}`),
    useItem: (id: string) => useStore(records, () => get(id)),
    useList: (idPrefix = '') =>
      useStore(
        records,
        useShallow(() => list(idPrefix)),
      ),
  };
}

/** One stored value with a default. */
export function createSetting<T>(name: string, schema: z.ZodType<T>, fallback: NoInfer<T>) {
  const { get, set, useItem } = createCollection('settings', schema);
  return {
    get: () => get(name) ?? fallback,
    set: (value: T) => set(name, value),
    useValue: () => useItem(name) ?? fallback,
  };
}
