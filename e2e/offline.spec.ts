import { readdir, readFile } from 'node:fs/promises';
import { addDays, localDay } from '@meters/core';
import * as images from '../app/test/images';
import { IDS, paidHome } from '../app/test/paid-home';
import { bill } from '../app/test/pdfs';
import { register, signIn } from './support/accounts';
import { checkLook, expect, field, fill, home, see, shown, startApp, tap } from './support/app';
import { cachedPaths, catalogue, cutOff, storedOffline, test } from './support/installed';
import { addPhotos, expectLoaded, file, photosDone } from './support/photos';

const SLOW = { timeout: 60_000 };
const LARGE = /pdfjs|heic-to|read-workbook/;
const lastMonth = addDays(localDay(new Date()), -30);
const meter = { id: IDS.water, tariffs: { '2024-01-01': 2 }, readings: { [lastMonth]: 1000 } };

test('it is installable, and with the server stopped a new tab saves a reading with a photo, which syncs later', async ({
  page,
  context,
  site,
  other,
  email,
}) => {
  const browser = await context.newCDPSession(page);
  const obstacles = async () => (await browser.send('Page.getInstallabilityErrors')).installabilityErrors;
  await page.goto('/health');
  expect(await obstacles()).not.toEqual([]);
  const pushed = page.waitForResponse(/sync\/push/, SLOW);
  await register(page, email, home([meter]));
  await Promise.all([pushed, storedOffline(page)]);
  expect(await obstacles()).toEqual([]);
  expect((await cachedPaths(page)).join()).not.toMatch(LARGE);
  await cutOff(page, site);
  await page.close();

  const cellar = await context.newPage();
  for (const name of ['Statistics', 'Payments', 'Notebook', 'Reminders', 'Settings', 'Sync']) {
    await cellar.goto(`/${name.toLowerCase()}`);
    await expect(cellar.getByRole('heading', { name }).first()).toBeVisible();
  }
  await cellar.goto('/');
  await tap(cellar, 'Add reading');
  await fill(cellar, 'Reading', '1100');
  await addPhotos(cellar, 'Gallery', await file('receipt.jpg', images.jpeg(300, 400)));
  await photosDone(cellar);
  await tap(cellar, 'Save');
  await see(cellar, 'Saved');

  await site.start();
  const uploaded = cellar.waitForResponse((reply) => reply.url().endsWith('/attachments') && reply.ok(), SLOW);
  await cellar.reload();
  expect((await uploaded).fromServiceWorker()).toBe(false);
  await signIn(other, email);
  await see(other, '1100 kWh');
  await other.goto(`/history?meterId=${meter.id}`);
  await see(other, '$200.00');
  await expectLoaded(other.locator('img').last());

  expect((await cachedPaths(cellar)).filter((path) => /^\/(health|auth|sync|attachments)/.test(path))).toEqual([]);
  expect((await cellar.goto('/health')).fromServiceWorker()).toBe(false);
});

test('once installed, it reads PDF, HEIC and workbook files with no network', async ({ page, site }) => {
  await startApp(page, paidHome());
  await storedOffline(page);
  await page.evaluate(() => dispatchEvent(new Event('appinstalled')));
  const built = await readdir(new URL('../app/dist', import.meta.url), { recursive: true, withFileTypes: true });
  const large = built.filter(
    (entry) => entry.isFile() && !entry.name.endsWith('.gz') && LARGE.test(`${entry.parentPath}/${entry.name}`),
  );
  await expect
    .poll(async () => (await cachedPaths(page)).filter((path) => LARGE.test(path)).length, SLOW)
    .toBe(large.length);
  await cutOff(page, site);

  await page.goto(`/payment/${IDS.march}`);
  await addPhotos(page, 'Add PDF', await file('bill.pdf', bill(1)));
  await expect(page.getByRole('button', { name: /^PDF 1 of 1/ })).toBeVisible(SLOW);
  await addPhotos(page, 'Gallery', await file('a.heic', readFile(new URL('fixtures/quarters.heic', import.meta.url))));
  await expect(page.getByRole('button', { name: /^Photo 2 of 2/ })).toBeVisible(SLOW);
  await page.goto('/import');
  await addPhotos(page, 'Choose a file', await file('cut.xlsx', Buffer.from('PK\x03\x04')));
  await see(page, 'This file is damaged, or is not a workbook');
});

test('a new release waits for the user, and keeps a half-typed form and the language in use', async ({
  page,
  site,
}) => {
  async function publish(release) {
    await site.release(release);
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange', { bubbles: true })));
    await expect(page.getByText('A new version of the app is ready.')).toBeAttached(SLOW);
  }
  const runs = (release) => page.waitForFunction((wanted) => globalThis.release === wanted, release);
  const catalogues = async () => (await cachedPaths(page)).filter((path) => /catalogue-(xx|yy)/.test(path));
  await startApp(page, home([meter]));
  await storedOffline(page);
  await page.addScriptTag({ url: catalogue('xx', 1) });
  await tap(page, 'Add reading');
  await fill(page, 'Reading', '11');

  await publish(2);
  await runs(1);
  await page.evaluate(() => location.reload());
  await runs(2);
  await expect(field(page, 'Reading')).toHaveValue('11');
  await expect.poll(catalogues).toEqual([catalogue('xx', 2)]);
  await fill(page, 'Reading', '1100');
  await tap(page, 'Save');
  await see(page, 'Saved');
  await tap(page, 'Back');

  await publish(3);
  await checkLook(page, 'home-update');
  await cutOff(page, site);
  await tap(page, 'Update now');
  await runs(3);
  await see(page, '1100 kWh');
  await expect(shown(page, 'Update now')).toHaveCount(0);
});
