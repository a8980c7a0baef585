import { storedAfter } from '../app/test/memory-disk';
import { checkLook, expect, field, fill, home, see, shown, startApp, tap, test, twoZoneMeter } from './support/app';
import { storeOnDevice } from './support/browser';

const today = '2024-08-20';
const readings = { '2024-06-20': [1000, 500], '2024-07-20': [1100, 550], '2024-08-20': [1200, 600] };

async function editMeter(page) {
  await tap(page, /^Electricity/);
  await tap(page, 'More');
  await tap(page, 'Edit meter');
}

test('acceptance 12: deleting a household removes all that is in it from the device', async ({ page }) => {
  await startApp(page, [...home([twoZoneMeter(readings)]), ...home([], { name: 'Cottage' })], { today });
  await tap(page, /switch household/);
  await checkLook(page, 'households');
  await tap(page, 'Flat', 'radio');
  await tap(page, 'Flat, switch household');
  await tap(page, /Edit household/);
  await tap(page, 'Delete household');
  await see(page, /Its 1 meter and 3 readings go with it/);
  await tap(page, 'Delete');
  await see(page, 'Household deleted');
  await expect(page).toHaveURL('/');
  await page.reload();
  await see(page, 'Add your first meter');
  await tap(page, 'Cottage, switch household');
  await expect(page.getByRole('radio')).toHaveCount(1);
});

test('a raised fee leaves earlier readings alone, and an archived meter leaves Home', async ({ page }) => {
  await startApp(page, home([{ ...twoZoneMeter(readings), fixedFee: '10' }]), { today });
  await editMeter(page);
  await expect(page.getByRole('radiogroup', { name: 'Zones' }).getByRole('radio', { name: '3' })).toBeDisabled();
  await fill(page, 'Fixed monthly fee', '12');
  await fill(page, 'New fee from', '2024-08-01');
  await checkLook(page, 'meter-editor-fee');
  await tap(page, 'Save');
  await see(page, 'Changes 1 amount: $610.00 becomes $612.00.');
  await tap(page, 'Save');
  await expect(page.getByRole('button', { name: 'Due: $1,222.00' })).toBeVisible();

  await editMeter(page);
  await fill(page, 'Fee of 12.00 from', '2024-07-01');
  await fill(page, 'Unit', 'MWh');
  await tap(page, 'Save');
  await see(page, /5\.00 per kWh becomes 5\.00 per MWh/);
  await tap(page, 'Change the unit');
  await see(page, /^Changes 1 amount/);
  await tap(page, 'Save');
  await expect(page.getByRole('button', { name: 'Due: $1,224.00' })).toBeVisible();

  await editMeter(page);
  await tap(page, 'Archived', 'switch');
  await see(page, 'Saved');
  await page.goto('/');
  await see(page, 'Archived meters');
  await expect(page.getByRole('button', { name: 'Add reading for Electricity' })).toHaveCount(0);
});

test('a home with its own currency prints its sums in it, also where a link opens its meter', async ({ page }) => {
  const id = '00000000-0000-4000-8000-000000000001';
  await startApp(page, [...home([{ ...twoZoneMeter(readings), id }]), ...home([], { name: 'Cottage' })], { today });
  await tap(page, /switch household/);
  await tap(page, 'Flat', 'radio');
  await tap(page, 'Flat, switch household');
  await tap(page, /Edit household/);
  await tap(page, /^Currency/);
  await fill(page, 'Search all currencies', 'JPY');
  await tap(page, /^JPY/, 'radio');
  await tap(page, 'Save');
  await expect(page.getByRole('button', { name: 'Due: ¥1,200', exact: true })).toBeVisible();
  await tap(page, 'Flat, switch household');
  await tap(page, 'Cottage', 'radio');
  await see(page, 'Add your first meter');
  await page.goto(`/history?meterId=${id}`);
  await see(page, '¥600');
  await page.goto('/settings');
  await see(page, 'USD');
});

