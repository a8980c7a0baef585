import { defineConfig } from '@playwright/test';

// Playwright only runs these tests. It cannot drive Debian's own Firefox and WebKit.
export default defineConfig({
  testMatch: '*.check.ts',
  outputDir: '../../test-results/other-browsers',
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  projects: [{ name: 'firefox' }, { name: 'webkit' }],
});
