import { LRUCache } from 'lru-cache';

const MAX_CHARACTERS = 8 * 1024 * 1024;

/** What one host's clients keep between calls: parsed replies with their ETags, never raw bodies. */
export type ReplyMemory = LRUCache<string, object>;

export const createReplyMemory = (): ReplyMemory =>
  new LRUCache({
    maxSize: MAX_CHARACTERS,
    sizeCalculation: (value, key) => key.length + JSON.stringify(value).length,
  });

export function remember(memory: ReplyMemory, key: string, value: object): void {
  memory.set(key, value);
}

/** Whoever makes a key knows what is kept under it. */
export const recall = <T extends object>(memory: ReplyMemory, key: string) =>
  memory.get(key) as T | undefined;
