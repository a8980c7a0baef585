import { expect, test } from 'vitest';
import { placeBars, roundScale, tightScale } from './bar-layout';

const groupsOf = (...bars) =>
  bars.map((values) => ({ bars: [{ parts: values.map((value) => ({ value, color: '' })) }] }));

test('values below zero hang from the zero line, beside what stands on it', () => {
  const groups = groupsOf([30], [-10], [20, -5]);
  const { bars, yOf } = placeBars(groups, { width: 300, height: 80 }, tightScale(groups));
  expect(yOf(0)).toBe(60);
  expect(bars.map(({ y, height }) => [y, height])).toEqual([
    [0, 60],
    [60, 20],
    [20, 50],
  ]);
});

test('the axis is round, and leaves room for its labels on both sides of zero', () => {
  expect(roundScale(tightScale(groupsOf([170])))).toEqual({ top: 200, bottom: 0 });
  expect(roundScale(tightScale(groupsOf([170], [-1])))).toEqual({ top: 200, bottom: -30 });
  expect(roundScale(tightScale(groupsOf([-170])))).toEqual({ top: 30, bottom: -200 });
});
