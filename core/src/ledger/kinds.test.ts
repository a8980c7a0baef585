import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  addDays,
  archiveMeter,
  balanceOf,
  changeMeter,
  consumptionSubjects,
  costByMeter,
  costOfExcess,
  costSubject,
  costToCome,
  createMeter,
  deleteMeter,
  deleteReading,
  derivedLedger,
  entryRowEdits,
  figureOf,
  forecastOf,
  indexPhotos,
  inputsOf,
  insert,
  listPayments,
  markSent,
  monthPeriod,
  payReadings,
  photosOfReading,
  planAlerts,
  runsOutOn,
  saveReading,
  sentStatusOf,
  toDecimal,
  toMoney,
  unusualUseIn,
  update,
  usualComparison,
  verifyByOf,
  yearPeriod,
} from '..';
import { sayYes, idOf, makeWorld } from '../../test/world';
import { restoreDeleted } from '../deleted';

const [householdId, cold, hot, sewage, other] = [1, 2, 3, 4, 5].map(idOf);
const WATER = { householdId, name: 'Water', utility: 'cold-water', unit: 'm³', zoneCount: 1, digitCapacity: 5 };
const SUM = { name: 'Sewage', source: 'derived', inputs: [cold, hot].map((meterId) => ({ meterId, sign: 1 })) };
const YEAR = yearPeriod(2026);

const readingId = (meterId, day) => idOf(Number(meterId.at(-1) + day.replace('-', '')));

/** `readings` are by month and day of 2026. */
const meter = (id, fields, readings = {}, terms: object = { zoneRates: ['2'] }) => [
  insert('meter', id, { ...WATER, ...fields }),
  insert('tariff', idOf(Number(id.at(-1)) + 10), { meterId: id, validFrom: '2026-01-01', ...terms }),
  ...Object.entries(readings).map(([day, values]) =>
    insert('reading', readingId(id, day), { meterId: id, takenOn: `2026-${day}`, values: [values].flat().map(String) }),
  ),
];

function homeWith(...meters) {
  const world = makeWorld([insert('household', householdId, { name: 'Flat' }), ...meters.flat()], '2026-04-10');
  return Object.assign(world, {
    all: () => [...world.view.ledgers.values()],
    read: (meterId, day, value, typed = {}, choices: object = sayYes) =>
      world.run(
        saveReading,
        { meterId, readingId: readingId(meterId, day), takenOn: `2026-${day}`, values: [String(value)], ...typed },
        choices,
      ),
    remove: (meterId, day) => world.run(deleteReading, { meterId, readingId: readingId(meterId, day) }, sayYes),
  });
}

const usedIn = (world) =>
  consumptionSubjects(world.all()).map((subject) => toDecimal(figureOf(subject, YEAR, 'days').total));

