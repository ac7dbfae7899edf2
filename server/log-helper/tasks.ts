import { z } from 'zod';
import { Refusal } from '../shared/app';
import { jsonText } from '../shared/config';
import type { JobRef } from '../shared/log-route';
import type { ForgeDatabase } from './schema';

const pullRequestHead = jsonText
  .pipe(z.object({ pull_request: z.object({ head: z.object({ sha: z.string() }) }) }))
  .transform((event) => event.pull_request.head.sha);

/** The latest attempt of the job that a status link names: by run number and position, which are not ids. */
export async function findTask(db: ForgeDatabase, ref: JobRef) {
  const run = await findRun(db, ref);
  const job = await db
    .selectFrom('action_run_job')
    .select('task_id')
    .where('run_id', '=', run.id)
    .orderBy('id')
    .limit(1)
    .offset(ref.position)
    .executeTakeFirst();
  if (!job) throw noSuchJob(`Run ${ref.runNumber} has no job at position ${ref.position}.`);
  if (!job.task_id) throw new Refusal(409, 'not_started', 'This job has not started.');

  const task = await db
    .selectFrom('action_task')
    .select(['id', 'log_filename', 'log_in_storage', 'log_expired', 'log_length'])
    .where('id', '=', job.task_id)
    .executeTakeFirst();
  if (!task || task.log_expired) throw logExpired();
  return task;
}

async function findRun(db: ForgeDatabase, { owner, repo, runNumber, sha }: JobRef) {
  const run = await db
    .selectFrom('action_run')
    .innerJoin('repository', 'repository.id', 'action_run.repo_id')
    .select(['action_run.id', 'action_run.commit_sha', 'action_run.event_payload'])
    .where((eb) => eb(eb.fn('lower', ['repository.owner_name']), '=', owner.toLowerCase()))
    .where('repository.lower_name', '=', repo.toLowerCase())
    .where('action_run.index', '=', runNumber)
    .executeTakeFirst();
  if (!run) throw noSuchJob(`${owner}/${repo} has no run ${runNumber}.`);
  // A pull_request_target run is recorded under the base commit, but reports on the pull request's head.
  if (sha && sha !== run.commit_sha && sha !== pullRequestHead.safeParse(run.event_payload).data) {
    throw noSuchJob(`Run ${runNumber} belongs to another commit.`);
  }
  return run;
}

export async function newestStoredLog(db: ForgeDatabase) {
  const recent = await db
    .selectFrom('action_task')
    .select(['log_filename', 'log_in_storage', 'log_expired'])
    .orderBy('id', 'desc')
    .limit(100)
    .execute();
  return recent.find((task) => task.log_in_storage && !task.log_expired)?.log_filename;
}

export const logExpired = () => new Refusal(410, 'expired', 'The git server no longer keeps this log.');

const noSuchJob = (message: string) => new Refusal(404, 'no_such_job', message);
