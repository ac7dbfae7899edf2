import { createApp } from '../shared/app';
import { requireKey } from '../shared/keys';
import { LOG_ROUTE, logResponse, readJobRef } from '../shared/log-route';
import { openJobLog } from './job-log';
import type { LogFolder } from './log-folder';
import { checkConnection, type ForgeDatabase } from './schema';
import { readEncodedSteps } from './steps';

export function createHelperApp(db: ForgeDatabase, folder: LogFolder, secret: string) {
  const app = createApp(() => checkConnection(db));

  app.use('/v1/*', requireKey([{ key: secret }]));

  app.get('/v1/ready', async (c) => {
    await checkConnection(db);
    return c.body(null, 204);
  });

  app.get(LOG_ROUTE, async (c) => {
    const { taskId, chunks } = await openJobLog(db, folder, readJobRef(c.req));
    const steps = await readEncodedSteps(db, taskId);
    return logResponse(await startStream(chunks), steps);
  });

  return app;
}

/** Reads the first chunk now, while a log that cannot be read at all can still get an error status. */
async function startStream(chunks: AsyncGenerator<Uint8Array>) {
  const first = await chunks.next();
  return new ReadableStream<Uint8Array>({
    start: (controller) => (first.done ? controller.close() : controller.enqueue(first.value)),
    async pull(controller) {
      const { done, value } = await chunks.next();
      if (done) controller.close();
      else controller.enqueue(value);
    },
    async cancel() {
      await chunks.return(undefined);
    },
  });
}
