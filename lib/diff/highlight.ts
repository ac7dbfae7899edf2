import { refractor } from 'refractor/core';
import type { ColorName } from '../theme/colors';
import { LANGUAGE_BY_NAME, type Language } from './languages';

/** A longer line is generated code. Colour would not make it readable, and grammars stall on it. */
const MAX_COLOURED_LINE = 500;

export interface Token {
  text: string;
  color: ColorName | null;
}

const KINDS: [ColorName | null, string][] = [
  ['code-comment', 'comment prolog doctype cdata shebang blockquote'],
  ['code-keyword', 'keyword tag selector rule important directive title annotation decorator instruction'],
  ['code-string', 'string char regex attr-value url code-snippet scalar'],
  ['code-number', 'number boolean constant symbol null datetime entity'],
  ['accent', 'class-name builtin attr-name property key'],
  [null, 'interpolation script plain-text'],
];
const COLORS = new Map(
  KINDS.flatMap(([color, kinds]) => kinds.split(' ').map((kind) => [kind, color] as const)),
);

export function languageOf(path: string): Language | undefined {
  const parts = path
    .slice(path.lastIndexOf('/') + 1)
    .toLowerCase()
    .split('.');
  // Variants are named like `Dockerfile.release`.
  return LANGUAGE_BY_NAME.get(parts[0] === 'dockerfile' ? 'docker' : (parts.pop() ?? ''));
}

export const colourablePart = (line: string): string => (line.length > MAX_COLOURED_LINE ? '' : line);

type Nodes = ReturnType<typeof refractor.highlight>['children'];

function collect(nodes: Nodes, color: Token['color'], lines: Token[][]): void {
  for (const node of nodes) {
    if (node.type === 'element') {
      const kind = (node.properties.className as string[]).find((name) => COLORS.has(name));
      collect(node.children, kind ? (COLORS.get(kind) ?? null) : color, lines);
    } else if (node.type === 'text') {
      node.value.split('\n').forEach((text, index) => {
        if (index > 0) lines.push([]);
        const line = lines[lines.length - 1] ?? [];
        const last = line[line.length - 1];
        if (last?.color === color) last.text += text;
        else if (text) line.push({ text, color });
      });
    }
  }
}

/** The tokens of each line of `code`. Its cost grows with the text, so hand long text over in pieces. */
export function highlight(code: string, language: Language | undefined): Token[][] {
  const lines = code.split('\n');
  const tokens: Token[][] = [[]];
  if (language) {
    refractor.register(language.syntax);
    const tree = refractor.highlight(lines.map(colourablePart).join('\n'), language.syntax.displayName);
    collect(tree.children, null, tokens);
  }
  return lines.map((text, index) => {
    const line = tokens[index];
    // Whatever a grammar's hooks do, the reviewer sees the file's own text.
    return line?.map((token) => token.text).join('') === text ? line : [{ text, color: null }];
  });
}
