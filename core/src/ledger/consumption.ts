import type { Meter, Reading, Replacement } from '../schemas';
import { abs, counterLimit, firstIndexWhere, ONE, toFixed, type Decimal, type Fixed } from '../values';
import { isSound, type Entry, type Ledger, type Measurement } from './entry';
import { indexFrom, seekEntry } from './lookup';

export const hasEvent = ({ rollover, replacement }: Measurement): boolean => rollover || replacement !== null;

/** The number of digits at which a reading's drops wrap, if it is marked as a rollover. */
export const wrapDigits = (meter: Meter, { rollover, rolloverDigits }: Measurement): number | null =>
  rollover ? (rolloverDigits ?? meter.digitCapacity) : null;

function distance(from: Decimal | undefined, to: Decimal | undefined, digits: number | null): Fixed | null {
  if (from === undefined || to === undefined) return null;
  let used = toFixed(to) - toFixed(from);
  if (used < 0n && digits !== null) used += counterLimit(digits);
  return used < 0n ? null : used;
}

/** How far each zone's counter ran from one reading to the next, or none if a drop is left unexplained. */
export function counterUse(meter: Meter, previous: Pick<Measurement, 'values'>, current: Measurement): Fixed[] | null {
  const { values, replacement } = current;
  const digits = wrapDigits(meter, current);
  const use: Fixed[] = [];
  for (let zone = 0; zone < values.length; zone++) {
    const first = distance(previous.values[zone], (replacement?.oldFinal ?? values)[zone], digits);
    const second = replacement ? distance(replacement.newStart[zone], values[zone], digits) : 0n;
    if (first === null || second === null) return null;
    use.push(first + second);
  }
  return use;
}

export const isWithinUse = (use: readonly Fixed[], most: readonly Fixed[]): boolean =>
  use.every((quantity, zone) => quantity <= (most[zone] ?? 0n));

const areClose = (a: readonly Decimal[], b: readonly Decimal[]): boolean =>
  a.every((value, zone) => abs(toFixed(value) - toFixed(b[zone] ?? '0')) <= ONE);

/** One person copies the decimals from the fitter's report, and another rounds them. */
export const isSameReplacement = (a: Replacement | null | undefined, b: Replacement | null | undefined): boolean =>
  Boolean(a && b && a.reset === b.reset && areClose(a.oldFinal, b.oldFinal) && areClose(a.newStart, b.newStart));

/** Whether the last replacement before a reading is the very one that the reading records. */
export function repeatsReplacement(ledger: Ledger, { id, takenOn, replacement }: Reading): boolean {
  const isEarlierOne = (entry: Entry): boolean =>
    entry.reading.replacement !== null && entry.reading.id !== id && isSound(entry);
  const start = firstIndexWhere(ledger.entries, ({ reading }) => reading.takenOn > takenOn) - 1;
  return isSameReplacement(replacement, replacement && seekEntry(ledger, start, -1, isEarlierOne)?.reading.replacement);
}

const timeEntered = ({ enteredAt, updatedAt }: Reading): string => enteredAt ?? updatedAt;

/**
 * An event that was stored with no confirmed use, as format 1 did, is confirmed for the use since the last reading that
 * its author can have seen. A reading that has a confirmed use and was entered later is not among those.
 */
export function confirmedUseOf(ledger: Ledger, reading: Reading): Fixed[] | null {
  if (reading.confirmedUse) return reading.confirmedUse.map(toFixed);
  const seen = seekEntry(
    ledger,
    indexFrom(ledger, reading.takenOn) - 1,
    -1,
    (entry) => isSound(entry) && (!entry.reading.confirmedUse || timeEntered(entry.reading) <= timeEntered(reading)),
  );
  return seen && counterUse(ledger.meter, seen.reading, reading);
}

/** Whether a rollover or a replacement would bill more than the user agreed to. */
export function exceedsConfirmedUse(ledger: Ledger, previous: Reading, reading: Reading): boolean {
  const use = hasEvent(reading) && counterUse(ledger.meter, previous, reading);
  if (!use) return false;
  const confirmed = confirmedUseOf(ledger, reading) ?? [];
  // Where two devices recorded one replacement, the second record may bill less than before and still too much.
  return !isWithinUse(use, confirmed) || (!isWithinUse(confirmed, use) && repeatsReplacement(ledger, reading));
}

/**
 * The readings after a replacement under review wait with it: they are from a new meter, and would be measured from the
 * old one. Format 1 did measure them, and its amounts stay.
 */
export const isOpenReplacement = ({ status, reading }: Entry): boolean =>
  status === 'needs-review' && reading.replacement !== null && reading.confirmedUse !== null;
