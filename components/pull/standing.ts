import { i18n } from '@/lib/i18n/i18n';
import type { CiState } from '@/lib/model/check';
import type { MergeBlocker } from '@/lib/model/merge';
import { standingVerdicts, type Reviews, type Verdict } from '@/lib/model/review';

export interface StandingLine {
  text: string;
  state: CiState;
}

function describeBlocker(blocker: MergeBlocker): string {
  const { t } = i18n;
  if (blocker.kind === 'approvals') return t('merge.blockers.approvals', { count: blocker.count });
  if (blocker.kind !== 'checks') return t(`merge.blockers.${blocker.kind}`);
  return t('merge.blockers.checks', { count: blocker.names.length, names: blocker.names.join(', ') });
}

/** Who approved, who asked for changes, and what blocks the merge. */
export function describeStanding(reviews: Reviews, blockers: MergeBlocker[]): StandingLine[] {
  const { t } = i18n;
  const namesOf = (verdict: Verdict) =>
    standingVerdicts(reviews)
      .flatMap(({ state, author }) => (state === verdict ? author.login : []))
      .join(', ');
  const approvers = namesOf('approved');
  const objectors = namesOf('changes_requested');

  const lines: StandingLine[] = [];
  if (approvers) lines.push({ text: t('merge.approvedBy', { names: approvers }), state: 'success' });
  if (objectors) lines.push({ text: t('merge.changesRequestedBy', { names: objectors }), state: 'failure' });
  if (lines.length === 0) lines.push({ text: t('merge.noVerdict'), state: 'none' });
  return [
    ...lines,
    ...blockers.map((blocker): StandingLine => ({
      text: describeBlocker(blocker),
      state: blocker.kind === 'behind' && !blocker.isCertain ? 'pending' : 'failure',
    })),
  ];
}
