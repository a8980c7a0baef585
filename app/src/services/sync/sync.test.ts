import { randomUUID } from 'node:crypto';
import { deletionOf, insert, SETTINGS_ID } from '@meters/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { useErrorLog } from '@/lib/error-log';
import { StorageError } from '@/lib/storage-error';
import { openRowStore } from '@/stores/rows/row-store';
import { createFakeServer } from '../../../test/fake-server';
import { home } from '../../../test/homes';
import { memoryDisk } from '../../../test/memory-disk';
import { shownPayments } from '../../../test/shown-payments';
import { copyRows } from '../account/join';
import { ApiError } from '../api/api';
import { startEngine } from './engine';
import { discardRefused, refusedRecords } from './refused';
import { syncRows } from './sync-rows';

const [meterId, readingId, noteId, photoId, paymentId] = Array.from({ length: 5 }, () => randomUUID());
const note = (title, id = noteId) => insert('note', id, { title });
const titles = ({ state }) =>
  state
    .getState()
    .notes.map(({ title }) => title)
    .sort();
const photo = (fields) => insert('attachment', photoId, { width: 4, height: 3, ...fields });

async function storeWith(edits = [], disk = memoryDisk()) {
  const store = await openRowStore(disk, () => Date.now());
  await store.edit(edits);
  return store;
}

/** An account, and two devices that both hold `edits`. */
async function setUp(edits = []) {
  const server = createFakeServer({ now: () => Date.now() });
  const api = server.api.account(await server.api.register({ email: 'a@example.com', password: 'password' }));
  const disk = memoryDisk();
  const [a, b] = [await storeWith(edits, disk), await storeWith()];
  const sync = async (...stores) => {
    for (const store of stores) await syncRows(store, api);
  };
  await sync(a, b);
  return { server, api, disk, a, b, sync };
}

test('after a restore, a device sends only what the server lost', async () => {
  const { server, api, a, sync } = await setUp([note('Kept')]);
  const backup = await server.backup();
  await a.edit([{ table: 'note', id: noteId, fields: { done: true } }]);
  await sync(a);
  const { updatedAt } = a.records.live('note', noteId);
  await server.restore(backup);
  const push = vi.spyOn(api, 'push');
  await sync(a);
  expect(push.mock.calls.map(([changes]) => changes)).toEqual([
    [{ table: 'note', id: noteId, fields: { done: true }, updatedAt }],
  ]);
});

test('a record that became unreadable comes back from the server, by one pull from the start', async () => {
  const { api, disk, sync } = await setUp([note('Boiler')]);
  disk.contents.set(`note/${noteId}`, '{"synced":');
  const damaged = await openRowStore(disk);
  expect(titles(damaged)).toEqual([]);
  await sync(damaged);
  expect(titles(damaged)).toEqual(['Boiler']);
  const pull = vi.spyOn(api, 'pull');
  await sync(await openRowStore(disk));
  expect(pull.mock.calls).toEqual([[expect.any(String), expect.any(String)]]);
});

test('a change that sinks its whole batch is found, blocks no other, and can be discarded', async () => {
  const { api, a, b, sync } = await setUp([note('Old')]);
  const { push } = api;
  api.push = (changes) =>
    changes.some(({ fields }) => fields.title === 'Bad') ? Promise.reject(new ApiError('too-large')) : push(changes);
  await a.edit([note('A', randomUUID()), note('B', randomUUID()), note('Bad'), note('C', randomUUID())]);
  await sync(a, b);
  expect(titles(b)).toEqual(['A', 'B', 'C', 'Old']);
  expect(refusedRecords(a)).toMatchObject([{ id: noteId, record: { refused: { code: 'too-large' } } }]);
  await discardRefused(a, { table: 'note', id: noteId });
  expect(titles(a)).toEqual(titles(b));
});

