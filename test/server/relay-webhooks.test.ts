import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { parseOpenedPull } from '@/server/relay/opened-pull';
import { hasPostgres } from './support/database';
import { android, iphone, register } from './support/devices';
import { eventually } from './support/eventually';
import { makeSecret, type ServerProcess, startService } from './support/process';
import { createRelayWorld, type RelayWorld } from './support/relay-stack';
import { announce, githubHeaders, hmac, openedPayload, postWebhook } from './support/webhooks';

const asForm = (json: string) => new URLSearchParams({ payload: json }).toString();
const FORM = { 'Content-Type': 'application/x-www-form-urlencoded' };

describe.skipIf(!hasPostgres)('webhooks to the relay on PostgreSQL', () => {
  const devices = [iphone(), android()];
  let world: RelayWorld;
  let relay: ServerProcess;

  const json = (number: number) => JSON.stringify(openedPayload({ number, title: 'Prüfe a+b & 100% 🎉' }));
  const signed = (body: string, event?: string) => githubHeaders(world.webhookSecret, body, event);
  const post = (body: string, headers: Record<string, string> = signed(body)) =>
    postWebhook(relay.url, body, headers);

  async function pushesAbout(number: number) {
    await eventually(async () => expect(await world.queuedJobs()).toBe(0));
    return [...world.apns.pushes, ...world.fcm.pushes].filter((push) => push.data.number === number);
  }

  beforeAll(async () => {
    world = await createRelayWorld();
    relay = await world.startRelay();
    for (const device of devices) await register(relay.url, world.key, device);
  });

  afterAll(() => world?.stop());

  it('announces an opened pull request once through each provider', async () => {
    const host = 'https://git.example.org:3000/forge';
    expect(await announce(relay.url, world.webhookSecret, { number: 1, host })).toEqual({
      status: 202,
      body: { status: 'queued', pushes: 2 },
    });
    const shown = { title: 'acme/api #1', text: 'Retry failed uploads' };
    const pushes = await pushesAbout(1);
    expect(pushes).toMatchObject(devices.map(({ token }) => ({ token, ...shown })));
    for (const { data } of pushes) expect(data).toEqual({ host, owner: 'acme', repo: 'api', number: 1 });
  });

  it("takes GitHub's form, signed as sent, and Forgejo's, signed before encoding", async () => {
    await post(asForm(json(2)), { ...signed(asForm(json(2))), ...FORM });
    const signature = hmac(world.webhookSecret, json(3));
    await post(asForm(json(3)), {
      'X-Forgejo-Event': 'pull_request',
      'X-Forgejo-Signature': signature,
      ...FORM,
    });
    const texts = [...(await pushesAbout(2)), ...(await pushesAbout(3))].map((push) => push.text);
    expect(texts).toEqual(Array(4).fill('Prüfe a+b & 100% 🎉'));
  });

  it('notifies once of a webhook replayed at the same moment or later', async () => {
    const replies = await Promise.all(Array.from({ length: 5 }, () => post(json(4))));
    expect(replies.map((reply) => reply.status).sort()).toEqual([200, 200, 200, 200, 202]);
    expect(await pushesAbout(4)).toHaveLength(2);
    expect((await post(json(4))).body).toEqual({ status: 'duplicate' });
    expect(await pushesAbout(4)).toHaveLength(2);
  });

  it('tells apart the same number on another host and in a recreated repository', async () => {
    await post(json(5));
    await post(json(5).replace('git.example.org', 'code.example.net'));
    await post(json(5).replace('"id":9005', '"id":12'));
    expect(await pushesAbout(5)).toHaveLength(6);
  });

  it('acknowledges and ignores every other event', async () => {
    const ignored = { status: 200, body: { status: 'ignored' } };
    expect(await post('{"zen":"Hello"}', signed('{"zen":"Hello"}', 'ping'))).toEqual(ignored);
    expect(await post(json(6), signed(json(6), 'issues'))).toEqual(ignored);
    expect(await post(json(6).replace('"opened"', '"reopened"'))).toEqual(ignored);
    expect(await pushesAbout(6)).toEqual([]);
  });

  it('answers 401 to a wrong, empty, short or missing signature and to a changed body', async () => {
    const body = json(7);
    const good = hmac(world.webhookSecret, body);
    for (const signature of [
      `sha256=${hmac(makeSecret(), body)}`,
      'sha256=',
      `sha256=${good.slice(0, 32)}`,
      '',
    ]) {
      expect((await post(body, { ...signed(body), 'X-Hub-Signature-256': signature })).status).toBe(401);
    }
    expect((await post(`${body} `, signed(body))).status).toBe(401);
    expect((await post(asForm(body), { ...signed(json(8)), ...FORM })).status).toBe(401);
    expect(await pushesAbout(7)).toEqual([]);
  });

  it.each([
    ['cut-off JSON', json(9).slice(0, -9)],
    ['an empty body', ''],
    ['null', 'null'],
    ['a form with broken JSON', 'payload=%7B'],
    ['no pull request', '{"action":"opened"}'],
    ['an impossible number', json(2 ** 40)],
    ['an address that is no web address', json(9).replace('https://', 'javascript://')],
    ['a NUL in a name', json(9).replace('"api"', '"a\\u0000"')],
  ])('answers 400 to %s', async (_name, body) => {
    expect(await post(body)).toMatchObject({ status: 400, body: { code: 'bad_request' } });
  });

  it('takes 5 MB and answers 413 to more, with or without a length', async () => {
    const largest = JSON.stringify(openedPayload({ number: 10 })).padEnd(5 * 1024 * 1024);
    expect((await post(largest)).status).toBe(202);
    expect(await post(`${largest} `)).toMatchObject({ status: 413, body: { code: 'too_large' } });
    const body = new Blob([largest, ' ']).stream();
    const init = { method: 'POST', headers: signed(`${largest} `), body, duplex: 'half' };
    expect((await fetch(`${relay.url}/webhook`, init)).status).toBe(413);
  });

  it("neither pushes nor stores a private repository's title", async () => {
    await announce(relay.url, world.webhookSecret, { number: 11, title: 'Buy a rival', isPrivate: true });
    const pushes = await pushesAbout(11);
    expect(pushes.map((push) => push.text)).toEqual(['Pull request opened', 'Pull request opened']);
    expect(JSON.stringify([pushes, await world.database.query('select * from events')])).not.toContain(
      'rival',
    );
  });

  it('delivers a title that is huge or holds control characters', async () => {
    await announce(relay.url, world.webhookSecret, { number: 12, title: `a\0\ud83db${'🎉'.repeat(9000)}` });
    const texts = (await pushesAbout(12)).map((push) => push.text);
    expect(texts).toEqual(Array(2).fill(`a  b${'🎉'.repeat(196)}…`));
  });
});

it.each([
  ['public', {}, true],
  ['public', { isPrivate: true }, false],
  ['public', { ownerVisibility: 'limited' }, false],
  ['all', { isPrivate: true }, true],
  ['none', {}, false],
] as const)('with PUSH_TITLES=%s, a pull request with %j shows its title: %s', (titles, options, isShown) => {
  const json = JSON.stringify(openedPayload({ number: 1, title: 'A title', ...options }));
  expect(parseOpenedPull({ event: 'pull_request', json }, titles)?.title).toBe(isShown ? 'A title' : null);
});

it('refuses to start the relay without a database, a webhook secret and a key', async () => {
  await expect(startService('relay', {})).rejects.toThrow(
    /exited with 1.*DATABASE_URL: is not set; WEBHOOK_SECRET: is not set; RELAY_KEYS: is not set/,
  );
});
