import { createHash } from 'node:crypto';
import { z } from 'zod';
import { parseInput } from '../shared/app';
import { httpUrl, jsonText } from '../shared/config';
import type { RelayConfig } from './settings';

export interface OpenedPull {
  /** The same for every replay of a webhook, and short enough for an APNs collapse id. */
  id: string;
  /** The site's root, such as `https://git.example.org/gitea`. */
  host: string;
  owner: string;
  repo: string;
  number: number;
  author: string;
  /** Null when it must stay out of the push. */
  title: string | null;
}

// Keeps a push well inside the 4 KB that both providers allow.
const TITLE_LIMIT = 200;

const name = z.string().regex(/^[^\p{C}/]{1,100}$/u, 'is not a valid name');

const anyEvent = jsonText.pipe(z.looseObject({ action: z.unknown().optional() }));

const openedEvent = z.object({
  pull_request: z.object({
    id: z.number().optional(),
    number: z.int32().positive(),
    title: z.string().nullish(),
    user: z.object({ login: name }).nullish(),
  }),
  repository: z.object({
    name,
    html_url: z.string().max(500).pipe(httpUrl),
    private: z.boolean().optional(),
    internal: z.boolean().optional(),
    owner: z.object({ login: name, visibility: z.string().optional() }),
  }),
});

/** The pull request that a webhook announces as opened, or null for any other event. */
export function parseOpenedPull(
  webhook: { event: string | undefined; json: string },
  titles: RelayConfig['PUSH_TITLES'],
): OpenedPull | null {
  const payload = parseInput(anyEvent, webhook.json);
  if (webhook.event !== 'pull_request' || payload.action !== 'opened') return null;

  const { pull_request: pull, repository } = parseInput(openedEvent, payload);
  const { origin, pathname } = new URL(repository.html_url);
  const host = origin + pathname.split('/').slice(0, -2).join('/');
  const owner = repository.owner.login;
  // Gitea gives a replay a new delivery id. The pull request's id tells a recreated repository from the old one.
  const identity = [host, owner, repository.name, pull.number, pull.id].join('\n').toLowerCase();
  const showsTitle = titles === 'all' || (titles === 'public' && isPublic(repository));
  return {
    id: createHash('sha256').update(identity).digest('base64url'),
    host,
    owner,
    repo: repository.name,
    number: pull.number,
    author: pull.user?.login ?? 'ghost',
    title: showsTitle && pull.title ? shorten(pull.title) : null,
  };
}

/** On Gitea and Forgejo a repository that is not private is still hidden when its owner is. */
function isPublic(repository: z.output<typeof openedEvent>['repository']) {
  const ownerVisibility = repository.owner.visibility || 'public';
  return repository.private === false && !repository.internal && ownerVisibility === 'public';
}

function shorten(title: string) {
  // PostgreSQL refuses a NUL and half a surrogate pair, so the cut is by code point too.
  const characters = [...title.slice(0, 4 * TITLE_LIMIT).replace(/[\p{Cc}\p{Cs}]/gu, ' ')];
  return characters.slice(0, TITLE_LIMIT).join('') + (characters.length > TITLE_LIMIT ? '…' : '');
}
