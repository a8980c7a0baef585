import { randomUUID } from 'node:crypto';
import { addDays, buildPending, deletionOf, homeTotals, insert, isPending, listCredits, toMoney } from '@meters/core';
import { afterEach, expect, test, vi } from 'vitest';
import { home } from '../../../test/homes';
import { memoryDisk, storedAfter } from '../../../test/memory-disk';
import { stateOf } from './record';
import { openRowStore } from './row-store';

const [COLD, HOT, GAS] = [randomUUID(), randomUUID(), randomUUID()];

/** Daily from 1 January to 30 April, a unit a day. */
const daily = (first, fields = {}) =>
  Object.fromEntries(
    Array.from({ length: 120 }, (_, day) => [addDays('2025-01-01', day), { values: first + day, ...fields }]),
  );
const monthly = {
  cycle: { months: 1, billedOn: '2025-01-15' },
  lines: [{ kind: 'fixed', name: '', price: '12', per: 'month' }],
};
const METERS = [
  { id: COLD, name: 'Cold', tariffs: { '2025-01-01': 2 }, readings: daily(1000) },
  { id: HOT, name: 'Hot', tariffs: { '2025-01-01': 3 }, readings: daily(2000, { paid: true, paidAmount: '4' }) },
  { id: GAS, name: 'Gas', readings: daily(3000) },
  { name: 'Sewage', source: 'derived', inputs: [{ meterId: COLD, sign: 1 }], tariffs: { '2025-01-01': 1 } },
  { name: 'Refuse', source: 'none', firstBillOn: '2025-01-15', tariffs: { '2025-01-01': monthly } },
];
const STORED = await storedAfter(home(METERS));

async function launch(disk, day = '2025-04-30') {
  const store = await openRowStore(disk, () => Date.parse(`${day}T12:00`));
  const ledgers = () => [...store.state.getState().ledgers.values()];
  return {
    store,
    ledgers,
    totals: () => ({ ...homeTotals(ledgers(), day), credits: listCredits(ledgers()) }),
    pending: () => ledgers().flatMap((ledger) => (isPending(ledger) ? ledger.meter.name : [])),
  };
}

afterEach(() => vi.restoreAllMocks());

test.each([
  ['2025-04-30', '192.00', '405.00', 30, 3],
  ['2025-05-20', '12.00', '417.00', 0, 0],
])(
  "on %s Home's totals need no meter's readings, and stay once they are read",
  async (day, month, due, leftOut, read) => {
    const { ledgers, totals, pending } = await launch(memoryDisk(STORED), day);
    const first = totals();
    expect(pending()).toEqual(['Cold', 'Hot', 'Gas', 'Sewage']);
    expect([toMoney(first.thisMonth), toMoney(first.due), first.leftOut, first.read]).toEqual([
      month,
      due,
      leftOut,
      read,
    ]);
    expect(first.credits.map(({ meter, credit }) => [meter.name, toMoney(credit)])).toEqual([['Hot', '123.00']]);
    ledgers().forEach(buildPending);
    expect([pending(), totals()]).toEqual([[], first]);
  },
);

test('under a clock that is behind the last reading, the month is worked out from the readings', async () => {
  const { totals } = await launch(memoryDisk(STORED), '2025-02-20');
  expect(toMoney(totals().thisMonth)).toBe('180.00');
});

test("one meter is built without parsing the others' packs", async () => {
  const parse = vi.spyOn(JSON, 'parse');
  const parsedValues = () =>
    ['1050', '2050', '3050'].filter((value) => parse.mock.calls.join().includes(`["${value}"]`));
  const { ledgers } = await launch(memoryDisk(STORED));
  expect(parsedValues()).toEqual([]);
  expect(ledgers()[1].entries).toHaveLength(120);
  expect(parsedValues()).toEqual(['2050']);
});

test('a save for a meter that is not built yet counts once, now and at the next launch', async () => {
  const disk = memoryDisk(STORED);
  const { store, totals, pending } = await launch(disk, '2025-05-01');
  await store.edit([
    insert('reading', randomUUID(), { meterId: COLD, takenOn: '2025-05-01', values: ['1129'] }),
    insert('payment', randomUUID(), { meterId: COLD, paid: true, paidOn: '2025-05-01', paidAmount: '100' }),
  ]);
  expect([toMoney(totals().due), pending()]).toEqual(['335.00', ['Hot', 'Gas']]);
  expect((await launch(disk, '2025-05-01')).totals()).toEqual(totals());
});

test('a meter that is deleted before it was built comes back whole', async () => {
  const { store, totals } = await launch(memoryDisk(STORED));
  const before = totals();
  await store.edit(await store.edit(deletionOf(store.records, 'meter', COLD)));
  expect(totals()).toEqual(before);
});

test('unsent edits are found in packs that nothing has read', async () => {
  const disk = memoryDisk(STORED);
  const { store } = await launch(disk);
  const [unsent, ...sent] = store
    .queued()
    .sort((a, b) => Number(b.table === 'reading') - Number(a.table === 'reading'));
  await store.transact(({ put }) =>
    sent.forEach(({ table, id, record }) => put(table, id, { synced: stateOf(table, record), local: record.local })),
  );
  expect(disk.contents.has(`reading/${unsent.id}`)).toBe(false);
  expect((await launch(disk)).store.queued().map(({ id }) => id)).toEqual([unsent.id]);
});

test.each([
  ['wrong', '"due":"999.00"'],
  ['unreadable', '"due":7'],
])('a summary that is %s gives way to the readings, and the next save mends it', async (_, damaged) => {
  const disk = memoryDisk(STORED.map(([key, text]) => [key, text?.replace('"due":"238.00"', damaged)]));
  expect(disk.contents.get(`meter/${COLD}`)).toContain(damaged);
  const { store, ledgers, totals } = await launch(disk);
  ledgers().forEach(buildPending);
  expect(toMoney(totals().due)).toBe('405.00');
  await store.edit([insert('note', randomUUID(), { title: 'Boiler' })]);
  expect(disk.contents.get(`meter/${COLD}`)).toContain('"due":"238.00"');
});
