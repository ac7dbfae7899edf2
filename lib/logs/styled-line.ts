import Anser from 'anser';
import type { ColorName } from '../theme/colors';
import { keepOnlyColours, splitLine } from './line';

export interface TextRun {
  text: string;
  /** Null for the line's own colour. */
  color: ColorName | null;
  isMatch?: boolean;
}

export interface StyledLine {
  /** HH:MM:SS in UTC, as the runner wrote it. */
  time: string | null;
  /** What the runner's command at the start of the line asks for. */
  color: ColorName;
  runs: TextRun[];
}

const COMMAND =
  /^(?:##)?\[(command)\]|^##\[(error|warning|notice|debug|group|section)\]|^::(error|warning|notice|debug|group)( .*?)?::/;

const COMMAND_COLORS: Record<string, ColorName> = {
  error: 'danger',
  warning: 'pending',
  command: 'accent',
  debug: 'muted',
};

/** By which of red, green and blue are strong. Only the theme's colours are readable on its grounds. */
const HUES: Record<string, ColorName> = {
  r: 'danger',
  g: 'success',
  b: 'accent',
  rg: 'pending',
  rb: 'code-keyword',
  gb: 'code-string',
};
const GREY_SPREAD = 40;

function colorOf({ fg, bg, decorations }: Anser.AnserJsonEntry): ColorName | null {
  // A badge such as FAIL has its colour in the background, which is not drawn.
  for (const rgb of [fg, bg].filter(Boolean)) {
    const channels = rgb.split(',').map(Number);
    const [low, high] = [Math.min(...channels), Math.max(...channels)];
    const strong = channels.map((value, index) => (value > (low + high) / 2 ? 'rgb'[index] : ''));
    if (high - low >= GREY_SPREAD) return HUES[strong.join('')] ?? null;
    if (!bg && high > 0 && high < 200) return 'muted';
  }
  return decorations?.includes('dim') ? 'muted' : null;
}

function placeOf(properties: string): string {
  const file = /\bfile=([^,]+)/.exec(properties)?.[1];
  const line = /\bline=(\d+)/.exec(properties)?.[1];
  return file ? `${file}${line ? `:${line}` : ''}: ` : '';
}

export function styleLine(raw: string): StyledLine {
  const { timestamp, content } = splitLine(raw);
  const [command = '', shell, github, act, properties = ''] = COMMAND.exec(content) ?? [];
  const text = placeOf(properties) + keepOnlyColours(content.slice(command.length));
  return {
    time: timestamp?.slice(11, 19) ?? null,
    color: COMMAND_COLORS[shell ?? github ?? act ?? ''] ?? 'ink',
    runs: text.includes('\x1b')
      ? Anser.ansiToJson(text, { remove_empty: true }).map((run) => ({
          text: run.content,
          color: colorOf(run),
        }))
      : [{ text, color: null }],
  };
}

export const textOf = (runs: TextRun[]): string => runs.map(({ text }) => text).join('');

export function sliceRuns(runs: TextRun[], start: number, end: number): TextRun[] {
  const sliced: TextRun[] = [];
  let offset = 0;
  for (const run of runs) {
    if (offset >= end) break;
    const text = run.text.slice(Math.max(0, start - offset), end - offset);
    if (text) sliced.push({ ...run, text });
    offset += run.text.length;
  }
  return sliced;
}

/** Lower case that keeps every character in its place, which `toLowerCase` does not for İ. */
export const foldCase = (text: string): string => text.replaceAll('İ', 'i').toLowerCase();

/** Splits the runs so that each occurrence of the query, in any case, has runs of its own. */
export function markMatches(runs: TextRun[], query: string): TextRun[] {
  if (query === '') return runs;
  const [text, needle] = [foldCase(textOf(runs)), foldCase(query)];
  const marked: TextRun[] = [];
  let done = 0;
  for (let at = text.indexOf(needle); at >= 0; at = text.indexOf(needle, done)) {
    marked.push(...sliceRuns(runs, done, at));
    done = at + needle.length;
    marked.push(...sliceRuns(runs, at, done).map((run) => ({ ...run, isMatch: true })));
  }
  return [...marked, ...sliceRuns(runs, done, text.length)];
}
