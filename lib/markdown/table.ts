import { block, textOfSpans, type Block, type BlockOf } from './tree';

export interface TableCell {
  content: Block[];
  isHeader: boolean;
  columnSpan: number;
  rowSpan: number;
}

type PlacedCell = Pick<TableCell, 'content' | 'isHeader'> & { from: number; to: number };

/** All in characters. Longer text wraps inside its cell. */
const WIDEST_CONTENT = 32;
const PADDING = 3;
const PICTURE_WIDTH = 19;
const INDENT = 3;

const MAX_COLUMN_SPAN = 20;
const MAX_ROW_SPAN = 100;

const largest = (numbers: number[]) => numbers.reduce((a, b) => Math.max(a, b), 0);
const clamp = (span: number, most: number) => Math.min(Math.max(span, 1), most);

/** Chinese, Japanese and Korean characters and symbols are about twice as wide as Latin ones. */
const widthOfText = (text: string) =>
  largest(text.split('\n').map((line) => line.replace(/[\u2190-\ud7af]/g, '..').length));

function widthOf(node: Block): number {
  const inner = node.children.map(widthOf);
  switch (node.type) {
    case 'paragraph':
      return widthOfText(textOfSpans(node.spans));
    case 'picture':
      return PICTURE_WIDTH;
    case 'strip':
      return inner.reduce((a, b) => a + b, 0);
    case 'item':
    case 'quote':
      return largest(inner) + INDENT;
    case 'list':
    case 'rule':
      return largest(inner);
    default:
      return WIDEST_CONTENT;
  }
}

/** Gives each cell its columns, leaving out those that a cell from a row above still covers. */
function place(rows: TableCell[][]): PlacedCell[][] {
  const coveredUntil: number[] = [];
  return rows.map((cells, row) => {
    let column = 0;
    return cells.map(({ content, isHeader, columnSpan, rowSpan }) => {
      while ((coveredUntil[column] ?? 0) > row) column++;
      const from = column;
      const to = from + clamp(columnSpan, MAX_COLUMN_SPAN);
      while (column < to) coveredUntil[column++] = row + clamp(rowSpan, MAX_ROW_SPAN);
      return { content, isHeader, from, to };
    });
  });
}

/** Where each column starts, and last where the table ends. */
function columnEdges(cells: PlacedCell[]): number[] {
  const widths: number[] = [];
  for (const { content, from, to } of cells) {
    const share = (Math.min(largest(content.map(widthOf)), WIDEST_CONTENT) + PADDING) / (to - from);
    for (let column = from; column < to; column++) widths[column] = Math.max(widths[column] ?? 0, share);
  }
  let edge = 0;
  return [0, ...widths.map((width) => (edge += Math.ceil(width)))];
}

/** React Native has no table layout, so columns are sized here, from their text. */
export function layOutTable(rows: TableCell[][]): BlockOf<'table'> {
  const placed = place(rows);
  const edges = columnEdges(placed.flat());
  const columnCount = edges.length - 1;
  const widthBetween = (from: number, to: number) => (edges[to] ?? 0) - (edges[from] ?? 0);
  const gap = (from: number, to: number) =>
    from < to ? [block('cell', { width: widthBetween(from, to), isHeader: false })] : [];

  const laidOut = placed.map((cells, row) =>
    block('row', { isFirst: row === 0 }, [
      ...cells.flatMap(({ content, isHeader, from, to }, index) => [
        ...gap(cells[index - 1]?.to ?? 0, from),
        block('cell', { width: widthBetween(from, to), isHeader }, content),
      ]),
      ...gap(cells[cells.length - 1]?.to ?? 0, columnCount),
    ]),
  );
  return block('table', { width: widthBetween(0, columnCount) }, laidOut);
}
