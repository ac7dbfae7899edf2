import * as z from 'zod';
import { HostError } from '../http/failure';
import { checkListSchema, isRunning, type CheckList } from '../model/check';
import { fileDiffSchema, type FileDiff } from '../model/diff';
import { mergeRulesSchema, type MergeRules } from '../model/merge';
import { pullRequestSchema, refOf, type PullRef, type PullRequest } from '../model/pull';
import { reviewsSchema, type Reviews } from '../model/review';
import { threadItemSchema, type ThreadItem } from '../model/thread';
import { hostQuery, useHostQuery, type HostQueryOptions, type HostRead } from './host-query';
import { keys } from './keys';
import { refresh } from './refresh';
import { useRuntime } from './runtime';

const CHECKS_POLL_MS = 10_000;
/** A head's diff changes only in the rare case that its base takes in some of its commits. */
const FILES_FRESH_MS = 60 * 60_000;

const threadSchema = z.array(threadItemSchema);
const filesSchema = z.array(fileDiffSchema);

type PullHead = PullRef & Pick<PullRequest, 'headSha'>;

export const detailRead = (ref: PullRef): HostRead<PullRequest> => ({
  key: keys.detail(ref),
  schema: pullRequestSchema,
  read: (client) => client.getPull(refOf(ref)),
});

export const reviewsRead = (ref: PullRef): HostRead<Reviews> => ({
  key: keys.reviews(ref),
  schema: reviewsSchema,
  read: (client) => client.listReviews(ref),
});

export const threadRead = (ref: PullRef): HostRead<ThreadItem[]> => ({
  key: keys.thread(ref),
  schema: threadSchema,
  read: (client) => client.listThread(ref),
});

export const checksRead = (pull: PullHead): HostRead<CheckList> => ({
  key: keys.checks(pull),
  schema: checkListSchema,
  read: (client) => client.listChecks(pull, pull.headSha),
});

export const mergeRulesRead = (pull: PullRequest): HostRead<MergeRules> => ({
  key: keys.mergeRules(pull),
  schema: mergeRulesSchema,
  read: (client) => client.getMergeRules(pull),
});

export const filesRead = (pull: PullRequest): HostRead<FileDiff[]> => ({
  key: keys.files(pull),
  schema: filesSchema,
  freshFor: FILES_FRESH_MS,
  staysFreshOnDevice: true,
  async read(client, { runtime }) {
    // Hosts serve the newest head's diff. Under an older head's name it would put comments on wrong lines.
    const [files, latest] = await Promise.all([client.listFiles(pull), client.getPull(refOf(pull))]);
    if (latest.headSha === pull.headSha) return files;
    runtime.queryClient.setQueryData(keys.detail(pull), latest);
    throw new HostError({ kind: 'headMoved', message: '' });
  },
});

export const useReviews = (ref: PullRef) => useHostQuery(reviewsRead(ref));
export const useThread = (ref: PullRef) => useHostQuery(threadRead(ref));
export const useFiles = (pull: PullRequest) => useHostQuery(filesRead(pull));

export const pollWhileRunning =
  (everyMs: number) =>
  ({ state }: { state: { data?: CheckList } }) =>
    state.data?.checks.some(isRunning) ? everyMs : false;

/** With `poll`, reads again for as long as a check is running. */
export const useChecks = (
  pull: PullHead,
  { poll, ...options }: HostQueryOptions<CheckList> & { poll?: boolean } = {},
) =>
  useHostQuery(checksRead(pull), {
    ...options,
    refetchInterval: poll ? pollWhileRunning(CHECKS_POLL_MS) : false,
  });

/** For a tap: the request leaves first, and travels while the screen that wants it is being built. */
export function useHeadStart() {
  const runtime = useRuntime();
  const start = <T>(hostRead: HostRead<T>) =>
    void runtime.queryClient.prefetchQuery(hostQuery(runtime, hostRead));
  return {
    conversation(ref: PullRef) {
      start(threadRead(ref));
      start(detailRead(ref));
    },
    files: (pull: PullRequest) => start(filesRead(pull)),
  };
}

export function useRefreshPull(ref: PullRef): () => Promise<void> {
  const runtime = useRuntime();
  return () => refresh(runtime, keys.pull(ref));
}
