import { button, radio, row, sheet, shown, tab, textbox } from './support/find';
import { expect, test } from './support/fixtures';

const tokenField = (page) => page.getByLabel('Access token (optional)');

async function editHost(page, fake) {
  await tab(page, 'Settings').tap();
  await row(page, fake.seed().host.displayName).first().tap();
}

test('acceptance 2: Test shows the login, and the saved host is in Settings', async ({
  app,
  page,
  github,
}) => {
  github.pull({ title: 'First one' });
  await app.launch();
  await button(page, 'Add a host').tap();
  await expect(textbox(page, 'Base URL')).toHaveValue('https://github.com');
  await textbox(page, 'Base URL').fill(` ${github.apiUrl.toUpperCase()}/ `);
  await tokenField(page).fill(` Bearer ${github.token} `);
  await textbox(page, 'Display name').fill('Work');
  await button(page, 'Test').tap();
  await expect(shown(page, `Signed in as ${github.login}`)).toBeVisible();
  await button(page, 'Save').tap();
  await expect(row(page, 'First one')).toBeVisible();
  await tab(page, 'Settings').tap();
  await expect(row(page, 'Work')).toContainText(github.login);
  expect(Object.values(await app.keychain())).toContain(github.token);
});

test('acceptance 3: a wrong token prompts to edit the host', async ({ app, page, github }) => {
  github.pull({ title: 'First one' });
  await app.launch([github]);
  await editHost(page, github);
  await tokenField(page).fill('wrong');
  await button(page, 'Save').tap();
  await tab(page, 'Inbox').tap();
  await button(page, 'Refresh').tap();
  await expect(page.getByRole('alert')).toContainText(/Token not accepted.*401/);

  await button(page, 'Edit host').tap();
  await tokenField(page).fill(github.token);
  await button(page, 'Save').tap();
  await expect(row(page, 'First one')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('Test names the scope that a token lacks', async ({ app, page, gitea }) => {
  await app.launch([], { path: `/host?kind=gitea&baseUrl=${gitea.baseUrl}` });
  await tokenField(page).fill(gitea.addToken({ scopes: ['read:user', 'write:issue'] }));
  await button(page, 'Test').tap();
  await expect(page.getByRole('alert')).toContainText('Create a token that also has write:repository.');

  const opened = page.context().waitForEvent('request', (request) => request.isNavigationRequest());
  await page.getByRole('link', { name: 'Create one' }).tap();
  expect((await opened).url()).toBe(`${gitea.baseUrl}/user/settings/applications`);
});

test('a new address never gets the old token', async ({ app, page, gitea, forgejo }) => {
  await app.launch([gitea]);
  await editHost(page, gitea);
  await textbox(page, 'Base URL').fill(forgejo.baseUrl);
  await button(page, 'Test').tap();
  await expect(page.getByRole('alert')).toContainText('Enter the token again');
  await button(page, 'Remove token').tap();
  await button(page, 'Test').tap();
  await expect(shown(page, 'Connected, read-only')).toBeVisible();
  await button(page, 'Save').tap();
  await tab(page, 'Inbox').tap();
  await expect(shown(page, 'Add a token to see this queue')).toBeVisible();
  expect(forgejo.requests.filter(({ headers }) => headers.authorization)).toEqual([]);
  expect(await app.keychain()).toEqual({});
});

test('a token for plain HTTP on the internet needs a confirmation, and Back asks first', async ({
  app,
  page,
}) => {
  await app.launch();
  await button(page, 'Add a host').tap();
  await radio(page, /^Gitea/).tap();
  await button(page, 'Save').tap();
  await expect(page.getByRole('alert')).toHaveText('Enter the server’s address.');
  await textbox(page, 'Base URL').fill('http://git.example.org');
  await tokenField(page).fill('typed');
  await button(page, 'Test').tap();
  await expect(sheet(page)).toContainText('Send the token unencrypted?');
  await button(page, 'Cancel').tap();
  await button(page, 'Back').tap();
  await button(sheet(page), 'Discard').tap();
  await expect(button(page, 'Browse public')).toBeVisible();
});

test('a token that the keychain has lost prompts to edit the host', async ({ app, page, github }) => {
  await app.launch([github]);
  await app.restart({ keychain: {} });
  await expect(page.getByRole('alert')).toContainText('Token missing');
  await expect(button(page, 'Edit host')).toBeVisible();
});

test('the chosen theme outlasts a restart', async ({ app, page }) => {
  await app.launch([], { path: '/settings' });
  await radio(page, 'Dark').tap();
  await app.restart();
  await expect(button(page, 'Add a host')).toHaveCSS('background-color', 'rgb(143, 180, 242)');
});
