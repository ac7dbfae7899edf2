import { useQuery } from '@tanstack/react-query';
import { detectKind } from '../hosts/detect';
import { createHttpEdge } from '../http/edge';
import { failureOf, isRefusal, type Failure } from '../http/failure';
import type { PullLink } from '../links/parse';
import { guestHost } from '../model/guest';
import type { Host } from '../model/host';
import { refOf } from '../model/pull';
import { hostQuery } from './host-query';
import { keys } from './keys';
import { detailRead } from './pull-reads';
import { useRuntime, type Runtime } from './runtime';

interface GuestAccess {
  /** Its kind is a guess when the server did not answer. */
  host: Host;
  isPublic: boolean;
  /** What went wrong, unless the host merely wants a sign-in. */
  failure: Failure | null;
}

const denied = (host: Host, error: unknown): GuestAccess => ({
  host,
  isPublic: false,
  failure: error === undefined || isRefusal(error, 401, 403, 404) ? null : failureOf(error),
});

async function tryAsGuest(runtime: Runtime, link: PullLink, signal: AbortSignal): Promise<GuestAccess> {
  const baseUrl = `https://${link.host}`;
  const send = createHttpEdge({ baseUrl, fetch: runtime.services.fetch, readSecret: async () => null });
  let probeError: unknown;
  const kind = await detectKind(baseUrl, (request) =>
    send({ ...request, signal }).catch((error: unknown) => {
      probeError = error;
      throw error;
    }),
  );
  const host = guestHost(kind ?? 'gitea', baseUrl);
  if (!kind) return denied(host, probeError);
  try {
    await runtime.queryClient.fetchQuery(hostQuery(runtime, detailRead(refOf({ ...link, hostId: host.id }))));
    return { host, isPublic: true, failure: null };
  } catch (error) {
    return denied(host, error);
  }
}

/** Whether a pull request on a host that is not saved can be read without a token, over HTTPS. */
export function useGuestAccess(link: PullLink) {
  const runtime = useRuntime();
  return useQuery({
    queryKey: keys.guestAccess({ ...link, hostId: link.host }),
    queryFn: ({ signal }) => tryAsGuest(runtime, link, signal),
    gcTime: 0,
  });
}
