import { Parser } from 'htmlparser2';

export interface HtmlElement {
  name: string;
  attributes: Record<string, string | undefined>;
  children: HtmlNode[];
}
export type HtmlNode = HtmlElement | string;

export const MAX_LEVELS = 20;
const LEVELS = new Set(['blockquote', 'ul', 'ol', 'details', 'table']);
/** A level takes up to four elements (a table, its body, a row and a cell), and emphasis takes more. */
const MAX_OPEN_ELEMENTS = MAX_LEVELS * 5;

/** Null when the text is nested deeper than the limit. */
export function parseElements(html: string): HtmlNode[] | null {
  const root: HtmlElement = { name: '', attributes: {}, children: [] };
  const open = [root];
  const siblings = () => (open[open.length - 1] ?? root).children;
  let level = 0;
  let isTooDeep = false;

  const parser: Parser = new Parser({
    onopentag(name, attributes) {
      const element = { name, attributes, children: [] };
      siblings().push(element);
      open.push(element);
      if (LEVELS.has(name)) level++;
      if (level <= MAX_LEVELS && open.length <= MAX_OPEN_ELEMENTS) return;
      isTooDeep = true;
      parser.pause();
    },
    onclosetag() {
      if (LEVELS.has(open.pop()?.name ?? '')) level--;
    },
    ontext(text) {
      const nodes = siblings();
      const last = nodes[nodes.length - 1];
      if (typeof last === 'string') nodes[nodes.length - 1] = last + text;
      else nodes.push(text);
    },
  });
  parser.end(html);
  return isTooDeep ? null : root.children;
}

export const isElement = (node: HtmlNode | undefined, ...names: string[]): node is HtmlElement =>
  typeof node === 'object' && names.includes(node.name);

export const isBlank = (node: HtmlNode): boolean => typeof node === 'string' && node.trim() === '';

export function textOf(node: HtmlNode): string {
  if (typeof node === 'string') return node;
  return node.name === 'br' ? '\n' : node.children.map(textOf).join('');
}

/** Finds a marker such as `[x]` at the very start of some content, and gives the content without it. */
export function takeMarker(nodes: HtmlNode[], pattern: RegExp): { marker: string; rest: HtmlNode[] } | null {
  const index = nodes.findIndex((node) => !isBlank(node));
  const first = nodes[index];
  if (isElement(first, 'p')) {
    const inner = takeMarker(first.children, pattern);
    return inner && { ...inner, rest: [{ ...first, children: inner.rest }, ...nodes.slice(index + 1)] };
  }
  if (typeof first !== 'string') return null;
  const match = pattern.exec(first);
  return match && { marker: match[1] ?? '', rest: [first.slice(match[0].length), ...nodes.slice(index + 1)] };
}
