import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { addDays, deletionOf, insert, stateOfChange, TABLE_NAMES, update } from '@meters/core';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { home } from '../../../test/homes';
import { memoryDisk } from '../../../test/memory-disk';
import { accountsOnRealServer } from '../../../test/real-account';
import { mayBeSetAside } from './load';
import { openPack } from './pack-text';
import { stateOf } from './record';
import { openRowStore } from './row-store';

const meterId = randomUUID();
const ids = Array.from({ length: 1000 }, () => randomUUID());
const readingFields = (day) => ({ meterId, takenOn: addDays('2020-01-01', day), values: [`${1000 + day}`] });

async function storeWith(count) {
  const disk = memoryDisk();
  let now = Date.UTC(2026, 0, 1);
  const store = await openRowStore(disk, () => now++);
  const readings = ids.slice(0, count).map((id, day) => insert('reading', id, readingFields(day)));
  await store.edit([...home([{ id: meterId, tariffs: { '2020-01-01': 2 } }]), ...readings]);
  return { disk, store };
}

const keysOf = (disk, start) => [...disk.contents.keys()].filter((key) => key.startsWith(start));
const everythingIn = ({ records }) =>
  Object.fromEntries(
    TABLE_NAMES.flatMap((table) => records.all(table))
      .filter(({ row }) => row)
      .map(({ id, row, record, awaitsPush }) => [id, JSON.stringify({ row, record, awaitsPush })]),
  );

const putAll = (recordOf) => (store, rows) =>
  store.transact(({ records, put }) =>
    rows.forEach(({ id }) => put('reading', id, recordOf(records.held('reading', id).record))),
  );
const CHANGES = {
  edit: (store, rows) => store.edit(rows.map((row) => update('reading', row, { submittedFigures: `"\t\n${row.id}` }))),
  remove: (store, rows) => store.edit(rows.flatMap(({ id }) => deletionOf(store.records, 'reading', id))),
  restore: (store, rows) => store.edit(rows.map(({ id }) => ({ table: 'reading', id, deleted: false }))),
  confirm: putAll((record) => ({ synced: stateOf('reading', record), local: record.local })),
  join: putAll((record) => ({ ...record, joinedDeleted: true })),
  discard: putAll(() => ({})),
};

test('a store opens as it was left, whichever of its records are in packs', async () => {
  const step = fc.tuple(
    fc.constantFrom(...Object.values(CHANGES)),
    fc.integer({ min: 350, max: 520 }),
    fc.constantFrom(1, 30, 120),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 3, maxLength: 6 }), fc.boolean(), async (steps, reopens) => {
      const { disk, store: first } = await storeWith(560);
      let store = first;
      for (const [change, start, count] of steps) {
        const rows = ids.slice(start, start + count).flatMap((id) => store.records.stored('reading', id) ?? []);
        await change(store, rows);
        const reopened = await openRowStore(disk, store.now);
        assert.deepEqual(everythingIn(reopened), everythingIn(store));
        if (reopens) store = reopened;
      }
    }),
    { numRuns: 12 },
  );
});

test('records that are saved one by one end up in packs', async () => {
  const { disk, store } = await storeWith(99);
  expect(keysOf(disk, 'pack/')).toEqual([]);
  await store.edit([insert('reading', ids[99], readingFields(99))]);
  expect([keysOf(disk, 'pack/').length, keysOf(disk, 'reading/')]).toEqual([1, []]);
});

test('an edit of a packed record writes that record alone', async () => {
  const { disk, store } = await storeWith(1000);
  const write = vi.spyOn(disk, 'write');
  await CHANGES.edit(store, [store.records.live('reading', ids[500])]);
  expect(write.mock.calls.map(([entries]) => entries)).toEqual([[[`reading/${ids[500]}`, expect.any(String)]]]);
});

test('a save that fails while it packs changes nothing, and the next one packs', async () => {
  const { disk, store } = await storeWith(99);
  vi.spyOn(disk, 'write').mockRejectedValueOnce(new Error('full'));
  await expect(store.edit([insert('reading', ids[99], readingFields(99))])).rejects.toThrow('full');
  await store.edit([insert('reading', ids[100], readingFields(100))]);
  expect(keysOf(disk, 'reading/')).toEqual([]);
  expect(everythingIn(await openRowStore(disk))).toEqual(everythingIn(store));
});

