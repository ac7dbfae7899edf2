import { action, button, radio, row, shown, tab, textbox } from './support/find';
import { expect, test } from './support/fixtures';

test('acceptance 1: a public repository is read with no host and no Approve', async ({
  app,
  page,
  forgejo,
}) => {
  forgejo.pull({ repo: 'tidepool/reader', title: 'Public change' });
  await app.launch();
  await button(page, 'Browse public').tap();
  await radio(page, 'Other').tap();
  await textbox(page, 'Server address').fill(forgejo.baseUrl);
  await textbox(page, 'Repository').fill(' Tidepool / reader ');
  await button(page, 'Show pull requests').tap();
  await row(page, 'Public change').tap();
  await expect(tab(page, 'Files')).toBeVisible();
  await expect(button(page, /Approve|Merge|Comment|Send/)).toHaveCount(0);
});

test('Browse takes pasted links, hides writes, and remembers repositories', async ({
  app,
  page,
  github,
  gitea,
}) => {
  const pull = gitea.pull({ repo: 'infra/dns', title: 'Pasted change' });
  await app.launch([github, gitea], { path: '/browse' });
  await textbox(page, 'Repository').fill(`${gitea.baseUrl}/infra/dns.git`);
  await button(page, 'Show pull requests').tap();
  await row(page, 'Pasted change').tap();
  await expect(tab(page, 'Files')).toBeVisible();
  await expect(action(page, 'Approve')).toBeHidden();

  await app.restart({ path: '/browse' });
  await expect(row(page, 'infra/dns')).toBeVisible();
  await textbox(page, 'Repository').fill(`${pull.webUrl}/files`);
  await textbox(page, 'Repository').press('Enter');
  await expect(page.getByRole('heading', { name: 'Pasted change' })).toBeVisible();
});

test('a repository followed without a token fills Open', async ({ app, page, forgejo }) => {
  forgejo.pull({ repo: 'tidepool/reader', title: 'Public change' });
  await app.launch([], { path: '/browse' });
  await textbox(page, 'Repository').fill(`${forgejo.baseUrl}/tidepool/reader`);
  await button(page, 'Show pull requests').tap();
  await page.getByRole('checkbox', { name: 'Follow' }).tap();
  await tab(page, 'Inbox').tap();
  await tab(page, 'Open').tap();
  await expect(row(page, 'Public change')).toBeVisible();
});

test('acceptance 4: a requested review is listed with its CI dot', async ({ app, page, github, gitea }) => {
  github.team('harbor/core', [github.login]);
  const red = github.pull({ title: 'Red', reviewers: ['harbor/core'] });
  red.status('coverage');
  red.check('unit', { state: 'failure' });
  github.pull({ title: 'Grey' });
  gitea.pull({ title: 'Green' }).check('unit');
  gitea.pull({ title: 'Yellow' }).check('unit', { state: 'running' });
  await app.launch([github, gitea]);
  const dots = { Red: 'Checks failed', Grey: 'No checks', Green: 'Checks passed', Yellow: 'Checks running' };
  for (const [title, name] of Object.entries(dots))
    await expect(row(page, title).getByLabel(name)).toBeVisible();
});

test('queues, the host filter and search narrow the inbox', async ({ app, page, github, gitea }) => {
  github.pull({ title: 'Asked here' });
  gitea.pull({ title: 'Asked there', repo: 'infra/dns', author: 'tern', number: 37 });
  gitea.pull({ title: 'My own', author: gitea.login, reviewers: [] });
  github.pull({ title: 'Only watched', reviewers: [] });
  const titles = () =>
    button(page, / #\d+, /).evaluateAll((rows) =>
      rows.map(({ ariaLabel }) => ariaLabel.split(',')[0]).sort(),
    );
  await app.launch([github, gitea]);
  await expect.poll(titles).toEqual(['Asked here', 'Asked there']);
  await tab(page, 'Open').tap();
  await expect.poll(titles).toEqual(['Asked here', 'Asked there', 'My own', 'Only watched']);
  await button(page, 'Search').tap();
  for (const words of ['THERE', 'infra/dns', '#37', 'tern']) {
    await textbox(page, 'Search').fill(words);
    await expect.poll(titles).toEqual(['Asked there']);
  }
  await button(page, 'Cancel').tap();
  await tab(page, 'Mine').tap();
  await expect.poll(titles).toEqual(['My own']);
  await radio(page, github.seed().host.displayName).tap();
  await expect(shown(page, 'Nothing waiting')).toBeVisible();
});

test('a row that Open once listed leaves the other queues with a refresh', async ({ app, page, github }) => {
  const pull = github.pull({ title: 'Closed elsewhere' });
  github.pull({ title: 'Only watched', reviewers: [] });
  await app.launch([github]);
  await tab(page, 'Open').tap();
  await expect(row(page, 'Only watched')).toBeVisible();
  await tab(page, 'Needs review').tap();
  pull.close();
  await button(page, 'Refresh').tap();
  await expect(shown(page, 'Nothing waiting')).toBeVisible();
});

test('a refresh that reorders the pages of Open loses no row', async ({ app, page, github }) => {
  const open = (at) => github.pull({ repo: `harbor/part-${at}`, reviewers: [], files: { 'a.txt': 'a' } });
  for (let at = 0; at < 15; at++) open(at);
  await app.launch([github]);
  await tab(page, 'Open').tap();
  await expect(tab(page, 'Open')).toHaveText('Open 14+');
  await button(page, 'Load more').dispatchEvent('click');
  await expect(tab(page, 'Open')).toHaveText('Open 15');
  open(15);
  await button(page, 'Refresh').tap();
  await expect(tab(page, 'Open')).toHaveText('Open 16');
});

test('acceptance 12: offline, cached rows show and Approve is disabled', async ({ app, page, github }) => {
  const pull = github.pull({ title: 'Cached one' });
  await app.launch([github]);
  await expect(row(page, 'Cached one').getByLabel('No checks')).toBeVisible();
  await expect.poll(async () => Object.keys(await app.storage()).join()).toContain('/detail');
  await app.setOffline(true);
  await app.restart();
  await expect(shown(page, /^Offline · updated .*\d\d:\d\d$/)).toBeVisible();
  await row(page, 'Cached one').tap();
  await expect(action(page, 'Approve')).toBeDisabled();
  await action(page, 'Approve').tap({ force: true });
  await expect(page.getByRole('status').filter({ hasText: /^Offline$/ })).toBeVisible();

  await app.setOffline(false);
  await expect(action(page, 'Approve')).toBeEnabled();
  await expect(shown(page, 'Offline · updated')).toBeHidden();
  expect(pull.reviews).toEqual([]);
});
