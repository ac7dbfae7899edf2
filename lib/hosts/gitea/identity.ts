import * as z from 'zod';
import { failureOf, HostError } from '../../http/failure';
import type { ClientParts, Identity } from '../client';
import { readJson } from '../read';
import { resolveWebUrl } from '../web-url';
import { textOrNull } from '../wire';
import { readVersion } from './version';

export const SCOPES = ['read:user', 'write:issue', 'write:repository'];

/** A token cannot list its scopes, but they are checked before the repository, and none can be called `-`. */
const SCOPE_PROBES = ['/repos/-/-/issues/0/comments', '/repos/-/-/pulls/0/reviews'];

const userSchema = z.object({ login: z.string(), html_url: textOrNull });

async function readProduct(parts: ClientParts): Promise<string> {
  const { isForgejo, release } = await readVersion(parts);
  return [isForgejo ? 'Forgejo' : 'Gitea', release].filter(Boolean).join(' ');
}

async function scopesMissedBy(request: Promise<unknown>): Promise<string[]> {
  const failure = await request.then(() => null, failureOf);
  return failure?.kind === 'missingScope' ? failure.scopes : [];
}

export async function identify(parts: ClientParts): Promise<Identity> {
  const { host, send } = parts;
  if (!host.hasToken)
    return { login: null, product: await readProduct(parts), missingScopes: [], publicUrl: null };

  const reading = Promise.all([
    readJson(parts, { url: '/user', needsSecret: true }, userSchema),
    readProduct(parts),
  ]);
  const probes = SCOPE_PROBES.map((url) => send({ method: 'POST', url, body: {} }));
  const missingScopes = (await Promise.all([reading, ...probes].map(scopesMissedBy))).flat();
  if (missingScopes.includes('read:user'))
    throw new HostError({ kind: 'missingScope', scopes: missingScopes });

  const [{ login, html_url }, product] = await reading;
  const site = resolveWebUrl(html_url, host.baseUrl)?.href.replace(/\/[^/]*$/, '') ?? host.baseUrl;
  return { login, product, missingScopes, publicUrl: site === host.baseUrl ? null : site };
}
