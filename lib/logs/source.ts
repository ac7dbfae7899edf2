import type { Check } from '../model/check';
import type { RepoRef } from '../model/host';

export type LogResult =
  | { kind: 'log'; text: string }
  | { kind: 'missing'; reason: 'running' | 'expired' | 'needsToken' | 'needsProxy' | 'outsideCi' };

export interface LogSource {
  /** The log of a check on this commit. Rejects with a `HostError`. */
  read(repo: RepoRef, commit: string, check: Check): Promise<LogResult>;
}
