import * as images from '../app/test/images';
import { note, POWER, template, twoMeters } from '../app/test/messaging-data';
import { change, login } from '../server/test/client';
import { PASSWORD, register, syncNow, test } from './support/accounts';
import { checkLook, expect, fill, see, shown, startApp, tap } from './support/app';
import { addPhotos, file, photosDone } from './support/photos';

test('a note comes back with its photo 29 days later', async ({ page }) => {
  await startApp(page, [], { path: '/notebook', today: '2024-03-01' });
  await tap(page, 'New note');
  await fill(page, 'Title', 'Lease');
  await addPhotos(page, 'Gallery', await file('lease.jpg', images.jpeg(300, 400)));
  await photosDone(page);
  await tap(page, 'Save');
  await tap(page, /^Lease/);
  await tap(page, 'Delete note');
  await tap(page, 'Delete');
  await see(page, 'Undo');

  await startApp(page, [], { path: '/deleted', today: '2024-03-30' });
  // The sweep of photo files runs 5 s after a launch.
  await page.waitForTimeout(6000);
  await tap(page, /^Lease.*1 photo/);
  await tap(page, 'Restore');
  await see(page, 'Nothing was deleted lately');
  await checkLook(page, 'deleted-empty');
  await page.goto('/notebook');
  await tap(page, /^Lease/);
  await expect(page.getByRole('button', { name: 'Photo 1 of 1', exact: true }).last().locator('img')).toBeVisible();
});

test('a reading added offline to a meter that another device deleted is offered back', async ({
  page,
  email,
  server,
}) => {
  const edits = [...twoMeters(), note('Boiler service'), template()];
  await register(page, email, edits);
  await syncNow(page);
  await page.context().setOffline(true);
  await tap(page, /^Water/);
  await tap(page, 'Add reading');
  await fill(page, 'Reading', '60');
  await fill(page, 'Date', '2025-06-01');
  await tap(page, 'Save');
  await see(page, 'Undo');
  await tap(page, 'Back');

  const other = await login(server, email, PASSWORD);
  const going = edits.filter(
    ({ table, fields }) =>
      ['note', 'template'].includes(table) ||
      fields.name === 'Water' ||
      (fields.meterId === POWER && fields.takenOn === '2024-02-20'),
  );
  for (const [index, { table, id }] of going.entries()) {
    const deletedAt = new Date(Date.now() - index * 12 * 3_600_000).toISOString();
    await other.push(change(table, {}, { id, deletedAt, updatedAt: new Date().toISOString() }));
  }
  await page.context().setOffline(false);
  await see(page, '“Water” was deleted');
  await checkLook(page, 'deleted-hidden-work');
  await tap(page, 'Settings');
  await tap(page, 'Recently deleted');
  await checkLook(page, 'deleted-list');
  await tap(page, /^1100 \/ 550/);
  await checkLook(page, 'deleted-item');
  await tap(page, 'Cancel');

  await page.goto('/');
  await tap(page, 'Restore');
  await expect(page.getByRole('button', { name: /^Water.*60/ })).toBeVisible();
  await expect(shown(page, '“Water” was deleted')).toHaveCount(0);
});
