import {
  addDays,
  compareText,
  dueOn,
  hasFigure,
  overpaidOn,
  sum,
  yearOf,
  type Day,
  type Meter,
  type Payment,
  type Share,
  type Standing,
} from '@meters/core';
import { t } from 'i18next';
import { formatDay, formatMonth } from '@/lib/format';
import type { MoneyFormat } from '@/stores/currency';

type Parts = readonly (Standing | Share)[];

export const formatShortDay = (day: Day): string => formatDay(day, { day: 'numeric', month: 'short' });

export const metersOf = (parts: Parts): Meter[] => [...new Set(parts.map(({ ledger }) => ledger.meter))];

/** "Water, Gas, Electricity" */
export const meterNamesOf = (parts: Parts): string =>
  metersOf(parts)
    .map(({ name }) => name)
    .join(', ');

/** "Water, Gas", or past two, "Water +2". */
export function shortMeterNamesOf(parts: Parts): string {
  const [first, ...others] = metersOf(parts);
  return others.length > 1 ? `${first?.name} +${others.length}` : meterNamesOf(parts);
}

function whyNoReading({ row, paid }: Share): string {
  if (row.readingId !== null) return t('payments.purpose.deletedReading');
  if (row.instalment) return t('suppliers.instalment.for', { month: formatMonth(row.instalment) });
  if (row.settles) return t('suppliers.settle.purpose', { day: formatDay(row.settles) });
  return t(paid < 0n ? 'payments.purpose.refund' : 'payments.purpose.ahead');
}

/** "Mar 1 – Apr 1, 2025" */
export function formatPeriod(from: Day, to: Day): string {
  if (from === to) return formatDay(to);
  return `${yearOf(from) === yearOf(to) ? formatShortDay(from) : formatDay(from)} – ${formatDay(to)}`;
}

/** The days that the readings cover between them, or why there is no reading. */
export function periodOf(parts: Parts): string {
  const days = parts.flatMap(({ entry }) =>
    entry
      ? [
          (entry.previous ?? entry.reading).takenOn,
          entry.cycleEnd ? addDays(entry.cycleEnd, -1) : entry.reading.takenOn,
        ]
      : [],
  );
  if (days.length === 0) return whyNoReading(parts[0] as Share);
  days.sort(compareText);
  return formatPeriod(days[0] as Day, days[days.length - 1] as Day);
}

/** "Paid Apr 5, 2025", or just "Paid" where no day was recorded. Its reading's date then serves only to sort it. */
export function paidWhen(payment: Payment | Share, format: (day: Day) => string = formatDay): string {
  const [shares, total] = 'parts' in payment ? [payment.parts, payment.total] : [[payment], payment.paid];
  if (shares.every(({ row }) => !row.paidOn)) return t('payments.status.paid');
  return t(total < 0n ? 'payments.refundedOn' : 'payments.paidOn', { day: format(payment.day) });
}

/** What the shares come to, or "In full" while their reading has no price. */
export const sumPaid = (shares: readonly Share[], money: MoneyFormat): string =>
  shares.some(hasFigure) ? money(sum(shares.map(({ paid }) => paid))) : t('payments.inFull');

/** How the readings stand after all their payments and the meter's credit. None where they are exactly settled. */
export function describeDifference(standings: readonly Standing[], money: MoneyFormat): string | null {
  const due = dueOn(standings);
  if (due > 0n) return t('payments.status.stillDue', { amount: money(due) });
  const overpaid = overpaidOn(standings);
  return overpaid > 0n ? t('payments.status.overpaid', { amount: money(overpaid) }) : null;
}

/** The period, and why less than the amount is due. */
export function describeDue(standing: Standing, money: MoneyFormat): string {
  const { entry, due } = standing;
  if (entry.amount === null || entry.amount === due) return periodOf([standing]);
  const settled = t('payments.due.settled', { settled: money(entry.amount - due), amount: money(entry.amount) });
  return `${periodOf([standing])}\n${settled}`;
}
