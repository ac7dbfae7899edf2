import { healthOf, setHealth } from '../connections/health';
import type { HostKey } from './keys';
import type { Runtime } from './runtime';

const CHANGEABLE: unknown[] = ['detail', 'reviews', 'thread', 'checks', 'mergeRules'];

const canChange = (key: readonly unknown[]) =>
  key[1] === 'inbox' || key[3] === 'pulls' || CHANGEABLE.includes(key.at(-1));

/** Reads again what is under a key and can change or has failed. Diffs and logs belong to a commit. */
export function refresh({ queryClient }: Runtime, queryKey: HostKey): Promise<void> {
  const [hostId] = queryKey;
  if (healthOf(hostId).outage?.kind === 'unauthorized') setHealth(hostId, { outage: null });
  return queryClient.invalidateQueries({
    queryKey,
    predicate: (query) => canChange(query.queryKey) || query.state.error !== null,
  });
}
