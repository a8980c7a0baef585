import { randomUUID } from 'node:crypto';
import { insert } from '@meters/core';
import { register, signIn, syncNow, test } from './support/accounts';
import { checkLook, expect, fill, home, see, shown, tap } from './support/app';

const flat = () => [
  ...home([{ tariffs: { '2024-01-01': 3 }, readings: { '2024-01-15': 100 } }]),
  insert('note', randomUUID(), { title: 'Boiler', body: 'Service is due' }),
];

async function onTwoDevices(page, other, email) {
  await register(page, email, flat());
  await syncNow(page);
  await signIn(other, email);
}

const setVisibility = (page, value) =>
  page.evaluate((state) => {
    Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);

test('an edit shows on an open app with no tap, and of two at once both texts stay', async ({ page, other, email }) => {
  await onTwoDevices(page, other, email);
  for (const [device, text] of [
    [page, 'The engineer comes on Monday'],
    [other, 'Ask about the pressure valve'],
  ]) {
    await tap(device, 'Notebook', 'tab');
    await tap(device, /^Boiler/);
    await device.locator('textarea').fill(text);
  }
  await tap(page, 'Save');
  await tap(other, 'Save');
  for (const device of [page, other]) {
    await see(device, 'Ask about the pressure valve');
    await expect(device.getByRole('button', { name: /on Monday.*Other version/ })).toHaveCount(1);
  }
  await checkLook(page, 'note-other-version');
});

test('no pull waits while the app is out of view', async ({ page, email }) => {
  const waiting = new Set();
  page.on('request', (request) => request.url().includes('wait=') && waiting.add(request));
  for (const end of ['requestfinished', 'requestfailed']) page.on(end, (request) => waiting.delete(request));
  await register(page, email, flat());
  for (const [state, count] of [
    ['visible', 1],
    ['hidden', 0],
    ['visible', 1],
  ]) {
    await setVisibility(page, state);
    await page.waitForTimeout(1000);
    await expect.poll(() => waiting.size).toBe(count);
  }
});

test('a clock ten years ahead holds its reading until both are mended', async ({ page, other, email }) => {
  await onTwoDevices(page, other, email);
  const year = new Date().getFullYear() + 10;
  await page.clock.setSystemTime(`${year}-03-10T11:00:00Z`);
  await page.reload();
  await tap(page, 'Add reading for Electricity');
  await fill(page, 'Reading', '125');
  await tap(page, 'Save');
  await tap(page, 'Yes, save it');
  await see(page, 'Saved');
  await tap(page, 'Back');
  await see(page, new RegExp(`It is Mar 10, ${year} on this device`));
  await checkLook(page, 'wrong-clock');

  await page.clock.setSystemTime(new Date());
  await tap(page, 'Check again');
  await see(page, /is still to come, so this has not synced/);
  await checkLook(page, 'future-reading');
  await expect(shown(other, /125/)).toHaveCount(0);
  await tap(page, 'Change the date');
  await fill(page, 'Date', '2024-02-15');
  await tap(page, 'Save');
  await see(other, /125/);
});

test('sync that has failed for a day shows on Home', async ({ page, email }) => {
  await register(page, email, flat());
  await page.route('**/sync/**', (route) => route.abort());
  await page.goto('/sync');
  await see(page, /The server cannot be reached/);
  await tap(page, 'Sync now');
  await page.clock.setSystemTime(Date.now() + 25 * 3_600_000);
  await page.goto('/');
  await see(page, /Sync has been stuck since/);
  await checkLook(page, 'sync-stuck');
  await page.unrouteAll();
  await expect(shown(page, /Sync has been stuck since/)).toHaveCount(0);
});
