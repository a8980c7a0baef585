import type { Cycle } from '../schemas';
import { dayFromNumber, dayNumber, dayOfMonthOf, firstDayNumber, monthNumber, type Day } from '../values';

// A bill date is known by the number of its month: see `monthNumber`.

const HALF_A_MONTH = 15;

const billDayNumber = ({ billedOn }: Cycle, month: number): number =>
  Math.min(firstDayNumber(month) + dayOfMonthOf(billedOn), firstDayNumber(month + 1)) - 1;

export const billDateIn = (cycle: Cycle, month: number): Day => dayFromNumber(billDayNumber(cycle, month));

export interface BillDate {
  month: number;
  /** Its `dayNumber`, and that of the last day to which it is the nearest. Of two that are as near, that is the earlier. */
  day: number;
  nearestUntil: number;
}

function billDateOf(cycle: Cycle, month: number): BillDate {
  const day = billDayNumber(cycle, month);
  return { month, day, nearestUntil: Math.floor((day + billDayNumber(cycle, month + cycle.months)) / 2) };
}

function nearestBillDate(cycle: Cycle, day: Day): BillDate {
  const anchor = monthNumber(cycle.billedOn);
  const cycles = Math.floor((monthNumber(day) - anchor) / cycle.months) - 1;
  let date = billDateOf(cycle, anchor + cycles * cycle.months);
  while (date.nearestUntil < dayNumber(day)) date = billDateOf(cycle, date.month + cycle.months);
  return date;
}

/** Whether two cycles give the same bill dates, though they may name different ones. */
const sameBillDates = (a: Cycle, b: Cycle): boolean =>
  a === b ||
  (a.months === b.months &&
    dayOfMonthOf(a.billedOn) === dayOfMonthOf(b.billedOn) &&
    (monthNumber(a.billedOn) - monthNumber(b.billedOn)) % a.months === 0);

/** A reading on the 2nd, with bills on the 28th, counts in the month before. */
function countedMonthOf({ billedOn }: Cycle, day: Day): number {
  const late = dayOfMonthOf(day) - dayOfMonthOf(billedOn);
  return monthNumber(day) + (late > HALF_A_MONTH ? 1 : late <= -HALF_A_MONTH ? -1 : 0);
}

/** Where a reading stands among the bill dates. */
export interface BillPlace {
  cycle: Cycle;
  nearest: BillDate;
  /** The bill that it goes on. If that is its nearest, it closes the bill until a nearer reading comes. */
  month: number;
  /** The bill date nearest to the reading that opened the bill. */
  openedMonth: number;
  /** The calendar month in which the reading counts, and how many of those the bill has so far. */
  countedMonth: number;
  months: number;
  /** Whether the reading before it is on the same bill. */
  continues: boolean;
}

/** Only the reading before matters: if any earlier one is as near to the same bill date, so is that one. */
export function placeReading(cycle: Cycle, previousDay: Day, day: Day, previousPlace?: BillPlace | null): BillPlace {
  const before = previousPlace && sameBillDates(previousPlace.cycle, cycle) ? previousPlace : null;
  const previous = before?.nearest ?? nearestBillDate(cycle, previousDay);
  const number = dayNumber(day);
  const nearest = number <= previous.nearestUntil ? previous : nearestBillDate(cycle, day);
  const isClosed = nearest === previous && nearest.day - dayNumber(previousDay) <= number - nearest.day;
  const month = nearest.month + (isClosed ? cycle.months : 0);
  const continues = before !== null && (before.month === month || before.month !== previous.month);
  const countedMonth = countedMonthOf(cycle, day);
  const months =
    (continues ? before.months : 0) + countedMonth - (before?.countedMonth ?? countedMonthOf(cycle, previousDay));
  const openedMonth = continues ? before.openedMonth : previous.month;
  return { cycle, nearest, month, openedMonth, countedMonth, months, continues };
}
