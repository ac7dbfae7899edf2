import type { HostClient } from '../hosts/client';
import {
  involvedPullsSchema,
  pullKey,
  refOf,
  type InvolvedPulls,
  type PullRef,
  type PullSummary,
} from '../model/pull';
import { distinct } from '../model/queue';
import { myReviewOf } from '../model/review';
import { updateHost } from '../storage/hosts';
import { keepOnDevice, restore, type HostRead } from './host-query';
import { keys, type HostKey } from './keys';
import type { Runtime } from './runtime';

/** Pull requests that this app took out of a queue. A search index can go on listing them for hours. */
const settledHere = new Set<string>();

async function confirmRow(client: HostClient, row: PullSummary, login: string | null): Promise<PullSummary> {
  const [pull, reviews] = await Promise.all([client.getPull(refOf(row)), client.listReviews(row)]);
  const { verdict, isRequested, isOutdated } = myReviewOf(pull, reviews, login);
  // Only the search knows of a request to my team, so it is believed again after a push.
  const reviewRequestedMe =
    row.reviewRequestedMe && (isRequested || isOutdated || verdict === 'none' || verdict === 'commented');
  if (pull.state === row.state && reviewRequestedMe === row.reviewRequestedMe)
    settledHere.delete(pullKey(row));
  return { ...row, state: pull.state, reviewRequestedMe, reviewedByMe: verdict !== 'none' };
}

export const involvedRead = (hostId: string): HostRead<InvolvedPulls> => ({
  key: keys.involved(hostId),
  schema: involvedPullsSchema,
  async read(firstClient, { connection, runtime: { connections, queryClient }, signal }) {
    // A host can be saved while it is out of reach, before its login is known.
    if (connection.host.hasToken && connection.host.login === null) {
      const { login, publicUrl } = await firstClient.identify();
      await updateHost(hostId, { login, publicUrl });
    }
    const { host, client } = connections.of(hostId);
    const key = keys.involved(hostId);
    const known = queryClient.getQueryData<InvolvedPulls>(key)?.pulls;
    const { pulls, gap } = await client({ signal, priority: known ? 'refresh' : 'tap' }).listInvolved(
      (rows) => {
        if (!known && !signal.aborted)
          queryClient.setQueryData<InvolvedPulls>(key, { pulls: rows, gap: null });
      },
    );
    const confirmed = await Promise.all(
      pulls.map((row) =>
        settledHere.has(pullKey(row))
          ? confirmRow(client({ signal }), row, host.login).catch(() => row)
          : row,
      ),
    );
    // A search that timed out says nothing of the rows that it left out.
    return { pulls: gap === 'incomplete' ? distinct([...confirmed, ...(known ?? [])]) : confirmed, gap };
  },
});

/** Lets the inbox's first render have its rows, and leaves them due for a refresh. */
export async function restoreInvolved(runtime: Runtime, hostId: string): Promise<void> {
  const queryKey = keys.involved(hostId);
  await restore(runtime, queryKey, involvedPullsSchema, runtime.connections.of(hostId));
  await runtime.queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
}

/** Shows the app's own write in every list at once. */
export function updateRows(
  { queryClient, connections }: Runtime,
  ref: PullRef,
  changes: Partial<PullSummary>,
): void {
  settledHere.add(pullKey(ref));
  for (const queryKey of [keys.inbox(ref.hostId), keys.repoPulls(ref.hostId, ref)]) {
    for (const [key, list] of queryClient.getQueriesData<{ pulls: PullSummary[] }>({ queryKey })) {
      if (!list) continue;
      const pulls = list.pulls.map((row) => (pullKey(row) === pullKey(ref) ? { ...row, ...changes } : row));
      const updatedAt = queryClient.getQueryState(key)?.dataUpdatedAt;
      keepOnDevice(
        key as HostKey,
        queryClient.setQueryData(key, { ...list, pulls }, { updatedAt }),
        connections.of(ref.hostId),
      );
    }
  }
}
