import * as z from 'zod';
import { createCollection } from './collection';

/** Keeps only the latest records, for conveniences that would otherwise pile up. Never use it for text. */
export function createRecentCollection<T>(name: string, schema: z.ZodType<T>, kept: number) {
  interface Entry {
    id: string;
    savedAt: number;
    value: T;
  }
  const entries = createCollection<Entry>(
    name,
    z.object({ id: z.string(), savedAt: z.number(), value: schema }),
  );
  const latestFirst = (list: Entry[]) => [...list].sort((a, b) => b.savedAt - a.savedAt);

  return {
    get: (id: string) => entries.get(id)?.value,
    set(id: string, value: T): void {
      void entries.set(id, { id, savedAt: Date.now(), value });
      const others = entries.list().filter((entry) => entry.id !== id);
      for (const old of latestFirst(others).slice(kept - 1)) void entries.remove(old.id);
    },
    useItem: (id: string) => entries.useItem(id)?.value,
    /** The latest first. */
    useList: () => latestFirst(entries.useList()).map(({ value }) => value),
  };
}
