import { appendFile, cp, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buildServiceWorker } from '../../scripts/build-service-worker.js';
import { makeTempFolder } from '../../server/test/environment';
import { spawnServer } from '../../server/test/spawn-server';
import { test as base } from './accounts';
import { DEVICE, LAUNCH } from './browser';

/** A script that is named as a language's is. */
export const catalogue = (language, release) => `/_expo/static/js/web/catalogue-${language}-${release}.js`;

/** Makes the build in `web` another release, whose script sets `globalThis.release`. */
async function makeRelease(web, release) {
  const page = await readFile(join(web, 'index.html'), 'utf8');
  const [script] = page.match(/\/_expo\/static\/js\/web\/index-\w+\.js/);
  const renamed = script.replace('.js', `${release}.js`);
  await rename(join(web, script), join(web, renamed));
  await appendFile(join(web, renamed), `\nglobalThis.release = ${release};`);
  await writeFile(join(web, 'index.html'), page.replace(script, renamed));
  for (const language of ['xx', 'yy']) {
    await rm(join(web, catalogue(language, release - 1)), { force: true });
    await writeFile(join(web, catalogue(language, release)), '');
  }
  buildServiceWorker(web);
}

/** A browser with a profile and service workers, and a `site` that can be stopped and given a new release. */
export const test = base.extend({
  // Playwright reads a fixture's needs from this pattern.
  site: async ({}, use) => {
    const folder = await makeTempFolder();
    const env = { DATA_DIR: join(folder, 'data'), WEB_DIR: join(folder, 'web') };
    await cp(new URL('../../app/dist', import.meta.url), env.WEB_DIR, { recursive: true });
    await makeRelease(env.WEB_DIR, 1);
    let server = await spawnServer(env);
    await use({
      url: server.url,
      stop: () => server.stop('SIGKILL'),
      start: async () => void (server = await spawnServer({ ...env, PORT: new URL(server.url).port })),
      release: (number) => makeRelease(env.WEB_DIR, number),
    });
    await server.stop();
    await rm(folder, { recursive: true });
  },
  baseURL: ({ site }, use) => use(site.url),
  context: async ({ playwright, baseURL }, use) => {
    const options = { ...LAUNCH, ...DEVICE, baseURL, serviceWorkers: 'allow' };
    const context = await playwright.chromium.launchPersistentContext('', options);
    await use(context);
    await context.close();
  },
});

export const storedOffline = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 60_000 });

export const cachedPaths = (page) =>
  page.evaluate(async () => {
    const requests = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });

/** Leaves the service worker as the only source of the app's files. */
export async function cutOff(page, site) {
  await site.stop();
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
}
