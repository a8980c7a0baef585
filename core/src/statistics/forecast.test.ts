import { expect, test } from 'vitest';
import {
  consumptionSubject,
  consumptionSubjects,
  costSubject,
  costToCome,
  figureOf,
  forecastOf,
  monthPeriod,
  toFixed,
  toFloat,
  totalAmount,
  yearPeriod,
} from '..';
import { monthlyLedger } from '../../test/monthly-ledger';
import { ledgerOf } from '../../test/run-case';
import { daysApart, itemised, monthlyDays, steadyLedger } from '../../test/steady-ledger';

const SEASONS = [300, 250, 200, 100, 50, 10, 10, 10, 50, 100, 200, 300];
const ONE_A_DAY = [31, 28, 31];
const useIn = (ledger, ...rest) => forecastOf(consumptionSubject([ledger]), ...rest);

test('with a year of readings the forecast follows the seasons', () => {
  const ledger = monthlyLedger('2022-01', [...SEASONS, ...SEASONS.slice(0, 8)]);
  expect(useIn(ledger, yearPeriod(2023), '2023-09-10')).toMatchObject({
    actual: toFixed('930'),
    expected: toFixed('1580'),
    bases: [{ basis: { kind: 'seasons', years: 1 } }],
  });
  expect(useIn(ledger, monthPeriod('2023-11'), '2023-11-10')).toMatchObject({ actual: 0n, expected: toFixed('200') });
});

test('recent use above the usual raises the rest of the year, by less than itself', () => {
  const ledger = monthlyLedger('2022-01', [...SEASONS, ...SEASONS.slice(0, 6).map((use) => use * 2)]);
  const { actual, expected } = useIn(ledger, yearPeriod(2023), '2023-07-01');
  expect(expected - actual).toBeGreaterThan(toFixed('800'));
  expect(expected - actual).toBeLessThan(toFixed('1340'));
});

test('before that it projects recent days, and prices them with tariffs and fees still to come', () => {
  const ledger = monthlyLedger('2023-01', ONE_A_DAY, {
    fixedFee: '10',
    rates: { '2023-01-01': ['1'], '2023-12-22': ['3'] },
  });
  expect(forecastOf(costSubject([ledger]), yearPeriod(2023), '2023-04-02')).toMatchObject({
    // As the ledger will, it prices all of December by the tariff of the reading that ends it.
    expected: toFixed(String(334 + 31 * 3 + 12 * 10)),
    bases: [{ basis: { kind: 'recent', days: 90 } }],
    usesNewTariff: true,
  });
});

test('in its first year, the month follows recent days and the year all of them', () => {
  const ledger = monthlyLedger('2023-01', [...ONE_A_DAY, 30, 31, 30, 93, 93, 90]);
  expect(useIn(ledger, monthPeriod('2023-10'), '2023-10-01').expected).toBe(toFixed('93'));
  expect(useIn(ledger, yearPeriod(2023), '2023-10-01')).toMatchObject({
    // 457 in 273 days, and 92 more days at that rate.
    expected: toFixed('611.007326'),
    bases: [{ basis: { kind: 'recent', days: 273 } }],
  });
});

test('a leap day is forecast', () => {
  const ledger = ledgerOf({
    readings: [
      { takenOn: '2023-01-01', values: ['0'] },
      { takenOn: '2024-02-29', values: ['424'] },
    ],
  });
  expect(useIn(ledger, monthPeriod('2024-02'), '2024-02-29').expected).toBe(toFixed('29'));
});

test('it is absent when readings are too few or too old', () => {
  expect(useIn(monthlyLedger('2023-01', []), monthPeriod('2023-01'), '2023-01-20')).toBeNull();
  expect(useIn(monthlyLedger('2023-01', [31]), yearPeriod(2023), '2023-02-01')).toBeNull();
  expect(useIn(monthlyLedger('2020-01', SEASONS), yearPeriod(2023), '2023-02-01')).toBeNull();
});

test('a meter with no tariff is named, not priced at nothing', () => {
  const ledgers = [
    monthlyLedger('2023-01', ONE_A_DAY),
    monthlyLedger('2023-01', ONE_A_DAY, { name: 'Shed', rates: {} }),
  ];
  expect(forecastOf(costSubject(ledgers), yearPeriod(2023), '2023-04-01')).toMatchObject({
    expected: toFixed('365'),
    leftOut: [{ name: 'Shed' }],
  });
});

test('it says when readings began inside the period', () => {
  const startsLate = (month) => useIn(monthlyLedger(month, ONE_A_DAY), yearPeriod(2023), '2023-09-01').startsLate;
  expect(['2023-01', '2023-06'].map(startsLate)).toEqual([false, true]);
});

/** A typical heating year of 1,000. */
const HEATING = [153, 135, 121, 80, 49, 27, 28, 28, 40, 81, 113, 145];
const southern = [...HEATING.slice(6), ...HEATING.slice(0, 6)];

