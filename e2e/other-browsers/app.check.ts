import { expect } from '@playwright/test';
import * as images from '../../app/test/images';
import { PASSWORD } from '../support/accounts';
import { test } from './user';

async function signIn(user, button) {
  await user.fill('E-mail', 'ann@example.com');
  await user.fill('Password', PASSWORD);
  await user.tap(button);
  await user.see('Signed in as');
}

/** The file behind the photo that the viewer shows, once it is the full size. */
async function viewedPhoto(user) {
  const source = () => user.run(() => [...document.images].find((image) => image.naturalWidth === 1600)?.src);
  await expect.poll(source).toBeTruthy();
  const read = async (url) => [...new Uint8Array(await (await fetch(url)).arrayBuffer())];
  return Buffer.from(await user.run(read, await source()));
}

test('a reading is priced and paid, and reaches a second device with the fine print of its receipt', async ({
  newDevice,
}) => {
  const user = await newDevice();
  await user.open('/');
  await user.tap('Create household');
  await user.fill('Name', 'Flat');
  await user.tap('Save');
  await user.tap('Add meter');
  await user.fill('Price', '2,50');
  await user.tap('Save');

  await user.see('Add reading');
  const lastMonth = new Date();
  lastMonth.setMonth(lastMonth.getMonth() - 1, 15);
  await user.open(`/reading?takenOn=${lastMonth.toISOString().slice(0, 10)}`);
  await user.fill('Reading', '1000');
  await user.tap('Save');
  await user.see('Saved');
  await user.open('/');
  await user.tap('Add reading');
  await user.fill('Reading', '1100');
  await user.see('$250.00');
  await user.tap('Mark as paid');
  await user.attach('Gallery', await images.thinLines(100));
  await user.see('1 of 10');
  await user.tap('Save');
  await user.see('Saved');

  await user.open('/sign-in');
  await user.tap('Create an account');
  await signIn(user, 'Create account');
  await user.open('/sync');
  await user.see('Everything is synced');

  const other = await newDevice();
  await other.open('/sign-in');
  await signIn(other, 'Sign in');
  await other.see('1100 kWh');
  await other.tap('Payments');
  await other.see('$250.00');
  await other.tap('Receipt for.*');
  expect(await images.countLines(await viewedPhoto(other))).toBe(100);
});

test('a page that comes back through Back does not undo what was saved since', async ({ newDevice }) => {
  const user = await newDevice();
  await user.open('/note');
  await user.fill('Title', 'Boiler');
  await user.tap('Save');
  await user.tap('Notebook');
  await user.tap('Boiler');
  await user.valueOf('Title');
  const note = await user.run(() => {
    addEventListener('pageshow', ({ persisted }) => (sessionStorage.cameFromCache = persisted));
    return location.pathname + location.search;
  });

  await user.open(`${note}&again`);
  await user.fill('Note', 'Call the fitter');
  const steps = await user.run(() => history.length);
  await user.tap('Save');
  await user.see('Saved');
  await user.run((before) => void setTimeout(() => history.go(before - history.length - 1)), steps);
  await user.see('Edit note');
  await user.fill('Title', '2');
  await user.tap('Save');
  await user.see('Saved');

  await user.open(note);
  expect(await user.valueOf('Title')).toContain('2');
  expect(await user.valueOf('Note')).toBe('Call the fitter');
  if (test.info().project.name === 'webkit') expect(await user.run(() => sessionStorage.cameFromCache)).toBe('true');
});
