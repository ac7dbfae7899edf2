import type { ClientParts } from '../hosts/client';
import { drivers } from '../hosts/drivers';
import { createReplyMemory } from '../hosts/memory';
import { createHttpEdge } from '../http/edge';
import { HostError } from '../http/failure';
import type { Send } from '../http/types';
import type { Host } from '../model/host';
import type { Services } from '../services';
import { readSecret } from '../storage/secrets';
import { createGate, type Priority } from './gate';

interface Call {
  priority?: Priority;
  signal?: AbortSignal;
}

export type Connection = ReturnType<typeof createConnection>;

/** The live link to one host. */
export function createConnection(host: Host, { fetch, keychain, createLogSource }: Services) {
  const driver = drivers[host.kind];
  const memory = createReplyMemory();
  const underWay = new Set<AbortController>();
  let isClosed = false;
  let token: string | null = null;

  async function readToken() {
    if (!host.hasToken) return null;
    token ??= await readSecret(keychain, `token.${host.id}`).catch(() => null);
    if (token === null) throw new HostError({ kind: 'tokenLost' });
    return token;
  }

  const edge = createHttpEdge({ baseUrl: driver.apiBase(host.baseUrl), fetch, readSecret: readToken });
  const gate = createGate(host.id, edge, driver.concurrency);
  const readProxyKey = () => readSecret(keychain, `proxy.${host.id}`).catch(() => null);
  const proxy =
    host.logProxyUrl && createHttpEdge({ baseUrl: host.logProxyUrl, fetch, readSecret: readProxyKey });

  const cancellable =
    (send: Send, { signal }: Call): Send =>
    async (request) => {
      if (isClosed || signal?.aborted) throw new HostError({ kind: 'cancelled' });
      const controller = new AbortController();
      const abort = () => controller.abort();
      signal?.addEventListener('abort', abort);
      underWay.add(controller);
      try {
        return await send({ ...request, signal: controller.signal });
      } finally {
        underWay.delete(controller);
        signal?.removeEventListener('abort', abort);
      }
    };

  const partsFor = (call: Call): ClientParts => ({
    host,
    memory,
    send: cancellable((request) => gate.send(request, call.priority ?? 'tap'), call),
  });
  const client = (call: Call = {}) => driver.createClient(partsFor(call));

  return {
    host,
    can: client().can,
    client,
    logSource: (call: Call = {}) => createLogSource(partsFor(call), proxy ? cancellable(proxy, call) : null),
    canSpend: gate.canSpend,
    whenIdle: gate.whenIdle,
    isClosed: () => isClosed,
    close() {
      isClosed = true;
      for (const controller of underWay) controller.abort();
    },
  };
}
