import { action, actionBar, button, row, sheet, shown, tab } from './support/find';
import { expect, test } from './support/fixtures';

const receipts = async (app) => Object.keys(await app.storage()).filter((key) => key.endsWith('/readAhead'));

test('fault 1: a pull request that was never opened is readable offline', async ({
  app,
  page,
  github,
  gitea,
}) => {
  for (const host of [github, gitea]) {
    const pull = host.pull({ title: `On ${host.kind}`, files: { 'a.txt': 'read on the train\n' } });
    pull.comment('tern', 'Left for later');
    pull.check('packaging');
  }
  await app.launch([github, gitea]);
  await expect.poll(() => receipts(app)).toHaveLength(2);
  await app.setOffline(true);
  await app.restart();

  for (const { kind } of [github, gitea]) {
    await row(page, `On ${kind}`).tap();
    await expect(shown(page, 'Left for later')).toBeVisible();
    await expect(shown(page, 'Offline · updated')).toBeVisible();
    await tab(page, 'Files').tap();
    await expect(shown(page, 'read on the train')).toBeVisible();
    await tab(page, 'Checks').tap();
    await expect(shown(page, 'packaging')).toBeVisible();
    await button(page, 'Back').tap();
  }
});

test('reading ahead takes 20, people first, spares a metered network and skips the unchanged', async ({
  app,
  page,
  github,
}) => {
  const people = Array.from({ length: 19 }, () => github.pull({ files: { 'a.txt': 'a\n' } }));
  github.pull({ files: { 'large.txt': 'line\n'.repeat(3000) } });
  github.pull({ author: 'dependabot[bot]' });
  const readOf = (what) =>
    github.requests
      .flatMap(({ path }) => new RegExp(`/(\\d+)/${what}`).exec(path)?.[1] ?? [])
      .map(Number)
      .sort((a, b) => a - b);

  await app.launch([github], { isMetered: true });
  await expect.poll(() => receipts(app), { timeout: 60_000 }).toHaveLength(19);
  expect(readOf('files')).toEqual(people.map(({ ref }) => ref.number));

  github.requests.length = 0;
  const [changed, ...unchanged] = people.map(({ ref }) => ref.number);
  people[0].comment('tern', 'One more thing');
  await button(page, 'Refresh').tap();
  await expect.poll(() => readOf('timeline')).toContain(changed);
  await expect.poll(() => readOf('timeline')).toHaveLength(2);
  expect(readOf('timeline').filter((number) => unchanged.includes(number))).toEqual([]);
});

test('fault 2: a hanging host holds up no other, and times out into its own banner', async ({
  app,
  page,
  github,
  gitea,
  forgejo,
}) => {
  const pull = github.pull({ title: 'On GitHub' });
  gitea.pull({ title: 'On Gitea' });
  forgejo.pull({ title: 'On the slow one' });
  const wake = forgejo.fail({ kind: 'hang' });
  await page.clock.install();
  await app.launch([forgejo.seed({ displayName: 'Attic' }), github, gitea]);
  await expect(row(page, 'On Gitea')).toBeVisible();
  await expect(row(page, 'On GitHub')).toBeVisible();
  await expect(shown(page, 'did not answer')).toBeHidden();

  await expect.poll(() => receipts(app)).toHaveLength(2);
  await page.clock.fastForward(20_000);
  await expect(shown(page, 'did not answer')).toHaveText('Attic did not answer.');
  await row(page, 'On GitHub').tap();
  await action(page, 'Approve').tap();
  await expect(actionBar(page)).toContainText('Approved');
  expect(pull.reviews).toMatchObject([{ state: 'approved' }]);

  wake();
  await button(page, 'Back').tap();
  await expect(row(page, 'On the slow one')).toBeVisible();
});

test('fault 3: offline with an empty cache never reads “Nothing waiting”', async ({ app, page, github }) => {
  await page.addInitScript(() => {
    new MutationObserver(() => {
      if (document.body?.textContent.includes('Nothing waiting'))
        console.error('“Nothing waiting” was drawn');
    }).observe(document, { subtree: true, childList: true, characterData: true });
  });
  await app.setOffline(true);
  await app.launch([github]);
  for (const queue of ['Needs review', 'Mine', 'Open']) {
    await tab(page, queue).tap();
    await expect(shown(page, 'This queue could not be loaded')).toBeVisible();
    await expect(shown(page, 'Offline')).toBeVisible();
  }
});

for (const status of [403, 429] as const) {
  test(`fault 6: a rate limit (${status}) shows its reset time and pauses only its quota`, async ({
    app,
    page,
    github,
  }) => {
    const pull = github.pull({ title: 'Still writable' });
    const searches = () => github.requests.filter(({ path }) => path.startsWith('/search')).length;
    await page.clock.install();
    await app.launch([github]);
    await expect.poll(() => receipts(app)).toHaveLength(1);

    const resetAt = Math.ceil(Date.now() / 60_000 + 10) * 60_000;
    const lift = github.fail({ kind: 'rateLimit', status, quota: 'search', resetAt });
    await button(page, 'Refresh').tap();
    await expect(shown(page, 'It resets at')).toContainText(new Date(resetAt).toISOString().slice(11, 16));

    await row(page, 'Still writable').tap();
    await action(page, 'Approve').tap();
    await expect(actionBar(page)).toContainText('Approved');
    expect(pull.reviews).toHaveLength(1);
    await button(page, 'Back').tap();
    const before = searches();
    await button(page, 'Refresh').tap();
    // Only the date moves: running the timers on would time out whatever is under way.
    await page.clock.setSystemTime(resetAt - 300_000);
    await tab(page, 'Open').tap();
    await expect
      .poll(() => github.requests.some(({ path }) => path.startsWith('/user/subscriptions')))
      .toBe(true);
    expect(searches()).toBe(before);

    lift();
    await page.clock.setSystemTime(resetAt + 60_000);
    await expect(shown(page, 'Rate limit reached')).toBeHidden();
    await expect.poll(searches).toBeGreaterThan(before);
  });
}

test('fault 7: a missing scope and single sign-on are named, and the token stays valid', async ({
  app,
  page,
  github,
  gitea,
}) => {
  const cases = [
    {
      host: gitea,
      fault: { kind: 'missingScope', scope: 'write:repository' },
      words: 'also has write:repository',
    },
    { host: github, fault: { kind: 'sso' }, words: 'Single sign-on needed' },
  ].map((entry) => ({ ...entry, pull: entry.host.pull({ title: entry.fault.kind }) }));
  await app.launch([github, gitea]);

  for (const { host, fault, words, pull } of cases) {
    host.fail(fault, { match: 'POST', times: 1 });
    await row(page, fault.kind).tap();
    await action(page, 'Approve').tap();
    await expect(sheet(page).getByRole('alert')).toContainText(words);
    await expect(page.getByText('Token not accepted')).toHaveCount(0);
    await button(page, 'Submit review').tap();
    await expect(actionBar(page)).toContainText('Approved');
    expect(pull.reviews).toHaveLength(1);
    await button(page, 'Back').tap();
  }

  gitea.fail({ kind: 'missingScope', scope: 'read:issue' }, { match: '/search' });
  github.fail({ kind: 'ssoPartial' }, { match: '/search' });
  await button(page, 'Refresh').tap();
  await expect(shown(page, 'also has read:issue')).toBeVisible();
  await expect(shown(page, 'authorised for single sign-on')).toBeVisible();
});
