import { checkLook, fill, home, see, startApp, tap, test } from './support/app';

test('the chosen currency outlasts a reload', async ({ page }) => {
  await startApp(page, home());
  await tap(page, 'Settings');
  await checkLook(page, 'settings');
  await tap(page, /Currency/);
  await checkLook(page, 'currency');
  await fill(page, 'Search all currencies', 'swed');
  await tap(page, /SEK/, 'radio');
  await see(page, 'Saved');
  await checkLook(page, 'toast');
  await page.reload();
  await see(page, 'SEK');
});
