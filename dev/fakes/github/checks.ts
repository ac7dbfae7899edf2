import { isFailed, isFinished, stateOfAll, type CheckState, type Job, type Run } from '../model/checks';
import type { FakeRepo } from '../model/repo';
import { byId, commitOf, progressOf, refuse, routes, timeOf, type Call } from '../wire';
import { signedLogUrl } from './log-store';
import { pageOf } from './paging';
import { missingPermission } from './refusals';
import { repoJson } from './shapes';

const statusOf = (state: CheckState) =>
  !isFinished(state) ? 'pending' : isFailed(state) ? 'failure' : 'success';

const jobBasics = (repo: FakeRepo, { id, name, run, state, at, seconds }: Job) => ({
  id,
  name,
  head_sha: run.sha,
  html_url: `${repo.webUrl}/actions/runs/${run.id}/job/${id}`,
  ...progressOf(state),
  started_at: timeOf(at),
  completed_at: isFinished(state) ? timeOf(at + seconds * 1000) : null,
});

const jobJson = (repo: FakeRepo, job: Job) => ({
  ...jobBasics(repo, job),
  run_id: job.run.id,
  run_attempt: job.run.attempt,
  workflow_name: job.run.workflow,
  steps: [],
});

function checkRunJson(repo: FakeRepo, job: Job) {
  const basics = jobBasics(repo, job);
  return {
    ...basics,
    details_url: basics.html_url,
    output: {
      title: null,
      summary: job.summary ?? null,
      text: null,
      annotations_count: job.annotations.length,
    },
    check_suite: { id: job.run.suiteId },
    app: { id: 15, slug: 'github-actions', name: 'GitHub Actions' },
  };
}

const runJson = (repo: FakeRepo, run: Run) => ({
  id: run.id,
  name: run.workflow,
  head_sha: run.sha,
  event: 'pull_request',
  run_number: run.number,
  run_attempt: run.attempt,
  workflow_id: run.workflowId,
  check_suite_id: run.suiteId,
  ...progressOf(stateOfAll(run.jobs)),
  html_url: `${repo.webUrl}/actions/runs/${run.id}`,
  created_at: timeOf(run.at),
  run_started_at: timeOf(run.at),
});

function checkRunsOf(c: Call): Job[] {
  const { repo } = c.var;
  if (c.env.grant?.fineGrained && repo.private) throw missingPermission('checks=read');
  return repo.jobs;
}

export const checkRoutes = routes()
  .get('/commits/:ref/check-runs', (c) => {
    const { sha } = commitOf(c);
    const jobs = checkRunsOf(c).filter(({ run }) => run.sha === sha);
    const rows = pageOf(c, jobs.reverse()).map((job) => checkRunJson(c.var.repo, job));
    return c.json({ total_count: jobs.length, check_runs: rows });
  })
  .get('/check-runs/:id/annotations', (c) =>
    c.json(
      pageOf(c, byId(c, checkRunsOf(c)).annotations).map(({ path, line, message, level = 'failure' }) => ({
        path,
        start_line: line,
        end_line: line,
        annotation_level: level,
        title: '',
        message,
      })),
    ),
  )
  .get('/commits/:ref/status', (c) => {
    const { sha } = commitOf(c);
    const all = c.var.repo.statuses.filter((status) => status.sha === sha);
    const states = all.map(({ state }) => statusOf(state));
    const statuses = pageOf(c, all).map(({ id, name, state, summary, url, at }) => ({
      id,
      context: name,
      state: statusOf(state),
      description: summary ?? null,
      target_url: url ?? null,
      created_at: timeOf(at),
      updated_at: timeOf(at),
    }));
    // The combined state ignores check runs, and is pending when there is no status at all.
    const state =
      (['failure', 'pending', 'success'] as const).find((worst) => states.includes(worst)) ?? 'pending';
    return c.json({ state, sha, total_count: all.length, statuses, repository: repoJson(c.var.repo) });
  })
  .get('/actions/runs', (c) => {
    const runs = c.var.repo.runs.filter(({ sha }) => sha === (c.req.query('head_sha') ?? sha));
    const rows = pageOf(c, runs.reverse()).map((run) => runJson(c.var.repo, run));
    return c.json({ total_count: runs.length, workflow_runs: rows });
  })
  .get('/actions/runs/:id/jobs', (c) => {
    const { jobs } = byId(c, c.var.repo.runs);
    return c.json({ total_count: jobs.length, jobs: pageOf(c, jobs).map((job) => jobJson(c.var.repo, job)) });
  })
  .post('/actions/runs/:id/rerun-failed-jobs', (c) => {
    const { repo } = c.var;
    const run = byId(c, repo.runs);
    if (!repo.mayWrite(c.env.login)) refuse(403, 'Must have admin rights to Repository.');
    if (stateOfAll(run.jobs) === 'running') refuse(403, 'This workflow is already running');
    repo.rerunFailed(run);
    return c.body(null, 201);
  })
  .get('/actions/jobs/:id', (c) => c.json(jobJson(c.var.repo, byId(c, c.var.repo.jobs))))
  .get('/actions/jobs/:id/logs', (c) => {
    if (!c.env.grant) refuse(403, 'Must have admin rights to Repository.');
    const job = byId(c, c.var.repo.jobs);
    return job.expired ? refuse(410, 'Server Error') : c.redirect(signedLogUrl(c.env.forge, job));
  });
