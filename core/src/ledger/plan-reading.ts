import type { Reading } from '../schemas';
import { addDays, type Day } from '../values';
import { soundReadingBefore, zonesThatFell } from './check-reading';
import type { Ledger } from './entry';
import { indexFrom, replacementAfter, type Dial } from './lookup';
import type { LedgerChange } from './preview-change';

const withoutRollover = (reading: Reading): Reading => ({ ...reading, rollover: false, rolloverDigits: null });

/** A rollover flag with no drop to explain would silently wrap a later slip. */
const hasIdleRollover = (previous: Reading | null, reading: Reading): boolean =>
  reading.rollover && (reading.replacement !== null || zonesThatFell(previous, reading).length === 0);

/** Records the device in use after a day: on the replacement that retires it, or else on the meter. */
function setDialAfter(others: Ledger, day: Day, { serial, digitCapacity }: Dial): LedgerChange {
  const later = replacementAfter(others, day)?.reading;
  if (!later?.replacement) return { meter: { serial, digitCapacity } };
  return {
    readings: [{ ...later, replacement: { ...later.replacement, oldSerial: serial, oldCapacity: digitCapacity } }],
  };
}

/**
 * All that saving a draft changes. `others` is the ledger without the draft's reading.
 * `dial` is the device in use from the draft on, where the form changes it.
 */
export function planReading(others: Ledger, draft: Reading, dial: Dial | null): LedgerChange {
  const previous = soundReadingBefore(others, draft.takenOn);
  const readings = [hasIdleRollover(previous, draft) ? withoutRollover(draft) : draft];

  const next = others.entries[indexFrom(others, addDays(draft.takenOn, 1))]?.reading;
  if (next && hasIdleRollover(draft, next)) readings.push(withoutRollover(next));

  // The same replacement, now known to have happened earlier, must not be counted twice.
  const movesReplacement = next?.replacement && next.replacement.oldFinal.join() === draft.replacement?.oldFinal.join();
  if (movesReplacement) readings.push({ ...next, replacement: null });

  const dialChange = dial && setDialAfter(others, movesReplacement ? next.takenOn : draft.takenOn, dial);
  return { meter: dialChange?.meter, readings: [...readings, ...(dialChange?.readings ?? [])] };
}
