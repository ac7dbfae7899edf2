import { createServer } from 'node:tls';
import { startApns } from './apns';
import { type Certificate, makeCertificate } from './certificate';
import { createDatabase } from './database';
import { startFcm } from './fcm';
import { forward, listen } from './listen';
import { type Env, makeSecret, type ServerProcess, startService } from './process';

export type RelayWorld = Awaited<ReturnType<typeof createRelayWorld>>;

let providerCertificate: Certificate | undefined;

/** A fresh database and both provider stand-ins, for any number of real relay processes. */
export async function createRelayWorld() {
  const certificate = (providerCertificate ??= makeCertificate());
  const database = await createDatabase();
  const [apns, fcm] = await Promise.all([startApns(certificate), startFcm(certificate)]);
  const key = makeSecret();
  const webhookSecret = makeSecret();
  const relays: ServerProcess[] = [];

  return {
    database,
    apns,
    fcm,
    key,
    webhookSecret,
    devices: () => database.query('select platform, token from devices order by id'),
    queuedJobs: async () =>
      Number((await database.query('select count(*) from graphile_worker.jobs'))[0].count),

    async startRelay(env: Env = {}) {
      const relay = await startService('relay', {
        DATABASE_URL: database.url,
        WEBHOOK_SECRET: webhookSecret,
        RELAY_KEYS: JSON.stringify([{ name: 'everything', key, repositories: ['*'] }]),
        NODE_EXTRA_CA_CERTS: certificate.certFile,
        ...apns.env,
        ...fcm.env,
        ...env,
      });
      relays.push(relay);
      return relay;
    },

    async stop() {
      await Promise.all(relays.map((relay) => relay.stop('SIGKILL')));
      await Promise.all([apns.stop(), fcm.stop(), database.drop()]);
    },
  };
}

/** One running relay. With a certificate, `url` goes through a TLS front, as it does when deployed. */
export async function startRelayStack({ certificate }: { certificate?: Certificate } = {}) {
  const world = await createRelayWorld();
  const relay = await world.startRelay();
  const front =
    certificate && (await listen(createServer(certificate, (socket) => forward(socket, relay.port))));
  return {
    ...world,
    url: front ? `https://127.0.0.1:${front.port}` : relay.url,
    webhookUrl: `${relay.url}/webhook`,
    async stop() {
      await front?.stop();
      await world.stop();
    },
  };
}