describe('a derived meter', () => {
  const flat = () =>
    homeWith(
      meter(cold, {}, { '01-01': 100, '02-01': 104 }),
      meter(hot, { name: 'Hot' }, { '01-01': 50, '02-01': 53 }),
      meter(sewage, SUM),
      meter(other, { unit: 'l' }, { '01-01': 0 }),
    );

  test('waits for each input that is in use, and adds to no consumption', async () => {
    const world = flat();
    await world.read(cold, '03-01', 109);
    expect(world.ledger(sewage).awaited).toMatchObject([{ name: 'Hot' }]);
    await world.run(archiveMeter, { meter: world.ledger(hot).meter, archived: true }, sayYes);
    expect(world.asked).toMatchObject([{ kind: 'dependents', names: ['Sewage'] }]);
    expect(world.amounts(sewage)).toEqual(['0.00', '14.00', '10.00']);
    expect(usedIn(world)).toEqual(['12']);
  });

  test('is rebuilt with its input and nothing else, and says so first', async () => {
    const world = flat();
    await world.run(markSent, [world.ledger(sewage).entries[1].reading]);
    const before = world.all();
    await world.read(cold, '02-01', 105);
    expect(sentStatusOf(world.ledger(sewage).entries[1].reading)).toBe('changed');
    expect(world.asked).toMatchObject([{ effects: { moved: 1, after: 16_000_000n, derived: ['Sewage'] } }]);
    expect(
      world
        .all()
        .filter((ledger) => !before.includes(ledger))
        .map(({ meter: { id } }) => id),
    ).toEqual([cold, sewage]);
    await world.run(deleteMeter, hot, sayYes);
    expect(world.asked).toMatchObject([{ effects: { after: 10_000_000n, derived: ['Sewage'] } }]);
    await world.run(restoreDeleted, { key: `meter/${hot}` }, sayYes);
    expect(world.amounts(sewage)).toEqual(['0.00', '16.00']);
  });

  test('keeps its payment, photo and sent mark when its date moves, and the payment when it goes', async () => {
    const world = flat();
    const { reading } = world.ledger(sewage).entries[1];
    await world.run(payReadings, { readingIds: [reading.id], paidOn: '2026-02-02', sum: null });
    const photo = insert('attachment', idOf(90), { ownerType: 'reading', ownerId: reading.id, width: 1, height: 1 });
    world.save([...entryRowEdits(world, reading.id), photo]);
    await world.run(markSent, [reading]);
    await world.read(hot, '02-01', 53, { takenOn: '2026-02-04' });
    expect(world.asked).toEqual([]);
    const standing = balanceOf(world.ledger(sewage)).standings[1];
    expect(standing).toMatchObject({ entry: { reading: { takenOn: '2026-02-04' } }, paid: 14_000_000n, due: 0n });
    expect(photosOfReading(indexPhotos(world.view.attachments), standing)).toHaveLength(1);
    expect(sentStatusOf(standing.entry.reading)).toBe('changed');

    await world.remove(hot, '02-01');
    expect(world.asked).toMatchObject([{ effects: { movedPaid: 1, derived: ['Sewage'] } }]);
    expect(listPayments(world.all())).toMatchObject([{ total: 14_000_000n }]);
    expect(toMoney(balanceOf(world.ledger(sewage)).credit)).toBe('14.00');
  });

  test('gets no more entries once it is archived, and reports no leak of its own', async () => {
    const world = flat();
    await world.run(archiveMeter, { meter: world.ledger(sewage).meter, archived: true });
    world.passTo('2026-05-01');
    await world.read(cold, '05-01', 200);
    await world.read(hot, '05-01', 62);
    expect(world.amounts(sewage)).toHaveLength(2);
    await world.run(archiveMeter, { meter: world.ledger(sewage).meter, archived: false });
    expect(world.amounts(sewage)).toHaveLength(3);
    expect(unusualUseIn(world.all(), YEAR)).toMatchObject([{ ledger: { meter: { id: cold } } }]);
  });

  test('is the same after any edits of its inputs as if it were built afresh', () => {
    const anyEdit = fc.record({
      meterId: fc.constantFrom(cold, hot),
      slot: fc.nat(5),
      day: fc.nat(90),
      slip: fc.nat(40),
      kind: fc.nat(9),
    });
    const figures = ({ entries, awaited }) => [
      awaited,
      entries.map(({ reading, consumption, amount }) => [reading.id, consumption, amount]),
    ];
    fc.assert(
      fc.property(fc.array(anyEdit, { maxLength: 25, size: 'max' }), (edits) => {
        const world = flat();
        for (const { meterId, slot, day, slip, kind } of edits) {
          const { meter: input } = world.ledger(meterId);
          const reading = insert('reading', readingId(meterId, `0${slot}-01`), {
            meterId,
            takenOn: addDays('2025-12-15', day),
            values: [String(day * 2 + slip)],
          });
          world.save([
            kind === 0 ? update('meter', input, { archived: !input.archived }) : { ...reading, deleted: kind < 3 },
          ]);
          const kept = world.ledger(sewage);
          expect(figures(kept)).toEqual(
            figures(derivedLedger(kept.meter, kept.tariffs, inputsOf(kept.meter, world.view.ledgers))),
          );
        }
      }),
    );
  });

  test('refuses a circle and another unit, and outlasts a circle from sync', async () => {
    const world = flat();
    const seen = world.ledger(sewage).meter;
    const from = (meterId) => ({ ...SUM, inputs: [{ meterId, sign: 1 }] });
    const outcomes = [
      await world.run(changeMeter, { seen, fields: from(sewage) }),
      await world.run(changeMeter, { seen, fields: from(other) }),
      await world.run(createMeter, { id: idOf(6), fields: { ...WATER, ...from(sewage) } }),
      await world.run(changeMeter, { seen: world.ledger(cold).meter, fields: from(sewage) }),
      await world.run(changeMeter, { seen: world.ledger(cold).meter, fields: { unit: 'l' } }),
    ];
    expect(outcomes.map(({ refusal }) => refusal.kind).join()).toBe(
      'unfit-input,unfit-input,unfit-input,source-locked,unit-in-use',
    );
    world.save([update('meter', world.ledger(cold).meter, from(sewage))]);
    expect([world.amounts(cold), world.amounts(sewage)]).toEqual([[], ['0.00', '6.00']]);
  });
});

