import { entriesBetween, indexFrom, isSound, seekEntry, traitsOf, type Entry, type Ledger } from '../ledger';
import { lineTotals, type LineTotal } from '../statistics/line-totals';
import { COST, sliceOf, totalOf, ZONE_USE, zoneTotals, type Slice } from '../statistics/slice';
import { tracksOf } from '../statistics/track';
import { abs, addDays, daysBetween, ONE, toFixed, type Day, type Decimal, type Fixed } from '../values';
import { AFTER_ALL, type DayRange, type SupplierAccount } from './account';

/** Where a meter's history is divided between two bills or two years. */
export interface Cut {
  day: Day;
  /** None where the day lies between readings, so that an amount is shared by days. */
  entry: Entry | null;
}

/** Some days of one meter, and what they cost. */
export interface MeterPeriod extends DayRange {
  ledger: Ledger;
  amount: Fixed;
}

/** A service's bill counts whole on its date, where a reading's amount is shared among the days before it. */
export const isService = ({ meter }: Ledger): boolean => !traitsOf(meter).hasUse;

/** A supplier may date a reading that it was sent this far from the day on which it was taken. */
const SAME_READING_DAYS = 31;

/** Bills leave out the decimals. */
export const areSameValues = (ours: readonly Decimal[], theirs: readonly Decimal[]): boolean =>
  ours.length === theirs.length &&
  ours.every((value, zone) => abs(toFixed(value) - toFixed(theirs[zone] ?? '0')) < ONE);

/** The end of a day: at our reading with the bill's values, or else at one of that day or the next morning. */
export function cutAfter(ledger: Ledger, day: Day, values?: readonly Decimal[] | null): Cut {
  if (isService(ledger)) return { day, entry: null };
  const daysOff = ({ reading }: Entry): number => Math.abs(daysBetween(day, reading.takenOn) - 0.25);
  const near = entriesBetween(ledger, addDays(day, -SAME_READING_DAYS), addDays(day, SAME_READING_DAYS + 1))
    .filter(isSound)
    .sort((a, b) => daysOff(a) - daysOff(b));
  const entry =
    near.find(({ reading }) => values && areSameValues(reading.values, values)) ?? near.find((one) => daysOff(one) < 1);
  return { day: entry?.reading.takenOn ?? day, entry: entry ?? null };
}

/** A year that ends with a checked bill ends at the same readings, so that the two come to the same sum. */
export function yearCut({ bills }: SupplierAccount, ledger: Ledger, lastDay: Day): Cut {
  const billed = bills.flatMap((bill) => (bill.lastDay === lastDay ? bill.meters : []));
  return cutAfter(ledger, lastDay, billed.find(({ meterId }) => meterId === ledger.meter.id)?.end);
}

/** The last sound reading before a day, and the first from that day on. */
export function readingsAround(ledger: Ledger, day: Day): [Entry | null, Entry | null] {
  const index = indexFrom(ledger, day);
  return [seekEntry(ledger, index - 1, -1, isSound), seekEntry(ledger, index, 1, isSound)];
}

export function pricedSlice(ledger: Ledger, { after, through }: DayRange): Slice | null {
  const { priced } = tracksOf(ledger);
  if (!isService(ledger)) return sliceOf(priced, { from: after, to: through }, 'days');
  return sliceOf(
    priced,
    { from: addDays(after, 1), to: through < AFTER_ALL ? addDays(through, 1) : through },
    'reading',
  );
}

export function linesIn(period: MeterPeriod): LineTotal[] {
  const slice = pricedSlice(period.ledger, period);
  return slice ? lineTotals([slice]) : [];
}

export function amountIn(ledger: Ledger, range: DayRange): Fixed {
  const slice = pricedSlice(ledger, range);
  return slice ? totalOf(slice, COST) : 0n;
}

/** Each zone's use over some days, with the days that readings cover. None where they cover none. */
export function measuredIn(ledger: Ledger, { after, through }: DayRange): (DayRange & { use: Fixed[] }) | null {
  const slice = isService(ledger) ? null : sliceOf(tracksOf(ledger).measured, { from: after, to: through }, 'days');
  if (!slice) return null;
  const use = zoneTotals(slice, ZONE_USE, ledger.meter.zoneCount);
  return { after: slice.spans[0]?.from ?? after, through: slice.spans.at(-1)?.to ?? through, use };
}
