import { abs, compareText, differenceOf, sum, yearOf, type Day, type Meter, type Standing } from '@meters/core';
import { t } from 'i18next';
import { formatDay } from '@/lib/format';
import type { MoneyFormat } from '@/stores/currency';

export const formatShortDay = (day: Day): string => formatDay(day, { day: 'numeric', month: 'short' });

export const metersOf = (parts: readonly Standing[]): Meter[] => [...new Set(parts.map(({ ledger }) => ledger.meter))];

/** "Water, Gas, Electricity" */
export const meterNamesOf = (parts: readonly Standing[]): string =>
  metersOf(parts)
    .map(({ name }) => name)
    .join(', ');

/** "Water, Gas", or past two, "Water +2". */
export function shortMeterNamesOf(parts: readonly Standing[]): string {
  const [first, ...others] = metersOf(parts);
  return others.length > 1 ? `${first?.name} +${others.length}` : meterNamesOf(parts);
}

/** "Mar 1 – Apr 1, 2025": the days that the readings cover between them. */
export function periodOf(parts: readonly Standing[]): string {
  const days = parts.flatMap(({ entry }) => [(entry.previous ?? entry.reading).takenOn, entry.reading.takenOn]);
  days.sort(compareText);
  const from = days[0] as Day;
  const to = days[days.length - 1] as Day;
  if (from === to) return formatDay(to);
  return `${yearOf(from) === yearOf(to) ? formatShortDay(from) : formatDay(from)} – ${formatDay(to)}`;
}

/** "Paid Apr 5, 2025". An imported payment may have no date. */
export function paidWhen(parts: readonly Standing[], format: (day: Day) => string = formatDay): string {
  const paid = parts.map(({ entry }) => entry.reading).filter((reading) => reading.paid);
  if (paid.length === 0) return t('payments.status.notPaid');
  const day = paid
    .flatMap(({ paidOn }) => paidOn ?? [])
    .sort(compareText)
    .pop();
  return day ? t('payments.paidOn', { day: format(day) }) : t('payments.status.paid');
}

/** How far the amounts are from what was paid. None where they agree. */
export function describeDifference(parts: readonly Standing[], money: MoneyFormat): string | null {
  const difference = sum(parts.map((part) => differenceOf(part) ?? 0n));
  if (difference === 0n) return null;
  return t(difference > 0n ? 'payments.difference.short' : 'payments.difference.over', {
    amount: money(abs(difference)),
  });
}

/** The period, and why less than the amount is due. */
export function describeDue(standing: Standing, money: MoneyFormat): string {
  const { entry, due } = standing;
  if (entry.amount === null || entry.amount === due) return periodOf([standing]);
  const settled = t('payments.due.settled', { settled: money(entry.amount - due), amount: money(entry.amount) });
  return `${periodOf([standing])}\n${settled}`;
}
