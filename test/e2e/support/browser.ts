import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

// The headless shell opens no browser window for each test, which saves about a third of the time.
const NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];
const MAC_APPS = ['Chromium', 'Google Chrome'].map(
  (name) => `/Applications/${name}.app/Contents/MacOS/${name}`,
);

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-US',
  timezoneId: 'UTC',
};

export function findChromium(): string {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const onPath = NAMES.flatMap((name) => folders.map((folder) => join(folder, name)));
  const found = process.env.CHROMIUM_PATH || [...onPath, ...MAC_APPS].find(existsSync);
  if (!found) throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.');
  return found;
}
