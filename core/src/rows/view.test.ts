import fc from 'fast-check';
import { expect, test } from 'vitest';
import { idOf, makeWorld } from '../../test/world';
import { balanceOf } from '../payments';
import { addDays } from '../values';
import { insert, openView } from '.';

const [HOME, COLD, HOT, SEWAGE] = [1, 2, 3, 4].map(idOf);
const meter = { householdId: HOME, name: 'Water', utility: 'other', unit: 'm³', zoneCount: 1, digitCapacity: 4 };
const inputs = [COLD, HOT].map((meterId) => ({ meterId, sign: 1 }));
const START = [
  insert('household', HOME, { name: 'Flat' }),
  insert('meter', COLD, meter),
  insert('meter', HOT, meter),
  insert('meter', SEWAGE, { ...meter, source: 'derived', inputs }),
];

// Few ids and days, so that edits often meet: a row is moved, deleted, restored, or shares its date.
const id = fc.nat(7).map((number) => idOf(10 + number));
const meterId = fc.constantFrom(COLD, COLD, COLD, HOT);
const step = fc.nat(11);
const dayOf = (steps) => addDays('2025-01-01', steps * 12);
const figure = fc.nat(60).map(String);
const replacement = fc.constantFrom(
  ...Array(6).fill(null),
  { oldFinal: ['120'], newStart: ['0'] },
  { oldFinal: ['150'], newStart: ['0'], oldMultiplier: '2' },
);
const reading = fc
  .record({ meterId, step, replacement, confirmedUse: fc.constantFrom(['10'], ['20'], ['900']) })
  .map(({ step: steps, ...fields }) => ({ ...fields, takenOn: dayOf(steps), values: [`${steps * 10}`] }));
const tariff = fc.record({ meterId, validFrom: step.map(dayOf), zoneRates: fc.tuple(figure) });
const payment = fc.record({
  meterId,
  readingId: fc.option(id),
  paid: fc.constant(true),
  paidAmount: fc.option(figure),
});
const edit = fc.oneof(
  ...[
    ['reading', reading],
    ['reading', reading],
    ['tariff', tariff],
    ['payment', payment],
  ].map(([table, fields]) =>
    fc.record({ table: fc.constant(table), id, fields, deleted: fc.constantFrom(false, false, false, true) }),
  ),
);

const figuresOf = ({ ledgers }) =>
  [...ledgers.values()].map(balanceOf).map(({ standings, due, credit }) => ({
    due,
    credit,
    standings: standings.map(({ entry, rows, paid, covered }) =>
      [entry.reading.id, entry.status, entry.consumption, entry.amount, rows.length, paid, covered].join(' '),
    ),
  }));

test('a view that followed each save equals one opened afresh', () => {
  const saves = fc.array(fc.array(edit, { minLength: 1, maxLength: 3 }), { minLength: 10, maxLength: 20 });
  fc.assert(
    fc.property(saves, (all) => {
      const world = makeWorld(START);
      for (const edits of all) {
        world.save(edits);
        expect(figuresOf(world.view)).toEqual(figuresOf(openView(world.rows, world.today)));
      }
    }),
    { numRuns: 200 },
  );
});

test('of two readings with one date, the one that counts stands in for a deleted replacement', () => {
  const read = (number, steps, value, fields) =>
    insert('reading', idOf(number), { meterId: COLD, takenOn: dayOf(steps), values: [value], ...fields });
  const replaced = { replacement: { oldFinal: ['15'], newStart: ['0'] }, confirmedUse: ['25'] };
  const twins = [read(12, 2, '40', { confirmedUse: ['20'] }), read(13, 2, '41', { confirmedUse: ['21'] })];
  for (const arrived of [twins, twins.toReversed()]) {
    const world = makeWorld([
      ...START,
      read(10, 0, '10'),
      { ...read(11, 1, '20', replaced), deleted: true },
      ...arrived,
    ]);
    expect(world.ledger(COLD).entries.at(-1).consumption).toEqual([46_000_000n]);
  }
});
