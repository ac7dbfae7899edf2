import { availableParallelism } from 'node:os';

/** Arguments for `expo export` that start one worker per core. Metro's default on two cores is one worker. */
export const METRO_WORKER_ARGS = ['--max-workers', `${availableParallelism()}`];
