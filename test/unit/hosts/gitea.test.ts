import { describe, expect, it } from 'vitest';
import { connect, failureOfCall } from '../../contract/connect';
import { fakeClient } from './fake-client';

const DETAIL = /pulls\/\d+$/;
const notMergeable = (pull: object) => ({ ...pull, mergeable: false });

function setUp(options = {}) {
  const host = fakeClient('gitea', options);
  return { ...host, ...host.open() };
}

describe('mergeable: false', () => {
  it('is no conflict when a second read says otherwise', async () => {
    const { client, ref, rewrite } = setUp();
    rewrite(DETAIL, notMergeable, 1);
    expect(await client.getPull(ref)).toMatchObject({ mergeable: true });
  });

  it('is believed at once when the conflict is known', async () => {
    const { fake, client, ref, rewrite } = setUp();
    rewrite(DETAIL, notMergeable);
    await client.getPull(ref);
    fake.requests.length = 0;
    expect([(await client.getPull(ref)).mergeable, fake.requests.length]).toEqual([false, 1]);
  });
});

it('reads the diff once, and again only when it was behind the head', async () => {
  const { fake, client, ref, rewrite } = setUp();
  const pull = await client.getPull(ref);
  const countDiffs = () => fake.requests.splice(0).filter(({ path }) => path.endsWith('.diff')).length;
  await client.listFiles(pull);
  expect(countDiffs()).toBe(1);
  rewrite('/git/refs/', () => [{ object: { sha: 'an older commit' } }], 2);
  await client.listFiles(pull);
  expect([fake.requests.at(-1)?.path, countDiffs()]).toEqual([expect.stringMatching(/\.diff$/), 2]);
});

it('reads a whole conversation from a server that always pages it, past a page of line comments', async () => {
  const { fake, open } = fakeClient('gitea');
  const path = 'a.txt';
  const { seeded, ref } = open({ files: { [path]: 'a' } });
  seeded.review('otter', 'commented', '', Array(110).fill({ path, line: 1, body: 'A note' }));
  for (let index = 0; index < 130; index++) seeded.comment('wren', `Remark ${index}`);
  const client = connect(fake.seed(), (url, init) =>
    fake.fetch(url.replace(/\/timeline\?limit=\d+$/, '$&&page=1'), init),
  );
  expect((await client.listThread(ref)).filter(({ type }) => type === 'comment')).toHaveLength(130);
});

it('needs two requests for a conversation once it knows that the server sends it whole', async () => {
  const { fake, client, ref } = setUp();
  await client.listThread(ref);
  fake.requests.length = 0;
  await client.listThread(ref);
  expect(fake.requests).toHaveLength(2);
});

it('writes times in UTC', async () => {
  const { client, ref, rewrite } = setUp();
  rewrite(DETAIL, (pull: object) => ({ ...pull, updated_at: '2026-03-01T01:30:00+02:00' }));
  expect(await client.getPull(ref)).toMatchObject({ updatedAt: '2026-02-28T23:30:00.000Z' });
});

it("reads a job's outcome and duration from its description, and lets no unknown status pass", async () => {
  const { client, seeded, ref, rewrite } = setUp();
  const rows = [
    ['failure', 'Has been cancelled', { conclusion: 'cancelled' }],
    ['success', 'Has been skipped', { conclusion: 'skipped' }],
    ['pending', 'Waiting to run', { status: 'queued' }],
    ['error', 'Failing after 1h2m5s', { conclusion: 'failure', seconds: 3725, summary: '' }],
    ['warning', '', { conclusion: 'success' }],
    ['puzzled', '', { status: 'in_progress', conclusion: null }],
  ] as const;
  rewrite('/status', () => ({
    statuses: rows.map(([status, description], id) => ({
      id,
      context: `job ${id}`,
      status,
      description,
      target_url: `/a/b/actions/runs/1/jobs/${id}`,
    })),
  }));
  expect((await client.listChecks(ref, seeded.headSha)).checks).toMatchObject(rows.map((row) => row[2]));
});

it('matches required checks as globs', async () => {
  const { fake, client, open } = fakeClient('gitea');
  fake.repo('harbor/dispatch', {
    protection: { checks: ['CI / * (pull_request)', '{deploy,preview}/web', 'audit'] },
  });
  const { seeded, ref } = open();
  seeded.check('lint', { state: 'success' });
  seeded.check('test', { state: 'failure' });
  seeded.status('preview/web', { state: 'success' });
  const { unmetChecks } = await client.getMergeRules(await client.getPull(ref));
  expect(unmetChecks).toEqual(['CI / test (pull_request)', 'audit']);
});

it('names every missing scope when the token cannot even read its user', async () => {
  const { fake, clientWith } = setUp();
  const failure = await failureOfCall(clientWith(fake.addToken({ scopes: ['write:issue'] })).identify());
  expect(failure).toEqual({ kind: 'missingScope', scopes: ['read:user', 'write:repository'] });
});

describe('a server with a sub-path and another public address', () => {
  const publicUrl = 'https://public.example.test/git';

  it('learns that address', async () => {
    expect(await setUp({ subPath: '/git', publicUrl }).client.identify()).toMatchObject({ publicUrl });
  });

  it.each([`${publicUrl}/attachments/1`, '/git/attachments/1', '/attachments/1', 'attachments/1'])(
    'loads %s from the saved address',
    (link) => {
      const { fake, client } = setUp({ subPath: '/git', publicUrl });
      expect(client.ownImageUrl(link)).toBe(`${fake.baseUrl}/attachments/1`);
    },
  );
});

it('follows a file through a rename, and a submodule through two moves, since a commit', async () => {
  const { client, open } = fakeClient('gitea');
  const at = (digit: string) => ({ content: digit.repeat(40), mode: '160000' });
  const { seeded, ref } = open({ files: { 'old.txt': 'a\nb\n', module: at('1') } });
  const since = seeded.headSha;
  seeded.push({ 'old.txt': null, 'new.txt': 'a\nb\n', module: at('2') });
  seeded.push({ 'new.txt': 'a\nc\n', module: at('3') });
  expect((await client.compareSince(await client.getPull(ref), since)).files).toMatchObject([
    {
      content: 'submodule',
      patch: expect.stringMatching(/\n-Subproject commit 1+\n\+Subproject commit 3+$/),
    },
    { path: 'new.txt', previousPath: 'old.txt', status: 'renamed', additions: 1, deletions: 1 },
  ]);
});
