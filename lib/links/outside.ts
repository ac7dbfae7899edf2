import * as z from 'zod';
import { APP_SCHEME, parsePullLink, type PullLink } from './parse';

/** The link screen with nothing that it can open, so that it says so. */
const BROKEN_LINK_ROUTE = '/pr/-';

const pushDataSchema = z.object({
  host: z.string(),
  owner: z.string(),
  repo: z.string(),
  number: z.number(),
});

const routeOf = (segments: (string | number)[]) => `/pr/${segments.map(encodeURIComponent).join('/')}`;
const routeOfLink = ({ host, owner, repo, number }: PullLink) =>
  routeOf([...host.split('/'), owner, repo, number]);

/** The pull request named by the segments after `/pr/`. */
export function parseLinkSegments(segments: (string | number)[]): PullLink | null {
  try {
    return parsePullLink(`${APP_SCHEME}://${routeOf(segments)}`, null);
  } catch {
    // Half a surrogate pair cannot be encoded.
    return null;
  }
}

/** Where a URL from another app leads: to the link screen or nowhere, never to another route. */
export function routeOfUrl(url: string, appDomain: string | null): string | null {
  const link = parsePullLink(url.startsWith('/') ? `${APP_SCHEME}://${url}` : url, appDomain);
  if (link) return routeOfLink(link);
  return url.includes('/pr/') ? BROKEN_LINK_ROUTE : null;
}

/** Where a tapped notification leads. Its data is trusted no more than a link. */
export function routeOfPush(data: unknown): string {
  const push = pushDataSchema.safeParse(data).data;
  const link =
    push &&
    parseLinkSegments([push.host.replace(/^https?:\/\/|\/$/gi, ''), push.owner, push.repo, push.number]);
  return link ? routeOfLink(link) : BROKEN_LINK_ROUTE;
}
