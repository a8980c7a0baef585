import { readFile } from 'node:fs/promises';
import { expect, tap } from './app';

export const file = async (name, bytes) => ({ name, mimeType: 'image/jpeg', buffer: await bytes });

/** Presses one of the photo field's buttons and answers the browser's file dialog. */
export async function addPhotos(page, button, files) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: button }).last().click();
  await (await chooser).setFiles(files);
}

export const photosDone = (page) => expect(page.getByLabel('Preparing the photo')).toHaveCount(0, { timeout: 60_000 });

/** The bytes of the stored files of one size, in no order. */
export async function storedPhotos(page, size = 'full') {
  const files = await page.evaluate(
    (wanted) =>
      new Promise((resolve) => {
        indexedDB.open('meter-photos').onsuccess = ({ target: { result: database } }) => {
          const store = database.transaction('files').objectStore('files');
          const [keys, values] = [store.getAllKeys(), store.getAll()];
          values.onsuccess = () => resolve(values.result.filter((_, index) => keys.result[index][2] === wanted));
        };
      }),
    size,
  );
  return files.map((bytes) => Buffer.from(bytes));
}

export const expectLoaded = (image) => expect.poll(() => image.evaluate((img) => img.naturalWidth)).toBeGreaterThan(0);

/** The page that the app handed to the print dialog. */
export const printedPage = (page) =>
  page.locator('#printed').evaluate(({ shadowRoot }) => `<!doctype html>${shadowRoot.innerHTML}`);

/** Presses a button and gives the file that it downloads. */
export async function downloaded(page, button) {
  const [download] = await Promise.all([page.waitForEvent('download', { timeout: 60_000 }), tap(page, button)]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
