import Check from 'lucide-react-native/icons/check';
import GitPullRequest from 'lucide-react-native/icons/git-pull-request';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PullList } from '@/components/inbox/pull-list';
import { Chip } from '@/components/ui/chip';
import { EmptyState, LoadingState } from '@/components/ui/empty-state';
import { FailureBanner, FailureState } from '@/components/ui/failure';
import { RefreshButton } from '@/components/ui/refresh-button';
import { Text } from '@/components/ui/text';
import type { Host } from '@/lib/model/host';
import { useFollow, useRepoPulls } from '@/lib/queries/browse';
import { hostedRepoKey, rememberRepo, type HostedRepo } from '@/lib/storage/recent-repos';

export function RepoPulls({ host, repo }: { host: Host; repo: HostedRepo }) {
  const { t } = useTranslation();
  const { pulls, isLoading, failure, updatedAt, loadMore, refresh } = useRepoPulls(repo);
  const follow = useFollow(host, repo);
  const exists = updatedAt > 0;
  useEffect(() => {
    if (exists) rememberRepo(repo);
  }, [exists, repo]);

  const trouble = failure && { failure, hostId: host.id, onRetry: refresh };
  if (!exists) return trouble ? <FailureState {...trouble} /> : <LoadingState />;

  const header = (
    <>
      {trouble && <FailureBanner {...trouble} updatedAt={updatedAt} />}
      <View className="flex-row items-center border-b border-line pl-4 pr-1.5">
        <Text role="heading" size="detail" face="semibold" color="muted" className="flex-1">
          {t('browse.listing')}
        </Text>
        {follow && (
          <Chip
            role="checkbox"
            aria-checked={follow.isFollowed}
            isActive={follow.isFollowed}
            icon={follow.isFollowed ? Check : Plus}
            label={t('browse.follow')}
            accessibilityHint={t('browse.followHint')}
            onPress={follow.toggle}
          />
        )}
        <RefreshButton onRefresh={refresh} />
      </View>
    </>
  );
  return (
    <PullList
      pulls={pulls}
      view="browse"
      scrollKey={hostedRepoKey(repo)}
      header={header}
      empty={<EmptyState icon={GitPullRequest} title={t('browse.none')} detail={t('browse.noneDetail')} />}
      isLoadingMore={isLoading}
      onMore={loadMore}
      onRefresh={refresh}
    />
  );
}
