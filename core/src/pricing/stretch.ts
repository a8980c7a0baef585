import type { ChargePeriod, Meter, Tariff } from '../schemas';
import {
  dayNumber,
  daysBetween,
  firstDayNumber,
  onceEach,
  sum,
  yearOf,
  type Day,
  type Decimal,
  type Fixed,
} from '../values';
import { plus, ratio, times, ZERO, type Ratio } from './ratio';

/** What pricing needs to know of a meter. */
export type PricedMeter = Pick<Meter, 'zoneCount' | 'exportZones' | 'fixedFee' | 'pastFees' | 'feeBasis'>;

/** The days that one version prices, and what was used on them. */
export interface VersionShare {
  tariff: Tariff;
  /** The day before its first. */
  after: Day;
  through: Day;
  /** One quantity a zone, in the meter's unit. */
  use: readonly Ratio[];
  /** The use of every interval and zone, without signs. */
  unsignedUse: Ratio;
}

/** Days that are priced together: a bill so far, or a plain reading's interval. */
export interface PricedStretch {
  meter: PricedMeter;
  /** The version in force on the last day. Its roundings apply to all shares. */
  tariff: Tariff;
  after: Day;
  through: Day;
  /** Oldest first. */
  shares: readonly VersionShare[];
  /** Its length for fixed charges and minimums. */
  months: Ratio;
  /** Its length for the limits of price steps. */
  limitMonths: Ratio;
  /** The meter's monthly fee, which only plain versions charge. */
  fee: Decimal | null;
}

/** The zones that count use, and not feed-in. A line prices these unless it names its own. */
export const defaultZones = onceEach(
  ({ zoneCount, exportZones }: Pick<PricedMeter, 'zoneCount' | 'exportZones'>): readonly number[] =>
    [0, 1, 2, 3].filter((zone) => zone < zoneCount && !exportZones.includes(zone)),
);

/** What the home used, out of one quantity a zone. */
export const totalUse = ({ exportZones }: Pick<PricedMeter, 'exportZones'>, byZone: readonly Fixed[]): Fixed =>
  sum(exportZones.length === 0 ? byZone : byZone.filter((_, zone) => !exportZones.includes(zone)));

/** Whether a line with these zones prices only what the home feeds in. */
export const isFeedIn = (
  { exportZones }: Pick<PricedMeter, 'exportZones'>,
  zones?: readonly number[] | null,
): boolean => Boolean(zones?.length && zones.every((zone) => exportZones.includes(zone)));

/** Each day is a 365th or a 366th of its own year. */
function yearsIn({ after, through }: VersionShare): Ratio {
  const lastDayOf = (year: number): number => firstDayNumber((year + 1) * 12) - 1;
  const end = dayNumber(through);
  let years = ZERO;
  for (let year = yearOf(after), from = dayNumber(after); from < end; year++) {
    const to = Math.min(lastDayOf(year), end);
    years = plus(years, ratio(to - from, lastDayOf(year) - lastDayOf(year - 1)));
    from = to;
  }
  return years;
}

/** How many periods long a share is, given its part of the stretch's months. */
export function lengthIn(period: ChargePeriod, share: VersionShare, months: Ratio): Ratio {
  switch (period) {
    case 'month':
      return months;
    case 'bill':
      return times(months, ratio(1, share.tariff.cycle?.months));
    case 'day':
      return ratio(daysBetween(share.after, share.through));
    case 'month-by-days':
      return ratio(daysBetween(share.after, share.through) * 12, 365);
    case 'year':
      return yearsIn(share);
  }
}
