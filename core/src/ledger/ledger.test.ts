import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { ledgerOf } from '../../test/run-case';
import { calculationOf, changeFee, feeOn, plainFeesIn } from '../pricing';
import { makeRow } from '../schemas';
import { addDays, ONE, sum, toDecimal, toFixed, toMoney } from '../values';
import {
  buildLedger,
  changeLedger,
  dialOn,
  draftEntry,
  feeQuestionOf,
  knownTotal,
  priceChangeInside,
  surprisingUse,
  typicalMonth,
} from '.';

const tariffs = [{ validFrom: '2020-01-01', zoneRates: ['1'] }];
const on = (takenOn, values, fields = {}) =>
  makeRow('reading', `${takenOn}${fields.enteredAt ?? ''}`, {
    meterId: 'meter',
    takenOn,
    values: [values].flat().map(String),
    ...fields,
  });
const meterWith = (readings, meter = {}) => ledgerOf({ meter, tariffs, readings });
const amounts = ({ entries }) => entries.map(({ amount, status }) => (amount === null ? status : toMoney(amount)));

describe('properties', () => {
  const day = fc.integer({ min: 0, max: 900 }).map((days) => addDays('2023-01-01', days));
  const decimal = fc.bigInt(0n, 99_999n * ONE).map((value) => toDecimal(value));
  const pair = fc.tuple(decimal, decimal);
  const anyReadings = fc
    .array(
      fc.record({
        takenOn: day,
        values: pair,
        rollover: fc.boolean(),
        replacement: fc.option(fc.record({ oldFinal: pair, newStart: pair }), { freq: 2 }),
      }),
      { maxLength: 25 },
    )
    .map((readings) => readings.map((reading, index) => ({ id: `r${index}`, ...reading })));
  const anyTariffs = fc
    .array(fc.record({ validFrom: day, zoneRates: pair }), { maxLength: 4 })
    .map((all) => all.map((tariff, index) => ({ id: `t${index}`, ...tariff })));
  const meter = { zoneCount: 2, digitCapacity: 5, fixedFee: '7.5', feeBasis: 'month' };
  const withShuffled = (lists) =>
    lists.chain((list) => fc.tuple(fc.constant(list), fc.shuffledSubarray(list, { minLength: list.length })));

  test('the order of entry never matters', () => {
    fc.assert(
      fc.property(withShuffled(anyReadings), withShuffled(anyTariffs), (readings, versions) => {
        expect(ledgerOf({ meter, readings: readings[1], tariffs: versions[1] })).toEqual(
          ledgerOf({ meter, readings: readings[0], tariffs: versions[0] }),
        );
      }),
    );
  });

  test('a ledger built from an earlier one equals one built afresh', () => {
    // Few days, so that many readings share one.
    const crowded = anyReadings.map((all) => all.map((one) => ({ ...one, takenOn: `${one.takenOn.slice(0, 7)}-01` })));
    const removed = fc.array(fc.nat(24), { maxLength: 2 });
    fc.assert(
      fc.property(crowded, anyTariffs, removed, removed, fc.nat(12), (readings, versions, first, second, dropped) => {
        const whole = ledgerOf({ meter, readings, tariffs: versions });
        const without = (gone) => whole.entries.flatMap(({ reading }, index) => (gone.includes(index) ? [] : reading));
        const before = buildLedger(whole.meter, whole.tariffs, without(first));
        const change = {
          meter: dropped === 12 ? { fixedFee: '1' } : undefined,
          tariffs: whole.tariffs.filter((_, index) => index !== dropped),
          readings: without(second).filter((reading) => !without(first).includes(reading)),
          removed: without(first).filter((reading) => !without(second).includes(reading)),
        };
        expect(changeLedger(before, change)).toEqual(
          buildLedger({ ...whole.meter, ...change.meter }, change.tariffs, without(second)),
        );
      }),
      { numRuns: 300 },
    );
  });

  test('no entry is negative', () => {
    fc.assert(
      fc.property(anyReadings, anyTariffs, (readings, versions) =>
        ledgerOf({ meter, readings, tariffs: versions }).entries.every(({ consumption, amount }) =>
          [...(consumption ?? []), amount ?? 0n].every((value) => value >= 0n),
        ),
      ),
    );
  });

  test('a reading between two others changes neither the total consumption nor the number of monthly fees', () => {
    const steps = fc.array(fc.record({ days: fc.integer({ min: 1, max: 70 }), use: fc.bigInt(0n, 500n * ONE) }), {
      minLength: 3,
      maxLength: 20,
    });
    fc.assert(
      fc.property(steps, fc.nat(), (all, pick) => {
        let [takenOn, value] = ['2023-01-01', 0n];
        const readings = all.map(({ days, use }) => on((takenOn = addDays(takenOn, days)), toDecimal((value += use))));
        const totals = (some) => {
          const { entries } = meterWith(some, { fixedFee: '1', feeBasis: 'month' });
          return [
            sum(entries.flatMap(({ consumption }) => consumption)),
            sum(entries.map(({ bill }) => (bill ? plainFeesIn(bill) : 0n))),
          ];
        };
        expect(totals(readings)).toEqual(totals(readings.toSpliced(1 + (pick % (readings.length - 2)), 1)));
      }),
    );
  });

  test("a draft's live entry is the one that the ledger gives it", () => {
    fc.assert(
      fc.property(anyReadings, anyTariffs, pair, (readings, versions, values) => {
        const others = ledgerOf({
          meter,
          readings: readings.filter(({ takenOn }) => takenOn !== '2024-05-05'),
          tariffs: versions,
        });
        const draft = on('2024-05-05', values);
        expect(draftEntry(others, draft)).toEqual(
          changeLedger(others, { readings: [draft] }).entries.find(({ reading }) => reading === draft),
        );
      }),
    );
  });
});

