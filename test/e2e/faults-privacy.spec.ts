import { action, actionBar, button, row, sheet, shown, tab, textbox } from './support/find';
import { expect, test } from './support/fixtures';

test('fault 9: after a tour, a token is nowhere but in the keychain and at its own server', async ({
  app,
  page,
  github,
  gitea,
  forgejo: stranger,
}) => {
  const hosts = [github, gitea];
  const requests = [];
  const seenText = [];
  page.context().on('request', (request) => requests.push(request));
  page.on('console', (message) => seenText.push(message.text()));
  const look = async () => seenText.push(page.url(), await page.locator('body').innerText());
  for (const host of hosts) {
    const pull = host.pull({ title: `On ${host.kind}`, body: `![pixel](${stranger.baseUrl}/pixel.png)` });
    pull.check('unit', { state: 'failure', log: 'the last words' });
  }

  await app.launch([gitea], { path: '/settings' });
  await button(page, 'Add a host').tap();
  await textbox(page, 'Base URL').fill(github.baseUrl);
  await page.getByLabel('Access token').fill(github.token);
  await button(page, 'Test').tap();
  await expect(shown(page, 'Signed in as')).toBeVisible();
  await look();
  await button(page, 'Save').tap();
  await tab(page, 'Browse').tap();
  await textbox(page, 'Repository').fill('harbor/dispatch');
  await button(page, 'Show pull requests').tap();
  await expect(shown(page, 'read-only')).toBeVisible();
  await look();
  await tab(page, 'Inbox').tap();
  await tab(page, 'Open').tap();

  for (const host of hosts) {
    await row(page, `On ${host.kind}`).tap();
    await expect(shown(page, /^Load from/)).toBeVisible();
    await tab(page, 'Files').tap();
    await expect(shown(page, '1 of 3')).toBeVisible();
    await tab(page, 'Checks').tap();
    await button(page, /unit.*Failed/).tap();
    await expect(button(page, 'Jump to top')).toBeVisible();
    await look();
    await button(page, 'Back').tap();
    host.fail(
      { kind: 'status', status: 500, message: `Crashed on ${host.token}` },
      { match: '/merge', times: 1 },
    );
    await action(page, 'Merge').tap();
    await button(page, 'Confirm').tap();
    await expect(sheet(page)).toContainText('Crashed on');
    await look();
    await button(page, 'Confirm').tap();
    await expect(actionBar(page)).toContainText('Merged');
    await button(page, 'Back').tap();
  }

  const stored = await page.evaluate(() =>
    JSON.stringify([localStorage, sessionStorage, document.cookie, history.state]),
  );
  for (const host of hosts) {
    const elsewhere = [...hosts, stranger].flatMap((other) => [
      other.assetRequests,
      other === host ? [] : other.requests,
    ]);
    const outsideTheHeader = host.requests.map((request) => ({
      ...request,
      headers: { ...request.headers, authorization: '' },
    }));
    expect(JSON.stringify([stored, seenText, elsewhere, outsideTheHeader])).not.toContain(host.token);
    expect(
      host.requests.filter(({ url, headers }) => headers.authorization && !url.startsWith(host.apiUrl)),
    ).toEqual([]);
  }
  expect(github.assetRequests).not.toEqual([]);
  const allowed = [page.url(), github.assetsUrl, github.baseUrl, gitea.baseUrl].map(
    (url) => new URL(url).origin,
  );
  expect(
    requests.map((request) => new URL(request.url()).origin).filter((origin) => !allowed.includes(origin)),
  ).toEqual([]);
});

test('fault 10: deleting leaves nothing behind, even with requests in flight', async ({
  app,
  page,
  github,
  gitea,
}) => {
  const hosts = [github, gitea];
  for (const host of hosts) host.pull({ title: `On ${host.kind}`, repo: `${host.kind}-org/work` });
  await app.launch(hosts);
  for (const { kind } of hosts) {
    await row(page, `On ${kind}`).tap();
    await textbox(page, 'Add a comment').fill(`A draft on ${kind}`);
    await tab(page, 'Files').tap();
    await page.getByRole('checkbox', { name: 'Viewed' }).tap();
    await button(page, 'Back').tap();
  }
  const [wakeGitHub, wakeGitea] = hosts.map((host) => host.fail({ kind: 'hang' }));
  const isWaiting = (host) => host.requests.at(-1).status === null;
  await button(page, 'Refresh').tap();
  await expect.poll(() => hosts.every(isWaiting)).toBe(true);
  const everything = async () => JSON.stringify([await app.storage(), await app.keychain()]);

  await tab(page, 'Settings').tap();
  await row(page, github.seed().host.displayName).tap();
  await button(page, 'Delete').tap();
  await button(sheet(page), 'Delete').tap();
  wakeGitHub();
  await button(page, 'Delete all data').tap();
  expect(await everything()).not.toMatch(new RegExp(`github|${github.token}`, 'i'));
  expect(await everything()).toContain('A draft on gitea');

  await button(sheet(page), 'Delete all data').tap();
  wakeGitea();
  await expect(button(page, 'Browse public')).toBeVisible();
  expect(await everything()).toBe('[{},{}]');
  await app.restart();
  expect(await everything()).toBe('[{},{}]');
});

test('fault 10: Delete all data also forgets what Browse was showing', async ({ app, page, forgejo }) => {
  forgejo.pull({ repo: 'tidepool/reader', title: 'Public change' });
  await app.launch([], { path: '/browse' });
  await textbox(page, 'Repository').fill(`${forgejo.baseUrl}/tidepool/reader`);
  await button(page, 'Show pull requests').tap();
  await page.getByRole('checkbox', { name: 'Follow' }).tap();
  await tab(page, 'Settings').tap();
  await button(page, 'Delete all data').tap();
  await button(sheet(page), 'Delete all data').tap();
  await button(page, 'Browse public').tap();
  await expect.soft(textbox(page, 'Repository')).toHaveValue('');
  expect(await app.storage()).toEqual({});
});

test('fault 11: damaged records and a full store lose no host or draft', async ({ app, page, github }) => {
  github.pull({ title: 'Survivor' });
  await app.launch([github]);
  await row(page, 'Survivor').tap();
  await textbox(page, 'Add a comment').fill('First thought');
  await page.evaluate(() => {
    for (const key of Object.keys(localStorage).filter((name) => name.startsWith('cache/')))
      localStorage[key] = '{"version":1,"da';
    localStorage['hosts/damaged'] = '{"version":1,"data":{"id":';
    localStorage['settings/theme'] = 'not json';
    for (let size = 2 ** 20, index = 0; size >= 1; index++) {
      try {
        localStorage[`cache/${size}/0/filler/${index}`] = 'x'.repeat(size);
      } catch {
        size /= 2;
      }
    }
  });

  await app.restart();
  await row(page, 'Survivor').tap();
  await expect(textbox(page, 'Add a comment')).toHaveValue('First thought');
  const longer = 'A much longer thought. '.repeat(400);
  await textbox(page, 'Add a comment').fill(longer);
  await expect
    .poll(async () => Object.values(await app.storage()).some((text) => text.includes(longer)))
    .toBe(true);
  await app.restart();
  await row(page, 'Survivor').tap();
  await expect(textbox(page, 'Add a comment')).toHaveValue(longer);
});
