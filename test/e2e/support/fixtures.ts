import { test as base, expect } from '@playwright/test';
import { startFakeHost, type RunningFakeHost } from '@/dev/fakes/serve';
import { hasGitea } from '@/dev/gitea/server';
import { startGitea, type RealGitea } from '@/dev/gitea/start';
import { App } from './app';
import { watchForProblems } from './guards';

interface TestFixtures {
  app: App;
  /** Empty fake hosts, started only for a test that names them. */
  github: RunningFakeHost;
  gitea: RunningFakeHost;
  forgejo: RunningFakeHost;
  /** Starts one more fake host, which is closed after the test. */
  startFake: typeof startFakeHost;
  /** Shared by a worker's tests, so each names its own repositories. Skips the test when `gitea` is missing. */
  realGitea: RealGitea;
  /** Must be empty when the test ends. A test that expects an entry asserts it and takes it out. */
  problems: string[];
}

export const test = base.extend<TestFixtures, { workerGitea: RealGitea | null }>({
  baseURL: process.env.WEB_APP_URL,
  app: ({ page, baseURL }, provide) => provide(new App(page, `${baseURL}`)),

  problems: [
    async ({ context }, provide) => {
      const problems = await watchForProblems(context);
      await provide(problems);
      await context.unrouteAll({ behavior: 'ignoreErrors' });
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async startFake({}, provide) {
    const started: RunningFakeHost[] = [];
    await provide(async (kind, options) => {
      const fake = await startFakeHost(kind, options);
      started.push(fake);
      return fake;
    });
    await Promise.all(started.map((fake) => fake.close()));
  },
  github: async ({ startFake }, provide) => provide(await startFake('github')),
  gitea: async ({ startFake }, provide) => provide(await startFake('gitea')),
  forgejo: async ({ startFake }, provide) => provide(await startFake('forgejo')),

  workerGitea: [
    // eslint-disable-next-line no-empty-pattern -- As above.
    async ({}, provide) => {
      const gitea = hasGitea ? await startGitea() : null;
      await provide(gitea);
      await gitea?.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  async realGitea({ workerGitea }, provide, testInfo) {
    if (workerGitea) await provide(workerGitea);
    else testInfo.skip(true, 'Needs gitea on PATH.');
  },
});

export { expect };
