import type { Meter, Reading } from '../schemas';
import { counterLimit, toFixed, type Decimal, type Fixed } from '../values';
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
  return use ? !isWithinUse(use, confirmedUseOf(ledger, reading) ?? []) : false;
}

/**
 * The readings after a replacement under review wait with it: they are from a new meter, and would be measured from the
 * old one. Format 1 did measure them, and its amounts stay.
 */
export const isOpenReplacement = ({ status, reading }: Entry): boolean =>
  status === 'needs-review' && reading.replacement !== null && reading.confirmedUse !== null;
