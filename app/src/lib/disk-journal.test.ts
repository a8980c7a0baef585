import { randomUUID } from 'node:crypto';
import { addDays, deletionOf, insert, update } from '@meters/core';
import { expect, test } from 'vitest';
import { home } from '../../test/homes';
import { openRowStore } from '../stores/rows/row-store';
import { journaledDisk } from './disk-journal';

/** MMKV on a file that takes only so many more writes. As in its source, `set` then throws and `remove` gives false. */
const mmkvOn = (file, budget = { writes: Infinity }) => ({
  getString: (key) => file.get(key),
  getAllKeys: () => [...file.keys()],
  clearAll: () => file.clear(),
  remove: (key) => budget.writes-- > 0 && file.delete(key),
  set(key, value) {
    if (budget.writes-- <= 0) throw new Error(`Failed to set value for key "${key}"!`);
    file.set(key, value);
  },
});

async function contentsOf(file) {
  const contents = {};
  await journaledDisk(mmkvOn(file, { writes: 0 })).scan((key, value) => (contents[key] = value));
  return contents;
}

const [meterId, first, second] = [randomUUID(), randomUUID(), randomUUID()];
const open = (file, budget) => openRowStore(journaledDisk(mmkvOn(file, budget)), () => Date.UTC(2026, 0, 1));
const imported = Array.from({ length: 30 }, (_, day) =>
  insert('reading', randomUUID(), { meterId, takenOn: addDays('2024-03-01', day), values: [String(100 + day)] }),
);
const largeSave = ({ records }) => [
  update('reading', records.live('reading', first), { values: ['2'] }),
  ...deletionOf(records, 'reading', second),
  ...imported,
];

async function fileBeforeAndAfter() {
  const before = new Map();
  const readings = { '2024-01-01': { id: first, values: 1 }, '2024-02-01': { id: second, values: 50 } };
  await (await open(before)).edit(home([{ id: meterId, tariffs: { '2024-01-01': 2 }, readings }]));
  const after = new Map(before);
  const budget = { writes: 1000 };
  const store = await open(after, budget);
  await store.edit(largeSave(store));
  return { before, after, writes: 1000 - budget.writes };
}

test('a save cut off after each of its writes opens as all or nothing', async () => {
  const { before, after, writes } = await fileBeforeAndAfter();
  expect(writes).toBeGreaterThan(32);
  for (let allowed = 0; allowed <= writes; allowed++) {
    const file = new Map(before);
    const store = await open(file, { writes: allowed });
    const [{ status }] = await Promise.allSettled([store.edit(largeSave(store))]);
    expect(status).toBe(allowed === writes ? 'fulfilled' : 'rejected');
    expect(await contentsOf(file)).toEqual(await contentsOf(allowed === writes ? after : before));
  }
});

test('the save after one that was cut off brings none of it back, wherever it is cut off itself', async () => {
  const { before, writes } = await fileBeforeAndAfter();
  const cut = new Map(before);
  const store = await open(cut, { writes: writes - 5 });
  await expect(store.edit(largeSave(store))).rejects.toMatchObject({ problem: 'refused' });

  for (let allowed = 0; allowed <= writes + 3; allowed++) {
    const file = new Map(cut);
    const disk = journaledDisk(mmkvOn(file, { writes: allowed }));
    const [{ status }] = await Promise.allSettled([disk.write([['meta/next', '1']])]);
    expect(await contentsOf(file)).toEqual({
      ...(await contentsOf(before)),
      ...(status === 'fulfilled' && { 'meta/next': '1' }),
    });
  }
});
