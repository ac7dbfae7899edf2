/** The part of `fetch` that the edge needs. It must honour `redirect: 'manual'` or drop the token itself. */
export type Fetch = (
  url: string,
  init: RequestInit,
) => Promise<Pick<Response, 'status' | 'statusText' | 'headers' | 'body'>>;

export interface HttpRequest {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** A path below the base, already encoded, or a whole URL. Only URLs below the base get the secret. */
  url: string;
  query?: Record<string, string | number | boolean | undefined>;
  headers?: Record<string, string>;
  /** Sent as JSON. */
  body?: unknown;
  /** The rate limit that this request counts against. The default is `core`. */
  quota?: string;
  /** The answer would be wrong without the secret, so a redirect to another origin fails as `moved`. */
  needsSecret?: boolean;
  signal?: AbortSignal;
}

export interface HttpReply {
  status: number;
  /** Names are in lower case. */
  headers: Record<string, string | undefined>;
  bytes: Uint8Array;
  text(): string;
  /** Throws a `badReply` failure when the body is not JSON. */
  json(): unknown;
}

/** Resolves for 2xx and 304, after any redirects. Rejects with a `HostError` and nothing else. */
export type Send = (request: HttpRequest) => Promise<HttpReply>;
