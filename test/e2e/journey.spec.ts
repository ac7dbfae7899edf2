import { action, actionBar, button, radio, row, sheet, shown, tab, textbox } from './support/find';
import { expect, test } from './support/fixtures';

test('the main job on a real Gitea: add the host, read, comment, object, approve and merge', async ({
  app,
  page,
  realGitea,
}) => {
  const repo = await realGitea.repo('harbor/journey', {
    private: true,
    files: { 'src/limit.ts': 'export const limit = 10;\n' },
  });
  const pull = await repo.pull({
    title: 'Raise the limit',
    files: { 'src/limit.ts': 'export const limit = 20;\n' },
  });
  await pull.push({ 'src/limit.ts': 'export const limit = 25;\n' });
  await pull.whenMergeable();
  const ask = (path) => realGitea.api(realGitea.login, 'GET', `/repos/harbor/journey/${path}`);
  const lastReview = async () => (await ask(`pulls/${pull.ref.number}/reviews`)).at(-1);

  await app.launch();
  await button(page, 'Add a host').tap();
  await radio(page, /^Gitea/).tap();
  await textbox(page, 'Base URL').fill(realGitea.baseUrl);
  await page
    .getByLabel('Access token')
    .fill(await realGitea.addToken({ scopes: ['read:user', 'write:issue', 'write:repository'] }));
  await button(page, 'Test').tap();
  await expect(shown(page, `Signed in as ${realGitea.login}`)).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
  await button(page, 'Save').tap();

  await row(page, 'Raise the limit').tap();
  await tab(page, 'Files').tap();
  await expect(shown(page, 'export const limit = 10;')).toBeVisible();
  await expect(shown(page, 'export const limit = 25;')).toBeVisible();

  await tab(page, 'Conversation').tap();
  await textbox(page, 'Add a comment').fill('Why 25?');
  await button(page, 'Send').tap();
  await expect(page.getByRole('article').filter({ hasText: 'Why 25?' })).toBeVisible();
  expect(await ask(`issues/${pull.ref.number}/comments`)).toMatchObject([
    { body: 'Why 25?', user: { login: realGitea.login } },
  ]);

  await action(page, 'Request changes').tap();
  await expect(button(page, 'Submit review')).toBeDisabled();
  await textbox(page, 'Summary').fill('Name the unit.');
  await button(page, 'Submit review').tap();
  await expect(sheet(page)).toBeHidden();
  await expect(page.getByRole('article').filter({ hasText: 'Name the unit.' })).toBeVisible();
  expect(await lastReview()).toMatchObject({ state: 'REQUEST_CHANGES', body: 'Name the unit.' });

  await action(page, 'Approve').tap();
  await expect(actionBar(page)).toContainText('Approved');
  expect(await lastReview()).toMatchObject({ state: 'APPROVED', commit_id: pull.headSha, stale: false });

  await action(page, 'Merge').tap();
  await radio(page, 'Squash').tap();
  await expect(sheet(page)).toContainText('2 commits become one on main.');
  await textbox(page, 'Message (optional)').fill('Raise the limit to 25\n\nTen was too few.');
  await button(page, 'Confirm').tap();
  await expect(actionBar(page)).toContainText('Merged');
  const { merged, merge_base: base } = await pull.read();
  expect(merged).toBe(true);
  expect((await repo.git('log', '-1', '--format=%P|%s|%b', 'main')).trim()).toContain(
    `${base}|Raise the limit to 25|Ten was too few.`,
  );
});
