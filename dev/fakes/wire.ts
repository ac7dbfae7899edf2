import { Hono, type Context } from 'hono';
import { isFinished, type CheckState } from './model/checks';
import type { Forge, Grant } from './model/forge';
import { SUBMODULE_MODE, type Entry } from './model/git';
import type { FakePull } from './model/pull';
import type { Login } from './model/records';
import type { FakeRepo } from './model/repo';

export interface Caller {
  forge: Forge;
  /** Null without a token, and for a token that the host does not know. */
  grant: Grant | null;
  login: Login;
}

interface Env {
  Bindings: Caller;
  Variables: { repo: FakeRepo };
}
export type Call = Context<Env>;

export const routes = () => new Hono<Env>();

/** Ends a request. Each host kind puts it into its own error body. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    message: string,
    readonly more: { errors?: unknown[]; headers?: Record<string, string> } = {},
  ) {
    super(message);
  }
}

export function refuse(...parts: ConstructorParameters<typeof Refusal>): never {
  throw new Refusal(...parts);
}

export function notFound(c: Call): never {
  refuse(404, c.env.forge.kind === 'github' ? 'Not Found' : 'not found');
}

export const jsonReply = (body: unknown, status = 200, headers: Record<string, string> = {}): Response =>
  new Response(JSON.stringify(body), {
    status,
    headers: { 'content-type': 'application/json; charset=utf-8', ...headers },
  });

export const bytesReply = (content: string | Uint8Array, type = 'text/plain; charset=utf-8'): Response =>
  new Response(typeof content === 'string' ? content : new Uint8Array(content), {
    headers: { 'content-type': type },
  });

/** The row named by the route's `:id`. */
export const byId = <T extends { id: number }>(c: Call, rows: T[]): T =>
  rows.find(({ id }) => id === Number(c.req.param('id'))) ?? notFound(c);

export function pullOf(c: Call): FakePull {
  const wanted = parseInt(c.req.param('number') ?? '', 10);
  return c.var.repo.pulls.find(({ number }) => number === wanted) ?? notFound(c);
}

export const commitOf = (c: Call, ref = c.req.param('ref')) => c.var.repo.resolve(ref) ?? notFound(c);

export function fileOf(c: Call): Entry {
  const entry = commitOf(c, c.req.query('ref')).tree.get(c.req.param('path') ?? '');
  return entry && entry.mode !== SUBMODULE_MODE ? entry : notFound(c);
}

export function comparedOf(c: Call) {
  const [base = '', head = ''] = c.req.param('range')?.split('...') ?? [];
  return { base: commitOf(c, base), head: commitOf(c, head) };
}

export function pullsInState(pulls: FakePull[], state = 'open'): FakePull[] {
  return pulls.filter((pull) => state === 'all' || (state === 'open') === (pull.state === 'open'));
}

export const newestFirst = (pulls: FakePull[], by: 'createdAt' | 'updatedAt'): FakePull[] =>
  [...pulls].sort((a, b) => b[by] - a[by]);

/** Hosts tell the time to the second. */
export const timeOf = (at: number | null): string | null =>
  at === null ? null : `${new Date(at).toISOString().slice(0, 19)}Z`;

export const progressOf = (state: CheckState) =>
  isFinished(state)
    ? { status: 'completed', conclusion: state }
    : { status: state === 'running' ? 'in_progress' : 'queued', conclusion: null };

/** The page that was asked for. With `linkUrl`, a Link header names its neighbours at that address. */
export function slicePage<T>(c: Call, rows: T[], size: number, linkUrl?: string): T[] {
  const page = Number(c.req.query('page')) || 1;
  const last = Math.ceil(rows.length / size);
  const neighbours = {
    ...(page > 1 && { prev: page - 1, first: 1 }),
    ...(page < last && { last, next: page + 1 }),
  };
  const links = Object.entries(neighbours).map(
    ([rel, to]) => `<${linkUrl}?${new URLSearchParams({ ...c.req.query(), page: `${to}` })}>; rel="${rel}"`,
  );
  if (linkUrl && links.length > 0) c.header('link', links.join(', '));
  return rows.slice((page - 1) * size, page * size);
}
