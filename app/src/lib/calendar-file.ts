import { nextMonthlyTime, splitClockTime, type MonthlyRule } from '@meters/core';
import type { EventAttributes } from 'ics';

export interface CalendarEntry {
  /** A calendar that has the entry already replaces it. */
  id: string;
  title: string;
  body: string;
  /** Every month, or at one moment in ISO form. */
  when: MonthlyRule | string;
}

type Timing = Pick<EventAttributes, 'start' | 'startOutputType' | 'recurrenceRule'>;

function timingOf(when: CalendarEntry['when'], now: number): Timing {
  if (typeof when === 'string') return { start: Date.parse(when) };
  const first = new Date(nextMonthlyTime(when, now));
  const { hour, minute } = splitClockTime(when.time);
  return {
    start: [first.getFullYear(), first.getMonth() + 1, first.getDate(), hour, minute],
    // A time with no zone stays at its hour when the clocks change.
    startOutputType: 'local',
    // The last day is -1 here too.
    recurrenceRule: `FREQ=MONTHLY;BYMONTHDAY=${when.dayOfMonth}`,
  };
}

/** The library escapes line feeds, but would let a lone carriage return end the line. */
const withLineFeeds = (text: string): string => text.replace(/\r\n?/g, '\n');

function eventOf({ id, title, body, when }: CalendarEntry, now: number): EventAttributes {
  return {
    ...timingOf(when, now),
    duration: { minutes: 15 },
    uid: `${id}@household-meter-reading`,
    // A calendar takes the version with the higher number.
    sequence: Math.floor(now / 60_000),
    productId: 'household-meter-reading',
    title: withLineFeeds(title),
    description: withLineFeeds(body),
    transp: 'TRANSPARENT',
    // The library cannot write a lead time of zero.
    alarms: [{ action: 'display', description: withLineFeeds(title), trigger: { minutes: 1, before: true } }],
  };
}

/** The text of an iCalendar file with these entries, each with its alarm. */
export async function calendarFile(entries: readonly CalendarEntry[], now: number): Promise<string> {
  const { createEvents } = await import('ics');
  const { error, value } = createEvents(entries.map((entry) => eventOf(entry, now)));
  if (!value) throw error;
  return value;
}
