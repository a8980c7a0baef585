import {
  abs,
  addDays,
  AFTER_ALL,
  netOwed,
  roundToPlaces,
  suppliedLedgers,
  type Day,
  type DayRange,
  type Estimate,
  type Fixed,
  type Outlook,
  type SupplierAccount,
} from '@meters/core';
import { t } from 'i18next';
import { formatPeriod } from '@/components/payments/payment-text';
import { formatDay, formatMoney, formatWholeMoney } from '@/lib/format';

/** A balance is what the household owes, so a credit is below zero. */
export const sideOf = (balance: Fixed): 'owed' | 'credit' => (balance < 0n ? 'credit' : 'owed');

export const sideOrEven = (balance: Fixed): 'owed' | 'credit' | 'even' => (balance === 0n ? 'even' : sideOf(balance));

export const billPeriod = ({ firstDay, lastDay }: { firstDay: Day; lastDay: Day }): string =>
  formatPeriod(firstDay, lastDay);

export function yearPeriod({ after, through }: DayRange): string {
  const firstDay = addDays(after, 1);
  return through === AFTER_ALL
    ? t('suppliers.plan.from', { day: formatDay(firstDay) })
    : formatPeriod(firstDay, through);
}

function describeRange(estimate: Estimate, currency: string): string[] {
  const [low = 0n, high = 0n] = [estimate.low, estimate.high].map((end) => roundToPlaces(end, 0));
  const side = low >= 0n ? 'owed' : high <= 0n ? 'credit' : 'either';
  const [from, to] = (side === 'credit' ? [high, low] : [low, high]).map((end) => formatWholeMoney(abs(end), currency));
  return low === high ? [] : [t(`suppliers.answer.range.${side}`, { from, to })];
}

export interface Answer {
  headline: string;
  /** How sure the answer is, or what it lacks. */
  notes: string[];
}

/** Will the household owe, or get money back? */
export function answerOf(account: SupplierAccount, { result, settlesOn, lacks }: Outlook, currency: string): Answer {
  const hasMeters = suppliedLedgers(account).length > 0;
  if (!result || !settlesOn || !hasMeters) {
    const owed = netOwed(account.ledger);
    const notes = lacks.map(({ meter, needs }) => t(`suppliers.answer.lacks.${needs}`, { meter: meter.name }));
    return {
      headline: t(`suppliers.answer.soFar.${sideOrEven(owed)}`, { amount: formatMoney(abs(owed), currency) }),
      notes: notes.length > 0 ? notes : [t(`suppliers.answer.lacks.${hasMeters ? 'date' : 'meters'}`)],
    };
  }
  if (result.isExact) {
    const figures = { amount: formatMoney(abs(result.expected), currency), day: formatDay(settlesOn) };
    return { headline: t(`suppliers.answer.exact.${sideOrEven(result.expected)}`, figures), notes: [] };
  }
  const expected = roundToPlaces(result.expected, 0);
  const day = formatDay(settlesOn, { day: 'numeric', month: 'long' });
  return {
    headline: t(`suppliers.answer.about.${sideOrEven(expected)}`, {
      amount: formatWholeMoney(abs(expected), currency),
      day,
    }),
    notes: describeRange(result, currency),
  };
}
