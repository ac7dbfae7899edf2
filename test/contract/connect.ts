import type { HostClient } from '@/lib/hosts/client';
import { drivers } from '@/lib/hosts/drivers';
import { createReplyMemory } from '@/lib/hosts/memory';
import { createHttpEdge } from '@/lib/http/edge';
import { failureOf, type Failure } from '@/lib/http/failure';
import type { Fetch } from '@/lib/http/types';
import type { Host } from '@/lib/model/host';

/** The real client on the real HTTP edge, with a memory of its own. */
export function connect(
  { host, token }: { host: Host; token: string | null },
  send: Fetch = fetch,
): HostClient {
  const driver = drivers[host.kind];
  const edge = createHttpEdge({
    baseUrl: driver.apiBase(host.baseUrl),
    fetch: send,
    readSecret: async () => token,
  });
  return driver.createClient({ host, send: edge, memory: createReplyMemory() });
}

/** Null when the call succeeds. */
export const failureOfCall = (call: Promise<unknown>): Promise<Failure | null> =>
  call.then(() => null, failureOf);
