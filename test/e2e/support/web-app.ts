import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { METRO_WORKER_ARGS } from '../../build/metro-workers';

const DEV_ROOT = join(__dirname, '../../../dev');
const WEB_BUILD = join(DEV_ROOT, 'dist');
export const WEB_PAGE = join(WEB_BUILD, 'index.html');

/** The minified web export of the dev entry. */
export async function buildWebApp(): Promise<void> {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_DEV_SEED: '' };
  const args = ['expo', 'export', '--platform', 'web', ...METRO_WORKER_ARGS];
  await promisify(execFile)('npx', args, { cwd: DEV_ROOT, env });
}

/** Serves the last build on a free port. Any path that is no file gets the app. */
export async function serveWebApp({ isCached = false } = {}) {
  const { fetch } = new Hono().use(
    (context, next) => {
      if (isCached) context.header('Cache-Control', 'max-age=86400');
      return next();
    },
    serveStatic({ root: WEB_BUILD }),
    serveStatic({ path: WEB_PAGE }),
  );
  const server = serve({ fetch, hostname: '127.0.0.1', port: 0, overrideGlobalObjects: false }) as Server;
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
