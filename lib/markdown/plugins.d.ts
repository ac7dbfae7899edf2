// The plugins' published types are written for markdown-it 14, and clash with version 15's own.
declare module 'markdown-it-emoji' {
  import type { MarkdownIt } from 'markdown-it';

  export function full(parser: MarkdownIt, options: { shortcuts: Record<string, string[]> }): void;
}

declare module 'markdown-it-footnote' {
  import type { MarkdownIt } from 'markdown-it';

  export default function footnote(parser: MarkdownIt): void;
}
