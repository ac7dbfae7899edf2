import { expect, it } from 'vitest';
import { fileDiffSchema, type FileDiff } from '@/lib/model/diff';
import { numberedLines, type Stage } from './stage';

const PICTURE = Uint8Array.from([0x89, 0x50, 0x4e, 0x47, 0, 0xff, 0xfe, 0]);
const AWKWARD = 'docs/größe #1?.txt';

const byPath = (files: FileDiff[]) =>
  Object.fromEntries(files.map((file) => [file.path, fileDiffSchema.parse(file)]));
const changedLinesOf = ({ patch }: FileDiff) => patch?.split('\n').filter((line) => /^[-+]/.test(line));

export function testFiles(stage: Stage): void {
  it('tells each kind of change apart, and reads both sides of a file', async () => {
    const { client } = stage;
    const moved = 'A file that only moves\n';
    const { repo, ref, pull } = await stage.open(
      {
        files: {
          [AWKWARD]: 'after\n',
          'gone.txt': null,
          'old.txt': null,
          'new.txt': moved,
          'empty.txt': '',
          'logo.png': PICTURE,
        },
      },
      { files: { [AWKWARD]: 'before\n', 'gone.txt': 'Gone\n', 'old.txt': moved } },
    );
    const files = await client.listFiles(pull);
    expect([files.length, pull.changedFiles]).toEqual([5, 5]);
    expect(byPath(files)).toMatchObject({
      [AWKWARD]: {
        status: 'modified',
        content: 'text',
        patch: expect.stringMatching(/^@@ .*\n-before\n\+after/),
      },
      'gone.txt': { status: 'removed', additions: 0, deletions: 1 },
      'new.txt': { status: 'renamed', previousPath: 'old.txt', patch: null },
      'empty.txt': { status: 'added', content: 'empty' },
      'logo.png': { status: 'added', patch: null },
    });

    await repo.commit({ 'later.txt': 'The base moves on\n' });
    const base = await client.getMergeBase(await client.getPull(ref));
    expect(base).toBe(pull.baseSha);
    expect(new TextDecoder().decode(await client.readFile(pull, AWKWARD, base))).toBe('before\n');
    expect(await client.readFile(pull, 'logo.png', pull.headSha)).toEqual(PICTURE);
  });

  it('lists all of 230 files', async () => {
    const paths = Array.from({ length: 230 }, (_, index) => `src/part-${1000 + index}.ts`);
    const { pull } = await stage.open({
      files: Object.fromEntries(paths.map((path) => [path, `${path}\n`])),
    });
    expect((await stage.client.listFiles(pull)).map(({ path }) => path)).toEqual(paths);
  });

  it('shows the diff of the new head straight after a push', async () => {
    const { seeded } = await stage.open();
    // The counts stay the same, so that only the commit can give a stale diff away.
    await seeded.push({ 'notes.txt': 'A better note\n' });
    const pull = await stage.read(seeded);
    expect(pull.headSha).toBe(seeded.headSha);
    expect((await stage.client.listFiles(pull)).map(changedLinesOf)).toEqual([['+A better note']]);
  });

  it('shows the net change since a commit, until a force-push hides it', async () => {
    const { client } = stage;
    const { seeded, pull } = await stage.open({
      files: { 'a.txt': numberedLines(9), 'b.txt': 'b\n', 'c.txt': 'c\n' },
    });
    const reviewed = pull.headSha;
    expect(await client.compareSince(pull, reviewed)).toEqual({ kind: 'known', files: [] });

    await seeded.push({ 'a.txt': numberedLines(9, { 2: 'two' }), 'b.txt': 'oops\n', 'scratch.txt': 'x\n' });
    await seeded.push({
      'a.txt': numberedLines(9, { 2: 'second' }),
      'b.txt': 'b\n',
      'scratch.txt': null,
      'd.txt': 'd\n',
    });
    const { files } = await client.compareSince(await stage.read(seeded), reviewed);
    expect(files.map((file) => [file.path, file.status, file.additions, changedLinesOf(file)])).toEqual([
      ['a.txt', 'modified', 1, ['-line 2', '+second']],
      ['d.txt', 'added', 1, ['+d']],
    ]);

    await seeded.forcePush({ 'a.txt': 'Begun again\n' });
    expect(await client.compareSince(await stage.read(seeded), reviewed)).toEqual({
      kind: 'unknown',
      reason: 'forcePushed',
    });
    expect(await client.compareSince(pull, 'f'.repeat(40))).toEqual({
      kind: 'unknown',
      reason: 'unavailable',
    });
  });
}
