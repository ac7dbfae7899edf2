// Lets this file import TypeScript.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { APP_SCHEME } from './lib/links/parse';
import { palettes } from './lib/theme/colors';
import { version } from './package.json';
import { readBuildSettings } from './plugins/build-settings';
import { LOCAL_NETWORK_PROMPT, PRIVACY_MANIFEST, UNUSED_PERMISSIONS } from './plugins/permissions';

/** The tile behind the bird in assets/mark.svg. */
const MARK_BACKGROUND = '#FFF4EA';

const settings = readBuildSettings(process.env);
const domains = settings.APP_DOMAIN ? [settings.APP_DOMAIN] : undefined;

const config: ExpoConfig = {
  name: 'Pullfinch',
  slug: 'pullfinch',
  version,
  scheme: APP_SCHEME,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    Object.entries(LOCAL_NETWORK_PROMPT).map(([locale, prompt]) => [
      locale,
      { ios: { NSLocalNetworkUsageDescription: prompt } },
    ]),
  ),
  ios: {
    bundleIdentifier: settings.APP_ID,
    appleTeamId: settings.APPLE_TEAM_ID,
    supportsTablet: true,
    associatedDomains: domains?.map((domain) => `applinks:${domain}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSLocalNetworkUsageDescription: LOCAL_NETWORK_PROMPT.en },
    privacyManifests: PRIVACY_MANIFEST,
  },
  android: {
    package: settings.APP_ID,
    googleServicesFile: settings.GOOGLE_SERVICES_JSON,
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: MARK_BACKGROUND,
    },
    intentFilters: domains?.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, pathPrefix: '/pr/' }],
    })),
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: Object.keys(LOCAL_NETWORK_PROMPT) }],
    [
      'expo-notifications',
      {
        mode: settings.APNS_ENVIRONMENT,
        icon: './assets/notification-icon.png',
        color: palettes.light.brand,
        defaultChannel: 'pull-requests',
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: palettes.light.canvas,
        dark: { backgroundColor: palettes.dark.canvas },
      },
    ],
    './plugins/with-private-networks.ts',
    './plugins/with-no-http-cache.ts',
    './plugins/with-idle-firebase.ts',
    './plugins/with-storage-room.ts',
  ],
  extra: { appDomain: settings.APP_DOMAIN, eas: { projectId: settings.EAS_PROJECT_ID } },
};

export default config;
