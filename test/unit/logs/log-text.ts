export const STAMP = '2027-03-04T05:06:07.0000000Z ';
export const EXIT = '##[error]Process completed with exit code 1.';

/** A log as hosts serve it. */
export const logOf = (...lines: (string | string[])[]) =>
  lines
    .flat()
    .map((line) => `${STAMP}${line}\n`)
    .join('');

/** The four lines with which GitHub's runner opens a step. */
export const runStep = (script: string) => [
  `##[group]Run ${script}`,
  `\x1b[36;1m${script}\x1b[0m`,
  'shell: /usr/bin/bash -e {0}',
  '##[endgroup]',
];

export const passing = (count: number) =>
  Array.from({ length: count }, (_, index) => `\x1b[32mPASS\x1b[0m case ${index}`);
