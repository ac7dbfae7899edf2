import { queryOptions, skipToken, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import type * as z from 'zod';
import type { Connection } from '../connections/connection';
import { ownTurn, type Priority } from '../connections/gate';
import type { HostClient } from '../hosts/client';
import { cache } from '../storage/cache';
import type { HostKey } from './keys';
import { useRuntime, type Runtime } from './runtime';

const FRESH_MS = 20_000;
/** The device's cache has it after that, so memory does not grow with each pull request opened. */
const IN_MEMORY_MS = 2 * 60_000;

export interface HostRead<T> {
  key: HostKey;
  read(
    client: HostClient,
    more: { connection: Connection; signal: AbortSignal; runtime: Runtime },
  ): Promise<T>;
  /** With a schema, the answer is kept on the device and shown while the next is fetched, or offline. */
  schema?: z.ZodType<T>;
  freshFor?: number;
  /** An answer from before a restart is normally fetched again, however recent. */
  staysFreshOnDevice?: boolean;
}

export const cacheIdOf = (key: HostKey): string => key.join('/');

/** Shows what the device has kept, when memory has nothing. */
export async function restore<T>(
  { queryClient }: Runtime,
  key: HostKey,
  schema: z.ZodType<T>,
  connection: Connection,
) {
  if (queryClient.getQueryData(key) !== undefined) return undefined;
  const saved = await cache.read(cacheIdOf(key), schema);
  if (!saved || connection.isClosed() || queryClient.getQueryData(key) !== undefined) return undefined;
  queryClient.setQueryData(key, saved.value, { updatedAt: saved.savedAt });
  return saved;
}

export function keepOnDevice(key: HostKey, value: unknown, connection: Connection): void {
  if (!connection.isClosed()) void cache.write(cacheIdOf(key), value);
}

export function hostQuery<T>(runtime: Runtime, hostRead: HostRead<T>, priority: Priority = 'tap') {
  const { key, read, schema, freshFor = FRESH_MS, staysFreshOnDevice } = hostRead;
  return queryOptions<T, Error, T, HostKey>({
    queryKey: key,
    staleTime: freshFor,
    gcTime: IN_MEMORY_MS,
    async queryFn({ signal }) {
      const connection = runtime.connections.of(key[0]);
      if (priority === 'row') await ownTurn();
      const saved = schema && (await restore(runtime, key, schema, connection));
      if (saved && staysFreshOnDevice && Date.now() - saved.savedAt < freshFor) return saved.value;
      const value = await read(connection.client({ signal, priority }), { connection, signal, runtime });
      if (schema) keepOnDevice(key, value, connection);
      return value;
    },
  });
}

export type HostQueryOptions<T> = { priority?: Priority } & Pick<
  UseQueryOptions<T, Error, T, HostKey>,
  'enabled' | 'gcTime' | 'refetchInterval' | 'structuralSharing'
>;

const NOTHING_YET = { queryKey: [''], queryFn: skipToken, enabled: false } as const;

/** After a failed refresh the result has both `data` and `error`: draw the data. With no read, it waits. */
export function useHostQuery<T>(
  hostRead: HostRead<T> | undefined,
  { priority, ...options }: HostQueryOptions<T> = {},
) {
  const runtime = useRuntime();
  return useQuery<T, Error, T, HostKey>(
    hostRead ? { ...hostQuery(runtime, hostRead, priority), ...options } : NOTHING_YET,
  );
}
