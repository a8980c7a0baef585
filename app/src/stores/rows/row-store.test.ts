import { randomUUID } from 'node:crypto';
import { deletionOf, insert, toMoney, update } from '@meters/core';
import { expect, test, vi } from 'vitest';
import { home } from '../../../test/homes';
import { memoryDisk } from '../../../test/memory-disk';
import { NewerFormatError } from './load';
import { openRowStore } from './row-store';

const [householdId, gas, water, january, february, march] = Array.from({ length: 6 }, () => randomUUID());

async function stocked() {
  const disk = memoryDisk();
  const store = await openRowStore(disk, () => Date.UTC(2024, 5, 1));
  const readings = {
    '2024-01-01': { id: january, values: 0 },
    '2024-02-01': { id: february, values: 10 },
    '2024-03-01': { id: march, values: 30 },
  };
  await store.edit(home([{ id: gas, tariffs: { '2024-01-01': 2 }, readings }, { id: water }], { id: householdId }));
  return { disk, store, reading: (id) => store.records.live('reading', id) };
}
const ledgersOf = (store) => store.state.getState().ledgers;
const amountsOf = (store) =>
  ledgersOf(store)
    .get(gas)
    .entries.map(({ amount }) => toMoney(amount));

test('what was saved opens again', async () => {
  const { disk, store } = await stocked();
  const reopened = await openRowStore(disk);
  expect(ledgersOf(reopened)).toEqual(ledgersOf(store));
  expect(reopened.queued()).toHaveLength(store.queued().length);
});

test("an edit recomputes one meter, and refreshes the next reading's stored results without queueing them", async () => {
  const { disk, store, reading } = await stocked();
  const untouched = ledgersOf(store).get(water);
  const next = store.records.held('reading', march);
  await store.edit([update('reading', reading(february), { values: ['25'] })]);

  expect(amountsOf(store)).toEqual(['0.00', '50.00', '10.00']);
  expect(ledgersOf(store).get(water)).toBe(untouched);
  const stored = JSON.parse(disk.contents.get(`reading/${march}`));
  expect(stored.local).toEqual({
    consumption: ['5'],
    amount: '10.00',
    tariffId: ledgersOf(store).get(gas).tariffs[0].id,
    paid: false,
  });
  expect(stored.queue).toEqual(next.record.queue);
});

test('a change carries its group whole and nothing else, and only a new date or value moves enteredAt', async () => {
  const { store, reading } = await stocked();
  const { enteredAt, updatedAt } = reading(february);
  await store.edit([update('reading', reading(february), { submittedAt: updatedAt, values: ['10'] })]);
  const change = store.records.held('reading', february).record.queue.at(-1);
  expect(change.fields).toEqual({ submittedAt: updatedAt });
  expect(change.updatedAt > updatedAt).toBe(true);
  expect(reading(february).enteredAt).toBe(enteredAt);

  await store.edit([update('reading', reading(february), { values: ['11'] })]);
  expect(reading(february).enteredAt > enteredAt).toBe(true);

  await store.edit([update('meter', store.records.live('meter', gas), { fixedFee: '5' })]);
  expect(store.records.held('meter', gas).record.queue.at(-1).fields).toEqual({
    fixedFee: '5',
    pastFees: [],
    feeBasis: null,
  });
});

test('a form left open does not undo what changed meanwhile', async () => {
  const { store } = await stocked();
  const opened = store.records.live('meter', gas);
  await store.edit([update('meter', opened, { serial: 'G-1' })]);
  await store.edit([update('meter', opened, { name: 'Gas', serial: opened.serial })]);
  expect(store.records.live('meter', gas)).toMatchObject({ name: 'Gas', serial: 'G-1' });
});

test('a failed or invalid write changes nothing, and the next one works', async () => {
  const { disk, store, reading } = await stocked();
  vi.spyOn(disk, 'write').mockRejectedValueOnce(new Error('full'));
  const edit = update('reading', reading(march), { values: ['40'] });
  await expect(store.edit([edit])).rejects.toThrow('full');
  await expect(store.edit([edit, update('reading', reading(february), { values: ['-1'] })])).rejects.toThrow();
  expect(amountsOf(store)).toEqual(['0.00', '20.00', '40.00']);
  await store.edit([edit]);
  expect(amountsOf(store)).toEqual(['0.00', '20.00', '60.00']);
});

test('undoing a deletion restores what went with it, and not what was deleted before', async () => {
  const { store } = await stocked();
  await store.edit(deletionOf(store.records, 'reading', february));
  const undo = await store.edit(deletionOf(store.records, 'household', householdId));
  expect([ledgersOf(store).size, store.records.allLive('reading').length]).toEqual([0, 0]);
  await store.edit(undo);
  expect(amountsOf(store)).toEqual(['0.00', '60.00']);
});

test('a shared receipt goes only with the last share of its payment', async () => {
  const { store } = await stocked();
  const [paymentId, share, photo] = [randomUUID(), randomUUID(), randomUUID()];
  await store.edit([
    insert('payment', share, { meterId: gas, paid: true, paymentId }),
    insert('payment', randomUUID(), { meterId: water, paid: true, paymentId }),
    insert('attachment', photo, { ownerType: 'payment', ownerId: share, paymentId, width: 1, height: 1 }),
  ]);
  await store.edit(deletionOf(store.records, 'meter', gas));
  expect(store.records.live('attachment', photo)).toBeDefined();
  await store.edit(deletionOf(store.records, 'meter', water));
  expect(store.records.live('attachment', photo)).toBeUndefined();
});

test.each([
  ['cut short', (text) => text.slice(0, 40)],
  ['holding a value that is no number', (text) => text.replace('["10"]', '["ten"]')],
  ['of another shape', () => '[]'],
])('a record %s is set aside whole, and the rest opens', async (_, damage) => {
  const { disk } = await stocked();
  const damaged = damage(disk.contents.get(`reading/${february}`));
  disk.contents.set(`reading/${february}`, damaged);
  await openRowStore(disk);
  const store = await openRowStore(disk);
  expect(Object.values(store.state.getState().setAside)).toEqual([damaged]);
  expect(amountsOf(store)).toEqual(['0.00', '60.00']);
});

test('a store of a newer format is refused, untouched', async () => {
  const entries = [
    ['format', '3'],
    ['reading/x', 'a shape yet to come'],
  ];
  const disk = memoryDisk(entries);
  await expect(openRowStore(disk)).rejects.toBeInstanceOf(NewerFormatError);
  expect([...disk.contents]).toEqual(entries);
});
