import GitCommitHorizontal from 'lucide-react-native/icons/git-commit-horizontal';
import { useTranslation } from 'react-i18next';
import { FailureBanner } from '@/components/ui/failure';
import { Notice } from '@/components/ui/notice';
import { failureOf } from '@/lib/http/failure';
import { useHostQuery } from '@/lib/queries/host-query';
import { useOutage } from '@/lib/queries/host-state';
import { detailRead, useRefreshPull } from '@/lib/queries/pull-reads';
import type { ShownPull } from '@/lib/queries/shown-pull';

export function NewCommitsNotice({ onShow, isBanner }: { onShow(): void; isBanner?: boolean }) {
  const { t } = useTranslation();
  const action = { label: t('pull.showNewCommits'), onPress: onShow };
  return (
    <Notice
      isBanner={isBanner}
      tone="accent"
      icon={GitCommitHorizontal}
      title={t('pull.newCommits')}
      action={action}
    />
  );
}

export function PullBanners({ pull, showNewCommits }: ShownPull) {
  const { error, dataUpdatedAt } = useHostQuery(detailRead(pull), { enabled: false });
  const refresh = useRefreshPull(pull);
  const failure = useOutage(pull.hostId) ?? (error && failureOf(error));
  return (
    <>
      {failure && (
        <FailureBanner failure={failure} hostId={pull.hostId} updatedAt={dataUpdatedAt} onRetry={refresh} />
      )}
      {showNewCommits && <NewCommitsNotice isBanner onShow={showNewCommits} />}
    </>
  );
}
