import { describe, expect, it } from 'vitest';
import type { HostClient } from '@/lib/hosts/client';
import { fakeClient } from './fake-client';

const ROWS_ON_SCREEN = 12;
const files = { 'a.txt': 'a\n' };

async function loadFirstScreen(client: HostClient) {
  const { pulls } = await client.listInvolved();
  return Promise.all(
    pulls.slice(0, ROWS_ON_SCREEN).map(async (row) => {
      const pull = await client.getPull(row);
      return [pull, await client.listChecks(pull, pull.headSha), await client.listReviews(pull)];
    }),
  );
}

describe('100 pull requests in 15 GitHub repositories', () => {
  function busyHost() {
    const host = fakeClient('github');
    for (let index = 0; index < 100; index++)
      host.fake.pull({ repo: `harbor/r${index % 15}`, files }).check('test');
    return host;
  }

  it('has rows after one round trip, while other searches are still out', async () => {
    const { fake, client } = busyHost();
    const answer = fake.fail({ kind: 'hang' }, { match: /involves|reviewed-by/ });
    const sizes: number[] = [];
    await client.listInvolved((rows) => {
      sizes.push(rows.length);
      answer();
    });
    expect([sizes[0], fake.requests.length]).toEqual([100, 3]);
  });

  it('draws the first screen in at most 55 requests, and refreshes it with 304s', async () => {
    const { fake, client } = busyHost();
    const screen = await loadFirstScreen(client);
    expect(fake.requests.splice(0)).toHaveLength(51);

    expect(await loadFirstScreen(client)).toEqual(screen);
    const charged = fake.requests.filter(({ status }) => status !== 304);
    expect(charged.map(({ path }) => path.split('?')[0])).toEqual(Array(3).fill('/search/issues'));
  });
});

describe.each(['github', 'gitea'] as const)('the Open queue on %s', (kind) => {
  it('starts on 300 watched repositories in at most 20 requests', async () => {
    const { fake, client } = fakeClient(kind);
    for (let index = 0; index < 300; index++) fake.pull({ repo: `harbor/r${index}`, files, reviewers: [] });
    for (let index = 0; index < 2000; index++) fake.pull({ repo: 'harbor/r299', files, reviewers: [] });
    await client.listInvolved();
    expect(fake.requests.splice(0).every(({ path }) => path.includes('search'))).toBe(true);

    const { pulls, next } = await client.listWatched(null);
    expect(fake.requests.length).toBeLessThanOrEqual(20);
    expect([pulls[0], next]).toMatchObject([{ repo: 'r299', number: 2001 }, expect.any(String)]);
  });

  it('asks nothing of repositories without pull requests', async () => {
    const { fake, client } = fakeClient(kind);
    fake.pull({ repo: 'harbor/oldest', files, reviewers: [] });
    for (let index = 0; index < 40; index++) fake.repo(`harbor/quiet${index}`);
    expect(await client.listWatched(null)).toMatchObject({ pulls: [{ repo: 'oldest' }], next: null });
  });

  it('makes no request for the queues of a host without a token', async () => {
    const { fake, clientWith } = fakeClient(kind);
    await Promise.all([clientWith(null).listInvolved(), clientWith(null).listWatched(null)]);
    expect(fake.requests).toEqual([]);
  });
});
