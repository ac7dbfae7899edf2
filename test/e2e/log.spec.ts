import type { Page } from '@playwright/test';
import type { RunningFakeHost } from '@/dev/fakes/serve';
import { startLogStack } from '../server/support/log-stack';
import { EXIT, passing, runStep } from '../unit/logs/log-text';
import type { App } from './support/app';
import { expect, test } from './support/fixtures';

const CAUSE = [
  '  ● zones › resolves the mail host',
  '',
  '    Expected: "mail.home.example."',
  '    Received: undefined',
  '      at test/zones.test.ts:18:19',
];
const EXIT_TEXT = 'Process completed with exit code 1.';
const NEEDS_PROXY = 'Log needs the self-hosted proxy; see setup docs.';
const FAILED_TESTS = [
  'Runner version 2',
  ...runStep('npm ci'),
  'added 12 packages',
  ...runStep('npm test'),
  ...passing(300),
  ...CAUSE,
  ...passing(495),
  EXIT,
  'Post job cleanup.',
  ...passing(100),
];

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const logLine = (page: Page, text: string | RegExp) =>
  page.getByRole('region', { name: 'Log', exact: true }).getByText(text, { exact: true });

async function openLog(app: App, page: Page, host: RunningFakeHost, lines: string[]) {
  const pull = host.pull({});
  pull.check('unit', { state: 'failure', log: lines.join('\n') });
  await app.openPull(host, pull, 'Checks');
  await button(page, /unit.*, Failed/).tap();
}

test('acceptance 10: a failing check opens its log at the failure line', async ({ app, page, github }) => {
  await openLog(app, page, github, FAILED_TESTS);
  await expect(logLine(page, EXIT_TEXT)).toBeInViewport({ ratio: 1 });
  await expect(logLine(page, 'PASS case 480')).toBeInViewport();
  await expect(button(page, 'Post job cleanup')).toHaveAttribute('aria-expanded', 'false');
  await app.screenshots('log');

  await button(page, 'Jump to top').tap();
  await button(page, 'Run npm ci').tap();
  await expect(logLine(page, 'added 12 packages')).toBeInViewport();
  await button(page, 'Failure').tap();
  await expect(logLine(page, EXIT_TEXT)).toBeInViewport({ ratio: 1 });
});

test('acceptance 11: Forgejo with no proxy says that the log needs one', async ({ app, page, forgejo }) => {
  await openLog(app, page, forgejo, FAILED_TESTS);
  await expect(page.getByText(NEEDS_PROXY, { exact: true })).toBeVisible();
  await app.screenshots('log-needs-proxy');
  await button(page, 'Setup steps').tap();
  await expect(page.getByRole('dialog')).toContainText('npm run log-helper');
  await app.screenshots('log-proxy-steps');
  await button(page, 'Dismiss').tap();
  await button(page, 'Open Settings').tap();
  await expect(button(page, /^Log proxy for /)).toBeVisible();
});

test('log 1: a cause 500 lines above the marker is on the card, and a tap goes there', async ({
  app,
  page,
  github,
}) => {
  await openLog(app, page, github, FAILED_TESTS);
  const card = button(page, /^Likely cause/);
  await expect(card).toContainText('Expected: "mail.home.example."');
  await expect(card).toContainText('Go to line 311');
  await expect(logLine(page, /resolves the mail host/)).not.toBeInViewport();
  await card.tap();
  await expect(logLine(page, /resolves the mail host/)).toBeInViewport({ ratio: 1 });
  await expect(logLine(page, /Received: undefined/)).toBeInViewport({ ratio: 1 });
});

test('log 2: a log without a marker opens at its last 50 lines', async ({ app, page, github }) => {
  await openLog(app, page, github, passing(1000));
  await expect(logLine(page, 'PASS case 950')).toBeInViewport({ ratio: 0.9 });
  await expect(logLine(page, 'PASS case 948')).not.toBeInViewport();
  await expect(button(page, /^Likely cause/)).toBeHidden();
});

test('log 3: search and Copy line work in a 200,000-line log', async ({ app, page, context, github }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const lines = [...passing(199_999), EXIT];
  lines[1234] = 'first \x1b[33mNeedle\x1b[0m here';
  lines[150_000] = 'second needle here';
  await openLog(app, page, github, lines);
  await expect(logLine(page, EXIT_TEXT)).toBeInViewport();

  await button(page, 'Search log').tap();
  await page.getByRole('textbox', { name: 'Search log' }).fill('needle here');
  await expect(page.getByText('Match 1 of 2')).toBeVisible();
  await expect(logLine(page, 'first Needle here')).toBeInViewport();
  await app.screenshots('log-search');
  await button(page, 'Copy line').tap();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('first Needle here');

  await button(page, 'Next match').tap();
  await expect(logLine(page, 'second needle here')).toBeInViewport();
  await logLine(page, 'PASS case 150001').tap();
  await button(page, 'Copy line').tap();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('PASS case 150001');
  expect(await logLine(page, /^PASS case/).count()).toBeLessThan(150);
});

const JOBS = {
  lint: [{ name: 'eslint', log: 'the log of lint' }],
  test: [
    { name: 'npm test', log: [...CAUSE, ...passing(200), "exitcode '1': failure"].join('\n'), failed: true },
    { name: 'upload', log: 'nothing to upload' },
  ],
};

