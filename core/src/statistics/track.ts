import { endOf, type Entry, type Ledger } from '../ledger';
import type { Reading } from '../schemas';
import { addDays, EARLIEST_DAY, firstDayOf, firstIndexWhere, monthOf, onceEach, type Fixed } from '../values';
import { monthPeriod, spanDays, type Span } from './period';

/** Spread over the days used, or all on the date of the reading. */
export type Counting = 'days' | 'reading';

/** An entry that has use, and so a reading before it. */
export interface Interval extends Entry {
  previous: Reading;
  consumption: readonly Fixed[];
}

/** Some of a meter's intervals, oldest first. */
export interface Track {
  intervals: readonly Interval[];
  /** The days for which the track has data, under each way of counting. */
  cover: Record<Counting, Span> | null;
  /** Each interval starts where the one before it ends. */
  unbroken: boolean;
  /** Running totals by column, built on first use. */
  running: WeakMap<object, Fixed[]>;
}

export interface Tracks {
  measured: Track;
  priced: Track;
  unpriced: Track;
  /** The measured intervals, less any that starts or ends on a mistyped year. */
  dated: Track;
  /** Under review or duplicate, so in no figure. */
  unsound: readonly Entry[];
}

/** An interval of this many days stands for a month's bill, on whichever day it was read. */
export const MONTHLY_DAYS = 25;

/** A reading dated outside these counts in sums, but no year is listed for it and nothing is concluded from it. */
export const BELIEVABLE_DAYS: Span = { from: EARLIEST_DAY, to: '2100-01-01' };

export const spanOf = (interval: Interval): Span => ({ from: interval.previous.takenOn, to: endOf(interval) });

function coverOf(first: Interval, last: Interval): Record<Counting, Span> {
  const edge = (interval: Interval, side: keyof Span): string => {
    const { takenOn } = interval.reading;
    return spanDays(spanOf(interval)) >= MONTHLY_DAYS ? monthPeriod(monthOf(takenOn))[side] : addDays(takenOn, 1);
  };
  return {
    days: { from: first.previous.takenOn, to: endOf(last) },
    reading: { from: edge(first, 'from'), to: last.cycleEnd ? firstDayOf(monthOf(last.cycleEnd)) : edge(last, 'to') },
  };
}

function trackOf(intervals: readonly Interval[], unbroken: boolean): Track {
  const first = intervals[0];
  const last = intervals[intervals.length - 1];
  return { intervals, cover: first && last ? coverOf(first, last) : null, unbroken, running: new WeakMap() };
}

function pick({ intervals }: Track, status: Entry['status']): Track {
  const picked = intervals.filter((interval) => interval.status === status);
  const unbroken = picked.every(
    ({ previous }, index) => index === 0 || previous.takenOn === endOf(picked[index - 1] as Interval),
  );
  return trackOf(picked, unbroken);
}

function buildTracks(entries: readonly Entry[]): Tracks {
  const intervals: Interval[] = [];
  const unsound: Entry[] = [];
  let allPriced = true;
  for (let index = 0; index < entries.length; index++) {
    const entry = entries[index] as Entry;
    if (entry.consumption === null) unsound.push(entry);
    else if (entry.previous !== null) {
      intervals.push(entry as Interval);
      if (entry.amount === null) allPriced = false;
    }
  }
  const measured = trackOf(intervals, true);
  const believable = intervals.slice(
    firstIndexWhere(intervals, ({ previous }) => previous.takenOn >= BELIEVABLE_DAYS.from),
    firstIndexWhere(intervals, ({ reading }) => reading.takenOn >= BELIEVABLE_DAYS.to),
  );
  const dated = believable.length === intervals.length ? measured : trackOf(believable, true);
  if (allPriced) return { measured, priced: measured, unpriced: trackOf([], true), dated, unsound };
  return { measured, priced: pick(measured, 'priced'), unpriced: pick(measured, 'no-tariff'), dated, unsound };
}

const tracksOfEntries = onceEach(buildTracks);

/** Entries never change, so a payment, or an edit to another meter, leaves a meter's totals in place. */
export const tracksOf = ({ entries }: Ledger): Tracks => tracksOfEntries(entries);

/** Where the intervals that count in a span start and end, the end not included. */
export function indexRange({ intervals }: Track, { from, to }: Span, counting: Counting): [number, number] {
  if (counting === 'reading') {
    return [
      firstIndexWhere(intervals, ({ reading }) => reading.takenOn >= from),
      firstIndexWhere(intervals, ({ reading }) => reading.takenOn >= to),
    ];
  }
  return [
    firstIndexWhere(intervals, (interval) => endOf(interval) > from),
    firstIndexWhere(intervals, ({ previous }) => previous.takenOn >= to),
  ];
}

export const intervalsIn = (track: Track, span: Span, counting: Counting): Interval[] =>
  track.intervals.slice(...indexRange(track, span, counting));
