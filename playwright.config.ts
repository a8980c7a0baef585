import { defineConfig } from '@playwright/test';
import { DEVICE, LAUNCH } from './e2e/support/browser';
import { findLightChromium } from './scripts/chromium.js';

// A test's page is gone before optimised code would pay for its making, and the other cores are running tests.
const SHORT_LIVED = '--js-flags=--no-turbofan --no-maglev --single-threaded-gc --min-semi-space-size=32';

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
    launchOptions: { ...LAUNCH, args: [...LAUNCH.args, SHORT_LIVED], executablePath: findLightChromium() },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
