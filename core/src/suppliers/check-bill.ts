import type { Fields, SupplierBill } from '../schemas';
import { abs, addDays, CENT, divideRounded, sum, toFixed, toMoney, type Decimal, type Fixed } from '../values';
import { everSuppliedLedgers, type SupplierAccount } from './account';
import { amountIn, cutAfter, pricedSlice, type Cut, type MeterPeriod } from './cut';
import { sumOfAmounts } from './dues';

export type BillTerms = Omit<Fields<'supplierBill'>, 'supplierId' | 'adjustments'>;

export interface BillEnd extends Cut {
  /** What the bill says that the meter showed. */
  billed: readonly Decimal[] | null;
}

/** Our side of one meter on a bill. */
export interface BilledMeter extends MeterPeriod {
  ends: [start: BillEnd, end: BillEnd];
}

export interface BillCheck {
  meters: BilledMeter[];
  ours: Fixed;
  /** The bill's total less ours. */
  difference: Fixed;
}

/** `moved`: it matched or was accepted, and an edit has changed our amounts since. */
export type BillStatus = 'matches' | 'differs' | 'accepted' | 'moved';

/** Sets a bill's total against our amounts for the same readings. */
export function checkBill(account: SupplierAccount, bill: BillTerms): BillCheck {
  const meters = everSuppliedLedgers(account).flatMap((ledger): BilledMeter[] => {
    const listed = bill.meters.find(({ meterId }) => meterId === ledger.meter.id);
    if (!listed) return [];
    const start = { ...cutAfter(ledger, addDays(bill.firstDay, -1), listed.start), billed: listed.start };
    const end = { ...cutAfter(ledger, bill.lastDay, listed.end), billed: listed.end };
    const range = { after: start.day, through: end.day };
    return [{ ...range, ledger, ends: [start, end], amount: amountIn(ledger, range) }];
  });
  const ours = sumOfAmounts(meters);
  return { meters, ours, difference: toFixed(bill.total) - ours };
}

export const adjustmentOf = ({ adjustments }: SupplierAccount, { id }: SupplierBill): Fixed =>
  sumOfAmounts(adjustments.filter(({ bill }) => bill.id === id));

export function billStatusOf(account: SupplierAccount, bill: SupplierBill): BillStatus {
  const { difference } = checkBill(account, bill);
  if (bill.adjustments && difference !== adjustmentOf(account, bill)) return 'moved';
  return difference === 0n ? 'matches' : bill.adjustments ? 'accepted' : 'differs';
}

export const movedBills = (account: SupplierAccount): SupplierBill[] =>
  account.bills.filter((bill) => bill.adjustments && billStatusOf(account, bill) === 'moved');

/** Shares the difference among the meters by their amounts. None where we have no amount that it could adjust. */
export function adjustmentsFor({ meters, difference }: BillCheck): SupplierBill['adjustments'] {
  if (difference === 0n) return [];
  const priced = meters.filter((meter) => pricedSlice(meter.ledger, meter));
  if (priced.length === 0) return null;
  const whole = sum(priced.map(({ amount }) => abs(amount)));
  let left = difference;
  return priced.map(({ ledger, amount }, index) => {
    const isLast = index === priced.length - 1 || whole === 0n;
    const share = isLast ? left : divideRounded(difference * abs(amount), whole * CENT) * CENT;
    left -= share;
    return { meterId: ledger.meter.id, amount: toMoney(share) };
  });
}
