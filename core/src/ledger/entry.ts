import type { Bill } from '../pricing';
import type { Meter, PaymentShare, Reading, Tariff } from '../schemas';
import type { Fixed } from '../values';

export type EntryStatus = 'baseline' | 'priced' | 'no-tariff' | 'needs-review' | 'duplicate';

/** A reading with all that follows from it. */
export interface Entry {
  reading: Reading;
  status: EntryStatus;
  /** The last sound reading before this one, from which it is measured. */
  previous: Reading | null;
  /** One quantity a zone. None while the reading needs review or is a duplicate. */
  consumption: readonly Fixed[] | null;
  /** What the reading adds to its bill. `linesOf` gives it line by line. */
  amount: Fixed | null;
  tariff: Tariff | null;
  /** The reading's bill so far, and the same bill up to the reading before, if that is on it. */
  bill: Bill | null;
  billBefore: Bill | null;
  /** The meter's fixed fees inside a plain reading's amount. */
  fee: Fixed;
}

/** Never changed once built, so its identity is a safe cache key. */
export interface Ledger {
  meter: Meter;
  /** Every live version, oldest first. Of two with one start date, the one that counts is last. */
  tariffs: readonly Tariff[];
  /** Oldest first. On a date with duplicates, the one that counts is last. */
  entries: readonly Entry[];
  /** The meter's live payment rows, in no order. They change no entry, so the view adds them to what was built. */
  payments?: readonly PaymentShare[];
}

/** The part of a reading that decides its consumption. */
export type Measurement = Pick<Reading, 'takenOn' | 'values' | 'rollover' | 'rolloverDigits' | 'replacement'>;

export const isSound = (entry: Entry): boolean => entry.consumption !== null;
