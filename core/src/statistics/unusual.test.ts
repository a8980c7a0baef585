import { describe, expect, test } from 'vitest';
import { costOfExcess, monthPeriod, ongoingUnusualUse, toFixed, toFloat, unusualUseIn, unusualUseOf } from '..';
import { monthlyLedger, repeat } from '../../test/monthly-ledger';
import { daysApart, itemised, monthlyDays, steadyLedger } from '../../test/steady-ledger';

const found = (ledger, hemisphere) => unusualUseIn([ledger], { from: '2000-01-01', to: '2100-01-01' }, hemisphere);
const WINTERS = [300, 250, 200, 100, 50, 10, 10, 10, 50, 100, 200, 300];

describe.each([
  ['daily', daysApart('2022-01-01', 1000, 1)],
  ['every third day', daysApart('2022-01-01', 333, 3)],
  ['weekly', daysApart('2022-01-01', 143, 7)],
  ['monthly', monthlyDays('2022-01-01', 33)],
  ['in mid-month', monthlyDays('2022-01-15', 33)],
])('read %s', (_, days) => {
  /** Uses 1 a day, but in the given months. */
  const water = (months, { until = '2100', ...options } = {}) =>
    steadyLedger(
      days.filter((day) => day <= until),
      { utility: 'cold-water', perDay: (day) => months[day.slice(0, 7)] ?? 1, ...options },
    );

  test('a tripled month is one leak, with its excess and its cost', () => {
    const ledger = water({ '2023-03': 3 }, { tariffs: [itemised('2020-01-01')] });
    expect(found(ledger)).toMatchObject([{ mayBeLeak: true, ongoing: false, usual: toFixed('1') }]);
    const [leak] = unusualUseIn([ledger], monthPeriod('2023-03'));
    expect(toFloat(leak.excess)).toBeCloseTo(62);
    expect(costOfExcess(leak)).toBe(toFixed('20.46'));
  });

  test('it stays reported in its second and third month, until use is back to normal', () => {
    const months = { '2023-03': 3, '2023-04': 3, '2023-05': 3 };
    const ledger = water(months, { until: '2023-06-01' });
    expect(ongoingUnusualUse(ledger)).toMatchObject({ entry: ledger.entries.at(-1) });
    expect(toFloat(ongoingUnusualUse(ledger).excess)).toBeGreaterThan(145);
    expect(ongoingUnusualUse(water(months, { until: '2023-07-15' }))).toBeNull();
  });

  test('a leak does not hide the same leak a year later, unless it was expected', () => {
    const months = { '2023-03': 3, '2024-03': 3 };
    const [later, earlier] = found(water(months));
    expect(toFloat(later.excess)).toBeGreaterThan(59);
    expect(found(water(months, { expectedOn: earlier.span.to }))).toEqual([]);
  });

  test('an expected rise stays quiet while it lasts, and a leak on top of it does not', () => {
    const guests = { '2023-03': 3, '2023-04': 3, '2023-05': 3, '2023-06': 3 };
    const expectedOn = ongoingUnusualUse(water(guests, { until: '2023-04-15' })).span.to;
    expect(found(water(guests, { expectedOn }))).toEqual([]);
    expect(found(water({ ...guests, '2023-06': 12 }, { expectedOn }))).toHaveLength(1);
  });
});

test('every reading of a leak is marked, and no other', () => {
  const ledger = monthlyLedger('2022-01', [6, 6, 18, 18, 6], { utility: 'hot-water' });
  const marked = ledger.entries.filter((entry) => unusualUseOf(ledger, entry));
  expect(marked.map(({ reading }) => reading.takenOn)).toEqual(['2022-04-01', '2022-05-01']);
});

test.each([0, 3, 5, 8])('the heating season is not unusual when readings begin after month %i', (skipped) => {
  const ledger = monthlyLedger(`2022-0${skipped + 1}`, [...WINTERS.slice(skipped), ...WINTERS], { utility: 'gas' });
  expect(found(ledger)).toEqual([]);
});

test("gas is judged in its first year, by its own hemisphere's seasons", () => {
  expect(found(monthlyLedger('2022-01', [300, 250, 600], { utility: 'gas' }))).toMatchObject([{ mayBeLeak: false }]);
  const southern = monthlyLedger('2022-01', [...WINTERS.slice(6), ...WINTERS], { utility: 'gas' });
  expect([found(southern, 'south').length, found(southern, 'north').length > 0]).toEqual([0, true]);
});

test('a lasting rise is reported once, and is the usual after a year', () => {
  const ledger = monthlyLedger('2022-01', [...repeat(13, 100), ...repeat(20, 300)]);
  expect(found(ledger)).toMatchObject([{ span: { from: '2023-02-01', to: '2024-02-01' }, ongoing: false }]);
});

test('with daily readings a wash day is not unusual, and a burst pipe is at once', () => {
  const perDay = (day) => (day === '2024-02-19' ? 60 : new Date(day).getUTCDay() === 1 ? 4 : 1);
  const ledger = steadyLedger(daysApart('2024-01-01', 51, 1), { utility: 'cold-water', perDay });
  expect(found(ledger)).toMatchObject([{ span: { from: '2024-02-19', to: '2024-02-20' }, ongoing: true }]);
});

test('coming home is not unusual, after a month away or a year after it', () => {
  expect(found(monthlyLedger('2022-06', [9, 0, 12, 8, ...repeat(14, 9)], { utility: 'cold-water' }))).toEqual([]);
});

test('gas that only cooks is not unusual in its first summer, unless it rises', () => {
  expect(found(monthlyLedger('2022-01', repeat(14, 15), { utility: 'gas' }))).toEqual([]);
  expect(found(monthlyLedger('2022-01', [15, 15, 15, 15, 45], { utility: 'gas' }))).toHaveLength(1);
});

test('the first autumn of a home with solar panels is not unusual', () => {
  expect(found(monthlyLedger('2022-04', [60, 20, 10, 10, 20, 90, 200, 300, 350], { counts: 'both' }))).toEqual([]);
});
