import { addMonths } from '@meters/core';
import { home } from './homes';

/** Readings on the first of each month from `firstMonth`, which rise by each use in turn. A use may be a list of zones. */
export function monthlyReadings(firstMonth, uses) {
  let counters = [uses[0]].flat().map(() => 0);
  return Object.fromEntries(
    [counters, ...uses].map((use, index) => {
      counters = counters.map((counter, zone) => counter + [use].flat()[zone]);
      return [`${addMonths(firstMonth, index)}-01`, counters.map((counter) => Number(counter.toFixed(6)))];
    }),
  );
}

/** Each reading of 2023 costs 200. Each of 2024 costs 330: 20 more from use, and 110 from the price. */
export const twoYears = (...otherMeters) =>
  home([
    {
      tariffs: { '2022-01-01': 2, '2024-01-01': 3 },
      readings: monthlyReadings('2022-12', [...Array(12).fill(100), ...Array(12).fill(110)]),
    },
    ...otherMeters,
  ]);

export const leakingWater = {
  name: 'Kitchen',
  utility: 'cold-water',
  unit: 'm³',
  readings: monthlyReadings('2024-01', [6, 6, 6, 20]),
};
