import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { hasPostgres } from './support/database';
import { android, iphone, register, unregister } from './support/devices';
import { eventually } from './support/eventually';
import { type Env, makeSecret, type ServerProcess } from './support/process';
import { createRelayWorld, type RelayWorld } from './support/relay-stack';
import { announce } from './support/webhooks';

const backend = {
  name: 'backend',
  key: makeSecret(),
  repositories: ['acme/*'],
  ignoreAuthors: ['@Me', '*[bot]'],
};
const website = { name: 'website', key: makeSecret(), repositories: ['github.com/acme/web'] };

describe.skipIf(!hasPostgres)("the relay's keys and devices on PostgreSQL", () => {
  let world: RelayWorld;
  let relay: ServerProcess;
  let lastNumber = 0;

  const open = (pull = {}) => announce(relay.url, world.webhookSecret, { number: ++lastNumber, ...pull });
  const settled = () => eventually(async () => expect(await world.queuedJobs()).toBe(0));

  async function whoHears(pull = {}) {
    await open(pull);
    await settled();
    return new Set(world.apns.pushes.splice(0).map((push) => push.token));
  }

  async function restart(keys: object[], env: Env = {}) {
    await relay?.stop();
    relay = await world.startRelay({ RELAY_KEYS: JSON.stringify(keys), FCM_SERVICE_ACCOUNT: '', ...env });
  }

  beforeAll(async () => {
    world = await createRelayWorld();
    await restart([backend, website]);
  });

  beforeEach(async () => {
    await world.database.query('delete from devices');
  });

  afterAll(() => world?.stop());

  it('registers a device once, and stops pushing when it unregisters', async () => {
    const phone = iphone();
    expect((await register(relay.url, backend.key, phone)).status).toBe(204);
    await register(relay.url, backend.key, { ...phone, token: phone.token.toUpperCase() });
    expect(await world.devices()).toEqual([phone]);
    expect(await whoHears()).toEqual(new Set([phone.token]));

    expect((await unregister(relay.url, backend.key, phone)).status).toBe(204);
    expect((await unregister(relay.url, backend.key, phone)).status).toBe(204);
    expect(await whoHears()).toEqual(new Set());
  });

  it("needs a key to register, and the device's own key to unregister", async () => {
    const phone = iphone();
    await register(relay.url, backend.key, phone);
    for (const wrong of ['', makeSecret(), world.webhookSecret]) {
      expect((await register(relay.url, wrong, iphone())).status).toBe(401);
      expect((await unregister(relay.url, wrong, phone)).status).toBe(401);
    }
    await unregister(relay.url, website.key, phone);
    expect(await world.devices()).toEqual([phone]);
    expect(JSON.stringify(await world.database.query('select * from devices'))).not.toContain(backend.key);
  });

  it('refuses what is not a device', async () => {
    for (const device of [
      {},
      { ...iphone(), platform: 'web' },
      { platform: 'ios', token: `../${makeSecret()}` },
    ]) {
      expect((await register(relay.url, backend.key, device)).status).toBe(400);
    }
    expect((await register(relay.url, backend.key, { token: 'a'.repeat(9000) })).status).toBe(413);
  });

  it('says so when it cannot push to a platform', async () => {
    const reply = await register(relay.url, backend.key, android());
    expect(reply.status).toBe(422);
    expect((await reply.json()).message).toBe('This relay has no FCM service account for Android.');
  });

  it("tells a device only of its key's repositories, less the ignored authors", async () => {
    const [one, other] = [iphone(), iphone()];
    await register(relay.url, backend.key, one);
    await register(relay.url, website.key, other);
    const web = { host: 'https://github.com', repository: 'acme/web' };

    expect(await whoHears(web)).toEqual(new Set([one.token, other.token]));
    expect(await whoHears({ repository: 'acme/web' })).toEqual(new Set([one.token]));
    expect(await whoHears({ repository: 'rival/api' })).toEqual(new Set());
    expect(await whoHears({ ...web, author: 'me' })).toEqual(new Set([other.token]));
    expect(await whoHears({ ...web, author: 'renovate[bot]' })).toEqual(new Set([other.token]));
    expect(await whoHears({ author: 'abbot' })).toEqual(new Set([one.token]));
  });

  it('moves a device that registers with another key', async () => {
    const phone = iphone();
    await register(relay.url, backend.key, phone);
    await register(relay.url, website.key, phone);
    expect(await world.devices()).toEqual([phone]);
    expect(await whoHears()).toEqual(new Set());
  });

  it('sends nothing once a key is replaced, not even a push that was waiting', async () => {
    const phone = iphone();
    await register(relay.url, backend.key, phone);
    world.apns.intercept = () => ({ status: 503, reason: 'ServiceUnavailable' });
    await open();
    await eventually(() => expect(world.apns.attempts).toContain(phone.token));

    await restart([{ ...backend, key: makeSecret() }, website]);
    world.apns.intercept = () => undefined;
    expect(await whoHears()).toEqual(new Set());
    expect((await register(relay.url, backend.key, phone)).status).toBe(401);
  });

  it('prunes old events, spent jobs and the old devices of removed keys', async () => {
    const kept = iphone();
    await register(relay.url, website.key, kept);
    await open();
    await open();
    await relay.stop();
    await world.database.query(`
      insert into devices (platform, token, key_digest) values ('ios', 'abc', 'of a removed key');
      update devices set registered_at = now() - interval '8 days';
      update events set received_at = now() - interval '8 days' where number < ${lastNumber};
      select graphile_worker.permanently_fail_jobs(array[(graphile_worker.add_job('deliver')).id]);
    `);

    await restart([website], { RETENTION_DAYS: '7' });
    await settled();
    expect(await world.database.query('select number from events')).toEqual([{ number: lastNumber }]);
    expect(await world.devices()).toEqual([kept]);
  });
});
