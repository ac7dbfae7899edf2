import ipaddr from 'ipaddr.js';
import { REPO_PAGES, tidy, withoutCloneCommand } from '../links/address';
import type { HostKind } from '../model/host';

const SCHEME = /^([a-z][a-z\d+]*):\/\//i;
const SCP_STYLE = /^[\w.-]+@([^/:@]+|\[[\da-f:]+\]):(?!\d+(?:\/?$|\/[^/]*\/.))/i;
const GIT_SCHEMES = ['ssh', 'git', 'git+ssh', 'ssh+git'];
const HOST_NAME = /^(\[[\da-f:.]+\]|[^\s.!"$&'()*+,;=`{}~]+(\.[^\s.!"$&'()*+,;=`{}~]+)*)$/;

/** Pages of a Gitea-family site that follow its root directly. */
const SITE_PAGE =
  /\/(api\/(v1|forgejo|swagger)|explore\/(repos|users|organizations|code)|user\/(login|settings|sign_up)|org\/[^/]+\/(dashboard|teams|members)|-\/admin)(\/|$)/i;
/** More of them, with names that a repository or one of its pages can have too. */
const SHORT_SITE_PAGE = /^(api|explore|issues|pulls|milestones|notifications)$/i;
const REPO_PAGE = new RegExp(`/[^/]+/[^/]+(\\.git|/(${REPO_PAGES}))(/|$)`, 'i');
/** What a sub-path is commonly called, as opposed to an owner. */
const USUAL_SUB_PATH = /\/(git|gitea|forgejo|forge|code|scm)$/i;
const SITES_AT_ROOT = ['codeberg.org', 'gitea.com', 'code.forgejo.org'];

const PRIVATE_SUFFIX = /\.(localhost|local|localdomain|lan|home|home\.arpa|internal|intranet|corp|ts\.net)$/;
const PRIVATE_RANGES = ['loopback', 'private', 'linkLocal', 'uniqueLocal', 'carrierGradeNat'];

/** A clone address for SSH says nothing of the site's port or sub-path, so only its host is kept. */
function asWebAddress(typed: string): string | null {
  const scheme = SCHEME.exec(typed)?.[1]?.toLowerCase();
  if (scheme === 'http' || scheme === 'https') return typed;
  if (scheme) {
    return GIT_SCHEMES.includes(scheme)
      ? `https://${new URL(typed.replace(SCHEME, 'https://')).hostname}`
      : null;
  }
  if (/^(https?(:|\/|$)|mailto:|\/(?!\/))/i.test(typed)) return null;
  return `https://${SCP_STYLE.exec(typed)?.[1] ?? typed.replace(/^\/\//, '')}`;
}

function parseAddress(typed: string): URL | null {
  const mended = withoutCloneCommand(tidy(typed))
    .replace(/\s*([./:])\s*/g, '$1')
    .replace(/^(https?)(:\/+|\/\/)/i, '$1://');
  try {
    const address = asWebAddress(mended);
    // A second scheme means that one address was pasted after another.
    if (!address || /\s|:\/\/.*:\/\//.test(address.split(/[?#]/, 1).join())) return null;
    const url = new URL(address);
    // `URL` completes a short IPv4 address to another machine's: 192.168.20 becomes 192.168.0.20.
    return /^[\d.]+$/.test(url.hostname) && !mended.includes(url.hostname) ? null : url;
  } catch {
    return null;
  }
}

const pathOf = (segments: string[]) => segments.map((segment) => `/${segment}`).join('');
const isUsualRoot = (path: string) => path === '' || USUAL_SUB_PATH.test(path);

/** A path can often be cut in several places. They are tried from the surest, and a usual root wins. */
function giteaSubPath({ pathname }: URL): string {
  const segments = pathname.split('/').filter(Boolean);
  const path = pathOf(segments);
  const roots = [SITE_PAGE, REPO_PAGE]
    .filter((page) => page.test(path))
    .map((page) => path.slice(0, path.search(page)));
  if (roots.length === 0) {
    if (isUsualRoot(path)) return path;
    if (SHORT_SITE_PAGE.test(segments.at(-1) ?? '')) roots.push(pathOf(segments.slice(0, -1)));
    if (segments.length >= 2) roots.push(pathOf(segments.slice(0, -2)));
  }
  return roots.find(isUsualRoot) ?? roots[0] ?? path;
}

/** The site's root for any address on it as people type or paste one, or null when it is no address. */
export function normalizeBaseUrl(kind: HostKind, typed: string): string | null {
  const url = parseAddress(typed);
  const name = url?.hostname.replace(/\.$/, '') ?? '';
  if (!url || !HOST_NAME.test(name)) return null;
  const known = SITES_AT_ROOT.find((root) => [root, `www.${root}`].includes(name));
  if (known) return `https://${known}`;
  const port = url.port && `:${url.port}`;
  if (kind === 'gitea') return `${url.protocol}//${name}${port}${giteaSubPath(url)}`;

  const site = name.replace(/^(api|www|ssh)\.(?=github\.com$|[^.]+\.ghe\.com$)/, '');
  return isGitHubCloud(site) ? `https://${site}` : `${url.protocol}//${site}${port}`;
}

/** Run by GitHub itself, always over HTTPS and with the API on a name of its own. */
export const isGitHubCloud = (hostname: string): boolean =>
  hostname === 'github.com' || hostname.endsWith('.ghe.com');

/** Whether the address can only be on the user's own network, where plain HTTP is an accepted choice. */
export function isPrivateAddress(baseUrl: string): boolean {
  const name = parseAddress(baseUrl)?.hostname.replace(/^\[|[\].]$/g, '');
  if (!name) return false;
  if (ipaddr.isValid(name)) return PRIVATE_RANGES.includes(ipaddr.process(name).range());
  return /^[\w-]+$/.test(name) || PRIVATE_SUFFIX.test(name);
}

/** A secret travels over HTTPS, or in the clear on the user's own network only. */
export const isSafeForSecret = (url: string): boolean => url.startsWith('https://') || isPrivateAddress(url);
