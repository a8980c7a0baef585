import { test as base, expect, see, startApp, tap } from './support/app';
import formatOne from './fixtures/device-format-1.json' with { type: 'json' };

// All that a signed-in browser held under format 1: synced rows, queued ones and a receipt. Never rewrite it.
const test = base.extend({
  storageState: ({ server }, use) =>
    use({ cookies: [], origins: [{ origin: server.url, localStorage: [], indexedDB: formatOne }] }),
});

test('a device store of format 1 opens whole', async ({ page }) => {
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
