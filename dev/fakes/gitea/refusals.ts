import { resetOf, type LoggedRequest, type RefusalFault } from '../faults';
import { jsonReply, Refusal } from '../wire';

export const BAD_TOKEN = 'invalid username, password or token';

export const errorReply = ({ status, message }: Refusal): Response =>
  jsonReply({ ...(status === 404 && { errors: null }), message }, status);

export function scopeFor(method: string, path: string): string | null {
  const level = method === 'GET' ? 'read' : 'write';
  if (path.startsWith('/user')) return `${level}:user`;
  if (/^\/repos\/([^/]+\/[^/]+\/)?issues\//.test(path)) return `${level}:issue`;
  return path.startsWith('/repos/') ? `${level}:repository` : null;
}

export const missingScope = (scope: string, held: string[]): Refusal =>
  new Refusal(
    403,
    `token does not have at least one of required scope(s), required=[${scope}], token scope=${held.join()}`,
  );

export function refusalFor(fault: RefusalFault, { method, path }: LoggedRequest): Response {
  switch (fault.kind) {
    case 'unauthorized':
      return errorReply(new Refusal(401, BAD_TOKEN));
    // The servers have no limiter of their own. This is the one in front of Codeberg.
    case 'rateLimit': {
      const headers = {
        'ratelimit-policy': '"baseline";q=2000;w=600',
        ratelimit: `"baseline";r=0;t=${resetOf(fault).secondsLeft}`,
      };
      return new Response('Too many requests', { status: fault.status ?? 429, headers });
    }
    case 'missingScope':
      return errorReply(missingScope(fault.scope ?? scopeFor(method, path) ?? 'read:user', ['read:misc']));
    case 'sso':
      throw new Error('Only GitHub refuses a token for single sign-on.');
    case 'mergeRefusal':
      return errorReply(new Refusal(405, fault.message));
    case 'status':
      return errorReply(new Refusal(fault.status, fault.message ?? ''));
  }
}
