import { isToBeRead, knownTotal, type Ledger } from '../ledger';
import type { Meter } from '../schemas';
import { isSupplierLedger, ledgersWithPayments } from '../suppliers/account';
import { listSupplierDues, sumOfAmounts } from '../suppliers/dues';
import { monthOf, sum, toFixed, type Day, type Fixed } from '../values';
import { monthSummaryOf, summaryOf } from './meter-summary';
import type { RowsView } from './view';

// Everything here reads the meters' summaries alone, so a pending ledger stays so.

export interface HomeTotals {
  /** None where nothing was priced this month. */
  thisMonth: Fixed | null;
  /** How many of this month's readings have no amount. */
  leftOut: number;
  /** Readings, instalments and shortfalls together. None while the home has had no amount at all. */
  due: Fixed | null;
  /** How many of the meters that someone should read have a reading this month. */
  read: number;
  toBeRead: number;
}

/** `ledgers` are those of a home's meters and of its suppliers. */
export function homeTotals(ledgers: readonly Ledger[], today: Day): HomeTotals {
  const meters = ledgers.map((ledger) => ({
    ledger,
    ...summaryOf(ledger),
    inMonth: monthSummaryOf(ledger, monthOf(today)),
  }));
  const entries = meters.flatMap((one) => one.inMonth).map((alike) => ({ ...alike, amount: toFixed(alike.amount) }));
  const due = sum(meters.map((one) => toFixed(one.due))) + sumOfAmounts(listSupplierDues(ledgers, today));
  const toBeRead = meters.filter(({ ledger }) => isToBeRead(ledger.meter) && !isSupplierLedger(ledger));
  return {
    thisMonth: knownTotal(entries),
    leftOut: entries
      .filter(({ status }) => status === 'no-tariff' || status === 'needs-review')
      .reduce((total, { count }) => total + count, 0),
    due: due > 0n || meters.some(({ hasAmounts }) => hasAmounts) ? due : null,
    read: toBeRead.filter((one) => one.inMonth.length > 0).length,
    toBeRead: toBeRead.length,
  };
}

/** The meters and suppliers that are in credit. */
export const listCredits = (ledgers: readonly Ledger[]): { meter: Meter; credit: Fixed }[] =>
  ledgers
    .map((ledger) => ({ meter: ledger.meter, credit: toFixed(summaryOf(ledger).credit) }))
    .filter(({ credit }) => credit > 0n);

export const hasThousandths = (view: RowsView, householdId: string | undefined): boolean =>
  ledgersWithPayments(view).some(
    (ledger) => ledger.meter.householdId === householdId && summaryOf(ledger).usesThousandths,
  );
