import { useState } from 'react';
import type { FileDiff } from '@/lib/model/diff';
import type { PullRequest } from '@/lib/model/pull';
import { myReviewOf } from '@/lib/model/review';
import { useComparison } from '@/lib/queries/diff-reads';
import { useReviews } from '@/lib/queries/pull-reads';
import { useHost } from '@/lib/storage/hosts';

export type Scope = ReturnType<typeof useScope>;

/** Which changes are shown: all, or those since my last review where that can be known. */
export function useScope(pull: PullRequest, allFiles: FileDiff[]) {
  const reviews = useReviews(pull).data;
  const login = useHost(pull.hostId)?.login ?? null;
  const mine = reviews && myReviewOf(pull, reviews, login);
  // The commit is kept as chosen: sending a line comment counts as a review, and would empty the view.
  const [chosen, setChosen] = useState<{ commit: string | null } | null>(null);
  const commit = chosen?.commit ?? null;
  const query = useComparison(pull, commit);
  const comparison = chosen && !commit ? ({ kind: 'unknown', reason: 'unavailable' } as const) : query.data;

  return {
    hasReviewed: mine !== undefined && mine.verdict !== 'none',
    isNarrowed: chosen !== null && comparison?.kind !== 'unknown',
    setNarrowed: (isNarrowed: boolean) =>
      setChosen(isNarrowed ? { commit: mine?.lastCommitId ?? null } : null),
    /** Set until the comparison has arrived. */
    awaited: chosen && !comparison ? query : null,
    whyAll: comparison?.kind === 'unknown' ? comparison.reason : null,
    since: comparison?.kind === 'known' ? commit : null,
    files: comparison?.kind === 'known' ? comparison.files : allFiles,
  };
}
