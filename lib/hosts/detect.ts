import * as z from 'zod';
import { failureOf } from '../http/failure';
import type { Send } from '../http/types';
import type { HostKind } from '../model/host';
import { isGitHubCloud } from './base-url';
import { parseReply } from './read';

/** A server that demands a sign-in for everything is known by the wording of its refusal. */
const PROBES: { kind: HostKind; path: string; reply: z.ZodType; refusal: RegExp }[] = [
  {
    kind: 'gitea',
    path: '/api/v1/version',
    reply: z.object({ version: z.string() }),
    refusal: /only signed in user/i,
  },
  {
    kind: 'github',
    path: '/api/v3/meta',
    reply: z.object({ verifiable_password_authentication: z.boolean() }),
    refusal: /must authenticate/i,
  },
];

/** Null when no known kind of host answers at this address. `send` must hold no secret. */
export async function detectKind(baseUrl: string, send: Send): Promise<HostKind | null> {
  if (isGitHubCloud(new URL(baseUrl).hostname)) return 'github';
  const answers = await Promise.all(
    PROBES.map(async ({ kind, path, reply, refusal }) => {
      try {
        parseReply(await send({ url: baseUrl + path }), reply);
        return kind;
      } catch (error) {
        const failure = failureOf(error);
        return failure.kind === 'refused' && refusal.test(failure.message) ? kind : null;
      }
    }),
  );
  return answers.find(Boolean) ?? null;
}
