import { z } from 'zod';

export interface Repository {
  /** The site's root, such as `https://git.example.org/gitea`. Absent where a service has only one host. */
  host?: string;
  owner: string;
  repo: string;
}

/** `*` stands for any part of one name. The rest is literal, as the brackets of `renovate[bot]` must be. */
function compile(pattern: string): RegExp {
  const source = pattern.replace(/[^\w*]/g, '\\$&').replace(/\*+/g, '[^/]*');
  return new RegExp(`^${source}$`, 'i');
}

function repositoryMatcher(pattern: string) {
  const expression = compile(pattern === '*' ? '*/*' : pattern);
  const namesHost = pattern.split('/').length > 2;
  return ({ host = '', owner, repo }: Repository) =>
    expression.test(`${namesHost ? `${withoutScheme(host)}/` : ''}${owner}/${repo}`);
}

const withoutScheme = (address: string) => address.replace(/^https?:\/\//i, '');

export const authorPattern = z
  .string()
  .trim()
  .min(1)
  .transform((login) => compile(login.replace(/^@/, '')));

export const repositoryPattern = z
  .string()
  .trim()
  .regex(/^(\*|[^\s/]+\/[^\s/]+)$/, 'must look like owner/repo, owner/* or *')
  .transform(repositoryMatcher);

/** May start with a host, because `acme` on one host need not be `acme` on another. */
export const hostedRepositoryPattern = z
  .string()
  .trim()
  .overwrite(withoutScheme)
  .regex(/^(\*|[^\s/]+(\/[^\s/]+)+)$/, 'must look like owner/repo, owner/*, host/owner/* or *')
  .transform(repositoryMatcher);
