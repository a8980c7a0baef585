import { home } from '../app/test/homes';
import * as images from '../app/test/images';
import { storedAfter } from '../app/test/memory-disk';
import { expect, fill, see, startApp, tap, test } from './support/app';
import { storeOnDevice } from './support/browser';
import { addPhotos, expectLoaded, file } from './support/photos';

const pageCount = (page) =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        indexedDB.open('meters-rows-local').onsuccess = ({ target: { result: database } }) => {
          database.transaction('records').objectStore('records').count().onsuccess = ({ target }) =>
            resolve(target.result);
        };
      }),
  );

/** One meter, whose name was changed 300 times. */
async function storeLongLog(page) {
  const stored = await storedAfter(home([{ name: 'Name 0' }]));
  const [key, text] = stored.find(([name]) => name.startsWith('meter/'));
  const renames = Array.from({ length: 300 }, (_, index) => [key, text.replace('Name 0', `Name ${index + 1}`)]);
  await storeOnDevice(page, [...stored, ...renames]);
}

test('a launch rewrites a long log, and a save after that is kept', async ({ page }) => {
  await storeLongLog(page);
  await page.goto('/');
  await see(page, 'Name 300');
  expect(await pageCount(page)).toBe(1);

  await tap(page, 'Add reading');
  await fill(page, 'Reading', '42');
  await tap(page, 'Save');
  await see(page, 'Baseline');
  await page.goto('/');
  await see(page, 'Name 300');
  await see(page, '42 kWh');
});

test('a rewrite that fails leaves the log whole, and the app opens', async ({ page }) => {
  await storeLongLog(page);
  await page.addInitScript(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (...written) {
      const request = put.apply(this, written);
      request.addEventListener('success', () => this.transaction.abort());
      return request;
    };
  });
  for (let launch = 0; launch < 2; launch++) {
    await page.goto('/');
    await see(page, 'Name 300');
    expect(await pageCount(page)).toBe(3);
  }
});

test('rows and photos are saved after the browser has closed their connections', async ({ page }) => {
  await page.addInitScript(() => {
    // Each connection serves one transaction, and closes with no event.
    const { transaction } = IDBDatabase.prototype;
    IDBDatabase.prototype.transaction = function (...asked) {
      const opened = transaction.apply(this, asked);
      this.close();
      return opened;
    };
  });
  await startApp(page, home([{}]));
  await tap(page, 'Add reading');
  await fill(page, 'Reading', '42');
  await addPhotos(page, 'Gallery', await file('receipt.jpg', images.jpeg(300, 400)));
  await tap(page, 'Save');
  await see(page, 'Saved');
  await page.reload();
  await see(page, 'Baseline');
  await expectLoaded(page.locator('img').last());
});

test('once the site’s data is erased under the open app, a save fails and starts no partial store', async ({
  page,
  baseURL,
}) => {
  await startApp(page, home([{}]));
  await tap(page, 'Add reading');
  await fill(page, 'Reading', '42');
  const browser = await page.context().newCDPSession(page);
  await browser.send('Storage.clearDataForOrigin', { origin: baseURL, storageTypes: 'indexeddb' });
  await tap(page, 'Save');
  await see(page, /closed or erased the app’s storage/);
  expect(await page.evaluate(async () => (await indexedDB.databases()).map(({ name }) => name))).not.toContain(
    'meters-rows-local',
  );
});
