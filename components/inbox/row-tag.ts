import { VERDICT_TONES, type Tone } from '@/components/ui/tag';
import { i18n } from '@/lib/i18n/i18n';
import type { PullRequest, PullSummary } from '@/lib/model/pull';
import { myReviewOf, reviewersVerdict, type Reviews } from '@/lib/model/review';

interface Known {
  row: PullSummary;
  pull?: PullRequest;
  reviews?: Reviews;
  login: string | null;
  /** Shows the reviewers' verdict instead of mine. */
  asAuthor: boolean;
}

/** The one thing that a row says about its review. */
export function rowTagOf({
  row,
  pull,
  reviews,
  login,
  asAuthor,
}: Known): { label: string; tone: Tone } | null {
  const { t } = i18n;
  if (pull && pull.state !== 'open') return { label: t(`pull.state.${pull.state}`), tone: 'neutral' };
  if (row.draft) return { label: t('pull.state.draft'), tone: 'neutral' };
  if (asAuthor) {
    const verdict = reviews ? reviewersVerdict(reviews) : 'none';
    return verdict === 'none'
      ? null
      : { label: t(`common.verdict.${verdict}`), tone: VERDICT_TONES[verdict] };
  }

  const mine = pull && reviews && myReviewOf(pull, reviews, login);
  if (mine?.isOutdated) return { label: t('pull.newCommits'), tone: 'accent' };
  if (row.reviewRequestedMe) return { label: t('inbox.reviewRequested'), tone: 'pending' };
  if (!mine || mine.verdict === 'none') return null;
  return { label: t(`inbox.myVerdict.${mine.verdict}`), tone: VERDICT_TONES[mine.verdict] };
}
