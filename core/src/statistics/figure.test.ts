import { expect, test } from 'vitest';
import {
  allYears,
  consumptionSubject,
  consumptionSubjects,
  costSubject,
  dataExtent,
  figureOf,
  forecastOf,
  monthPeriod,
  partsOfPeriod,
  readingsBehind,
  readingsLeftOut,
  recentMonthlyUse,
  seriesWithData,
  toFixed,
  unusualUseIn,
  usualComparison,
  yearPeriod,
  yearsOf,
} from '..';
import { monthlyLedger, repeat } from '../../test/monthly-ledger';
import { ledgerOf } from '../../test/run-case';

const read = (values) => Object.entries(values).map(([takenOn, value]) => ({ takenOn, values: [value] }));
const usedIn = (ledger, month) => figureOf(consumptionSubject([ledger]), monthPeriod(month), 'days');

test('no data is not zero', () => {
  const ledger = monthlyLedger('2024-01', [0]);
  expect(usedIn(ledger, '2024-01')).toMatchObject({ total: 0n, partial: false });
  expect(usedIn(ledger, '2024-02')).toBeNull();
  expect(usedIn(ledger, '2023-12')).toBeNull();
});

test('a month is partial where readings stop inside it, and estimated where it was skipped', () => {
  const ledger = ledgerOf({
    readings: read({ '2024-01-15': '0', '2024-02-15': '31', '2024-03-15': '60', '2024-06-15': '152' }),
  });
  expect(usedIn(ledger, '2024-01')).toMatchObject({ total: toFixed('17'), perDay: toFixed('1'), partial: true });
  expect(usedIn(ledger, '2024-02')).toMatchObject({ partial: false, estimated: false });
  expect(usedIn(ledger, '2024-04')).toMatchObject({ partial: false, estimated: true });
});

test('days are estimated unless readings were daily', () => {
  const subject = consumptionSubject([
    ledgerOf({ readings: read({ '2024-01-01': '0', '2024-01-02': '5', '2024-01-04': '9' }) }),
  ]);
  const days = partsOfPeriod(monthPeriod('2024-01')).slice(0, 4);
  expect(days.map((day) => figureOf(subject, day, 'days')?.estimated)).toEqual([false, true, true, undefined]);
});

test('a total is partial while one meter is still to be read, unless that meter is archived', () => {
  const march = (meter) =>
    figureOf(
      costSubject([monthlyLedger('2024-01', [1, 1]), monthlyLedger('2024-01', [1], meter)]),
      monthPeriod('2024-03'),
      'reading',
    );
  expect(march({}).partial).toBe(true);
  expect(march({ archived: true }).partial).toBe(false);
});

test('quantities add only within one utility and unit, and zones of one name are one series', () => {
  const subjects = consumptionSubjects([
    monthlyLedger('2024-01', [[1, 2]], { id: 'a', zoneNames: ['Day', 'Night'] }),
    monthlyLedger('2024-01', [[10, 20]], { id: 'b', zoneNames: ['Night', 'Day'] }),
    monthlyLedger('2024-01', [5], { id: 'c', unit: 'MWh' }),
    monthlyLedger('2024-01', [7], { id: 'd', utility: 'gas' }),
  ]);
  expect(subjects.map((subject) => figureOf(subject, yearPeriod(2024), 'days').parts)).toEqual(
    [['21', '12'], ['5'], ['7']].map((parts) => parts.map(toFixed)),
  );
});

test('an unpriced reading counts in consumption, not in cost, and is named', () => {
  const ledger = monthlyLedger('2024-01', [10, 20], { rates: { '2024-02-15': ['2'] } });
  const [use, cost, year] = [consumptionSubject([ledger]), costSubject([ledger]), yearPeriod(2024)];
  expect(figureOf(use, year, 'reading').total).toBe(toFixed('30'));
  expect(figureOf(cost, year, 'reading').total).toBe(toFixed('40'));
  expect(readingsLeftOut(use, year, 'reading')).toEqual([]);
  expect(readingsLeftOut(cost, year, 'reading').map(({ entry }) => entry.reading.takenOn)).toEqual(['2024-02-01']);
});

test('each reading behind a month has its share of days', () => {
  const subject = consumptionSubject([monthlyLedger('2024-01', [31, 58], { day: '11' })]);
  expect(readingsBehind(subject, monthPeriod('2024-02'), 'days', 5).newest).toMatchObject([
    { days: 19, ofDays: 29, value: toFixed('38') },
    { days: 10, ofDays: 31, value: toFixed('10') },
  ]);
});

test('a partial month is not the lowest of all years', () => {
  const { years, lowest, highest } = allYears(
    consumptionSubject([monthlyLedger('2024-11', [30, 62, 93], { day: '28' })]),
    'days',
  );
  expect(years.map(({ year }) => year)).toEqual([2025, 2024]);
  expect([lowest.span.from, highest.span.from]).toEqual(['2024-12-01', '2025-01-01']);
});

test('recent use ends with the last month of use', () => {
  const months = recentMonthlyUse(monthlyLedger('2024-01', repeat(2, 4)), 3);
  expect(months.map(({ figure }) => figure?.total)).toEqual([undefined, toFixed('4'), toFixed('4')]);
});

test("an edit to one meter keeps the other meters' running totals", () => {
  const untouched = monthlyLedger('2024-01', [1, 2]);
  const tracksWith = (edited) => costSubject([untouched, edited]).sources.map(({ track }) => track);
  const [before, after] = [tracksWith(monthlyLedger('2024-01', [3])), tracksWith(monthlyLedger('2024-01', [4]))];
  expect(after[0]).toBe(before[0]);
  expect(after[1]).not.toBe(before[1]);
});

test('a reading in the year 0225 or 9999 counts in sums, lists no years, and leads to no conclusion', () => {
  const sound = { '2025-01-01': '100', '2025-02-01': '131', '2025-03-01': '159' };
  const ledger = ledgerOf({ readings: read({ '0225-12-01': '0', ...sound, '9999-12-31': '200' }) });
  const [subject, year] = [consumptionSubject([ledger]), yearPeriod(2025)];
  expect(yearsOf(dataExtent([ledger]))).toEqual([2025]);
  expect(allYears(subject, 'days').years).toHaveLength(1);
  expect(figureOf(subject, year, 'reading').total).toBe(toFixed('159'));
  expect(usualComparison(subject, year, 'days')).toBeNull();
  expect(unusualUseIn([ledger], year)).toEqual([]);
  const { actual, expected } = forecastOf(subject, year, '2025-03-01');
  expect(expected - actual).toBe(toFixed('306'));

  expect(yearsOf(dataExtent([ledgerOf({ readings: read({ '0225-02-01': '0', '2025-03-01': '5' }) })]))).toEqual([2025]);
});

test('a meter with no readings in a span has no part in it, and one that cost nothing has', () => {
  const tariffs = [{ validFrom: '2024-01-01', zoneRates: ['1'] }];
  const idle = ledgerOf({ meter: { id: 'idle' }, tariffs, readings: read({ '2024-01-01': '5', '2024-02-01': '5' }) });
  const unread = ledgerOf({ meter: { id: 'unread', utility: 'gas' }, tariffs });
  expect([...seriesWithData(costSubject([idle, unread]), yearPeriod(2024), 'reading')]).toEqual([0]);
});
