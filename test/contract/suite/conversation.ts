import { expect, it } from 'vitest';
import { myReviewOf, reviewersVerdict, reviewsSchema, type Verdict } from '@/lib/model/review';
import { threadItemSchema, type ThreadItem } from '@/lib/model/thread';
import { failureOfCall } from '../connect';
import { numberedLines, type Stage } from './stage';

const PATH = 'src/tide table.ts';
const EDIT = { files: { [PATH]: numberedLines(20, { 10: 'ten' }) } };
const ORIGINAL = { files: { [PATH]: numberedLines(20) } };

const only = (type: ThreadItem['type'], thread: ThreadItem[]) => thread.filter((item) => item.type === type);
const reviewOf = (verdict: Verdict, body = '') => ({ verdict, body, comments: [] });

export function testConversation(stage: Stage): void {
  it('reads all of 130 comments, oldest first', async () => {
    const { seeded, ref } = await stage.open();
    const bodies = Array.from({ length: 129 }, (_, index) => `Remark ${index}`);
    for (const body of bodies) await seeded.comment('wren', body);
    const mine = 'Größe & <b>"quotes"</b> 🐦\n\n```\n100%\n```';
    await stage.client.comment(ref, mine);

    const comments = only('comment', await stage.client.listThread(ref));
    expect(comments.map(({ body }) => body)).toEqual([...bodies, mine]);
    expect(comments.at(-1).author.login).toBe(stage.server.login);
  });

  it('follows my review from the request to a verdict and to a new request', async () => {
    const { client, server } = stage;
    const { seeded, ref, pull } = await stage.open();
    const mine = async () =>
      myReviewOf(await client.getPull(ref), await client.listReviews(ref), server.login);
    expect(await mine()).toMatchObject({ verdict: 'none', isRequested: true });

    await client.review(pull, reviewOf('changes_requested', 'Please add a test'), null);
    expect(await mine()).toMatchObject({ verdict: 'changes_requested', isRequested: false });
    await client.review(pull, reviewOf('approved'), null);
    await client.review(pull, reviewOf('commented', 'One more thought'), null);
    expect(await mine()).toEqual({
      verdict: 'approved',
      lastCommitId: pull.headSha,
      isOutdated: false,
      isRequested: false,
    });
    expect(reviewersVerdict(await client.listReviews(ref))).toBe('approved');

    await seeded.request(server.login);
    expect(await mine()).toMatchObject({ isRequested: true });
    expect(only('review', await client.listThread(ref))).toMatchObject([
      { reviewState: 'changes_requested', body: 'Please add a test' },
      { reviewState: 'approved', body: '' },
      { reviewState: 'commented', body: 'One more thought' },
    ]);
  });

  it('does not count a dismissed approval, and lists what happened', async () => {
    const { client, server } = stage;
    const { seeded, ref } = await stage.open();
    await seeded.dismiss(await seeded.review('otter', 'approved', 'Fine'));
    const reviews = reviewsSchema.parse(await client.listReviews(ref));
    expect(reviews.items).toMatchObject([{ author: { login: 'otter' }, state: 'dismissed' }]);

    await client.setState(ref, 'closed');
    expect(await client.getPull(ref)).toMatchObject({ state: 'closed', mergeable: null });
    await client.setState(ref, 'open');
    expect(await client.getPull(ref)).toMatchObject({ state: 'open' });

    const events = only('event', threadItemSchema.array().parse(await client.listThread(ref)));
    expect(events).toMatchObject([
      { event: 'pushed', count: 1 },
      { event: 'reviewRequested', subject: server.login },
      { event: 'reviewDismissed' },
      { event: 'closed', author: { login: server.login } },
      { event: 'reopened' },
    ]);
  });

  it('shows line comments with their side, line and code', async () => {
    const { seeded, ref } = await stage.open(EDIT, ORIGINAL);
    await seeded.review('otter', 'commented', 'Two notes', [
      { path: PATH, line: 10, side: 'new', body: 'Why a word?' },
      { path: PATH, line: 10, side: 'old', body: 'This was fine' },
    ]);
    expect(only('lineThread', await stage.client.listThread(ref))).toMatchObject([
      {
        range: { path: PATH, side: 'new', line: 10, start: null },
        diffHunk: expect.stringMatching(/^@@[^]*\n\+ten$/),
        comments: [{ author: { login: 'otter' }, body: 'Why a word?' }],
      },
      { range: { side: 'old', line: 10 }, diffHunk: expect.stringMatching(/\n-line 10$/) },
    ]);
  });

  it('hides a review begun on the website, then submits it with none of its text lost', async () => {
    const { client, server } = stage;
    const { seeded, ref, pull } = await stage.open(EDIT, ORIGINAL);
    await seeded.review(server.login, 'pending', 'Begun at my desk', [
      { path: PATH, line: 10, body: 'Unsent note' },
    ]);
    const { unsent, items } = await client.listReviews(ref);
    expect([unsent, items]).toMatchObject([{ body: 'Begun at my desk', commentCount: 1 }, []]);
    expect(JSON.stringify(await client.listThread(ref))).not.toMatch(/Begun|Unsent/);

    await client.review(pull, reviewOf('approved', 'Finished on the train'), unsent);
    const reviews = await client.listReviews(ref);
    expect([reviews.unsent, myReviewOf(pull, reviews, server.login).verdict]).toEqual([null, 'approved']);
    const texts = JSON.stringify(await client.listThread(ref)).match(/Begun|Finished|Unsent/g);
    expect(texts?.sort()).toEqual(['Begun', 'Finished', 'Unsent']);
  });

  it("gives the host's words when it refuses an approval of my own work", async () => {
    const { pull } = await stage.open({ author: stage.server.login, reviewers: [] });
    expect(pull.isMine).toBe(true);
    expect(await failureOfCall(stage.client.review(pull, reviewOf('approved'), null))).toMatchObject({
      status: 422,
      message: expect.stringContaining('approve your own pull'),
    });
  });

  it('writes on a range and replies, where line comments are offered', async () => {
    const { client } = stage;
    const { ref, pull } = await stage.open(EDIT, ORIGINAL);
    const range = { path: PATH, side: 'new', line: 10, start: { side: 'new', line: 8 } } as const;
    const failure = await failureOfCall(client.commentOnLine(pull, { ...range, body: 'These three' }));
    expect(failure === null).toBe(client.can.commentOnLines);

    for (const { id } of only('lineThread', await client.listThread(ref)))
      await client.reply(ref, id, 'And a reply');
    const thread = { range, outdated: false, comments: [{ body: 'These three' }, { body: 'And a reply' }] };
    const written = (await client.listThread(ref)).filter(({ type }) => type !== 'event');
    expect(written).toMatchObject(client.can.commentOnLines ? [thread] : []);
  });
}