describe('a service', () => {
  const quarterly = {
    cycle: { months: 3, billedOn: '2026-01-01' },
    lines: [{ name: '', kind: 'fixed', price: '90', per: 'bill' }],
  };
  const refuse = () => homeWith(meter(other, { source: 'none', firstBillOn: '2026-01-01' }, {}, quarterly));

  test('gets each bill on its day, under the same id, until it is archived', async () => {
    const world = refuse();
    const ids = () => world.ledger(other).entries.map(({ reading }) => reading.id);
    const before = ids();
    world.passTo('2026-07-01');
    expect(ids()).toEqual([...before, expect.any(String)]);
    await world.run(archiveMeter, { meter: world.ledger(other).meter, archived: true });
    world.passTo('2027-07-01');
    expect(world.amounts(other)).toEqual(['90.00', '90.00', '90.00']);
    expect((await world.read(other, '03-01', 1)).refusal).toBeDefined();
  });

  test('counts on its date or over the days that it pays for, and is forecast exactly', () => {
    const world = refuse();
    const cost = costSubject(world.all());
    const inMonth = (month, counting) => figureOf(cost, monthPeriod(month), counting)?.total;
    expect([inMonth('2026-01', 'reading'), inMonth('2026-02', 'reading'), inMonth('2026-02', 'days')]).toEqual([
      90_000_000n,
      undefined,
      28_000_000n,
    ]);
    expect(forecastOf(cost, YEAR, world.today, { counting: 'reading' })).toMatchObject({
      low: 360_000_000n,
      high: 360_000_000n,
    });
    expect(costToCome(world.all(), '2026-08-01', world.today).expected).toBe(90_000_000n);
    expect(usedIn(world)).toEqual([]);
  });
});

test('a zone that becomes feed-in earns its price, apart from use', async () => {
  const world = homeWith(
    meter(cold, { zoneCount: 2 }, { '01-01': [0, 0], '02-01': [40, 700] }, { zoneRates: ['0.3', '0.05'] }),
  );
  await world.run(changeMeter, { seen: world.ledger(cold).meter, fields: { exportZones: [1] } }, sayYes);
  expect(world.asked).toMatchObject([{ effects: { before: 47_000_000n, after: -23_000_000n } }]);
  expect(toMoney(balanceOf(world.ledger(cold)).credit)).toBe('23.00');
  expect(usedIn(world)).toEqual(['40', '700']);
  expect(costByMeter(world.all(), YEAR, 'reading')).toMatchObject([
    { use: 12_000_000n, feedIn: -35_000_000n, fees: 0n },
  ]);
});

test('a net meter asks only about passing zero and about a missing digit', async () => {
  const world = homeWith(meter(cold, { counts: 'both' }, { '01-01': 30 }));
  await world.read(cold, '02-01', 2, {}, {});
  expect(world.asked).toMatchObject([{ kind: 'high-use', sign: { hasShrunk: true } }]);
  await world.read(cold, '02-01', 20);
  expect(world.asked).toEqual([]);
  await world.read(cold, '03-01', 99990);
  expect(world.asked).toMatchObject([{ problem: 'jump' }]);
  expect(world.amounts(cold)).toEqual(['0.00', '-20.00', '-60.00']);
});

test('a replaced meter keeps its multiplier, and gets it back if the replacement is deleted', async () => {
  const world = homeWith(meter(cold, { multiplier: '40' }, { '01-01': 100, '02-01': 101 }));
  const newDial = { serial: null, digitCapacity: 5, multiplier: '10' };
  await world.read(cold, '03-01', 3, { replacement: { oldFinal: ['101.5'], newStart: ['0'] }, newDial });
  expect(world.amounts(cold)).toEqual(['0.00', '80.00', '100.00']);
  await world.remove(cold, '03-01');
  expect(world.amounts(cold)).toEqual(['0.00', '80.00']);
});

