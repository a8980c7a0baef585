import type { Cycle } from '../schemas';
import { dayFromNumber, dayNumber, dayOfMonthOf, firstDayNumber, monthNumber, type Day } from '../values';

// A bill date is known by the number of its month: see `monthNumber`.

const HALF_A_MONTH = 15;

const billDayNumber = ({ billedOn }: Cycle, month: number): number =>
  Math.min(firstDayNumber(month) + dayOfMonthOf(billedOn), firstDayNumber(month + 1)) - 1;

export const billDateIn = (cycle: Cycle, month: number): Day => dayFromNumber(billDayNumber(cycle, month));

export interface NearestBillDate {
  month: number;
  daysAway: number;
}

/** The bill date nearest to a day. Of two that are as near, it is the earlier. */
function nearestBillDate(cycle: Cycle, day: Day): NearestBillDate {
  const number = dayNumber(day);
  const anchor = monthNumber(cycle.billedOn);
  const month = anchor + Math.floor((monthNumber(day) - anchor) / cycle.months) * cycle.months;
  const since = number - billDayNumber(cycle, month);
  const other = month + (since < 0 ? -cycle.months : cycle.months);
  const toOther = Math.abs(number - billDayNumber(cycle, other));
  const otherWins = since < 0 ? toOther <= -since : toOther < since;
  return otherWins ? { month: other, daysAway: toOther } : { month, daysAway: Math.abs(since) };
}

/** Whether two cycles give the same bill dates, though they may name different ones. */
const sameBillDates = (a: Cycle, b: Cycle): boolean =>
  a === b ||
  (a.months === b.months &&
    dayOfMonthOf(a.billedOn) === dayOfMonthOf(b.billedOn) &&
    (monthNumber(a.billedOn) - monthNumber(b.billedOn)) % a.months === 0);

/** A reading on the 2nd, with bills on the 28th, counts in the month before. */
function countedMonth({ billedOn }: Cycle, day: Day): number {
  const late = dayOfMonthOf(day) - dayOfMonthOf(billedOn);
  return monthNumber(day) + (late > HALF_A_MONTH ? 1 : late <= -HALF_A_MONTH ? -1 : 0);
}

export const billedMonths = (cycle: Cycle, from: Day, to: Day): number =>
  countedMonth(cycle, to) - countedMonth(cycle, from);

/** Where a reading stands among the bill dates. */
export interface BillPlace {
  cycle: Cycle;
  nearest: NearestBillDate;
  /** The bill that it goes on. If that is its nearest, it closes the bill until a nearer reading comes. */
  month: number;
  /** The bill date nearest to the reading that opened the bill. */
  openedMonth: number;
  /** Whether the reading before it is on the same bill. */
  continues: boolean;
}

/** Only the reading before matters: if any earlier one is as near to the same bill date, so is that one. */
export function placeReading(cycle: Cycle, previousDay: Day, day: Day, previousPlace?: BillPlace | null): BillPlace {
  const before = previousPlace && sameBillDates(previousPlace.cycle, cycle) ? previousPlace : null;
  const previous = before?.nearest ?? nearestBillDate(cycle, previousDay);
  const nearest = nearestBillDate(cycle, day);
  const isClosed = previous.month === nearest.month && previous.daysAway <= nearest.daysAway;
  const month = nearest.month + (isClosed ? cycle.months : 0);
  const continues = before !== null && (before.month === month || before.month !== previous.month);
  return { cycle, nearest, month, openedMonth: continues ? before.openedMonth : previous.month, continues };
}
