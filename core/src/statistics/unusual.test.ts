import { expect, test } from 'vitest';
import { addDays, unusualUseIn } from '..';
import { monthlyLedger, repeat } from '../../test/monthly-ledger';
import { ledgerOf } from '../../test/run-case';

const found = (ledger) => unusualUseIn([ledger], { from: '2000-01-01', to: '2100-01-01' });
const WINTERS = [300, 250, 200, 100, 50, 10, 10, 10, 50, 100, 200, 300];

test('water far above last year and the month before may be a leak', () => {
  expect(found(monthlyLedger('2022-01', [...repeat(14, 6), 18], { utility: 'cold-water' }))).toMatchObject([
    { span: { from: '2023-03-01', to: '2023-04-01' }, usualIs: 'last-year', mayBeLeak: true },
  ]);
});

test("a leak is found in a water meter's first year", () => {
  expect(found(monthlyLedger('2022-01', [6, 6, 18], { utility: 'hot-water' }))).toMatchObject([{ usualIs: 'average' }]);
});

test('the start of the heating season is not unusual, in the first year or later', () => {
  expect(found(monthlyLedger('2022-01', [...WINTERS, ...WINTERS], { utility: 'gas' }))).toEqual([]);
});

test('a lasting rise is reported once', () => {
  expect(found(monthlyLedger('2022-01', [...repeat(13, 100), 300, 300, 300]))).toMatchObject([
    { span: { from: '2023-02-01' }, mayBeLeak: false },
  ]);
});

test('with daily readings a wash day is not unusual, and a burst pipe is', () => {
  let counter = 0;
  const readings = Array.from({ length: 60 }, (_, day) => ({
    takenOn: addDays('2024-01-01', day),
    values: [String((counter += day === 50 ? 40 : day % 7 === 0 ? 4 : 1))],
  }));
  expect(found(ledgerOf({ meter: { utility: 'cold-water' }, readings }))).toMatchObject([
    { span: { to: '2024-02-20' } },
  ]);
});
