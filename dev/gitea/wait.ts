import { setTimeout as pause } from 'node:timers/promises';

const PATIENCE_MS = 90_000;

/** Gitea does much of its work in queues, after it has answered. */
export async function waitFor<T>(what: string, read: () => Promise<T | false | undefined>): Promise<T> {
  const deadline = Date.now() + PATIENCE_MS;
  while (Date.now() < deadline) {
    const value = await read();
    if (value) return value;
    await pause(100);
  }
  throw new Error(`Gave up waiting for ${what}`);
}
