import { lastSoundEntry, nextBillOn, type Ledger } from '../ledger';
import { tariffOn } from '../pricing';
import type { Meter } from '../schemas';
import { costToCome } from '../statistics/forecast';
import { sliceOf } from '../statistics/slice';
import { tracksOf } from '../statistics/track';
import type { Hemisphere } from '../statistics/typical-year';
import { daysBetween, monthsBetween, monthsLater, ONE, type Day, type Fixed } from '../values';
import { AFTER_ALL, suppliedLedgers, type DatedSum, type SupplierAccount } from './account';
import { isService, readingsAround, yearCut } from './cut';
import { sumOfAmounts } from './dues';
import { unpaidInstalments, type Instalment } from './instalments';
import { openYear, totalsUpTo, type BillingYear } from './years';

/** A sum that ends between `low` and `high` about four times in five. */
export interface Estimate {
  expected: Fixed;
  low: Fixed;
  high: Fixed;
  /** Every meter has been read, so nothing is forecast. */
  isExact: boolean;
}

export interface Lack {
  meter: Meter;
  /** `start` is a reading from the start of the year. */
  needs: 'tariff' | 'readings' | 'start';
}

export interface Outlook {
  year: BillingYear;
  settlesOn: Day | null;
  /** Those up to the settlement date, the overdue ones included. */
  unpaid: Instalment[];
  /** What there will be to pay or, below zero, to get back. None without a settlement date, or with any lack. */
  result: Estimate | null;
  lacks: Lack[];
  /** The sum that the instalments from its day on would need for the year to come out even. */
  even: DatedSum | null;
}

const shifted = ({ expected, low, high, isExact }: Estimate, by: Fixed): Estimate => ({
  expected: expected + by,
  low: low + by,
  high: high + by,
  isExact,
});

/** The meters in use whose readings, or for a service whose bills, stop short of a day. */
export const unreadLedgers = (account: SupplierAccount, day: Day): Ledger[] =>
  suppliedLedgers(account).filter((ledger) => {
    if (ledger.meter.archived) return false;
    if (isService(ledger)) return (nextBillOn(ledger) ?? AFTER_ALL) <= day;
    return (lastSoundEntry(ledger)?.reading.takenOn ?? '') < yearCut(account, ledger, day).day;
  });

/** What the amounts will grow by up to a day, or else the meters for which that cannot be told. */
function costAhead(account: SupplierAccount, until: Day, today: Day, hemisphere?: Hemisphere): Estimate | Ledger[] {
  const unread = unreadLedgers(account, until);
  if (unread.length === 0) return { expected: 0n, low: 0n, high: 0n, isExact: true };
  // A meter takes its seasons from the archived one that it followed.
  const archived = suppliedLedgers(account).filter(({ meter }) => meter.archived);
  const ahead = costToCome([...archived, ...unread], until, today, hemisphere);
  if (ahead?.leftOut.length === 0) return shifted({ ...ahead, isExact: false }, 0n);
  return unread.filter(({ meter }) => ahead?.leftOut.includes(meter) ?? true);
}

const UNREAD_START_DAYS = 14;

/** Instalments would be set against months whose cost is unknown, and promise a refund that never comes. */
function startsLate(account: SupplierAccount, ledger: Ledger, year: BillingYear): boolean {
  const [before, first] = readingsAround(ledger, year.after);
  const isNewHere =
    ledger.meter.pastSuppliers.length > 0 || suppliedLedgers(account).some(({ meter }) => meter.archived);
  const isBilled = year.adjustments.some(({ bill }) => daysBetween(year.after, bill.firstDay) <= UNREAD_START_DAYS);
  const paidFrom = account.plans[0]?.validFrom;
  if (before || !first || !paidFrom || isNewHere || isBilled || isService(ledger)) return false;
  return daysBetween(paidFrom > year.after ? paidFrom : year.after, first.reading.takenOn) > UNREAD_START_DAYS;
}

function evenInstalment(expected: Fixed, coming: readonly Instalment[]): DatedSum | null {
  if (!coming[0]) return null;
  const needed = expected + sumOfAmounts(coming);
  const step = BigInt(coming.length) * ONE;
  return { day: coming[0].day, amount: needed > 0n ? ((needed + step - 1n) / step) * ONE : 0n };
}

/** Where the open year will end: its balance, plus the forecast cost, less the instalments that are not paid yet. */
export function outlookOf(account: SupplierAccount, today: Day, hemisphere?: Hemisphere): Outlook {
  const year = openYear(account, today);
  const { after, through } = year;
  if (through === AFTER_ALL) return { year, settlesOn: null, unpaid: [], result: null, lacks: [], even: null };

  const unpaid = unpaidInstalments(account, through);
  const ahead = costAhead(account, through, today, hemisphere);
  const lacks = suppliedLedgers(account).flatMap((ledger): Lack[] => {
    const { meter } = ledger;
    if (sliceOf(tracksOf(ledger).unpriced, { from: after, to: through }, 'days')) return [{ meter, needs: 'tariff' }];
    if (startsLate(account, ledger, year)) return [{ meter, needs: 'start' }];
    if (!Array.isArray(ahead) || !ahead.includes(ledger)) return [];
    return [{ meter, needs: tariffOn(ledger, through) ? 'readings' : 'tariff' }];
  });
  const result = Array.isArray(ahead) || lacks.length > 0 ? null : shifted(ahead, year.closing - sumOfAmounts(unpaid));
  const coming = unpaid.filter(({ day }) => day > today);
  return { year, settlesOn: through, unpaid, result, lacks, even: result && evenInstalment(result.expected, coming) };
}

/** Running totals of the open year. What it started with is in the cost if it was owed, and else in what was paid. */
export interface CoursePoint {
  day: Day;
  /** None past the readings, while there is no forecast. */
  cost: Estimate | null;
  /** With the instalments up to that day that are not paid yet. */
  paid: Fixed;
  isPaid: boolean;
}

const MOST_STEPS = 18;

/** The open year month by month, for a chart. At its last point the cost less what is paid is the outlook's result. */
export function courseOf(
  account: SupplierAccount,
  outlook: Outlook,
  today: Day,
  hemisphere?: Hemisphere,
): CoursePoint[] {
  const { year, settlesOn, unpaid, result } = outlook;
  const end = settlesOn ?? today;
  const months = Math.max(monthsBetween(year.after, end), 1);
  const step = Math.ceil(months / MOST_STEPS);
  const days = Array.from({ length: Math.ceil(months / step) }, (_, index) => monthsLater(end, -index * step));
  const start = totalsUpTo(account, year.after);
  const base = start.cost < start.paid ? start.cost : start.paid;

  return [year.after, ...days.filter((day) => day > year.after).reverse()].map((day) => {
    const { cost, paid } = totalsUpTo(account, day);
    const ahead = costAhead(account, day, today, hemisphere);
    const planned = sumOfAmounts(unpaid.filter((instalment) => instalment.day <= day));
    return {
      day,
      cost: !Array.isArray(ahead) && (result || ahead.isExact) ? shifted(ahead, cost - base) : null,
      paid: paid - base + planned,
      isPaid: planned === 0n && day <= today,
    };
  });
}
