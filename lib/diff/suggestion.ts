import type { Pin } from './follow';

/** The lines that a suggestion would replace. Removed lines cannot be replaced. */
export function suggestionBaseOf({ range, lines }: Pin): string[] | undefined {
  if (range.side === 'old' || range.start?.side === 'old') return undefined;
  return lines.filter(({ sign }) => sign !== '-').map(({ text }) => text);
}

export function withSuggestion(body: string, lines: string[]): string {
  const code = lines.join('\n');
  let fence = '```';
  while (code.includes(fence)) fence += '`';
  return [body.trimEnd(), `${fence}suggestion\n${code}\n${fence}`].filter(Boolean).join('\n\n');
}
