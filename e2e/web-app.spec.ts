import { gzipSync } from 'node:zlib';
import * as images from '../app/test/images';
import { note, twoMeters } from '../app/test/messaging-data';
import { IDS, paidHome } from '../app/test/paid-home';
import { checkLook, expect, fill, home, see, shown, startApp, tap, test } from './support/app';
import { addPhotos, downloaded, file } from './support/photos';

/** What release 1.0 needed, in gzipped bytes. */
const HOME_SCRIPT_LIMIT = 1_193_000;

test('Home and Add reading need no more script than the limit, and break no rule of the page', async ({ page }) => {
  const scripts = [];
  page.on('response', (reply) => reply.request().resourceType() === 'script' && scripts.push(reply.body()));
  await page.addInitScript(() => {
    globalThis.refused = [];
    addEventListener('securitypolicyviolation', ({ blockedURI }) => refused.push(blockedURI));
  });
  await page.route(/later-screens/, (route) => route.abort());
  await startApp(page, home([{}]));
  await tap(page, 'Add reading');
  await fill(page, 'Reading', '42');
  await tap(page, 'Save');
  await see(page, 'Saved');
  const bytes = (await Promise.all(scripts)).reduce((sum, script) => sum + gzipSync(script).length, 0);
  console.log(`Home needs ${bytes} bytes of gzipped script.`);
  expect(bytes).toBeGreaterThan(0);
  expect(bytes).toBeLessThanOrEqual(HOME_SCRIPT_LIMIT);
  expect(await page.evaluate(() => refused)).toEqual([]);

  await see(page, 'This screen has not loaded yet');
  await checkLook(page, 'screen-not-loaded');
  await page.unrouteAll();
  await tap(page, 'Try again');
  await see(page, 'Baseline');
});

test('Settings says how this browser installs the app, and warns where it would start empty', async ({ page }) => {
  await startApp(page, home([{}]), { path: '/settings' });
  await checkLook(page, 'settings-install');
  await page.evaluate(() =>
    dispatchEvent(Object.assign(new Event('beforeinstallprompt'), { prompt: async () => (globalThis.asked = true) })),
  );
  await tap(page, /^Install the app/);
  await page.waitForFunction(() => globalThis.asked);
  await tap(page, /^Install the app/);
  await see(page, /^Open the browser’s menu/);

  await page.addInitScript(() => (navigator.standalone = false));
  await page.reload();
  await tap(page, /^Install the app/);
  await see(page, /starts empty[^]*Add to Home Screen/);
  await checkLook(page, 'install-on-iphone');
  await tap(page, 'Back up now');
  await see(page, 'Save a backup');

  await page.addInitScript(() => Object.defineProperty(window, 'isSecureContext', { value: false }));
  await page.goto('/settings');
  await see(page, 'This address needs https first');
});

test('a reminder and a note go into the calendar', async ({ page }) => {
  const due = note('Boiler check', { dueAt: '2024-03-01T08:00:00.000Z' });
  await startApp(page, [...twoMeters(), due], { path: '/reminder', today: '2024-02-10' });
  await tap(page, 'Last day', 'radio');
  const monthly = await downloaded(page, /^Add to calendar/);
  expect(monthly.name).toBe('Time to read your meters.ics');
  expect(String(monthly.bytes).split('\r\n')).toEqual(
    expect.arrayContaining([
      'DTSTART:20240229T180000',
      'RRULE:FREQ=MONTHLY;BYMONTHDAY=-1',
      'DESCRIPTION:Electricity\\, Water',
    ]),
  );
  await checkLook(page, 'reminder-calendar');
  await tap(page, 'Save');
  await see(page, 'Saved');

  await page.goto(`/note?noteId=${due.id}`);
  const once = await downloaded(page, /^Add to calendar/);
  expect(String(once.bytes)).toMatch(/SUMMARY:Boiler check\r\n[^]*DTSTART:20240301T080000Z/);
  await checkLook(page, 'note-calendar');
});

test('printing the page gives the proof alone, until the user is back in the app', async ({ page }) => {
  await startApp(page, paidHome(), { path: `/payment/${IDS.march}` });
  await addPhotos(page, 'Gallery', await file('receipt.jpg', images.jpeg(900, 1200)));
  await expect(page.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();
  await page.evaluate(() => void (window.print = () => (globalThis.printedAs = document.title)));
  await tap(page, 'Proof of payment');
  await expect.poll(() => page.evaluate(() => globalThis.printedAs ?? '')).toMatch(/^Proof of payment 2025/);
  const proof = page.locator('#printed figure');
  await expect(proof).toBeHidden();

  await page.emulateMedia({ media: 'print', colorScheme: 'dark' });
  await expect(proof).toBeVisible();
  await expect(page.locator('#root')).toBeHidden();
  const pdf = await page.pdf({ path: process.env.SCREENSHOTS && `${process.env.SCREENSHOTS}/printed.pdf` });
  expect(String(pdf).match(/\/Type \/Page\b/g)).toHaveLength(2);

  await page.emulateMedia({ media: 'screen' });
  await shown(page, '1 of 10').click();
  await expect(proof).toHaveCount(0);
  await expect(page).toHaveTitle('Household Meter Reading');
});
