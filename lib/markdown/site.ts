import type { Host, HostKind } from '../model/host';
import { isSameLogin } from '../model/person';
import type { Link, Reference } from './tree';

/** The pull request that a text was written on. Its relative addresses and references start from there. */
export type Site = Pick<Host, 'kind' | 'baseUrl'> & Reference;

const repoUrl = ({ baseUrl, owner, repo }: Site) => `${baseUrl}/${owner}/${repo}`;

interface Layout {
  resolve(site: Site, address: string): URL;
  teamsPath: string;
}

const LAYOUTS: Record<HostKind, Layout> = {
  github: {
    resolve: (site, address) => new URL(address, `${repoUrl(site)}/pull/${site.number}`),
    teamsPath: 'orgs',
  },
  gitea: {
    // Gitea starts from the repository even after a slash, as in an upload's `/attachments/ID`.
    resolve: (site, address) =>
      address.startsWith('/:root/')
        ? new URL(address.replace('/:root', site.baseUrl))
        : new URL(address.replace(/^\/(?!\/)/, './'), `${repoUrl(site)}/`),
    teamsPath: 'org',
  },
};

function resolve(site: Site, address: string, schemes: string[]): string | null {
  if (address === '' || address.startsWith('#')) return null;
  try {
    const url = LAYOUTS[site.kind].resolve(site, address);
    return schemes.includes(url.protocol) ? url.href : null;
  } catch {
    return null;
  }
}

/** Hosts send `/issues/N` on to the pull request when N is one. */
const issueUrl = (site: Site) => `${repoUrl(site)}/issues/${site.number}`;

/** Undefined for an address that the app never opens. */
export function linkTo(site: Site, address: string): Link | undefined {
  if (/^#./.test(address)) return { url: issueUrl(site) + address };
  const url = resolve(site, address.trim(), ['https:', 'http:', 'mailto:']);
  return url === null ? undefined : { url };
}

export const isEmbeddedImage = (url: string): boolean => /^data:image\/(png|gif|jpeg|webp);base64,/.test(url);

export const imageUrl = (site: Site, address: string): string | null =>
  isEmbeddedImage(address) ? address : resolve(site, address.trim(), ['https:', 'http:']);

export const referenceLink = (site: Site, reference: Reference): Link => ({
  url: issueUrl({ ...site, ...reference }),
  reference,
});

export const commitLink = (site: Site, sha: string): Link => ({ url: `${repoUrl(site)}/commit/${sha}` });

/** `name` is a login or one of the owner's teams. Any other with a slash is a package, as in `@types/node`. */
export function mentionLink({ kind, baseUrl, owner }: Site, name: string): Link | undefined {
  const [login = '', team] = name.split('/');
  if (!team) return { url: `${baseUrl}/${login}` };
  if (!isSameLogin(login, owner)) return undefined;
  return { url: `${baseUrl}/${LAYOUTS[kind].teamsPath}/${login}/teams/${team}` };
}
