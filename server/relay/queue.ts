import { addAbortListener, EventEmitter } from 'node:events';
import { Logger, run, type TaskList, type WorkerEvents } from 'graphile-worker';
import { log } from '../shared/log';
import { createPool } from '../shared/postgres';

const CONCURRENCY = 4;
const BATCH_DELAY_MS = 50;

/** Passes on the queue's warnings and errors, less their stack traces. */
export const queueLogger = new Logger(() => (level, message) => {
  if (['error', 'warning'].includes(level)) log.warn(message.replace(/:?\n.*/s, ''));
});

/** Works on queued jobs until `signal` aborts or the database fails. Jobs under way are finished first. */
export async function workQueue(databaseUrl: string, taskList: TaskList, signal: AbortSignal) {
  // A pool of its own, so that a backlog never makes a webhook wait for a connection.
  const pgPool = createPool(databaseUrl, { max: CONCURRENCY + 2 });
  const events: WorkerEvents = new EventEmitter();
  let abortListener: Disposable | undefined;
  const shouldStop = new Promise((resolve) => {
    abortListener = addAbortListener(signal, resolve);
    // A runner whose first look for work fails remembers that failure for good, so none is kept after one.
    events.once('worker:getJob:error', resolve);
  });
  try {
    const runner = await run({
      pgPool,
      events,
      taskList,
      parsedCronItems: [],
      concurrency: CONCURRENCY,
      logger: queueLogger,
      noHandleSignals: true,
      // Unbatched, an outage while a result is being recorded is an unhandled rejection.
      preset: { worker: { completeJobBatchDelay: BATCH_DELAY_MS, failJobBatchDelay: BATCH_DELAY_MS } },
    });
    await Promise.race([runner.promise, shouldStop.then(() => runner.stop())]);
  } finally {
    abortListener?.[Symbol.dispose]();
    await pgPool.end();
  }
}
