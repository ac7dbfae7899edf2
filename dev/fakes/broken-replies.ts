import type { LoggedRequest, ReplyFault } from './faults';

const FILLER = Buffer.from(`+${'filler '.repeat(18)}\n`.repeat(2048));
const DECLARED_BYTES = 1024 * FILLER.length;

/** Thrown in place of a reply. It is the kind of error that `fetch` gives for a lost connection. */
export class ConnectionLost extends TypeError {
  constructor() {
    super('fetch failed');
  }
}

export const captivePortalReply = (): Response =>
  new Response('<!doctype html><title>Wi-Fi</title><h1>Accept the terms to go online</h1>', {
    headers: { 'content-type': 'text/html' },
  });

export function oversizedReply(request: LoggedRequest, declared = false): Response {
  const body = new ReadableStream({
    pull(controller) {
      controller.enqueue(new Uint8Array(FILLER));
      request.bytesSent += FILLER.length;
      if (declared && request.bytesSent === DECLARED_BYTES) controller.close();
    },
  });
  const headers = {
    'content-type': 'text/plain',
    ...(declared && { 'content-length': `${DECLARED_BYTES}` }),
  };
  return new Response(body, { headers });
}

export async function spoil(reply: Response, fault: ReplyFault): Promise<Response> {
  const { status } = reply;
  const headers = new Headers(reply.headers);
  headers.delete('etag');
  switch (fault.kind) {
    case 'dropAfterWrite':
      throw new ConnectionLost();
    case 'ssoPartial':
      headers.set('x-github-sso', 'partial-results; organizations=21');
      return new Response(reply.body, { status, headers });
    case 'cutOff': {
      const whole = new Uint8Array(await reply.arrayBuffer());
      if (whole.length === 0) throw new ConnectionLost();
      headers.set('content-length', `${whole.length}`);
      headers.set('connection', 'close');
      return new Response(whole.slice(0, whole.length / 2), { status, headers });
    }
    case 'rewrite': {
      if (!reply.ok || !headers.get('content-type')?.startsWith('application/json')) return reply;
      const json: unknown = await reply.json();
      const edited = fault.edit(json);
      // An edit in place, such as `rows.push(row)`, returns whatever its last expression happens to give.
      return new Response(JSON.stringify(edited && typeof edited === 'object' ? edited : json), {
        status,
        headers,
      });
    }
  }
}
