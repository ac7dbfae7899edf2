import { expect, it } from 'vitest';
import { mergeBlockersOf, type MergeChoice } from '@/lib/model/merge';
import { pullRequestSchema } from '@/lib/model/pull';
import { failureOfCall } from '../connect';
import { EVENTUALLY, type Stage } from './stage';

const PLAIN: MergeChoice = { method: 'merge', message: '', deleteBranch: false };

export function testMerging(stage: Stage): void {
  it('describes a pull request, and squashes it with my message', async () => {
    const { client, server } = stage;
    const { repo, seeded, ref, pull } = await stage.open({
      title: 'Add notes',
      body: 'Why not',
      branch: 'feature/notes',
    });
    expect(pullRequestSchema.parse(pull)).toMatchObject({
      ...ref,
      title: 'Add notes',
      body: 'Why not',
      author: { login: 'wren', isBot: false },
      state: 'open',
      draft: false,
      headRef: 'feature/notes',
      headSha: seeded.headSha,
      baseRef: 'main',
      mergeable: true,
      isFromFork: false,
      additions: 1,
      deletions: 0,
      webUrl: seeded.webUrl,
    });

    const choice = { method: 'squash', message: 'Keep notes\n\nThey help.', deleteBranch: true } as const;
    expect(await client.merge(pull, choice)).toEqual({ branchKept: false });
    expect(await client.getPull(ref)).toMatchObject({
      state: 'merged',
      headRef: 'feature/notes',
      mergeable: null,
    });
    const message = stage.isReal()
      ? await repo.git('log', '-1', '--format=%B', 'main')
      : `${seeded.merged.title}\n\n${seeded.merged.message}`;
    expect(message).toMatch(/^Keep notes\n\nThey help\./);
    expect(await client.listThread(ref)).toContainEqual(
      expect.objectContaining({ event: 'merged', author: expect.objectContaining({ login: server.login }) }),
    );
    expect(await client.listFiles(await client.getPull(ref))).toHaveLength(1);
  });

  it('merges nothing when a push has landed since the pull request was read', async () => {
    const { seeded, pull } = await stage.open();
    await seeded.push({ 'surprise.txt': 'Not reviewed\n' });
    expect(await failureOfCall(stage.client.merge(pull, PLAIN))).toMatchObject({ kind: 'headMoved' });
    expect(await stage.read(seeded)).toMatchObject({ state: 'open' });
  });

  it('names what blocks a merge, and merges once nothing does', async () => {
    const { client } = stage;
    const rules = { methods: ['merge', 'rebase'], protection: { approvals: 1, checks: ['ci/build'] } };
    const { seeded, ref, pull } = await stage.open({}, rules);
    const blockers = async () =>
      mergeBlockersOf(pull, await client.getMergeRules(pull), await client.listReviews(ref));
    expect(await client.getMergeRules(pull)).toMatchObject({
      methods: ['merge', 'rebase'],
      mayMerge: true,
      commitCount: 1,
    });
    expect(await blockers()).toEqual([
      { kind: 'checks', names: ['ci/build'] },
      { kind: 'approvals', count: 1 },
    ]);
    expect(await failureOfCall(client.merge(pull, PLAIN))).toMatchObject({
      status: 405,
      message: expect.stringMatching(/status check/),
    });

    await seeded.status('ci/build', { state: 'success' });
    await seeded.review('otter', 'approved');
    expect(await blockers()).toEqual([]);
    expect(await failureOfCall(client.merge(pull, { ...PLAIN, method: 'squash' }))).toMatchObject({
      message: expect.stringMatching(/squash/i),
    });
    await client.merge(pull, { ...PLAIN, method: 'rebase' });
    expect(await client.getPull(ref)).toMatchObject({ state: 'merged' });
  });

  it('knows that a reader may not merge', async () => {
    const { pull } = await stage.open({}, { access: 'read' });
    expect(await stage.client.getMergeRules(pull)).toMatchObject({ mayMerge: false });
    expect(await failureOfCall(stage.client.merge(pull, PLAIN))).toMatchObject({ kind: 'refused' });
  });

  it('tells a conflict from a draft', async () => {
    const { repo, seeded } = await stage.open(
      { files: { 'a.txt': 'ours\n' } },
      { files: { 'a.txt': 'base\n' } },
    );
    const draft = await stage.read(await repo.pull({ draft: true, files: { 'b.txt': 'b\n' } }));
    expect(draft.draft).toBe(true);
    expect(draft.mergeable).not.toBe(false);

    await repo.commit({ 'a.txt': 'theirs\n' });
    await expect.poll(() => stage.read(seeded), EVENTUALLY).toMatchObject({ mergeable: false });
  });

  it("updates a branch that is behind, and keeps the base's changes out of its diff", async () => {
    const { client } = stage;
    const { repo, seeded, pull } = await stage.open();
    await repo.commit({ 'elsewhere.txt': 'The base moves on\n' });
    const behind = await stage.read(seeded);
    expect(await client.getMergeRules(behind)).toMatchObject({ behind: 'yes' });

    await client.updateBranch(behind);
    const updated = await stage.read(seeded);
    expect(updated.headSha).not.toBe(pull.headSha);
    expect(await client.getMergeRules(updated)).toMatchObject({ behind: 'no' });
    expect(await client.listFiles(updated)).toMatchObject([{ path: 'notes.txt' }]);
    expect(await client.compareSince(updated, pull.headSha)).toEqual({
      kind: 'unknown',
      reason: 'baseMerged',
    });
  });
}
