import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { hasPostgres } from './support/database';
import { android, iphone, register } from './support/devices';
import { eventually } from './support/eventually';
import type { ServerProcess } from './support/process';
import type { Failure } from './support/push-stand-in';
import { createRelayWorld, type RelayWorld } from './support/relay-stack';
import { announce } from './support/webhooks';

type Fault = Failure | 'hangs up' | 'stays silent';

describe.skipIf(!hasPostgres)('the relay on PostgreSQL and its push providers', () => {
  let world: RelayWorld;
  let relay: ServerProcess;
  let lastNumber = 0;

  async function openAndSettle() {
    await announce(relay.url, world.webhookSecret, { number: ++lastNumber });
    await eventually(async () => expect(await world.queuedJobs()).toBe(0));
  }

  /** What becomes of one push each to an iPhone and an Android phone, when the first attempt meets these. */
  async function afterFirstAttempt(apns: Fault, fcm: Fault) {
    const cases = [
      { provider: world.apns, device: iphone(), failure: apns },
      { provider: world.fcm, device: android(), failure: fcm },
    ];
    for (const { provider, device, failure } of cases) {
      await register(relay.url, world.key, device);
      provider.intercept = () => {
        provider.intercept = () => undefined;
        if (typeof failure === 'object') return failure;
        if (failure === 'hangs up') provider.dropConnections();
        return new Promise(() => {});
      };
    }
    await openAndSettle();
    const registered = await world.devices();
    return cases.map(({ provider, device: { token } }) => ({
      attempts: provider.attempts.filter((attempt) => attempt === token).length,
      pushes: provider.pushes.filter((push) => push.token === token).length,
      isKept: registered.some((device) => device.token === token),
    }));
  }

  const both = (outcome: object) => [outcome, outcome];
  const credentialCounts = () => [world.apns.credentials.size, world.fcm.credentials.size];

  beforeAll(async () => {
    world = await createRelayWorld();
    relay = await world.startRelay();
  });

  beforeEach(async () => {
    await world.database.query('delete from devices');
  });

  afterAll(() => world?.stop());

  it('signs in once for many pushes, and again only when the credential has expired', async () => {
    for (const device of [iphone(), iphone(), android(), android()])
      await register(relay.url, world.key, device);
    await openAndSettle();
    await openAndSettle();
    expect(credentialCounts()).toEqual([1, 1]);

    await world.database.query('delete from devices');
    const outcomes = await afterFirstAttempt(
      { status: 403, reason: 'ExpiredProviderToken' },
      { status: 401, reason: 'UNAUTHENTICATED' },
    );
    expect(outcomes).toEqual(both({ attempts: 2, pushes: 1, isKept: true }));
    expect(credentialCounts()).toEqual([2, 2]);
  });

  it.each([
    [
      { status: 410, reason: 'Unregistered' },
      { status: 404, reason: 'UNREGISTERED' },
    ],
    [
      { status: 410, reason: 'ExpiredToken' },
      { status: 400, reason: 'INVALID_ARGUMENT', field: 'message.token' },
    ],
  ])('drops a dead token: %j, %j', async (apns, fcm) => {
    expect(await afterFirstAttempt(apns, fcm)).toEqual(both({ attempts: 1, pushes: 0, isKept: false }));
  });

  it.each([
    [
      { status: 400, reason: 'BadDeviceToken' },
      { status: 403, reason: 'SENDER_ID_MISMATCH' },
    ],
    [
      { status: 403, reason: 'InvalidProviderToken' },
      { status: 404, reason: 'NOT_FOUND' },
    ],
  ])('keeps the device and logs why when its own settings may be at fault: %j, %j', async (apns, fcm) => {
    expect(await afterFirstAttempt(apns, fcm)).toEqual(both({ attempts: 1, pushes: 0, isKept: true }));
    expect(relay.output()).toContain(apns.reason);
    expect(relay.output()).toContain(fcm.reason);
  });

  it('tries again when a provider is busy', async () => {
    const outcomes = await afterFirstAttempt(
      { status: 429, reason: 'TooManyRequests' },
      { status: 429, reason: 'QUOTA_EXCEEDED', retryAfter: 1 },
    );
    expect(outcomes).toEqual(both({ attempts: 2, pushes: 1, isKept: true }));
  });

  it.each(['hangs up', 'stays silent'] as const)(
    'connects and tries again when a provider %s',
    async (fault) => {
      expect(await afterFirstAttempt(fault, fault)).toEqual(both({ attempts: 2, pushes: 1, isKept: true }));
    },
  );

  it('leaves FCM alone for as long as it asks', async () => {
    const phone = android();
    await register(relay.url, world.key, phone);
    world.fcm.intercept = () => ({ status: 503, reason: 'UNAVAILABLE', retryAfter: 600 });
    await announce(relay.url, world.webhookSecret, { number: ++lastNumber });
    await eventually(() => expect(relay.output()).toContain('FCM answered UNAVAILABLE'));
    await announce(relay.url, world.webhookSecret, { number: ++lastNumber });
    await eventually(() => expect(relay.output()).toContain('FCM asked for a pause'));
    expect(world.fcm.attempts.filter((token) => token === phone.token)).toHaveLength(1);
  });

  it('has logged no secret and no device token through all of this', () => {
    const { apns, fcm, key, webhookSecret } = world;
    const secrets = [key, webhookSecret, 'PRIVATE KEY', ...apns.credentials, ...fcm.credentials];
    for (const secret of [...secrets, ...apns.attempts, ...fcm.attempts]) {
      expect(relay.output()).not.toContain(secret);
    }
  });
});
