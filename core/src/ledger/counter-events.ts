import type { Meter, Reading } from '../schemas';
import { toDecimal, type Decimal, type Fixed } from '../values';
import { counterBefore, counterUse, distance, hasEvent, wrapDigits, zoneUse } from './consumption';
import { isSound, type Entry, type Measurement } from './entry';

// An "event" is a rollover, a replacement, a reset or a delivery. It is stored on the first reading after it.

/** A figure that the counter cannot have reached by itself: a drop, a net meter's jump or a tank's rise. */
export interface StrayValue {
  field: 'values' | 'oldFinal';
  zone: number;
}

export function strayValues(meter: Meter, previous: Measurement | null, reading: Measurement): StrayValue[] {
  const { values, replacement } = reading;
  if (meter.counts === 'down') {
    const rose = (zone: number): boolean => previous !== null && zoneUse(meter, previous, reading, zone) === null;
    return [...values.keys()].filter(rose).map((zone) => ({ field: 'values', zone }));
  }
  const among = (field: StrayValue['field'], ends: readonly Decimal[], starts?: readonly Decimal[]): StrayValue[] =>
    ends.flatMap((end, zone) => {
      const counter = field === 'oldFinal' ? counterBefore(meter, reading) : meter;
      return distance(counter, starts?.[zone] ?? end, end, null) === null ? [{ field, zone }] : [];
    });
  return replacement
    ? [...among('oldFinal', replacement.oldFinal, previous?.values), ...among('values', values, replacement.newStart)]
    : among('values', values, previous?.values);
}

/** Sync can take a drop away and leave the flag, which then means nothing. */
export function hasRolledOver(meter: Meter, { reading, previous, consumption }: Entry): boolean {
  const digitCapacity = wrapDigits(meter, reading);
  return Boolean(digitCapacity && consumption && strayValues({ ...meter, digitCapacity }, previous, reading).length);
}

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
  const rollover = digits !== null && previous !== null && strayValues(meter, previous, reading).length > 0;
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
