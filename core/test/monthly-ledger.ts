import { addMonths } from '../src';
import { ledgerOf } from './run-case';

/** A meter that is read on one day of every month, from a baseline in `firstMonth`. A use may be a list of zones. */
export function monthlyLedger(firstMonth, uses, { day = '01', rates = { '2000-01-01': ['1'] }, ...meter } = {}) {
  let counters = [uses[0] ?? 0].flat().map(() => 0);
  const readings = [counters, ...uses].map((use, index) => {
    counters = counters.map((counter, zone) => counter + [use].flat()[zone]);
    return { takenOn: `${addMonths(firstMonth, index)}-${day}`, values: counters.map(String) };
  });
  const tariffs = Object.entries(rates).map(([validFrom, zoneRates]) => ({ validFrom, zoneRates }));
  return ledgerOf({ meter: { zoneCount: counters.length, ...meter }, tariffs, readings });
}

export const repeat = (count, use) => Array(count).fill(use);
