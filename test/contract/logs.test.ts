import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createFakeHost } from '@/dev/fakes/host';
import { hasGitea } from '@/dev/gitea/server';
import { startGitea, type RealGitea } from '@/dev/gitea/start';
import { drivers } from '@/lib/hosts/drivers';
import { createLogSource } from '@/lib/hosts/log-source';
import { createReplyMemory } from '@/lib/hosts/memory';
import { createHttpEdge } from '@/lib/http/edge';
import type { Fetch } from '@/lib/http/types';
import { testProxy } from '@/lib/logs/proxy';
import type { Host, RepoRef } from '@/lib/model/host';

const missing = (reason: string) => ({ kind: 'missing', reason });
const logWith = (text: string) => ({ kind: 'log', text: expect.stringContaining(text) });

const proxyOn = (fetch: Fetch) =>
  createHttpEdge({ baseUrl: 'https://proxy.test', fetch, readSecret: async () => 'proxy-key' });

/** Reads the logs of a pull request's checks, by a part of their names. */
function logsOf(
  { host, token }: { host: Host; token: string | null },
  { ref, headSha }: { ref: RepoRef; headSha: string },
  hostFetch: Fetch,
  proxyFetch?: Fetch,
) {
  const driver = drivers[host.kind];
  const send = createHttpEdge({
    baseUrl: driver.apiBase(host.baseUrl),
    fetch: hostFetch,
    readSecret: async () => token,
  });
  const parts = { host, send, memory: createReplyMemory() };
  const source = createLogSource(parts, proxyFetch ? proxyOn(proxyFetch) : null);
  async function check(name: string) {
    const { checks } = await driver.createClient(parts).listChecks(ref, headSha);
    return checks.find((listed) => listed.name.includes(name))!;
  }
  return { source, check, read: async (name: string) => source.read(ref, headSha, await check(name)) };
}

function failingPull(kind: Parameters<typeof createFakeHost>[0], repoOptions = {}) {
  const fake = createFakeHost(kind);
  const repo = fake.repo('harbor/dns', repoOptions);
  repo.pull({}).check('unit', { state: 'failure', log: 'of another pull request' });
  const pull = repo.pull({});
  pull.check('lint', { log: 'lint log' });
  pull.check('unit', { state: 'failure', log: 'unit log' });
  return { fake, pull };
}

describe.each(['github', 'gitea', 'forgejo16'] as const)('the log API of %s', (kind) => {
  it("gives each check its own job's log", async () => {
    const { fake, pull } = failingPull(kind, { private: true });
    const { read } = logsOf(fake.seed(), pull, fake.fetch);
    expect(await read('unit')).toMatchObject(logWith('unit log'));
    expect(await read('lint')).toMatchObject(logWith('lint log'));
  });

  it('says why a log is missing', async () => {
    const { fake, pull } = failingPull(kind);
    pull.check('slow', { state: 'running' });
    pull.check('deploy', { state: 'skipped' });
    pull.check('ancient', { state: 'failure', expired: true });
    pull.status('woodpecker', { state: 'failure' });
    const { read } = logsOf(fake.seed(), pull, fake.fetch);
    expect(await Promise.all(['slow', 'deploy', 'ancient', 'woodpecker'].map(read))).toEqual(
      ['running', 'neverRan', 'expired', 'outsideCi'].map(missing),
    );
  });

  it('is asked once after the job has been prepared, and for no log before', async () => {
    const { fake, pull } = failingPull(kind);
    const { source, check } = logsOf(fake.seed(), pull, fake.fetch);
    const unit = await check('unit');
    await source.prepare?.(pull.ref, pull.headSha, unit);
    const before = fake.requests.map(({ path }) => path);
    await source.read(pull.ref, pull.headSha, unit);
    expect(before.filter((path) => path.endsWith('/logs'))).toEqual([]);
    expect(fake.requests).toHaveLength(before.length + 1);
  });
});

it('GitHub needs a token', async () => {
  const { fake, pull } = failingPull('github');
  expect(await logsOf(fake.seed({}, null), pull, fake.fetch).read('unit')).toEqual(missing('needsToken'));
});

it.each(['gitea', 'forgejo16'] as const)(
  "%s never shows a log for another commit's or repository's link",
  async (kind) => {
    const { fake, pull } = failingPull(kind, { private: true });
    fake.repo('harbor/other', { private: true });
    const { source, check } = logsOf(fake.seed(), pull, fake.fetch);
    const unit = await check('unit');
    const elsewhere = { ...unit, jobRef: unit.jobRef!.replace('/dns/', '/other/') };
    expect(await source.read(pull.ref, '0'.repeat(40), unit)).toMatchObject({ kind: 'missing' });
    expect(await source.read(pull.ref, pull.headSha, elsewhere)).toMatchObject({ kind: 'missing' });
  },
);

