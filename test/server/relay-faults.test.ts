import { createServer } from 'node:net';
import { afterEach, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { hasPostgres } from './support/database';
import { iphone, register } from './support/devices';
import { eventually } from './support/eventually';
import { forward, listen } from './support/listen';
import type { Failure } from './support/push-stand-in';
import { createRelayWorld, type RelayWorld } from './support/relay-stack';
import { announce } from './support/webhooks';

const UNAVAILABLE = { status: 503, reason: 'ServiceUnavailable' };

describe.skipIf(!hasPostgres)('the relay on PostgreSQL under faults', () => {
  let world: RelayWorld;

  const delivered = () => new Set(world.apns.pushes.map((push) => push.data.number));

  /** APNs answers nothing until the returned function is called. */
  function holdPushes() {
    let release!: (failure?: Failure) => void;
    const held = new Promise<Failure | undefined>((resolve) => (release = resolve));
    world.apns.intercept = () => held;
    return release;
  }

  /** A way to the database that the test can cut, since other suites share the server. */
  async function openDatabaseLink() {
    const direct = new URL(world.database.url);
    let isUp = true;
    const link = await listen(
      createServer({ noDelay: true }, (socket) =>
        isUp ? forward(socket, Number(direct.port || 5432), direct.hostname) : socket.destroy(),
      ),
    );
    onTestFinished(() => link.stop());
    return {
      url: Object.assign(new URL(direct), { host: `127.0.0.1:${link.port}` }).href,
      restore: () => (isUp = true),
      cut() {
        isUp = false;
        link.dropConnections();
      },
    };
  }

  beforeEach(async () => {
    world = await createRelayWorld();
  });

  afterEach(() => world?.stop());

  it('delivers every acknowledged event of 1,000, with one of two instances killed and APNs down', async () => {
    const env = { TAKEOVER_SECONDS: '4' };
    const [victim, survivor] = await Promise.all([world.startRelay(env), world.startRelay(env)]);
    await register(survivor.url, world.key, iphone());

    const acknowledged: number[] = [];
    let sent = 0;
    async function sendUpTo(last: number) {
      const sender = async () => {
        while (sent < last) {
          const number = ++sent;
          const { url } = number % 2 ? victim : survivor;
          const reply = await announce(url, world.webhookSecret, { number }).catch(() => null);
          if (reply?.status === 202) acknowledged.push(number);
        }
      };
      await Promise.all(Array.from({ length: 8 }, sender));
    }

    await sendUpTo(400);
    const release = holdPushes();
    await sendUpTo(480);
    await eventually(async () => {
      const holders = 'select distinct locked_by from graphile_worker.jobs where locked_by is not null';
      expect(await world.database.query(holders)).toHaveLength(2);
    });
    await sendUpTo(500);
    await Promise.all([sendUpTo(520), victim.stop('SIGKILL')]);
    release(UNAVAILABLE);
    await sendUpTo(700);
    await eventually(() => expect(survivor.output()).toContain('APNs answered ServiceUnavailable'));
    world.apns.intercept = () => undefined;
    await sendUpTo(1000);

    expect(acknowledged.length).toBeGreaterThanOrEqual(750);
    await eventually(async () => expect(await world.queuedJobs()).toBe(0), 150_000);
    const numbers = delivered();
    expect(acknowledged.filter((number) => !numbers.has(number))).toEqual([]);
  }, 240_000);

  it('answers 503 while the database is away, then recovers by itself', async () => {
    const link = await openDatabaseLink();
    const relay = await world.startRelay({ DATABASE_URL: link.url, TAKEOVER_SECONDS: '2' });
    const open = async (number: number) =>
      (await announce(relay.url, world.webhookSecret, { number })).status;
    const health = async () => (await fetch(`${relay.url}/health`)).status;
    await register(relay.url, world.key, iphone());

    // One push succeeds and one fails during the outage, when neither result can be recorded.
    const releases = [];
    for (const number of [1, 2]) {
      releases.push(holdPushes());
      expect(await open(number)).toBe(202);
      await eventually(() => expect(world.apns.attempts.length).toBeGreaterThanOrEqual(number));
    }
    link.cut();
    releases[0]();
    releases[1](UNAVAILABLE);
    world.apns.intercept = () => undefined;

    expect(await open(3)).toBe(503);
    expect(await health()).toBe(503);
    expect((await register(relay.url, world.key, iphone())).status).toBe(503);
    await eventually(() => expect(relay.output()).toContain('The queue failed'));

    link.restore();
    await eventually(async () => expect(await health()).toBe(200));
    expect(await open(3)).toBe(202);
    await eventually(() => expect(delivered()).toEqual(new Set([1, 2, 3])));
    expect(await relay.stop()).toBe(0);
  });

  it('finishes a push under way before it stops', async () => {
    const relay = await world.startRelay();
    await register(relay.url, world.key, iphone());
    const release = holdPushes();
    await announce(relay.url, world.webhookSecret, { number: 1 });
    await eventually(() => expect(world.apns.attempts).toHaveLength(1));

    const exited = relay.stop();
    await eventually(() => expect(fetch(`${relay.url}/health`)).rejects.toThrow());
    release();
    expect(await exited).toBe(0);
    expect(delivered()).toEqual(new Set([1]));
    expect(await world.queuedJobs()).toBe(0);
  });

  it('names the cause, and not the password, when it starts without its database', async () => {
    const link = await openDatabaseLink();
    link.cut();
    const started = world.startRelay({
      DATABASE_URL: Object.assign(new URL(link.url), { password: world.key }).href,
    });
    await expect(started).rejects.toThrow(/exited with 1.*DATABASE_URL cannot be prepared/s);
    await expect(started).rejects.not.toThrow(world.key);
  });
});
