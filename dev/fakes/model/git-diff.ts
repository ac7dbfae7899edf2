import { similarityOf, type Change, type Hunk } from './changes';
import type { Entry } from './git';

const spanOf = (start: number, count: number) => (count === 1 ? `${start}` : `${start},${count}`);

export const hunkText = ({ oldStart, oldLines, newStart, newLines, heading, lines }: Hunk): string =>
  `@@ -${spanOf(oldStart, oldLines)} +${spanOf(newStart, newLines)} @@${heading ? ` ${heading}` : ''}\n${lines.join('\n')}`;

export const patchText = ({ hunks }: Change): string => hunks.map(hunkText).join('\n');

const quoted = (name: string) => (/["\\\t\n]/.test(name) ? JSON.stringify(name) : name);
const shortId = (entry?: Entry) => entry?.id.slice(0, 7) ?? '0000000';
const tabbed = (name: string) => (name.includes(' ') ? `${name}\t` : name);

function fileText(change: Change): string {
  const { path, oldPath, before, after } = change;
  const [a, b] = [quoted(`a/${oldPath}`), quoted(`b/${path}`)];
  const [from, to] = [before ? a : '/dev/null', after ? b : '/dev/null'];
  const lines = [`diff --git ${a} ${b}`];
  if (!before) lines.push(`new file mode ${after?.mode}`);
  else if (!after) lines.push(`deleted file mode ${before.mode}`);
  else if (before.mode !== after.mode) lines.push(`old mode ${before.mode}`, `new mode ${after.mode}`);
  if (change.status === 'renamed') {
    lines.push(`similarity index ${similarityOf(before, after)}%`);
    lines.push(`rename from ${quoted(oldPath)}`, `rename to ${quoted(path)}`);
  }
  if (before?.id !== after?.id) {
    const mode = before?.mode === after?.mode ? ` ${after?.mode}` : '';
    lines.push(`index ${shortId(before)}..${shortId(after)}${mode}`);
    if (change.isBinary) lines.push(`Binary files ${from} and ${to} differ`);
  }
  if (change.hunks.length > 0) lines.push(`--- ${tabbed(from)}`, `+++ ${tabbed(to)}`, patchText(change));
  return `${lines.join('\n')}\n`;
}

/** What `git diff` prints. */
export const diffText = (changes: Change[]): string => changes.map(fileText).join('');
