import { readFileSync } from 'node:fs';
import { ROOT, runTool } from '../build/project-copy';
import { makeCertificate } from '../server/support/certificate';
import { expect, test } from './support/fixtures';

const TITLE = 'Cap the retries';

test.use({ ignoreHTTPSErrors: true });

const linkTo = (address: string, { ref }: { ref: { owner: string; repo: string; number: number } }) =>
  `/pr/${address.replace(/^https?:\/\//, '')}/${ref.owner}/${ref.repo}/${ref.number}`;

test('push 4: a link opens a saved host’s pull request from a cold start', async ({
  app,
  page,
  startFake,
}) => {
  const publicUrl = 'https://git.example.org';
  const gitea = await startFake('gitea', { subPath: '/gitea', publicUrl });
  const pull = gitea.repo('harbor/vault', { private: true }).pull({ title: TITLE });
  for (const address of [gitea.baseUrl, publicUrl]) {
    await app.launch([gitea], { path: linkTo(address, pull) });
    await expect(page.getByRole('heading', { name: TITLE })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Approve' })).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).tap();
    await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
  }
});

for (const kind of ['forgejo', 'github'] as const) {
  test(`push 5: a link to an unsaved ${kind} host opens read-only when public, and asks to add the host when not`, async ({
    app,
    page,
    startFake,
  }) => {
    const host = await startFake(kind, { tls: makeCertificate() });
    const open = host.pull({ title: TITLE });
    const secret = host.repo('harbor/vault', { private: true }).pull({ title: 'Rotate the keys' });

    await app.launch([], { path: linkTo(host.baseUrl, open) });
    await expect(page.getByRole('heading', { name: TITLE })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Approve' })).toBeHidden();

    await app.restart({ path: linkTo(host.baseUrl, secret) });
    await expect(page.getByRole('heading', { name: 'Add this host to open' })).toBeVisible();
    expect(JSON.stringify(host.requests)).not.toContain(host.token);
    await app.screenshots('link-add-host');
    await page.getByRole('button', { name: 'Add this host' }).tap();
    await expect(page.getByRole('textbox', { name: 'Base URL' })).toHaveValue(host.baseUrl);
    await page.getByLabel('Access token (optional)').fill(host.token);
    await page.getByRole('button', { name: 'Save' }).tap();
    await expect(page.getByRole('heading', { name: 'Rotate the keys' })).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).tap();
    await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
  });
}

test('an unsaved host is never asked over plain HTTP, even when a push says so', async ({
  app,
  page,
  gitea,
}) => {
  const { ref } = gitea.pull({ title: TITLE });
  await app.launch([], { notifications: { launchedBy: { host: gitea.baseUrl, ...ref } } });
  await expect(page.getByRole('heading', { name: 'Add this host to open' })).toBeVisible();
  expect(gitea.requests).toEqual([]);
});

test('an unsaved host that does not answer can be tried again', async ({ app, page, startFake }) => {
  const host = await startFake('gitea', { tls: makeCertificate() });
  const path = linkTo(host.baseUrl, host.pull({ title: TITLE }));
  await host.refuseConnections();
  await page.setViewportSize({ width: 320, height: 568 });
  await app.launch([], { path });
  await expect(page.getByText('The server did not answer')).toBeVisible();
  await app.screenshots('link-unreachable');
  await host.acceptConnections();
  await page.getByRole('button', { name: 'Retry' }).tap();
  await expect(page.getByRole('heading', { name: TITLE })).toBeVisible();
});

test('a link that was cut off says so and leads to the Inbox', async ({ app, page, github }) => {
  await app.launch([github], { path: '/pr/github.com/harbor' });
  await expect(page.getByRole('heading', { name: 'This link names no pull request' })).toBeVisible();
  await page.getByRole('button', { name: 'Go to the Inbox' }).tap();
  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
});

test('the domain’s files name the app, and its page offers the app and the host', async ({ page }, {
  outputDir,
}) => {
  const fingerprint = Array(32).fill('AB').join(':');
  const write = (settings: Record<string, string>) =>
    runTool(['tsx', 'dev/scripts/link-site.ts', outputDir], ROOT, {
      APP_DOMAIN: 'links.example.org',
      ...settings,
    });
  await expect(write({})).rejects.toThrow('Set APPLE_TEAM_ID, ANDROID_CERT_SHA256 or both');
  await write({
    APP_ID: 'org.example.finch',
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_CERT_SHA256: fingerprint.toLowerCase(),
  });

  const read = (name: string) => JSON.parse(readFileSync(`${outputDir}/.well-known/${name}`, 'utf8'));
  expect(read('apple-app-site-association').applinks.details).toEqual([
    { appIDs: ['ABCDE12345.org.example.finch'], components: [{ '/': '/pr/*' }] },
  ]);
  expect(read('assetlinks.json')).toMatchObject([
    { target: { package_name: 'org.example.finch', sha256_cert_fingerprints: [fingerprint] } },
  ]);

  await page.route('/pr/**', (route) => route.fulfill({ path: `${outputDir}/404.html` }));
  await page.goto('/pr/nas:3000/gitea/harbor/dispatch/7');
  await expect(page.getByRole('heading')).toHaveText('harbor/dispatch #7');
  expect(await page.getByRole('link').evaluateAll((links) => links.map(({ href }) => href))).toEqual([
    'pullfinch://pr/nas:3000/gitea/harbor/dispatch/7',
    'https://nas:3000/gitea/harbor/dispatch/issues/7',
  ]);
  await page.goto('/pr/github.com@other.example/harbor/dispatch/7');
  await expect(page.getByRole('link')).toHaveCount(0);
});
