import Search from 'lucide-react-native/icons/search';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { ChipChoice } from '@/components/ui/chip-choice';
import { IconButton } from '@/components/ui/icon-button';
import { RefreshButton } from '@/components/ui/refresh-button';
import { Screen } from '@/components/ui/screen';
import { SearchBox } from '@/components/ui/search-box';
import { Segmented } from '@/components/ui/segmented';
import { LargeTitle } from '@/components/ui/title-bar';
import type { Host } from '@/lib/model/host';
import { isInQueue, QUEUES, searchPulls, type Queue } from '@/lib/model/queue';
import type { useInbox } from '@/lib/queries/inbox';
import { EmptyQueue } from './empty-queue';
import { HostBanners } from './host-banners';
import { PullList } from './pull-list';

export const ALL_HOSTS = 'all';
export const FIRST_QUEUE: Queue = 'review';

export const passes = (filter: string, hostId: string): boolean => filter === ALL_HOSTS || filter === hostId;

interface QueueTabsProps {
  options: { value: Queue; label: string }[];
  onChange(queue: Queue): void;
}

/** Shows the choice one frame ahead of the list, whose rows cannot be changed in a transition. */
function QueueTabs({ options, onChange }: QueueTabsProps) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<Queue>(FIRST_QUEUE);
  function choose(queue: Queue) {
    setChosen(queue);
    requestAnimationFrame(() => setTimeout(onChange, 0, queue));
  }
  return (
    <Segmented role="tab" label={t('inbox.queues')} options={options} value={chosen} onChange={choose} />
  );
}

interface Props extends Omit<ReturnType<typeof useInbox>, 'loads'> {
  hosts: Host[];
  queue: Queue;
  /** A host's id, or `ALL_HOSTS`. */
  filter: string;
  isLoadingMore: boolean;
  onQueue(queue: Queue): void;
  onFilter(filter: string): void;
}

export const InboxView = memo(function InboxView({
  hosts,
  queue,
  filter,
  onQueue,
  onFilter,
  ...inbox
}: Props) {
  const { t } = useTranslation();
  const [search, setSearch] = useState<string | null>(null);

  const found = searchPulls(
    inbox.pulls.filter(({ hostId }) => passes(filter, hostId)),
    search ?? '',
  );
  const rowsOf = (name: Queue) => found.filter((pull) => isInQueue(pull, name));
  const refresh = () =>
    Promise.all(hosts.filter(({ id }) => passes(filter, id)).map(({ id }) => inbox.refreshHost(id)));

  const queues = QUEUES.map((value) => {
    const { length } = rowsOf(value);
    const more = value === 'open' && !inbox.isOpenComplete ? '+' : '';
    return { value, label: t(`inbox.queue.${value}`) + (length > 0 ? ` ${length}${more}` : '') };
  });

  return (
    <Screen>
      <View className="w-full max-w-prose self-center">
        {search === null ? (
          <LargeTitle title={t('inbox.title')}>
            <RefreshButton onRefresh={refresh} />
            <IconButton icon={Search} label={t('inbox.search')} onPress={() => setSearch('')} />
          </LargeTitle>
        ) : (
          <View className="min-h-14 flex-row items-center gap-1 pl-4 pr-2">
            <SearchBox
              autoFocus
              label={t('inbox.search')}
              placeholder={t('inbox.searchHint')}
              value={search}
              onChangeText={setSearch}
              className="flex-1"
            />
            <Button tone="link" isInBar label={t('common.cancel')} onPress={() => setSearch(null)} />
          </View>
        )}
        <View className="px-4 pb-1">
          <QueueTabs options={queues} onChange={onQueue} />
        </View>
        <View className="min-h-2 pb-1">
          {hosts.length > 1 && (
            <ChipChoice
              label={t('inbox.hostFilter')}
              options={[
                { value: ALL_HOSTS, label: t('inbox.allHosts') },
                ...hosts.map(({ id, displayName }) => ({ value: id, label: displayName })),
              ]}
              value={filter}
              onChange={onFilter}
            />
          )}
        </View>
      </View>
      <PullList
        pulls={rowsOf(queue)}
        view={queue}
        scrollKey={`${queue} ${filter} ${search ?? ''}`}
        header={<HostBanners onRetry={inbox.refreshHost} />}
        empty={
          <EmptyQueue
            queue={queue}

            isSearch={Boolean(search?.trim())}
            hasMore={inbox.hasMore}
          />
        }
        isLoadingMore={inbox.isLoadingMore}
        onMore={queue === 'open' && inbox.hasMore ? inbox.loadMore : undefined}
        onRefresh={refresh}
      />
    </Screen>
  );
});
