import axios from 'axios';
import { boundedFetch } from './bounded-fetch';
import { failureOfReply, failureOfThrown } from './classify';
import { HostError } from './failure';
import type { Fetch, HttpReply, HttpRequest, Send } from './types';

const MAX_REDIRECTS = 5;
const REDIRECTS = [301, 302, 303, 307, 308];
/** A renamed repository answers writes with these. 302 and 303 lead to a sign-in page or a result. */
const WRITE_REDIRECTS = [301, 307, 308];

interface EdgeOptions {
  /** With no trailing slash. Only URLs below it get the secret. */
  baseUrl: string;
  fetch: Fetch;
  readSecret(): Promise<string | null>;
}

function parseUrl(address: string, from?: URL): URL {
  try {
    const url = new URL(address, from);
    if (/^https?:$/.test(url.protocol) && !url.username && !url.password) return url;
  } catch {}
  throw new HostError({ kind: 'badReply' });
}

function replyOf(status: number, headers: object, buffer: ArrayBuffer): HttpReply {
  const bytes = new Uint8Array(buffer);
  const text = () => new TextDecoder().decode(bytes);
  return {
    status,
    headers: Object.fromEntries(
      Object.entries(headers).map(([name, value]) => [name.toLowerCase(), `${value}`]),
    ),
    bytes,
    text,
    json() {
      try {
        return JSON.parse(text());
      } catch {
        throw new HostError({ kind: 'badReply' });
      }
    },
  };
}

/** The one place where a request leaves the app and a secret is attached to it. */
export function createHttpEdge({ baseUrl, fetch, readSecret }: EdgeOptions): Send {
  const client = axios.create({
    adapter: 'fetch',
    responseType: 'arraybuffer',
    validateStatus: null,
    // Without these classes axios hands fetch a plain URL and options, which is what `expo/fetch` takes.
    env: { Request: null as never, Response: null as never, fetch: boundedFetch(fetch) as never },
  });

  async function sendTo(url: URL, request: HttpRequest, redirectsLeft: number): Promise<HttpReply> {
    const { method = 'GET', signal } = request;
    const isOwn = `${url.origin}${url.pathname}/`.startsWith(parseUrl(`${baseUrl}/`).href);
    const secret = isOwn ? await readSecret() : null;
    const headers = { ...request.headers, ...(secret && { Authorization: `Bearer ${secret}` }) };
    const response = await client
      .request<ArrayBuffer>({ url: url.href, method, headers, data: request.body, signal })
      .catch((error: unknown) => {
        throw new HostError(signal?.aborted ? { kind: 'cancelled' } : failureOfThrown(error, !isOwn));
      });

    const reply = replyOf(response.status, response.headers, response.data);
    if ((reply.status >= 200 && reply.status < 300) || reply.status === 304) return reply;
    const { location } = reply.headers;
    if (
      location &&
      redirectsLeft > 0 &&
      (method === 'GET' ? REDIRECTS : WRITE_REDIRECTS).includes(reply.status)
    ) {
      const next = parseUrl(location, url);
      const isLeaving = next.origin !== url.origin;
      if (isLeaving && request.needsSecret) throw new HostError({ kind: 'moved', origin: next.origin });
      // What the user wrote goes to their host and nowhere else.
      if (method === 'GET' || !isLeaving) return sendTo(next, request, redirectsLeft - 1);
    }
    throw new HostError(failureOfReply(reply, secret));
  }

  return async (request) => {
    const url = parseUrl(request.url.startsWith('/') ? baseUrl + request.url : request.url);
    for (const [name, value] of Object.entries(request.query ?? {})) {
      if (value !== undefined) url.searchParams.set(name, `${value}`);
    }
    return sendTo(url, request, MAX_REDIRECTS);
  };
}
