import { expect, test } from 'vitest';
import { monthsToEarlierSeason, partsOfPeriod, rangePeriod, stepPeriod, twelveMonthsAround, yearPeriod } from '..';

test('a billing year starts on the same date in every year, and has twelve months', () => {
  const year = twelveMonthsAround('2019-04-15', '2026-04-14');
  expect(year).toEqual(rangePeriod('2025-04-15', '2026-04-14'));
  expect(stepPeriod(year, 1)).toEqual(twelveMonthsAround('2019-04-15', '2026-04-15'));
  expect(partsOfPeriod(year)).toHaveLength(12);
  expect(twelveMonthsAround('2024-02-29', '2025-06-01')).toEqual(rangePeriod('2025-03-01', '2026-02-28'));
});

test('two dates include both, and are drawn by day, month or year as their length asks', () => {
  const lengths = ['2020-01-10', '2020-01-24', '2021-03-20', '2049-12-31'].map(
    (last) => partsOfPeriod(rangePeriod('2020-01-10', last)).length,
  );
  expect(lengths).toEqual([1, 15, 15, 30]);
  expect(stepPeriod(rangePeriod('2020-01-10', '2020-01-19'), 1)).toEqual(rangePeriod('2020-01-20', '2020-01-29'));
});

test('a period is never compared with days of its own', () => {
  const periods = [rangePeriod('2024-05-01', '2024-05-01'), yearPeriod(2024), rangePeriod('2024-01-01', '2025-06-30')];
  expect(periods.map(monthsToEarlierSeason)).toEqual([12, 12, 24]);
});
