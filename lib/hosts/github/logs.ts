import { isRefusal } from '../../http/failure';
import { logTextOf } from '../../logs/reply';
import { missing, notFound, type LogSource } from '../../logs/source';
import type { ClientParts } from '../client';
import { encodeSegment, repoPath } from '../paths';

export const createGithubLogs = ({ host, send }: ClientParts): LogSource => ({
  async read(repo, _commit, check) {
    // GitHub serves no log without a token, even for a public repository.
    if (!host.hasToken) return missing('needsToken');
    const url = `${repoPath(repo)}/actions/jobs/${encodeSegment(check.jobRef ?? '')}/logs`;
    try {
      return { kind: 'log', text: logTextOf(await send({ url })) };
    } catch (error) {
      if (isRefusal(error, 410)) return missing('expired');
      if (isRefusal(error, 404)) return notFound(check);
      throw error;
    }
  },
});
