import type { RepoRef } from '../model/host';
import { isName, parseServer, REPO_PAGES, splitAddress, tidy, withoutCloneCommand } from './address';

export const APP_SCHEME = 'pullfinch';

export interface PullLink extends RepoRef {
  /** `name[:port][/sub-path]`, with no scheme. */
  host: string;
  number: number;
}

const NUMBER = /^[1-9]\d{0,9}$/;
const SITE_AT_ROOT = /^((www|api)\.)?(github\.com|[^.]+\.ghe\.com|codeberg\.org|gitea\.com)$/i;
const REPO_PAGE = new RegExp(`^(${REPO_PAGES})$`, 'i');

/** Turns the address of an API resource into that of its page, and a site's alias into its name. */
function asPage([server = '', ...path]: string[]): [string, ...string[]] {
  const [, , alias, site = server] = SITE_AT_ROOT.exec(server) ?? [];
  if (alias?.toLowerCase() === 'api') return [site, ...(path[0] === 'repos' ? path.slice(1) : [])];
  const api = path.findIndex((_, at) => /^api\/v[13]\/repos$/.test(path.slice(at, at + 3).join('/')));
  return [site, ...path.filter((_, at) => api < 0 || at < api || at >= api + 3)];
}

/** A repository as `owner/repo`, or as any web, API or clone address of it. */
export function parseRepo(typed: string): RepoRef | null {
  const { scheme, segments } = splitAddress(
    withoutCloneCommand(tidy(typed))
      .replace(/^@/, '')
      .replace(/\s*\/\s*/g, '/')
      .replace(/^[\w.-]+@([^/:]+):/, 'ssh://$1/'),
  );
  if (scheme && !/^(https?|ssh|git|git\+\w+)$/.test(scheme)) return null;
  const [first = ''] = segments;
  // An owner's name may hold a dot too, so two segments alone are a repository.
  const hasServer =
    scheme !== null || SITE_AT_ROOT.test(first) || (segments.length > 2 && /[.:]/.test(first));
  const path = hasServer ? asPage(segments).slice(1) : segments;

  const page = path.findIndex((segment, at) => at >= 2 && REPO_PAGE.test(segment));
  const end = SITE_AT_ROOT.test(first) ? 2 : page < 0 ? path.length : page;
  if (!hasServer && end !== 2) return null;
  const owner = path[end - 2] ?? '';
  const repo = (path[end - 1] ?? '').trim().replace(/\.git$/i, '');
  return isName(owner) && isName(repo) ? { owner, repo } : null;
}

/** From `SERVER/SUB/PATH/OWNER/REPO` in segments. */
function linkOf(scheme: string, [name = '', ...path]: string[], number = ''): PullLink | null {
  const server = parseServer(name, scheme);
  const [owner, repo] = path.slice(-2);
  if (!server || !owner || !repo || !path.every(isName) || !NUMBER.test(number)) return null;
  if (SITE_AT_ROOT.test(server) && path.length > 2) return null;
  return { host: [server, ...path.slice(0, -2)].join('/'), owner, repo, number: Number(number) };
}

function parseAppLink(segments: string[]): PullLink | null {
  try {
    const [prefix, host = '', ...rest] = segments.map(decodeURIComponent);
    if (prefix?.toLowerCase() !== 'pr') return null;
    return linkOf('https', asPage([...host.split('/'), ...rest.slice(0, -1)]), rest.at(-1));
  } catch {
    return null;
  }
}

function parsePageLink(scheme: string, segments: string[]): PullLink | null {
  const numberAt = (at: number) => (segments[at] ?? '').replace(/\.(diff|patch)$/, '');
  const page = segments.findIndex(
    (name, at) => at >= 3 && /^pulls?$/i.test(name) && NUMBER.test(numberAt(at + 1)),
  );
  return page < 0 ? null : linkOf(scheme, segments.slice(0, page), numberAt(page + 1));
}

/**
 * The pull request named by a link on the app's domain, a `pullfinch://` link, or the address of its page
 * on a host of any kind. `appDomain` is null in a build that claims none.
 */
export function parsePullLink(url: string, appDomain: string | null): PullLink | null {
  const address = splitAddress(tidy(url));
  const { segments } = address;
  const scheme = address.scheme ?? 'https';
  if (scheme === APP_SCHEME) return parseAppLink(segments);
  if (scheme !== 'https' && scheme !== 'http') return null;
  if (appDomain && parseServer(segments[0] ?? '', scheme) === appDomain.toLowerCase()) {
    return parseAppLink(segments.slice(1));
  }
  return parsePageLink(scheme, asPage(segments));
}
