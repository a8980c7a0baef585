import { test as base, expect, historyRow, home, see, startApp, tap } from './support/app';
import { expectLoaded } from './support/photos';
import formatTwo from './fixtures/2.0.0/device.json' with { type: 'json' };
import formatOne from './fixtures/device-format-1.json' with { type: 'json' };

// A fixture is all that a signed-in browser held: synced rows, queued ones and photos. Never rewrite one.
const testWith = (indexedDB) =>
  base.extend({
    storageState: ({ server }, use) =>
      use({ cookies: [], origins: [{ origin: server.url, localStorage: [], indexedDB }] }),
  });

testWith(formatOne)('a device store of format 1 opens whole', async ({ page }) => {
  await startApp(page);
  await see(page, 'Byt č. 4');
  await expect(page.getByText(/could not be read/)).toHaveCount(0);

  await tap(page, /^Electricity/);
  await see(page, 'No. B-2');
  for (const row of [
    /^Apr 15, 2024.*€552\.00.*100 \/ 20 kWh/,
    /^Mar 15, 2024.*€554\.50.*100\.5 \/ 20 kWh.*Meter replaced/,
    // Its values were saved after it was sent, which release 1.0 stored but did not show.
    /^Feb 15, 2024.*€610\.00.*100 \/ 50 kWh.*Paid.*Changed since sent.*Rolled over/,
    /^Jan 15, 2024.*Baseline/,
  ]) {
    await expect(page.getByRole('button', { name: row })).toBeVisible();
  }
  await tap(page, /Photo 1 of 1/);
  await expect
    .poll(() =>
      page
        .locator('img')
        .last()
        .evaluate((photo) => photo.naturalHeight),
    )
    .toBe(64);

  for (const [path, text] of [
    ['/notebook', 'Ask about the main valve'],
    ['/notebook', 'Ask about the valve'],
    ['/templates', 'Landlord'],
    ['/reminders', /6:00/],
    ['/settings', 'home@example.com'],
  ]) {
    await page.goto(path);
    await see(page, text);
  }
});

base('a payment that format 1 stored with no day is given none', async ({ page }) => {
  const readings = { '2024-01-15': 0, '2024-02-15': { values: 10, paid: true } };
  await startApp(page, home([{ tariffs: { '2024-01-01': 2 }, readings }]), { path: '/payments' });
  await expect(page.getByRole('button', { name: /^Electricity/ })).toHaveText(/\$20\.00.*Paid$/);
});

testWith(formatTwo)('a device store of format 2 opens whole', async ({ page }) => {
  await startApp(page);
  await see(page, 'Byt č. 4');
  await see(page, '€2,112.00');
  await expect(page.getByText(/could not be read/)).toHaveCount(0);
  await tap(page, /^Electricity/);
  await expect(historyRow(page, 'Jan 31, 2025')).toContainText(/€610\.00.*Sent.*Rolled over/);

  await page.goto('/notebook');
  const photos = page.getByRole('button', { name: /Photo 1 of 1/ }).locator('img');
  await expect(photos).toHaveCount(2);
  for (const photo of await photos.all()) await expectLoaded(photo);
  await page.goto('/settings');
  await see(page, 'home@example.com');
});
