import { expect, test } from 'vitest';
import { idOf, makeWorld } from '../../test/world';
import {
  deleteForGood,
  deleteReading,
  deletionOf,
  erasableFileIds,
  insert,
  keyOfDeletion,
  recentDeletions,
  restoreDeleted,
  toMoney,
} from '..';

const [HOME, METER, NOTE, PHOTO] = [1, 2, 3, 4].map(idOf);
const readingId = (month) => idOf(100 + month);
const reading = (month, value, fields = {}, id = readingId(month)) =>
  insert('reading', id, { meterId: METER, takenOn: `2026-0${month}-01`, values: [String(value)], ...fields });
const photo = (id, ownerType, ownerId) => insert('attachment', id, { ownerType, ownerId, width: 4, height: 3 });

function household(readings = [reading(1, 100), reading(2, 150), reading(3, 300)]) {
  const world = makeWorld([
    insert('household', HOME, { name: 'Flat' }),
    insert('meter', METER, {
      householdId: HOME,
      name: 'Gas',
      utility: 'gas',
      unit: 'm³',
      zoneCount: 1,
      digitCapacity: 5,
    }),
    insert('tariff', idOf(5), { meterId: METER, validFrom: '2026-01-01', zoneRates: ['2'] }),
    ...readings,
    photo(PHOTO, 'reading', readingId(2)),
    insert('note', NOTE, { title: 'Safe', body: 'Code 4711' }),
  ]);
  const listed = (days = 0) => recentDeletions(world.rows, Date.parse(world.today) + days * 86_400_000);
  return {
    world,
    listed,
    remove: (table, ids) => world.save(deletionOf(world.rows, table, ids)),
    restore: (index, choices = { effects: 'save' }) =>
      world.run(restoreDeleted, { key: keyOfDeletion(listed()[index]) }, choices),
  };
}

test('a household comes back with all that went with it, and not with what was deleted before', async () => {
  const { world, listed, remove, restore } = household();
  remove('reading', readingId(3));
  remove('household', HOME);
  expect(listed().map(({ chosen }) => chosen[0].table)).toEqual(['household', 'reading']);
  expect([listed(29).length, listed(31).length]).toEqual([2, 0]);

  await restore(0);
  expect(world.amounts(METER)).toEqual(['0.00', '100.00']);
  expect(world.view.attachments).toMatchObject([{ id: PHOTO }]);
  expect(listed()).toHaveLength(1);
});

test('restoring a reading says how amounts move, and brings its photo', async () => {
  const { world, remove, restore } = household();
  remove('reading', readingId(2));
  const { effects } = (await restore(0, {})).question;
  expect([effects.moved, toMoney(effects.before), toMoney(effects.after)]).toEqual([1, '400.00', '300.00']);
  await restore(0);
  expect([world.amounts(METER), world.view.attachments.length]).toEqual([['0.00', '100.00', '300.00'], 1]);
});

test.each([{ rollover: true, rolloverDigits: 5 }, { replacement: { oldFinal: ['99995'], newStart: ['5'] } }])(
  'a reading takes back the event that it left to the next one: %o',
  async (event) => {
    const { world, restore } = household([reading(1, 99_990), reading(2, 20, event), reading(3, 50)]);
    const before = world.amounts(METER);
    await world.run(deleteReading, { meterId: METER, readingId: readingId(2) }, { deletion: 'delete' });
    await restore(0);
    expect(world.amounts(METER)).toEqual(before);
    expect(world.ledger(METER).entries[2].reading).toMatchObject({ rollover: false, replacement: null });
  },
);

test('a sum that format 1 passed on to the next reading counts once when its own reading is restored', async () => {
  const { world, listed, restore } = household();
  const paid = (month, paidAmount) =>
    insert('payment', readingId(month), { meterId: METER, readingId: readingId(month), paid: true, paidAmount });
  world.save([paid(2, '100'), paid(3, '400')]);
  world.save(['reading', 'payment'].flatMap((table) => deletionOf(world.rows, table, readingId(2))));
  await restore(0);
  expect(world.rows.allLive('payment')).toMatchObject([{ paidAmount: '400' }]);
  expect(listed()).toMatchObject([{ chosen: [{ table: 'payment' }] }]);
});

