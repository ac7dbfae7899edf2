import type { HttpReply } from './types';

export const DEFAULT_QUOTA = 'core';

export interface Quota {
  /** Null when it covers every request to the host. */
  name: string | null;
  remaining: number;
  limit: number;
  /** Epoch milliseconds. */
  resetAt: number;
}

const parameter = (header: string | undefined, name: string) =>
  Number(new RegExp(`;\\s*${name}=(\\d+)`).exec(header ?? '')?.[1]);

/** Reads GitHub's `x-ratelimit-*` headers, or the `ratelimit` fields that Codeberg sends. */
export function quotaOf(headers: HttpReply['headers']): Quota | null {
  const quota = headers.ratelimit
    ? {
        name: null,
        remaining: parameter(headers.ratelimit, 'r'),
        limit: parameter(headers['ratelimit-policy'], 'q'),
        resetAt: Date.now() + parameter(headers.ratelimit, 't') * 1000,
      }
    : {
        name: headers['x-ratelimit-resource'] ?? DEFAULT_QUOTA,
        remaining: Number(headers['x-ratelimit-remaining']),
        limit: Number(headers['x-ratelimit-limit']),
        resetAt: Number(headers['x-ratelimit-reset']) * 1000,
      };
  return Number.isNaN(quota.remaining + quota.resetAt) ? null : quota;
}
