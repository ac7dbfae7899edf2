import { repoName } from './host';
import { pullKey, type PullSummary } from './pull';

export const QUEUES = ['review', 'mine', 'open'] as const;
export type Queue = (typeof QUEUES)[number];

export const isInQueue = (pull: PullSummary, queue: Queue): boolean =>
  pull.state === 'open' && { review: pull.reviewRequestedMe, mine: pull.isMine, open: true }[queue];

export const newestFirst = (pulls: PullSummary[]): PullSummary[] =>
  [...pulls].sort((a, b) => Number(b.updatedAt > a.updatedAt) - Number(b.updatedAt < a.updatedAt));

/** Keeps the first of each pull request. */
export function distinct(pulls: PullSummary[]): PullSummary[] {
  const seen = new Set<string>();
  return pulls.filter((pull) => seen.size < seen.add(pullKey(pull)).size);
}

/** Every word must be in the title, the repository, the number or the author. */
export function searchPulls(pulls: PullSummary[], typed: string): PullSummary[] {
  const words = typed.toLowerCase().split(/\s+/).filter(Boolean);
  if (words.length === 0) return pulls;
  return pulls.filter((pull) => {
    const text = `${pull.title} ${repoName(pull)}#${pull.number} @${pull.author.login}`.toLowerCase();
    return words.every((word) => text.includes(word));
  });
}
