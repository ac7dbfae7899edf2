import version1 from './stores/version-1.json';
import { action, button, radio, row, shown, tab, textbox } from './support/find';
import { expect, test } from './support/fixtures';

test('a filled version 1 store opens whole', async ({ app, page }) => {
  await app.setOffline(true);
  await app.launch();
  await page.evaluate((store) => Object.assign(localStorage, store), version1);
  await app.restart();

  await row(page, 'Kept on Gitea').tap();
  await expect(shown(page, 'A stored comment')).toBeVisible();
  await button(page, 'Back').tap();

  await row(page, 'Kept on GitHub').tap();
  await expect(textbox(page, 'Add a comment')).toHaveValue('A stored draft 🐦');
  await button(page, 'Reply').tap();
  await expect(textbox(page, 'Reply')).toHaveValue('A stored reply');
  await button(page, 'Dismiss').tap();
  await tab(page, 'Checks').tap();
  await expect(shown(page, 'packaging')).toBeVisible();
  await tab(page, 'Files').tap();
  await expect(shown(page, '2 of 3')).toBeVisible();
  await button(page, 'Previous file').tap();
  await expect(page.getByRole('checkbox', { name: 'Viewed' })).toBeChecked();
  await expect(shown(page, 'A stored line comment')).toBeVisible();
  await button(page, /view options/).tap();
  await expect(page.getByRole('switch', { name: 'Wrap long lines' })).not.toBeChecked();
  await button(page, 'Dismiss').tap();
  await expect(action(page, 'Approve')).toBeVisible();
  await button(page, 'Back').tap();

  await tab(page, 'Browse').tap();
  await expect(row(page, 'harbor/dispatch')).toBeVisible();
  await tab(page, 'Settings').tap();
  await expect(radio(page, 'Dark')).toBeChecked();
  await expect(row(page, 'Language')).toContainText('English');
  await expect(shown(page, 'relay.example')).toBeVisible();
  await expect(shown(page, 'proxy.example')).toBeVisible();
});
