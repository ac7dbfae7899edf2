const QUOTED = /"(?:\\.|[^"\\\n])*"|'(?:\\.|[^'\\\n])*'/;
const REGEX_LITERAL = /[=(,:] ?\/(?![*/])(?:\\.|[^/\\\n])+\//;
const SLASH_COMMENTS = /\/\*|\/\/.*/;
const TRIPLE_QUOTES = /"""|'''/;

const anyOf = (...parts: RegExp[]) => new RegExp(parts.map(({ source }) => source).join('|'), 'g');

/** What opens a comment or string of several lines, and the one-line tokens in which that means nothing. */
const FAMILIES = {
  none: null,
  c: anyOf(SLASH_COMMENTS, QUOTED),
  css: anyOf(/\/\*/, QUOTED),
  go: anyOf(SLASH_COMMENTS, /`/, QUOTED),
  javascript: anyOf(SLASH_COMMENTS, /`/, QUOTED, REGEX_LITERAL),
  lua: anyOf(/(?:--)?\[\[|--.*/, QUOTED),
  markup: anyOf(/<!--|<script\b|<style\b/),
  python: anyOf(TRIPLE_QUOTES, /#.*/, QUOTED),
  sql: anyOf(/\/\*|--.*/, QUOTED),
  tripleQuoted: anyOf(SLASH_COMMENTS, TRIPLE_QUOTES, QUOTED),
};
export type Family = keyof typeof FAMILIES;

/** The text to put around a piece from the middle of a construct, so that it reads as a whole one. */
export type Enclosure = readonly [open: string, close: string];

const ENCLOSURES = new Map<string, Enclosure>([
  ['/*', ['/*', '*/']],
  ['`', ['`', '`']],
  ['"""', ['"""', '"""']],
  ["'''", ["'''", "'''"]],
  ['[[', ['[[', ']]']],
  ['--[[', ['--[[', ']]']],
  ['<!--', ['<!--', '-->']],
  ['<script', ['<script>', '</script>']],
  ['<style', ['<style>', '</style>']],
]);

/**
 * The construct that is still open after `code`. Prism keeps no state between calls, so this is what lets
 * a long file be coloured a few lines at a time.
 */
export function enclosureAfter(code: string, family: Family, before?: Enclosure): Enclosure | undefined {
  const pattern = FAMILIES[family];
  if (!pattern) return undefined;
  let enclosure = before;
  for (let at = 0; ; at = pattern.lastIndex) {
    if (enclosure) {
      const [, close] = enclosure;
      let end = code.indexOf(close, at);
      const hasEscapes = family === 'javascript' && close === '`';
      while (hasEscapes && code[end - 1] === '\\' && code[end - 2] !== '\\')
        end = code.indexOf(close, end + 1);
      if (end < 0) return enclosure;
      at = end + close.length;
    }
    pattern.lastIndex = at;
    const match = pattern.exec(code);
    if (!match) return undefined;
    enclosure = ENCLOSURES.get(match[0]);
  }
}

const LEADS_TO_A_STRING = /(?:[:=(,[{+\\]|\breturn)\s*[rbfu]*$/i;

/** A hunk often begins in the last lines of a doc comment or a docstring. Its stray end gives that away. */
export function enclosureBefore(code: string, family: Family): Enclosure | undefined {
  const first = /\/\*|\*\/|"""/.exec(code);
  if (
    !first ||
    first[0] === '/*' ||
    code
      .slice(first.index + first[0].length)
      .split('\n', 1)[0]
      ?.trim()
  )
    return undefined;
  if (first[0] === '*/') return enclosureAfter('/*', family);
  const isUnpaired = code.split('"""').length % 2 === 0;
  return isUnpaired && !LEADS_TO_A_STRING.test(code.slice(0, first.index))
    ? enclosureAfter('"""', family)
    : undefined;
}
