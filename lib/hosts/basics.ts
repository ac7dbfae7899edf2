import * as z from 'zod';
import type { Host, RepoRef } from '../model/host';
import { isSameLogin, type Person } from '../model/person';
import type { PullRequest } from '../model/pull';
import { flag, text, textOrNull, time } from './wire';

/** What a search hit, a list row and the detail have in common. Gitea's API took these names from GitHub's. */
export const sharedBasicsSchema = z.object({
  number: z.int().positive(),
  title: z.string(),
  state: text,
  draft: flag,
  merged: flag,
  merged_at: textOrNull,
  created_at: time,
  updated_at: time,
});

type Basics = z.infer<typeof sharedBasicsSchema> & { user: Person };

export function stateOf(pull: Basics): PullRequest['state'] {
  if (pull.merged || pull.merged_at) return 'merged';
  return pull.state === 'closed' ? 'closed' : 'open';
}

export const basicsOf = (host: Host, { owner, repo }: RepoRef, pull: Basics) => ({
  hostId: host.id,
  owner,
  repo,
  number: pull.number,
  title: pull.title,
  author: pull.user,
  state: stateOf(pull),
  draft: pull.draft,
  isMine: isSameLogin(pull.user.login, host.login),
  createdAt: pull.created_at,
  updatedAt: pull.updated_at,
});
