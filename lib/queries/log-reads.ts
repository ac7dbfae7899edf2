import { queryOptions, useQuery } from '@tanstack/react-query';
import * as z from 'zod';
import { parseLog, type LogDocument } from '../logs/document';
import type { MissingReason } from '../logs/source';
import { annotationSchema, type Check } from '../model/check';
import type { PullRef, PullRequest } from '../model/pull';
import { hostQuery, useHostQuery, type HostRead } from './host-query';
import { keys } from './keys';
import { useRuntime, type Runtime } from './runtime';

/** A log can be 32 MB, so it is never stored, and leaves memory this long after the last screen that shows it. */
const IN_MEMORY_MS = 5000;

export type PullHead = PullRef & Pick<PullRequest, 'headSha'>;

type ReadLog = { kind: 'log'; log: LogDocument } | { kind: 'missing'; reason: MissingReason };

const logRead = (pull: PullHead, check: Check): HostRead<ReadLog> => ({
  key: keys.ofCheck(pull, check, 'log'),
  async read(_, { connection, signal }) {
    const result = await connection.logSource({ signal }).read(pull, pull.headSha, check);
    return result.kind === 'log' ? { kind: 'log', log: parseLog(result.text, result.steps) } : result;
  },
});

const logQuery = (runtime: Runtime, pull: PullHead, check: Check) =>
  queryOptions({
    ...hostQuery(runtime, logRead(pull, check)),
    gcTime: IN_MEMORY_MS,
    staleTime: ({ state }) => (state.data?.kind === 'log' ? Infinity : 0),
    structuralSharing: false,
  });

/** While not `enabled`, it downloads nothing but gives a log that another screen has read. */
export const useLog = (pull: PullHead, check: Check, enabled = true) =>
  useQuery({ ...logQuery(useRuntime(), pull, check), enabled });

export function useFetchLog(pull: PullHead, check: Check): () => void {
  const runtime = useRuntime();
  return () => void runtime.queryClient.prefetchQuery(logQuery(runtime, pull, check));
}

/** Finds the check's job ahead of a tap, which then costs one round trip. */
export function usePreparedLog(pull: PullHead, check: Check, enabled: boolean): void {
  useHostQuery(
    {
      key: keys.ofCheck(pull, check, 'logRoute'),
      freshFor: Infinity,
      async read(_, { connection, signal }) {
        await connection.logSource({ signal, priority: 'row' }).prepare?.(pull, pull.headSha, check);
        return null;
      },
    },
    { enabled },
  );
}

const annotationsSchema = z.array(annotationSchema);

export const useAnnotations = (pull: PullHead, check: Check, enabled: boolean) =>
  useHostQuery(
    {
      key: keys.ofCheck(pull, check, 'annotations'),
      schema: annotationsSchema,
      freshFor: Infinity,
      staysFreshOnDevice: true,
      read: (client) => client.listAnnotations(pull, check),
    },
    { enabled: enabled && check.annotationCount > 0, priority: 'row' },
  );
