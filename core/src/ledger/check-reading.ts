import type { Reading } from '../schemas';
import { counterLimit, toFixed, type Day, type Decimal } from '../values';
import { entryAfter } from './build-ledger';
import { isOpenReplacement } from './consumption';
import { isSound, type Entry, type Ledger } from './entry';
import { indexFrom, meterOn, seekEntry, type Dial } from './lookup';

// Throughout, `others` is the meter's ledger without the reading that is being entered.

function entryBefore(others: Ledger, day: Day): Entry | null {
  const last = indexFrom(others, day) - 1;
  const found = seekEntry(others, last, -1, (entry) => isSound(entry) || isOpenReplacement(entry));
  return !found || isSound(found) ? found : (others.entries[last] ?? null);
}

/** What a reading on this day counts up from: the last sound one or, after a replacement under review, the latest. */
export const readingBefore = (others: Ledger, day: Day): Reading | null => entryBefore(others, day)?.reading ?? null;

/** The entry that counts on a day, if the meter has one. */
export function entryOn(ledger: Ledger, day: Day): Entry | null {
  const found = seekEntry(ledger, indexFrom(ledger, day), 1, ({ status }) => status !== 'duplicate');
  return found?.reading.takenOn === day ? found : null;
}

export const readingOn = (ledger: Ledger, day: Day): Reading | null => entryOn(ledger, day)?.reading ?? null;

export const fitsCounter = (value: Decimal, digits: number): boolean => toFixed(value) < counterLimit(digits);

/** The entry that a draft would get. It costs the same however long the history is, so it can run at each key. */
export const draftEntry = (others: Ledger, draft: Reading, newDial?: Dial): Entry =>
  entryAfter(others, { ...meterOn(others, draft.takenOn), ...newDial }, entryBefore(others, draft.takenOn), draft);
