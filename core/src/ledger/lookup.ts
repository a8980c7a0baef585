import type { Meter, Reading } from '../schemas';
import { addMonths, firstDayOf, firstIndexWhere, sum, type Day, type Decimal, type Fixed, type Month } from '../values';
import { isSound, type Entry, type Ledger } from './entry';

/** The index of the first entry dated `day` or later. */
export const indexFrom = ({ entries }: Ledger, day: Day): number =>
  firstIndexWhere(entries, ({ reading }) => reading.takenOn >= day);

/** Entries dated from `from` up to, not including, `to`. */
export const entriesBetween = (ledger: Ledger, from: Day, to: Day): Entry[] =>
  ledger.entries.slice(indexFrom(ledger, from), indexFrom(ledger, to));

export const entriesInMonth = (ledger: Ledger, month: Month): Entry[] =>
  entriesBetween(ledger, firstDayOf(month), firstDayOf(addMonths(month, 1)));

export const totalAmount = (entries: readonly Pick<Entry, 'amount'>[]): Fixed =>
  sum(entries.map(({ amount }) => amount ?? 0n));

/** No data is not zero: none where nothing was read, or where a baseline's 0 would stand for unpriced use. */
export function knownTotal(entries: readonly Pick<Entry, 'status' | 'amount'>[]): Fixed | null {
  const onlyBaselines = entries.length > 0 && entries.every(({ status }) => status === 'baseline');
  return onlyBaselines || entries.some(({ status }) => status === 'priced') ? totalAmount(entries) : null;
}

export const findEntry = ({ entries }: Ledger, readingId: string): Entry | undefined =>
  entries.find(({ reading }) => reading.id === readingId);

/** Walks from `start`, forwards or backwards, to the first entry that matches. */
export function seekEntry(
  { entries }: Pick<Ledger, 'entries'>,
  start: number,
  step: 1 | -1,
  matches: (entry: Entry) => boolean,
): Entry | null {
  for (let index = start, entry = entries[index]; entry; entry = entries[(index += step)]) {
    if (matches(entry)) return entry;
  }
  return null;
}

export const lastSoundEntry = (ledger: Ledger): Entry | null =>
  seekEntry(ledger, ledger.entries.length - 1, -1, isSound);

export interface Dial extends Pick<Meter, 'serial' | 'digitCapacity'> {
  /** Left out where the meter has never had one. */
  multiplier?: Decimal;
}

export const dialOf = ({ serial, digitCapacity, multiplier }: Pick<Meter, keyof Dial>): Dial => ({
  serial,
  digitCapacity,
  ...(multiplier && { multiplier }),
});

export const changesDevice = (reading: Reading | null | undefined): boolean =>
  Boolean(reading?.replacement && !reading.replacement.reset);

/** The first replacement after a day. It describes the device that hung on the wall on that day. */
export const replacementAfter = (ledger: Ledger, day: Day): Entry | null =>
  seekEntry(
    ledger,
    indexFrom(ledger, day),
    1,
    ({ reading, status }) => changesDevice(reading) && reading.takenOn > day && status !== 'duplicate',
  );

/** The device that a reading's replacement took out. With no replacement, it is the one given. */
export function dialReplacedBy(reading: Reading | null | undefined, dial: Dial): Dial {
  const replacement = changesDevice(reading) && reading?.replacement;
  if (!replacement) return dial;
  return dialOf({
    serial: replacement.oldSerial ?? null,
    digitCapacity: replacement.oldCapacity ?? dial.digitCapacity,
    multiplier: replacement.oldMultiplier ?? dial.multiplier ?? null,
  });
}

/** Whether the readings before this one are measured otherwise than those after it. */
export const changesMeasure = ({ counts }: Meter, { replacement }: Reading): boolean =>
  Boolean(replacement && (replacement.oldMultiplier || (counts === 'both' && replacement.oldCapacity)));

/** The meter as it was before these replacements, which are oldest first. */
export const meterBefore = (meter: Meter, later: readonly Reading[]): Meter =>
  later.reduceRight(
    (after, { replacement }) => ({
      ...after,
      multiplier: replacement?.oldMultiplier ?? after.multiplier,
      digitCapacity: (meter.counts === 'both' && replacement?.oldCapacity) || after.digitCapacity,
    }),
    meter,
  );

/** The meter with the multiplier, and a net meter with the capacity, that it had on a day. */
export function meterOn(ledger: Ledger, day: Day): Meter {
  const { meter, entries } = ledger;
  const later = entries.slice(indexFrom(ledger, day)).map(({ reading }) => reading);
  return meterBefore(
    meter,
    later.filter((reading) => reading.takenOn > day && changesMeasure(meter, reading)),
  );
}

/** The device that was read on a day. */
export const dialOn = (ledger: Ledger, day: Day): Dial =>
  dialReplacedBy(replacementAfter(ledger, day)?.reading, dialOf(meterOn(ledger, day)));
