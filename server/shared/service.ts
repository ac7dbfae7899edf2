import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';
import type { z } from 'zod';
import { readConfig } from './config';
import { log, reasonOf } from './log';

// Docker and Cloud Run kill a process 10 seconds after asking it to stop.
const STOP_LIMIT_MS = 9000;
// Longer than load balancers keep an idle connection, or a request can race with our closing it.
const KEEP_ALIVE_MS = 620_000;

interface Service {
  app: Hono;
  /** Called once the last request has been answered. */
  stop?(): Promise<void>;
}

/** Runs a service as this process: reads its settings, listens, and winds down on SIGTERM or SIGINT. */
export async function runService<Config extends { HOST: string; PORT: number }>(
  name: string,
  settings: z.ZodType<Config>,
  start: (config: Config) => Service | Promise<Service>,
) {
  try {
    const config = readConfig(settings, process.env);
    const service = await start(config);
    const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, getRequestListener(service.app.fetch));
    await once(server.listen(config.PORT, config.HOST), 'listening');
    const stopRequested = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
    const { address, port } = server.address() as AddressInfo;
    log.info(`The ${name} is listening`, { address, port });

    await stopRequested;
    setTimeout(() => {
      log.error(`The ${name} stopped with work unfinished`);
      process.exit(1);
    }, STOP_LIMIT_MS);
    await drain(server);
    await service.stop?.();
    log.info(`The ${name} has stopped`);
    process.exit(0);
  } catch (error) {
    log.error(`The ${name} cannot run`, { reason: reasonOf(error) });
    process.exit(1);
  }
}

async function drain(server: Server) {
  // A connection that is busy at close() would otherwise be kept alive after its answer.
  const sweep = setInterval(() => server.closeIdleConnections(), 50);
  server.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
  await once(server.close(), 'close');
  clearInterval(sweep);
}
