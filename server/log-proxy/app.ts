import { compress } from 'hono/compress';
import { cors } from 'hono/cors';
import { createApp, Refusal } from '../shared/app';
import { covers, requireKey } from '../shared/keys';
import { log } from '../shared/log';
import { LOG_ROUTE, logResponse, readJobRef, STEPS_HEADER } from '../shared/log-route';
import { createHelperClient } from './helper-client';
import type { ProxyConfig } from './settings';

export function createProxyApp(config: ProxyConfig) {
  const helper = createHelperClient(config.LOG_HELPER_URL, config.LOG_HELPER_SECRET);
  const withKey = requireKey(config.LOG_PROXY_KEYS);
  const app = createApp(helper.check);

  // Any origin may call: access rests on the bearer key, which a browser never adds by itself.
  app.use('/v1/*', cors({ exposeHeaders: [STEPS_HEADER] }));

  app.get('/v1/key', withKey, async (c) => {
    await helper.check();
    return c.json({ name: c.var.key.name });
  });

  app.get(LOG_ROUTE, withKey, compress(), async (c) => {
    const job = readJobRef(c.req);
    if (!covers(c.var.key, job)) {
      throw new Refusal(403, 'not_allowed', `This key may not read the logs of ${job.owner}/${job.repo}.`);
    }
    const { body, steps } = await helper.openLog(job);
    log.info('Serving a log', { key: c.var.key.name, path: c.req.path });
    return logResponse(body, steps);
  });

  return app;
}
