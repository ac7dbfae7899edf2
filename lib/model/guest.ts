import { HOST_KINDS, type Host, type HostKind } from './host';

const WELL_KNOWN_NAMES: Record<string, string> = {
  'https://github.com': 'GitHub',
  'https://codeberg.org': 'Codeberg',
};

export const defaultNameOf = (baseUrl: string): string =>
  WELL_KNOWN_NAMES[baseUrl] ?? baseUrl.replace(/^https?:\/\//, '');

/** A host that is not saved and is read without a token. Its id says all that there is to know of it. */
export const guestHost = (kind: HostKind, baseUrl: string): Host => ({
  id: `guest|${kind}|${baseUrl.replaceAll('/', '|')}`,
  kind,
  baseUrl,
  publicUrl: null,
  displayName: defaultNameOf(baseUrl),
  login: null,
  hasToken: false,
  defaultMergeMethod: 'merge',
  logProxyUrl: null,
  followed: [],
  createdAt: new Date(0).toISOString(),
});

export function guestHostOf(id: string): Host | undefined {
  const [prefix, name, ...address] = id.split('|');
  const kind = HOST_KINDS.find((known) => known === name);
  return prefix === 'guest' && kind ? guestHost(kind, address.join('/')) : undefined;
}

export const GITHUB = guestHost('github', 'https://github.com');
export const CODEBERG = guestHost('gitea', 'https://codeberg.org');
