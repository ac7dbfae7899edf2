export type CheckState = 'success' | 'failure' | 'cancelled' | 'skipped' | 'running' | 'queued';

interface Result {
  id: number;
  name: string;
  state: CheckState;
  summary?: string;
  at: number;
}

/** What an outside CI reports. */
export interface Status extends Result {
  sha: string;
  url?: string;
}
export type StatusSpec = Partial<Pick<Status, 'state' | 'summary' | 'url'>>;

/** A job of the host's own CI. */
export interface Job extends Result {
  run: Run;
  seconds: number;
  /** Without timestamps. A function puts off making a huge one until it is read. */
  log?: string | (() => string);
  expired?: boolean;
  annotations: { path: string; line: number; message: string; level?: 'failure' | 'warning' | 'notice' }[];
}

export interface JobSpec extends Partial<Omit<Job, 'id' | 'name' | 'run' | 'at'>> {
  workflow?: string;
  /** Starts another run of the workflow on the same commit, and leaves the earlier one in place. */
  newRun?: boolean;
}

export interface Run {
  id: number;
  /** Counts within the repository, so it differs from the id. */
  number: number;
  suiteId: number;
  workflow: string;
  workflowId: number;
  sha: string;
  attempt: number;
  jobs: Job[];
  at: number;
}

export const isFinished = (state: CheckState): boolean => state !== 'running' && state !== 'queued';
export const isFailed = (state: CheckState): boolean => state === 'failure' || state === 'cancelled';

export function stateOfAll(results: Result[]): CheckState {
  if (results.some(({ state }) => !isFinished(state))) return 'running';
  return results.some(({ state }) => isFailed(state)) ? 'failure' : 'success';
}

/** The name under which the Gitea family reports a job as a commit status. */
export const contextOf = (result: Job | Status): string =>
  'run' in result ? `${result.run.workflow} / ${result.name} (pull_request)` : result.name;

/** The log as a runner stores it, with a time before each line. */
export function storedLog({ log = 'Job finished.', at, seconds }: Job): string {
  const lines = (typeof log === 'string' ? log : log()).replace(/\n$/, '').split('\n');
  const timeOf = (index: number) => new Date(at + (seconds * 1000 * index) / lines.length).toISOString();
  return lines.map((line, index) => `${timeOf(index).slice(0, -1)}0000Z ${line}\n`).join('');
}
