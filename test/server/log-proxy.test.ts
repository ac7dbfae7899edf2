import { createServer, type RequestListener, type ServerResponse } from 'node:http';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { eventually } from './support/eventually';
import { createForge, type Forge, HEAD, logText } from './support/forge';
import { listen } from './support/listen';
import { type LogStack, startLogStack } from './support/log-stack';
import { makeSecret, type ServerProcess, startService } from './support/process';

const LOG = logText(12_000);

describe('the log proxy in front of the real helper', () => {
  let forge: Forge;
  let stack: LogStack;
  let run: string;

  const get = (path: string, key = stack.key) =>
    fetch(stack.url + path, { headers: { Authorization: `Bearer ${key}` } });

  beforeAll(async () => {
    forge = await createForge('SQLite');
    const steps = [{ name: 'Test', status: 2, log_index: 0, log_length: 12_000 }];
    run = await forge.addRun([{ text: LOG, steps }, {}]);
    stack = await startLogStack({ ...forge, repositories: ['acme/api', 'tools/*'] });
  });

  afterAll(async () => {
    await stack?.stop();
    await forge?.remove();
  });

  it('names the key, for the Test button', async () => {
    expect(await (await get('/v1/key')).json()).toEqual({ name: 'phone' });
    expect((await fetch(`${stack.url}/health`)).status).toBe(200);
  });

  it('serves a compressed log with its steps, and lets nobody cache it', async () => {
    const reply = await get(`${run}/jobs/0?sha=${HEAD}`);
    expect(Object.fromEntries(reply.headers)).toMatchObject({
      'content-type': 'text/plain; charset=utf-8',
      'content-encoding': 'gzip',
      'cache-control': 'no-store',
      'x-log-steps': encodeURIComponent(
        '[{"name":"Test","status":"failure","firstLine":0,"lineCount":12000}]',
      ),
    });
    expect(await reply.text()).toBe(LOG);
  });

  it("passes on the helper's reasons", async () => {
    expect((await get(`${run}/jobs/0?sha=${'b2'.repeat(20)}`)).status).toBe(404);
    const waiting = await get(`${run}/jobs/1`);
    expect(waiting.status).toBe(409);
    expect(await waiting.json()).toEqual({ code: 'not_started', message: 'This job has not started.' });
  });

  it("refuses a wrong key, no key and the helper's secret", async () => {
    for (const path of ['/v1/key', `${run}/jobs/0`]) {
      expect((await get(path, makeSecret())).status).toBe(401);
      expect((await get(path, stack.helperSecret)).status).toBe(401);
      expect((await fetch(stack.url + path)).status).toBe(401);
    }
  });

  it("refuses a repository outside the key's list, whether it exists or not", async () => {
    const hidden = await forge.addRun([{ text: 'secret\n' }], { repository: 'acme/api-keys' });
    const allowed = await forge.addRun([{ text: 'fine\n' }], { repository: 'Tools/lint' });
    expect((await get(`${hidden}/jobs/0`)).status).toBe(403);
    expect((await get('/v1/logs/acme/absent/runs/1/jobs/0')).status).toBe(403);
    expect(await (await get(`${allowed}/jobs/0`)).text()).toBe('fine\n');
  });

  it.each([
    'tools/..%2Facme%2Fapi-keys/runs/2/jobs/0',
    'tools/%252e%252e/runs/2/jobs/0',
    'tools/lint%3F/runs/2/jobs/0',
    'tools/lint/runs/1e3/jobs/0',
    'tools/lint/runs/1/jobs/-1',
    'tools/lint/runs/1/jobs/0?sha=main',
  ])('refuses the malformed route %s', async (route) => {
    expect((await get(`/v1/logs/${route}`)).status).toBe(400);
  });

  it('writes no secret to either log', () => {
    const output = stack.proxy.output() + stack.helper.output();
    expect(output).toContain('"key":"phone"');
    expect(output).not.toContain(stack.key);
    expect(output).not.toContain(stack.helperSecret);
  });
});

describe('the log proxy in front of a faulty helper', () => {
  const ROUTE = '/v1/logs/acme/api/runs/1/jobs/0';
  const [key, secret] = [makeSecret(), makeSecret()];
  let answer: RequestListener;
  let helper: Awaited<ReturnType<typeof listen>>;
  let proxy: ServerProcess;

  const get = (path: string, headers = {}) =>
    fetch(proxy.url + path, { headers: { Authorization: `Bearer ${key}`, ...headers } });

  /** A download that the helper has begun and not ended. */
  async function beginDownload(encoding = 'identity') {
    let upstream!: ServerResponse;
    answer = (_request, response) => {
      upstream = response.writeHead(200, { 'X-Log-Steps': '%5B%5D' });
      upstream.write(LOG);
    };
    const reply = await get(ROUTE, { 'Accept-Encoding': encoding });
    return { reply, upstream };
  }

  beforeAll(async () => {
    helper = await listen(createServer((request, response) => answer(request, response)));
    proxy = await startService('log-proxy', {
      LOG_PROXY_KEYS: JSON.stringify([{ name: 'phone', key, repositories: ['*'] }]),
      LOG_HELPER_URL: `http://127.0.0.1:${helper.port}/`,
      LOG_HELPER_SECRET: secret,
    });
  });

  afterAll(async () => {
    await helper?.stop();
    await proxy?.stop();
  });

  it("sends the helper nothing of the phone's request but the job", async () => {
    let seen = '';
    answer = (request, response) => {
      seen = JSON.stringify([request.url, request.headers]);
      response.writeHead(200, { 'X-Log-Steps': '%5B%5D' }).end('ok');
    };
    await get(`${ROUTE}?token=stray`, { Cookie: 'session=stray' });
    expect(seen).toContain(`Bearer ${secret}`);
    expect(seen).not.toMatch(new RegExp(`stray|${key}`));
  });

  it.each<[string, RequestListener]>([
    ['drops the connection', (_request, response) => response.destroy()],
    [
      'refuses the secret',
      (_request, response) => response.writeHead(401).end('{"code":"bad_key","message":""}'),
    ],
    ['is some other web site', (_request, response) => response.end('<html>Welcome</html>')],
  ])('answers 502 when the helper %s', async (_name, listener) => {
    answer = listener;
    for (const path of [ROUTE, '/v1/key']) {
      const reply = await get(path);
      expect([reply.status, (await reply.json()).code]).toEqual([502, 'helper_down']);
    }
    expect((await get('/health')).status).toBe(503);
  });

  it.each(['identity', 'gzip'])('breaks off a download in %s when the helper does', async (encoding) => {
    const { reply, upstream } = await beginDownload(encoding);
    upstream.destroy();
    await expect(reply.text()).rejects.toThrow();
  });

  it('lets go of the helper when the phone leaves', async () => {
    const { reply, upstream } = await beginDownload();
    await reply.body!.cancel();
    await eventually(() => expect(upstream.closed).toBe(true));
  });

  it('finishes a download under way before it stops', async () => {
    const { reply, upstream } = await beginDownload();
    const exited = proxy.stop();
    await eventually(() => expect(fetch(proxy.url)).rejects.toThrow());
    upstream.end('the end\n');
    expect(await reply.text()).toBe(`${LOG}the end\n`);
    expect(await exited).toBe(0);
  });
});

it('refuses to start the log proxy without a key', async () => {
  await expect(startService('log-proxy', { LOG_HELPER_SECRET: makeSecret() })).rejects.toThrow(
    /exited with 1.*LOG_PROXY_KEYS: is not set/,
  );
});
