import { setTimeout as pause } from 'node:timers/promises';
import type { Host } from '../../lib/model/host';
import { ME, TOKENS } from '../logins';
import { captivePortalReply, ConnectionLost, oversizedReply, spoil } from './broken-replies';
import { Faults, type Fault, type FaultScope, type LoggedRequest, type ReplyFault } from './faults';
import { gitea } from './gitea/app';
import { github } from './github/app';
import { logStore } from './github/log-store';
import { Forge, type FakeKind, type ForgeOptions } from './model/forge';
import type { Caller } from './wire';

export type { FakeKind };

const NAMES = { github: 'GitHub', gitea: 'Gitea', forgejo: 'Forgejo', forgejo16: 'Forgejo 16' };

async function describe(request: Request, prefix: string): Promise<LoggedRequest> {
  const { method, url } = request;
  const path = url.slice(new URL(url).origin.length);
  const text = await request.text();
  return {
    method,
    url,
    path: path.startsWith(prefix) ? path.slice(prefix.length) : path,
    headers: Object.fromEntries(request.headers),
    body: text ? JSON.parse(text) : undefined,
    status: null,
    bytesSent: 0,
  };
}

const abortOf = (signal?: AbortSignal | null) =>
  new Promise((resolve) => (signal?.aborted ? resolve(null) : signal?.addEventListener('abort', resolve)));

/** A forge that answers HTTP requests in its kind's wire format, logs them, and fails on demand. */
export class FakeHost extends Forge {
  readonly login = ME;
  readonly requests: LoggedRequest[] = [];
  readonly assetRequests: LoggedRequest[] = [];
  private readonly faults = new Faults();

  private get dialect() {
    return this.kind === 'github' ? github : gitea;
  }

  get token(): string {
    return TOKENS[this.kind];
  }

  get apiUrl(): string {
    return this.baseUrl + this.dialect.apiPath;
  }

  /** This host as the app stores it. With a null token it is read anonymously. */
  seed(
    overrides: Partial<Host> = {},
    token: string | null = this.token,
  ): { host: Host; token: string | null } {
    const host: Host = {
      id: `${this.kind}-${new URL(this.baseUrl).host.replace(/\W/g, '-')}`,
      kind: this.kind === 'github' ? 'github' : 'gitea',
      baseUrl: this.baseUrl,
      publicUrl: this.options.publicUrl ?? null,
      displayName: NAMES[this.kind],
      login: token === null ? null : (this.grants.get(token)?.login ?? ME),
      hasToken: token !== null,
      defaultMergeMethod: 'merge',
      logProxyUrl: null,
      followed: [],
      createdAt: new Date().toISOString(),
      ...overrides,
    };
    return { host, token };
  }

  /** Returns the function that undoes the fault. */
  fail(fault: Fault, scope?: FaultScope): () => void {
    return this.faults.add(fault, scope);
  }

  clearFaults(): void {
    this.faults.clear();
  }

  /** Answers without a socket. It follows no redirect, and reaches no address but the host's two. */
  readonly fetch = async (url: string, { signal, ...init }: RequestInit = {}): Promise<Response> => {
    const request = new Request(url, init);
    const { origin } = new URL(url);
    if (origin === this.assetsUrl) return this.answerAsset(request);
    if (origin === new URL(this.baseUrl).origin) return this.answer(request, signal);
    throw new ConnectionLost();
  };

  async answerAsset(request: Request): Promise<Response> {
    const logged = await describe(request, '');
    const reply = await logStore.fetch(request, this.callerOf(logged));
    this.assetRequests.push({ ...logged, status: reply.status });
    return reply;
  }

  /** Rejects with `ConnectionLost` where a fault leaves the request unanswered. */
  async answer(request: Request, signal?: AbortSignal | null): Promise<Response> {
    const logged = await describe(request, this.subPath + this.dialect.apiPath);
    this.requests.push(logged);
    const reply = await this.applyFaults(logged, signal);
    logged.status = reply.status;
    return reply;
  }

  private async applyFaults(request: LoggedRequest, signal?: AbortSignal | null): Promise<Response> {
    const spoilers: ReplyFault[] = [];
    for (const { fault, undone } of this.faults.take(request)) {
      switch (fault.kind) {
        case 'slow':
        case 'hang': {
          const over = fault.kind === 'slow' ? pause(fault.ms, null, { ref: false }) : undone;
          await Promise.race([over, undone, abortOf(signal)]);
          if (signal?.aborted) throw new ConnectionLost();
          break;
        }
        case 'drop':
          throw new ConnectionLost();
        case 'notJson':
          return captivePortalReply();
        case 'oversized':
          return oversizedReply(request, fault.declared);
        case 'dropAfterWrite':
        case 'cutOff':
        case 'ssoPartial':
        case 'rewrite':
          spoilers.push(fault);
          break;
        default:
          return this.dialect.refusalFor(fault, request);
      }
    }
    let reply = await this.route(request, spoilers.length === 0);
    for (const fault of spoilers) reply = await spoil(reply, fault);
    return reply;
  }

  private async route(request: LoggedRequest, mayBeUnchanged: boolean): Promise<Response> {
    const { origin, pathname, search } = new URL(request.url);
    if (!pathname.startsWith(`${this.subPath}/`)) return new Response('Not found', { status: 404 });
    const { method, body } = request;
    if (method !== 'GET') this.time = Math.max(this.time, Date.now() - 1000);
    const headers = new Headers(request.headers);
    if (!mayBeUnchanged) headers.delete('if-none-match');
    const url = origin + pathname.slice(this.subPath.length) + search;
    return this.dialect.app.fetch(
      new Request(url, { method, headers, body: JSON.stringify(body) }),
      this.callerOf(request),
    );
  }

  private callerOf({ headers }: LoggedRequest): Caller {
    const grant = this.grants.get(/^(?:bearer|token) (.+)/i.exec(headers.authorization ?? '')?.[1] ?? '');
    return { forge: this, grant: grant ?? null, login: grant?.login ?? null };
  }
}

/** A host with no socket: hand its `fetch` to the code under test. */
export function createFakeHost(
  kind: FakeKind,
  { baseUrl = `https://${kind}.example.test`, ...options }: ForgeOptions & { baseUrl?: string } = {},
): FakeHost {
  return new FakeHost(kind, baseUrl, 'https://logs.example.test', options);
}