test('log 4: a failed job on real Gitea opens through its API, where job and task ids differ', async ({
  app,
  page,
  realGitea,
}) => {
  await (await realGitea.repo('ibis/never-run', { jobs: JOBS })).pull({});
  await expect
    .poll(async () => (await realGitea.api('ibis', 'GET', '/repos/ibis/never-run/actions/jobs')).total_count)
    .toBe(2);
  const repo = await realGitea.repo('ibis/own-logs', { jobs: JOBS, private: true });
  const pull = await repo.pull({});
  await repo.runJobs();
  const isTest = ({ name }: { name: string }) => name === 'test';
  const job = (await realGitea.api('ibis', 'GET', '/repos/ibis/own-logs/actions/jobs')).jobs.find(isTest);
  const task = (await realGitea.api('ibis', 'GET', '/repos/ibis/own-logs/actions/tasks')).workflow_runs.find(
    isTest,
  );
  expect(job.id).not.toBe(task.id);

  const download = page.waitForRequest(`**/api/v1/repos/ibis/own-logs/actions/jobs/${job.id}/logs`);
  await app.openPull(realGitea, pull, 'Checks');
  await button(page, 'Open log').tap();
  await download;
  await expect(logLine(page, "exitcode '1': failure")).toBeInViewport();
  await expect(button(page, /^Likely cause/)).toContainText('resolves the mail host');
});

test('log 5: for a non-owner on a private repository, a failed job opens through the real proxy and helper', async ({
  app,
  page,
  realGitea,
}) => {
  const repo = await realGitea.repo('harbor/proxied-logs', { jobs: JOBS, private: true });
  const pull = await repo.pull({});
  await repo.runJobs();
  const stack = await startLogStack({
    databaseUrl: `sqlite:${realGitea.databasePath}`,
    logDirectory: realGitea.logDirectory,
  });
  const sentToProxy: string[] = [];
  page.on('request', (request) => {
    if (request.url().startsWith(stack.url))
      sentToProxy.push(request.url() + JSON.stringify(request.headers()));
  });
  try {
    await app.openPull(realGitea, pull, 'Checks');
    await button(page, 'Open log').tap();
    await expect(page.getByText(NEEDS_PROXY)).toBeVisible();
    await button(page, 'Open Settings').tap();
    await button(page, 'Log proxy for Gitea, Not set').tap();

    const tries = {
      '': 'Add the key after a #',
      '#wrong': 'The log proxy refused the key',
      [`#${stack.key}`]: 'The log proxy works',
    };
    for (const [key, answer] of Object.entries(tries)) {
      await page.getByRole('textbox', { name: 'Proxy address' }).fill(stack.url + key);
      await button(page, 'Test').tap();
      await expect(page.getByRole('dialog')).toContainText(answer);
    }
    await app.screenshots('log-proxy');
    await button(page, 'Save').tap();
    await expect(page.getByRole('dialog')).toBeHidden();
    expect(await app.keychain()).toMatchObject({ 'proxy.real-gitea': stack.key });

    await app.openPull(realGitea, pull, 'Checks');
    await expect(page.getByText('Failed in “npm test”')).toBeVisible();
    await button(page, 'Open log').tap();
    await expect(logLine(page, "exitcode '1': failure")).toBeInViewport();
    const stored = JSON.stringify(await app.storage());
    expect(stored).not.toContain(stack.key);
    expect(stored).not.toContain('resolves the mail host');
    expect(sentToProxy.join()).toContain(stack.key);
    expect(sentToProxy.join()).not.toContain(realGitea.token);
  } finally {
    await stack.stop();
  }
});

test('the failure stays in view below long wrapped lines on a small phone', async ({ app, page, github }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const long = passing(40).map((line) => `${line} ${'a-long-word-of-a-path '.repeat(6)}`);
  await openLog(app, page, github, [...runStep('npm test'), ...CAUSE, ...long, EXIT, ...long]);
  await expect(logLine(page, EXIT_TEXT)).toBeInViewport({ ratio: 1 });
  await app.screenshots('log-small');
});

test('a log steps between errors, unwraps, shows timestamps and the rest of a long line', async ({
  app,
  page,
  github,
}) => {
  const long = `${'word '.repeat(500)}THE END`;
  await openLog(app, page, github, ['##[error]No zone', ...passing(300), long, EXIT]);
  await expect(page.getByText('Error 1 of 2')).toBeVisible();
  await expect(logLine(page, /\d\d:\d\d:\d\d/)).toHaveCount(0);
  await button(page, 'Log options').tap();
  await page.getByRole('switch', { name: 'Show timestamps' }).tap();
  await expect(logLine(page, /^1 \d\d:\d\d:\d\d$/)).toBeVisible();

  await button(page, 'Next error').tap();
  await expect(logLine(page, EXIT_TEXT)).toBeInViewport();
  await page.getByRole('switch', { name: 'Wrap' }).tap();
  await expect.poll(async () => (await logLine(page, /^word word/).boundingBox())?.height).toBeLessThan(150);
  await app.screenshots('log-unwrapped');
  await expect(logLine(page, EXIT_TEXT)).toBeInViewport();
  await expect(page.getByText(/THE END/)).toHaveCount(0);
  await button(page, 'Show 507 more characters').tap();
  await expect(page.getByRole('dialog', { name: 'Line 302' })).toContainText('THE END');
});
