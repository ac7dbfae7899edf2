import { LRUCache } from 'lru-cache';

const MAX_REPLY_BYTES = 8 * 1024 * 1024;

interface Remembered {
  etag: string | null;
  /** The mapped value, never the raw body. */
  value: unknown;
}

/** One host's recent replies, for conditional requests. Pass each entry's `size` in bytes to `set`. */
export type ReplyMemory = LRUCache<string, Remembered>;

export const createReplyMemory = (): ReplyMemory => new LRUCache({ maxSize: MAX_REPLY_BYTES });
