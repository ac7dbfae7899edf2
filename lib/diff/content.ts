import type { FileDiff } from '../model/diff';
import { diffTexts } from './compare';
import { countLines } from './patch';

export const MAX_LINES_UNASKED = 5000;
/** Git looks this far for a NUL, too. */
const BYTES_SNIFFED = 8000;
const BYTES_AT_ONCE = 8192;

const IMAGE_TYPES = new Map(
  Object.entries({
    png: 'png',
    jpg: 'jpeg',
    jpeg: 'jpeg',
    gif: 'gif',
    webp: 'webp',
    avif: 'avif',
    bmp: 'bmp',
    ico: 'x-icon',
  }),
);
const BINARY_NAME =
  /\.(zip|[tx]?gz|xz|7z|jar|aar|pdf|[ot]tf|woff2?|mp[34]|mov|wav|wasm|exe|dll|so|dylib|psd)$/i;

export const imageTypeOf = (path: string): string | undefined =>
  IMAGE_TYPES.get(/\.(\w+)$/.exec(path)?.[1]?.toLowerCase() ?? '');

/** Goes by the name where the host does not say, which saves fetching an archive to find out. */
export const isBinary = ({ content, path }: FileDiff): boolean =>
  content === 'binary' ||
  (content === 'omitted' && (BINARY_NAME.test(path) || imageTypeOf(path) !== undefined));

export const sizeOf = ({ patch, additions, deletions }: FileDiff): number =>
  patch ? countLines(patch) : additions + deletions;

export function dataUriOf(bytes: Uint8Array, path: string): string {
  let text = '';
  for (let at = 0; at < bytes.length; at += BYTES_AT_ONCE)
    text += String.fromCharCode(...bytes.subarray(at, at + BYTES_AT_ONCE));
  return `data:image/${imageTypeOf(path)};base64,${btoa(text)}`;
}

const textOf = (bytes: Uint8Array) => new TextDecoder('utf-8', { ignoreBOM: true }).decode(bytes);

export function linesOfFile(bytes: Uint8Array): string[] {
  const lines = textOf(bytes).split('\n');
  if (lines[lines.length - 1] === '') lines.pop();
  return lines;
}

/** A file whose patch the host left out, completed from its two sides. */
export async function completeFile(file: FileDiff, before: Uint8Array, after: Uint8Array): Promise<FileDiff> {
  if ([before, after].some((bytes) => bytes.subarray(0, BYTES_SNIFFED).includes(0)))
    return { ...file, content: 'binary' };
  const change = await diffTexts(textOf(before), textOf(after));
  return { ...file, ...change, content: change.patch ? 'text' : after.length > 0 ? 'unchanged' : 'empty' };
}

export function submoduleCommitsOf({ patch }: FileDiff): { from?: string; to?: string } {
  return {
    from: /\n-Subproject commit (\w{7})/.exec(patch ?? '')?.[1],
    to: /\n\+Subproject commit (\w{7})/.exec(patch ?? '')?.[1],
  };
}
