import { type ClientHttp2Session, connect, type OutgoingHttpHeaders } from 'node:http2';
import { text } from 'node:stream/consumers';
import { REQUEST_LIMIT_MS } from './provider';

/** Posts over one long-lived HTTP/2 connection, as APNs asks and `fetch` cannot. */
export function createHttp2Client(origin: string) {
  let shared: ClientHttp2Session | undefined;

  function openSession() {
    if (!shared || shared.closed || shared.destroyed) {
      // A session's error also fails each of its requests, which report it.
      shared = connect(origin).on('error', () => {});
    }
    return shared;
  }

  return async function post(path: string, headers: OutgoingHttpHeaders, body: string) {
    const session = openSession();
    // The whole connection goes, because one that died silently would time out every later request too.
    const timer = setTimeout(() => session.destroy(new Error(`${origin} did not answer`)), REQUEST_LIMIT_MS);
    try {
      const request = session.request({ ':method': 'POST', ':path': path, ...headers });
      let status: number | undefined;
      request.once('response', (reply) => (status = reply[':status']));
      const answer = await text(request.end(body));
      if (!status) throw new Error('The connection closed without an answer');
      return { status, body: answer };
    } finally {
      clearTimeout(timer);
    }
  };
}
