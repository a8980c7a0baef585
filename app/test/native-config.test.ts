import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { expect, test } from 'vitest';
import { dependencies } from '../package.json';
import english from '../src/locales/en/native.json';
import { LANGUAGE_CODES } from '../src/locales/languages';

const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
const config = JSON.parse(
  execFileSync(process.execPath, [expo, 'config', '--type', 'introspect', '--json'], {
    cwd: new URL('..', import.meta.url),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  }),
);
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;
const application = manifest.application[0].$;

test('iOS asks only for what the app uses, in the app’s own words', () => {
  const reasons = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(reasons.map(([key]) => key).sort()).toEqual([
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  expect(reasons.join()).not.toMatch(/Expo|PRODUCT_NAME/);
  expect(ios.entitlements).toEqual({});
});

test('the system has the prompts in each language on offer, and in English for any other', () => {
  expect(Object.keys(config.locales)).toEqual(expect.arrayContaining(LANGUAGE_CODES));
  expect(Object.values(config.locales).filter((file) => !existsSync(new URL(`../${file}`, import.meta.url)))).toEqual(
    [],
  );
  expect(ios.infoPlist).toMatchObject(english.ios);
});

test('Android declares only what the app uses', () => {
  const kept = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(kept.map(({ $ }) => $['android:name'].split('.').pop()).sort()).toEqual([
    'INTERNET',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('the libraries’ own manifests add only what the app uses', () => {
  const libraries = Object.keys(dependencies).flatMap((name) => {
    const file = new URL(`../../node_modules/${name}/android/src/main/AndroidManifest.xml`, import.meta.url);
    return existsSync(file) ? [readFileSync(file, 'utf8')] : [];
  });
  const asked = libraries.join().matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g);
  const settled = manifest['uses-permission'].map(({ $ }) => $['android:name']);
  const added = new Set([...asked].map(([, name]) => name).filter((name) => !settled.includes(name)));
  expect([...added].map((name) => name.split('.').pop()).sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
  ]);
});

test('storage is asked for only up to Android 9', () => {
  const storage = manifest['uses-permission'].find(({ $ }) => $['android:name'].endsWith('WRITE_EXTERNAL_STORAGE'));
  expect(storage.$).toMatchObject({ 'android:maxSdkVersion': '28', 'tools:replace': 'android:maxSdkVersion' });
});

test('a phone set to a right-to-left language does not mirror the screens', () => {
  expect(application['android:supportsRtl']).toBe('false');
  expect(ios.infoPlist.ExpoLocalization_supportsRTL).toBe(false);
});

test('iOS allows plain HTTP on the home network alone', () => {
  expect(ios.infoPlist.NSAppTransportSecurity).toMatchObject({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

test('an Android release build reaches a server without a certificate', () => {
  expect(application['android:usesCleartextTraffic']).toBe('true');
});

test('Android’s backup takes the readings and photos along to a new phone', () => {
  expect(application['android:allowBackup']).toBe('true');
  expect(application).not.toHaveProperty('android:dataExtractionRules');
  expect(application).not.toHaveProperty('android:fullBackupContent');
});

test('iOS starts through a scene, without which a build from Xcode 27 crashes at launch', () => {
  const scenes = ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  expect(scenes).toMatchObject([{ UISceneDelegateClassName: expect.stringContaining('SceneDelegate') }]);
});
