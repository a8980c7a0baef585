import { rm } from 'node:fs/promises';
import { logPages } from '../../app/src/lib/disk-log';
import { findChromium } from '../../scripts/chromium.js';
import { spawnServer } from '../../server/test/spawn-server';
import { makeTempFolder } from '../../server/test/environment';

export const LAUNCH = { executablePath: findChromium(), args: ['--disable-quic'] };

export const DEVICE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'Europe/Prague',
  // Storing the app would slow every test, and hide requests from those that watch them.
  serviceWorkers: 'block' as const,
};

/** The real server with the web build, on a free port and an empty data folder. */
export async function serveApp(env = {}) {
  const dataDir = await makeTempFolder();
  const { url, stop } = await spawnServer({ DATA_DIR: dataDir, ...env });
  return { url, dataDir, stop: () => stop().then(() => rm(dataDir, { recursive: true })) };
}

/** Puts key-value entries into the browser's store before the app opens it. */
export async function storeOnDevice(page, entries, disk = 'rows-local') {
  await page.goto('/health');
  await page.evaluate(
    ([name, json]) =>
      new Promise((resolve, reject) => {
        const opening = indexedDB.open(name, 1);
        opening.onupgradeneeded = () => opening.result.createObjectStore('records');
        opening.onsuccess = () => {
          const transaction = opening.result.transaction('records', 'readwrite');
          const log = transaction.objectStore('records');
          log.count().onsuccess = ({ target: { result: count } }) =>
            JSON.parse(json).forEach((text, index) => log.put(text, [count + index]));
          transaction.oncomplete = () => resolve(opening.result.close());
          transaction.onabort = () => reject(transaction.error);
        };
      }),
    [`meters-${disk}`, JSON.stringify(logPages(entries))],
  );
}
