import { defineConfig } from '@playwright/test';
import { DEVICE, LAUNCH } from './e2e/support/browser';
import { findLightChromium } from './scripts/chromium.js';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './server/test/bundle-for-tests.ts',
  fullyParallel: true,
  forbidOnly: true,
  // A test that passes only at its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: '100%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...DEVICE,
    launchOptions: { ...LAUNCH, executablePath: findLightChromium() },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
