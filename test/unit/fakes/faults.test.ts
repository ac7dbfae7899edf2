import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createControl } from '@/dev/fakes/control';
import { startFakeHost, type RunningFakeHost } from '@/dev/fakes/serve';

const COMMENTS = '/repos/harbor/dispatch/issues/1/comments';

let fake: RunningFakeHost;
beforeEach(async () => {
  fake = await startFakeHost('github');
});
afterEach(() => fake.close());

const call = (path: string, init: RequestInit = {}) =>
  fetch(fake.apiUrl + path, { ...init, headers: { authorization: `Bearer ${fake.token}`, ...init.headers } });
const statusOf = async (path: string) => (await call(path)).status;
const comment = () => call(COMMENTS, { method: 'POST', body: '{"body":"Hello"}' });

describe('a fault', () => {
  it('strikes only matching requests, as often as asked', async () => {
    fake.fail({ kind: 'unauthorized' }, { match: /^GET \/user$/, times: 1 });
    expect([await statusOf('/meta'), await statusOf('/user'), await statusOf('/user')]).toEqual([
      200, 401, 200,
    ]);
  });

  it('spends one quota and leaves the other', async () => {
    fake.fail({ kind: 'rateLimit', quota: 'search', status: 429, resetAt: 5000 });
    const { status, headers } = await call('/search/issues?q=is:pr');
    expect([status, headers.get('x-ratelimit-reset'), await statusOf('/user')]).toEqual([429, '5', 200]);
  });

  it.each([
    ['drop', 0],
    ['dropAfterWrite', 1],
  ] as const)('%s loses the connection and leaves %i comments', async (kind, count) => {
    const pull = fake.pull();
    fake.fail({ kind });
    await expect(comment()).rejects.toThrow('fetch failed');
    expect(pull.comments).toHaveLength(count);
  });

  it('holds a write back until the hang is undone', async () => {
    const pull = fake.pull();
    const undo = fake.fail({ kind: 'hang' });
    const reply = comment();
    await vi.waitFor(() => expect(fake.requests).toHaveLength(1), 30_000);
    expect(pull.comments).toEqual([]);
    undo();
    expect((await reply).status).toBe(201);
  });

  it('cuts a body off', async () => {
    fake.fail({ kind: 'cutOff' });
    await expect(call('/user').then((reply) => reply.json())).rejects.toThrow();
  });

  it('makes an endless body only as fast as it is read', async () => {
    fake.fail({ kind: 'oversized' });
    let received = 0;
    for await (const chunk of (await call('/user')).body!) if ((received += chunk.length) > 40e6) break;
    expect(received).toBeGreaterThan(40e6);
    expect(fake.requests[0].bytesSent).toBeLessThan(100e6);
  });

  it('rewrites a reply that would have been unchanged', async () => {
    const headers = { 'if-none-match': (await call('/user')).headers.get('etag')! };
    expect((await call('/user', { headers })).status).toBe(304);
    fake.fail({ kind: 'rewrite', edit: () => ({ login: null }) });
    expect(await (await call('/user', { headers })).json()).toEqual({ login: null });
  });
});

describe('the control route', () => {
  const order = async (path: string) =>
    (await createControl(new Map([['github', fake]])).request(path, { method: 'POST' })).status;

  it('replaces one fault with the next', async () => {
    await order('/github/status?status=503');
    expect(await statusOf('/user')).toBe(503);
    await order('/github/offline');
    await expect(call('/user')).rejects.toThrow('fetch failed');
    await order('/github/ok');
    expect(await statusOf('/user')).toBe(200);
  });

  it('refuses an unknown host or fault', async () => {
    expect([await order('/gitlab/ok'), await order('/github/explode')]).toEqual([404, 400]);
  });
});
