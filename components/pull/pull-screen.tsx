import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { TitleBar } from '@/components/ui/title-bar';
import { pullName, type PullRef } from '@/lib/model/pull';
import { ReadOnlyContext } from '@/lib/queries/host-state';
import { useReviews, useThread } from '@/lib/queries/pull-reads';
import { useShownPull } from '@/lib/queries/shown-pull';
import { useHost } from '@/lib/storage/hosts';
import { PullBanners } from './pull-banners';
import { PullView } from './pull-view';

export function PullScreen({ pullRef, isReadOnly }: { pullRef: PullRef; isReadOnly: boolean }) {
  const hostName = useHost(pullRef.hostId)?.displayName;
  const { query, pull, showNewCommits } = useShownPull(pullRef);
  // Asked for here, so that they travel beside the detail instead of after it.
  useThread(pullRef);
  useReviews(pullRef);

  return (
    <ReadOnlyContext value={isReadOnly}>
      <Screen>
        {pull ? (
          <PullView pull={pull} hostName={hostName} showNewCommits={showNewCommits}>
            <PullBanners pull={pull} showNewCommits={showNewCommits} />
          </PullView>
        ) : (
          <>
            <TitleBar title={pullName(pullRef)} subtitle={hostName} />
            <QueryView query={query} hostId={pullRef.hostId}>
              {() => null}
            </QueryView>
          </>
        )}
      </Screen>
    </ReadOnlyContext>
  );
}
