const TIMESTAMP = /^\uFEFF?(?:(\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d{1,9})?Z)(?: |$))?/;

// Colours, cursor moves, character sets and hyperlinks. Some tools write the escape character as `^[`.
const ESCAPES = /(?:\x1b|\^\[)\[[\d;:?]{0,40}[A-Za-z]|\x1b\(B|\x1b\][^\x07\x1b\n]{0,2000}(?:\x07|\x1b\\)/g;

/** GitHub's runner prints each step's script in this colour before it runs it. */
const ECHO_COLOUR = /^(?:\x1b|\^\[)\[36;1m/;

export interface RawLine {
  /** An ISO time, or null on a line that has none. */
  timestamp: string | null;
  /** What the job printed, with its escape codes. */
  content: string;
}

export function splitLine(raw: string): RawLine {
  let end = raw.length;
  while (raw[end - 1] === '\r') end--;
  const line = raw.slice(0, end);
  const [stamp = '', timestamp = null] = TIMESTAMP.exec(line) ?? [];
  // A progress bar redraws its line after a carriage return, and a terminal shows only the last drawing.
  return { timestamp, content: line.slice(Math.max(stamp.length, line.lastIndexOf('\r') + 1)) };
}

export const stripEscapes = (text: string): string =>
  text.includes('\x1b') || text.includes('^[') ? text.replace(ESCAPES, '') : text;

export const keepOnlyColours = (text: string): string =>
  text.replace(ESCAPES, (code) => (code.endsWith('m') ? code.replace('^[', '\x1b') : ''));

/** A line without its timestamp and colours. */
export const plainLine = (raw: string): string => stripEscapes(splitLine(raw).content);

export const isEchoedScript = (raw: string): boolean => ECHO_COLOUR.test(splitLine(raw).content);
