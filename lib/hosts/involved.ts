import { pullKey, type PullSummary } from '../model/pull';
import { newestFirst } from '../model/queue';

/** Joins the hits of several searches. What one search knows about my part in a pull request is kept. */
export function createPullSet() {
  const found = new Map<string, PullSummary>();
  return {
    add(pulls: PullSummary[]): void {
      for (const pull of pulls) {
        const known = found.get(pullKey(pull)) ?? pull;
        found.set(pullKey(pull), {
          ...pull,
          reviewRequestedMe: pull.reviewRequestedMe || known.reviewRequestedMe,
          reviewedByMe: pull.reviewedByMe || known.reviewedByMe,
        });
      }
    },
    list: (): PullSummary[] => newestFirst([...found.values()]),
  };
}
