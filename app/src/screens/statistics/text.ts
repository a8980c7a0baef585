import {
  abs,
  lastDayOfSpan,
  monthOf,
  ONE,
  periodAround,
  spanContains,
  spanDays,
  yearOf,
  type Comparison,
  type Figure,
  type Fixed,
  type PeriodKind,
  type Series,
  type Span,
  type Subject,
} from '@meters/core';
import { t } from 'i18next';
import { zoneName } from '@/components/meter-text';
import { formatDay, formatMonth, formatNumber, formatQuantity } from '@/lib/format';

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

export const monthName = ({ from }: Span, month: 'long' | 'short' | 'narrow'): string => formatDay(from, { month });

export const dayName = (day: string): string => formatDay(day, { day: 'numeric', month: 'short' });

/** Says so when a change is not of one whole period against another. */
export function comparedDays({ limitedTo, against }: Comparison): string | null {
  if (!limitedTo) return null;
  if (isWhole(against.kind, limitedTo)) return t('statistics.change.limitedByMeter');
  const days = `${dayName(limitedTo.from)} –\u2060 ${dayName(lastDayOfSpan(limitedTo))}`;
  // The days stay on one line in a half-width card.
  return t('statistics.change.limited', { days: days.replaceAll(' ', '\u00a0') });
}

/** Three digits that matter, or all the whole ones: 1,235, 12.3, 0.00312. */
export function formatRounded(value: Fixed): string {
  const places = Math.min(6, Math.max(0, 9 - abs(value).toString().length));
  return formatQuantity(value, abs(value) >= 100n * ONE ? 0 : places);
}

const LEAST_SHARE = 0.001;

export const formatShare = (share: number): string =>
  share > 0 && share < LEAST_SHARE
    ? `<${formatShare(LEAST_SHARE)}`
    : formatNumber(share, { style: 'percent', maximumFractionDigits: share < 0.1 ? 1 : 0 });

export const shareOf = (part: Fixed, whole: Fixed): number => (whole === 0n ? 0 : Number(part) / Number(whole));

export const seriesName = ({ meter, zone }: Series): string => (zone === null ? meter.name : zoneName(meter, zone));

/** A lone meter goes by its own name, which says more than "Other". */
export function subjectName({ quantity, sources }: Subject): string {
  if (!quantity) return t('statistics.cost');
  const [first, second] = sources;
  return first && !second ? first.ledger.meter.name : t(`common.utility.${quantity.utility}`);
}

export const figureNotes = (figure: Figure | null): string[] => [
  ...(figure?.partial ? [t('statistics.partial')] : []),
  ...(figure?.estimated ? [t('statistics.estimated')] : []),
];
