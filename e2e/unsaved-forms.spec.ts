import * as images from '../app/test/images';
import { IDS, paidHome } from '../app/test/paid-home';
import {
  checkLook,
  expect,
  field,
  fill,
  historyRow,
  home,
  see,
  shown,
  startApp,
  tap,
  test,
  twoZoneMeter,
} from './support/app';
import { addPhotos, expectLoaded, file } from './support/photos';

test('a form moves to a second tab and back, with its photo, its payment and its day, and is saved once', async ({
  page,
  context,
}) => {
  await startApp(page, home([{ tariffs: { '2024-01-01': 2 }, readings: { '2024-07-20': 1000 } }]), {
    today: '2024-08-20',
  });
  await tap(page, 'Add reading');
  await fill(page, 'Reading', '11');
  await tap(page, 'Mark as paid', 'switch');
  await fill(page, 'Amount paid', '150');
  await addPhotos(page, 'Gallery', await file('receipt.jpg', images.jpeg(300, 400)));
  await expect(page.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();

  await page.clock.setSystemTime('2024-08-22T11:00:00Z');
  const second = await context.newPage();
  await startApp(second);
  await see(page, 'Open in another tab');
  await expect(field(second, 'Reading')).toHaveValue('11');
  await checkLook(second, 'form-reopened');
  await fill(second, 'Reading', '1100');

  await tap(page, 'Use it here');
  await expect(field(page, 'Reading')).toHaveValue('1100');
  await tap(page, 'Save');
  await see(page, '$50.00 still due');
  await expectLoaded(page.locator('img').last());
  await expect(historyRow(page, 'Aug 20, 2024')).toBeVisible();
  await tap(second, 'Use it here');
  await expect(field(second, 'Reading')).toHaveValue('');
});

for (const [path, label, text] of [
  ['/household', 'Name', 'Cottage'],
  ['/meter', 'Name', 'Garage'],
  ['/note', 'Title', 'Boiler'],
  ['/template', 'Name', 'Landlord'],
  ['/reminder', 'Time', '07:30'],
  ['/pay', 'Amount paid', '12'],
  [`/payment/${IDS.march}/edit`, 'Amount paid', '12'],
]) {
  test(`the form at ${path.replace(IDS.march, ':id')} outlasts reloads, until it is discarded`, async ({ page }) => {
    await startApp(page, paidHome(), { path });
    await fill(page, label, text);
    for (let reloads = 0; reloads < 2; reloads++) {
      await page.reload();
      await expect(field(page, label)).toHaveValue(text);
    }
    await tap(page, 'Back');
    await tap(page, 'Discard');
    await expect(page).toHaveURL('/');
    await page.reload();
    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
    await expect(shown(page, 'Reopened where you left off')).toHaveCount(0);
  });
}

test('a link opens over an unsaved list of meters, and Back leads to it', async ({ page }) => {
  await startApp(page, home([twoZoneMeter(), { name: 'Water' }]), { path: '/reading' });
  await page.getByLabel(/Night/).fill('500');
  await page.goto('/settings');
  await see(page, 'General');
  await tap(page, 'Back');
  await expect(page.getByLabel(/Night/)).toHaveValue('500');
  await page.getByLabel(/Day/).fill('1000');
  await tap(page, /^Save/);
  await see(page, /1000 \/ 500/);
});
