import { runService } from '../shared/service';
import { createProxyApp } from './app';
import { proxySettings } from './settings';

await runService('log proxy', proxySettings, (config) => ({ app: createProxyApp(config) }));
