import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { APP_SCHEME } from '@/lib/links/parse';
import { palettes } from '@/lib/theme/colors';
import { readBuildSettings, type BuildSettings } from '@/plugins/build-settings';

const variablesOf = (palette: typeof palettes.light) =>
  (['canvas', 'ink', 'muted', 'accent', 'on-accent'] as const)
    .map((name) => `--${name}: ${palette[name]};`)
    .join(' ');

function fallbackPage(): string {
  const read = (path: string) => readFileSync(join(__dirname, path), 'utf8');
  return read('link-page.html')
    .replace('/* LIGHT */', variablesOf(palettes.light))
    .replace('/* DARK */', variablesOf(palettes.dark))
    .replace('<!-- MARK -->', read('../../assets/mark.svg'))
    .replace('APP_SCHEME', APP_SCHEME);
}

function filesOf({ APP_ID, APP_DOMAIN, APPLE_TEAM_ID, ANDROID_CERT_SHA256 }: BuildSettings) {
  if (!APP_DOMAIN) throw new Error('Set APP_DOMAIN to the domain that will serve these files.');
  if (!APPLE_TEAM_ID && !ANDROID_CERT_SHA256) {
    throw new Error('Set APPLE_TEAM_ID, ANDROID_CERT_SHA256 or both: the files name who signed the app.');
  }
  const apple = APPLE_TEAM_ID && { appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`], components: [{ '/': '/pr/*' }] };
  const android = ANDROID_CERT_SHA256 && {
    relation: ['delegate_permission/common.handle_all_urls'],
    target: { namespace: 'android_app', package_name: APP_ID, sha256_cert_fingerprints: ANDROID_CERT_SHA256 },
  };
  const json = (value: unknown) => `${JSON.stringify(value, null, 2)}\n`;
  return {
    '.well-known/apple-app-site-association': json({ applinks: { details: apple ? [apple] : [] } }),
    '.well-known/assetlinks.json': json(android ? [android] : []),
    'index.html': fallbackPage(),
    // Static hosts answer every unknown path, and so every link, with this file.
    '404.html': fallbackPage(),
  };
}

try {
  if (existsSync('.env')) process.loadEnvFile();
  const settings = readBuildSettings(process.env);
  const folder = process.argv[2] ?? 'dist/link-site';
  for (const [name, text] of Object.entries(filesOf(settings))) {
    mkdirSync(dirname(join(folder, name)), { recursive: true });
    writeFileSync(join(folder, name), text);
  }
  console.log(`Publish ${folder} at https://${settings.APP_DOMAIN}/`);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
