import fc from 'fast-check';
import { expect, it } from 'vitest';
import { parseLog, rawLineOf } from '@/lib/logs/document';
import { excerptOf } from '@/lib/logs/excerpt';
import { foldsOpenAtFirst, visibleRows } from '@/lib/logs/rows';
import { createLogSearch } from '@/lib/logs/search';
import type { LogStep } from '@/lib/logs/source';
import { styleLine } from '@/lib/logs/styled-line';
import { EXIT, runStep, STAMP } from './log-text';
import { TOOL_OUTPUTS } from './tool-outputs';

const SYNTAX = [
  ...['\n', '\r', '\r\n', '\uFEFF', STAMP, '\x1b', '\x1b[', '\x1b[31m', '\x1b[38;5;', '\x1b]8;', '^[['],
  ...[EXIT, '::error ', '::error::', '::group::', '::endgroup::', '⭐ Run Main x', ...runStep('x')],
];
const TOOL_LINES = Object.values(TOOL_OUTPUTS).flatMap((output) => output.replace('»', '').split('\n'));

const piece = fc.oneof(
  fc.constantFrom(...SYNTAX),
  fc.constantFrom(...TOOL_LINES),
  fc.string({ unit: 'binary' }),
);
const line = fc.array(piece, { maxLength: 2 }).map((pieces) => pieces.join(''));
const text = fc.array(line, { maxLength: 40, size: 'max' }).map((lines) => lines.join('\n'));
const step = fc.record<LogStep>({
  name: fc.string(),
  status: fc.constantFrom('success', 'failure'),
  firstLine: fc.nat(50),
  lineCount: fc.nat(50),
});

it('any text and any record of steps give a log whose every line can be reached', () => {
  const holds = (written: string, steps: LogStep[]) => {
    const log = parseLog(written, steps);
    const lines = log.lineStarts.map((_, index) => index).filter((index) => !log.groupEnds.has(index));
    const unfolded = visibleRows(log, new Set([...log.steps, ...log.groups]));
    expect(unfolded.filter((row) => typeof row === 'number')).toEqual(lines);
    if (log.failureLine !== null) expect(visibleRows(log, foldsOpenAtFirst(log))).toContain(log.failureLine);
    expect(log.causeLine ?? -1).toBeLessThan(log.lineStarts.length);
    expect(lines).toEqual(expect.arrayContaining([...createLogSearch(log)('e')].flat()));
    for (const index of lines) styleLine(rawLineOf(log, index));
    excerptOf(log);
  };
  fc.assert(fc.property(text, fc.array(step, { maxLength: 3 }), holds), { seed: 4, numRuns: 1500 });
});

// Work that grew with the square of these would not end within the test's time limit.
it.each([...SYNTAX, ' ', 'a.', 'a:', 'error: ', 'FAIL > ', 'error\n', '● x\n', '::group::\n', `${EXIT}\n`])(
  'half a megabyte of %j does not stall',
  (repeated) => {
    const log = parseLog(`${repeated.repeat(500_000 / repeated.length)}\n${EXIT}`);
    styleLine(rawLineOf(log, 0));
    excerptOf(log);
    expect([...createLogSearch(log)('exit')].flat()).toContain(log.lineStarts.length - 1);
  },
);
