import type { InstalmentPlan, PaymentShare } from '../schemas';
import { addMonths, monthOf, monthsBetween, monthsLater, toFixed, type Day, type Month } from '../values';
import { isInRange, settledThrough, type DatedSum, type SupplierAccount } from './account';

export interface Instalment extends DatedSum {
  month: Month;
}

export type PlanTerms = Pick<InstalmentPlan, 'validFrom' | 'amount' | 'skippedMonth'>;

/** A direct debit, untouched by the user, that a clock which ran ahead recorded. It counts only once its day has come. */
export const isEarlyDebit = ({ instalment, paidOn, updatedAt }: PaymentShare, today: Day): boolean =>
  instalment !== null && (paidOn ?? '') > today && updatedAt.startsWith('1970');

const planIn = ({ plans }: SupplierAccount, month: Month): InstalmentPlan | undefined =>
  plans.filter(({ validFrom }) => monthOf(validFrom) <= month).at(-1);

export function instalmentIn(account: SupplierAccount, month: Month): Instalment | null {
  const plan = planIn(account, month);
  const amount = plan ? toFixed(plan.amount) : 0n;
  if (!plan || amount === 0n || plan.skippedMonth === Number(month.slice(5))) return null;
  return { month, day: monthsLater(plan.validFrom, monthsBetween(plan.validFrom, month)), amount };
}

/** Oldest first. Those of a settled year are left out, since they have become part of its shortfall. */
export function unpaidInstalments(account: SupplierAccount, through: Day): Instalment[] {
  const first = account.plans[0]?.validFrom;
  if (!first) return [];
  const paid = new Set(account.ledger.payments?.map(({ instalment }) => instalment));
  const range = { after: settledThrough(account), through };
  const start = monthOf(first > range.after ? first : range.after);
  return Array.from({ length: monthsBetween(start, through) + 1 }, (_, index) => addMonths(start, index))
    .flatMap((month) => (!paid.has(month) && instalmentIn(account, month)) || [])
    .filter(({ day }) => isInRange(day, range));
}

/** The unpaid instalments from today on, for a year. */
export const comingInstalments = (account: SupplierAccount, today: Day): Instalment[] =>
  unpaidInstalments(account, monthsLater(today, 12)).filter(({ day }) => day >= today);