test.each([
  ['gas', HEATING, { utility: 'gas' }, 'north'],
  ['a heat pump', HEATING, { heats: true }, 'north'],
  ['gas in the south', southern, { utility: 'gas' }, 'south'],
])('%s has a forecast for its first year from three months', (_, months, meter, hemisphere) => {
  const forecast = useIn(monthlyLedger('2023-01', months.slice(0, 3), meter), yearPeriod(2023), '2023-04-01', {
    hemisphere,
  });
  expect(Math.abs(toFloat(forecast.expected) - 1000)).toBeLessThan(15);
  expect(forecast.bases).toMatchObject([{ basis: { kind: 'typical' } }]);
});

test('gas that only cooks is forecast flat', () => {
  const ledger = monthlyLedger('2023-01', ONE_A_DAY, { utility: 'gas', heats: false });
  expect(useIn(ledger, yearPeriod(2023), '2023-04-01').expected).toBe(toFixed('365'));
});

test("after two years a home's own seasons have replaced the typical ones", () => {
  const ledger = monthlyLedger('2021-01', [...SEASONS, ...SEASONS], { utility: 'gas' });
  expect(toFloat(useIn(ledger, monthPeriod('2023-07'), '2023-01-01').expected)).toBeCloseTo(10);
});

test('the range lies around the forecast, above what is known, and narrows as the year goes on', () => {
  const widths = [3, 6, 11].map((months) => {
    const ledger = monthlyLedger('2023-01', HEATING.slice(0, months), { utility: 'gas' });
    const { actual, low, expected, high } = useIn(ledger, yearPeriod(2023), '2023-12-01');
    expect(actual < low && low < expected && expected < high).toBe(true);
    return high - low;
  });
  expect(widths[0] > widths[1] && widths[1] > widths[2]).toBe(true);
});

test("a past leak does not lift the next year's forecast", () => {
  const year = (total) => Array(12).fill(Math.round((total / 12) * 1000));
  const ledger = monthlyLedger('2020-01', [...year(112), ...year(114), ...year(113).with(2, 28_400)], {
    utility: 'cold-water',
  });
  expect(toFloat(useIn(ledger, yearPeriod(2023), '2023-01-01').expected) / 1000).toBeCloseTo(113, 0);
});

test('a new meter inherits the seasons of the one that it replaced', () => {
  const old = monthlyLedger('2022-01', [...SEASONS, ...SEASONS.slice(0, 6)], { id: 'old', archived: true });
  const subject = consumptionSubject([old, monthlyLedger('2023-07', [10])]);
  expect(forecastOf(subject, yearPeriod(2023), '2023-08-01')).toMatchObject({
    expected: toFixed('1580'),
    startsLate: false,
  });
});

const TARIFFS = {
  'a fee a month': { fixedFee: '7', feeBasis: 'month' },
  'an itemised bill': { tariffs: [itemised('2024-01-01'), itemised('2025-10-01', { energy: '0.4' })] },
};
const RHYTHMS = { monthly: monthlyDays('2024-12-15', 14), daily: daysApart('2024-12-15', 400, 1) };

test.each(Object.keys(TARIFFS).flatMap((tariff) => Object.keys(RHYTHMS).map((rhythm) => [tariff, rhythm])))(
  'with %s, read %s, the forecast carries on from the total on show to what the readings come to',
  (tariff, rhythm) => {
    const upTo = (last) =>
      steadyLedger(
        RHYTHMS[rhythm].filter((day) => day <= last),
        TARIFFS[tariff],
      );
    const [today, year] = ['2025-06-20', yearPeriod(2025)];
    for (const counting of ['days', 'reading']) {
      const { actual, expected } = forecastOf(costSubject([upTo(today)]), year, today, { counting });
      expect(actual).toBe(figureOf(costSubject([upTo(today)]), year, counting).total);
      expect(expected).toBe(figureOf(costSubject([upTo('2026-12-31')]), year, counting).total);
    }
    const growth = totalAmount(upTo('2025-11-15').entries) - totalAmount(upTo(today).entries);
    expect(costToCome([upTo(today)], '2025-11-15', today).expected).toBe(growth);
  },
);

test("a solar meter's use and feed-in are forecast apart, and a summer does not stand for the winter", () => {
  const ledger = monthlyLedger(
    '2023-07',
    [
      [310, 600],
      [310, 520],
    ],
    { exportZones: [1] },
  );
  const [use, feedIn] = consumptionSubjects([ledger]).map((subject) =>
    forecastOf(subject, monthPeriod('2023-12'), '2023-09-02'),
  );
  expect(use.expected).toBe(toFixed('310'));
  expect(toFloat(feedIn.expected)).toBeCloseTo(122, -1);
});

test("a net meter's summer and winter, which cancel out, neither inflate its forecast nor close its range", () => {
  const year = [300, 200, 0, -100, -200, -300, -300, -200, -100, 100, 300, 310];
  const months = [...year, ...year, 300, 200, 0, -100, -100, -200];
  const readings = monthlyDays('2021-01-01', 31).map((takenOn, index) => ({
    takenOn,
    values: [`${months.slice(0, index).reduce((a, b) => a + b, 5000)}`],
  }));
  const ledger = ledgerOf({ meter: { counts: 'both' }, readings });
  const { low, expected, high } = useIn(ledger, yearPeriod(2023), '2023-07-02');
  expect(toFloat(expected)).toBeCloseTo(210, -1);
  expect(toFloat(high - low)).toBeGreaterThan(200);
});
