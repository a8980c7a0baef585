import type { Meter, Reading, Replacement } from '../schemas';
import { abs, counterLimit, firstIndexWhere, multiply, ONE, toFixed, type Decimal, type Fixed } from '../values';
import { isSound, type Entry, type Ledger, type Measurement } from './entry';
import { indexFrom, seekEntry } from './lookup';

export const hasEvent = ({ rollover, replacement, added }: Measurement): boolean =>
  rollover || replacement !== null || added !== null;

/** The number of digits at which a reading's drops wrap, if it is marked as a rollover. */
export const wrapDigits = (meter: Meter, { rollover, rolloverDigits }: Measurement): number | null =>
  rollover ? (rolloverDigits ?? meter.digitCapacity) : null;

type Counter = Pick<Meter, 'counts' | 'digitCapacity'>;

/** The use that takes one counter from a value to another. None where it passed zero, unless it wraps at `digits`. */
export function distance(
  { counts, digitCapacity }: Counter,
  from: Decimal | undefined,
  to: Decimal | undefined,
  digits: number | null,
): Fixed | null {
  if (from === undefined || to === undefined) return null;
  const moved = toFixed(to) - toFixed(from);
  if (counts === 'down') return -moved;
  const passesZero = counts === 'both' ? abs(moved) * 2n > counterLimit(digits ?? digitCapacity) : moved < 0n;
  if (!passesZero) return moved;
  if (digits === null || abs(moved) > counterLimit(digits)) return null;
  return moved < 0n ? moved + counterLimit(digits) : moved - counterLimit(digits);
}

/** The counter on which a reading's interval began. */
export const counterBefore = (meter: Meter, { replacement }: Measurement): Counter =>
  replacement?.oldCapacity ? { counts: meter.counts, digitCapacity: replacement.oldCapacity } : meter;

/** Whether the meter that a replacement put in has passed zero since. */
export const hasNewMeterWrapped = (meter: Meter, { values, replacement }: Measurement): boolean =>
  replacement !== null &&
  values.some((value, zone) => distance(meter, replacement.newStart[zone], value, null) === null);

/** Where the new meter wrapped, `rolloverDigits` are its own, and the old one wraps at the digits that it had. */
export const firstWrapDigits = (meter: Meter, reading: Measurement): number | null =>
  (reading.rollover && hasNewMeterWrapped(meter, reading) && reading.replacement?.oldCapacity) ||
  wrapDigits(meter, reading);

type Previous = Pick<Measurement, 'values'>;

/** Up to the replacement, or with none, all the way. */
const firstLeg = (meter: Meter, previous: Previous, current: Measurement, zone: number): Fixed | null =>
  distance(
    counterBefore(meter, current),
    previous.values[zone],
    (current.replacement?.oldFinal ?? current.values)[zone],
    firstWrapDigits(meter, current),
  );

export function zoneUse(meter: Meter, previous: Previous, current: Measurement, zone: number): Fixed | null {
  const { values, replacement, added } = current;
  const isPlain = !replacement && !current.rollover && meter.counts !== 'down';
  if (isPlain) return distance(meter, previous.values[zone], values[zone], null);
  const first = firstLeg(meter, previous, current, zone);
  const second = replacement
    ? distance(meter, replacement.newStart[zone], values[zone], wrapDigits(meter, current))
    : 0n;
  if (first === null || second === null) return null;
  if (meter.counts !== 'down') return first + second;
  const used = first + second + toFixed(added?.[zone] ?? '0');
  return used < 0n ? null : used;
}

/** How far each zone's counter ran from one reading to the next, or none if a drop, jump or rise is left unexplained. */
export function counterUse(meter: Meter, previous: Previous, current: Measurement): Fixed[] | null {
  // Every entry keeps its list, and one that grows by `push` takes room for 17.
  const use = Array<Fixed>(current.values.length);
  for (let zone = 0; zone < use.length; zone++) {
    const used = zoneUse(meter, previous, current, zone);
    if (used === null) return null;
    use[zone] = used;
  }
  return use;
}

export const multiplied = (quantity: Fixed, multiplier: Decimal | null | undefined): Fixed =>
  multiplier ? multiply(quantity, toFixed(multiplier)) : quantity;

/** `counterUse` times the multiplier. `meter` is as it was on the reading's date: see `meterOn`. */
export function consumptionOf(meter: Meter, previous: Previous, current: Measurement): Fixed[] | null {
  const use = counterUse(meter, previous, current);
  const oldMultiplier = current.replacement?.oldMultiplier ?? meter.multiplier;
  if (!use || !oldMultiplier) return use;
  return use.map((quantity, zone) => {
    const oldPart = firstLeg(meter, previous, current, zone) ?? 0n;
    return multiplied(oldPart, oldMultiplier) + multiplied(quantity - oldPart, meter.multiplier);
  });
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

/** Whether a rollover, a replacement or a delivery would bill more than the user agreed to. */
export function exceedsConfirmedUse(ledger: Ledger, previous: Reading, reading: Reading): boolean {
  const use = hasEvent(reading) && counterUse(ledger.meter, previous, reading);
  if (!use) return false;
  const confirmed = confirmedUseOf(ledger, reading) ?? [];
  // Where two devices recorded one replacement, the second record may bill less than before and still too much.
  // So may a delivery, once another device has put in a reading that it could have come before.
  return (
    !isWithinUse(use, confirmed) ||
    (!isWithinUse(confirmed, use) && (reading.added !== null || repeatsReplacement(ledger, reading)))
  );
}

/**
 * The readings after a replacement under review wait with it: they are from a new meter, and would be measured from the
 * old one. Format 1 did measure them, and its amounts stay.
 */
export const isOpenReplacement = ({ status, reading }: Entry): boolean =>
  status === 'needs-review' && reading.replacement !== null && reading.confirmedUse !== null;
