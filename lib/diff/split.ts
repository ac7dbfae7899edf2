import { parsePatch, type StructuredPatch } from 'diff';
import type { FileDiff } from '../model/diff';

// Every line of a hunk begins with a sign or a space, so no file's content can look like this.
const FILE_START = '\ndiff --git ';
const INDEX_LINE = /\nindex ([\da-f]+)\.\.([\da-f]+)(?: (\d+))?/;
const SUBMODULE_MODE = '160000';

function countLines(patch: string | null, sign: '+' | '-'): number {
  let count = 0;
  if (patch === null) return count;
  for (let at = patch.indexOf(`\n${sign}`); at >= 0; at = patch.indexOf(`\n${sign}`, at + 2)) count++;
  return count;
}

function statusOf({ isCreate, isCopy, isDelete, isRename }: StructuredPatch): FileDiff['status'] {
  if (isCreate || isCopy) return 'added';
  if (isDelete) return 'removed';
  return isRename ? 'renamed' : 'modified';
}

function contentOf(file: StructuredPatch, header: string, patch: string | null): FileDiff['content'] {
  if ([file.oldMode, file.newMode, INDEX_LINE.exec(header)?.[3]].includes(SUBMODULE_MODE)) return 'submodule';
  if (patch !== null) return 'text';
  if (file.isBinary || header.includes('\nGIT binary patch')) return 'binary';
  return file.isCreate || file.isDelete ? 'empty' : 'unchanged';
}

/** Only the header is parsed. Hunks stay text until their file is opened. */
function fileDiffOf(section: string): FileDiff | null {
  const hunksAt = section.indexOf('\n@@ ');
  const patch = hunksAt < 0 ? null : section.slice(hunksAt + 1);
  // The names on the `---` and `+++` lines add nothing, and would lose a space at their end.
  const [header = ''] = (hunksAt < 0 ? section : section.slice(0, hunksAt)).split('\n--- ', 1);
  const [file] = parsePatch(FILE_START + header);
  if (!file?.oldFileName || !file.newFileName) return null;

  const { oldMode, newMode } = file;
  return {
    path: file.newFileName.replace(/^b\//, ''),
    previousPath: file.isRename ? file.oldFileName.replace(/^a\//, '') : null,
    status: statusOf(file),
    content: contentOf(file, header, patch),
    additions: countLines(patch, '+'),
    deletions: countLines(patch, '-'),
    patch,
    modeChange: oldMode && newMode ? { from: oldMode, to: newMode } : null,
    blobId: INDEX_LINE.exec(header)?.[2] ?? null,
  };
}

/** Git writes a file that became a link or a submodule, or the reverse, as a removal and then an addition. */
function joinTypeChange(removed: FileDiff, added: FileDiff): FileDiff {
  const patch = [removed.patch, added.patch].filter(Boolean).join('\n') || null;
  return {
    ...added,
    status: 'modified',
    content: patch ? 'text' : added.content,
    deletions: removed.deletions,
    patch,
  };
}

/** Cuts the output of `git diff` into its files. */
export function splitDiff(text: string): FileDiff[] {
  const files: FileDiff[] = [];
  const sections = `\n${text.endsWith('\n') ? text.slice(0, -1) : text}`.split(FILE_START).slice(1);
  for (const file of sections.map(fileDiffOf)) {
    if (!file) continue;
    const previous = files.at(-1);
    if (previous?.path === file.path && previous.status === 'removed')
      files[files.length - 1] = joinTypeChange(previous, file);
    else files.push(file);
  }
  return files;
}
