import type { RepoRef } from '../model/host';

/** `#123` names an issue or a pull request, and only the host knows which. */
export interface Reference extends RepoRef {
  number: number;
}

export interface Link {
  url: string;
  reference?: Reference;
}

export type Mark = 'bold' | 'italic' | 'strike' | 'underline' | 'code' | 'small' | 'highlight' | 'mention';

/** A run of text in one style. Nested emphasis is flattened into these, so a paragraph is two views deep. */
export interface Span {
  text: string;
  marks: Mark[];
  link?: Link;
}

export type Align = 'left' | 'center' | 'right';

export const ALERT_KINDS = ['note', 'tip', 'important', 'warning', 'caution'] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

interface Fields {
  body: { limit: 'size' | 'depth' | null };
  /** `heading` is the level from 1 to 6, or 0 for ordinary text. */
  paragraph: { spans: Span[]; heading: number; align: Align; isQuoted: boolean };
  /** One line that holds pictures, and perhaps text between them. */
  strip: { align: Align };
  picture: { url: string; alt: string; width: number | null; height: number | null; link?: Link };
  code: { text: string; language: string };
  patch: { text: string };
  suggestion: { lines: string[] };
  quote: { alert: AlertKind | null };
  list: { markerLength: number };
  /** `isDone` is null unless the item is a task. */
  item: { marker: string; isDone: boolean | null };
  details: { summary: Span[]; isOpen: boolean };
  table: { width: number };
  row: { isFirst: boolean };
  /** Widths are in characters, padding included. */
  cell: { width: number; isHeader: boolean };
  rule: object;
}

export type BlockType = keyof Fields;

/** `type`, `key` and `children` are what react-native-markdown-display walks. */
export type BlockOf<Type extends BlockType> = { type: Type; key: string; children: Block[] } & Fields[Type];
export type Block = { [Type in BlockType]: BlockOf<Type> }[BlockType];

export const block = <Type extends BlockType>(
  type: Type,
  fields: Fields[Type],
  children: Block[] = [],
): BlockOf<Type> => ({ type, key: '', children, ...fields });

/** Keys each block by its place, so the same text gets the same keys whenever it is parsed. */
export function assignKeys(parent: Block): void {
  parent.children.forEach((child, index) => {
    child.key = `${parent.key}.${index}`;
    assignKeys(child);
  });
}

export const textOfSpans = (spans: Span[]): string => spans.map(({ text }) => text).join('');
