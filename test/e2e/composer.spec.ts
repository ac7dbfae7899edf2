import type { Locator, Page } from '@playwright/test';
import { expect, test } from './support/fixtures';

const boxOf = (page: Page) => page.getByRole('textbox', { name: 'Add a comment' });
const sendIn = (scope: Page | Locator) => scope.getByRole('button', { name: 'Send', exact: true });

test('my own comment is sent once and scrolled into view', async ({ app, page, gitea }) => {
  const pull = gitea.pull({});
  for (let number = 1; number <= 80; number++)
    pull.comment('tern', `Remark ${number}.${'\nMore.'.repeat(number % 5)}`);
  await app.openPull(gitea, pull);
  await expect(page.getByText('Remark 1.')).toBeVisible();

  await expect(sendIn(page)).toBeDisabled();
  await boxOf(page).fill('Ship **it**.');
  await sendIn(page).tap();
  await expect(page.getByRole('article').filter({ hasText: 'Ship it.' })).toBeInViewport({ ratio: 1 });
  await expect(boxOf(page)).toHaveValue('');
  expect(pull.comments.slice(80)).toMatchObject([{ author: gitea.login, body: 'Ship **it**.' }]);
});

test('three paragraphs survive Back and a restart, and can be previewed', async ({ app, page, github }) => {
  const text = 'First **thought**.\n\nSecond thought.\n\n- [ ] Third thought.';
  github.pull({ title: 'Retry deliveries' });
  const row = page.getByRole('button', { name: /^Retry deliveries/ });
  await app.launch([github]);
  await row.tap();
  await boxOf(page).fill(text);
  await page.getByRole('button', { name: 'Back' }).tap();
  await app.restart();
  await row.tap();
  await expect(boxOf(page)).toHaveValue(text);

  await page.getByRole('button', { name: 'Open the full editor' }).tap();
  const sheet = page.getByRole('dialog', { name: 'Comment' });
  await sheet.getByRole('tab', { name: 'Preview' }).tap();
  await expect(sheet.getByText('First thought.')).toBeVisible();
  await expect(sheet.getByRole('checkbox')).not.toBeChecked();
  await app.screenshots('comment-preview');
  await sheet.getByRole('tab', { name: 'Write' }).tap();
  await page.keyboard.type(' And more.');
  await expect(sheet.getByRole('textbox')).toHaveValue(`${text} And more.`);
});

test('a dropped connection keeps the text, and a retry posts it once', async ({ app, page, github }) => {
  const pull = github.pull({});
  await app.openPull(github, pull);
  const recover = github.fail({ kind: 'drop' }, { match: /^POST .*\/comments/ });
  await boxOf(page).fill('Please add a ceiling.');
  await sendIn(page).tap();
  await expect(page.getByText('The server did not answer')).toBeVisible();
  await expect(boxOf(page)).toHaveValue('Please add a ceiling.');
  await app.screenshots('comment-failed');

  recover();
  await sendIn(page).tap();
  await expect(boxOf(page)).toHaveValue('');
  expect(pull.comments).toMatchObject([{ body: 'Please add a ceiling.' }]);
});

test('offline, typing works and Send says why it does not', async ({ app, page, github }) => {
  const pull = github.pull({});
  await app.openPull(github, pull);
  await expect(boxOf(page)).toBeVisible();
  await app.setOffline(true);
  await boxOf(page).fill('Written in a tunnel.');
  await expect(sendIn(page)).toBeDisabled();
  await expect(page.getByText('Draft saved · Offline')).toBeVisible();

  await app.setOffline(false);
  await sendIn(page).tap();
  await expect.poll(() => pull.comments).toMatchObject([{ body: 'Written in a tunnel.' }]);
});

test('a host without a token offers no composer and no Reply', async ({ app, page, github }) => {
  const pull = github.pull({});
  pull.lineComment('tern', { path: 'src/retry.ts', line: 4, body: 'Why five?' });
  await app.openPull(github.seed({}, null), pull);
  await expect(page.getByText('Why five?')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Reply' })).toHaveCount(0);
});

test('twelve lines at 320×568 leave the caret and Send in view', async ({ app, page, github }) => {
  async function typeTwelveLines(box: Locator, send: Locator) {
    await box.tap();
    await box.clear();
    await page.keyboard.type(Array.from({ length: 12 }, (_, line) => `L${line + 1}`).join('\n'));
    await expect(box).toBeInViewport({ ratio: 1 });
    await expect(send).toBeInViewport({ ratio: 1 });
    const hiddenBelow = await box.evaluate((area) => area.scrollHeight - area.scrollTop - area.clientHeight);
    expect(hiddenBelow).toBeLessThan(14);
  }

  await page.setViewportSize({ width: 320, height: 568 });
  await app.openPull(github, github.pull({}));
  await typeTwelveLines(boxOf(page), sendIn(page));
  await app.screenshots('composer-small');

  await page.getByRole('button', { name: 'Open the full editor' }).tap();
  // A browser shows no keyboard, so the window loses a keyboard's height instead.
  await page.setViewportSize({ width: 320, height: 568 - 260 });
  const sheet = page.getByRole('dialog', { name: 'Comment' });
  await typeTwelveLines(sheet.getByRole('textbox'), sendIn(sheet));
  await app.screenshots('comment-sheet-small');
});
