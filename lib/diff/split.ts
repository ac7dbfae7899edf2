import { parsePatch } from 'diff';
import type { FileDiff } from '../model/diff';
import { countChanges } from './patch';

const FILE_START = 'diff --git ';

type Header = ReturnType<typeof parsePatch>[number];

function statusOf({ isCreate, isCopy, isDelete, isRename }: Header): FileDiff['status'] {
  if (isCreate || isCopy) return 'added';
  if (isDelete) return 'removed';
  return isRename ? 'renamed' : 'modified';
}

function contentOf(headerText: string, header: Header, hasPatch: boolean): FileDiff['content'] {
  if (/\n(index \S+|\w+ file mode) 160000/.test(headerText)) return 'submodule';
  if (hasPatch) return 'text';
  if (header.isBinary || headerText.includes('\nGIT binary patch')) return 'binary';
  return (header.isCreate || header.isDelete) && !header.isCopy ? 'empty' : 'unchanged';
}

/** Only the header is parsed. The hunks stay text until their file is shown. */
function fileOf(section: string): FileDiff | null {
  const hunksAt = section.indexOf('\n@@ ');
  const patch = hunksAt < 0 ? null : section.slice(hunksAt + 1);
  // `parsePatch` trims the names on the `---` and `+++` lines, and a name may end in a space.
  const [headerText = ''] = (hunksAt < 0 ? section : section.slice(0, hunksAt)).split('\n--- ', 1);
  const [header] = parsePatch(FILE_START + headerText);
  if (!header?.oldFileName || !header.newFileName) return null;
  const { oldMode, newMode } = header;
  return {
    path: header.newFileName.slice('b/'.length),
    previousPath: header.isRename || header.isCopy ? header.oldFileName.slice('a/'.length) : null,
    status: statusOf(header),
    content: contentOf(headerText, header, patch !== null),
    ...countChanges(patch ?? ''),
    patch,
    modeChange: oldMode && newMode ? { from: oldMode, to: newMode } : null,
    blobId: header.isDelete ? null : (/\nindex \w+\.\.(\w+)/.exec(headerText)?.[1] ?? null),
  };
}

const modeOf = (section: string) => /\n\w+ file mode (\d+)/.exec(section)?.[1] ?? '';

/** Git writes a file that became a link or a submodule, or the reverse, as a removal and an addition. */
function joinTypeChange(removed: FileDiff, added: FileDiff, modeChange: FileDiff['modeChange']): FileDiff {
  const patch = [removed.patch, added.patch].filter(Boolean).join('\n') || null;
  return {
    ...added,
    status: 'modified',
    content: patch ? 'text' : added.content,
    deletions: removed.deletions,
    patch,
    modeChange,
  };
}

/** Splits the output of `git diff` into its files. */
export function splitDiff(text: string): FileDiff[] {
  const first = /(?:^|\n)\uFEFF?diff --git (?=[^\n]*?(\r?)(?:\n|$))/.exec(text);
  if (!first) return [];
  let body = text.slice(first.index + first[0].length);
  // Git never ends a header with CR, so something on the way converted every line ending.
  if (first[1]) body = body.replaceAll('\r\n', '\n');
  let end = body.length;
  while (body[end - 1] === '\n') end--;

  const files: FileDiff[] = [];
  const sections = body.slice(0, end).split(`\n${FILE_START}`);
  sections.forEach((section, index) => {
    const file = fileOf(section);
    const previous = files[files.length - 1];
    if (file?.status === 'added' && previous?.status === 'removed' && previous.path === file.path) {
      const modeChange = { from: modeOf(sections[index - 1] ?? ''), to: modeOf(section) };
      files[files.length - 1] = joinTypeChange(previous, file, modeChange);
    } else if (file) {
      files.push(file);
    }
  });
  return files;
}
