import type { Meter, Reading } from '../schemas';
import { toDecimal, toFixed, type Decimal, type Fixed } from '../values';
import { counterUse, hasEvent, wrapDigits } from './consumption';
import { isSound, type Entry, type Measurement } from './entry';

// An "event" is a rollover, a replacement or a reset. It is stored on the first reading after it.

/** A figure of a reading that is lower than the one from which it counts up. */
export interface LowValue {
  field: 'values' | 'oldFinal';
  zone: number;
}

export function lowValues(previous: Measurement | null, { values, replacement }: Measurement): LowValue[] {
  const below = (field: LowValue['field'], ends: readonly Decimal[], starts?: readonly Decimal[]): LowValue[] =>
    ends.flatMap((end, zone) => (toFixed(end) < toFixed(starts?.[zone] ?? '0') ? [{ field, zone }] : []));
  return replacement
    ? [...below('oldFinal', replacement.oldFinal, previous?.values), ...below('values', values, replacement.newStart)]
    : below('values', values, previous?.values);
}

/** Sync can take a drop away and leave the flag, which then means nothing. */
export const hasRolledOver = ({ reading, previous, consumption }: Entry): boolean =>
  reading.rollover && consumption !== null && lowValues(previous, reading).length > 0;

/** A reading that is confirmed for `use`, the way that each zone's counter ran since the reading before. */
export interface Measured {
  reading: Reading;
  use: Fixed[];
}

/** Wraps at `digits` wherever a figure fell, and sets or clears the flag to match. None if a drop stays unexplained. */
export function measureFrom(
  meter: Meter,
  previous: Measurement | null,
  reading: Reading,
  digits: number | null,
): Measured | null {
  const rollover = digits !== null && previous !== null && lowValues(previous, reading).length > 0;
  const flagged = { ...reading, rollover, rolloverDigits: rollover ? digits : null };
  const use = previous ? counterUse(meter, previous, flagged) : reading.values.map(() => 0n);
  return use && { use, reading: { ...flagged, confirmedUse: use.map((quantity) => toDecimal(quantity)) } };
}

/** An event that was stored without a confirmed use counts as confirmed for the use that it has now. */
export function asConfirmed(meter: Meter, entry: Entry): Reading {
  const { reading, previous } = entry;
  if (!hasEvent(reading) || reading.confirmedUse || !isSound(entry)) return reading;
  const measured = measureFrom(meter, previous, reading, wrapDigits(meter, reading));
  return { ...reading, confirmedUse: measured?.reading.confirmedUse ?? null };
}

export const addUse = (a: readonly Fixed[], b: readonly Fixed[]): Fixed[] =>
  a.map((quantity, zone) => quantity + (b[zone] ?? 0n));

/** The way that the counter ran up to a sound entry. */
export const counterUseOf = (meter: Meter, { previous, reading }: Entry): Fixed[] =>
  (previous && counterUse(meter, previous, reading)) ?? reading.values.map(() => 0n);
