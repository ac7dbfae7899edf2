import type { Send } from '../http/types';
import { missing, type LogSource, type MissingReason } from '../logs/source';
import { isRunning, type Check } from '../model/check';
import type { ClientParts } from './client';
import { createGiteaLogs } from './gitea/logs';
import { createGithubLogs } from './github/logs';

const SOURCES = { github: createGithubLogs, gitea: createGiteaLogs };

/** Why a check has no log, where that is known without asking the host. */
function evidentReason(check: Check): MissingReason | null {
  if (check.jobRef === null) return 'outsideCi';
  if (isRunning(check)) return 'running';
  return check.conclusion === 'skipped' ? 'neverRan' : null;
}

export function createLogSource(parts: ClientParts, sendToProxy: Send | null): LogSource {
  const source = SOURCES[parts.host.kind](parts, sendToProxy);
  return {
    async read(repo, commit, check) {
      const reason = evidentReason(check);
      return reason ? missing(reason) : source.read(repo, commit, check);
    },
    async prepare(repo, commit, check) {
      if (!evidentReason(check)) await source.prepare?.(repo, commit, check);
    },
  };
}
