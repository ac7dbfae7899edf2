import { describe, expect, it } from 'vitest';
import { myReviewOf, reviewersVerdict } from '@/lib/model/review';
import { fakeClient } from './fake-client';

const OUTSIDER = 'magpie';

function createPull(repoSpec = {}) {
  const host = fakeClient('github');
  host.fake.repo('harbor/dispatch', { outsiders: [OUTSIDER], ...repoSpec });
  return { ...host, ...host.open() };
}

const countPermissionLookups = ({ requests }) =>
  requests.filter(({ path }) => path.endsWith('/permission')).length;

describe('a verdict', () => {
  it.each(['approved', 'changes_requested'])('is ignored without write access: %s', async (verdict) => {
    const { client, seeded, ref } = createPull();
    seeded.review(OUTSIDER, verdict, 'Drive-by review');
    expect(reviewersVerdict(await client.listReviews(ref))).toBe('none');
  });

  it('counts without a permission lookup when its author is a member', async () => {
    const { fake, client, seeded, ref } = createPull();
    seeded.review('tern', 'approved');
    expect(reviewersVerdict(await client.listReviews(ref))).toBe('approved');
    expect(countPermissionLookups(fake)).toBe(0);
  });

  it('counts when its author is a private member reported as CONTRIBUTOR', async () => {
    const { client, seeded, ref, rewrite } = createPull();
    seeded.review('tern', 'approved');
    rewrite('/reviews', ([review]) => {
      review.author_association = 'CONTRIBUTOR';
    });
    expect(reviewersVerdict(await client.listReviews(ref))).toBe('approved');
  });

  it('counts when the token may not read permissions', async () => {
    const { client, seeded, ref } = createPull({ access: 'read' });
    seeded.review(OUTSIDER, 'approved');
    expect(reviewersVerdict(await client.listReviews(ref))).toBe('approved');
  });

  it('costs no permission lookup without a token', async () => {
    const { fake, clientWith, seeded, ref } = createPull();
    seeded.review(OUTSIDER, 'approved');
    await clientWith(null).listReviews(ref);
    expect(countPermissionLookups(fake)).toBe(0);
  });
});

describe('the last reviewed commit', () => {
  const LINE_COMMENT = { path: 'src/retry.ts', line: 4, body: 'Why five?' };

  async function getLastReviewedCommit({ fake, client, ref }) {
    return myReviewOf(await client.getPull(ref), await client.listReviews(ref), fake.login).lastCommitId;
  }

  it('is set by a new line comment', async () => {
    const { fake, client, seeded, ref } = createPull();
    seeded.lineComment(fake.login, LINE_COMMENT);
    expect(await getLastReviewedCommit({ fake, client, ref })).toBe(seeded.headSha);
  });

  it('is not changed by a reply after a push', async () => {
    const { fake, client, seeded, ref } = createPull();
    const { commitId: expectedCommitId } = seeded.review(fake.login, 'commented', 'First pass');
    seeded.push({ 'late.txt': 'late\n' });
    seeded.reply(seeded.lineComment('tern', LINE_COMMENT), fake.login, 'Agreed');
    expect(await getLastReviewedCommit({ fake, client, ref })).toBe(expectedCommitId);
  });
});

describe('a pending review from the website', () => {
  async function approvePull({ client, ref }) {
    const { unsent } = await client.listReviews(ref);
    await client.review(await client.getPull(ref), { verdict: 'approved', body: '', comments: [] }, unsent);
  }

  it('takes the approval even when it is empty', async () => {
    const { fake, client, seeded, ref } = createPull();
    seeded.review(fake.login, 'pending');
    await approvePull({ client, ref });
    expect(seeded.reviews).toMatchObject([{ state: 'approved', commitId: seeded.headSha }]);
  });

  it('is submitted separately when it belongs to an older commit', async () => {
    const { fake, client, seeded, ref } = createPull();
    const { commitId: olderCommitId } = seeded.review(fake.login, 'pending', 'Pending summary');
    seeded.push({ 'late.txt': 'late\n' });
    await approvePull({ client, ref });
    expect(seeded.reviews).toMatchObject([
      { state: 'commented', commitId: olderCommitId, body: 'Pending summary' },
      { state: 'approved', commitId: seeded.headSha },
    ]);
  });
});
