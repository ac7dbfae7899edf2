import { contextOf, isFailed, isFinished, type CheckState, type Job, type Status } from '../model/checks';
import { commitOf, routes, timeOf, type Call } from '../wire';
import { jobPath } from './actions';
import { pageOf } from './paging';
import { repoJson } from './shapes';

function descriptionOf({ state, seconds }: Job): string {
  const duration = seconds < 60 ? `${seconds}s` : `${Math.floor(seconds / 60)}m${seconds % 60}s`;
  return {
    success: `Successful in ${duration}`,
    failure: `Failing after ${duration}`,
    cancelled: 'Has been cancelled',
    skipped: 'Has been skipped',
    running: 'Has started running',
    queued: 'Waiting to run',
  }[state];
}

/** Only the description tells a cancelled job from a failed one, and on Forgejo a skipped one from a pass. */
function statusOf(c: Call, state: CheckState): string {
  if (state === 'skipped' && c.env.forge.kind === 'gitea') return state;
  return !isFinished(state) ? 'pending' : isFailed(state) ? 'failure' : 'success';
}

const statusJson = (c: Call, result: Job | Status) => ({
  id: result.id + 500_000,
  context: contextOf(result),
  status: statusOf(c, result.state),
  ...('run' in result
    ? { description: descriptionOf(result), target_url: c.env.forge.subPath + jobPath(c.var.repo, result) }
    : { description: result.summary ?? '', target_url: result.url ?? '' }),
  creator: null,
  created_at: timeOf(result.at),
  updated_at: timeOf(result.at),
});

export const statusRoutes = routes().get('/commits/:ref/status', (c) => {
  const { sha } = commitOf(c);
  const statuses = pageOf(c, c.var.repo.resultsOn(sha)).map((result) => statusJson(c, result));
  // The summary and the count in the body cover this page alone.
  const worst = ['failure', 'pending'].find((state) => statuses.some(({ status }) => status === state));
  const summary =
    statuses.length > 0 ? { state: worst ?? 'success', statuses } : { state: '', statuses: null };
  return c.json({ ...summary, sha, total_count: statuses.length, repository: repoJson(c, c.var.repo) });
});
