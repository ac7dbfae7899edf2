import { z } from 'zod';
import { bearerSecret, httpUrl, listenSettings } from '../shared/config';
import { keyList, namedKey } from '../shared/keys';
import { repositoryPattern } from '../shared/patterns';

export const proxySettings = z.object({
  ...listenSettings(8081),
  LOG_PROXY_KEYS: keyList(namedKey(repositoryPattern)),
  LOG_HELPER_URL: httpUrl.default('http://127.0.0.1:8082'),
  LOG_HELPER_SECRET: bearerSecret,
});

export type ProxyConfig = z.output<typeof proxySettings>;
