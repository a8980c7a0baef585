import * as images from '../app/test/images';
import { IDS, paidHome } from '../app/test/paid-home';
import { checkLook, expect, field, fill, see, startApp, tap, test } from './support/app';
import { addPhotos, expectLoaded, file, photosDone, storedPhotos } from './support/photos';

const openPayment = (page) => startApp(page, paidHome(), { path: `/payment/${IDS.march}` });
const viewed = (page) => page.getByRole('img', { name: 'Photo', exact: true });
const describe = async (bytes) => ({ ...(await images.measure(bytes)), corners: await images.cornersOf(bytes) });
const stored = (width, height, corners = images.UPRIGHT) => ({
  format: 'jpeg',
  width,
  height,
  hasMetadata: false,
  corners,
});

test('acceptance 9: a camera photo shows in the history, at most 1600 px long', async ({ page }) => {
  await startApp(page, paidHome(), { path: `/history?meterId=${IDS.water}` });
  await tap(page, /^May 1, 2025/);
  await addPhotos(page, 'Take photo', await file('camera.jpg', images.jpeg(3024, 4032)));
  await see(page, '1 of 10');
  await photosDone(page);
  await checkLook(page, 'reading-sheet-receipt');
  await tap(page, 'Close');
  await page.goto(`/history?meterId=${IDS.water}`);
  await expectLoaded(page.getByRole('button', { name: 'Photo 1 of 1' }).locator('img'));
  await checkLook(page, 'history-receipt');
  expect(await Promise.all((await storedPhotos(page)).map(describe))).toEqual([stored(1200, 1600)]);
});

test('a form that was ended with the camera open comes back, and saves as paid', async ({ page }) => {
  await startApp(page, paidHome(), { path: `/reading?meterId=${IDS.water}`, today: '2025-06-01' });
  await page.keyboard.type('130');
  await tap(page, 'Mark as paid', 'switch');
  await fill(page, 'Amount paid', '20');
  await addPhotos(page, 'Take photo', await file('top.jpg', images.jpeg(900, 1200)));
  await expect(page.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();
  await checkLook(page, 'reading-paid');
  const camera = page.waitForEvent('filechooser');
  await tap(page, 'Take another');
  await camera;

  await page.goto('/');
  await expect(field(page, 'Amount paid')).toHaveValue('20');
  await tap(page, 'Save');
  await expect(page.getByRole('button', { name: /^Jun 1, 2025/ })).toContainText(/\$24\.80.*\$4\.80 still due/);
  await expectLoaded(page.getByRole('button', { name: 'Photo 1 of 1' }).locator('img'));
});

test('all eight orientations come out upright, and the eleventh photo is refused', async ({ page }) => {
  await openPayment(page);
  const files = await Promise.all([1, 2, 3, 4, 5, 6, 7, 8].map((n) => file(`${n}.jpg`, images.jpegWithOrientation(n))));
  await addPhotos(page, 'Gallery', files);
  await see(page, '8 of 10');
  await photosDone(page);
  expect(await Promise.all((await storedPhotos(page)).map(describe))).toEqual(Array(8).fill(stored(1600, 1067)));

  await addPhotos(page, 'Gallery', files.slice(0, 3));
  await see(page, 'The limit is 10, so 1 photo was left out.');
  await tap(page, 'Take another');
  await see(page, /10 photos is the most/);
  await photosDone(page);
  expect(await storedPhotos(page, 'thumb')).toHaveLength(10);
});

test('bad files are named, and cost the good ones nothing', async ({ page }) => {
  await openPayment(page);
  await addPhotos(page, 'Gallery', [
    await file('half.jpg', images.truncatedJpeg()),
    await file('48-megapixels.jpg', images.jpeg(8000, 6000)),
    await file('letter.jpg', images.notAnImage()),
    await file('located.jpg', images.jpegWithLocation()),
    await file('clear.png', images.transparentPng()),
  ]);
  await see(page, /“half.jpg” is damaged or incomplete[^]*“letter.jpg” is not an image/);
  await see(page, '3 of 10');
  await checkLook(page, 'photo-failures');
  const results = await Promise.all((await storedPhotos(page)).map(describe));
  expect(results.sort((a, b) => a.width - b.width)).toEqual([
    stored(601, 400, images.ON_WHITE),
    stored(800, 600),
    stored(1600, 1200),
  ]);
});

test('the viewer turns, zooms, rotates, saves and deletes', async ({ page }) => {
  await openPayment(page);
  await addPhotos(page, 'Gallery', [await file('a.jpg', images.jpeg(900, 1200)), await file('b.jpg', images.jpeg())]);
  await tap(page, 'Photo 2 of 2');
  await expectLoaded(viewed(page));
  await page.keyboard.press('ArrowLeft');
  await see(page, 'Photo 1 of 2');
  await checkLook(page, 'viewer');

  for (const captions of [0, 1]) {
    await page.mouse.click(195, 350, { delay: 30 });
    await expect(page.getByRole('button', { name: 'Rotate' })).toHaveCount(captions);
  }

  // A rotated photo is mounted anew, and has no box for a moment.
  const width = async () => Math.round((await viewed(page).boundingBox())?.width ?? 0);
  await page.mouse.move(195, 350);
  await page.mouse.wheel(0, -250);
  await expect.poll(width).toBe(780);
  await page.mouse.wheel(0, 1000);
  await expect.poll(width).toBe(390);
  await page.mouse.down();
  await page.mouse.move(10, 350, { steps: 4 });
  await page.mouse.up();
  await see(page, 'Photo 2 of 2');
  await expectLoaded(viewed(page));
  await page.mouse.dblclick(195, 350, { delay: 30 });
  await expect.poll(width).toBe(1170);

  const before = await storedPhotos(page);
  await tap(page, 'Rotate');
  await expect.poll(width).toBe(390);
  const download = page.waitForEvent('download');
  await tap(page, 'Share or save');
  expect((await download).suggestedFilename()).toBe('Water Mar 1 – Apr 1, 2025.jpg');
  const saved = Buffer.concat(await (await (await download).createReadStream()).toArray());
  expect(await images.cornersOf(saved)).toEqual(['001', '100', '000', '010']);
  expect(await storedPhotos(page)).toEqual(before);

  await tap(page, 'Delete');
  await see(page, 'Photo 1 of 1');
  await tap(page, 'Undo');
  await see(page, 'Photo 2 of 2');
  await page.reload();
  await expectLoaded(viewed(page));
  await page.keyboard.press('Escape');
  await expect(viewed(page)).toHaveCount(0);
});
