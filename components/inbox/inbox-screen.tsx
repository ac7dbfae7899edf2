import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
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
import type { PullSummary } from '@/lib/model/pull';
import { isInQueue, QUEUES, searchPulls, type Queue } from '@/lib/model/queue';
import { useInbox, type HostLoad } from '@/lib/queries/inbox';
import { useReadAhead } from '@/lib/queries/read-ahead';
import { EmptyQueue } from './empty-queue';
import { HostBanners } from './host-banners';
import { PullList } from './pull-list';

const ALL_HOSTS = 'all';
const FIRST_QUEUE: Queue = 'review';

function ReadAhead({ load, pulls }: { load: HostLoad; pulls: PullSummary[] }) {
  useReadAhead(load, pulls);
  return null;
}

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

export function InboxScreen({ hosts }: { hosts: Host[] }) {
  const { t } = useTranslation();
  const [queue, setQueue] = useState<Queue>(FIRST_QUEUE);
  const [chosenHost, setChosenHost] = useState(ALL_HOSTS);
  const [search, setSearch] = useState<string | null>(null);
  const inbox = useInbox(hosts, queue === 'open');

  const filter = hosts.some(({ id }) => id === chosenHost) ? chosenHost : ALL_HOSTS;
  const isShown = (hostId: string) => filter === ALL_HOSTS || filter === hostId;
  const loads = inbox.loads.filter(({ host }) => isShown(host.id));
  const found = searchPulls(
    inbox.pulls.filter(({ hostId }) => isShown(hostId)),
    search ?? '',
  );
  const rowsOf = (name: Queue) => found.filter((pull) => isInQueue(pull, name));
  const refresh = () => Promise.all(loads.map(({ host }) => inbox.refreshHost(host.id)));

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
          <QueueTabs options={queues} onChange={setQueue} />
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
              onChange={setChosenHost}
            />
          )}
        </View>
      </View>
      <PullList
        pulls={rowsOf(queue)}
        view={queue}
        scrollKey={`${queue} ${filter} ${search ?? ''}`}
        header={<HostBanners loads={loads} onRetry={inbox.refreshHost} />}
        empty={
          <EmptyQueue
            queue={queue}
            loads={loads}
            isSearch={Boolean(search?.trim())}
            hasMore={inbox.hasMore}
          />
        }
        isLoadingMore={loads.some(({ isLoading }) => isLoading)}
        onMore={queue === 'open' && inbox.hasMore ? inbox.loadMore : undefined}
        onRefresh={refresh}
      />
      {inbox.loads.map((load) => (
        <ReadAhead key={load.host.id} load={load} pulls={inbox.pulls} />
      ))}
    </Screen>
  );
}
