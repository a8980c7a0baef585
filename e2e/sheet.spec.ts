import { expect, home, startApp, tap, test, twoZoneMeter } from './support/app';

async function openReading(page) {
  await startApp(page, home([twoZoneMeter({ '2024-06-20': [900, 400], '2024-07-20': [1000, 500] })]));
  await page.getByText('Electricity').first().click();
  await page.getByRole('button', { name: /^Jul 20, 2024/ }).click();
  const edit = page.getByRole('button', { name: 'Edit reading' });
  const spaceBelow = async () => {
    const { y, height } = await edit.boundingBox();
    return Math.round(page.viewportSize().height - y - height);
  };
  return { edit, spaceBelow };
}

test('a sheet stays at the foot of the screen when something in it is scrolled to', async ({ page }) => {
  const { edit, spaceBelow } = await openReading(page);
  await expect.poll(spaceBelow).toBe(20);
  await edit.evaluate((button) => button.scrollIntoView({ block: 'start' }));
  expect(await spaceBelow()).toBe(20);
});

test('a sheet keeps its buttons on a low screen, and opens with its screen after a reload', async ({ page }) => {
  await page.setViewportSize({ width: 640, height: 320 });
  const { spaceBelow } = await openReading(page);
  await expect.poll(spaceBelow).toBe(20);
  await page.reload();
  await expect.poll(spaceBelow).toBe(20);
});

test('the browser’s Back closes a sheet or a dialog first, and then leaves the screen', async ({ page }) => {
  const { edit } = await openReading(page);
  const browser = await page.context().newCDPSession(page);
  // Unlike `page.goBack()`, this does not wait for a navigation.
  async function pressBack() {
    const { entries, currentIndex } = await browser.send('Page.getNavigationHistory');
    await browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
  }
  await edit.waitFor();
  await pressBack();
  await expect(edit).toHaveCount(0);

  await tap(page, /^Jul 20, 2024/);
  await tap(page, 'Delete reading');
  await page.getByRole('alertdialog').waitFor();
  await pressBack();
  await expect(page.getByRole('alertdialog')).toHaveCount(0);
  await expect(page).toHaveURL(/history/);

  await pressBack();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});