test('a tank asks whether it was filled, keeps a deleted reading’s delivery, and says when it runs out', async () => {
  const world = homeWith(meter(cold, { counts: 'down' }, { '01-01': 500, '01-11': 400 }));
  expect((await world.read(cold, '01-21', 1300)).refusal).toMatchObject({ change: 'filled' });
  await world.read(cold, '01-21', 1300, { added: ['1000'] });
  await world.read(cold, '01-31', 1200);
  await world.remove(cold, '01-21');
  expect(world.amounts(cold)).toEqual(['0.00', '200.00', '400.00']);
  expect(runsOutOn(world.ledger(cold))).toBe('2026-05-31');
});

test('a verification is announced a month ahead, and nobody is reminded to read a service', () => {
  const world = homeWith(
    meter(cold, { verifyBy: '2027-03-31' }),
    meter(other, { source: 'none', firstBillOn: '2026-01-01' }),
  );
  const reminders = [{ id: idOf(7), kind: 'enter', meterIds: [other], dayOfMonth: 1, time: '09:00', enabled: true }];
  const { schedule } = planAlerts(
    { reminders, notes: [], accounts: [], meters: world.all().map((ledger) => ledger.meter) },
    [],
    Date.parse(world.today),
  );
  expect(schedule).toMatchObject([{ source: { row: { id: cold } }, at: new Date(2027, 1, 28, 10).getTime() }]);
});

test.each([
  ['replaced just before its date', '2026-04-01', false, null],
  ['replaced after its date', '2026-02-01', false, null],
  ['replaced, and given its new date', '2032-03-01', false, '2032-03-01'],
  ['only reset', '2026-04-01', true, '2026-04-01'],
])('the verification date of a meter that was %s', async (_, verifyBy, reset, expected) => {
  const world = homeWith(meter(cold, { verifyBy }, { '02-01': 100 }));
  await world.read(cold, '03-01', 2, { replacement: { oldFinal: ['104'], newStart: ['0'], ...(reset && { reset }) } });
  expect(world.amounts(cold)).toEqual(['0.00', '12.00']);
  expect(verifyByOf(world.ledger(cold))).toBe(expected);
});

test.each([
  [152, ['replaced', 'reset', 'previous-wrong', 'rollover']],
  [99998, ['rollover', 'replaced', 'reset', 'previous-wrong']],
])('a drop from %i offers its likeliest reason first', async (previous, choices) => {
  const world = homeWith(meter(cold, {}, { '02-01': previous }));
  await world.read(cold, '03-01', 2, {}, {});
  expect(world.asked).toMatchObject([{ kind: 'misfit', choices }]);
});

test('a leak costs its sewage too', () => {
  const world = homeWith(
    meter(cold, {}, { '01-01': 0, '02-01': 31, '03-01': 59, '04-01': 90, '05-01': 120, '06-01': 251 }),
    meter(hot, {}, { '01-01': 0, '02-01': 1, '03-01': 2, '04-01': 3, '05-01': 4, '06-01': 5 }),
    meter(sewage, SUM, {}, { zoneRates: ['3'] }),
  );
  world.passTo('2026-06-01');
  const [leak] = unusualUseIn(world.all(), YEAR);
  expect(toMoney(costOfExcess(leak, world.all()))).toBe('500.00');
});

describe('a service beside a meter', () => {
  const monthly = {
    cycle: { months: 1, billedOn: '2026-01-01' },
    lines: [{ name: '', kind: 'fixed', price: '31', per: 'bill' }],
  };
  const flat = (readings, firstBillOn, today) => {
    const world = homeWith(
      meter(cold, {}, readings),
      meter(other, { source: 'none', utility: 'other', firstBillOn }, {}, monthly),
    );
    world.passTo(today);
    return costSubject(world.all());
  };

  test('adds its daily price to the meter’s, though it is paid ahead', () => {
    const cost = flat({ '07-01': 0, '08-01': 31 }, '2026-08-01', '2026-08-01');
    expect(toMoney(figureOf(cost, YEAR, 'reading').perDay)).toBe('3.00');
  });

  test('is not all that a month is compared by', () => {
    const cost = flat({ '07-01': 0, '08-01': 31, '09-01': 62 }, '2026-06-01', '2026-09-01');
    const compared = (month) => usualComparison(cost, monthPeriod(month), 'reading')?.pairs.length;
    expect(['2026-07', '2026-08', '2026-09'].map(compared)).toEqual([1, undefined, 2]);
  });
});
