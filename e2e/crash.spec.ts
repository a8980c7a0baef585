import { register, test } from './support/accounts';
import { checkLook, expect, field, home, see, tap } from './support/app';

test('a screen that cannot be drawn offers a restart, keeps the data, and is in the log for support', async ({
  page,
  email,
}) => {
  await register(
    page,
    email,
    home([{ name: 'Cellar', tariffs: { '2024-01-01': 2 }, readings: { '2024-01-01': 0, '2024-02-01': 10 } }]),
  );
  await page.goto('/');
  await see(page, 'Cellar');
  await page.evaluate(() => {
    Object.defineProperty(Intl.DateTimeFormat.prototype, 'format', {
      get() {
        throw new RangeError('Cellar');
      },
    });
    // In the same task, since Home's own next drawing would take the tabs away.
    [...document.querySelectorAll('[role=tab]')].find(({ textContent }) => textContent === 'Statistics').click();
  });
  await see(page, 'Something went wrong');
  await checkLook(page, 'crash');

  await tap(page, 'Restart the app');
  await see(page, '$20.00');
  await tap(page, 'Settings');
  await tap(page, 'Contact support');
  await tap(page, 'Add the error log');
  await expect(field(page, 'Message')).toHaveValue(/draw a screen: RangeError/);
  await expect(field(page, 'Message')).not.toHaveValue(/Cellar/);
  await checkLook(page, 'support-with-log');
});
