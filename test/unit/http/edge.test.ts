import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { inspect } from 'node:util';
import { afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createHttpEdge } from '@/lib/http/edge';
import { makeCertificate } from '@/test/server/support/certificate';

const SECRET = 'a-secret-for-the-edge';

async function listen(answer, tls?) {
  const seen = [];
  const handle = async (request, response) => {
    const body = (await request.toArray()).join('');
    seen.push({ method: request.method, url: request.url, headers: request.headers, body });
    answer(response, request);
  };
  const server = tls ? https.createServer(tls, handle) : http.createServer(handle);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  return { seen, url: `${tls ? 'https' : 'http'}://127.0.0.1:${server.address().port}` };
}

const edgeTo = (url, fetcher = fetch) =>
  createHttpEdge({ baseUrl: `${url}/api`, fetch: fetcher, readSecret: async () => SECRET });
const ok = (response) => response.end('{"ok":true}');
const redirect = (response, status, location) => response.writeHead(status, { location }).end();
const failureOf = (call) => call.then(() => null).catch((error) => error.failure);

describe('who gets the secret', () => {
  test('the base gets it, in the Authorization header only', async () => {
    const host = await listen(ok);
    await edgeTo(host.url)({ url: '/search', query: { q: 'a&b=c #d', skipped: undefined } });
    const [
      {
        url,
        headers: { authorization, ...others },
      },
    ] = host.seen;
    expect(authorization).toBe(`Bearer ${SECRET}`);
    expect(url).toBe('/api/search?q=a%26b%3Dc+%23d');
    expect(JSON.stringify(others)).not.toContain(SECRET);
  });

  test('a redirect to another port carries no token and no cookie', async () => {
    const other = await listen(ok);
    const host = await listen((response) =>
      redirect(response.setHeader('set-cookie', 'a=b'), 302, `${other.url}/api/log`),
    );
    expect((await edgeTo(host.url)({ url: '/log' })).json()).toEqual({ ok: true });
    expect(other.seen[0].headers).not.toHaveProperty('authorization');
    expect(other.seen[0].headers).not.toHaveProperty('cookie');
  });

  test.each([
    ['another host name', (url) => `${url.replace('127.0.0.1', 'localhost')}/api/next`],
    ['a path outside the base', () => '/elsewhere'],
    ['a path that only starts like the base', () => '/api-other/next'],
    ['a path that climbs out of the base', () => '/api/../elsewhere'],
  ])('a redirect to %s carries no token', async (_, target) => {
    const host = await listen((response, { url }) =>
      url === '/api/first' ? redirect(response, 302, target(host.url)) : ok(response),
    );
    await edgeTo(host.url)({ url: '/first' });
    expect(host.seen.map(({ headers }) => headers.authorization)).toEqual([`Bearer ${SECRET}`, undefined]);
  });

  test('a redirect to another scheme carries no token', async () => {
    const host = await listen((response, { url }) =>
      url === '/api/first' ? redirect(response, 302, `${host.url}/api/next`) : ok(response),
    );
    // One port cannot speak both schemes, so TLS ends here, as it would at a proxy.
    const behindProxy = (url, init) => fetch(url.replace('https:', 'http:'), init);
    await edgeTo(host.url.replace('http:', 'https:'), behindProxy)({ url: '/first' });
    expect(host.seen.map(({ headers }) => headers.authorization)).toEqual([`Bearer ${SECRET}`, undefined]);
  });

  test('a paging link elsewhere carries no token', async () => {
    const [host, other] = [await listen(ok), await listen(ok)];
    await edgeTo(host.url)({ url: `${other.url}/api/pulls?page=2` });
    expect(other.seen[0].headers).not.toHaveProperty('authorization');
  });

  test('no error holds it, even when the server quotes it', async () => {
    const host = await listen((response, { url, socket }) =>
      url === '/api/drop'
        ? socket.destroy()
        : response.writeHead(400).end(JSON.stringify({ message: `no user for ${SECRET}` })),
    );
    for (const url of ['/drop', '/quote']) {
      const error = await edgeTo(host.url)({ url }).catch((thrown) => thrown);
      expect(error.name).toBe('HostError');
      expect(inspect(error, { depth: null, showHidden: true })).not.toContain(SECRET);
    }
  });
});

