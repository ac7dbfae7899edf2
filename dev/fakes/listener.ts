import { getRequestListener } from '@hono/node-server';
import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createServer as createTlsServer } from 'node:https';
import type { AddressInfo, Socket } from 'node:net';
import { ConnectionLost } from './broken-replies';

const CORS = { 'access-control-allow-origin': '*', 'access-control-expose-headers': '*' };
const PREFLIGHT = {
  ...CORS,
  'access-control-allow-methods': '*',
  'access-control-allow-headers': '*, authorization',
  'access-control-max-age': '7200',
};

export interface ListenOptions {
  /** The default is loopback. */
  address?: string;
  /** The default is any free one. */
  port?: number;
  tls?: { key: string | Buffer; cert: string | Buffer };
}

/** Serves a handler to any origin. It can be stopped and started again on the same port. */
export async function listen(
  answer: (request: Request) => Response | Promise<Response>,
  { address = '127.0.0.1', port = 0, tls }: ListenOptions,
) {
  const listener = getRequestListener(
    async (request, { incoming }) => {
      if (request.method === 'OPTIONS') return new Response(null, { status: 204, headers: PREFLIGHT });
      try {
        const { body, status, headers } = await answer(request);
        return new Response(body, { status, headers: { ...Object.fromEntries(headers), ...CORS } });
      } catch (error) {
        if (!(error instanceof ConnectionLost) && !incoming.destroyed) console.error(error);
        // Chromium silently repeats a request, even a POST, when a reused socket closes before the first byte.
        incoming.socket.end('HT');
        return RESPONSE_ALREADY_SENT;
      }
    },
    { overrideGlobalObjects: false },
  );
  const server = tls ? createTlsServer({ key: tls.key, cert: tls.cert }, listener) : createServer(listener);
  // On a busy machine, closing an idle socket races with the next request on it.
  server.keepAliveTimeout = 0;

  // `server.closeAllConnections` misses sockets in a TLS handshake, which then block `server.close`.
  const openSockets = new Set<Socket>();
  server.on('connection', (socket: Socket) => {
    openSockets.add(socket);
    socket.once('close', () => openSockets.delete(socket));
  });

  async function start() {
    if (!server.listening) await once(server.listen(port, address), 'listening');
    port = (server.address() as AddressInfo).port;
  }

  async function stop() {
    const closed = new Promise((resolve) => server.close(resolve));
    for (const socket of openSockets) socket.destroy();
    await closed;
  }

  await start();
  return { url: `${tls ? 'https' : 'http'}://${address}:${port}`, start, stop };
}
