import {
  abs,
  lastDayOfSpan,
  monthOf,
  periodAround,
  spanContains,
  spanDays,
  toFloat,
  yearOf,
  type Figure,
  type Fixed,
  type Meter,
  type PeriodKind,
  type Series,
  type Span,
  type Subject,
} from '@meters/core';
import { t } from 'i18next';
import { zoneName } from '@/components/meter-text';
import { capitalised, formatDay, formatMonth, formatNumber } from '@/lib/format';
import type { MoneyFormat } from '@/stores/currency';

export const DOT = ' · ';

const isWhole = (kind: PeriodKind, span: Span): boolean => {
  const period = periodAround(kind, span.from);
  return spanContains(span, period) && spanContains(period, span);
};

/** "2026", "March 2026", a day, or a first and a last day. */
export function spanName(span: Span, month: 'long' | 'short' = 'long'): string {
  if (spanDays(span) === 1) return formatDay(span.from);
  if (isWhole('month', span)) return formatMonth(monthOf(span.from), { month, year: 'numeric' });
  if (isWhole('year', span)) return String(yearOf(span.from));
  return `${formatDay(span.from)} – ${formatDay(lastDayOfSpan(span))}`;
}

export const spanTitle = (span: Span): string => capitalised(spanName(span));

export const monthName = ({ from }: Span, month: 'long' | 'short' | 'narrow'): string => formatDay(from, { month });

export const dayName = (day: string): string => formatDay(day, { day: 'numeric', month: 'short' });

export const directionOf = (change: Fixed): 'more' | 'less' | 'same' =>
  change > 0n ? 'more' : change < 0n ? 'less' : 'same';

// Hermes on iOS has no signDisplay.
export const signed = (change: Fixed, money: MoneyFormat): string =>
  ({ more: '+', less: '−', same: '' })[directionOf(change)] + money(abs(change));

const PRICE_PLACES = 4;

export const formatPrice = (price: Fixed, currency: string): string =>
  formatNumber(toFloat(price), { style: 'currency', currency, maximumFractionDigits: PRICE_PLACES });

export const meterNames = (meters: readonly Meter[]): string => [...new Set(meters.map(({ name }) => name))].join(', ');

const LEAST_SHARE = 0.001;

export const formatShare = (share: number): string =>
  share > 0 && share < LEAST_SHARE
    ? `<${formatShare(LEAST_SHARE)}`
    : formatNumber(share, { style: 'percent', maximumFractionDigits: share < 0.1 ? 1 : 0 });

/** For the parts of a whole, which should be seen to add up. */
export const formatPart = (share: number): string => formatNumber(share, { style: 'percent' });

export const shareOf = (part: Fixed, whole: Fixed): number => (whole === 0n ? 0 : Number(part) / Number(whole));

export const seriesName = ({ meter, zone }: Series): string => (zone === null ? meter.name : zoneName(meter, zone));

/** A lone meter goes by its own name, which says more than "Other". */
export function subjectName({ quantity, sources }: Subject): string {
  if (!quantity) return t('statistics.cost');
  const [first, second] = sources;
  const name = first && !second ? first.ledger.meter.name : t(`common.utility.${quantity.utility}`);
  return quantity.isFeedIn ? t('statistics.consumption.feedIn', { name }) : name;
}

export const figureNotes = (figure: Figure | null): string[] => [
  ...(figure?.partial ? [t('statistics.partial')] : []),
  ...(figure?.estimated ? [t('statistics.estimated')] : []),
];
