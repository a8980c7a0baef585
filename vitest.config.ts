import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

// Logic runs here as `*.test.ts`. Screens run in Jest, on both phone presets, as `*.test.tsx`.
export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('app/src', import.meta.url)) } },
  test: {
    include: ['{core,server,app}/{src,test}/**/*.test.ts'],
    globalSetup: ['server/test/bundle-for-tests.ts'],
    setupFiles: ['core/test/seed-properties.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
