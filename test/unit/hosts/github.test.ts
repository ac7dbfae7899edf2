import { describe, expect, it } from 'vitest';
import { ciStateOf } from '@/lib/model/check';
import { fakeClient } from './fake-client';

function setUp(spec = {}) {
  const host = fakeClient('github');
  host.fake.repo('harbor/dispatch', { private: true });
  const { seeded, ref } = host.open(spec);
  return {
    ...host,
    seeded,
    ref,
    readChecks: (client = host.client) => client.listChecks(ref, seeded.headSha),
  };
}

describe('checks', () => {
  it('joins check runs with commit statuses, and reads annotations', async () => {
    const { client, seeded, ref, readChecks } = setUp();
    const annotation = { path: 'a.ts', line: 3, level: 'failure', message: 'Expected 4' } as const;
    seeded.status('outside', { state: 'success' });
    seeded.check('test', { state: 'failure', annotations: [annotation] });
    const { checks } = await readChecks();
    expect([checks.map(({ name }) => name), ciStateOf(checks)]).toEqual([['test', 'outside'], 'failure']);
    expect(await client.listAnnotations(ref, checks[0])).toEqual([annotation]);
  });

  it('drops the checks of a replaced run, but not a namesake in another workflow', async () => {
    const { seeded, readChecks } = setUp();
    seeded.check('test', { state: 'cancelled' });
    expect(ciStateOf((await readChecks()).checks)).toBe('failure');
    seeded.check('test', { state: 'success', newRun: true });
    expect((await readChecks()).checks).toMatchObject([{ conclusion: 'success' }]);
    seeded.check('test', { state: 'failure', workflow: 'Nightly' });
    seeded.check('test', { state: 'success', newRun: true });
    expect((await readChecks()).checks.map(({ conclusion }) => conclusion).sort()).toEqual([
      'failure',
      'success',
    ]);
  });

  it('reads Actions jobs with a fine-grained token, and is refused the checks only once', async () => {
    const { fake, clientWith, seeded, readChecks } = setUp();
    seeded.check('test', { state: 'failure' });
    const client = clientWith(fake.addToken({ fineGrained: true }));
    await readChecks(client);
    expect(await readChecks(client)).toMatchObject({
      checks: [{ conclusion: 'failure', jobRef: expect.any(String) }],
      othersHidden: true,
    });
    expect(fake.requests.filter(({ status }) => status === 403)).toHaveLength(1);
    expect(await client.identify()).toMatchObject({ missingScopes: [] });
  });
});

describe('queues', () => {
  it.each([
    ['incomplete', { kind: 'rewrite', edit: (page: object) => ({ ...page, incomplete_results: true }) }],
    ['capped', { kind: 'rewrite', edit: (page: object) => ({ ...page, total_count: 1001 }) }],
    ['sso', { kind: 'ssoPartial' }],
  ] as const)('keeps the rows of a search with the gap "%s"', async (gap, fault) => {
    const { fake, client, ref } = setUp();
    fake.fail(fault);
    expect(await client.listInvolved()).toMatchObject({ pulls: [ref], gap });
  });

  it('fills Open from participated repositories when the watched ones cannot be read', async () => {
    const { fake, client, ref } = setUp();
    fake.fail({ kind: 'missingScope' }, { match: '/user/subscriptions' });
    expect((await client.listWatched(null)).pulls).toMatchObject([ref]);
  });
});

it('finds a comment added after a page that was exactly full', async () => {
  const { client, seeded, ref } = setUp();
  for (let count = (await client.listThread(ref)).length; count < 100; count++)
    seeded.comment('wren', 'Filler');
  await client.listThread(ref);
  seeded.comment('wren', 'On the next page');
  expect((await client.listThread(ref)).at(-1)).toMatchObject({ body: 'On the next page' });
});

it('sends line comments with the verdict in one request, and later sees them outdated', async () => {
  const { fake, client, seeded, ref } = setUp({
    before: { 'a.ts': '1\n2\n3\n' },
    files: { 'a.ts': '1\ntwo\n3\n' },
  });
  const comments = [
    { path: 'a.ts', side: 'new', line: 2, start: { side: 'new', line: 1 }, body: 'A range' },
    { path: 'a.ts', side: 'old', line: 2, start: null, body: 'A deleted line' },
  ] as const;
  await client.review(
    await client.getPull(ref),
    { verdict: 'approved', body: '', comments: [...comments] },
    null,
  );
  expect(fake.requests.filter(({ method }) => method === 'POST')).toHaveLength(1);
  expect(seeded.lineComments).toMatchObject(
    comments.map((comment) => ({ ...comment, commitId: seeded.headSha })),
  );

  seeded.push({ 'a.ts': '1\nsecond\n3\n' });
  const thread = (await client.listThread(ref)).find(({ type }) => type === 'lineThread');
  expect(thread).toMatchObject({ outdated: true, range: { line: 2, start: { line: 1 } } });
});

it('does not take a file without a patch for a binary, nor a late rename for a pure one', async () => {
  const { client, ref, rewrite } = setUp();
  const pull = await client.getPull(ref);
  rewrite('/files', () => [
    { filename: 'early', previous_filename: 'a', status: 'renamed' },
    {
      filename: 'module',
      status: 'modified',
      patch: '@@ -1 +1 @@\n-Subproject commit a1\n+Subproject commit b2',
    },
    { filename: 'copy', status: 'copied', additions: 1, patch: '@@ -0,0 +1 @@\n+a' },
    { filename: 'cut', status: 'modified', additions: 0, deletions: 0 },
    { filename: 'late', previous_filename: 'b', status: 'renamed' },
  ]);
  const contents = (await client.listFiles(pull)).map(({ content }) => content);
  expect(contents).toEqual(['unchanged', 'submodule', 'text', 'omitted', 'omitted']);
});

describe('images', () => {
  it('finds the signed address of a private attachment, anew each time', async () => {
    const { fake, client, seeded, ref } = setUp();
    const url = fake.attach(new Uint8Array([1]));
    seeded.comment('wren', `![A chart](${url})`);
    await client.signImageUrl(ref, url);
    expect(await client.signImageUrl(ref, url)).toMatch(/\?jwt=signed&v=1$/);
    expect(fake.requests.some(({ headers }) => headers['if-none-match'])).toBe(false);
  });

  it("trusts GitHub's asset domains, and no name that only looks like one", () => {
    const { client } = fakeClient('github', { baseUrl: 'https://github.com' });
    const names = [
      'avatars.githubusercontent.com',
      'notgithubusercontent.com',
      'github.com.example.test',
      'github.com@example.test',
    ];
    expect(names.map((name) => client.ownImageUrl(`https://${name}/a.png`) !== null)).toEqual([
      true,
      false,
      false,
      false,
    ]);
  });
});

it('deletes the branch although the answer to the merge was lost', async () => {
  const { client, fake, seeded, ref } = setUp();
  fake.fail({ kind: 'dropAfterWrite' }, { match: 'PUT' });
  await client.merge(await client.getPull(ref), { method: 'merge', message: '', deleteBranch: true });
  expect([seeded.state, seeded.branchDeleted]).toEqual(['merged', true]);
});
