import { describe, expect, it } from 'vitest';
import { failedStepName, parseLog } from '@/lib/logs/document';
import { excerptOf } from '@/lib/logs/excerpt';
import { foldsOpenAtFirst, openingLine, reveal, visibleRows, type LogRow } from '@/lib/logs/rows';
import { createLogSearch } from '@/lib/logs/search';
import { markMatches, styleLine } from '@/lib/logs/styled-line';
import { EXIT, logOf, passing, runStep, STAMP } from './log-text';

const named = (rows: LogRow[]) => rows.map((row) => (typeof row === 'number' ? row : row.name));

describe('folds', () => {
  const log = parseLog(
    logOf(
      'Runner 2.3',
      runStep('npm ci'),
      'added 3',
      runStep('npm test'),
      passing(3),
      EXIT,
      'Post job cleanup.',
    ),
  );

  it('open only the failed step at first', () => {
    expect(failedStepName(log)).toBe('Run npm test');
    const rows = named(visibleRows(log, foldsOpenAtFirst(log)));
    expect(rows).toEqual([null, 'Run npm ci', 'Run npm test', 6, 10, 11, 12, 13, 'Post job cleanup']);
  });

  it('open around a line that is jumped to, and never show the end of a group', () => {
    const rows = named(visibleRows(log, reveal(log, new Set(), 3)));
    expect(rows).toEqual([null, 'Run npm ci', 1, 2, 3, 5, 'Run npm test', 'Post job cleanup']);
  });

  it("follow the host's record of the steps where there is one", () => {
    const { steps } = parseLog(logOf(passing(5)), [
      { name: 'test', status: 'failure', firstLine: 1, lineCount: 3 },
      { name: 'deploy', status: 'skipped', firstLine: 0, lineCount: 0 },
    ]);
    expect(steps).toEqual([
      { name: null, firstLine: 0, endLine: 1 },
      { name: 'test', firstLine: 1, endLine: 4 },
      { name: null, firstLine: 4, endLine: 5 },
    ]);
  });

  it('show the last 50 lines of a log with no marker', () => {
    const unmarked = parseLog(logOf('::group::tests', passing(99)));
    expect(openingLine(unmarked)).toBe(50);
    expect(visibleRows(unmarked, foldsOpenAtFirst(unmarked))).toHaveLength(100);
  });
});

describe('a drawn line', () => {
  const runsOf = (content: string) => styleLine(STAMP + content).runs.map(({ text, color }) => [text, color]);

  it.each([
    ['\x1b[32mok', 'success'],
    ['\x1b[1;91mok', 'danger'],
    ['^[[33mok^[[0m', 'pending'],
    ['\x1b[38;5;196mok', 'danger'],
    ['\x1b[38;2;20;60;250mok', 'accent'],
    ['\x1b[30m\x1b[41mok', 'danger'],
    ['\x1b[90mok', 'muted'],
    ['\x1b[2K\x1b[?25l\x1b]8;;https://example.test\x07ok\x1b]8;;\x07', null],
    ['10%\r50%\rok\r', null],
  ])('gives %j a colour of the theme', (content, color) => {
    expect(runsOf(content)).toEqual([['ok', color]]);
  });

  it("drops the runner's command, and keeps the place that it names", () => {
    expect(styleLine(`${STAMP}::error file=zone.ts,line=3::no zone`)).toEqual({
      time: '05:06:07',
      color: 'danger',
      runs: [{ text: 'zone.ts:3: no zone', color: null }],
    });
  });

  it('marks a match across colours', () => {
    const marked = markMatches(styleLine('İ \x1b[32mPASS\x1b[0m case').runs, 'ss c');
    expect(marked.filter(({ isMatch }) => isMatch).map(({ text }) => text)).toEqual(['SS', ' c']);
  });
});

describe('search', () => {
  const search = createLogSearch(parseLog(logOf(passing(4500), 'built in 2027', '##[endgroup]')));

  it.each([
    ['pass CASE 4321', [4321]],
    ['2027', [2027, 4500]],
    ['endgroup', []],
    ['.*', []],
    ['', []],
  ])('finds %j in what is shown', (query, lines) => {
    expect([...search(query)].flat()).toEqual(lines);
  });
});

describe('the excerpt', () => {
  const excerpt = (...lines: string[]) => excerptOf(parseLog(logOf(lines, EXIT)));

  it('skips blank lines and the shared indent, and stops before the marker', () => {
    expect(excerpt('  ● zones › mx', '', '    Expected: 1')).toEqual(['● zones › mx', '  Expected: 1']);
  });

  it('names the file of a lint error', () => {
    expect(excerpt('zone.js', '  1:1  warning  a', '  4:7  error  b')).toEqual([
      'zone.js',
      '  4:7  error  b',
    ]);
  });

  it('ends at the failure when there is no cause', () => {
    expect(excerpt('uploading')).toEqual(['uploading', 'Process completed with exit code 1.']);
  });
});
