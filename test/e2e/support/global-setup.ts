import { existsSync } from 'node:fs';
import { buildWebApp, serveWebApp, WEB_PAGE } from './web-app';

export default async function globalSetup() {
  if (process.env.REUSE_BUILD !== '1' || !existsSync(WEB_PAGE)) await buildWebApp();
  const { url, close } = await serveWebApp();
  process.env.WEB_APP_URL = url;
  return close;
}
