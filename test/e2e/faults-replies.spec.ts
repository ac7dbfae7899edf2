import { button, row, shown, tab } from './support/find';
import { expect, test } from './support/fixtures';

/** Puts rows that make no sense in front of every list in a reply. */
function addBadRows(json) {
  for (const list of [json, json?.items, json?.check_runs, json?.statuses].filter(Array.isArray)) {
    list.unshift(null, { id: 0, event: 'teleported', type: 'teleported', state: 'PONDERING' });
  }
}

for (const kind of ['github', 'gitea'] as const) {
  test(`fault 8: null users, unknown events and bad rows hide nothing, on ${kind}`, async ({
    app,
    page,
    startFake,
  }) => {
    const host = await startFake(kind);
    const pull = host.pull({ title: 'Sound row' });
    pull.review(null, 'approved', 'From a deleted account');
    pull.comment('tern', 'Still here');
    pull.lineComment(null, { path: 'src/retry.ts', line: 4, body: 'On a line' });
    pull.check('packaging');
    pull.status('coverage');
    host.fail(
      { kind: 'rewrite', edit: addBadRows },
      { match: /search|timeline|reviews|comments|check-runs|status|files/ },
    );

    await app.launch([host]);
    await row(page, 'Sound row').tap();
    await expect(page.getByRole('article').filter({ hasText: 'From a deleted account' })).toContainText(
      /ghost/i,
    );
    await expect(shown(page, 'Still here')).toBeVisible();
    await tab(page, 'Files').tap();
    await expect(shown(page, '1 of 3')).toBeVisible();
    await tab(page, 'Checks').tap();
    await expect(shown(page, 'packaging')).toBeVisible();
  });
}

for (const [kind, words] of [
  ['notJson', 'Unreadable answer'],
  ['cutOff', 'Offline'],
] as const) {
  test(`fault 8: a broken reply (${kind}) is named, and what was known stays`, async ({
    app,
    page,
    gitea,
  }) => {
    const pull = gitea.pull({ title: 'Known row' });
    const mend = gitea.fail({ kind });
    await app.openPull(gitea, pull);
    await expect(page.getByRole('heading', { name: words })).toBeVisible();
    await expect(button(page, 'Retry')).toBeVisible();

    mend();
    await app.restart();
    await expect(row(page, 'Known row').getByLabel('No checks')).toBeVisible();
    gitea.fail({ kind });
    await button(page, 'Refresh').tap();
    await expect(shown(page, words)).toBeVisible();
    await expect(row(page, 'Known row')).toBeVisible();
  });
}

test('fault 12: a diff and a log past the limit are refused by name, unread', async ({
  app,
  page,
  gitea,
}) => {
  const pull = gitea.pull({});
  pull.check('unit', { state: 'failure', log: 'never seen' });
  gitea.fail({ kind: 'oversized' }, { match: '.diff' });
  gitea.fail({ kind: 'oversized', declared: true }, { match: '/logs' });
  const mostRead = (part) =>
    Math.max(
      ...gitea.requests.filter(({ path }) => path.includes(part)).map(({ bytesSent }) => bytesSent / 2 ** 20),
    );

  await app.openPull(gitea, pull, 'Files');
  await expect(shown(page, 'Pullfinch reads up to 32 MB.')).toBeVisible();
  await expect(button(page, 'Open in browser')).toBeVisible();
  await tab(page, 'Checks').tap();
  await button(page, /unit.*Failed/).tap();
  await expect(page.getByRole('heading', { name: 'Too large to show' })).toBeVisible();
  await expect(button(page, 'Open in browser')).toBeVisible();
  // The diff is endless. The allowance is for what sockets buffer.
  expect(mostRead('.diff')).toBeLessThan(64);
  expect(mostRead('/logs')).toBeLessThan(32);
});

test('fault 12: an overlong line waits behind a tap, and oversized Markdown is plain text', async ({
  app,
  page,
  github,
}) => {
  const line = `${'a'.repeat(2500)}THE-END`;
  const pull = github.pull({
    body: `**not bold** ${'word '.repeat(60_000)}`,
    files: { 'long.txt': `${line}\n` },
  });
  pull.check('unit', { state: 'failure', log: line });

  await app.openPull(github, pull);
  await expect(shown(page, 'Shown as plain text: it is over 256 KB.')).toBeVisible();
  await expect(shown(page, '**not bold**')).toBeVisible();

  await tab(page, 'Files').tap();
  await expect(shown(page, /507 more characters/)).toBeVisible();
  await expect(shown(page, 'THE-END')).toHaveCount(0);

  await tab(page, 'Checks').tap();
  await button(page, /^unit, /).tap();
  await button(page, 'Show 507 more characters').tap();
  await expect(shown(page, 'THE-END')).toBeVisible();
});
