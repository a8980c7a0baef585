import { chargeFor, feeCount, type Bill, type Charge, type PriceList } from '../pricing';
import type { Meter, Reading, Tariff } from '../schemas';
import { compareText, toFixed, type Fixed } from '../values';
import { consumptionOf, exceedsConfirmedUse, isOpenReplacement } from './consumption';
import { isSound, type Entry, type EntryStatus, type Ledger } from './entry';
import { changesMeasure, indexFrom, lastSoundEntry, meterBefore } from './lookup';

const byEntryTime = (a: Reading | Tariff, b: Reading | Tariff): number =>
  compareText(a.enteredAt ?? '', b.enteredAt ?? '') || compareText(a.id, b.id);

const byTakenOn = (a: Reading, b: Reading): number =>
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
  fee: 0n,
});

const plainFees = ({ meter, tariff, fee, after, through }: Bill): Fixed =>
  tariff.lines || fee === null ? 0n : toFixed(fee) * BigInt(feeCount(meter, after, through));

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
  return { reading, status: 'priced', previous, consumption, amount, tariff, bill, billBefore, fee: plainFees(bill) };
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

/** An entry follows from the readings up to the next one and the versions up to its date, so the early ones may hold. */
function entriesThatHold(before: Ledger | undefined, meter: Meter, tariffs: Tariff[], readings: Reading[]): Entry[] {
  if (before?.meter !== meter) return [];
  const repriced = [...tariffs, ...before.tariffs]
    .filter((tariff) => tariffs.includes(tariff) !== before.tariffs.includes(tariff))
    .map(({ validFrom }) => indexFrom(before, validFrom));
  let unchanged = 0;
  while (unchanged < readings.length && before.entries[unchanged]?.reading === readings[unchanged]) unchanged++;
  const changed = [...readings.slice(unchanged), ...before.entries.slice(unchanged).map(({ reading }) => reading)];
  if (changed.some((reading) => changesMeasure(meter, reading))) return [];
  return before.entries.slice(0, Math.min(Math.max(unchanged - 1, 0), ...repriced));
}

/**
 * Turns a meter's live tariffs and readings, in any order, into entries in date order.
 * `before`, an earlier ledger of the meter, only saves work.
 */
export function buildLedger(
  meter: Meter,
  liveTariffs: readonly Tariff[],
  liveReadings: readonly Reading[],
  before?: Ledger,
): Ledger {
  const tariffs = oldestVersionFirst(liveTariffs);
  const readings = [...liveReadings].sort(byTakenOn);
  const entries = entriesThatHold(before, meter, tariffs, readings);
  const ledger = { meter, tariffs, entries };

  const replacements = readings.slice(entries.length).filter((reading) => changesMeasure(meter, reading));
  const meterAt = ({ takenOn }: Reading): Meter =>
    replacements.length === 0
      ? meter
      : meterBefore(
          meter,
          replacements.filter((later) => later.takenOn > takenOn),
        );

  let last = lastSoundEntry(ledger);
  let isHeld = entries.some(isOpenReplacement);
  for (let index = entries.length; index < readings.length; index++) {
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
    isHeld ||= isOpenReplacement(entry);
  }
  return ledger;
}
