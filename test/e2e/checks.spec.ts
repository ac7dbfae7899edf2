import type { Page } from '@playwright/test';
import type { RunningFakeHost } from '@/dev/fakes/serve';
import { EXIT, runStep } from '../unit/logs/log-text';
import { expect, test } from './support/fixtures';

const LOG = [...runStep('npm test'), '● zones › resolves the mail host', '  Received: undefined', EXIT].join(
  '\n',
);

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const logRequests = ({ requests }: RunningFakeHost) => requests.filter(({ path }) => path.endsWith('/logs'));

function failingPull(host: RunningFakeHost) {
  const pull = host.pull({});
  pull.check('lint', { seconds: 21 });
  pull.check('unit', { state: 'failure', log: LOG, seconds: 102 });
  pull.check('types', {
    state: 'failure',
    log: LOG,
    summary: 'One type error',
    annotations: [{ path: 'src/zone.ts', line: 4, message: 'Cannot find name ttl' }],
  });
  return pull;
}

test('failed checks show summaries and annotations, and the first its excerpt', async ({
  app,
  page,
  github,
}) => {
  await app.openPull(github, failingPull(github), 'Checks');
  await expect(page.getByRole('heading', { name: '2 checks failed' })).toBeVisible();
  for (const text of ['Received: undefined', 'Failed in “Run npm test”', 'One type error', 'src/zone.ts:4']) {
    await expect(page.getByText(text)).toBeVisible();
  }
  await expect(button(page, 'unit, 1m 42s, Failed')).toBeVisible();
  expect(logRequests(github)).toHaveLength(1);
  await app.screenshots('checks');

  await button(page, 'Re-run failed jobs').tap();
  await expect(page.getByRole('heading', { name: '2 checks are running' })).toBeVisible();
});

test('on a metered network no log is downloaded before a tap', async ({ app, page, github }) => {
  await app.launch([github], { isMetered: true });
  await app.openPull(github, failingPull(github), 'Checks');
  await expect(page.getByText('Cannot find name ttl')).toBeVisible();
  expect(logRequests(github)).toEqual([]);
  await button(page, /^unit, /).tap();
  await expect(button(page, /^Likely cause/)).toBeVisible();
});

test("a running job's log opens by itself when the job ends", async ({ app, page, gitea }) => {
  await page.clock.install();
  const pull = gitea.pull({});
  const job = pull.check('unit', { state: 'running', log: LOG });
  await app.openPull(gitea, pull, 'Checks');
  await button(page, /unit.*, Running/).tap();
  await expect(page.getByText('This job is still running')).toBeVisible();
  job.state = 'failure';
  await page.clock.fastForward(10_000);
  await expect(button(page, /^Likely cause/)).toContainText('resolves the mail host');
});

test('each missing log has its own message, and Open in browser', async ({ app, page, github }) => {
  const pull = github.pull({});
  pull.check('old', { expired: true });
  pull.check('huge', {});
  pull.status('woodpecker', { url: 'https://ci.example/7' });
  await app.openPull(github, pull, 'Checks');
  const messages = { old: 'This log has expired', woodpecker: 'ran on another service', huge: 'up to 32 MB' };
  for (const [name, message] of Object.entries(messages)) {
    if (name === 'huge') github.fail({ kind: 'oversized' }, { match: '/logs' });
    await button(page, new RegExp(`^${name}, `)).tap();
    await expect(page.getByText(message)).toBeVisible();
    await expect(button(page, 'Open in browser')).toBeVisible();
    await button(page, 'Back').tap();
  }
});

test('without a token, a GitHub log asks for one', async ({ app, page, github }) => {
  await app.openPull(github.seed({}, null), failingPull(github), 'Checks');
  await expect(page.getByText('Cannot find name ttl')).toBeVisible();
  await expect(button(page, 'Re-run failed jobs')).toBeHidden();
  await button(page, /^unit, /).tap();
  await expect(page.getByText('Add a token to read logs')).toBeVisible();
});

test('a proxy that does not answer leaves its host online', async ({ app, page, forgejo, gitea: proxy }) => {
  await proxy.refuseConnections();
  await app.openPull(forgejo.seed({ logProxyUrl: proxy.baseUrl }), failingPull(forgejo), 'Checks');
  await button(page, /unit.*, Failed/).tap();
  await expect(page.getByText('The log proxy did not answer')).toBeVisible();
  await button(page, 'Back').tap();
  await expect(button(page, 'Approve')).toBeEnabled();
});
