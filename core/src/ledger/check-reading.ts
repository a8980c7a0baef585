import type { Reading } from '../schemas';
import { counterLimit, toFixed, type Day, type Decimal } from '../values';
import { entryAfter } from './build-ledger';
import { isSound, type Entry, type Ledger, type Measurement } from './entry';
import { dialOn, indexFrom, seekEntry } from './lookup';

// Throughout, `others` is the meter's ledger without the reading that is being entered.

const soundEntryBefore = (others: Ledger, day: Day): Entry | null =>
  seekEntry(others, indexFrom(others, day) - 1, -1, isSound);

export const soundReadingBefore = (others: Ledger, day: Day): Reading | null =>
  soundEntryBefore(others, day)?.reading ?? null;

/** The reading that counts on a day, if the meter has one. */
export function readingOn(ledger: Ledger, day: Day): Reading | null {
  const found = seekEntry(ledger, indexFrom(ledger, day), 1, ({ status }) => status !== 'duplicate')?.reading;
  return found?.takenOn === day ? found : null;
}

export const fitsCounter = (value: Decimal, digits: number): boolean => toFixed(value) < counterLimit(digits);

/** The entry that a draft would get. It costs the same however long the history is, so it can run at each key. */
export const draftEntry = (others: Ledger, draft: Reading): Entry =>
  entryAfter(others, soundEntryBefore(others, draft.takenOn), draft);

export const zonesThatFell = (previous: Reading | null, { values }: Measurement): number[] =>
  values.flatMap((value, zone) => (toFixed(value) < toFixed(previous?.values[zone] ?? '0') ? [zone] : []));

export const asRollover = (others: Ledger, reading: Reading): Reading => ({
  ...reading,
  rollover: true,
  rolloverDigits: dialOn(others, reading.takenOn).digitCapacity,
});

function* swapsOf(values: readonly Decimal[]): Generator<Decimal[]> {
  for (const [first, a] of values.entries()) {
    for (const [second, b] of values.entries()) {
      if (first < second) yield values.map((value, zone) => (zone === first ? b : zone === second ? a : value));
    }
  }
}

/** What a draft that is lower than the previous reading would give under each explanation that fits. */
export function explainDrop(others: Ledger, draft: Reading): { rollover?: Entry; swapped?: Entry } {
  const firstSound = (candidates: Reading[]): Entry | undefined =>
    candidates.map((candidate) => draftEntry(others, candidate)).find(isSound);
  return {
    rollover: firstSound([asRollover(others, draft)]),
    swapped: firstSound(Array.from(swapsOf(draft.values), (values) => ({ ...draft, values }))),
  };
}
