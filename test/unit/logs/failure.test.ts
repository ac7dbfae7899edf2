import { describe, expect, it } from 'vitest';
import { CAUSE_LINES } from '@/lib/logs/cause';
import { locateFailure } from '@/lib/logs/failure';
import { EXIT, logOf, passing, runStep } from './log-text';
import { TOOL_OUTPUTS } from './tool-outputs';

const TYPE_ERROR = "src/zone.ts(4,7): error TS2304: Cannot find name 'ttl'.";

describe('the failure line', () => {
  it.each([
    EXIT,
    '##[error]The operation was canceled.',
    'Process completed with exit code 137.',
    '::error::no zone',
    '::error file=zone.ts,line=3::no zone',
    '  ❌  Failure - Main npm test',
    "exitcode '2': failure",
    "⚙️ [runner]: exitcode '1': failure",
    '⚙️ [runner]: RUN exit status 1',
    '⚙️ [runner]: context canceled',
    '\x1b[31m🏁  Job failed\x1b[0m',
  ])('is the first marker, such as %j', (marker) => {
    expect(locateFailure(logOf('building', marker, 'cleaning', EXIT)).failureLine).toBe(1);
  });

  it.each([
    'Process completed with exit code 0.',
    "exitcode '0': success",
    'echo "::error::no zone"',
    '\x1b[36;1m::error::in a here-document\x1b[0m',
    '^[[36;1m##[error]in a here-document^[[0m',
    '✓ finds "Process completed with exit code 1"',
    '✓ stops a job that exceeds the maximum run time',
    'error: this is only a word',
  ])('is not %j', (line) => {
    expect(locateFailure(logOf('building', line)).failureLine).toBeNull();
  });

  it.each<[string, (text: string) => string]>([
    ['CRLF', (text) => text.replaceAll('\n', '\r\n')],
    ['a byte order mark', (text) => `\uFEFF${text}`],
    ['no timestamps', (text) => text.replace(/^\S+Z /gm, '')],
    ['no last line break', (text) => text.trimEnd()],
  ])('is the same with %s', (_, rewrite) => {
    const text = rewrite(logOf(TYPE_ERROR, '10%\r100%', EXIT));
    expect(locateFailure(text)).toEqual({ failureLine: 2, causeLine: 0 });
  });

  it('is the last line of a failed step that has no marker', () => {
    const text = logOf('::error::survived', TYPE_ERROR, 'done', 'cleaning', '🏁  Job failed');
    const steps = [{ name: 'build', status: 'failure', firstLine: 1, lineCount: 2 } as const];
    expect(locateFailure(text, steps)).toEqual({ failureLine: 2, causeLine: 1 });
  });
});

describe('the likely cause', () => {
  it.each(Object.entries(TOOL_OUTPUTS))('is on the card for %s', (_, output) => {
    const lines = [
      ...runStep('make check'),
      'Error: a test printed this',
      ...passing(60),
      ...output.split('\n'),
    ];
    const wanted = lines.findIndex((line) => line.startsWith('»'));
    const { causeLine } = locateFailure(logOf(lines, EXIT).replace('»', ''));
    expect(causeLine).toBeLessThanOrEqual(wanted);
    expect(causeLine).toBeGreaterThan(wanted - CAUSE_LINES);
  });

  it('is looked for in the failed step alone', () => {
    const text = logOf(
      runStep('lint'),
      TYPE_ERROR,
      runStep('deploy'),
      'uploading',
      EXIT,
      runStep('x'),
      TYPE_ERROR,
    );
    expect(locateFailure(text).causeLine).toBeNull();
  });

  it("is found above a job's own group that is named like a step", () => {
    const text = logOf(
      runStep('check'),
      TYPE_ERROR,
      '##[group]Run cleanup',
      'removing',
      '##[endgroup]',
      EXIT,
    );
    expect(locateFailure(text).causeLine).toBe(4);
  });

  it('is found at the start of a very long step', () => {
    expect(locateFailure(logOf(TYPE_ERROR, passing(50_000), EXIT))).toEqual({
      failureLine: 50_001,
      causeLine: 0,
    });
  });

  it('is the marker when that says more than an exit code', () => {
    expect(locateFailure(logOf('checking', '##[error]The title needs a prefix.')).causeLine).toBe(1);
  });

  it.each([
    ['counts of nothing', ['0 errors, 0 failed', 'Failed: 0', EXIT]],
    [
      'a relayed exit code',
      ['make: *** [Makefile:2: all] Error 1', 'error Command failed with exit code 1.', EXIT],
    ],
    ['the echoed script', [...runStep('echo "A token is missing" && false'), EXIT]],
    ['a passing job that printed an exception', ['TypeError: expected by the test', ...passing(3)]],
    ['a passed test that is named after trouble', ['  ✓ rejects an invalid serial', EXIT]],
    ['a cancelled job', ['Error: retrying', '##[error]The operation was canceled.']],
    ["a linter's warning", ['zone.ts:4:7 lint/style/useConst ━━━━', '', '  ! Use const.', EXIT]],
    ['an empty log', []],
  ])('is absent for %s', (_, lines) => {
    expect(locateFailure(logOf(lines)).causeLine).toBeNull();
  });
});
