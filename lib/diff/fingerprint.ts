import type { FileDiff } from '../model/diff';

/** FNV-1a. */
function hashOf(text: string): string {
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  return `${text.length}:${hash >>> 0}`;
}

/** The same for two files whose lines and line numbers are the same. */
export const patchPrintOf = ({ patch, blobId }: FileDiff): string => hashOf(patch ?? blobId ?? '');

const changePrints = new WeakMap<FileDiff, string>();

/** The same for two files that make the same change, even if a merge from the base has renumbered it. */
export function changePrintOf(file: FileDiff): string {
  const { status, previousPath, modeChange, patch, blobId } = file;
  const print =
    changePrints.get(file) ??
    hashOf(
      [
        status,
        previousPath,
        modeChange?.to,
        patch?.replace(/(^|\n)@@[^\n]*/g, '$1@@') ?? blobId?.slice(0, 7),
      ].join('\n'),
    );
  changePrints.set(file, print);
  return print;
}
