import { bodyLimit } from 'hono/body-limit';
import { except } from 'hono/combine';
import { cors } from 'hono/cors';
import { createApp, parseInput, Refusal } from '../shared/app';
import { jsonText } from '../shared/config';
import { digestOf, requireKey } from '../shared/keys';
import { log } from '../shared/log';
import { audienceOf } from './audience';
import { parseOpenedPull } from './opened-pull';
import { device, type Providers } from './push/provider';
import type { RelayConfig } from './settings';
import type { Store } from './store';
import { readSignedWebhook } from './webhook';

const PROVIDER_NAMES = { ios: 'APNs key for iOS', android: 'FCM service account for Android' };

const deviceBody = jsonText.pipe(device);

function limitBody(maxSize: number, label: string) {
  const limit = bodyLimit({
    maxSize,
    onError() {
      throw new Refusal(413, 'too_large', `The body is larger than ${label}.`);
    },
  });
  // Node holds a body to its declared length, and reads it much faster when bodyLimit has not touched it.
  return except((c) => Number(c.req.header('Content-Length')) <= maxSize, limit);
}

export function createRelayApp(config: RelayConfig, store: Store, providers: Providers) {
  const withKey = requireKey(config.RELAY_KEYS);
  const app = createApp(store.check);

  // Hosts never send a webhook twice, so success is answered only once the event is committed.
  app.post('/webhook', limitBody(5 * 1024 * 1024, '5 MB'), async (c) => {
    const pull = parseOpenedPull(await readSignedWebhook(c.req, config.WEBHOOK_SECRET), config.PUSH_TITLES);
    if (!pull) return c.json({ status: 'ignored' });
    const pushes = await store.announce({ ...pull, keyDigests: audienceOf(pull, config.RELAY_KEYS) });
    return pushes === null ? c.json({ status: 'duplicate' }) : c.json({ status: 'queued', pushes }, 202);
  });

  // Any origin may call: access rests on the bearer key, which a browser never adds by itself.
  app.use('/v1/*', cors(), limitBody(8 * 1024, '8 KB'));

  app.put('/v1/devices', withKey, async (c) => {
    const { platform, token } = parseInput(deviceBody, await c.req.text());
    if (!providers[platform]) {
      throw new Refusal(422, 'no_provider', `This relay has no ${PROVIDER_NAMES[platform]}.`);
    }
    await store.register({ platform, token }, digestOf(c.var.key.key));
    log.info('Registered a device', { key: c.var.key.name, platform });
    return c.body(null, 204);
  });

  app.delete('/v1/devices', withKey, async (c) => {
    await store.unregister(parseInput(deviceBody, await c.req.text()), digestOf(c.var.key.key));
    return c.body(null, 204);
  });

  return app;
}
