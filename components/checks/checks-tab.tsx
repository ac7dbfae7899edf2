import { FlashList } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-view';
import { usePullToRefresh } from '@/components/ui/use-pull-to-refresh';
import { hasFailed, isRunning, type Check, type CheckList } from '@/lib/model/check';
import type { PullRequest } from '@/lib/model/pull';
import { useCan } from '@/lib/queries/host-state';
import { useChecks, useRefreshPull } from '@/lib/queries/pull-reads';
import { CheckRow } from './check-row';
import { ChecksSummary } from './checks-summary';
import { FailedCheckCard } from './failed-check-card';
import { RerunButton } from './rerun-button';

interface Props {
  pull: PullRequest;
  isVisible: boolean;
}

/** A failure with a log comes first: the jobs that it cancelled have nothing to tell. */
function urgencyOf(check: Check): number {
  if (check.conclusion === 'failure') return check.jobRef === null ? 1 : 0;
  if (hasFailed(check)) return 2;
  if (isRunning(check)) return 3;
  return check.conclusion === 'skipped' ? 5 : 4;
}

function ChecksList({ pull, isVisible, list, readAt }: Props & { list: CheckList; readAt: number }) {
  const refreshControl = usePullToRefresh(useRefreshPull(pull));
  const { rerunJobs } = useCan(pull.hostId);
  const checks = [...list.checks].sort((a, b) => urgencyOf(a) - urgencyOf(b));
  const failed = checks.filter(hasFailed);
  const jobs = rerunJobs ? failed.filter(({ jobRef }) => jobRef !== null) : [];
  return (
    <FlashList
      data={checks}
      keyExtractor={({ id }) => id}
      getItemType={(check) => (hasFailed(check) ? 'card' : 'row')}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      ListHeaderComponent={
        <View className="w-full max-w-prose self-center">
          <ChecksSummary {...list} />
        </View>
      }
      renderItem={({ item: check, index }) => (
        <View
          className={`w-full max-w-prose self-center border-line ${index === failed.length ? 'border-t' : ''}`}
        >
          {hasFailed(check) ? (
            <FailedCheckCard key={check.id} {...{ pull, check, readAt, isVisible }} place={index} />
          ) : (
            <CheckRow {...{ pull, check, readAt }} />
          )}
          {index === failed.length - 1 && jobs.length > 0 && <RerunButton pull={pull} jobs={jobs} />}
        </View>
      )}
    />
  );
}

export function ChecksTab({ pull, isVisible }: Props) {
  const { t } = useTranslation();
  const query = useChecks(pull, { poll: useIsFocused() && isVisible });
  return (
    <QueryView query={query} hostId={pull.hostId} webUrl={pull.webUrl}>
      {(list) =>
        list.checks.length > 0 ? (
          <ChecksList pull={pull} isVisible={isVisible} list={list} readAt={query.dataUpdatedAt} />
        ) : (
          <EmptyState
            icon={CircleDashed}
            title={t('checks.none')}
            detail={t(list.othersHidden ? 'checks.othersHiddenDetail' : 'checks.noneDetail')}
          >
            <Button label={t('checks.refresh')} isBusy={query.isFetching} onPress={() => query.refetch()} />
          </EmptyState>
        )
      }
    </QueryView>
  );
}
