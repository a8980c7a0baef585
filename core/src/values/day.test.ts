import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import {
  addDays,
  addMonths,
  dayFromNumber,
  daysBetween,
  daysInMonth,
  isDayInBounds,
  localDay,
  localNoon,
  monthsBetween,
} from './day';

describe.each([
  ['America/New_York', '2025-02-28'],
  ['Pacific/Auckland', '2025-03-01'],
  ['America/Sao_Paulo', '2025-02-28'],
])('in %s', (zone, dayAtMidnightUtc) => {
  beforeEach(() => void vi.stubEnv('TZ', zone));
  afterEach(() => void vi.unstubAllEnvs());

  test('today is the local day', () => {
    expect(localDay(new Date('2025-03-01T00:00:00Z'))).toBe(dayAtMidnightUtc);
  });

  test('a day survives the date picker', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 30_000 }).map(dayFromNumber), (day) => localDay(localNoon(day)) === day),
    );
    expect(localDay(localNoon('2018-11-04'))).toBe('2018-11-04');
  });

  test('clock changes and leap days do not bend the count of days', () => {
    expect(daysBetween('2020-02-24', '2020-04-10')).toBe(46);
    expect(addDays('2024-11-02', 2)).toBe('2024-11-04');
    expect(['2023-02', '2024-02', '2024-03'].map(daysInMonth)).toEqual([28, 29, 31]);
  });
});

test('months are counted by their names', () => {
  expect(monthsBetween('2024-01-31', '2024-02-01')).toBe(1);
  expect(monthsBetween('2024-03-01', '2024-03-31')).toBe(0);
  expect(addMonths('2024-01', -13)).toBe('2022-12');
});

test('a day lies between 1970 and 30 years ahead', () => {
  const days = ['0026-03-01', '0225-03-01', '1969-12-31', '1970-01-01', '2056-12-31', '2057-01-01', '9999-12-31'];
  expect(days.filter((day) => isDayInBounds(day, '2026-03-01'))).toEqual(['1970-01-01', '2056-12-31']);
});

test('the year 0026 does not become 1926', () => {
  expect(localDay(localNoon('0026-03-01'))).toBe('0026-03-01');
});
