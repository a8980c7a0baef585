import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import * as images from '../app/test/images';
import { login } from '../server/test/client';
import { makeTempFolder } from '../server/test/environment';
import { spawnServer } from '../server/test/spawn-server';
import { test as base, PASSWORD, register, signIn, submitSignIn, syncNow } from './support/accounts';
import { checkLook, expect, fill, home, see, tap } from './support/app';
import { addPhotos, file, photosDone } from './support/photos';

/** Each test has a server of its own, to stop and to start on other data or another port. */
const test = base.extend({
  // Playwright reads a fixture's needs from this pattern.
  machine: async ({}, use) => {
    const folder = await makeTempFolder();
    let running = await spawnServer({ DATA_DIR: join(folder, 'data') });
    const machine = {
      url: running.url,
      stop: () => running.stop(),
      copy: (from, to) => cp(join(folder, from), join(folder, to), { recursive: true }),
      async start(name, PORT = new URL(machine.url).port) {
        running = await spawnServer({ DATA_DIR: join(folder, name), PORT });
        machine.url = running.url;
      },
    };
    await use(machine);
    await running.stop();
    await rm(folder, { recursive: true });
  },
  baseURL: ({ machine }, use) => use(machine.url),
});

const flat = () => home([{ tariffs: { '2024-01-01': 3 }, readings: { '2024-01-15': 100 } }]);

async function addReadingWithPhoto(page) {
  await tap(page, 'Add reading for Electricity');
  await fill(page, 'Date', '2024-02-15');
  await fill(page, 'Reading', '125');
  await addPhotos(page, 'Take photo', await file('receipt.jpg', images.jpeg(900, 1200)));
  await photosDone(page);
  await tap(page, 'Save');
  await see(page, 'Saved');
  await tap(page, 'Back');
  await syncNow(page);
}

/** What a third device would get. */
async function onServer(machine, email) {
  const client = await login(machine, email, PASSWORD);
  const rows = await client.pullAll();
  const fieldsOf = (name) => rows.filter(({ table }) => table === name).map(({ id, fields }) => ({ id, ...fields }));
  return {
    readings: fieldsOf('reading')
      .flatMap(({ values }) => values)
      .sort(),
    notes: fieldsOf('note').map(({ title }) => title),
    photos: await Promise.all(
      fieldsOf('attachment').map(async ({ id }) => (await client.get(`/attachments/${id}`)).status),
    ),
  };
}

const EVERYTHING = { readings: ['100', '125'], notes: [], photos: [200] };

test('a server on an empty folder is refilled from the device', async ({ page, other, email, machine }) => {
  await register(page, email, flat());
  await addReadingWithPhoto(page);
  await signIn(other, email);
  await machine.stop();
  await machine.start('empty');

  await page.reload();
  await see(page, 'This account no longer exists');
  await checkLook(page, 'account-gone');
  await tap(page, 'Move the data to another account');
  await tap(page, 'Create an account');
  await submitSignIn(page, email, 'Create account');
  await see(page, /It may be the last copy/);
  await checkLook(page, 'move-to-account');
  await tap(page, /^Add it/);
  await see(page, `Signed in as ${email}`);
  await see(page, 'Electricity');
  await syncNow(page);
  expect(await onServer(machine, email)).toEqual(EVERYTHING);

  await other.reload();
  await tap(other, 'Continue without an account');
  await expect.poll(() => other.evaluate(() => Object.values(localStorage).join())).not.toContain('accessToken');
  await other.reload();
  await see(other, 'Electricity');
  await tap(other, 'Settings');
  await see(other, 'Sign in to sync');
});

test('a copy of the folder that is put back is refilled before anything is erased', async ({
  page,
  email,
  machine,
}) => {
  await register(page, email, flat());
  await syncNow(page);
  await machine.stop();
  await machine.copy('data', 'copy');
  await machine.start('data');
  await addReadingWithPhoto(page);
  await machine.stop();

  await tap(page, 'Settings');
  await tap(page, 'Sign out');
  await checkLook(page, 'sign-out-erase');
  await tap(page, /^Sign out and erase/);
  await see(page, 'Nothing was erased');
  await tap(page, 'OK');
  await machine.start('copy');
  await syncAndErase(page);
  expect(await onServer(machine, email)).toEqual(EVERYTHING);
});

async function syncAndErase(page) {
  await page.reload();
  await see(page, 'Everything is synced');
  await tap(page, 'Sign out');
  await tap(page, /^Sign out and erase/);
  await see(page, 'You are signed out');
}

test('edits made offline reach the same server at a new address, and old tokens do not', async ({
  page,
  email,
  machine,
}) => {
  await register(page, email, flat());
  await syncNow(page);
  const stored = await page.evaluate(() => Object.values(localStorage).find((text) => text.includes('accessToken')));
  const { accessToken, refreshToken } = JSON.parse(stored);
  await machine.stop();
  await tap(page, 'Notebook', 'tab');
  await tap(page, 'New note');
  await fill(page, 'Title', 'Written offline');
  await tap(page, 'Save');
  await machine.start('data', '0');

  const sent = [];
  page.on('request', (request) => {
    if (request.url().startsWith(machine.url)) sent.push(request.headers().authorization, request.postData());
  });
  await tap(page, 'Settings');
  await tap(page, /Sync status/);
  await see(page, /The server cannot be reached/);
  await checkLook(page, 'sync-unreachable');
  await tap(page, 'Change the server’s address');
  await fill(page, 'Server address', machine.url);
  await submitSignIn(page, email);
  await see(page, 'Has your server moved?');
  await checkLook(page, 'new-address');
  await tap(page, 'Sync with the new address');
  await see(page, 'Everything is synced');
  expect((await onServer(machine, email)).notes).toEqual(['Written offline']);
  for (const token of [accessToken, refreshToken]) expect(sent.join()).not.toContain(token);
});
