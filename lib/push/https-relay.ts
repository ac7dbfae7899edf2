import { isPrivateAddress } from '../hosts/base-url';
import { createHttpEdge } from '../http/edge';
import { HostError } from '../http/failure';
import type { Fetch } from '../http/types';
import type { PushRelay } from './relay';

/** The key travels over HTTPS, or in the clear on the user's own network only. */
export const isSafeRelayUrl = (url: string): boolean => url.startsWith('https://') || isPrivateAddress(url);

export function createHttpsRelay(fetch: Fetch): PushRelay {
  const call =
    (method: 'PUT' | 'DELETE'): PushRelay['register'] =>
    async (relayUrl, device, key) => {
      if (!isSafeRelayUrl(relayUrl)) throw new HostError({ kind: 'certificate' });
      const send = createHttpEdge({ baseUrl: relayUrl, fetch, readSecret: async () => key });
      const { status } = await send({ method, url: '/v1/devices', body: device });
      // A website or a captive portal at this address answers 200 to anything.
      if (status !== 204) throw new HostError({ kind: 'badReply' });
    };
  return { register: call('PUT'), unregister: call('DELETE') };
}
