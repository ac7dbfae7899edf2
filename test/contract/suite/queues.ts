import { beforeAll, expect, it } from 'vitest';
import type { PullPage, PullSummary } from '@/lib/model/pull';
import type { Stage } from './stage';

const OWNER = 'queues';
const BUSY_AUTHOR = 'heron';
const SEEDING_MS = 400_000;

/** More than one page of them. */
const busyTitles = Array.from({ length: 52 }, (_, index) => `asked ${index}`).sort();
const specOf = (title: string, more = {}) => ({
  title,
  files: { [`${title}.txt`]: `${title}\n` },
  reviewers: [],
  ...more,
});

const titlesOf = (pulls: PullSummary[]) =>
  pulls
    .filter(({ owner }) => owner.startsWith(OWNER))
    .map(({ title }) => title)
    .sort();

async function readToEnd(readPage: (cursor: string | null) => Promise<PullPage>) {
  const pulls: PullSummary[] = [];
  let cursor: string | null = null;
  do {
    const page: PullPage = await readPage(cursor);
    pulls.push(...page.pulls);
    cursor = page.next;
  } while (cursor);
  return pulls;
}

export function testQueues(stage: Stage): void {
  beforeAll(async () => {
    const { server } = stage;
    const me = server.login;
    const busy = await server.repo(`${OWNER}/busy`);
    const specs = busyTitles.map((title) => specOf(title, { author: BUSY_AUTHOR, reviewers: [me] }));
    await (stage.isReal() ? busy.pulls(specs) : specs.map((spec) => busy.pull(spec)));

    await server.team(`${OWNER}-team/core`, [me]);
    const teams = await server.repo(`${OWNER}-team/shared`, { watched: false });
    await teams.pull(specOf('team', { reviewers: [`${OWNER}-team/core`] }));

    await (await server.repo(`${OWNER}/watched`)).pull(specOf('watched'));
    await (
      await server.repo(`${OWNER}-stranger/public`, { watched: false, access: 'read' })
    ).pull(specOf('stranger'));

    const joined = await server.repo(`${OWNER}/joined`, { watched: false });
    await (await joined.pull(specOf('reviewed', { reviewers: [me] }))).review(me, 'approved');
    await joined.pull(specOf('neighbour'));
  }, SEEDING_MS);

  it('finds every review request, also those made to my team, and none that I have answered', async () => {
    const { pulls, gap } = await stage.client.listInvolved();
    expect(titlesOf(pulls.filter((pull) => pull.reviewRequestedMe))).toEqual([...busyTitles, 'team'].sort());
    expect(titlesOf(pulls.filter((pull) => pull.reviewedByMe))).toEqual(['reviewed']);
    expect(gap).toBeNull();
  });

  it('finds all of my own, and hands rows over as they arrive', async () => {
    const sizes: number[] = [];
    const author = stage.clientWith(await stage.server.addToken({ login: BUSY_AUTHOR }), {
      login: BUSY_AUTHOR,
    });
    const { pulls } = await author.listInvolved((rows) => sizes.push(rows.length));
    expect(titlesOf(pulls.filter((pull) => pull.isMine))).toEqual(busyTitles);
    expect(sizes[0]).toBeLessThan(pulls.length);
    expect(sizes.at(-1)).toBe(pulls.length);
  });

  it("fills Open from watched and participated repositories, and not from a stranger's", async () => {
    const pulls = await readToEnd(stage.client.listWatched);
    expect(titlesOf(pulls)).toEqual([...busyTitles, 'team', 'watched', 'reviewed', 'neighbour'].sort());
  });

  it('pages through a public repository without a token', async () => {
    const guest = stage.clientWith(null);
    const pulls = await readToEnd((cursor) => guest.listRepoPulls({ owner: OWNER, repo: 'busy' }, cursor));
    expect(titlesOf(pulls)).toEqual(busyTitles);
    expect(pulls.some((pull) => pull.isMine || pull.reviewRequestedMe)).toBe(false);
  });

  it('has only the followed repositories without a token, less those that are gone', async () => {
    const followed = ['watched', 'deleted'].map((repo) => ({ owner: OWNER, repo }));
    const guest = stage.clientWith(null, { followed });
    expect(await guest.listInvolved()).toEqual({ pulls: [], gap: null });
    expect(titlesOf(await readToEnd(guest.listWatched))).toEqual(['watched']);
  });
}