test('the latest reading brings back the serial number of the meter that it had put in', async () => {
  const replacement = { oldFinal: ['120'], newStart: ['0'], oldSerial: 'OLD', oldCapacity: 4 };
  const { world, restore } = household([reading(1, 100), reading(2, 20, { replacement })]);
  world.save([{ table: 'meter', id: METER, fields: { serial: 'NEW' } }]);
  await world.run(deleteReading, { meterId: METER, readingId: readingId(2) }, { deletion: 'delete' });
  expect(world.ledger(METER).meter.serial).toBe('OLD');
  await restore(0);
  expect(world.ledger(METER).meter).toMatchObject({ serial: 'NEW', digitCapacity: 5 });
});

test('rows that one save deleted are one item', async () => {
  const { world, listed, remove, restore } = household();
  remove('reading', [readingId(2), readingId(3)]);
  expect(listed()).toHaveLength(1);
  await restore(0);
  expect(world.amounts(METER)).toHaveLength(3);
});

test('a reading whose meter was deleted later brings the meter back, after asking', async () => {
  const { world, listed, remove, restore } = household();
  remove('reading', readingId(2));
  remove('meter', METER);
  expect((await restore(1)).question).toMatchObject({ kind: 'restore-parent', parent: { row: { name: 'Gas' } } });
  await restore(1, { 'restore-parent': 'restore' });
  expect([world.amounts(METER), listed()]).toEqual([['0.00', '100.00', '300.00'], []]);
});

test('a place that was taken since is not taken twice', async () => {
  const { world, remove, restore } = household();
  remove('attachment', PHOTO);
  remove('reading', readingId(3));
  world.save([
    reading(3, 310, {}, idOf(9)),
    ...Array.from({ length: 10 }, (_, n) => photo(idOf(20 + n), 'reading', readingId(2))),
  ]);
  expect((await restore(0)).refusal).toEqual({ kind: 'date-taken', day: '2026-03-01' });
  expect((await restore(1)).refusal).toEqual({ kind: 'too-many-photos' });
});

test('deleting for good blanks a note, and takes along what could come back only with a meter', async () => {
  const { world, listed, remove } = household();
  remove('reading', readingId(2));
  remove('meter', METER);
  remove('note', NOTE);
  for (const deletion of listed().slice(0, 2)) {
    await world.run(deleteForGood, { key: keyOfDeletion(deletion) }, { 'delete-for-good': 'delete' });
  }
  expect(world.asked).toMatchObject([{ photos: 1 }]);
  expect(listed()).toEqual([]);
  expect(world.rows.stored('note', NOTE)).toMatchObject({ title: '', body: '' });
});

test('a file may go after 30 days, but not on the word of a clock that is years ahead', () => {
  const { world, remove } = household();
  remove('attachment', PHOTO);
  const erasableIn = (days) => [...erasableFileIds(world.rows, Date.parse(world.today) + days * 86_400_000)];
  expect([29, 31, 3653].map(erasableIn)).toEqual([[], [PHOTO], []]);
});

test('a meter that was deleted for good comes back for the work of another device, without a deleted payment', async () => {
  const { world, listed, remove } = household();
  world.save([insert('payment', idOf(6), { meterId: METER, paid: true, paidAmount: '4000' })]);
  remove('payment', idOf(6));
  remove('meter', METER);
  const key = keyOfDeletion(listed()[0]);
  await world.run(deleteForGood, { key }, { 'delete-for-good': 'delete' });
  world.save([reading(4, 400), photo(idOf(7), 'reading', readingId(3))]);
  await world.run(restoreDeleted, { key });
  expect(world.ledger(METER).entries.map(({ reading }) => reading.id)).toEqual([3, 4].map(readingId));
  expect([world.rows.allLive('payment'), world.view.attachments]).toMatchObject([[], [{ id: idOf(7) }]]);
});
