import * as z from 'zod';
import type { ClientParts, Identity } from '../client';
import { ifOffered, parseReply } from '../read';

export const SCOPES = ['repo'];

const userSchema = z.object({ login: z.string() });
const metaSchema = z
  .object({ verifiable_password_authentication: z.boolean() })
  .transform(() => ({ login: null }));

export async function identify({ host, send }: ClientParts): Promise<Identity> {
  const reply = await send(host.hasToken ? { url: '/user', needsSecret: true } : { url: '/meta' });
  const { login } = parseReply<Pick<Identity, 'login'>>(reply, host.hasToken ? userSchema : metaSchema);
  const version = /\d+\.\d+/.exec(reply.headers['x-github-enterprise-version'] ?? '')?.[0];
  // Only a classic token lists what it may do.
  const held = reply.headers['x-oauth-scopes']?.split(/,\s*/) ?? SCOPES;
  return {
    login,
    product: version ? `GitHub Enterprise Server ${version}` : 'GitHub',
    missingScopes: SCOPES.filter((scope) => !held.includes(scope)),
    publicUrl: null,
  };
}

/** This route costs no quota. An Enterprise Server without rate limits answers it with 404. */
export const ping = ({ send }: ClientParts): Promise<unknown> => ifOffered(send({ url: '/rate_limit' }));