test('a failed write says so and keeps the form', async ({ page }) => {
  await startApp(page, home([{}]));
  await tap(page, 'Add reading');
  await fill(page, 'Reading', '42');
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (...written) {
      IDBObjectStore.prototype.put = put;
      put.apply(this, written);
      // The key is taken now, so this fails after the app has asked for the commit.
      return this.add(...written);
    };
  });
  await tap(page, 'Save');
  await see(page, /^Not saved/);
  const back = await page.getByRole('button', { name: 'Back' }).boundingBox();
  const onTop = () =>
    page.evaluate(({ x, y }) => document.elementFromPoint(x + 22, y + 22).closest('button')?.ariaLabel, back);
  await expect.poll(onTop, 'a toast leaves the page usable').toBe('Back');
  await see(page, /^Not saved/);
  await expect(field(page, 'Reading')).toHaveValue('42');
  await tap(page, 'Save');
  await see(page, 'Baseline');
});

test('a record that cannot be read is reported, and the app opens', async ({ page }) => {
  await storeOnDevice(page, [...(await storedAfter(home([{}]))), ['reading/broken', '{"queue":[{"fi']]);
  await page.goto('/');
  await see(page, '1 stored record could not be read');
  await see(page, 'Electricity');
});

test('only the newest tab writes', async ({ page, context }) => {
  await startApp(page, home([{}]));
  const second = await context.newPage();
  await startApp(second);
  await see(page, 'Open in another tab');
  await tap(page, 'Use it here');
  await see(page, 'Electricity');
  await see(second, 'Open in another tab');
});

test('the sample home calculates live, saves nothing and goes in one step', async ({ page }) => {
  await startApp(page, [], { today });
  await tap(page, 'Look at a sample home');
  await checkLook(page, 'home-sample');
  await page.setViewportSize({ width: 320, height: 640 });
  await checkLook(page, 'home-narrow');
  await page.setViewportSize({ width: 390, height: 844 });
  await tap(page, /^Gas/);
  await checkLook(page, 'history');
  await tap(page, 'Add reading');
  const previous = /[\d.]+/.exec(await shown(page, /^Previous: /).textContent())[0];
  await fill(page, 'Reading', (Number(previous) + 2).toFixed(3));
  await see(page, /^2 m³ × /);
  await tap(page, 'Save');
  await tap(page, 'Keep looking');
  await tap(page, 'Back');
  await tap(page, 'Discard');
  await page.goto('/');
  await tap(page, 'Remove sample');
  await see(page, 'Create your first household');
});

test('a second Enter or a second tap on Save does nothing more', async ({ page }) => {
  await startApp(page, home([{}]));
  await tap(page, 'Add reading');
  await fill(page, 'Reading', '42');
  await page.getByRole('button', { name: 'Save', exact: true }).hover();
  await page.mouse.down();
  await page.mouse.up();
  await page.waitForFunction(() => location.pathname === '/history');
  await page.mouse.down();
  await page.mouse.up();
  await tap(page, /Baseline/);
  await see(page, '42 kWh');

  await page.goto('/household');
  await fill(page, 'Name', 'Cottage');
  await Promise.all([page.keyboard.press('Enter'), page.keyboard.press('Enter')]);
  await tap(page, 'Cottage, switch household');
  await expect(page.getByRole('radio')).toHaveCount(2);
});

test('the browser’s Back closes a question and keeps the form under it', async ({ page }) => {
  await startApp(page, home([{ readings: { '2024-07-20': 100 } }]), { today });
  await tap(page, 'Add reading');
  await fill(page, 'Reading', '42');
  await tap(page, 'Save');
  await see(page, 'No, let me correct it');
  await page.evaluate(() => history.back());
  await expect(page.getByRole('alertdialog')).toHaveCount(0);
  await expect(field(page, 'Reading')).toHaveValue('42');
});
