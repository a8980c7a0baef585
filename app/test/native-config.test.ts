import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { expect, test } from 'vitest';

const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
const { ios, android } = JSON.parse(
  execFileSync(process.execPath, [expo, 'config', '--type', 'introspect', '--json'], {
    cwd: new URL('..', import.meta.url),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  }),
)._internal.modResults;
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

test('Android declares only what the app uses', () => {
  const kept = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(kept.map(({ $ }) => $['android:name'].split('.').pop()).sort()).toEqual([
    'INTERNET',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('an Android release build reaches a server without a certificate', () => {
  expect(application['android:usesCleartextTraffic']).toBe('true');
});

test('Android’s backup takes the readings and photos along to a new phone', () => {
  expect(application['android:allowBackup']).toBe('true');
  expect(application).not.toHaveProperty('android:dataExtractionRules');
  expect(application).not.toHaveProperty('android:fullBackupContent');
});
