import { lastSoundEntry, multiplied, traitsOf, type Ledger } from '../ledger';
import { addDays, sum, toFixed, toFloat, type Day } from '../values';
import { projectionOf } from './projection';
import type { Hemisphere } from './typical-year';

const STEP_DAYS = 14;
const MOST_DAYS_AHEAD = 3 * 365;

/** The day on which a tank will be empty, if it is used as it has been. None where that is unknown or years away. */
export function runsOutOn(ledger: Ledger, hemisphere: Hemisphere = 'north'): Day | null {
  const { meter } = ledger;
  const last = traitsOf(meter).takesDeliveries && lastSoundEntry(ledger)?.reading;
  const projection = last && projectionOf([ledger], hemisphere, true);
  if (!projection) return null;
  let left = toFloat(multiplied(sum(last.values.map(toFixed)), meter.multiplier));
  for (let days = 0; days < MOST_DAYS_AHEAD; days += STEP_DAYS) {
    const from = addDays(last.takenOn, days);
    const used = projection.useIn({ from, to: addDays(from, STEP_DAYS) }).reduce((a, b) => a + b);
    if (used > left) return addDays(from, Math.round((left / used) * STEP_DAYS));
    left -= used;
  }
  return null;
}
