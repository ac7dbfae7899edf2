import type { Site } from './site';
import { waitFor } from './wait';

const JOB_SECONDS = 42;
const ROWS_PER_CALL = 5000;

interface Step {
  name: string;
  log: string;
  failed?: boolean;
}

/** Each job's steps, by the job's name. A job fails when one of its steps does. */
export type Jobs = Record<string, Step[]>;

export const workflowOf = (jobs: Jobs): string =>
  [
    'name: CI',
    'on: pull_request',
    'jobs:',
    ...Object.entries(jobs).flatMap(([job, steps]) => [
      `  ${job}:`,
      '    runs-on: stand-in',
      '    steps:',
      ...steps.map(({ name }) => `      - { name: ${JSON.stringify(name)}, run: "true" }`),
    ]),
    '',
  ].join('\n');

const linesOf = ({ log }: Step) => log.replace(/\r?\n$/, '').split(/\r?\n/);
const resultOf = (failed?: boolean) => (failed ? 'RESULT_FAILURE' : 'RESULT_SUCCESS');

/** Plays an Actions runner for the repository's oldest waiting run. It reports the given logs and runs nothing. */
export async function runJobs(site: Site, repoPath: string, jobs: Jobs): Promise<void> {
  const headers: Record<string, string> = { 'content-type': 'application/json' };
  async function call<T>(method: string, body: object): Promise<T> {
    const url = `${site.baseUrl}/api/actions/runner.v1.RunnerService/${method}`;
    const reply = await fetch(url, { method: 'POST', headers, body: JSON.stringify(body) });
    if (!reply.ok) throw new Error(`${method} answered ${reply.status}: ${await reply.text()}`);
    return reply.json();
  }

  const { token } = await site.admin<{ token: string }>(
    'POST',
    `${repoPath}/actions/runners/registration-token`,
  );
  const { runner } = await call<{ runner: { uuid: string; token: string } }>('Register', {
    name: 'stand-in',
    token,
    labels: ['stand-in'],
  });
  Object.assign(headers, { 'x-runner-uuid': runner.uuid, 'x-runner-token': runner.token });

  for (let left = Object.keys(jobs).length; left > 0; left--) {
    type Fetched = { task?: { id: string; context: { job: string } } };
    const task = await waitFor(
      'a job',
      async () => (await call<Fetched>('FetchTask', { tasksVersion: 0 })).task,
    );
    const steps = jobs[task.context.job] ?? [];
    const times = { startedAt: new Date(), stoppedAt: new Date(Date.now() + JOB_SECONDS * 1000) };

    const rows = steps.flatMap(linesOf).map((content) => ({ time: times.startedAt, content }));
    for (let index = 0; index < rows.length; index += ROWS_PER_CALL) {
      const end = index + ROWS_PER_CALL;
      await call('UpdateLog', {
        taskId: task.id,
        index,
        rows: rows.slice(index, end),
        noMore: end >= rows.length,
      });
    }

    const stepStates = steps.map((step, id) => ({
      id,
      result: resultOf(step.failed),
      logIndex: steps.slice(0, id).flatMap(linesOf).length,
      logLength: linesOf(step).length,
      ...times,
    }));
    const result = resultOf(steps.some(({ failed }) => failed));
    await call('UpdateTask', { state: { id: task.id, result, steps: stepStates, ...times } });
  }
}
