import { describe, expect, it } from 'vitest';
import { GHOST } from '@/lib/model/person';
import { failureOfCall } from '../../contract/connect';
import { fakeClient } from './fake-client';

describe.each(['github', 'gitea'] as const)('%s', (kind) => {
  it('credits a deleted account to the ghost', async () => {
    const { client, open } = fakeClient(kind);
    const { seeded, ref } = open({ author: null });
    seeded.review(null, 'approved');
    expect((await client.getPull(ref)).author).toMatchObject({ login: GHOST.login });
    expect((await client.listReviews(ref)).items).toMatchObject([{ author: GHOST, state: 'approved' }]);
  });

  it('skips a bad row or an unknown event alone', async () => {
    const { client, open, rewrite } = fakeClient(kind);
    const { seeded, ref } = open();
    seeded.comment('wren', 'Still shown');
    const whole = await client.listThread(ref);
    rewrite('/timeline', (rows: object[]) => [
      null,
      7,
      { id: 1, event: 'constructor', type: 'constructor' },
      ...rows,
    ]);
    expect(await client.listThread(ref)).toEqual(whole);
    expect(whole).toContainEqual(expect.objectContaining({ body: 'Still shown' }));
  });

  it.each([
    ['a sign-in page', { kind: 'notJson' }],
    ['an object of another shape', { kind: 'rewrite', edit: () => ({ ok: true }) }],
    ['a list of something else', { kind: 'rewrite', edit: () => ['a', 'b'] }],
  ] as const)('never reads %s as an empty list', async (_, fault) => {
    const { fake, client, open } = fakeClient(kind);
    const pull = await client.getPull(open().ref);
    fake.fail(fault);
    const reads = [
      client.listInvolved(),
      client.listWatched(null),
      client.listRepoPulls(pull, null),
      client.listReviews(pull),
      client.listThread(pull),
      client.listChecks(pull, pull.headSha),
    ];
    expect(await Promise.all(reads.map(failureOfCall))).toEqual(reads.map(() => ({ kind: 'badReply' })));
  });

  it('takes a sign-in page for neither a diff nor a finished write', async () => {
    const { fake, client, open } = fakeClient(kind);
    const pull = await client.getPull(open().ref);
    fake.fail({ kind: 'notJson' });
    const calls = [
      client.listFiles(pull),
      client.comment(pull, 'Hello'),
      client.review(pull, { verdict: 'approved', body: '', comments: [] }, null),
      client.merge(pull, { method: 'merge', message: '', deleteBranch: false }),
      client.updateBranch(pull),
      client.setState(pull, 'closed'),
    ];
    expect(await Promise.all(calls.map(failureOfCall))).toEqual(calls.map(() => ({ kind: 'badReply' })));
  });

  it('reads to the end on a server with small pages, at the address that was saved', async () => {
    const { fake, client, open } = fakeClient(kind, { pageCap: 7, publicUrl: 'https://public.example.test' });
    for (let index = 0; index < 20; index++) open();
    expect((await client.listInvolved()).pulls).toHaveLength(20);
    expect(fake.requests.every(({ url }) => url.startsWith(fake.apiUrl))).toBe(true);
  });

  it('shows the other repositories when one is locked, and fails when all are', async () => {
    const { fake, client, open } = fakeClient(kind);
    for (const repo of ['harbor/open', 'harbor/locked']) open({ repo });
    fake.fail({ kind: 'missingScope' }, { match: '/locked/pulls' });
    expect((await client.listWatched(null)).pulls).toMatchObject([{ repo: 'open' }]);
    fake.fail({ kind: 'missingScope' }, { match: '/open/pulls' });
    expect(await failureOfCall(client.listWatched(null))).toMatchObject({ kind: 'missingScope' });
  });

  it('deletes a branch only when asked, and never for a fork', async () => {
    const { client, open } = fakeClient(kind);
    for (const [repo, fork, deleteBranch] of [
      ['harbor/a', false, false],
      ['harbor/b', true, true],
    ] as const) {
      const { seeded, ref } = open({ repo, fork });
      const outcome = await client.merge(await client.getPull(ref), {
        method: 'merge',
        message: '',
        deleteBranch,
      });
      expect([outcome.branchKept, seeded.state, seeded.branchDeleted]).toEqual([
        deleteBranch,
        'merged',
        false,
      ]);
    }
  });

  it('lets no name lead to another route', async () => {
    const { fake, client } = fakeClient(kind);
    const reading = client.readFile({ owner: 'a', repo: 'b' }, '../../../../user', 'main');
    expect([await failureOfCall(reading), fake.requests]).toMatchObject([{ status: 404 }, []]);
  });
});
