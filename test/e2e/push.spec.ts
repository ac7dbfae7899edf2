import type { Page } from '@playwright/test';
import { makeCertificate } from '../server/support/certificate';
import { hasPostgres } from '../server/support/database';
import { android, iphone } from '../server/support/devices';
import { startRelayStack } from '../server/support/relay-stack';
import { expect, test } from './support/fixtures';

const RELAY = 'https://relay.example';
const KEY = 'test-relay-key';

test.use({ ignoreHTTPSErrors: true });

const toggle = (page: Page) => page.getByRole('switch', { name: 'Push notifications' });
const relayCalls = (page: Page) => page.evaluate(() => pullfinch.pushRelay.calls);
const failRelay = (page: Page, failure: object | null) =>
  page.evaluate((next) => pullfinch.pushRelay.failWith(next), failure);

async function saveAddress(page: Page, address: string) {
  await page.getByRole('textbox', { name: 'Relay address' }).fill(address);
  await page.getByRole('button', { name: 'Save' }).tap();
}

async function turnOn(page: Page, address = `${RELAY}#${KEY}`) {
  await toggle(page).tap();
  await saveAddress(page, address);
}

async function register(page: Page, address?: string) {
  await turnOn(page, address);
  await expect(toggle(page)).toContainText('Registered ·');
}

test('push 1: denied permission turns the toggle off and offers system settings', async ({
  app,
  page,
  github,
}) => {
  await app.launch([github], { path: '/settings', notifications: { isPermitted: false } });
  await turnOn(page);
  await page.getByRole('button', { name: 'Open system settings' }).tap();
  await expect(toggle(page)).not.toBeChecked();
  await expect.poll(() => page.evaluate(() => pullfinch.notifications.timesSettingsOpened())).toBe(1);
  expect(await relayCalls(page)).toEqual([]);
  await app.screenshots('push-denied');

  await page.evaluate(() => pullfinch.notifications.setPermitted(true));
  await toggle(page).tap();
  await expect(toggle(page)).toContainText('Registered ·');
  await expect(page.getByText('Notifications are blocked')).toBeHidden();
});

test('push 2: a failed registration shows its error and Retry succeeds', async ({ app, page, github }) => {
  const device = iphone();
  await app.launch([github], { path: '/settings', notifications: { device } });
  await failRelay(page, { kind: 'refused', status: 503, message: 'The database is down.' });
  await turnOn(page);
  await expect(page.getByRole('alert')).toContainText('The database is down.');
  await expect(toggle(page)).toContainText('Registration failed');
  expect((await app.storage())['settings/push']).toContain('"lastError":"refused"');
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await app.screenshots('push-failed');

  await failRelay(page, null);
  await page.getByRole('button', { name: 'Retry' }).tap();
  await expect(toggle(page)).toContainText('Registered ·');
  await expect(page.getByRole('alert')).toBeHidden();
  const call = { action: 'register', relayUrl: RELAY, device, key: KEY };
  expect(await relayCalls(page)).toEqual([call, call]);
  expect((await app.keychain()).relay).toBe(KEY);
  expect(JSON.stringify(await app.storage())).not.toContain(KEY);
});

test('push 3: a pull request opened on real Gitea is pushed by the real relay and opens in the app', async ({
  app,
  page,
  realGitea,
}) => {
  test.skip(!hasPostgres, 'Needs TEST_DATABASE_URL.');
  const relay = await startRelayStack({ certificate: makeCertificate() });
  try {
    const devices = [iphone(), android()];
    for (const device of devices) {
      await app.launch([realGitea], { path: '/settings', usesRealRelay: true, notifications: { device } });
      await register(page, `${relay.url}#${relay.key}`);
    }
    expect(await relay.devices()).toEqual(devices);

    const repo = await realGitea.repo('harbor/announced', { private: true });
    await repo.webhook(relay.webhookUrl, relay.webhookSecret);
    await repo.pull({ title: 'Announce new pull requests' });
    const recipients = () => [...relay.apns.pushes, ...relay.fcm.pushes].map(({ token }) => token);
    await expect.poll(recipients, { timeout: 60_000 }).toHaveLength(2);
    await expect.poll(relay.queuedJobs).toBe(0);
    expect(recipients()).toEqual(devices.map(({ token }) => token));

    const title = page.getByRole('heading', { name: 'Announce new pull requests' });
    await page.evaluate((data) => pullfinch.notifications.tap(data), relay.fcm.pushes[0].data);
    await expect(title).toBeVisible();
    await app.restart({ notifications: { device: devices[1], launchedBy: relay.apns.pushes[0].data } });
    await expect(title).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).tap();
    await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();

    await page.getByRole('tab', { name: 'Settings' }).tap();
    await toggle(page).tap();
    await expect.poll(relay.devices).toEqual([devices[0]]);
  } finally {
    await relay.stop();
  }
});

