import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';

const appDir = join(import.meta.dirname, '..');
const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
const release = {
  APP_VARIANT: 'production',
  APP_ID: 'com.acme.lawn',
  API_URL: 'https://app.acme.example/api',
};

/** The configuration after every plugin has run, with no native folder made. */
async function introspect(settings) {
  const env = {
    PATH: process.env.PATH,
    HOME: process.env.HOME,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_DOTENV: '1',
    ...settings,
  };
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [expoCli, 'config', '--type', 'introspect', '--json'],
    { cwd: appDir, env },
  );
  const config = JSON.parse(stdout);
  const { ios, android } = config._internal.modResults;
  return { config, ios, manifest: android.manifest.manifest };
}

const namesOf = (elements) => elements.map((element) => element.$['android:name']);

describe('a production build', () => {
  let built;
  beforeAll(async () => {
    built = await introspect({ ...release, GOOGLE_MAPS_ANDROID_KEY: 'maps-key' });
  });

  test('asks iOS only for what it uses, and says why in both languages', () => {
    // The development launcher's own build step strips the local network entry from release builds.
    const asked = Object.keys(built.ios.infoPlist).filter(
      (key) => /UsageDescription$/.test(key) && key !== 'NSLocalNetworkUsageDescription',
    );
    expect(asked.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    for (const key of asked) {
      expect(built.ios.infoPlist[key]).toBe(built.config.locales.en.ios[key]);
      expect(built.config.locales.es.ios[key]).toMatch(/ /);
    }
    expect(JSON.stringify(built.ios.infoPlist)).not.toContain('Allow $(PRODUCT_NAME)');
    expect(built.ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  test('asks Android only for what it uses, and keeps its data out of backups', () => {
    const asked = built.manifest['uses-permission'].filter(
      (permission) => permission.$['tools:node'] !== 'remove',
    );
    expect(namesOf(asked).sort()).toEqual(
      ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'INTERNET', 'VIBRATE'].map(
        (name) => `android.permission.${name}`,
      ),
    );
    expect(built.manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('takes its identity, server and keys from the environment', () => {
    expect([built.config.ios.bundleIdentifier, built.manifest.$.package]).toEqual([
      'com.acme.lawn',
      'com.acme.lawn',
    ]);
    expect(built.config.extra).toMatchObject({ apiUrl: release.API_URL, hasGoogleMapsKey: true });
    expect(built.manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'maps-key' },
    });
    expect(built.ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
    expect(built.ios.entitlements['aps-environment']).toBe('production');
  });

  test("opens its own scheme and its server's links", () => {
    expect(built.ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('lawncare');
    expect(built.ios.entitlements['com.apple.developer.associated-domains']).toEqual([
      'applinks:app.acme.example',
    ]);
    const links = built.manifest.application[0].activity[0]['intent-filter']
      .flatMap((filter) => filter.data ?? [])
      .map((data) => data.$);
    expect(links).toContainEqual({ 'android:scheme': 'lawncare' });
    expect(links).toContainEqual({
      'android:scheme': 'https',
      'android:host': 'app.acme.example',
      'android:pathPrefix': '/orders',
    });
  });

  test('has an icon that the App Store accepts', async () => {
    expect(await sharp(join(appDir, built.config.icon)).metadata()).toMatchObject({
      width: 1024,
      height: 1024,
      hasAlpha: false,
    });
  });
});

test('a development build needs no settings, and installs beside the real app', async () => {
  const { config } = await introspect({});
  expect(config.ios.bundleIdentifier).toBe('com.example.lawncare.dev');
  expect(config.extra.hasGoogleMapsKey).toBe(false);
});

test.each([
  [{ API_URL: '' }, 'Set API_URL'],
  [{ API_URL: 'http://app.acme.example/api' }, 'must be https'],
  [{ APP_ID: '' }, 'Set APP_ID'],
])('a release with %o is refused', async (change, reason) => {
  await expect(introspect({ ...release, ...change })).rejects.toThrow(reason);
});

test('each build profile selects its own variant', () => {
  const { build } = JSON.parse(readFileSync(join(appDir, 'eas.json'), 'utf8'));
  for (const name of ['development', 'preview', 'production']) expect(build[name].env.APP_VARIANT).toBe(name);
});
