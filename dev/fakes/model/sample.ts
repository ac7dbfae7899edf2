const retry = (tries: string, wait: string) => `import { send, sleep } from './transport';

export async function deliver(job: Job) {
  const tries = ${tries};
  for (let attempt = 0; attempt < tries; attempt++) {
    if (await send(job)) return 'sent';
    await sleep(${wait});
  }
  return 'failed';
}
`;

/** The change of a pull request that names no files of its own. */
export const SAMPLE = {
  before: {
    'src/retry.ts': retry('1', 'job.pause'),
    'src/schedule.ts': 'export const FIRST_PAUSE_MS = 1000;\n',
  },
  files: {
    'src/retry.ts': retry('job.maxTries ?? 5', 'job.pause * 2 ** attempt'),
    'src/schedule.ts': 'export const FIRST_PAUSE_MS = 500;\n',
    'test/retry.test.ts': `it('gives up in the end', async () => {
  expect(await deliver(unreachable)).toBe('failed');
});
`,
  },
};
