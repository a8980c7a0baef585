import type { Entry, EntryStatus, Ledger } from '../ledger';
import { compareText, sum, type Fixed } from '../values';
import { overlap, spanDays, type Span } from './period';
import { sliceOf, totalOf } from './slice';
import type { Subject } from './subject';
import { indexRange, intervalsIn, spanOf, tracksOf, type Counting } from './track';

export interface MeterEntry {
  ledger: Ledger;
  entry: Entry;
}

/** What one reading adds to a figure. */
export interface Contribution extends MeterEntry {
  value: Fixed;
  /** How many of the interval's `ofDays` count in the figure. */
  days: number;
  ofDays: number;
}

export const newestEntryFirst = (a: MeterEntry, b: MeterEntry): number =>
  compareText(b.entry.reading.takenOn, a.entry.reading.takenOn);

/** The newest `limit` readings behind a figure, and how many there are. All of them add up to the figure exactly. */
export function readingsBehind(
  { sources }: Subject,
  span: Span,
  counting: Counting,
  limit: number,
): { count: number; newest: Contribution[] } {
  let count = 0;
  const candidates = sources.flatMap(({ ledger, track, columns }) => {
    const [first, after] = indexRange(track, span, counting);
    count += after - first;
    return track.intervals.slice(Math.max(first, after - limit), after).map((entry): Contribution => {
      const used = spanOf(entry);
      const counted = (counting === 'days' && overlap(used, span)) || used;
      const slice = sliceOf(track, counted, 'days');
      const value = slice ? sum(columns.map(({ column }) => totalOf(slice, column))) : 0n;
      return { ledger, entry, value, days: spanDays(counted), ofDays: spanDays(used) };
    });
  });
  return { count, newest: candidates.sort(newestEntryFirst).slice(0, limit) };
}

export interface LeftOut extends MeterEntry {
  status: Exclude<EntryStatus, 'baseline' | 'priced'>;
}

/** Readings of the span that a figure leaves out: those under review, duplicates, and for cost those with no tariff. */
export function readingsLeftOut({ sources, quantity }: Subject, span: Span, counting: Counting): LeftOut[] {
  return sources.flatMap(({ ledger }) => {
    const { unsound, unpriced } = tracksOf(ledger);
    return [
      ...unsound.filter(({ reading }) => reading.takenOn >= span.from && reading.takenOn < span.to),
      ...(quantity ? [] : intervalsIn(unpriced, span, counting)),
    ].map((entry) => ({ ledger, entry, status: entry.status as LeftOut['status'] }));
  });
}