test('a new row that is refused and discarded leaves nothing to report at the next launch', async () => {
  const { api, a, disk, sync } = await setUp();
  api.push = () => Promise.reject(new ApiError('too-large'));
  await a.edit([note('Bad')]);
  await sync(a);
  await discardRefused(a, { table: 'note', id: noteId });
  const reopened = await openRowStore(disk);
  expect([titles(reopened), reopened.state.getState().setAside]).toEqual([[], {}]);
});

test('a long queue goes in batches that the server takes', async () => {
  const { a, b, sync } = await setUp();
  await a.edit(Array.from({ length: 2500 }, () => note('Many', randomUUID())));
  await sync(a, b);
  expect([titles(b).length, a.queued().length]).toEqual([2500, 0]);
});

test('a payment and its receipt stay when another device deletes their reading', async () => {
  const { a, b, sync } = await setUp(home([{ id: meterId, readings: { '2024-01-15': { id: readingId, values: 1 } } }]));
  await a.edit([
    insert('payment', paymentId, { meterId, readingId, paid: true, paidOn: '2024-01-20', paidAmount: '60' }),
    photo({ ownerType: 'payment', ownerId: paymentId }),
  ]);
  await b.edit(deletionOf(b.records, 'reading', readingId));
  await sync(a, b, a);
  for (const { state } of [a, b])
    expect(shownPayments(state.getState()).payments).toEqual([`2024-01-20 60.00 ${photoId}`]);
});

test.each([
  ['an account in use keeps its currency', home([], { currency: 'EUR' }), 'EUR'],
  ['a new account takes the currency', [], 'CZK'],
])('when local data joins, %s, and a repeat undoes nothing', async (_, edits, currency) => {
  const { a, b, sync } = await setUp(edits);
  const local = await storeWith([...home([], { currency: 'CZK' }), note('Local')]);
  await copyRows(local, a);
  await a.edit([note('Edited')]);
  await sync(a);
  await copyRows(local, a);
  expect(a.queued()).toEqual([]);
  await sync(b);
  expect(b.state.getState()).toMatchObject({ currency, notes: [{ title: 'Edited' }] });
});

test('a home that joins an account with another currency keeps its own', async () => {
  const { a, b, sync } = await setUp(home([], { name: 'Flat', currency: 'EUR' }));
  await copyRows(await storeWith(home([], { name: 'Cottage', currency: 'CZK' })), a);
  await sync(a);
  await sync(b);
  const view = b.state.getState();
  const currencies = view.households.map(({ name, currency }) => [name, currency ?? view.currency]);
  expect(Object.fromEntries(currencies)).toEqual({ Flat: 'EUR', Cottage: 'CZK' });
});

test('a second copy of a lost account brings the currency that the first one had not heard of', async () => {
  const lost = await setUp(home([], { currency: 'EUR' }));
  await lost.b.edit([insert('settings', SETTINGS_ID, { currency: 'CZK' })]);
  const { a } = await setUp();
  for (const copy of [lost.a, lost.b]) await copyRows(copy, a, true);
  expect(a.state.getState().currency).toBe('CZK');
});

test('a move from a lost account that is run again leaves the currency of an account in use', async () => {
  const { a } = await setUp(home([], { currency: 'EUR' }));
  const lost = await setUp(home([], { currency: 'USD' }));
  for (let run = 0; run < 2; run++) await copyRows(lost.a, a, true);
  expect(a.state.getState().currency).toBe('EUR');
});

async function runningEngine(edits = []) {
  const context = await setUp(edits);
  vi.useFakeTimers();
  const statuses = [];
  const files = { list: async () => [photoId], formPart: async () => new Blob([Uint8Array.of(0xff, 0xd8)]) };
  const engine = startEngine({ scope: 'a', store: context.a, files }, context.api, (status) => statuses.push(status));
  onTestFinished(() => void vi.useRealTimers());
  return { ...context, engine, statuses };
}

