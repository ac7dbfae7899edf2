import { cycle, times } from './edits';

const paint = (code: number | string) => (text: string) => `\x1b[${code}m${text}\x1b[0m`;
const [red, green, dim] = [paint(31), paint(32), paint(2)];

const group = (title: string, lines: string[]) => [`##[group]${title}`, ...lines, '##[endgroup]'];

/** A job that checks the code out and runs one command. */
export function jobLog(command: string, output: string[], exitCode = 0): string {
  return [
    "Current runner version: '2.331.0'",
    ...group('Operating System', ['Ubuntu', '24.04.3', 'LTS']),
    ...group('Run actions/checkout@v5', ['with:', '  fetch-depth: 1', '  persist-credentials: false']),
    'Fetching the repository',
    'Checking out the ref',
    ...group(`Run ${command}`, [paint('36;1')(command), 'shell: /usr/bin/bash -e {0}']),
    ...output,
    ...(exitCode ? [`##[error]Process completed with exit code ${exitCode}.`] : []),
    'Post job cleanup.',
    '[command]/usr/bin/git version',
    'git version 2.52.0',
    'Cleaning up orphan processes',
  ].join('\n');
}

const DNS_SUITES = ['records', 'serial', 'transfer', 'cache', 'reverse', 'split', 'ttl', 'views'];
const RECORD_TYPES = ['A', 'AAAA', 'CNAME', 'MX', 'TXT', 'SRV', 'PTR'];

const passingSuite = (suite: string) => [
  `${green('PASS')} test/${suite}.test.ts`,
  ...times(
    80,
    (n) => `  ${green('✓')} ${dim(`keeps ${cycle(RECORD_TYPES, n)} record ${n + 1} (${2 + (n % 9)} ms)`)}`,
  ),
];

export const jestFailure = (): string =>
  jobLog(
    'npm test',
    [
      '> jest --coverage --verbose',
      '',
      ...DNS_SUITES.slice(0, 2).flatMap(passingSuite),
      `${red('FAIL')} test/zones.test.ts`,
      red('  ● zones › resolves the mail host'),
      '',
      '    expect(received).toBe(expected) // Object.is equality',
      '',
      `    Expected: ${green('"mail.home.example."')}`,
      `    Received: ${red('undefined')}`,
      '',
      dim('      at Object.<anonymous> (test/zones.test.ts:12:34)'),
      '',
      ...DNS_SUITES.slice(2).flatMap(passingSuite),
      '',
      'File         | % Lines | % Branch',
      ...DNS_SUITES.map(
        (suite, n) => `${`${suite}.ts`.padEnd(12)} |    ${98 - n}.${n} |     ${91 - n}.${9 - n}`,
      ),
      '',
      `Test Suites: ${red('1 failed')}, ${green('8 passed')}, 9 total`,
      `Tests:       ${red('1 failed')}, ${green('641 passed')}, 642 total`,
      'Time:        38.2 s',
    ],
    1,
  );

const CURRENCIES = ['EUR', 'USD', 'JPY', 'GBP', 'CHF', 'SEK', 'KWD'];

const passingGoTests = (name: string, count: number) =>
  times(count, (n) => `${name}/${cycle(CURRENCIES, n)}_${n}`).flatMap((test) => [
    `=== RUN   ${test}`,
    `--- PASS: ${test} (0.00s)`,
  ]);

export const goFailure = (): string =>
  jobLog(
    'go test -v ./...',
    [
      ...passingGoTests('TestParse', 40),
      '=== RUN   TestSplitRefund',
      '    split_test.go:14: parts of -100 add up to -99',
      '--- FAIL: TestSplitRefund (0.00s)',
      'FAIL',
      'FAIL\tharbor.example/ledger/money\t0.031s',
      ...passingGoTests('TestPostEntry', 160),
      'PASS',
      'ok  \tharbor.example/ledger/posting\t1.204s',
      'FAIL',
    ],
    1,
  );

export const cargoFailure = (): string =>
  jobLog(
    'cargo test',
    [
      `${green('   Compiling')} reader v2.8.0 (/workspace/tidepool/reader)`,
      `${red('error[E0308]')}: mismatched types`,
      ' --> src/layout/hyphenate.rs:6:20',
      '  |',
      '6 |     match language {',
      '  |           ^^^^^^^^ expected `&str`, found `Option<&str>`',
      '',
      `${red('error')}: could not compile \`reader\` (lib) due to 1 previous error`,
    ],
    101,
  );

const PYTEST_CASES = 200_000;
const FAILING_CASE = 141_207;

export const hugePytestFailure = (): string =>
  jobLog(
    'pytest -v',
    [
      '============================= test session starts ==============================',
      `collected ${PYTEST_CASES} items`,
      ...times(PYTEST_CASES, (n) => {
        const outcome = n === FAILING_CASE ? red('FAILED') : green('PASSED');
        return `tests/test_rates.py::test_lane[${n}] ${outcome} [${Math.floor((100 * n) / PYTEST_CASES)}%]`;
      }),
      '=================================== FAILURES ===================================',
      `______________________________ test_lane[${FAILING_CASE}] _______________________________`,
      '',
      '    def test_lane(lane):',
      '>       assert quote(lane).cents == lane.expected_cents',
      red('E       assert 18450 == 18540'),
      '',
      'tests/test_rates.py:22: AssertionError',
      '=========================== short test summary info ============================',
      `${red('FAILED')} tests/test_rates.py::test_lane[${FAILING_CASE}] - assert 18450 == 18540`,
      `================== 1 failed, ${PYTEST_CASES - 1} passed in 731.52s (0:12:11) ==================`,
    ],
    1,
  );
