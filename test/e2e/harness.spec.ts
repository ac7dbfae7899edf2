import { expect, test } from './support/fixtures';
import { scrollByTouch } from './support/touch';

test('a restart in airplane mode loads the app, which knows that it is offline', async ({
  app,
  page,
  github,
}) => {
  github.pull({ title: 'Cap the retries' });
  await app.launch([github]);
  await expect(page.getByText('Cap the retries')).toBeVisible();
  await app.screenshots('inbox');
  const keychain = await app.keychain();
  expect(Object.values(keychain)).toContain(github.token);

  await app.setOffline(true);
  await app.restart();
  await expect(page.getByText(/^Offline/).first()).toBeVisible();
  expect(await page.evaluate(() => navigator.onLine)).toBe(false);
  expect(await app.keychain()).toEqual(keychain);

  await app.setOffline(false);
  await expect(page.getByText(/^Offline/)).toHaveCount(0);
});

test('a finger scrolls a list', async ({ app, page, github }) => {
  for (let count = 1; count <= 20; count++) github.pull({ title: `Change ${count}.` });
  await app.launch([github]);
  const row = page.getByText(/^Change \d+\./).nth(3);
  const top = async () => (await row.boundingBox())?.y ?? NaN;
  const before = await top();
  await scrollByTouch(row, { y: 200 });
  expect(before - (await top())).toBeGreaterThan(150);
});

test('an error in the page or its console is caught', async ({ app, page, problems }) => {
  await app.launch();
  await page.evaluate(() => {
    console.error('logged');
    void Promise.reject(new Error('thrown'));
  });
  await expect.poll(() => problems).toEqual(['Console error: logged', expect.stringContaining('thrown')]);
  problems.length = 0;
});
