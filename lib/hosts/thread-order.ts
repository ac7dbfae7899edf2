import type { ThreadItem } from '../model/thread';

/** Oldest first. Times are whole seconds, so items of the same second keep the order they came in. */
export const inTimeOrder = <T extends Pick<ThreadItem, 'createdAt'>>(items: T[]): T[] =>
  [...items].sort((a, b) => Number(a.createdAt > b.createdAt) - Number(a.createdAt < b.createdAt));
