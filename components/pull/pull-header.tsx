import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { formatAge } from '@/lib/i18n/format';
import type { PullRequest } from '@/lib/model/pull';

const STATE_TONES = { open: 'success', draft: 'neutral', closed: 'danger', merged: 'merged' } as const;

export function PullHeader({ pull, titleLines }: { pull: PullRequest; titleLines?: number }) {
  const { t } = useTranslation();
  const state = pull.state === 'open' && pull.draft ? 'draft' : pull.state;
  const conflicts = pull.mergeable === null ? 'unknown' : pull.mergeable ? 'none' : 'some';
  return (
    <View className="w-full max-w-prose gap-1.5 self-center px-4 pb-1">
      <Text role="heading" size="heading" numberOfLines={titleLines} selectable>
        {pull.title}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Tag label={t(`pull.state.${state}`)} tone={STATE_TONES[state]} />
        {state === 'open' && (
          <Tag label={t(`pull.conflicts.${conflicts}`)} tone={conflicts === 'some' ? 'danger' : 'neutral'} />
        )}
        <Avatar person={pull.author} hostId={pull.hostId} />
        <Text size="detail" color="muted" className="shrink">
          {`${pull.author.login} · ${formatAge(pull.createdAt)}`}
        </Text>
      </View>
      <Text size="code" color="muted" numberOfLines={titleLines && 1} ellipsizeMode="middle">
        {`${pull.headRef} → ${pull.baseRef}`}
      </Text>
    </View>
  );
}
