import type { Tariff } from '../schemas';
import { daysBetween, type Fixed } from '../values';
import { placeReading, type BillPlace } from './bill-dates';
import { feeCount, storedFeeOn } from './fees';
import { priceStretch } from './price-stretch';
import { plus, ratio, ZERO } from './ratio';
import type { PricedMeter, PricedStretch, VersionShare } from './stretch';
import { canPrice } from './tariff-problem';
import { shareByDays, versionForReading, type PriceList, type UseInterval } from './versions';

/** A bill up to one of its readings. It carries the use so far, so the next reading needs no other before it. */
export interface Bill extends PricedStretch {
  /** None for a plain reading, which is a bill of its own. */
  place: BillPlace | null;
  total: Fixed;
}

/** What one interval adds to its bill. `linesOf` gives its lines. */
export interface Charge {
  amount: Fixed;
  bill: Bill;
  /** The same bill up to the reading before, unless this interval is its first. */
  billBefore: Bill | null;
}

function joinShares(earlier: readonly VersionShare[], added: readonly VersionShare[]): VersionShare[] {
  const last = earlier[earlier.length - 1];
  const first = added[0];
  if (!first || last?.tariff !== first.tariff) return [...earlier, ...added];
  const use = last.use.map((quantity, zone) => plus(quantity, first.use[zone] ?? ZERO));
  const unsignedUse = plus(last.unsignedUse, first.unsignedUse);
  const joined = { tariff: last.tariff, after: last.after, through: first.through, use, unsignedUse };
  return earlier.length + added.length === 2 ? [joined] : [...earlier.slice(0, -1), joined, ...added.slice(1)];
}

const canPriceAll = (shares: readonly VersionShare[], { zoneCount }: PricedMeter): boolean =>
  shares.every(({ tariff }) => canPrice(tariff, zoneCount));

function charged(bill: Bill, billBefore: Bill | null): Charge {
  bill.total = priceStretch(bill);
  return { amount: billBefore ? bill.total - billBefore.total : bill.total, bill, billBefore };
}

/**
 * Prices an interval as a reading at its end is priced. `previous` is the bill of the reading at its start.
 * None where a version that it needs is missing or cannot be priced.
 */
export function chargeFor(
  { meter, tariffs }: PriceList,
  interval: UseInterval,
  previous: Bill | null = null,
): Charge | null {
  const { through } = interval;
  const tariff = versionForReading(tariffs, through, previous?.tariff);
  if (!tariff || !canPrice(tariff, meter.zoneCount)) return null;
  const added = shareByDays(tariffs, tariff, interval);
  if (added.length > 1 && !canPriceAll(added, meter)) return null;

  const cycle = tariff.lines && tariff.cycle;
  const place = cycle && placeReading(cycle, interval.after, through, previous?.place);
  const billBefore = place?.continues ? previous : null;
  const { after } = billBefore ?? interval;
  const shares = billBefore ? joinShares(billBefore.shares, added) : added;
  const months = ratio(place ? place.months : feeCount(meter, after, through));
  const limitMonths = place ? ratio(Math.max(place.month - place.openedMonth, place.cycle.months)) : months;
  const fee = storedFeeOn(meter, through);
  return charged({ meter, tariff, after, through, shares, months, limitMonths, fee, place, total: 0n }, billBefore);
}

/**
 * What some days would cost under one version, whatever the bill dates: fixed charges, the fee and limits all count
 * by the day, or as `wholeMonths` where that is given. None where the version cannot be priced.
 */
export function estimateCharge(
  meter: PricedMeter,
  tariff: Tariff,
  interval: UseInterval,
  wholeMonths?: number,
): Charge | null {
  if (!canPrice(tariff, meter.zoneCount)) return null;
  const { after, through } = interval;
  const shares = shareByDays([tariff], tariff, interval);
  const months = wholeMonths === undefined ? ratio(daysBetween(after, through) * 12, 365) : ratio(wholeMonths);
  const fee = storedFeeOn(meter, through);
  return charged(
    { meter, tariff, after, through, shares, months, limitMonths: months, fee, place: null, total: 0n },
    null,
  );
}
