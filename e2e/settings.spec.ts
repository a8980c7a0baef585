import { checkLook, expect, fill, home, see, startApp, tap, test } from './support/app';

test('the chosen currency outlasts a reload', async ({ page }) => {
  await startApp(page, home());
  await tap(page, 'Settings');
  await checkLook(page, 'settings');
  await tap(page, /Currency/);
  await checkLook(page, 'currency');
  await fill(page, 'Search all currencies', 'swed');
  await tap(page, /SEK/, 'radio');
  await see(page, 'Saved');
  const back = await page.getByRole('button', { name: 'Back' }).boundingBox();
  const onTop = await page.evaluate(
    ({ x, y }) => document.elementFromPoint(x + 22, y + 22).closest('button')?.ariaLabel,
    back,
  );
  expect(onTop, 'a toast leaves the page usable').toBe('Back');
  await checkLook(page, 'toast');
  await page.reload();
  await see(page, 'SEK');
});