describe('what sync can bring', () => {
  test('of two readings on one date the later entry counts, and the other is nobody’s previous', () => {
    const readings = [
      on('2024-01-01', 0),
      on('2024-02-01', 10, { enteredAt: '2' }),
      on('2024-02-01', 90, { enteredAt: '1' }),
      on('2024-03-01', 30),
    ];
    expect(amounts(meterWith(readings))).toEqual(['0.00', 'duplicate', '10.00', '20.00']);
  });

  test('of two tariffs with one start date the later entry counts', () => {
    const versions = [
      ['3', '2'],
      ['9', '1'],
    ].map(([rate, enteredAt]) => ({ validFrom: '2024-01-01', zoneRates: [rate], enteredAt }));
    expect(amounts(ledgerOf({ tariffs: versions, readings: [on('2024-01-01', 0), on('2024-02-01', 1)] }))).toEqual([
      '0.00',
      '3.00',
    ]);
  });

  test('a wrong number of values needs review, and a wrong number of rates prices nothing', () => {
    const readings = [on('2024-01-01', 5), on('2024-02-01', [1, 1]), on('2024-03-01', [2, 2])];
    expect(amounts(meterWith(readings, { zoneCount: 2 }))).toEqual(['needs-review', '0.00', 'no-tariff']);
  });
});

describe('a replaced meter', () => {
  const replacement = { oldFinal: ['120'], newStart: ['0'], oldSerial: 'A', oldCapacity: 4 };
  const ledger = meterWith([on('2024-01-01', 100), on('2024-03-01', 30, { replacement })], {
    serial: 'B',
    digitCapacity: 6,
  });

  test('keeps the old serial and capacity for the days before', () => {
    expect(['2024-02-29', '2024-03-01'].map((day) => dialOn(ledger, day))).toEqual([
      { serial: 'A', digitCapacity: 4 },
      { serial: 'B', digitCapacity: 6 },
    ]);
  });
});

