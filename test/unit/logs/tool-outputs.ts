/** Small outputs in each tool's format. `»` marks the line that the card must show. */
export const TOOL_OUTPUTS: Record<string, string> = {
  jest: `FAIL test/zones.test.ts
  ● Console
    console.log
  ● zones › resolves the mail host

»    expect(received).toBe(expected)
Tests: 1 failed, 20 passed`,
  vitest: ` FAIL  test/zones.test.ts > zones > resolves
 FAIL  test/zones.test.ts > zones > caches
 FAIL  test/zones.test.ts > zones > expires
 FAIL  test/zones.test.ts > zones > signs
 FAIL  test/zones.test.ts > zones > transfers
»TypeError: zone.lookup is not a function`,
  mocha: `  20 passing (2s)
  1 failing

  1) zones
       resolves the mail host:
»     AssertionError: expected 1 to equal 2`,
  playwright: `  1) [chromium] › login.spec.ts:4:1 › signs in ─────

»    Test timeout of 30000ms exceeded.
  1 failed`,
  'node:test': `not ok 1 - resolves
  ---
  duration_ms: 1.2
  location: 'zones.test.js:1:1'
  failureType: 'testCodeFailure'
»  error: '1 == 2'`,
  rspec: `Failures:

  1) Zone resolves the mail host
»     Failure/Error: expect(zone.mx).to eq("mail")
Failed examples:
rspec ./spec/zone_spec.rb:4 # Zone resolves the mail host`,
  minitest: `Failure:
ZoneTest#test_mx [test/zone_test.rb:4]:
»Expected: "mail"`,
  pytest: `>       assert zone.ttl == 60
»E       assert 30 == 60
E        +  where 30 = Zone().ttl
E
E         Full diff:
E         - 60
E         + 30
FAILED test_zone.py::test_ttl - assert 30 == 60`,
  unittest: `ERROR: test_ttl (tests.ZoneTest.test_ttl)
----------
Traceback (most recent call last):
  File "tests.py", line 4, in test_ttl
    zones["home"]
»KeyError: 'home'
FAILED (errors=1)`,
  'go test': `--- FAIL: TestZone (0.00s)
    --- FAIL: TestZone/mx (0.00s)
»        zone_test.go:12: got "", want "mail"
FAIL example.test/dns 0.004s`,
  'go test -v': `=== RUN   TestZone
»    zone_test.go:12: got "", want "mail"
--- FAIL: TestZone (0.00s)
=== RUN   TestCache
    cache_test.go:8: warming up
--- PASS: TestCache (0.00s)`,
  'cargo test': `---- zone::mx stdout ----

thread 'zone::mx' panicked at src/zone.rs:4:5:
»assertion \`left == right\` failed
error: test failed, to rerun pass \`--lib\``,
  nextest: `        FAIL [   0.004s] dns zone::mx
  stdout ───
    running 1 test
    test zone::mx ... FAILED
  stderr ───
»    thread 'zone::mx' panicked at src/zone.rs:4:5:
    no record
    note: run with RUST_BACKTRACE=1
     Summary [   0.1s] 9 tests run: 8 passed, 1 failed
        FAIL [   0.004s] dns zone::mx
error: test run failed`,
  surefire: `[ERROR] Tests run: 2, Failures: 1, Time elapsed: 0.1 s <<< FAILURE! -- in dns.ZoneTest
[ERROR] dns.ZoneTest.mx -- Time elapsed: 0.01 s <<< FAILURE!
»org.opentest4j.AssertionFailedError: expected: <1> but was: <2>
[ERROR] Failed to execute goal surefire:test on project dns: There are test failures.`,
  gradle: `ZoneTest > mx() FAILED
»    java.lang.IllegalStateException at ZoneTest.java:9
> Task :test FAILED
* What went wrong:
Execution failed for task ':test'.`,
  'dotnet test': `  Failed Dns.Tests.ZoneTests.Mx [12 ms]
  Error Message:
»   Assert.Equal() Failure`,
  phpunit: `There was 1 failure:

1) ZoneTest::testMx
»Failed asserting that false is true.`,
  exunit: `  1) test resolves the mail host (ZoneTest)
     test/zone_test.exs:4
»     Assertion with == failed`,
  googletest: `zone_test.cc:9: Failure
»Expected equality of these values:
[  FAILED  ] Zone.Mx (0 ms)`,
  flutter: `00:02 +3 -1: zones resolves the mail host [E]
»  Expected: <1>`,
  gcc: `»zone.c:3:1: error: unknown type name 'record'
    3 | record first;
      | ^~~~~~
zone.c:9:8: error: request for member 'ttl' in something not a structure
    9 |   first.ttl = 1;
      |        ^
zone.c:10:8: error: request for member 'name' in something not a structure
make: *** [Makefile:2: all] Error 1`,
  linker: `»zone.c:(.text+0xa): undefined reference to \`lookup'
collect2: error: ld returned 1 exit status`,
  tsc: `»src/zone.ts(4,7): error TS2322: Type 'string' is not assignable to type 'number'.`,
  msbuild: `»C:\\src\\Zone.cs(4,7): error CS0103: The name 'ttl' does not exist [C:\\src\\Dns.csproj]
Build FAILED.`,
  clippy: `»error: unused variable: \`ttl\`
 --> src/zone.rs:4:9
error: could not compile \`dns\` (lib) due to 1 previous error`,
  kotlin: `»e: file:///src/Zone.kt:4:9 Unresolved reference: ttl
* What went wrong:`,
  'go build': `# example.test/dns
»./zone.go:4:2: undefined: lookup`,
  mypy: `»zone.py:4: error: Incompatible return value type  [return-value]
Found 1 error in 1 file`,
  eslint: `/src/zone.js
  1:1  warning  Unexpected console statement  no-console
»  4:7  error    'ttl' is not defined          no-undef
✖ 2 problems (1 error, 1 warning)`,
  ruff: `»F401 [*] \`os\` imported but unused
 --> zone.py:1:8`,
  rubocop: `»lib/zone.rb:4:7: C: Style/StringLiterals: Prefer single-quoted strings.`,
  terraform: `╷
»│ Error: Unsupported argument`,
  webpack: `ERROR in ./src/zone.js 1:0-20
»Module not found: Error: Can't resolve './ttl'`,
  prettier: `Checking formatting...
»[warn] src/zone.ts
[warn] Code style issues found in the above file.`,
  coverage: `»Jest: "global" coverage threshold for lines (90%) not met: 71%`,
  'a missing module': `node:internal/modules/cjs/loader:1210
  throw err;
»Error: Cannot find module 'left-pad'
npm error Lifecycle script \`build\` failed with error:`,
  'a Python traceback': `Traceback (most recent call last):
  File "build.py", line 1, in <module>
»ModuleNotFoundError: No module named 'yaml'`,
  npm: `npm error code ERESOLVE
»npm error ERESOLVE unable to resolve dependency tree`,
  pnpm: `» ERR_PNPM_OUTDATED_LOCKFILE  Cannot install with "frozen-lockfile"`,
  pip: `»ERROR: Could not find a version that satisfies the requirement zones==9
ERROR: No matching distribution found for zones==9`,
  apt: `»E: Unable to locate package libzone-dev`,
  curl: `»curl: (22) The requested URL returned error: 404`,
  bash: `»/tmp/step.sh: line 1: zonecheck: command not found`,
  'an unset variable': `»/tmp/step.sh: line 1: ZONE: unbound variable`,
  'python -m': `»/usr/bin/python3: No module named pytest`,
  ctest: `1/1 Test #1: zones ............***Failed    0.01 sec
»ttl is 30, wanted 60

0% tests passed, 1 tests failed out of 1

The following tests FAILED:
Errors while running CTest`,
  'git diff --exit-code': `diff --git a/zones.json b/zones.json
index 1111111..2222222 100644
--- a/zones.json
+++ b/zones.json
@@ -1 +1 @@
-30
»+60`,
  'a compiler inside Docker': `»#9 4.210 src/zone.ts(4,7): error TS2304: Cannot find name 'ttl'.
#9 ERROR: process "/bin/sh -c npm run build" did not complete successfully: exit code: 2`,
  'an unknown tool inside Docker': `------
 > [build 3/4] RUN zonecheck:
0.101 reading home.zone
0.102 reading lab.zone
0.103 reading guest.zone
»0.104 guest.zone has an invalid serial
------
ERROR: failed to solve: process "/bin/sh -c zonecheck" did not complete successfully: exit code: 1`,
  turborepo: `»web:build: src/zone.ts(4,7): error TS2304: Cannot find name 'ttl'.
 ERROR  run failed: command  exited (2)`,
  testify: `--- FAIL: TestZone (0.00s)
    zone_test.go:12:
        \tError Trace:\tzone_test.go:12
        \t            \thelpers_test.go:30
»        \tError:      \tNot equal:`,
  'a minitest error': `Error:
ZoneTest#test_mx:
»Zone::Unsigned: sign it first`,
  elixir: `»    error: undefined variable "ttl"
    │
  4 │     ttl + 1`,
  'mix format': `»** (Mix) mix format failed due to --check-formatted.`,
  'flutter analyze': `Analyzing zones...
»   info • Unused import: 'dart:io' • lib/zone.dart:1:8 • unused_import
1 issue found. (ran in 2.0s)`,
  'terraform -no-color': `»Error: Unsupported argument

  on zones.tf line 4, in resource "dns_zone" "home":
   4:   tll = 60

Error: the plan was not made`,
  'eslint --max-warnings': `/src/zone.js
»  1:1  warning  Unexpected console statement  no-console

✖ 1 problem (0 errors, 1 warning)

ESLint found too many warnings (maximum: 0).`,
  "Apple's linker": `»ld: library 'zones' not found
clang: error: linker command failed with exit code 1 (use -v to see invocation)
** BUILD FAILED **

The following build commands failed:`,
  "Gradle's nested reasons": `* What went wrong:
Execution failed for task ':signZones'.
> A failure occurred while executing dns.SignAction
   > Could not resolve all files for configuration ':signer'.
»      > Could not find dns:signer:9.`,
  'a build script': `error: failed to run custom build command for \`dns v0.1.0\`

Caused by:
  --- stdout
  cargo:rerun-if-changed=zones
  --- stderr
»  zones/home.zone is empty`,
  'a Python exception of any name': `Traceback (most recent call last):
  File "manage.py", line 9, in <module>
    load_zones()
  File "zones.py", line 2, in load_zones
»dns.zone.NoSOA: the zone has no SOA record`,
  'a TAP suite': `    not ok 1 - resolves
      ---
»      error: '1 == 2'
      ...
    ok 2 - caches
    1..2
not ok 1 - zones
  ---
  error: '1 subtest failed'`,
  'a Ruby exception of any name': `»Zone::Unsigned: sign it first
/src/zone.rb:4:in 'serve'`,
  'git push': `»remote: error: main is protected
To git.example.test:home/zones.git
 ! [remote rejected] main -> main (pre-receive hook declined)`,
  rake: `rake aborted!
»Don't know how to build task 'zones'`,
  perl: `»Odd serial at lib/Zone.pm line 4.
Result: FAIL`,
  bandit: `»>> Issue: [B307:blacklist] Use of possibly insecure function.`,
  'cargo audit': `»Crate:     zones
Version:   0.1.0
Title:     Overflow in the serial
Date:      2027-01-01
ID:        RUSTSEC-2027-0001`,
  'an unknown linter': `»zones/home.zone:4:1: Serial went backwards (serial-order)
Checked 3 files`,
  "a project's own script": `Comparing the schema
»The generated client is out of date.
error Command failed with exit code 1.`,
};
