import { log } from '../shared/log';
import { createPool } from '../shared/postgres';
import { runService } from '../shared/service';
import { createRelayApp } from './app';
import { startBackgroundWork } from './background';
import { migrate } from './migrations';
import { createApns } from './push/apns';
import { createFcm } from './push/fcm';
import { relaySettings } from './settings';
import { createStore } from './store';

await runService('relay', relaySettings, async (config) => {
  const providers = { ios: createApns(config), android: createFcm(config) };
  if (!providers.ios && !providers.android) {
    log.warn('Neither APNS_KEY nor FCM_SERVICE_ACCOUNT is set, so no device can register');
  }

  await migrate(config.DATABASE_URL);
  const pool = createPool(config.DATABASE_URL);
  const store = createStore(pool);
  const background = startBackgroundWork(config, store, providers);

  return {
    app: createRelayApp(config, store, providers),
    async stop() {
      await background.stop();
      await pool.end();
    },
  };
});