describe('the fixed fee', () => {
  const monthly = meterWith([on('2024-01-31', 0), on('2024-02-01', 10)], { fixedFee: '15' });

  test('raises its question only where the two bases differ', () => {
    expect(feeQuestionOf(monthly)).toBeNull();
    const extra = { readings: [on('2024-02-20', 14)] };
    expect(feeQuestionOf(changeLedger(monthly, extra))).toEqual({
      readings: 1,
      amounts: { reading: 19n * ONE, month: 4n * ONE },
    });
    expect(feeQuestionOf(changeLedger(monthly, { ...extra, meter: { feeBasis: 'reading' } }))).toBeNull();
  });

  test('keeps its history through changes in any order', () => {
    const raised = changeFee(changeFee({ fixedFee: '10', pastFees: [] }, '12', '2024-03-01'), '14', '2024-06-01');
    const fees = (history) =>
      ['2024-02-29', '2024-03-01', '2024-05-01', '2024-06-01'].map((day) => toDecimal(feeOn(history, day)));
    expect(fees(raised)).toEqual(['10', '12', '12', '14']);
    expect(fees(changeFee(raised, null, '2024-05-01'))).toEqual(['10', '12', '0', '0']);
    expect(fees(changeFee(raised, '9', null))).toEqual(['9', '9', '9', '9']);
  });

  test('is its own line of the calculation', () => {
    const ledger = meterWith([on('2024-01-01', 0), on('2024-04-01', 10)], { fixedFee: '15', feeBasis: 'month' });
    const [, fee] = calculationOf(ledger.entries[1].bill).parts[0].lines;
    expect(fee).toMatchObject({ kind: 'fixed', price: 15n * ONE, quantity: 3n * ONE, amount: 45n * ONE });
  });
});

test('the lines of a calculation are whole cents, and add up with the rounding', () => {
  const linesOf = (zoneRates, values, fixedFee) => {
    const readings = [on('2024-01-01', [0, 0]), on('2024-02-01', values)];
    const ledger = ledgerOf({
      meter: { zoneCount: 2, fixedFee },
      tariffs: [{ validFrom: '2020-01-01', zoneRates }],
      readings,
    });
    const { parts, rounding } = calculationOf(ledger.entries[1].bill);
    return [...parts[0].lines.map(({ amount }) => amount), rounding, ledger.entries[1].amount].map(toMoney);
  };
  expect(linesOf(['0.3055', '0.1255'], [10, 10], '9.999')).toEqual(['3.06', '1.26', '10.00', '-0.01', '14.31']);
  expect(linesOf(['0.3054', '0.1254'], [10, 10], '10')).toEqual(['3.05', '1.25', '10.00', '0.01', '14.31']);
  expect(linesOf(['5', '2'], [100, 50], '1')).toEqual(['500.00', '100.00', '1.00', '0.00', '601.00']);
});

test('a total is unknown, not zero, until a reading has a price or all are baselines', () => {
  const readings = [on('2024-01-01', 0), on('2024-01-20', 10)];
  const priced = meterWith(readings).entries;
  const unpriced = ledgerOf({ tariffs: [], readings }).entries;
  expect([[], unpriced, priced.slice(0, 1), [...priced, ...unpriced]].map(knownTotal)).toEqual([
    null,
    null,
    0n,
    10n * ONE,
  ]);
});

test('a price change inside an interval is reported until a reading splits it', () => {
  const versions = [...tariffs, { validFrom: '2024-07-01', zoneRates: ['2'] }];
  const changeAfter = (day) => {
    const ledger = ledgerOf({ tariffs: versions, readings: [on(day, 0), on('2024-07-15', 1)] });
    return priceChangeInside(ledger, ledger.entries[1]);
  };
  expect(changeAfter('2024-06-15')).toMatchObject({
    tariff: { validFrom: '2024-07-01' },
    splitOn: '2024-06-30',
    amountIfSplit: toFixed('1.5'),
  });
  expect(changeAfter('2024-06-30')).toBeNull();
});

test('use is surprising above five times the usual a day, and a typical month follows the readings', () => {
  const others = meterWith([on('2024-01-01', 0), on('2024-01-11', 120)]);
  const surprise = (value) => surprisingUse(others, draftEntry(others, on('2024-01-13', value)).consumption, 2);
  expect(surprise(240)).toBeNull();
  expect(surprise(242)).toEqual({ daily: 61n * ONE, usual: 12n * ONE });
  expect(typicalMonth(others.meter, others)).toEqual([toFixed('365')]);
});
