import { bundleServer } from '../../scripts/bundle-server.js';

/** Runs once before Vitest's or Playwright's tests. The bundle is what ships, and starts faster than the source. */
export default async function bundleForTests() {
  process.env.TEST_SERVER_BUNDLE = await bundleServer('for-tests.js');
}
