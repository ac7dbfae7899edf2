import type { Rule } from './rule';

/** A compiler's, type checker's or linter's error, which names a place in the source. */
export const DIAGNOSTIC_RULES: Rule[] = [
  // GCC, Clang, javac, swiftc, XCTest, xcbeautify
  {
    clue: 'rror',
    line: /^\S+\.(?:[ch](?:c|pp|xx)?|mm?|java|swift):\d+(?::\d+)?: (?:fatal )?error: /,
    cascade: 8,
  },
  { clue: '❌', line: /^❌ +\S+:\d+:\d+: / },
  // Zig, GHC, mypy, Pyright, tsc --pretty, ShellCheck, protoc, Dart, Android Lint
  { clue: 'rror', line: /^(?:Error: )?\S+\.\w+:\d+(?::\d+)?(?::| -) (?:fatal )?[Ee]rror\b/ },
  // tsc, MSVC, C# and F#, MSBuild, NuGet
  { clue: 'rror', line: /(?:^|: )(?:fatal )?error [A-Z]{1,8}\d{3,5} ?: / },
  // rustc, Clippy, cargo-deny, typos, Elixir
  { clue: 'rror', line: /^error\[E\d+\]: / },
  { clue: 'rror', line: /^error(?:\[[\w-]+\])?: (?!could not compile|aborting)/, next: /^(?:--> |┌─ |╭|│$)/ },
  // Maven's compiler and Checkstyle, sbt, Kotlin
  { clue: 'ERR', line: /^\[ERROR\] \S+\.\w+:(?:\[\d+|\d+:)/ },
  { clue: 'rror', line: /^\[error\] (?:\S+\.\w+:\d+:|-- .*Error: )/ },
  { clue: '.kt', line: /^e: \S+\.kts?:/ },
  // go build and vet, golangci-lint
  { clue: '.go:', line: /^(?:vet: )?\S+\.go:\d+:\d+: / },
  // Linkers, CMake, Meson, Autoconf, Bazel
  { clue: 'ndefined', line: /: undefined reference to |\berror: undefined symbol|^Undefined symbols for / },
  {
    clue: 'ld: ',
    line: /^(?:\S*\/)?ld: (?:cannot find |(?:library|framework) .*not found|.*multiple definition)/,
  },
  { clue: 'rror', line: /^CMake Error\b|^configure: error: / },
  { clue: 'ERR', line: /^\S*meson\.build:\d+:\d+: ERROR: |^ERROR: \S+:\d+:\d+: (?!.*failed: \(Exit)/ },
  // ESLint, Stylelint, XO, tsd, yamllint, markdownlint, Next.js, Biome, Oxlint
  { clue: 'rror', line: /^\d+:\d+ +(?:error|Error:|\[error\]) / },
  { clue: '✖', line: /^\d+:\d+ +✖ |^✖ +\d+:\d+ / },
  { clue: 'MD0', line: /^\S+\.md:\d+(?::\d+)? (?:error )?MD\d+\// },
  { clue: '━━', line: /^\S+ (?:lint\/\S+|format|parse|assist\/\S+|organizeImports) .*━$/, below: /^[×✖] / },
  { clue: '×', line: /^× [\w-]+\([\w/-]+\): / },
  // webpack, esbuild, Vite and Rollup, Next.js
  { clue: 'ERR', line: /^ERROR in \S|^\S+\.\w+:\d+:\d+: ERROR: |^[✘X] \[ERROR\] / },
  { clue: 'found', line: /^Module not found: / },
  { clue: 'rror', line: /^error during build:|^Build failed with \d+ errors?:|^Type error: / },
  // Ruff, Flake8, Pylint, RuboCop, Psalm, PHP, PHP_CodeSniffer, PHPStan
  { clue: '.py', line: /^\S+\.pyi?:\d+:\d+: [A-Z]{1,5}\d{3,4}\b/ },
  { clue: '-->', line: /^--> \S+\.pyi?:\d+:\d+$/, above: /^(?:[A-Z]{1,5}\d{3,4} |invalid-syntax)/ },
  { clue: '.rb', line: /^\S+:\d+:\d+: [CWEF]: / },
  { clue: 'ERR', line: /^ERROR: \w+ - \S+:\d+:\d+ - |^\d+ \| ERROR +\| / },
  { clue: 'rror', line: /^(?:PHP )?(?:Fatal|Parse) error: .+ in \S+(?: on line |:)\d+/ },
  { clue: '.php', line: /^Line {2,}\S+\.php\b/ },
  // Dart, Elixir, OCaml, LaTeX, Terraform, ShellCheck, actionlint, Sphinx
  { clue: 'rror', line: /^error [•-] .+\.dart:\d+/ },
  { clue: 'rror', line: /^\*\* \((?:Compile|Syntax|TokenMissing)Error\)|^! (?:LaTeX|Package \w+) Error: / },
  { clue: 'characters', line: /^File "\S+", lines? [\d-]+, characters /, below: /^Error\b/ },
  { clue: 'rror', line: /^│ Error: / },
  { clue: '.tf', line: /^on \S+\.tf line \d+/, above: /^Error: / },
  { clue: '^-', line: /^\^-*[-^] SC\d{4}\b/ },
  { clue: '.github/', line: /^\.github\/\S+:\d+:\d+: .+ \[[\w-]+\]$/ },
];

/** A formatter's or auditor's finding. The same lines can be mere warnings, so they rank below errors. */
export const FINDING_RULES: Rule[] = [
  // Prettier, Black and Ruff, isort, rustfmt, dart format, Spotless
  { clue: 'warn', line: /^\[warn\] (?:\S+\.\w+$|Code style issues)/ },
  { clue: 'reformat', line: /^[Ww]ould reformat:? \S/ },
  { clue: 'ERR', line: /^ERROR: \S+ Imports are incorrectly sorted/ },
  { clue: 'Diff in', line: /^Diff in \S+(?::\d+:| at line \d+:)/ },
  { clue: '.dart', line: /^Changed \S+\.dart$/ },
  { clue: 'violations', line: /The following files had format violations/ },
  // Dart's analyzer, Credo, Hadolint, Knip
  { clue: '.dart', line: /^(?:warning|info|lint) [•-] .+\.dart:\d+/ },
  { clue: '┃', line: /^┃ \[[CDFRW]\] / },
  { clue: 'Dockerfile', line: /^\S+:\d+ (?:DL|SC)\d{4} / },
  { clue: 'Unused', line: /^Unused (?:files|exports|exported types|\w*[Dd]ependencies) \(\d+\)/ },
  // Warnings that count as errors: ESLint, javac and Kotlin, Mix, Sphinx, MkDocs
  {
    clue: 'warn',
    line: /found too many warnings|warnings found and -Werror|failed due to warnings|^build finished with problems|warnings in strict mode/,
    above: /^\d+:\d+ +warning |\b(?:warning|WARNING): |^WARNING +- |^w: /,
  },
  // pre-commit, codespell, a check that generated files are committed
  { clue: 'ail', line: /\.{3}Failed$/, below: /^(?!- (?:hook id|exit code|duration))\S/ },
  { clue: '==>', line: /^\S+:\d+: \S+ ==> / },
  { clue: '+++ ', line: /^\+\+\+ \S/, next: /^@@ -\d/ },
  // Coverage gates and audits
  {
    clue: 'overage',
    line: /\bcoverage\b.*\b(?:not (?:been )?(?:met|reached)|does not meet|is below|less than)/i,
  },
  { clue: 'audit', line: /^# npm audit report/ },
  { clue: 'Vulnerability', line: /^Vulnerability #\d+: / },
  { clue: 'vulnerabilit', line: /^Found \d+ known vulnerabilit|^[1-9]\d* vulnerabilities found/ },
  { clue: 'GHSA', line: /^(?:low|moderate|high|critical): / },
  { clue: 'RUSTSEC', line: /^ID: +RUSTSEC-/, above: /^Crate: / },
  // Bandit, Checkov
  { clue: 'Issue', line: /^>> Issue: \[B\d+/ },
  { clue: 'FAIL', line: /^FAILED for resource: /, above: /^Check: / },
];
