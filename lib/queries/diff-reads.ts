import * as z from 'zod';
import { completeFile, dataUriOf, linesOfFile } from '../diff/content';
import type { HostClient } from '../hosts/client';
import { comparisonSchema, fileDiffSchema, type FileDiff } from '../model/diff';
import type { PullRequest } from '../model/pull';
import { hostQuery, useHostQuery } from './host-query';
import { keys } from './keys';
import type { Runtime } from './runtime';

/** What is read by commit never changes. */
const FOR_GOOD = { freshFor: Infinity, staysFreshOnDevice: true };
const NOTHING = new Uint8Array();
const linesSchema = z.array(z.string());

/** A file of the pull request's diff, or with `since` of what changed after that commit. */
export interface ShownFile {
  pull: PullRequest;
  file: FileDiff;
  since: string | null;
}

const readMergeBase = (runtime: Runtime, pull: PullRequest) =>
  runtime.queryClient.fetchQuery(
    hostQuery(runtime, {
      key: keys.ofDiff(pull, 'mergeBase'),
      read: (client) => client.getMergeBase(pull),
      ...FOR_GOOD,
    }),
  );

function readSides(client: HostClient, runtime: Runtime, { pull, file, since }: ShownFile) {
  const readOld = async () =>
    client.readFile(pull, file.previousPath ?? file.path, since ?? (await readMergeBase(runtime, pull)));
  return Promise.all([
    file.status === 'added' ? null : readOld(),
    file.status === 'removed' ? null : client.readFile(pull, file.path, pull.headSha),
  ]);
}

export const useComparison = (pull: PullRequest, since: string | null) =>
  useHostQuery(
    since
      ? {
          key: keys.ofDiff(pull, 'comparison', since),
          schema: comparisonSchema,
          read: (client) => client.compareSince(pull, since),
          freshFor: Infinity,
        }
      : undefined,
  );

/** The file's new side, for the lines between hunks. */
export const useFileLines = (pull: PullRequest, path: string, isNeeded: boolean) =>
  useHostQuery(
    {
      key: keys.ofDiff(pull, 'lines', null, path),
      schema: linesSchema,
      read: async (client) => linesOfFile(await client.readFile(pull, path, pull.headSha)),
      ...FOR_GOOD,
    },
    { enabled: isNeeded },
  );

export const useCompletedFile = (shown: ShownFile) =>
  useHostQuery({
    key: keys.ofDiff(shown.pull, 'completed', shown.since, shown.file.path),
    schema: fileDiffSchema,
    async read(client, { runtime }) {
      const [before, after] = await readSides(client, runtime, shown);
      return completeFile(shown.file, before ?? NOTHING, after ?? NOTHING);
    },
    ...FOR_GOOD,
  });

/** Fetched through the HTTP edge, so that a private image needs no token in an image view. */
export const useImageSides = (shown: ShownFile) =>
  useHostQuery({
    key: keys.ofDiff(shown.pull, 'images', shown.since, shown.file.path),
    async read(client, { runtime }) {
      const { path, previousPath } = shown.file;
      const [before, after] = await readSides(client, runtime, shown);
      return {
        before: before && dataUriOf(before, previousPath ?? path),
        after: after && dataUriOf(after, path),
      };
    },
    ...FOR_GOOD,
  });
