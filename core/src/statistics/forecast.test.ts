import { expect, test } from 'vitest';
import { consumptionSubject, costSubject, forecastOf, monthPeriod, toFixed, yearPeriod } from '..';
import { monthlyLedger } from '../../test/monthly-ledger';
import { ledgerOf } from '../../test/run-case';

const SEASONS = [300, 250, 200, 100, 50, 10, 10, 10, 50, 100, 200, 300];
const ONE_A_DAY = [31, 28, 31];
const useIn = (ledger, period, today) => forecastOf(consumptionSubject([ledger]), period, today);

test('with a year of readings the forecast follows the seasons', () => {
  const ledger = monthlyLedger('2022-01', [...SEASONS, ...SEASONS.slice(0, 8)], { utility: 'gas' });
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
    expected: toFixed(String(355 + 10 * 3 + 12 * 10)),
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

test('it is absent when readings are too few or too old, or say nothing of the winter', () => {
  expect(useIn(monthlyLedger('2023-01', []), monthPeriod('2023-01'), '2023-01-20')).toBeNull();
  expect(useIn(monthlyLedger('2023-01', [31]), yearPeriod(2023), '2023-02-01')).toBeNull();
  expect(useIn(monthlyLedger('2020-01', SEASONS), yearPeriod(2023), '2023-02-01')).toBeNull();
  expect(useIn(monthlyLedger('2023-06', [9, 9, 9], { utility: 'gas' }), yearPeriod(2023), '2023-09-01')).toBeNull();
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
