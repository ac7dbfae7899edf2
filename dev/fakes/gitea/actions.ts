import { isFinished, stateOfAll, storedLog, type CheckState, type Job, type Run } from '../model/checks';
import type { FakeRepo } from '../model/repo';
import { byId, notFound, progressOf, refuse, routes, timeOf, type Call } from '../wire';
import { pageOf } from './paging';

const isForgejo = (c: Call) => c.env.forge.kind !== 'gitea';
const forgejoStatusOf = (state: CheckState) => (state === 'queued' ? 'waiting' : state);

/** A link holds the run's number and the job's position, never their ids. */
export const jobPath = ({ fullName }: FakeRepo, job: Job): string =>
  `/${fullName}/actions/runs/${job.run.number}/jobs/${job.run.jobs.indexOf(job)}`;

function runJson(c: Call, { id, number, sha, jobs }: Run) {
  const state = stateOfAll(jobs);
  const shared = { id, event: 'pull_request', html_url: `${c.var.repo.webUrl}/actions/runs/${number}` };
  return isForgejo(c)
    ? { ...shared, index_in_repo: number, commit_sha: sha, status: forgejoStatusOf(state) }
    : { ...shared, run_number: number, head_sha: sha, ...progressOf(state) };
}

function jobJson(c: Call, job: Job) {
  const { id, name, run, state, at, seconds } = job;
  if (isForgejo(c)) return { id, name, run_id: run.id, attempt: run.attempt, status: forgejoStatusOf(state) };
  return {
    id,
    name,
    run_id: run.id,
    head_sha: run.sha,
    html_url: c.env.forge.publicUrl + jobPath(c.var.repo, job),
    ...progressOf(state),
    steps: null,
    started_at: timeOf(state === 'queued' ? 0 : at),
    completed_at: timeOf(isFinished(state) ? at + seconds * 1000 : 0),
  };
}

function requireGiteaToken(c: Call): void {
  if (!isForgejo(c) && !c.env.grant) refuse(401, 'token is required');
}

const logReply = (c: Call, job?: Job) =>
  !job || job.expired || job.state === 'queued' ? notFound(c) : c.text(storedLog(job));

export const actionRoutes = routes()
  .get('/runs', (c) => {
    const { repo } = c.var;
    requireGiteaToken(c);
    if (!isForgejo(c) && repo.accessOf(c.env.login) !== 'owner')
      refuse(403, 'user should be the owner of the repo');
    const { head_sha, run_number } = c.req.query();
    const runs = repo.runs
      .filter(({ sha }) => !head_sha || sha === head_sha)
      .filter(({ number }) => !run_number || !isForgejo(c) || number === Number(run_number));
    return c.json({
      workflow_runs: pageOf(c, runs.reverse()).map((run) => runJson(c, run)),
      total_count: runs.length,
    });
  })
  // Forgejo 15 lists runs, and has nothing below them.
  .use(async (c, next) => (c.env.forge.kind === 'forgejo' ? c.notFound() : next()))
  .get('/runs/:id/jobs', (c) => {
    const jobs = byId(c, c.var.repo.runs).jobs.map((job) => jobJson(c, job));
    return isForgejo(c)
      ? c.json(jobs.reverse())
      : c.json({ jobs: pageOf(c, jobs), total_count: jobs.length });
  })
  .get('/jobs/:id', (c) => {
    requireGiteaToken(c);
    return isForgejo(c) ? c.notFound() : c.json(jobJson(c, byId(c, c.var.repo.jobs)));
  })
  .get('/jobs/:id/logs', (c) => {
    requireGiteaToken(c);
    const job = c.var.repo.jobs.find(({ id }) => id === Number(c.req.param('id')));
    return job || isForgejo(c) ? logReply(c, job) : refuse(500, '');
  });

/** The website's download link. It takes no token, so it serves public repositories only. */
export const webLogRoutes = routes().get('/:owner/:name/actions/runs/:run/jobs/:position/logs', (c) => {
  const { forge } = c.env;
  const { owner, name, run, position } = c.req.param();
  const repo = forge.findRepo(`${owner}/${name}`);
  if (!repo || repo.private || forge.options.requireSignIn) return c.notFound();
  return logReply(c, repo.runs.find(({ number }) => number === Number(run))?.jobs[Number(position)]);
});
