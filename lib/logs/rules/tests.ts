import type { Rule } from './rule';

const THROWN = /^(?:[\w$]+[.:\\]+)*\w*(?:Error|Exception|Failure|Failed\w*)\b(?: \[\w+\])?(?::|$| at )/;
const EXPECTED = /\b(?:expect|assert|error|exception|timed? ?out|must|should)|[a-z](?:Error|Exception)\b/i;
/** In TAP, the result that follows only repeats that one of its subtests failed. */
const END_OF_SUBTESTS = /^ +1\.\.\d+$/;
const ANY_TEXT = /[A-Za-z]{2}/;
const GO_REPORT = /^(?:\S+\.go:\d+: \S|Error: {2,}|panic: )/;

/** A test runner's report of one failed test. */
export const TEST_RULES: Rule[] = [
  // Jest
  { clue: '●', line: /^● (?!Console$|\S+\.service |.*(?:Warning:?|open handles?)$)\S/, below: ANY_TEXT },
  // Vitest
  { clue: 'FAIL', line: /^FAIL {1,3}\S.* (?:> \S|\[ \S+ \]$)/, below: THROWN },
  // Mocha, Cypress, Hardhat
  { clue: 'ail', line: /^[1-9]\d* failing\b/, below: THROWN },
  // Jasmine, RSpec, lab, Hspec
  { clue: 'ail', line: /^(?:Failures|Failed tests):$/, below: EXPECTED },
  { clue: 'ail', line: /^Failure\/Error:/ },
  // Playwright
  { clue: '›', line: /^\d+\) (?:\[.+\] › )?\S+:\d+:\d+ › /, below: EXPECTED },
  // node:test, TAP (tape, Bats, Test::More), AVA, Karma, Bun, Deno
  { clue: 'ail', line: /^✖ failing tests:/, below: THROWN },
  { clue: 'not ok', line: /^not ok \d+\b(?!.*# (?:TODO|SKIP))/, notAfter: END_OF_SUBTESTS, below: EXPECTED },
  { clue: 'ail', line: /^# +Failed test\b/ },
  { clue: 'ail', line: /^✘ \[fail\]: / },
  { clue: 'FAIL', line: /^(?:Chrome|Firefox|Safari|Headless)\b.*\) (?!.*Executed \d).+ FAILED$/ },
  { clue: 'rror', line: /^error: (?:expect\(|AssertionError: )/ },
  // pytest, unittest and Django, doctest
  { clue: 'E   ', line: /^E {3,}\S/, cascade: 3 },
  { clue: 'FAIL', line: /^FAIL: \w+ \([\w.]+\)/, below: THROWN },
  { clue: 'ERR', line: /^ERROR: [\w.]+ \([\w.]+\)/, below: THROWN },
  { clue: 'ail', line: /^Failed example:$/ },
  // go test, gotestsum, Testify, Ginkgo, the race detector
  { clue: 'FAIL', line: /^(?:---|===) FAIL: /, next: /^(?:\S+\.go:\d+:|panic: )/ },
  { clue: 'FAIL', line: /^--- FAIL: /, above: GO_REPORT },
  { clue: 'rror', line: /^Error: +\t/ },
  { clue: 'FAIL', line: /^\[FAILED\] (?!in \[)/ },
  { clue: 'panic', line: /^panic: test timed out / },
  { clue: 'RACE', line: /^WARNING: DATA RACE/ },
  // cargo test, nextest
  { clue: 'stdout', line: /^---- .+ stdout ----$/, below: /panicked at|^Error: / },
  { clue: 'FAIL', line: /^(?:TRY \d+ )?FAIL \[ *[\d.]+s\] /, below: /panicked at|^Error: / },
  // Maven Surefire, Gradle, ScalaTest, MUnit, clojure.test
  { clue: 'ERR', line: /^\[ERROR\] (?:Failures|Errors):$/ },
  { clue: '<<<', line: /^(?!.*Tests run:).+<<< (?:FAILURE|ERROR)!/ },
  { clue: 'FAIL', line: /^(?!> Task)\S.* > .+ FAILED$/ },
  { clue: 'FAIL', line: /\*\*\* FAILED \*\*\*|^FAIL in \(/ },
  { clue: '==> X', line: /^==> X / },
  // dotnet test
  { clue: 'ail', line: /^Failed \S.* \[[^\]]+s\]$/, below: /^Error Message:/ },
  { clue: 'ail', line: /^failed \S.* \((?:\d+m?s ?)+\)$/ },
  // PHPUnit, Pest, Minitest, ExUnit
  { clue: 'There w', line: /^There (?:was|were) \d+ (?:failure|error)s?:$/, below: /^(?!\d+\) )\S/ },
  { clue: 'FAIL', line: /^FAILED {2}\S+ > / },
  { clue: 'ail', line: /^(?:\d+\) )?Failure:$/ },
  { clue: 'rror', line: /^(?:\d+\) )?Error:$/, next: /^\S.*#test_/ },
  { clue: 'Test)', line: /^\d+\) (?:test|doctest|property) .+ \([\w.]+\)$/ },
  // GoogleTest, Catch2, doctest, Boost.Test, Unity
  { clue: 'ail', line: /^\S+:\d+: Failure$/ },
  { clue: 'FAIL', line: /^\S+[:(]\d+\)?:(?: FAILED:$|\w+:FAIL)/ },
  { clue: 'ERR', line: /^\S+[:(]\d+\)?: (?:FATAL )?ERROR: / },
  // xcbeautify, Swift Testing, Dart and Flutter, Julia, testthat
  { clue: 'XCT', line: /^[✖✗] \w+, XCT/ },
  { clue: 'issue', line: /^✘ Test .+ recorded an issue/ },
  { clue: '[E]', line: /^\d\d:\d\d \+\d+.* \[E\]$/ },
  { clue: 'EXCEPTION', line: /^══╡ EXCEPTION CAUGHT BY / },
  { clue: 'ail', line: /\bTest Failed at \S+:\d+|^── Failure \(/ },
];
