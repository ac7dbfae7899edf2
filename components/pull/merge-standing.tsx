import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CiDot } from '@/components/ui/ci-dot';
import { Text } from '@/components/ui/text';
import { ciStateOf, hasFailed, isRunning } from '@/lib/model/check';
import { mergeBlockersOf, type MergeRules } from '@/lib/model/merge';
import type { PullRequest } from '@/lib/model/pull';
import { useChecks, useReviews } from '@/lib/queries/pull-reads';
import { describeStanding, type StandingLine } from './standing';

/** What is about to be merged, and what speaks for or against it. */
export function MergeStanding({ pull, rules }: { pull: PullRequest; rules?: MergeRules }) {
  const { t } = useTranslation();
  const checks = useChecks(pull).data?.checks;
  const reviews = useReviews(pull).data;

  const lines: StandingLine[] = reviews
    ? describeStanding(reviews, mergeBlockersOf(pull, rules, reviews))
    : [];
  if (checks) {
    const state = ciStateOf(checks);
    const counted = { failure: checks.filter(hasFailed), pending: checks.filter(isRunning), success: checks };
    const summary =
      state === 'none' ? t('common.ci.none') : t(`merge.checks.${state}`, { count: counted[state].length });
    lines.unshift({ state, text: `${summary} · ${pull.headSha.slice(0, 7)}` });
  }

  return (
    <View className="gap-1.5">
      {lines.map(({ state, text }) => (
        <View key={text} className="flex-row items-center gap-2">
          <View aria-hidden>
            <CiDot state={state} />
          </View>
          <Text size="detail" color="muted" className="flex-1">
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}
