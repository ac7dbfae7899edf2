import { quotaOf, resetOf, type LoggedRequest, type RefusalFault } from '../faults';
import { jsonReply, Refusal } from '../wire';

const LIMITS = { core: 5000, search: 30 };

export const errorReply = ({ status, message, more: { errors, headers } }: Refusal): Response =>
  jsonReply(
    { message, errors, documentation_url: 'https://docs.github.com/rest', status: `${status}` },
    status,
    headers,
  );

export const quotaHeaders = (quota: keyof typeof LIMITS, remaining: number, resetSeconds: number) => ({
  'x-ratelimit-limit': `${LIMITS[quota]}`,
  'x-ratelimit-remaining': `${remaining}`,
  'x-ratelimit-used': `${LIMITS[quota] - remaining}`,
  'x-ratelimit-reset': `${resetSeconds}`,
  'x-ratelimit-resource': quota,
});

export const missingPermission = (permission: string): Refusal =>
  new Refusal(403, 'Resource not accessible by personal access token', {
    headers: { 'x-accepted-github-permissions': permission },
  });

function refusalOf(fault: RefusalFault, { path, url }: LoggedRequest): Refusal {
  switch (fault.kind) {
    case 'unauthorized':
      return new Refusal(401, 'Bad credentials');
    case 'rateLimit': {
      const { epochSeconds, secondsLeft } = resetOf(fault);
      return fault.secondary
        ? new Refusal(fault.status ?? 403, 'You have exceeded a secondary rate limit.', {
            headers: { 'retry-after': `${secondsLeft}` },
          })
        : new Refusal(fault.status ?? 403, 'API rate limit exceeded for user ID 7.', {
            headers: quotaHeaders(quotaOf(path), 0, epochSeconds),
          });
    }
    case 'missingScope':
      // A fine-grained token's permissions are written like `contents=write`.
      if (fault.scope?.includes('=')) return missingPermission(fault.scope);
      return new Refusal(403, 'The token has not been granted the scopes that this needs.', {
        headers: { 'x-accepted-oauth-scopes': fault.scope ?? 'repo', 'x-oauth-scopes': 'read:user' },
      });
    case 'sso':
      return new Refusal(403, 'Resource protected by organization SAML enforcement.', {
        headers: {
          'x-github-sso': `required; url=${new URL(url).origin}/orgs/harbor/sso?authorization_request=1`,
        },
      });
    case 'mergeRefusal':
      return new Refusal(405, fault.message);
    case 'status':
      return new Refusal(fault.status, fault.message ?? 'Server Error');
  }
}

export const refusalFor = (fault: RefusalFault, request: LoggedRequest): Response =>
  errorReply(refusalOf(fault, request));
