import * as z from 'zod';
import type { Check } from '../model/check';
import type { RepoRef } from '../model/host';

export const logStepSchema = z.object({
  name: z.string(),
  status: z.enum(['success', 'failure', 'cancelled', 'skipped', 'other']).catch('other'),
  /** 0-based. */
  firstLine: z.int().nonnegative(),
  lineCount: z.int().nonnegative(),
});
export type LogStep = z.infer<typeof logStepSchema>;

export type MissingReason =
  | 'running'
  | 'neverRan'
  | 'expired'
  | 'outsideCi'
  /** No job of this commit matches the check's link. */
  | 'unknownJob'
  | 'needsToken'
  /** The host has no log API. */
  | 'needsProxy'
  /** The host's log API is open to the repository's owner alone. */
  | 'ownerOnly'
  | 'proxyUnreachable'
  | 'proxyCertificate'
  | 'proxyKey'
  | 'proxyRepository'
  | 'proxyStorage'
  | 'proxyHelper'
  | 'proxyReply';

export type LogResult =
  /** `steps` is left out where the host does not say which lines belong to which step. */
  { kind: 'log'; text: string; steps?: LogStep[] } | { kind: 'missing'; reason: MissingReason };

export const missing = (reason: MissingReason): LogResult => ({ kind: 'missing', reason });

export interface LogSource {
  /** The log of a check on this commit. Rejects with a `HostError`. */
  read(repo: RepoRef, commit: string, check: Check): Promise<LogResult>;
  /** Where finding a job takes requests of its own, makes them ahead of `read`. Downloads no log. */
  prepare?(repo: RepoRef, commit: string, check: Check): Promise<void>;
}

/** Hosts answer 404 both for a log that was deleted and for a job that was cancelled while it waited. */
export const notFound = ({ conclusion }: Check): LogResult =>
  missing(conclusion === 'cancelled' ? 'neverRan' : 'expired');
