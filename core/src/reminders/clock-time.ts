import { LAST_DAY_OF_MONTH, type Reminder } from '../schemas';
import { localNoon, type Day } from '../values';

/** A time on the wall clock, `hh:mm`. */
export type ClockTime = string;

export type MonthlyRule = Pick<Reminder, 'dayOfMonth' | 'time'>;

export const splitClockTime = (time: ClockTime): { hour: number; minute: number } => ({
  hour: Number(time.slice(0, 2)),
  minute: Number(time.slice(3)),
});

export const localClockTime = (moment: Date): ClockTime => moment.toTimeString().slice(0, 5);

/** The moment at which the device's clock shows this time. One that a clock change skips moves on by the gap. */
export function localMoment(day: Day, time: ClockTime): Date {
  const { hour, minute } = splitClockTime(time);
  const moment = localNoon(day);
  moment.setHours(hour, minute);
  return moment;
}

/** The first time after `after` at which a monthly rule fires, by the device's clock. Both are epoch milliseconds. */
export function nextMonthlyTime({ dayOfMonth, time }: MonthlyRule, after: number): number {
  const start = new Date(after);
  const { hour, minute } = splitClockTime(time);
  // Day 0 of a month is the last day of the one before.
  const [monthsAhead, day] = dayOfMonth === LAST_DAY_OF_MONTH ? [1, 0] : [0, dayOfMonth];
  const inMonth = (offset: number): number =>
    new Date(start.getFullYear(), start.getMonth() + monthsAhead + offset, day, hour, minute).getTime();
  return inMonth(0) > after ? inMonth(0) : inMonth(1);
}
