import { addDays, addMonths, daysBetween, monthOf } from '../src';
import { ledgerOf } from './run-case';

export const monthlyDays = (first, count) =>
  Array.from({ length: count }, (_, index) => `${addMonths(monthOf(first), index)}-${first.slice(8)}`);

export const daysApart = (first, count, days) =>
  Array.from({ length: count }, (_, index) => addDays(first, index * days));

/** A meter that uses `perDay(day)` on each day, 10 by default at a price of 1, and is read on the given days. */
export function steadyLedger(
  days,
  { perDay = () => 10, tariffs = [{ validFrom: '2000-01-01', zoneRates: ['1'] }], expectedOn, ...meter } = {},
) {
  let counter = 0;
  const readings = days.map((takenOn, index) => {
    const from = days[index - 1] ?? takenOn;
    for (const day of daysApart(from, daysBetween(from, takenOn), 1)) counter += perDay(day);
    return { takenOn, values: [counter.toFixed(3)], useExpected: takenOn === expectedOn };
  });
  return ledgerOf({ meter, tariffs, readings });
}

export const itemised = (validFrom, { energy = '0.25', network = '0.05', standing = '0.5', vat = '10' } = {}) => ({
  validFrom,
  cycle: { months: 1, billedOn: '2025-01-01' },
  lines: [
    { kind: 'unit', name: 'Energy', price: energy },
    { kind: 'unit', name: 'Network', price: network },
    { kind: 'fixed', name: 'Standing', price: standing, per: 'day' },
    { kind: 'percent', name: 'VAT', percent: vat },
  ],
});
