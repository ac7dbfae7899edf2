import { isBlank, isElement, takeMarker, textOf, type HtmlElement, type HtmlNode } from './elements';
import { flow, LINE_BREAK, type Inline, type ParagraphStyle } from './flow';
import { pictureOf, spansOf, styleWithin, videoLinkOf, type InlineStyle } from './inlines';
import { layOutTable, type TableCell } from './table';
import { ALERT_KINDS, block, type Align, type Block, type Span } from './tree';

type Style = InlineStyle & ParagraphStyle;
type Builder = (element: HtmlElement, style: Style) => Block[];

const ALERT_MARKER = new RegExp(`^\\[!(${ALERT_KINDS.join('|')})\\] *(?:\\n|$)`, 'i');
const TASK_MARKER = /^\[([ x])\](?:\s|$)/i;
const ALIGNS: Align[] = ['left', 'center', 'right'];

const wholeNumber = (written = '') => (/^\d{1,9}$/.test(written) ? Number(written) : 1);

function within(element: HtmlElement, outer: Style): Style {
  const { name, attributes } = element;
  const align = attributes.align ?? /text-align: *(\w+)/.exec(attributes.style ?? '')?.[1] ?? name;
  return {
    ...styleWithin(element, outer),
    heading: /^h\d$/.test(name) ? Number(name[1]) : outer.heading,
    align: ALIGNS.find((known) => known === align) ?? outer.align,
    isQuoted: outer.isQuoted,
  };
}

const group: Builder = ({ children }, style) => blocksOf(children, style);

const quote: Builder = ({ children }, style) => {
  const taken = takeMarker(children, ALERT_MARKER);
  const alert = ALERT_KINDS.find((kind) => kind === taken?.marker.toLowerCase()) ?? null;
  return [block('quote', { alert }, blocksOf(taken?.rest ?? children, { ...style, isQuoted: !alert }))];
};

const code: Builder = (element) => {
  const text = textOf(element);
  const inner = element.children.find((child) => isElement(child, 'code'));
  const language =
    element.attributes.lang ?? /language-([\w+#]+)/.exec(inner?.attributes.class ?? '')?.[1] ?? '';
  const content = text.replace(/\n$/, '');
  // An empty suggestion deletes its lines, while one blank line replaces them.
  if (language === 'suggestion') return [block('suggestion', { lines: text ? content.split('\n') : [] })];
  if (language === 'diff' || language === 'patch') return [block('patch', { text: content })];
  return [block('code', { text: inner ? content : content.replace(/^\n/, ''), language })];
};

const list: Builder = ({ name, attributes, children }, style) => {
  let next = wholeNumber(attributes.start);
  const items = children
    .filter((child) => !isBlank(child))
    .map((child) => {
      if (!isElement(child, 'li'))
        return block('item', { marker: '', isDone: null }, blocksOf([child], style));
      const task = takeMarker(child.children, TASK_MARKER);
      const fields = { marker: name === 'ol' ? `${next++}.` : '•', isDone: task && task.marker !== ' ' };
      return block('item', fields, blocksOf(task?.rest ?? child.children, style));
    });
  return [block('list', { markerLength: name === 'ol' ? `${next - 1}.`.length : 1 }, items)];
};

const isPlainText = (node: Block) => node.type === 'paragraph' && node.spans.every(({ link }) => !link);

function labelOf(blocks: Block[]): Span[] {
  return blocks.flatMap((node, index) => {
    const space = index > 0 ? [{ text: ' ', marks: [] }] : [];
    if (node.type === 'paragraph')
      return [...space, ...node.spans.map(({ text, marks }) => ({ text, marks }))];
    return [
      ...space,
      ...(node.type === 'picture' ? [{ text: node.alt, marks: [] }] : labelOf(node.children)),
    ];
  });
}

const details: Builder = ({ attributes, children }, style) => {
  const summary = children.find((child) => isElement(child, 'summary'));
  const title = blocksOf(summary?.children ?? [], style);
  const content = blocksOf(
    children.filter((child) => child !== summary),
    style,
  );
  // The whole summary is one button, so any links and pictures in it are offered again inside.
  const repeated = title.every(isPlainText) ? [] : title;
  return [
    block('details', { summary: labelOf(title), isOpen: 'open' in attributes }, [...repeated, ...content]),
  ];
};

const table: Builder = ({ children }, outer) => {
  const style: Style = { ...outer, align: 'left' };
  const cellOf = (node: HtmlNode): TableCell => {
    const { colspan, rowspan } = isElement(node, 'td', 'th')
      ? node.attributes
      : ({} as HtmlElement['attributes']);
    return {
      content: blocksOf([node], style),
      isHeader: isElement(node, 'th'),
      columnSpan: wholeNumber(colspan),
      rowSpan: wholeNumber(rowspan),
    };
  };
  const rows: HtmlNode[][] = [[]];
  const caption: HtmlNode[] = [];
  const parts = children.flatMap((child) =>
    isElement(child, 'thead', 'tbody', 'tfoot') ? child.children : child,
  );
  for (const part of parts) {
    if (typeof part !== 'string' && part.name === 'tr')
      rows.push(
        part.children.filter((cell) => !isBlank(cell)),
        [],
      );
    else if (isElement(part, 'td', 'th')) rows[rows.length - 1]?.push(part);
    else caption.push(part);
  }
  const cells = rows.filter((row) => row.length > 0).map((row) => row.map(cellOf));
  return [...blocksOf(caption, style), ...(cells.length > 0 ? [layOutTable(cells)] : [])];
};

const GROUPS =
  'p div center section h1 h2 h3 h4 h5 h6 dl dt dd li summary figure figcaption caption tr td th';

const BUILDERS: Record<string, Builder | undefined> = {
  ...Object.fromEntries(GROUPS.split(' ').map((name) => [name, group])),
  blockquote: quote,
  pre: code,
  ul: list,
  ol: list,
  details,
  table,
  hr: () => [block('rule', {})],
};

export function blocksOf(nodes: HtmlNode[], style: Style): Block[] {
  const groups: Block[][] = [];
  let inlines: Inline[] = [];
  function endFlow() {
    if (inlines.length > 0) groups.push(flow(inlines, style));
    inlines = [];
  }

  function visit(node: HtmlNode, outer: Style) {
    if (typeof node === 'string') {
      if (inlines.length > 0 || !isBlank(node)) for (const span of spansOf(node, outer)) inlines.push(span);
      return;
    }
    const inner = within(node, outer);
    const build = BUILDERS[node.name];
    if (build) {
      endFlow();
      groups.push(build(node, inner));
      return;
    }
    if (node.name === 'br') inlines.push(LINE_BREAK);
    if (node.name === 'img') inlines.push(pictureOf(node, inner));
    if (node.name === 'video' || node.name === 'source') inlines.push(videoLinkOf(node, inner));
    for (const child of node.children) visit(child, inner);
  }

  for (const node of nodes) visit(node, style);
  endFlow();
  return groups.flat();
}
