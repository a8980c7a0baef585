import type { Tariff } from '../schemas';
import { addDays, daysBetween, firstIndexWhere, type Day, type Fixed } from '../values';
import { fromFixed, ratio, times } from './ratio';
import type { PricedMeter, VersionShare } from './stretch';
import { canPrice } from './tariff-problem';

/** A meter with its versions, oldest first. Of two with one start date, the one that counts is last. A ledger is one. */
export interface PriceList {
  meter: PricedMeter;
  tariffs: readonly Tariff[];
}

export const versionOn = (tariffs: readonly Tariff[], day: Day): Tariff | undefined =>
  tariffs[firstIndexWhere(tariffs, ({ validFrom }) => validFrom > day) - 1];

/** The last version that began before a day. */
export const versionBefore = (tariffs: readonly Tariff[], day: Day): Tariff | undefined =>
  tariffs[firstIndexWhere(tariffs, ({ validFrom }) => validFrom >= day) - 1];

/** The version in force on a day, if it can be priced. */
export function tariffOn({ meter, tariffs }: PriceList, day: Day): Tariff | null {
  const tariff = versionOn(tariffs, day);
  return tariff && canPrice(tariff, meter.zoneCount) ? tariff : null;
}

/** The version to which this one leaves the days before its start, if it does. */
function splitsWith(tariffs: readonly Tariff[], tariff: Tariff): Tariff | undefined {
  const before = versionBefore(tariffs, tariff.validFrom);
  return tariff.lines || (tariff.split && !before?.lines) ? before : undefined;
}

/**
 * A version that splits leaves a reading on its first day to the one before, or that one day would be a line.
 * `likely`, the version of the reading before, only saves the search.
 */
export function versionForReading(tariffs: readonly Tariff[], day: Day, likely?: Tariff): Tariff | undefined {
  const next = likely && likely.validFrom < day ? tariffs.indexOf(likely) + 1 : 0;
  if (next > 0 && (next === tariffs.length || day < (tariffs[next] as Tariff).validFrom)) return likely;
  const tariff = versionOn(tariffs, day);
  return (tariff?.validFrom === day && splitsWith(tariffs, tariff)) || tariff;
}

/** The days from one reading to the next, and what was used. */
export interface UseInterval {
  /** The earlier reading's date. */
  after: Day;
  through: Day;
  use: readonly Fixed[];
}

const plusUnsigned = (sum: Fixed, quantity: Fixed): Fixed => (quantity < 0n ? sum - quantity : sum + quantity);

/** Shares an interval's use by days among `last` and the versions before it. */
export function shareByDays(tariffs: readonly Tariff[], last: Tariff, interval: UseInterval): VersionShare[] {
  const { after, through } = interval;
  const use = interval.use.map(fromFixed);
  const unsignedUse = fromFixed(interval.use.reduce(plusUnsigned, 0n));
  let first: VersionShare = { tariff: last, after, through, use, unsignedUse };
  const shares = [first];
  while (first.tariff.validFrom > after) {
    const { tariff } = first;
    // On an itemised bill every version takes its own days, even a plain one that does not split.
    const earlier = last.lines ? versionBefore(tariffs, tariff.validFrom) : splitsWith(tariffs, tariff);
    const dayBefore = addDays(tariff.validFrom, -1);
    if (!earlier || dayBefore === after) break;
    first.after = dayBefore;
    first = { tariff: earlier, after, through: dayBefore, use, unsignedUse };
    shares.unshift(first);
  }
  if (shares.length === 1) return shares;
  return shares.map((share) => {
    const part = ratio(daysBetween(share.after, share.through), daysBetween(after, through));
    return { ...share, use: use.map((quantity) => times(quantity, part)), unsignedUse: times(unsignedUse, part) };
  });
}
