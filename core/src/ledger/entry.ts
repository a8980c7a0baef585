import type { Bill } from '../pricing';
import type { Meter, PaymentShare, Reading, Tariff } from '../schemas';
import type { SupplierLinks } from '../suppliers/account';
import type { Day, Fixed } from '../values';

export const ENTRY_STATUSES = ['baseline', 'priced', 'no-tariff', 'needs-review', 'duplicate'] as const;

export type EntryStatus = (typeof ENTRY_STATUSES)[number];

/** A reading with all that follows from it. */
export interface Entry {
  /** For a derived meter or a service it is made up, with `isWorkedOut` and no values. */
  reading: Reading;
  status: EntryStatus;
  /** The last sound reading before this one, from which it is measured. A service's cycle starts at `reading` itself. */
  previous: Reading | null;
  /** One quantity a zone. None while the reading needs review or is a duplicate. */
  consumption: readonly Fixed[] | null;
  /** What the reading adds to its bill. `linesOf` gives it line by line. */
  amount: Fixed | null;
  tariff: Tariff | null;
  /** The reading's bill so far, and the same bill up to the reading before, if that is on it. */
  bill: Bill | null;
  billBefore: Bill | null;
  /** A service is paid ahead, for the days up to this one, on which its next cycle starts. */
  cycleEnd?: Day;
  /** The ids that a worked-out entry had on other dates, under which it may have photos. */
  earlierIds?: readonly string[];
}

/** One of the meters from which a derived meter is worked out. */
export interface DerivedInput extends Pick<Ledger, 'meter' | 'entries'> {
  sign: 1 | -1;
}

/** Never changed once built, so its identity is a safe cache key. */
export interface Ledger extends SupplierLinks {
  meter: Meter;
  /** Every live version, oldest first. Of two with one start date, the one that counts is last. */
  tariffs: readonly Tariff[];
  /** Oldest first. On a date with duplicates, the one that counts is last. */
  entries: readonly Entry[];
  /** The meter's live payment rows, in no order. They change no entry, so the view adds them to what was built. */
  payments?: readonly PaymentShare[];
  /** A derived meter's inputs, less any that are gone. */
  inputs?: readonly DerivedInput[];
  /** Those of them that must be read before its next entry. */
  awaited?: readonly Meter[];
}

/** The part of a reading that decides its consumption. */
export type Measurement = Pick<Reading, 'takenOn' | 'values' | 'rollover' | 'rolloverDigits' | 'replacement' | 'added'>;

/** A sound entry counts: it neither needs review nor is a duplicate, so the next reading is measured from it. */
export const isSound = (entry: Entry): boolean => entry.consumption !== null;

/** The day on which the stretch that an entry pays for ends. */
export const endOf = ({ cycleEnd, reading }: Entry): Day => cycleEnd ?? reading.takenOn;
