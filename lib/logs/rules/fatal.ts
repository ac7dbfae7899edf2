import type { Rule } from './rule';

/** How programs and scripts word a complaint. A count such as "0 errors" is none. */
export const TROUBLE =
  /(?:^|[^\d\s] +|[[(])(?:error|failed|invalid|missing|unable|cannot|can't|could not|couldn't|no such|not (?:found|set|allowed|installed|supported|valid|accessible|authorized)|unexpected|unknown|unrecognized|unsupported|unauthorized|forbidden|denied|refused|timed out|exceed(?:s|ed)|mismatch|does(?: not|n't) (?:match|exist)|already exists|is required|out of date|outdated|not up.to.date|must|please (?:run|update|commit))(?![\w/=-]|\.\w|:? +\d)/i;

/** The message with which a program or package manager gives up. */
export const FATAL_RULES: Rule[] = [
  // An uncaught exception in Python, JavaScript, the JVM, .NET, Ruby, Elixir, PHP or Perl
  { clue: 'rror', line: /^(?:Uncaught |Caused by: )?(?!\S*CalledProcess)[\w.$:]+Error(?: \[\w+\])?: \S/ },
  {
    clue: 'rror',
    line: /^Error(?: \[\w+\]: |: (?:Cannot find |E[A-Z]{3,}\b|\w+ E[A-Z]{3,}\b))|^AssertionError$/,
  },
  {
    clue: 'xception',
    line: /^(?:Exception in thread |Unhandled exception|(?:Caused by: )?[\w.$]*Exception: \S)/,
  },
  { clue: 'rror', line: /^\S+:\d+:in .+ \([\w:]+Error\)$/ },
  { clue: 'Traceback', line: /^Traceback \(most recent/, below: /^(?!subprocess)(?:\w+\.)+[A-Z]\w+: / },
  { clue: '::', line: /^(?:[A-Z]\w+::)+[A-Z]\w+: \S/, next: /:\d+:in / },
  { clue: 'aborted!', line: /^\S*(?:rake|rails) aborted!$/, next: /^(?!Command failed)\S/ },
  { clue: '** (', line: /^\*\* \((?:[\w.]+Error|Mix|exit|EXIT)\b/ },
  { clue: '.php', line: /^In \S+\.php line \d+:$/ },
  { clue: ' line ', line: /^[^#].* at \S+\.(?:p[lm]|t) line \d+\.$/ },
  // A tool that could not start
  { clue: 'ESLint', line: /^ESLint: \d+\.\d/ },
  { clue: 'python', line: /^\S*python[\d.]*(?:\.exe)?: (?:No module named|can't open file) / },
  { clue: 'No ', line: /^No (?:tests?(?: files)? found|files matching the pattern)/ },
  // Crashes in Go, Rust and C
  { clue: 'panic', line: /^panic: |^thread '.+ panicked at / },
  { clue: 'Sanitizer', line: /(?:ERROR|WARNING): \w+Sanitizer: / },
  { clue: 'ail', line: /\bAssertion .+ failed\.$|^Assertion failed: / },
  { clue: 'fault', line: /\bSegmentation fault\b/ },
  // npm, Yarn, pnpm
  { clue: 'npm', line: /^npm (?:ERR!|error) (?:code E(?!LIFECYCLE)[A-Z\d]+|Missing script: )/ },
  { clue: 'rror', line: /^error (?:Your lockfile needs|An unexpected error|Couldn't find|\S+: The engine)/ },
  { clue: 'YN00', line: /^➤ YN00(?:01|09|16|18|28|35|82): / },
  { clue: 'ERR', line: /^\W*ERR_PNPM_(?!RECURSIVE)/ },
  // pip, uv, Poetry, conda
  { clue: 'ERR', line: /^ERROR: (?:Could not (?:find|open|install)|Cannot install|No matching|Package ')/ },
  { clue: '×', line: /^× (?:No solution found|Failed to (?:build|download))/ },
  { clue: 'ail', line: /\bversion solving (?:has )?failed/ },
  { clue: '.toml', line: /^pyproject\.toml changed significantly/ },
  // Cargo, Go modules, Bundler, Composer, CocoaPods, apt, apk
  { clue: 'rror', line: /^error: (?:failed to (?:select|parse|get|load)|no matching package|the lock file)/ },
  { clue: 'found', line: /^The system library .+ was not found/ },
  {
    clue: 'go: ',
    line: /^go: .*(?:missing go\.sum|updates to go\.mod|unknown revision|requires go|invalid version)/,
  },
  { clue: 'not find', line: /^(?:Could not find (?:gem|compatible)|Bundler could not find) / },
  { clue: 'Your ', line: /^Your (?:Ruby version is|bundle only supports|bundle is locked) / },
  { clue: 'Problem', line: /^Problem 1$/ },
  { clue: '[!]', line: /^\[!\] (?:CocoaPods could not|Unable to)/ },
  { clue: 'E: ', line: /^E: (?:Unable to locate|Failed to fetch|Package '|Version '|The repository)/ },
  { clue: 'ERR', line: /^ERROR: unable to select packages/ },
  // Git and Docker
  { clue: 'CONFLICT', line: /^CONFLICT \(/ },
  { clue: 'rejected]', line: /^! \[(?:remote )?rejected\] / },
  { clue: 'remote:', line: /^remote: (?:error|GitLab|Gitea|Forgejo): / },
  { clue: 'rror', line: /^(?:docker: )?Error response from daemon: / },
  { clue: 'ail', line: /\bfailed to solve: (?!.*did not complete successfully)/ },
  // Downloads and deployments
  { clue: 'curl: ', line: /^curl: \(\d+\) / },
  { clue: 'wget: ', line: /^wget: (?:server returned|unable to|bad address|can't)/ },
  { clue: 'ERR', line: /\bERROR [45]\d\d: / },
  { clue: 'denied', line: /: Permission denied \(publickey|^denied: |^remote: Permission to .+ denied/ },
  { clue: 'rror', line: /^An error occurred \(\w+\) when calling |^Error from server\b/ },
  { clue: 'FAIL', line: /^fatal: \[.+\]: FAILED! |^Error: (?:UPGRADE|INSTALLATION) FAILED: / },
  // The shell and the machine
  { clue: 'found', line: /: command not found$|^\S*sh: (?:line )?\d+: \S+ not found$/ },
  { clue: 'sh: ', line: /^\S*sh: (?:-c: )?(?:line )?\d+: (?!warning|.* Terminated)/ },
  { clue: 'recognized', line: /' is not recognized as / },
  { clue: 'No ', line: /^\S+: line \d+: .+: No such file|\bNo space left on device|\*\*\* No rule to make/ },
  { clue: 'denied', line: /^\S+: .+: Permission denied$/ },
  { clue: 'memory', line: /^FATAL ERROR: .+ out of memory/ },
];

/** A build tool's account of a failed task. What the task itself printed is a better cause. */
export const SUMMARY_RULES: Rule[] = [
  // Docker's BuildKit, which repeats the end of the failed command's output
  { clue: 'RUN ', line: /^> \[.+\] RUN .*:$/, below: TROUBLE },
  // Cargo, which repeats a build script's output
  { clue: 'rror', line: /^error: failed to run custom build command/, below: /^--- stderr/ },
  // Gradle, Maven, pytest, CTest, Sphinx
  {
    clue: 'wrong',
    line: /^\* What went wrong:/,
    below:
      /^(?!(?:> )?(?:Execution failed for|An? [\w ]+ occurred|Could not (?:resolve all|determine the dep)))\S/,
  },
  { clue: 'ERR', line: /^\[ERROR\] Failed to execute goal / },
  { clue: 'FAIL', line: /^FAILED \S+::\S/ },
  { clue: '***', line: /^\d+\/\d+ +Test +#\d+: .+\*\*\*(?:Failed|Timeout|Exception)/ },
  { clue: 'rror', line: /^Warning, treated as error:/ },
];

/** Any program's own word for trouble, and any linter's `file:line: remark`. */
export const GENERIC_RULES: Rule[] = [
  { clue: 'rror', line: /^(?:\S+: )?\[?[Ee]rror\]?[: ] *\S/ },
  { clue: 'ERR', line: /^(?:\S+ +){0,3}\[?ERROR\]?[: ] *\S/ },
  { clue: 'fatal', line: /^fatal(?: error)?: / },
  { clue: 'FATAL', line: /\bFATAL\b/ },
  { clue: 'FAIL', line: /^\[?FAIL(?:ED|URE)?\b\]?[: ] *\S/ },
  { clue: 'ail', line: /^(?:\S+: )?[Ff]ailed to \w/ },
  { clue: 'not ', line: /^(?:\S+: )?(?:[Cc]ould not|[Cc]annot) \w/ },
  { clue: 'No ', line: /: No such file or directory$/ },
  { clue: 'Killed', line: /^Killed$|^\S+: line \d+: +\d+ Killed\b/ },
  { clue: '❌', line: /^❌ *\S/ },
  { clue: '✖', line: /^✖ \S/ },
  { clue: '✗', line: /^✗ \S/ },
  { clue: ':', line: /^\S+\.[a-z]+:\d+(?::\d+:?|:)\s+(?!warn|note|info|lint\/|in |\w*Warning)\S+\s+\S/i },
];

/** Lines that report a success, only warn, or pass on the failure of something else, and so are never the cause. */
export const RELAYED_FAILURES: RegExp[] = [
  /\b(?:exit(?:ed)?(?: with)?(?: error| exit| non-zero)? ?(?:code|status)|non-zero (?:exit|code)|exited (?:\(|with )\d)/i,
  /\b(?:ELIFECYCLE|[Cc]ommand failed|Lifecycle script|run failed|Task failed|subcommand failed|could not compile)\b/,
  /^(?:\S+ )?(?:build|job|tests?) fail(?:ed|ure)\b|\bsee (?:the )?(?:console output|logs?|above)\b/i,
  /^npm (?:ERR!|error) (?!code E|Missing script)|^\S*make\S*: \*\*\* \[|^(?:npm )?warn|^##\[(?:group|warning)\]/i,
  /^FAIL\s+\S+\s+(?:[\d.]+s|\[\w+ failed\])$|^FAILURE: Build failed/,
  /^The following build commands failed|^note: This error originates|^error: subprocess-exited/,
  /^(?:[✓✔✅]|PASS|ok )|\b0 errors\b|[Cc]ache (?:is )?not found/,
  /^❌\s+Failure - |\[runner\]: |^The operation was canceled|\bdid not complete successfully/,
  /^\[ERROR\] (?:-> \[Help|\[Help|To see the full|Re-run Maven|For more information|After correcting| *mvn )/,
];
