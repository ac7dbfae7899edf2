import type { ThreadItem } from '../model/thread';

/** Oldest first. Times are whole seconds, so items of the same second keep the order they came in. */
export const inTimeOrder = (items: ThreadItem[]): ThreadItem[] =>
  items
    .map((item, index) => ({ item, index, time: Date.parse(item.createdAt) }))
    .sort((a, b) => a.time - b.time || a.index - b.index)
    .map(({ item }) => item);