test('a new device token replaces the old one, and each launch registers again', async ({
  app,
  page,
  github,
}) => {
  const [first, second] = [iphone(), iphone()];
  await app.launch([github], { path: '/settings', notifications: { device: first } });
  await register(page);
  await page.evaluate((device) => pullfinch.notifications.changeDeviceToken(device), second);
  await expect
    .poll(() => relayCalls(page))
    .toMatchObject([
      { action: 'register', device: first },
      { action: 'unregister', device: first },
      { action: 'register', device: second },
    ]);

  await app.restart({ notifications: { device: second } });
  await expect.poll(() => relayCalls(page)).toMatchObject([{ action: 'register', device: second }]);
});

test('turning push off while the relay is down says so, and tells it at the next launch', async ({
  app,
  page,
  github,
}) => {
  await app.launch([github], { path: '/settings' });
  await register(page);
  await failRelay(page, { kind: 'unreachable' });
  await toggle(page).tap();
  await expect(page.getByRole('alert')).toContainText('The relay did not answer');
  await expect(toggle(page)).not.toBeChecked();
  await expect(toggle(page)).toContainText('Pushes may arrive');

  await app.restart({ path: '/settings' });
  await expect(toggle(page)).toContainText('Not registered');
  expect(await relayCalls(page)).toMatchObject([{ action: 'unregister', key: KEY }]);
});

test('Delete all data tells the relay or says that it could not, and leaves nothing of it', async ({
  app,
  page,
  github,
}) => {
  await app.launch([github], { path: '/settings' });
  await register(page);
  await page.evaluate(() => pullfinch.pushRelay.failWith({ kind: 'unreachable' }));
  await page.getByRole('button', { name: 'Delete all data' }).tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete all data' }).tap();
  await expect(page.getByRole('button', { name: 'Browse public' })).toBeVisible();
  expect(await relayCalls(page)).toMatchObject([{ action: 'register' }, { action: 'unregister', key: KEY }]);
  await expect(page.getByText('could not be told to stop')).toBeVisible();

  await app.restart();
  await expect(page.getByRole('button', { name: 'Browse public' })).toBeVisible();
  expect(await app.keychain()).toEqual({});
  expect(JSON.stringify(await app.storage())).not.toContain('relay');
});

test('a wrong address is explained, and each relay gets only its own key', async ({ app, page, github }) => {
  await app.launch([github], { path: '/settings' });
  await register(page);
  await page.getByRole('button', { name: 'Relay address' }).tap();
  for (const [address, message] of [
    ['my relay', 'This is not an address'],
    ['http://other.example#key', 'Use https://'],
    ['other.example', 'The key is missing'],
  ]) {
    await saveAddress(page, address);
    await expect(page.getByRole('alert')).toContainText(message);
  }
  await app.screenshots('push-address');

  await saveAddress(page, 'http://192.168.1.9:8080#other-key');
  await expect
    .poll(() => relayCalls(page))
    .toMatchObject([
      { action: 'register', relayUrl: RELAY, key: KEY },
      { action: 'unregister', relayUrl: RELAY, key: KEY },
      { action: 'register', relayUrl: 'http://192.168.1.9:8080', key: 'other-key' },
    ]);
});

test('a phone without a push token, and a lost key, are each named', async ({ app, page, github }) => {
  await app.launch([github], { path: '/settings', notifications: { device: null } });
  await turnOn(page);
  await expect(page.getByRole('alert')).toContainText('This phone got no push token');

  await app.restart({ path: '/settings', keychain: undefined, notifications: {} });
  await page.getByRole('button', { name: 'Enter key' }).tap();
  await saveAddress(page, `${RELAY}#${KEY}`);
  await expect(toggle(page)).toContainText('Registered ·');
});
