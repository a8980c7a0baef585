import { register, signIn, syncNow, test } from './support/accounts';
import { checkLook, expect, fill, historyRow, home, see, shown, tap } from './support/app';

const openHistory = (page) => shown(page, 'Electricity').first().click();

async function onTwoDevicesOffline(page, other, email, meter) {
  await register(page, email, home([{ tariffs: { '2024-01-01': 3 }, ...meter }]));
  await syncNow(page);
  await signIn(other, email);
  for (const device of [page, other]) await device.context().setOffline(true);
}

async function syncInTurn(...devices) {
  for (const device of devices) {
    await device.context().setOffline(false);
    await syncNow(device);
  }
}

async function saveReading(page, value, day) {
  if (day) await fill(page, 'Date', day);
  await fill(page, 'Reading', value);
  await tap(page, 'Save');
}

test('of two corrections of one reading the later wins, though it syncs first', async ({ page, other, email }) => {
  await onTwoDevicesOffline(page, other, email, { readings: { '2024-01-15': 100, '2024-02-15': 110 } });
  for (const [device, value] of [
    [page, '120'],
    [other, '130'],
  ]) {
    await openHistory(device);
    await historyRow(device, 'Feb 15, 2024').click();
    await tap(device, 'Edit reading');
    await saveReading(device, value);
    await expect(historyRow(device, 'Feb 15, 2024')).toContainText(value);
    await tap(device, 'Back');
  }
  await syncInTurn(other, page, other);
  for (const device of [page, other]) {
    await openHistory(device);
    await expect(historyRow(device, 'Feb 15, 2024')).toContainText(/\$90\.00.*130/);
  }
});

test('two readings that sync puts in one month raise the question of the fee', async ({ page, other, email }) => {
  await onTwoDevicesOffline(page, other, email, { fixedFee: '10', readings: { '2024-01-15': 100 } });
  for (const [device, value, day] of [
    [page, '110', '2024-02-10'],
    [other, '112', '2024-02-20'],
  ]) {
    await tap(device, 'Add reading for Electricity');
    await saveReading(device, value, day);
    await see(device, 'Saved');
    await tap(device, 'Back');
  }
  await syncInTurn(other, page);
  await see(page, 'How is the fixed fee charged?');
  await checkLook(page, 'home-fee-question');
  await expect(page.getByRole('button', { name: 'Due: $56.00' })).toBeVisible();
  await tap(page, 'Choose how');
  await tap(page, /^Once a month/);
  await expect(page.getByRole('button', { name: 'Due: $46.00' })).toBeVisible();
});
