import { randomUUID } from 'node:crypto';
import { cp, mkdir, writeFile } from 'node:fs/promises';
import { FORMAT, FORMAT_HEADER } from '@meters/core';
import { chromium, type Page } from '@playwright/test';
import { openRowStore } from '../app/src/stores/rows/row-store';
import { FROZEN_HOME } from '../app/test/frozen-home';
import { jpeg } from '../app/test/images';
import { memoryDisk } from '../app/test/memory-disk';
import { bill } from '../app/test/pdfs';
import { submitSignIn, syncNow } from '../e2e/support/accounts';
import { fill, historyRow, see, startApp, tap } from '../e2e/support/app';
import { DEVICE, LAUNCH } from '../e2e/support/browser';
import { addPhotos, downloaded, file, photosDone } from '../e2e/support/photos';
import manifest from '../package.json' with { type: 'json' };
import { Client, formOf, PASSWORD, picture } from '../server/test/client';
import { startTestServer } from '../server/test/start-server';

// Writes this release's fixtures: a server's data folder, a browser with unsent edits, and that browser's backup file.
const EMAIL = 'home@example.com';
const DEVICE_FOLDER = `e2e/fixtures/${manifest.version}`;
const SERVER_FOLDER = `server/test/fixtures/${manifest.version}`;

async function fillAccount(client: Client) {
  const store = await openRowStore(memoryDisk(), () => Date.UTC(2025, 3, 15));
  await store.edit(FROZEN_HOME);
  const changes = store
    .queued()
    .flatMap(({ table, id, record }) => record.queue!.map((each) => ({ table, id, ...each })));
  await client.push(...changes);
  for (const change of changes.filter(({ table }) => table === 'attachment')) {
    await client.upload(change, await (change.fields.pageCount ? bill() : picture().jpeg().toBuffer()));
  }
  await client.post(
    '/support',
    formOf({ id: randomUUID(), text: 'How do I add a zone?', appVersion: manifest.version }),
  );
}

async function editWithoutServer(page: Page) {
  await page.route(/\/sync\/push|\/attachments$/, (route) => route.abort());
  await tap(page, 'Add reading for Water');
  await fill(page, 'Date', '2025-04-20');
  await fill(page, 'Reading', '209');
  await tap(page, 'Save');
  await historyRow(page, 'Apr 10, 2025').click();
  await tap(page, 'Edit reading');
  await fill(page, 'Reading', '199.5');
  await tap(page, 'Save');
  await see(page, /^Changes/);
  await tap(page, 'Save');
  await see(page, '€19.00');

  await page.goto('/notebook');
  await tap(page, 'New note');
  await fill(page, 'Title', 'Stopcock');
  await addPhotos(page, 'Gallery', await file('stopcock.jpg', jpeg(48, 64)));
  await see(page, '1 of 10');
  await photosDone(page);
  await tap(page, 'Save');
  await see(page, 'Saved');
}

// These fail if the release has been frozen before.
await mkdir(DEVICE_FOLDER);
await mkdir(SERVER_FOLDER);

const server = await startTestServer({ WEB_DIR: 'app/dist' });
const browser = await chromium.launch(LAUNCH);
try {
  const client = await new Client(server, { [FORMAT_HEADER]: String(FORMAT) }).enter('/auth/register', EMAIL);
  await fillAccount(client);

  const page = await browser.newPage({ ...DEVICE, baseURL: server.url });
  await startApp(page, [], { path: '/sign-in' });
  await submitSignIn(page, EMAIL, 'Sign in', PASSWORD);
  await see(page, `Signed in as ${EMAIL}`);
  await syncNow(page);
  await editWithoutServer(page);
  await page.goto('/backup');
  await writeFile(`${DEVICE_FOLDER}/backup.zip`, (await downloaded(page, 'Save a backup')).bytes);
  await see(page, 'Backup saved');
  const { origins } = await page.context().storageState({ indexedDB: true });
  await writeFile(`${DEVICE_FOLDER}/device.json`, JSON.stringify(origins[0].indexedDB));

  await writeFile(`${SERVER_FOLDER}/pulled.json`, JSON.stringify(await client.pull()));
  await server.services.db.deleteFrom('session').execute();
  const filter = (path: string) => !/[\\/](secret|lock|mail|meters\.db-(shm|wal))$/.test(path);
  await server.restart(() => cp(server.dataDir, `${SERVER_FOLDER}/data`, { recursive: true, filter }));
} finally {
  await browser.close();
  await server.stop();
}
