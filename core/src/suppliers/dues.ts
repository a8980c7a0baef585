import type { Ledger } from '../ledger';
import { compareText, sum, type Day, type Fixed, type Month } from '../values';
import { AFTER_ALL, hasInstalments, isSupplierLedger, type DatedSum, type SupplierAccount } from './account';
import { sharesIn } from './bookings';
import { unpaidInstalments } from './instalments';
import { totalsUpTo } from './years';

/** An instalment or, with no month, the shortfall of the year that ended on its day. */
export interface SupplierDue extends DatedSum {
  /** The supplier's own. */
  ledger: Ledger;
  month: Month | null;
}

/** What the last settled year still leaves to pay or, below zero, to get back. Later advances and refunds count. */
export function leftFromSettlement(account: SupplierAccount): Fixed {
  const settlement = account.settlements.at(-1);
  if (!settlement || settlement.isCarried) return 0n;
  const { cost, paid } = totalsUpTo(account, settlement.lastDay);
  const since = sharesIn(account, { after: settlement.lastDay, through: AFTER_ALL });
  const moved = sum(since.map((share) => (share.entry || share.row.instalment ? 0n : share.paid)));
  const [least, most] = cost > paid ? [0n, cost - paid] : [cost - paid, 0n];
  const left = cost - paid - moved;
  return left < least ? least : left > most ? most : left;
}

/** Oldest first. Without instalments there are none, since the readings themselves are then due. */
export function duesToSupplier(account: SupplierAccount, today: Day): SupplierDue[] {
  if (!hasInstalments(account)) return [];
  const { ledger } = account;
  const dues: SupplierDue[] = unpaidInstalments(account, today).map((instalment) => ({ ...instalment, ledger }));
  const [amount, day] = [leftFromSettlement(account), account.settlements.at(-1)?.lastDay];
  return day && amount > 0n ? [{ ledger, month: null, day, amount }, ...dues] : dues;
}

/** What is due to the suppliers whose own ledgers are among these, oldest first. */
export const listSupplierDues = (ledgers: readonly Ledger[], today: Day): SupplierDue[] =>
  ledgers
    .filter(isSupplierLedger)
    .flatMap(({ account }) => duesToSupplier(account as SupplierAccount, today))
    .sort((a, b) => compareText(a.day, b.day));

export const sumOfAmounts = (items: readonly { amount: Fixed }[]): Fixed => sum(items.map(({ amount }) => amount));
