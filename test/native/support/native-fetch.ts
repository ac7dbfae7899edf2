import type { createFakeHost as create, FakeHost, FakeKind } from '@/dev/fakes/host';

declare const createFakeHost: typeof create;

interface NativeInit {
  method: string;
  headers: [string, string][];
  credentials: string;
  redirect: string;
}

interface Reply {
  status: number;
  headers?: Record<string, string>;
  /** Null when the connection broke before the body was whole. */
  body?: string | ArrayBuffer | null;
}

/** What the phone can reach, and everything that it was asked to send. */
export const internet = {
  hosts: [] as FakeHost[],
  sent: [] as (NativeInit & { url: string; body?: string })[],
  /** Answers for any other address. */
  elsewhere: jest.fn<Promise<Reply>, []>(),
};

export function resetInternet(): void {
  Object.assign(internet, { hosts: [], sent: [] });
  internet.elsewhere.mockReset().mockRejectedValue(new Error('A server with that name could not be found.'));
}

export function addFakeHost(kind: FakeKind): FakeHost {
  const fake = createFakeHost(kind);
  internet.hosts.push(fake);
  return fake;
}

async function answer(url: string, init: RequestInit): Promise<Reply> {
  const fake = internet.hosts.find((host) => [host.baseUrl, host.assetsUrl].includes(new URL(url).origin));
  if (!fake) return internet.elsewhere();
  const reply = await fake.fetch(url, init);
  return {
    status: reply.status,
    headers: Object.fromEntries(reply.headers),
    body: await reply.arrayBuffer(),
  };
}

class NativeResponse extends globalThis.expo.SharedObject {
  reply: Reply = { status: 0 };

  get status() {
    return this.reply.status;
  }
  get _rawHeaders() {
    return Object.entries(this.reply.headers ?? {});
  }
  /** After a broken connection iOS gives null, which also means "chunks will follow", and sends no event. */
  async startStreaming() {
    const { body = '' } = this.reply;
    return typeof body === 'string' ? new TextEncoder().encode(body) : body && new Uint8Array(body);
  }
  cancelStreaming() {}
}

class NativeRequest {
  private readonly cancellation = new AbortController();
  constructor(private readonly response: NativeResponse) {}

  async start(url: string, init: NativeInit, bytes: Uint8Array | null) {
    const body = bytes ? new TextDecoder().decode(bytes) : undefined;
    internet.sent.push({ ...init, url, body });
    const { method, headers } = init;
    this.response.reply = await answer(url, { method, headers, body, signal: this.cancellation.signal });
    this.response.emit('readyForJSFinalization');
  }

  cancel() {
    this.cancellation.abort();
  }
}

/**
 * Stands in for the Swift and Kotlin half of `expo/fetch`, whose real JavaScript half imports it.
 * @public
 */
export const ExpoFetchModule = { NativeRequest, NativeResponse };
