import { isSafeForSecret } from '../hosts/base-url';
import { createHttpEdge } from '../http/edge';
import { HostError } from '../http/failure';
import type { Fetch } from '../http/types';
import type { PushRelay } from './relay';

export function createHttpsRelay(fetch: Fetch): PushRelay {
  const call =
    (method: 'PUT' | 'DELETE'): PushRelay['register'] =>
    async (relayUrl, device, key) => {
      if (!isSafeForSecret(relayUrl)) throw new HostError({ kind: 'certificate' });
      const send = createHttpEdge({ baseUrl: relayUrl, fetch, readSecret: async () => key });
      const { status } = await send({ method, url: '/v1/devices', body: device });
      // A website or a captive portal at this address answers 200 to anything.
      if (status !== 204) throw new HostError({ kind: 'badReply' });
    };
  return { register: call('PUT'), unregister: call('DELETE') };
}
