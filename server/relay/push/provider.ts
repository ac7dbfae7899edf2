import { z } from 'zod';

const token = (shape: RegExp) => z.string().regex(shape, 'is not a device token of this platform');

export const device = z.discriminatedUnion('platform', [
  z.object({ platform: z.literal('ios'), token: token(/^[\da-f]{32,512}$/i).toLowerCase() }),
  z.object({ platform: z.literal('android'), token: token(/^[\w:.-]{16,2048}$/) }),
]);

export type Device = z.output<typeof device>;

export interface Push {
  /** A push that is sent again under the same id replaces the first on the phone. */
  id: string;
  title: string;
  text: string;
  data: { host: string; owner: string; repo: string; number: number };
}

export type Outcome = { kind: 'sent' } | { kind: 'deadToken' | 'refused'; reason: string };

/** Rejects when a later attempt may succeed. Neither an error nor a reason holds the token. */
export type SendPush = (token: string, push: Push) => Promise<Outcome>;

export type Providers = Partial<Record<Device['platform'], SendPush>>;

export const REQUEST_LIMIT_MS = 8000;
/** How long a provider keeps a push for a phone that is off. */
export const PUSH_LIFETIME_SECONDS = 86_400;

export const isTemporary = (status: number) => status === 408 || status === 429 || status >= 500;
