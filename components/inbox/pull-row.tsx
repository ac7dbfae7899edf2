import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeStanding } from '@/components/pull/standing';
import { Avatar } from '@/components/ui/avatar';
import { CiDot } from '@/components/ui/ci-dot';
import { formatLineCounts, LineCounts } from '@/components/ui/line-counts';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useIsCramped } from '@/components/ui/use-is-cramped';
import { formatAge } from '@/lib/i18n/format';
import { ciStateOf } from '@/lib/model/check';
import { mergeBlockersOf } from '@/lib/model/merge';
import { pullName, refOf, type PullSummary } from '@/lib/model/pull';
import type { Queue } from '@/lib/model/queue';
import { useHeadStart } from '@/lib/queries/pull-reads';
import { useRowStatus } from '@/lib/queries/row-status';
import { useHost } from '@/lib/storage/hosts';
import { rowTagOf } from './row-tag';

export type RowView = Queue | 'browse';

export const PullRow = memo(function PullRow({ row, view }: { row: PullSummary; view: RowView }) {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  const host = useHost(row.hostId);
  const asAuthor = view === 'mine';
  const { pull, checks, reviews, rules } = useRowStatus(row, asAuthor);
  const headStart = useHeadStart();

  const ci = checks ? ciStateOf(checks.checks) : 'unknown';
  const tag = rowTagOf({ row, pull, reviews, login: host?.login ?? null, asAuthor });
  const standing =
    asAuthor && pull && reviews ? describeStanding(reviews, mergeBlockersOf(pull, rules, reviews)) : [];
  const standingText = standing.map(({ text }) => text).join(' · ');
  const age = formatAge(row.updatedAt);
  const lineCounts =
    pull?.additions == null ? null : { additions: pull.additions, deletions: pull.deletions ?? 0 };
  const accessibleNameParts = [
    row.title,
    host?.displayName,
    pullName(row),
    row.author.login,
    age,
    t(`common.ci.${ci}`),
    lineCounts && formatLineCounts(lineCounts),
    tag?.label,
    standingText,
  ];
  const params = { ...refOf(row), ...(view === 'browse' && { readOnly: 1 }) };
  const name = (
    <Text
      size="detail"
      color="muted"
      numberOfLines={1}
      ellipsizeMode="middle"
      className={isCramped ? '' : 'flex-1'}
    >
      {pullName(row)}
    </Text>
  );

  function open() {
    headStart.conversation(row);
    setTimeout(() => router.navigate({ pathname: '/pull', params }));
  }

  return (
    <Touchable
      label={accessibleNameParts.filter(Boolean).join(', ')}
      onPress={open}
      className="gap-1 border-b border-line bg-surface px-4 py-3"
    >
      <View className="flex-row items-center gap-2">
        <View className={isCramped ? 'flex-1 flex-row' : 'max-w-[35%]'}>
          <Tag label={host?.displayName ?? ''} numberOfLines={1} />
        </View>
        {!isCramped && name}
        <Text size="detail" color="muted">
          {age}
        </Text>
        <CiDot state={ci} />
      </View>
      {isCramped && name}
      <Text size="row" numberOfLines={isCramped ? 6 : 3}>
        {row.title}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Avatar person={row.author} hostId={row.hostId} />
        <Text size="detail" color="muted" numberOfLines={1} className="max-w-[70%]">
          {row.author.login}
        </Text>
        {lineCounts && <LineCounts {...lineCounts} />}
        {tag && <Tag {...tag} className="ml-auto" />}
      </View>
      {asAuthor && (
        <Text size="detail" color="muted" className="min-h-[18px]">
          {standingText}
        </Text>
      )}
    </Touchable>
  );
});
