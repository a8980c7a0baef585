import { insert } from '@meters/core';
import { randomUUID } from 'node:crypto';
import { jpeg } from '../app/test/images';
import { register, signIn, syncNow, test } from './support/accounts';
import { checkLook, expect, fill, historyRow, home, see, startApp, tap, twoZoneMeter } from './support/app';
import { linkOf } from './support/composer';
import { addPhotos, expectLoaded, file, photosDone, printedPage } from './support/photos';

const today = '2024-08-20';
const water = (name, utility, rate, value) => ({
  name,
  utility,
  unit: 'm³',
  tariffs: { '2024-01-01': rate },
  readings: { '2024-07-20': value },
});

const monthly = {
  cycle: { months: 1, billedOn: today },
  lines: [{ name: '', kind: 'fixed', price: '800', per: 'bill' }],
};
const RENT = {
  name: 'Rent',
  utility: 'other',
  source: 'none',
  firstBillOn: '2024-08-21',
  tariffs: { [today]: monthly },
};

async function addKind(page, kind) {
  await tap(page, 'Add meter');
  await tap(page, /^Solar, a tank/);
  await tap(page, kind);
}

test('a flat’s month goes from readings to one payment and one message', async ({ page }) => {
  test.slow();
  const meters = [
    water('Cold water', 'cold-water', 2, 120),
    water('Hot water', 'hot-water', 9, 40),
    twoZoneMeter({ '2024-07-20': [1000, 500] }),
  ];
  const body = '{#meters}{meter}: {value}{/meters}\nTotal: {total}';
  const template = insert('template', randomUUID(), { name: 'Landlord', channel: 'sms', recipient: '5550100', body });
  await startApp(page, [...home(meters), template], { today });

  await tap(page, 'Add meter');
  await tap(page, /^Solar, a tank/);
  await checkLook(page, 'kinds');
  await tap(page, /^Worked out from other meters/);
  await tap(page, 'Save');
  await see(page, 'Add at least one meter.');
  for (const name of ['Cold water', 'Hot water'])
    await page.getByRole('radiogroup', { name }).getByRole('radio', { name: 'Add' }).click();
  await checkLook(page, 'kinds-derived');
  await fill(page, 'Price', '2,5');
  await tap(page, 'Save');
  for (const [name, price] of [
    ['Refuse', '12'],
    ['Internet', '30'],
  ]) {
    await addKind(page, /^A bill with no meter/);
    await fill(page, 'Name', name);
    await fill(page, 'Price', price);
    if (name === 'Refuse') await checkLook(page, 'kinds-service');
    await tap(page, 'Save');
  }

  await see(page, '0 of 3');
  await tap(page, 'Add reading');
  await fill(page, 'Cold water', '128');
  await page.keyboard.type('\n43\n1010\n505');
  await see(page, '$27.50');
  await see(page, '$130.50');
  await tap(page, 'Save and send');
  await see(page, /Sewage: 11\s+Refuse: \$12.00\s+Internet: \$30.00\s+Total: \$172.50/);
  expect(await linkOf(page, 'Send by SMS')).toContain('Sewage%3A%2011');
  await tap(page, 'Sent');
  await see(page, '6 readings marked as sent');

  await page.getByRole('button', { name: /^Refuse/ }).scrollIntoViewIfNeeded();
  await checkLook(page, 'kinds-home');
  await tap(page, 'Due: $172.50');
  await tap(page, 'Mark 6 readings as paid');
  await tap(page, 'Save payment');
  await see(page, 'Payment saved');
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Due: $0.00' })).toBeVisible();
  await tap(page, /^Sewage/);
  await expect(historyRow(page, 'Aug 20, 2024')).toHaveAccessibleName(/\$27.50 11 m³ Paid Sent/);
  await historyRow(page, 'Aug 20, 2024').click();
  await see(page, /Worked out from Cold water \(8 m³\), Hot water \(3 m³\)/);
  await checkLook(page, 'kinds-sewage');
});

test('a solar home ends in credit', async ({ page }) => {
  await startApp(page, home(), { today });
  await addKind(page, /^Solar, with a feed-in counter/);
  await fill(page, 'Consumption', '0.3');
  await fill(page, 'Feed-in', '0.085');
  await fill(page, 'Standing charge', '3');
  await checkLook(page, 'kinds-solar-tariff');
  await tap(page, 'Save');
  for (const [day, used, fedIn] of [
    ['2024-07-20', '1000', '2000'],
    [today, '1040', '2701'],
  ]) {
    await tap(page, 'Add reading');
    await fill(page, 'Date', day);
    await fill(page, 'From the grid', used);
    await fill(page, 'Feed-in', fedIn);
    await tap(page, 'Save');
  }
  await see(page, 'Credit on this meter');
  await see(page, '40 kWh used, 701 kWh fed in');
  await page.goto('/');
  await expect(page.getByRole('button', { name: /\$44.59 Earned this month/ })).toBeVisible();
  await checkLook(page, 'kinds-solar-home');
  await tap(page, 'Statistics for Electricity');
  await page.getByText(/^Earned \$/).scrollIntoViewIfNeeded();
  await checkLook(page, 'kinds-solar-statistics');
});

test('a tank asks about its delivery and says when it runs out, and a bill appears at midnight', async ({ page }) => {
  const tank = {
    name: 'Oil',
    utility: 'heating',
    unit: 'l',
    counts: 'down',
    tariffs: { '2024-01-01': 1 },
    readings: { '2024-01-20': 1900, '2024-04-20': 900 },
  };
  await startApp(page, home([tank, RENT]), { today });
  await tap(page, 'Add reading');
  await fill(page, 'What is left', '2100');
  await tap(page, 'Save');
  await tap(page, /^Yes, it was filled/);
  await fill(page, 'Added since the previous reading', '1500');
  await see(page, '$300.00');
  await checkLook(page, 'kinds-tank-form');
  await tap(page, 'Save');
  await see(page, 'Filled');
  await page.goto('/');
  await see(page, /^Runs out around/);
  await see(page, 'Next bill on Aug 21, 2024');
  await page.clock.setSystemTime('2024-08-21T06:00:00Z');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await see(page, 'Next bill on Sep 21, 2024');
  await checkLook(page, 'kinds-tank-home');
});

test('a service’s invoice reaches another device, and is the receipt in its proof', async ({ page, other, email }) => {
  await register(page, email, home([{ ...RENT, firstBillOn: today, lastBillOn: today }]));
  await tap(page, /^Rent/);
  await historyRow(page, 'Aug 20, 2024').click();
  await addPhotos(page, 'Gallery', await file('invoice.jpg', jpeg(600, 800)));
  await photosDone(page);
  await expectLoaded(page.locator('img').last());
  await page.goto('/');
  await syncNow(page);

  await signIn(other, email);
  await tap(other, 'Statistics', 'tab');
  await see(other, '$800.00');
  await checkLook(other, 'kinds-service-statistics');
  await tap(other, 'Payments', 'tab');
  await tap(other, 'Mark as paid');
  await tap(other, 'Save payment');
  await tap(other, 'Proof');
  const proof = await other.context().newPage();
  await proof.setContent(await printedPage(other));
  await expect(proof.locator('.reading')).toContainText(/Aug 20 – Sep 19, 2024.*1 bill × 800.00/s);
  await expect(proof.locator('figcaption')).toHaveCount(1);
});
