import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  indexPhotos,
  kindOf,
  ledgersWithPayments,
  listPayments,
  netOwed,
  receiptsOf,
  sum,
  TABLE_NAMES,
  toMoney,
} from '@meters/core';
import { openBackup } from '@meters/core/src/backup';
import sharp from 'sharp';
import { describe, expect, onTestFinished, test } from 'vitest';
import device from '../../e2e/fixtures/2.0.0/device.json';
import { PASSWORD } from '../../server/test/client';
import { DATABASES } from '../../server/test/databases';
import { accountWithRowsOf, copyOfData } from '../../server/test/frozen-data';
import { startTestServer } from '../../server/test/start-server';
import { useServer } from '../../server/test/use-server';
import { adoptRow } from '../src/services/account/join';
import { httpApi } from '../src/services/api/http-api';
import { syncRows } from '../src/services/sync/sync-rows';
import { openRowStore } from '../src/stores/rows/row-store';
import { memoryDisk, replayLog } from './memory-disk';

// `npm run freeze` wrote these fixtures with release 2.0.0. Never rewrite them.
const { stores } = device.find(({ name }) => name.startsWith('meters-rows-http'));
const ENTRIES = [...replayLog(stores[0].records.map(({ value }) => value)).contents];

const ON_SERVER = {
  // A meter's kind, its last two amounts, the total of all, and what is owed.
  meters: {
    Water: 'counter 2.00 2.00 198.00 185.50',
    Sewage: 'derived 3.00 3.00 297.00 297.00',
    Electricity: 'counter 610.00 554.50 1164.50 1164.50',
    Gas: 'counter 0.00 67.20 67.20 10.00',
    Solar: 'solar 0.00 -10.00 -10.00 -10.00',
    Barn: 'net -10.00 20.00 10.00 0.00',
    Oil: 'tank 220.00 330.00 550.00 330.00',
    Internet: 'service 25.00 25.00 75.00 75.00',
  },
  payments: ['2025-01-05 12.50', '2025-01-15 60.00', '2025-03-03 230.00 Transfer'],
  rows: {
    settings: 1,
    household: 1,
    supplier: 1,
    instalmentPlan: 2,
    supplierBill: 1,
    settlement: 1,
    meter: 8,
    tariff: 8,
    reading: 113,
    payment: 4,
    note: 1,
    attachment: 2,
    reminder: 1,
    reminderTick: 1,
    template: 1,
  },
  deleted: ['2025-01-20', 'Old number'],
};

const WITH_UNSENT_EDITS = {
  ...ON_SERVER,
  meters: {
    ...ON_SERVER.meters,
    Water: 'counter 3.00 19.00 218.00 205.50',
    Sewage: 'derived 4.50 28.50 327.00 327.00',
  },
  rows: { ...ON_SERVER.rows, reading: 114, note: 2, attachment: 3 },
};

function figuresOf({ state, records }) {
  const view = state.getState();
  const photos = indexPhotos(view.attachments);
  const meters = [...view.ledgers.values()].map((ledger) => {
    const amounts = ledger.entries.map(({ amount }) => amount);
    const figures = [...amounts.slice(-2), sum(amounts), netOwed(ledger)].map((figure) => toMoney(figure));
    return [ledger.meter.name, [kindOf(ledger.meter), ...figures].join(' ')];
  });
  const payments = listPayments(ledgersWithPayments(view)).map((payment) =>
    [payment.day, toMoney(payment.total), ...receiptsOf(photos, payment).map(({ fileName }) => fileName)].join(' '),
  );
  const counts = TABLE_NAMES.map((table) => [table, records.allLive(table).length]);
  return {
    meters: Object.fromEntries(meters),
    payments: payments.sort(),
    rows: Object.fromEntries(counts.filter(([, count]) => count > 0)),
    deleted: TABLE_NAMES.flatMap((table) => records.allDeleted(table)).map((row) => row.takenOn ?? row.title),
  };
}

async function describeFile(bytes) {
  const file = Buffer.from(bytes);
  return file.includes('%%EOF') ? 'PDF' : `photo ${(await sharp(file).metadata()).width}`;
}

async function synced(server, email, entries = []) {
  const api = httpApi(server.url);
  const account = api.account(await api.login({ email, password: PASSWORD }));
  const store = await openRowStore(memoryDisk(entries));
  await syncRows(store, account);
  return { account, store };
}

test('a device opens whole, with its packs and its unsent edits', async () => {
  expect(ENTRIES.filter(([key]) => key.startsWith('pack/reading/'))).toHaveLength(2);
  const store = await openRowStore(memoryDisk(ENTRIES));
  expect(figuresOf(store)).toEqual(WITH_UNSENT_EDITS);
  expect(store.state.getState().setAside).toEqual({});
  const unsent = store.queued().map(({ table, row }) => `${table} ${row.values ?? row.title ?? row.width}`);
  expect(unsent.sort()).toEqual(['attachment 48', 'note Stopcock', 'reading 199.5', 'reading 209']);
});

test('a backup file opens whole, with its photos and its PDF', async () => {
  const zip = await readFile(join(import.meta.dirname, '../../e2e/fixtures/2.0.0/backup.zip'));
  const read = async (start, length) => new Uint8Array(zip.subarray(start, start + length));
  const { rows, files } = await openBackup({ size: zip.length, read });
  const store = await openRowStore(memoryDisk());
  await store.transact((transaction) => rows.forEach((row) => adoptRow(transaction, row)));
  expect(figuresOf(store)).toEqual(WITH_UNSENT_EDITS);
  const held = await Promise.all(files.map((file) => file.read().then(describeFile)));
  expect(held.sort()).toEqual(['PDF', 'photo 48', 'photo 800']);
});

test('a data folder opens whole, with its photo and its PDF', async () => {
  const server = await startTestServer({ DATA_DIR: await copyOfData('2.0.0') });
  onTestFinished(server.stop);
  const { account, store } = await synced(server, 'home@example.com');
  expect(figuresOf(store)).toEqual(ON_SERVER);
  const files = store.records
    .allLive('attachment')
    .map(({ id }) => account.downloadPhoto(id, 'full').then(describeFile));
  expect((await Promise.all(files)).sort()).toEqual(['PDF', 'photo 800']);
});

describe.each(DATABASES)('on %s', (kind) => {
  const server = useServer(kind);

  test("the server's rows keep every figure, and take the device's unsent edits", async () => {
    const { email } = (await accountWithRowsOf('2.0.0', server)).phone.user;
    expect(figuresOf((await synced(server, email)).store)).toEqual(ON_SERVER);
    expect((await synced(server, email, ENTRIES)).store.queued()).toEqual([]);
    expect(figuresOf((await synced(server, email)).store)).toEqual(WITH_UNSENT_EDITS);
  });
});
