import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

// Logic runs here as `*.test.ts`. Screens run in Jest, on both phone presets, as `*.test.tsx`.
const ALL = '{core,server,app}/{src,test}/**/*.test.ts';
// These mock a module or keep state in one. The others share their modules, since loading them takes seconds a file.
const ISOLATED = ['app/src/**/*.test.ts', 'server/test/{backup,photos}.test.ts'];

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('app/src', import.meta.url)) } },
  test: {
    projects: [
      { extends: true, test: { name: 'isolated', include: ISOLATED } },
      { extends: true, test: { name: 'shared', include: [ALL], exclude: ISOLATED, isolate: false } },
    ],
    globalSetup: ['server/test/bundle-for-tests.ts'],
    setupFiles: ['core/test/seed-properties.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