it('on Gitea 1.26 the ids in a link find the job, and are never sent to a proxy', async () => {
  const { fake, pull } = failingPull('gitea', { private: true });
  const { source, check } = logsOf(fake.seed(), pull, fake.fetch, async () => new Response('wrong log'));
  const unit = await check('unit');
  const linkTo = (id: number) => unit.jobRef!.replace(/\d+$/, `${id}`);
  const withIds = ({ jobs }: { jobs: { id: number }[] }) => ({
    jobs: jobs.map((job) => ({ ...job, html_url: fake.baseUrl + linkTo(job.id) })),
  });
  fake.fail({ kind: 'rewrite', edit: () => ({ version: '1.26.4' }) }, { match: '/version' });
  fake.fail({ kind: 'rewrite', edit: withIds }, { match: /runs\/\d+\/jobs/ });
  const read = (id: number) => source.read(pull.ref, pull.headSha, { ...unit, jobRef: linkTo(id) });
  expect(await read(pull.checks[1].id)).toMatchObject(logWith('unit log'));
  expect(await read(0)).toEqual(missing('unknownJob'));
});

describe('Forgejo 15', () => {
  function readThrough(proxyFetch?: Fetch) {
    const { fake, pull } = failingPull('forgejo');
    return logsOf(fake.seed(), pull, fake.fetch, proxyFetch).read('unit');
  }

  it('needs the proxy', async () => {
    expect(await readThrough()).toEqual(missing('needsProxy'));
  });

  it("asks the proxy with the proxy's key, and takes the steps", async () => {
    const steps = [{ name: 'prüfen', status: 'failure', firstLine: 0, lineCount: 1 }];
    const headers = { 'X-Log-Steps': encodeURIComponent(JSON.stringify(steps)) };
    const echo: Fetch = async (url, init) =>
      new Response(`${url} ${new Headers(init.headers).get('Authorization')}`, { headers });
    expect(await readThrough(echo)).toEqual({
      kind: 'log',
      text: expect.stringMatching(/\/v1\/logs\/harbor\/dns\/runs\/2\/jobs\/1\?sha=\w{40} Bearer proxy-key$/),
      steps,
    });
  });

  it.each([
    [401, 'proxyKey'],
    [403, 'proxyRepository'],
    [404, 'unknownJob'],
    [410, 'expired'],
    [501, 'proxyStorage'],
    [502, 'proxyHelper'],
    [500, 'proxyReply'],
  ])("reads the proxy's %i as %s", async (status, reason) => {
    expect(await readThrough(async () => Response.json({ message: 'No.' }, { status }))).toEqual(
      missing(reason),
    );
  });

  it('takes neither silence nor a web page for a proxy', async () => {
    const page = async () => new Response('<p>Sign in', { headers: { 'Content-Type': 'text/html' } });
    expect(await readThrough(() => Promise.reject(new TypeError('fetch failed')))).toEqual(
      missing('proxyUnreachable'),
    );
    expect(await readThrough(page)).toEqual(missing('proxyReply'));
    expect(await testProxy(proxyOn(page))).toEqual({ reason: 'proxyReply' });
  });
});

describe.skipIf(!hasGitea)('a real Gitea (needs gitea on PATH)', () => {
  const jobs = {
    lint: [{ name: 'lint', log: 'lint log' }],
    unit: [{ name: 'unit', log: 'unit log', failed: true }],
  };
  let gitea: RealGitea;
  beforeAll(async () => {
    gitea = await startGitea();
  });
  afterAll(() => gitea.close());

  async function finishedPull(name: string, isPrivate: boolean) {
    const repo = await gitea.repo(name, { jobs, private: isPrivate });
    const pull = await repo.pull({});
    await repo.runJobs();
    return pull;
  }

  it("gives a public repository's logs to a reader who is not its owner, and with no token", async () => {
    const pull = await finishedPull('harbor/open', false);
    expect(await logsOf(gitea.seed(), pull, fetch).read('unit')).toMatchObject(logWith('unit log'));
    expect(await logsOf(gitea.seed({}, null), pull, fetch).read('lint')).toMatchObject(logWith('lint log'));
  });

  it("keeps a private repository's for its owner", async () => {
    const pull = await finishedPull('harbor/closed', true);
    expect(await logsOf(gitea.seed(), pull, fetch).read('unit')).toEqual(missing('ownerOnly'));
  });
});