test('an edit syncs by itself, ever less often while the server is away', async () => {
  const { server, api, a, statuses } = await runningEngine();
  const push = vi.spyOn(api, 'push');
  server.switches.offline = true;
  await a.edit([note('Later')]);
  await vi.advanceTimersByTimeAsync(40_000);
  expect(push).toHaveBeenCalledTimes(5);
  expect(statuses.at(-1).problem).toBe('unreachable');
  server.switches.offline = false;
  await vi.advanceTimersByTimeAsync(40_000);
  expect([statuses.at(-1).problem, a.queued(), vi.getTimerCount()]).toEqual([null, [], 0]);
});

test('one sync runs at a time, and a reply after the stop is not stored', async () => {
  const { server, api, a, b, sync, engine } = await runningEngine();
  await b.edit([note('Late')]);
  await sync(b);
  const pull = vi.spyOn(api, 'pull');
  server.switches.delayMs = 1000;
  void engine.sync();
  await vi.advanceTimersByTimeAsync(500);
  void engine.sync();
  await vi.advanceTimersByTimeAsync(100);
  engine.stop();
  await vi.advanceTimersByTimeAsync(60_000);
  expect(pull).toHaveBeenCalledTimes(1);
  expect(titles(a)).toEqual([]);
});

test('a photo uploads after its row, and again once a restore has lost it', async () => {
  const { server, a, engine, statuses } = await runningEngine([
    note('Bill'),
    photo({ ownerType: 'note', ownerId: noteId }),
  ]);
  for (const backup of [await server.backup(), null]) {
    statuses.length = 0;
    await engine.sync();
    await vi.waitFor(() => expect(a.records.live('attachment', photoId).storagePath).not.toBeNull());
    expect([...new Set(statuses.map(({ uploads }) => uploads[photoId]))]).toEqual([undefined, 'uploading', 'uploaded']);
    if (backup) await server.restore(backup);
  }
});

test("a live engine pushes an edit at once, and hears another device's until it is told not to", async () => {
  const { a, b, sync, engine } = await runningEngine();
  engine.setLive(true);
  await a.edit([note('At once')]);
  await vi.advanceTimersByTimeAsync(0);
  expect(a.queued()).toEqual([]);
  await sync(b);
  for (const title of ['Heard', 'Heard again', 'Unheard']) {
    if (title === 'Unheard') engine.setLive(false);
    await b.edit([note(title)]);
    await sync(b);
    await vi.advanceTimersByTimeAsync(0);
  }
  await vi.advanceTimersByTimeAsync(60_000);
  expect(titles(a)).toEqual(['Heard again']);
});

test('a proxy that ends each wait at once is asked only every few seconds', async () => {
  const { api, engine } = await runningEngine();
  const { pull } = api;
  const waited = vi.fn(() => Promise.reject(new ApiError('server-error')));
  api.pull = (since, seen, endWait) => (endWait ? waited() : pull(since, seen));
  engine.setLive(true);
  await engine.sync();
  await vi.advanceTimersByTimeAsync(22_000);
  expect(waited).toHaveBeenCalledTimes(5);
});

test('sync counts as stuck after a day of failures, and not for one failure after a success', async () => {
  const { server, engine, statuses } = await runningEngine();
  const stuckAfter = async (hours, offline) => {
    server.switches.offline = offline;
    await engine.sync();
    await vi.advanceTimersByTimeAsync(hours * 3_600_000);
    return statuses.at(-1).stuckSince;
  };
  const start = new Date().toISOString();
  expect([await stuckAfter(23, true), await stuckAfter(2, true)]).toEqual([null, start]);
  await stuckAfter(48, false);
  expect(await stuckAfter(1, true)).toBeNull();
});

test.each([
  [new StorageError('full'), 'device-full'],
  [new StorageError('closed'), 'device-closed'],
  [new TypeError('A fault'), 'app-fault'],
])('%s is reported by its true cause, and logged', async (error, problem) => {
  const { b, disk, sync, engine, statuses } = await runningEngine();
  await b.edit([note('New')]);
  await sync(b);
  disk.write = () => Promise.reject(error);
  await engine.sync();
  expect(statuses.at(-1).problem).toBe(problem);
  expect(useErrorLog.getState().lines.join()).toContain(`sync: ${error.name}`);
});
