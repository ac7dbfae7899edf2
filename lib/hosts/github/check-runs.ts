import * as z from 'zod';
import { failureOf, isRefusal } from '../../http/failure';
import type { Check } from '../../model/check';
import type { RepoRef } from '../../model/host';
import type { ClientParts } from '../client';
import { recall, remember } from '../memory';
import { readList } from '../paging';
import { commitPath, encodeSegment, repoPath } from '../paths';
import { ifOffered, readJson } from '../read';
import { count, id, listingOf, orNull, text, textOrNull, timeOrNull } from '../wire';
import { FULL_PAGE } from './wire';

const ACTIONS = { slug: 'github-actions' };

/** An Actions job has the same fields, less the last four. */
const checkRunSchema = z.object({
  id,
  name: z.string(),
  status: text,
  conclusion: text,
  started_at: timeOrNull,
  completed_at: timeOrNull,
  html_url: textOrNull,
  details_url: textOrNull,
  app: orNull(z.object({ slug: text })),
  check_suite: orNull(z.object({ id })),
  output: orNull(z.object({ title: text, summary: text, annotations_count: count })),
});
export type CheckRun = z.infer<typeof checkRunSchema>;

const checkRunsSchema = z
  .object({ check_runs: listingOf(checkRunSchema) })
  .transform((page) => page.check_runs);
const jobsSchema = z.object({ jobs: listingOf(checkRunSchema) }).transform((page) => page.jobs);
const jobSchema = z.object({ run_id: id });
const workflowRunsSchema = z
  .object({
    workflow_runs: listingOf(z.object({ id, workflow_id: id, event: text, check_suite_id: orNull(id) })),
  })
  .transform((page) => page.workflow_runs);

export const isActionsJob = (run: CheckRun): boolean => run.app?.slug === ACTIONS.slug;

function newestOfEach<T extends { id: string }>(rows: T[], keyOf: (row: T) => string): T[] {
  const newest = new Map<string, T>();
  for (const row of rows) {
    const rival = newest.get(keyOf(row));
    if (!rival || Number(row.id) > Number(rival.id)) newest.set(keyOf(row), row);
  }
  return [...newest.values()];
}

async function listWorkflowRuns(parts: ClientParts, repo: RepoRef, commit: string) {
  const query = { head_sha: commit, ...FULL_PAGE };
  const all = await readList(parts, { url: `${repoPath(repo)}/actions/runs`, query }, workflowRunsSchema);
  const current = newestOfEach(all, (run) => `${run.workflow_id} ${run.event}`);
  return { current, replaced: all.filter((run) => !current.includes(run)) };
}

/** A new run leaves the old one's checks in place. Names cannot tell, as two workflows may share one. */
async function dropReplaced(parts: ClientParts, repo: RepoRef, commit: string, runs: CheckRun[]) {
  const jobs = runs.filter(isActionsJob);
  const suiteOfName = new Map(jobs.map((job) => [job.name, job.check_suite?.id]));
  const mayBeReplaced = jobs.some(
    (job) => job.conclusion === 'cancelled' || suiteOfName.get(job.name) !== job.check_suite?.id,
  );
  const workflowRuns = mayBeReplaced ? await ifOffered(listWorkflowRuns(parts, repo, commit)) : null;
  const replacedSuites = new Set(workflowRuns?.replaced.map((run) => run.check_suite_id));
  return newestOfEach(
    runs.filter((run) => !run.check_suite || !replacedSuites.has(run.check_suite.id)),
    (run) => (isActionsJob(run) ? run.id : `${run.app?.slug} ${run.name}`),
  );
}

async function listActionsJobs(parts: ClientParts, repo: RepoRef, commit: string): Promise<CheckRun[]> {
  const { current } = await listWorkflowRuns(parts, repo, commit);
  const jobs = await Promise.all(
    current.map((run) =>
      readList(
        parts,
        { url: `${repoPath(repo)}/actions/runs/${encodeSegment(run.id)}/jobs`, query: FULL_PAGE },
        jobsSchema,
      ),
    ),
  );
  return jobs.flat().map((job) => ({ ...job, app: ACTIONS }));
}

/** A fine-grained token cannot read a private repository's checks, but it can read its Actions jobs. */
export async function listCheckRuns(parts: ClientParts, repo: RepoRef, commit: string) {
  const refusedKey = `checks refused ${repoPath(repo)}`;
  if (!recall(parts.memory, refusedKey)) {
    try {
      const request = { url: `${commitPath(repo, commit)}/check-runs`, query: FULL_PAGE };
      const runs = await readList(parts, request, checkRunsSchema);
      return { runs: await dropReplaced(parts, repo, commit, runs), othersHidden: false };
    } catch (error) {
      if (failureOf(error).kind === 'missingScope') remember(parts.memory, refusedKey, {});
      else if (!isRefusal(error, 403)) throw error;
    }
  }
  return { runs: await listActionsJobs(parts, repo, commit), othersHidden: true };
}

export async function rerunFailed(parts: ClientParts, repo: RepoRef, checks: Check[]): Promise<void> {
  const actions = `${repoPath(repo)}/actions`;
  const jobs = await Promise.all(
    checks.flatMap(({ jobRef }) =>
      jobRef ? [readJson(parts, { url: `${actions}/jobs/${encodeSegment(jobRef)}` }, jobSchema)] : [],
    ),
  );
  for (const runId of new Set(jobs.map((job) => job.run_id))) {
    await parts.send({ method: 'POST', url: `${actions}/runs/${encodeSegment(runId)}/rerun-failed-jobs` });
  }
}
