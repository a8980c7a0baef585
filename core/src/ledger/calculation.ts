import { feeCount, feeOn } from '../pricing';
import { addDays, roundToPlaces, sum, toFixed, type Day, type Fixed } from '../values';
import type { Entry, Ledger } from './entry';
import { price } from './pricing';

export interface ZoneLine {
  zone: number;
  quantity: Fixed;
  rate: Fixed;
  cost: Fixed;
}

export interface Calculation {
  zones: ZoneLine[];
  fee: { each: Fixed; count: number; cost: Fixed } | null;
  /** What the lines lack of the amount, since each is rounded to the cent and the amount only once. */
  rounding: Fixed;
  amount: Fixed;
}

/** A priced entry's amount, line by line, in whole cents as on a bill. */
export function calculationOf({ meter }: Ledger, entry: Entry): Calculation | null {
  const { reading, previous, tariff, consumption, amount } = entry;
  if (!tariff || !previous || !consumption || amount === null) return null;
  const zones = consumption.map((quantity, zone): ZoneLine => {
    const rate = toFixed(tariff.zoneRates[zone] ?? '0');
    return { zone, quantity, rate, cost: price([quantity], [rate], 0n) };
  });
  const feeCost = roundToPlaces(entry.fee, 2);
  const each = feeOn(meter, reading.takenOn);
  const fee = each === 0n ? null : { each, count: feeCount(meter, previous.takenOn, reading.takenOn), cost: feeCost };
  return { zones, fee, rounding: amount - feeCost - sum(zones.map(({ cost }) => cost)), amount };
}

/** A price that began inside the entry's interval, and the day on which a reading would split it. */
export function priceChangeInside(
  { tariffs }: Ledger,
  { previous, tariff }: Entry,
): { changedOn: Day; splitOn: Day } | null {
  if (!previous || !tariff) return null;
  const splitOn = addDays(tariff.validFrom, -1);
  const earlier = tariffs.filter(({ validFrom }) => validFrom <= splitOn).pop();
  const priceDiffers = earlier !== undefined && earlier.zoneRates.join() !== tariff.zoneRates.join();
  return priceDiffers && splitOn > previous.takenOn ? { changedOn: tariff.validFrom, splitOn } : null;
}
