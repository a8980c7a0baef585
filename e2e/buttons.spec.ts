import sharp from 'sharp';
import { expect, startApp, test } from './support/app';

/** The colour drawn at a point. */
async function pixel(page, point) {
  const picture = await page.screenshot({ clip: { ...point, width: 1, height: 1 } });
  return [...(await sharp(picture).raw().toBuffer())].slice(0, 3);
}

for (const colorScheme of ['light', 'dark']) {
  test(`a held button changes its shade, ${colorScheme}`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await startApp(page);
    for (const name of ['Create household', 'Look at a sample home', 'Sign in to sync']) {
      const { x, y, height } = await page.getByRole('button', { name }).boundingBox();
      const besideLabel = { x: x + 30, y: y + height / 2 };
      const atRest = await pixel(page, besideLabel);
      const change = async () =>
        Math.max(...(await pixel(page, besideLabel)).map((value, channel) => Math.abs(value - atRest[channel])));

      await page.mouse.move(besideLabel.x, besideLabel.y);
      await page.mouse.down();
      await expect.poll(change, name).toBeGreaterThan(8);
      await page.mouse.move(0, 0);
      await page.mouse.up();
    }
  });
}
