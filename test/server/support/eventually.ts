import { vi } from 'vitest';

/** Repeats an assertion until it holds. The limit is only there to end a test that has failed. */
export function eventually(assertion: () => unknown, timeout = 50_000) {
  return vi.waitFor(assertion, { timeout, interval: 100 });
}
