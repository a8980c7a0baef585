import type { Ledger } from '../ledger';
import { chargeFor, type PriceList } from '../pricing';
import {
  addDays,
  AVERAGE_MONTH_DAYS,
  CENT,
  daysBetween,
  divideRounded,
  firstDayOf,
  monthOf,
  monthsLater,
  multiply,
  toDecimal,
  toFixed,
  type Day,
  type Decimal,
  type Fixed,
} from '../values';
import { overlap, spanDays, type Span } from './period';
import { MONTHLY_DAYS, tracksOf, type Interval } from './track';
import { fromFloat } from './use-history';

/** How a meter has lately been read. */
export interface Rhythm {
  last: Interval;
  daysApart: number;
  /** 0 where it is read more often than monthly. */
  monthsApart: number;
}

const RHYTHM_INTERVALS = 6;

export function rhythmOf(ledger: Ledger): Rhythm | null {
  const latest = tracksOf(ledger).dated.intervals.slice(-RHYTHM_INTERVALS);
  const [first, last] = [latest[0], latest.at(-1)];
  if (!first || !last) return null;
  const daysApart = daysBetween(first.previous.takenOn, last.reading.takenOn) / latest.length;
  return { last, daysApart, monthsApart: daysApart < MONTHLY_DAYS ? 0 : Math.round(daysApart / AVERAGE_MONTH_DAYS) };
}

/** The last day before `end` on which the meter will be read, if it is read as it has been. */
export function lastReadingBefore({ last, monthsApart }: Rhythm, end: Day): Day {
  if (monthsApart === 0) return addDays(end, -1);
  let months = 0;
  while (monthsLater(last.reading.takenOn, months + monthsApart) < end) months += monthsApart;
  return monthsLater(last.reading.takenOn, months);
}

/** Months from the last reading that reach `until`. The last one stops there if the meter is read on that day. */
export function monthsAhead({ last, monthsApart }: Rhythm, until: Day, isReadThen: boolean): Span[] {
  const { takenOn } = last.reading;
  const anchor = monthsApart === 0 ? firstDayOf(monthOf(takenOn)) : takenOn;
  const months: Span[] = [];
  for (let from = takenOn; from < until;) {
    const next = monthsLater(anchor, months.length + 1);
    months.push({ from, to: (from = isReadThen && next > until ? until : next) });
  }
  return months;
}

/** Prices at which monthly readings come to what the meter's own rhythm would. */
function monthlyPrices({ meter, tariffs }: Ledger, { daysApart, monthsApart }: Rhythm): PriceList {
  const readingsAMonth = monthsApart === 0 ? AVERAGE_MONTH_DAYS / daysApart : 1 / monthsApart;
  const monthly = (fee: Decimal | null): Decimal | null =>
    fee !== null && meter.feeBasis === 'reading' ? toDecimal(multiply(toFixed(fee), fromFloat(readingsAMonth))) : fee;
  const pastFees = meter.pastFees.map((past) => ({ ...past, fee: monthly(past.fee) }));
  return {
    meter: { ...meter, feeBasis: 'month', fixedFee: monthly(meter.fixedFee), pastFees },
    tariffs: tariffs.map((tariff) => (monthsApart > 0 || tariff.lines ? tariff : { ...tariff, split: true })),
  };
}

/** Prices each month as the ledger would price its reading, and adds up the days that fall in `span`. */
export function priceMonths(
  ledger: Ledger,
  rhythm: Rhythm,
  months: readonly { month: Span; use: Fixed[] }[],
  span: Span,
): Fixed {
  const prices = monthlyPrices(ledger, rhythm);
  let { bill } = rhythm.last;
  let total = 0n;
  for (const { month, use } of months) {
    const charge = chargeFor(prices, { after: month.from, through: month.to, use }, bill);
    const counted = overlap(month, span);
    bill = charge?.bill ?? null;
    if (charge && counted)
      total += divideRounded(charge.amount * BigInt(spanDays(counted)), BigInt(spanDays(month)) * CENT) * CENT;
  }
  return total;
}
