import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { LANGUAGES } from '@/lib/i18n/languages';
import { copyProject, ROOT, runTool } from './project-copy';

const project = copyProject(['app.config.ts', 'package.json', 'tsconfig.json', 'assets', 'lib', 'plugins']);
const readPlist = (name: string) => plist.parse(project.read(`ios/Pullfinch/${name}`));
const readResource = (name: string) => project.read(`android/app/src/main/res/${name}`);
const readManifest = () =>
  AndroidConfig.Manifest.readAndroidManifestAsync(
    join(project.folder, 'android/app/src/main/AndroidManifest.xml'),
  );
const readApplication = async () => AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest());

beforeAll(() =>
  runTool(['expo', 'prebuild', '--no-install'], project.folder, {
    APP_ID: 'org.example.finch',
    APP_DOMAIN: 'https://Links.Example.org/',
    APNS_ENVIRONMENT: 'production',
  }),
);
afterAll(project.remove);

describe('iOS', () => {
  test('is entitled to push and to links on the domain, and to nothing else', () => {
    expect(readPlist('Pullfinch.entitlements')).toEqual({
      'aps-environment': 'production',
      'com.apple.developer.associated-domains': ['applinks:links.example.org'],
    });
  });

  test('has its name, scheme and languages, rotates, and runs on tablets', () => {
    const info = readPlist('Info.plist');
    expect(info.CFBundleDisplayName).toBe('Pullfinch');
    expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual(['pullfinch', 'org.example.finch']);
    expect(info.CFBundleLocalizations.map((locale: string) => locale.slice(0, 2))).toEqual(LANGUAGES);
    expect(info.UISupportedInterfaceOrientations).toContain('UIInterfaceOrientationLandscapeLeft');
    expect(project.read('ios/Pullfinch.xcodeproj/project.pbxproj')).toContain(
      'TARGETED_DEVICE_FAMILY = "1,2"',
    );
  });

  test('asks only for the local network, and allows plain HTTP on any name', () => {
    const info = readPlist('Info.plist');
    const requests = Object.keys(info).filter((key) => /UsageDescription|BackgroundModes/.test(key));
    expect(requests).toEqual(['NSLocalNetworkUsageDescription']);
    expect(project.read('ios/Pullfinch/Supporting/de.lproj/InfoPlist.strings')).toContain('Netzwerk');
    expect(info.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
  });

  test('turns the HTTP cache off before React Native starts', () => {
    expect(project.read('ios/Pullfinch/AppDelegate.swift')).toMatch(
      /didFinishLaunching.+URLCache\.shared = URLCache\(memoryCapacity: 0, diskCapacity: 0.+startReactNative/s,
    );
  });

  test('declares no tracking and no collection', () => {
    expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });
});

describe('Android', () => {
  test('asks only for the network and vibration, and takes out what libraries add needlessly', async () => {
    const permissions = (await readManifest()).manifest['uses-permission'].map(({ $ }) => $);
    const namesOf = (node?: string) =>
      permissions
        .filter((entry) => entry['tools:node'] === node)
        .map((entry) => entry['android:name'].split('.').at(-1));
    expect(namesOf()).toEqual(['INTERNET', 'VIBRATE']);
    expect(namesOf('remove')).toEqual(
      expect.arrayContaining(['SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE']),
    );
  });

  test('rotates, and opens its scheme and verified pull request links', async () => {
    const [activity] = (await readApplication()).activity;
    const filters = activity['intent-filter'].filter(({ data }) => data);
    expect(filters.map((filter) => [filter.data[0].$, filter.$?.['android:autoVerify']])).toEqual([
      [{ 'android:scheme': 'pullfinch' }, undefined],
      [
        { 'android:scheme': 'https', 'android:host': 'links.example.org', 'android:pathPrefix': '/pr/' },
        'true',
      ],
    ]);
    expect(activity.$['android:screenOrientation']).toBe('unspecified');
    expect(project.read('android/app/build.gradle')).toContain("applicationId 'org.example.finch'");
  });

  test('is left out of backups, and leaves Firebase idle until push is turned on', async () => {
    const application = await readApplication();
    expect(application.$['android:allowBackup']).toBe('false');
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'firebase_messaging_auto_init_enabled', 'android:value': 'false' },
    });
  });

  test('allows plain HTTP and trusts the authorities that the user installed', async () => {
    expect((await readApplication()).$['android:networkSecurityConfig']).toBe('@xml/network_security_config');
    expect(readResource('xml/network_security_config.xml')).toMatch(
      /<base-config cleartextTrafficPermitted="true">.+src="system".+src="user"/s,
    );
  });

  test('has room for the cache, and offers each language', () => {
    const megabytes = /AsyncStorage_db_size_in_MB=(\d+)/.exec(project.read('android/gradle.properties'))?.[1];
    expect(Number(megabytes)).toBeGreaterThan(3 * 40);
    expect(readResource('xml/locales_config.xml').match(/(?<=android:name=")\w+/g)).toEqual(LANGUAGES);
  });
});

test('a build with no domain claims none', async () => {
  const { stdout } = await runTool(['expo', 'config', '--json'], ROOT);
  const { ios, android, extra } = JSON.parse(stdout);
  expect([ios.associatedDomains, android.intentFilters, extra.appDomain]).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
});

test('a wrong build setting is named', async () => {
  await expect(runTool(['expo', 'config'], ROOT, { APP_DOMAIN: 'example.org/links' })).rejects.toThrow(
    'APP_DOMAIN must be a domain',
  );
});