describe('redirects', () => {
  test.each([301, 307])('a write to a renamed repository is sent again whole after %i', async (status) => {
    const host = await listen((response, { url }) =>
      url === '/api/old' ? redirect(response, status, '/api/new') : ok(response),
    );
    await edgeTo(host.url)({ method: 'POST', url: '/old', body: { body: 'Grüße' } });
    expect(host.seen[1]).toMatchObject({
      method: 'POST',
      url: '/api/new',
      body: '{"body":"Grüße"}',
      headers: { authorization: `Bearer ${SECRET}` },
    });
  });

  test('a write is not sent on to another server', async () => {
    const other = await listen(ok);
    const host = await listen((response) => redirect(response, 307, other.url));
    expect(await failureOf(edgeTo(host.url)({ method: 'POST', url: '/x', body: {} }))).toMatchObject({
      kind: 'refused',
      status: 307,
    });
    expect(other.seen).toEqual([]);
  });

  test('a loop ends', async () => {
    const host = await listen((response) => redirect(response, 302, '/api/again'));
    expect(await failureOf(edgeTo(host.url)({ url: '/again' }))).toMatchObject({
      kind: 'refused',
      status: 302,
    });
  });
});

describe('failures', () => {
  afterEach(() => vi.useRealTimers());
  const NOW = Date.UTC(2030, 0, 1);

  test.each([
    [401, {}, { message: 'Bad credentials' }, { kind: 'unauthorized' }],
    [
      403,
      {
        'x-ratelimit-remaining': '0',
        'x-ratelimit-reset': `${NOW / 1000 + 90}`,
        'x-ratelimit-resource': 'search',
      },
      {},
      { kind: 'rateLimited', quota: 'search', resetAt: NOW + 90_000 },
    ],
    [403, { 'retry-after': '30' }, {}, { kind: 'rateLimited', quota: null, resetAt: NOW + 30_000 }],
    [
      403,
      {},
      { message: 'A secondary rate limit applies' },
      { kind: 'rateLimited', quota: null, resetAt: NOW + 60_000 },
    ],
    [
      429,
      { ratelimit: '"baseline";r=0;t=120' },
      '<html>',
      { kind: 'rateLimited', quota: null, resetAt: NOW + 120_000 },
    ],
    [
      403,
      { 'x-github-sso': 'required; url=https://git.example/sso?x=1' },
      {},
      { kind: 'singleSignOn', url: 'https://git.example/sso?x=1' },
    ],
    [
      403,
      {},
      { message: 'token lacks a required scope(s), required=[write:issue]' },
      { kind: 'missingScope', scopes: ['write:issue'] },
    ],
    [
      403,
      { 'x-accepted-oauth-scopes': 'repo', 'x-oauth-scopes': 'gist' },
      {},
      { kind: 'missingScope', scopes: ['repo'] },
    ],
    [
      422,
      {},
      { message: 'Invalid', errors: ['First', { message: 'Second' }, { code: 'x' }] },
      { kind: 'refused', status: 422, message: 'Invalid\nFirst\nSecond' },
    ],
    [502, {}, '<html>', { kind: 'refused', status: 502, message: '' }],
  ])('%i with %j and %j', async (status, headers, body, expected) => {
    vi.useFakeTimers({ now: NOW, toFake: ['Date'] });
    const host = await listen((response) =>
      response.writeHead(status, headers).end(typeof body === 'string' ? body : JSON.stringify(body)),
    );
    expect(await failureOf(edgeTo(host.url)({ url: '/x' }))).toEqual(expected);
  });

  test('a self-signed server is not trusted', async () => {
    const host = await listen(ok, makeCertificate());
    expect(await failureOf(edgeTo(host.url)({ url: '/user' }))).toEqual({ kind: 'certificate' });
    expect(host.seen).toEqual([]);
  });

  test.each([
    'fetch failed: javax.net.ssl.SSLHandshakeException: Trust anchor not found',
    'fetch failed: Das Zertifikat für diesen Server ist ungültig.',
  ])('a phone’s wording “%s” is a certificate failure', async (message) => {
    const send = edgeTo('https://git.example', () => Promise.reject(new Error(message)));
    expect(await failureOf(send({ url: '/user' }))).toEqual({ kind: 'certificate' });
  });

  test('a silent server times out after 20 seconds', async () => {
    vi.useFakeTimers();
    const silent = (_, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
    const settled = vi.fn();
    void failureOf(edgeTo('https://git.example', silent)({ url: '/user' })).then(settled);
    await vi.advanceTimersByTimeAsync(19_900);
    expect(settled).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(200);
    expect(settled).toHaveBeenCalledWith({ kind: 'unreachable', timedOut: true });
  });

  test('an endless body is refused', async () => {
    const chunk = Buffer.alloc(1 << 20);
    const host = await listen((response) => response.on('drain', () => response.write(chunk)).write(chunk));
    expect(await failureOf(edgeTo(host.url)({ url: '/log' }))).toEqual({ kind: 'tooLarge' });
  });
});
