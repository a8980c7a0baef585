import { chargeFor, type Charge, type PriceList } from '../pricing';
import type { Meter, Reading, Tariff } from '../schemas';
import { compareText, type Fixed } from '../values';
import { consumptionOf, exceedsConfirmedUse, isOpenReplacement } from './consumption';
import { isSound, type Entry, type EntryStatus, type Ledger } from './entry';
import { changesMeasure, lastSoundEntry, meterBefore, seekEntry } from './lookup';

const byEntryTime = (a: Reading | Tariff, b: Reading | Tariff): number =>
  compareText(a.enteredAt ?? '', b.enteredAt ?? '') || compareText(a.id, b.id);

/** Of two readings with one date, the one that counts is last. */
export const byTakenOn = (a: Reading, b: Reading): number =>
  a.takenOn < b.takenOn ? -1 : a.takenOn > b.takenOn ? 1 : byEntryTime(a, b);

const byValidFrom = (a: Tariff, b: Tariff): number => compareText(a.validFrom, b.validFrom) || byEntryTime(a, b);

export const oldestVersionFirst = (tariffs: readonly Tariff[]): Tariff[] => [...tariffs].sort(byValidFrom);

const unpriced = (
  reading: Reading,
  status: EntryStatus,
  previous: Reading | null,
  consumption: readonly Fixed[] | null,
): Entry => ({
  reading,
  status,
  previous,
  consumption,
  amount: null,
  tariff: null,
  bill: null,
  billBefore: null,
});

export const baselineEntry = (reading: Reading, zoneCount: number): Entry => ({
  ...unpriced(reading, 'baseline', null, Array<Fixed>(zoneCount).fill(0n)),
  amount: 0n,
});

/** The entry for some use. Without a charge it waits for a tariff. */
export function chargedEntry(
  reading: Reading,
  previous: Reading,
  consumption: readonly Fixed[],
  charge: Charge | null | undefined,
): Entry {
  if (!charge) return unpriced(reading, 'no-tariff', previous, consumption);
  const { amount, bill, billBefore } = charge;
  const { tariff } = bill;
  return { reading, status: 'priced', previous, consumption, amount, tariff, bill, billBefore };
}

/**
 * The entry of a reading that follows the sound entry `last`, with the meter as it was on that day. It costs the same
 * however long the history is.
 */
export function entryAfter(prices: PriceList, meter: Meter, last: Entry | null, reading: Reading): Entry {
  if (reading.values.length !== meter.zoneCount) return unpriced(reading, 'needs-review', last?.reading ?? null, null);
  if (!last) return baselineEntry(reading, meter.zoneCount);

  const previous = last.reading;
  const use = consumptionOf(meter, previous, reading);
  if (!use) return unpriced(reading, 'needs-review', previous, null);
  const charge = chargeFor(prices, { after: previous.takenOn, through: reading.takenOn, use }, last.bill);
  return chargedEntry(reading, previous, use, charge);
}

/** Adds the entries of readings, in any order, that are dated after all of the ledger's. */
export function extendLedger({ meter, tariffs, entries: earlier }: Ledger, laterReadings: readonly Reading[]): Ledger {
  const readings = [...laterReadings].sort(byTakenOn);
  const entries = [...earlier];
  const ledger = { meter, tariffs, entries };

  const replacements = readings.filter((reading) => changesMeasure(meter, reading));
  const meterAt = ({ takenOn }: Reading): Meter =>
    replacements.length === 0
      ? meter
      : meterBefore(
          meter,
          replacements.filter((later) => later.takenOn > takenOn),
        );

  let last = lastSoundEntry(ledger);
  let isHeld = seekEntry(ledger, entries.length - 1, -1, (one) => one === last || isOpenReplacement(one)) !== last;
  for (let index = 0; index < readings.length; index++) {
    const reading = readings[index] as Reading;
    const isDuplicate = readings[index + 1]?.takenOn === reading.takenOn;
    const previous = last?.reading ?? null;
    const isInDoubt = isHeld || (previous !== null && exceedsConfirmedUse(ledger, previous, reading));
    const entry: Entry =
      isDuplicate || isInDoubt
        ? unpriced(reading, isDuplicate ? 'duplicate' : 'needs-review', previous, null)
        : entryAfter(ledger, meterAt(reading), last, reading);
    entries.push(entry);
    if (isSound(entry)) last = entry;
    else isHeld ||= isOpenReplacement(entry);
  }
  return ledger;
}

/** Turns a meter's live tariffs and readings, in any order, into entries in date order. */
export const buildLedger = (meter: Meter, tariffs: readonly Tariff[], readings: readonly Reading[]): Ledger =>
  extendLedger({ meter, tariffs: oldestVersionFirst(tariffs), entries: [] }, readings);
