import type { Clone, Files } from './clone';
import type { Site } from './site';
import { waitFor } from './wait';

const EVENTS = {
  approved: 'APPROVED',
  changes_requested: 'REQUEST_CHANGES',
  commented: 'COMMENT',
  pending: 'PENDING',
};

interface LineComment {
  path: string;
  line: number;
  side?: 'new' | 'old';
  body: string;
}

interface Detail {
  state: 'open' | 'closed';
  merged: boolean;
  mergeable: boolean;
  head: { sha: string };
}

export interface RepoParts {
  site: Site;
  clone: Clone;
  name: { owner: string; repo: string };
  /** Calls a route below the repository as this user, who is given access first. */
  api<T>(login: string, method: string, path: string, body?: object): Promise<T>;
  admit(login: string): Promise<void>;
}

/** Reviewers are logins, or `ORG/TEAM`. */
export async function reviewersOf({ admit }: RepoParts, asked: string[]) {
  const reviewers = asked.filter((name) => !name.includes('/'));
  await Promise.all(reviewers.map(admit));
  return { reviewers, team_reviewers: asked.flatMap((name) => name.split('/').slice(1)) };
}

export function createPull(
  parts: RepoParts,
  opened: { number: number; author: string; branch: string; headSha: string },
) {
  const { site, clone, name, api } = parts;
  const { number, author, branch } = opened;
  const read = () => api<Detail>(author, 'GET', `/pulls/${number}`);

  async function pushOnto(parent: string, files: Files): Promise<string> {
    await clone.fetch(author);
    pull.headSha = await clone.commit({ branch, parent: `refs/heads/${parent}^0`, author, files });
    await clone.push(author, [branch]);
    return pull.headSha;
  }

  const pull = {
    ref: { ...name, number },
    webUrl: `${site.baseUrl}/${name.owner}/${name.repo}/pulls/${number}`,
    branch,
    headSha: opened.headSha,
    read,
    /** Returns as soon as git does, while the server is still catching up. See `whenMergeable`. */
    push: (files: Files) => pushOnto(branch, files),
    /** Replaces the branch by one commit on top of main. */
    forcePush: (files: Files) => pushOnto('main', files),
    async whenMergeable(): Promise<void> {
      await waitFor(`#${number} to be mergeable`, async () => {
        const [ref] = await api<{ object: { sha: string } }[]>(
          author,
          'GET',
          `/git/refs/pull/${number}/head`,
        );
        const { mergeable, head } = await read();
        return mergeable && head.sha === ref?.object.sha;
      });
    },
    comment: (login: string, body: string) => api(login, 'POST', `/issues/${number}/comments`, { body }),
    review: (login: string, state: keyof typeof EVENTS, body = '', lineComments: LineComment[] = []) =>
      api<{ id: number }>(login, 'POST', `/pulls/${number}/reviews`, {
        event: EVENTS[state],
        body,
        comments: lineComments.map(({ side = 'new', line, ...comment }) => ({
          ...comment,
          [`${side}_position`]: line,
        })),
      }),
    dismiss: (review: { id: number }) =>
      site.admin(
        'POST',
        `/repos/${name.owner}/${name.repo}/pulls/${number}/reviews/${review.id}/dismissals`,
        { message: 'No longer applies' },
      ),
    request: async (reviewer: string) =>
      api(author, 'POST', `/pulls/${number}/requested_reviewers`, await reviewersOf(parts, [reviewer])),
    close: () => api(author, 'PATCH', `/pulls/${number}`, { state: 'closed' }),
    /** A commit status, as an outside CI would post it. */
    async status(context: string, { state = 'success', url = '' } = {}): Promise<void> {
      const body = { context, state: state === 'running' ? 'pending' : state, target_url: url };
      await api(author, 'POST', `/statuses/${pull.headSha}`, body);
    },
  };
  return pull;
}