test.each([
  ['with a lost quote', (text) => text.replace('["1050"]', '[1050"]'), 99, '[1050"]'],
  ['with a value that is no number', (text) => text.replace('["1050"]', '["ten"]'), 99, '["ten"]'],
  ['cut short', (text) => text.slice(0, text.indexOf('["1090"]')), 90, ids[90]],
  ['with a changed digit', (text) => text.replace('["1099"]', '["1199"]'), 100, '["1199"]'],
])('of a pack %s, the damage is set aside and the rest opens', async (_, damage, readings, aside) => {
  const { disk, store: first } = await storeWith(100);
  await CHANGES.edit(first, [first.records.live('reading', ids[7])]);
  const [key] = keysOf(disk, 'pack/');
  disk.contents.set(key, damage(disk.contents.get(key)));
  await openRowStore(disk);
  const { state, records } = await openRowStore(disk);
  expect(Object.values(state.getState().setAside)).toEqual([expect.stringContaining(aside)]);
  expect(records.allLive('reading')).toHaveLength(readings);
  expect(records.live('reading', ids[7])).toEqual(first.records.live('reading', ids[7]));
  const missing = ids.slice(0, 100).filter((id) => !records.live('reading', id));
  expect(missing.filter((id) => mayBeSetAside(state.getState().setAside, 'reading', id))).toEqual(missing);
});

test('a pack with no header opens, and may hold anything', () => {
  const items = [
    '[1342472127',
    '{"group":0,"sample":{"queue":[{"fields":{"meterId":"m","takenOn":"2025-01-01","values":["7"]},"updatedAt":"2025-02-01T00:00:00.000Z"}]},"slots":[0,2,3,0]}',
    '[0,"a","2025-01-01",["7"]]',
    '[0,"b","2025-01-02",["8"]]]',
  ];
  const { shared, hasQueued, records } = openPack('reading', items.join(',\t'));
  expect([shared, hasQueued, records().map(({ row }) => row.values[0])]).toEqual([{}, true, ['7', '8']]);
});

const newAccount = accountsOnRealServer();

test('a changed digit in a pack is put right by the next sync, and reaches no other device', async () => {
  const { b: other, sync } = await newAccount();
  const { disk } = await storeWith(100);
  await sync(await openRowStore(disk));
  const [key] = keysOf(disk, 'pack/');
  disk.contents.set(key, disk.contents.get(key).replace('["1099"]', '["1199"]'));
  const damaged = await openRowStore(disk);
  const lastValues = () => [damaged, other].map(({ records }) => records.live('reading', ids[99])?.values[0]);
  expect(lastValues()).toEqual(['1199', undefined]);
  await sync(damaged, other);
  expect(lastValues()).toEqual(['1099', '1099']);
});

test('an upgrade that runs again keeps the packed payment of a deleted reading', async () => {
  const { disk, store } = await storeWith(100);
  await store.edit(ids.slice(0, 100).map((id) => insert('payment', id, { meterId, readingId: id, paid: true })));
  await store.edit(deletionOf(store.records, 'reading', ids[7]));
  disk.contents.delete('format');
  expect((await openRowStore(disk)).records.allLive('payment')).toHaveLength(100);
});

test('a large store of format 1 opens whole, and is packed', async () => {
  const { disk } = await storeWith(0);
  disk.contents.set('format', '1');
  ids.slice(0, 250).forEach((id, day) => {
    const fields = { ...readingFields(day), paid: true, paidOn: '2024-01-01', paidAmount: `${day}`, paymentId: null };
    const synced = stateOfChange({ fields, updatedAt: new Date(day).toISOString() });
    disk.contents.set(`reading/${id}`, JSON.stringify({ synced }));
  });
  const upgraded = await openRowStore(disk);
  const { records } = await openRowStore(disk);
  expect([...keysOf(disk, 'reading/'), ...keysOf(disk, 'payment/')]).toEqual([]);
  ids.slice(0, 250).forEach((id, day) => {
    expect(records.live('reading', id)).toMatchObject(readingFields(day));
    expect(records.live('payment', id)).toEqual({ ...upgraded.records.live('payment', id), paidAmount: `${day}` });
  });
});

test('the text of a packed note that is deleted for good leaves its pack', async () => {
  const { disk, store } = await storeWith(0);
  await store.edit(ids.slice(0, 100).map((id, index) => insert('note', id, { title: `Door code ${index}!` })));
  await store.edit([{ table: 'note', id: ids[7], fields: { title: '' }, deleted: true, forGood: true }]);
  const stored = [...disk.contents.values()].join();
  expect([stored.includes('Door code 7!'), stored.includes('Door code 8!')]).toEqual([false, true]);
});
