const MAX_LENGTH = 2000;
const SCHEME = /^([a-z][a-z\d+]*):\/\//i;
const SERVER = /^(\[[\da-f:.]+\]|[^\s\0-,./:-@[-^`{-\x7f]+(\.[^\s\0-,./:-@[-^`{-\x7f]+)*\.?)(:\d+)?$/i;

/** The pages that follow `/OWNER/REPO` on any kind of host, as alternatives of a pattern. */
export const REPO_PAGES =
  'pulls?|issues|tree|blob|blame|src|raw|commits?|compare|branches|tags|releases|packages|actions|wiki|activity|pulse|projects|labels|milestones|discussions|settings|forks|stars|graphs?|security';

/** A phone's `URL` leaves full-width dots and slashes alone, but its system maps them when it connects. */
const narrowed = (text: string) => text.normalize('NFKC').replaceAll('。', '.');

/** Drops what comes along when an address is copied from a message. Empty when it is too long to be one. */
export const unwrap = (typed: string): string =>
  typed.length > MAX_LENGTH
    ? ''
    : narrowed(typed)
        .replace(/[\u200b-\u200f\u2060\ufeff]/g, '')
        .trim()
        .replace(/^[<"'`]|[>"'`]$/g, '');

/** Also drops the punctuation of a sentence around it. Not for a text that ends in a key. */
export const tidy = (typed: string): string =>
  unwrap(typed).replace(/^[(“‘„«]{1,4}|[>)"'`”’“».,;!]{1,4}$/g, '');

/** The address in a pasted `git clone` command, past its options. Any other text stays as it is. */
export function withoutCloneCommand(text: string): string {
  const words = /^(?:git|gh repo) clone\s(.*)/.exec(text)?.[1]?.split(' ');
  return words?.find((word) => word.includes(':')) ?? words?.find((word) => word.includes('/')) ?? text;
}

/** Splits by hand, because `URL` would resolve `..` and hide it from the caller's checks. */
export function splitAddress(address: string): { scheme: string | null; segments: string[] } {
  const [path = ''] = address.replace(SCHEME, '').split(/[?#]/, 1);
  return {
    scheme: SCHEME.exec(address)?.[1]?.toLowerCase() ?? null,
    segments: path.split('/').filter(Boolean),
  };
}

/** `name[:port]` in its usual spelling, or null when the text is anything else, such as `user@name`. */
export function parseServer(text: string, scheme: string): string | null {
  if (!SERVER.test(text) || narrowed(text) !== text) return null;
  try {
    const { hostname, port } = new URL(`${scheme}://${text}`);
    return hostname.replace(/\.$/, '') + (port && `:${port}`);
  } catch {
    return null;
  }
}

/** An owner, a repository or one step of a sub-path. */
export const isName = (segment: string): boolean => /^[\w.~-]+$/.test(segment) && !/^\.\.?$/.test(segment);
