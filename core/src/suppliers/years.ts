import { totalAmount } from '../ledger';
import { passedOnIn, type Share } from '../payments';
import type { Settlement } from '../schemas';
import { addDays, daysBetween, monthsLater, sum, yearOf, type Day, type Fixed } from '../values';
import {
  AFTER_ALL,
  BEFORE_ALL,
  isInRange,
  settledThrough,
  type Adjustment,
  type DayRange,
  type SupplierAccount,
  type Supply,
} from './account';
import { paidIn, sharesIn } from './bookings';
import { amountIn, yearCut, type MeterPeriod } from './cut';

/** A balance is what the household owes, so a credit is below zero. */
export interface BillingYear extends DayRange {
  opening: Fixed;
  meters: MeterPeriod[];
  adjustments: Adjustment[];
  /** The amounts and the adjustments together. */
  cost: Fixed;
  /** Oldest first. */
  shares: Share[];
  paid: Fixed;
  /** `opening + cost - paid` */
  closing: Fixed;
}

/** Where a year that ends on a day ends for one meter, within its time with the supplier. */
function endIn({ account, ledger, after, through }: Supply, day: Day): Day {
  const end = day === AFTER_ALL ? day : yearCut(account, ledger, day).day;
  return end < after ? after : end > through ? through : end;
}

function amountUpTo(supply: Supply, day: Day): Fixed {
  const { ledger, after } = supply;
  const through = endIn(supply, day);
  if (through < supply.through) return amountIn(ledger, { after, through });
  return totalAmount(ledger.entries.filter(({ reading }) => isInRange(reading.takenOn, supply)));
}

/** The cost and the payments from the very start up to the end of a day. */
export function totalsUpTo(account: SupplierAccount, day: Day): { cost: Fixed; paid: Fixed } {
  const { supplies, adjustments } = account;
  return {
    cost: sum([
      ...supplies.map((supply) => amountUpTo(supply, day)),
      ...adjustments.map(({ bill, amount }) => (bill.lastDay <= day ? amount : 0n)),
    ]),
    paid: sum([
      ...supplies.map((supply) => passedOnIn(supply.ledger, supply)),
      paidIn(account, { after: BEFORE_ALL, through: day }),
    ]),
  };
}

const eveOfFirst = (plans: SupplierAccount['plans']): Day[] =>
  plans.slice(0, 1).map(({ validFrom }) => addDays(validFrom, -1));

/** A year follows the settlement before it. The first takes twelve months, or as many more as its instalments do. */
function startOfYear({ settlements, plans }: SupplierAccount, through: Day, today: Day): Day {
  const settled = settlements.filter(({ lastDay }) => lastDay < through).at(-1);
  if (settled) return settled.lastDay;
  const starts = eveOfFirst(plans);
  if (through !== AFTER_ALL) starts.push(monthsLater(through, -12));
  return [starts.length > 0 ? today : monthsLater(today, -12), ...starts].sort()[0] as Day;
}

export function yearEndingOn(account: SupplierAccount, through: Day, today: Day = through): BillingYear {
  const range = { after: startOfYear(account, through, today), through };
  const [start, end] = [totalsUpTo(account, range.after), totalsUpTo(account, through)];
  return {
    ...range,
    opening: start.cost - start.paid,
    meters: account.supplies
      .filter((supply) => supply.through > range.after && supply.after < through)
      .map((supply) => ({
        ledger: supply.ledger,
        after: endIn(supply, range.after),
        through: endIn(supply, through),
        amount: amountUpTo(supply, through) - amountUpTo(supply, range.after),
      })),
    adjustments: account.adjustments.filter(({ bill }) => isInRange(bill.lastDay, range)),
    cost: end.cost - start.cost,
    // Home asks for the open year after each save, and needs only its sums.
    get shares() {
      return sharesIn(account, range);
    },
    paid: end.paid - start.paid,
    closing: end.cost - end.paid,
  };
}

const SAME_YEAR_DAYS = 62;

/** A year that ends near the settlement date is that date's year. One that ends further off is an extra settlement. */
export const isSameYearEnd = (day: Day, plannedOn: Day): boolean =>
  Math.abs(daysBetween(day, plannedOn)) <= SAME_YEAR_DAYS;

const endOf = ({ lastDay, plannedOn }: Settlement): Day => (lastDay > plannedOn ? lastDay : plannedOn);

/** The end of the first year that is not settled. It is in the past while the bill is awaited. */
export function nextSettlementDay({ supplier: { settlesOn }, settlements, plans }: SupplierAccount): Day | null {
  if (!settlesOn) return null;
  // The date may be copied from the last bill, whose year ended before these instalments began.
  const settled = [...settlements.map(endOf), ...eveOfFirst(plans)].sort().at(-1);
  if (!settled || settled < settlesOn) return settlesOn;
  const years = yearOf(settled) - yearOf(settlesOn);
  return monthsLater(settlesOn, 12 * (monthsLater(settlesOn, 12 * years) > settled ? years : years + 1));
}

/** The day up to which the user will most likely settle: the end of the latest bill, or the settlement date. */
export function likelyYearEnd(account: SupplierAccount, today: Day): Day {
  const planned = nextSettlementDay(account) ?? today;
  const billed = account.bills
    .map(({ lastDay }) => lastDay)
    .filter((day) => isInRange(day, { after: settledThrough(account), through: today }) && isSameYearEnd(day, planned));
  return billed.at(-1) ?? (planned < today ? planned : today);
}

/** The year that is not settled yet. With no settlement date it has no end. */
export const openYear = (account: SupplierAccount, today: Day): BillingYear =>
  yearEndingOn(account, nextSettlementDay(account) ?? AFTER_ALL, today);
