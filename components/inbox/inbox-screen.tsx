import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Host } from '@/lib/model/host';
import type { PullSummary } from '@/lib/model/pull';
import type { Queue } from '@/lib/model/queue';
import { useInbox, type HostLoad } from '@/lib/queries/inbox';
import { useReadAhead } from '@/lib/queries/read-ahead';
import { ALL_HOSTS, FIRST_QUEUE, InboxView, passes } from './inbox-view';
import { ShownLoads } from './shown-loads';
import { useIsSlow } from './use-is-slow';

function ReadAhead({ load, pulls }: { load: HostLoad; pulls: PullSummary[] }) {
  useReadAhead(load, pulls);
  return null;
}

/** Hands the view only what it draws, so that a refresh which finds no change draws nothing again. */
export function InboxScreen({ hosts }: { hosts: Host[] }) {
  const [queue, setQueue] = useState<Queue>(FIRST_QUEUE);
  const [chosenHost, setChosenHost] = useState(ALL_HOSTS);
  const { pulls: latest, loads, ...inbox } = useInbox(hosts, queue === 'open');
  const pulls = useShallow((rows: PullSummary[]) => rows)(latest);

  const filter = hosts.some(({ id }) => id === chosenHost) ? chosenHost : ALL_HOSTS;
  const shownLoads = loads.filter(({ host }) => passes(filter, host.id));
  const isLoading = shownLoads.some((load) => load.isLoading);
  const isSlow = useIsSlow(isLoading);

  return (
    <ShownLoads value={shownLoads}>
      <InboxView
        {...inbox}
        {...{ hosts, pulls, queue, filter }}
        isLoadingMore={queue === 'open' ? isLoading : isSlow}
        onQueue={setQueue}
        onFilter={setChosenHost}
      />
      {loads.map((load) => (
        <ReadAhead key={load.host.id} load={load} pulls={pulls} />
      ))}
    </ShownLoads>
  );
}
