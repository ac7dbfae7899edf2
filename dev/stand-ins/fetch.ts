import type { Fetch } from '@/lib/http/types';

/** Real hosts refuse a preflight that names any other, such as `X-GitHub-Api-Version`. */
const ALLOWED_BY_CORS = ['accept', 'authorization', 'content-type', 'if-none-match', 'range'];

/** A browser hides where a redirect leads, so it follows them itself, and drops the token between origins. */
export const browserFetch: Fetch = (url, init) =>
  fetch(url, {
    ...init,
    headers: [...new Headers(init.headers)].filter(([name]) => ALLOWED_BY_CORS.includes(name)),
    redirect: 'follow',
    cache: 'no-store',
    referrerPolicy: 'no-referrer',
  });
