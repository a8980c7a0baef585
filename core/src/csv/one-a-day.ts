import { compareText } from '../values';
import type { DatedRow } from './dated-rows';
import { grouped, successive } from './lists';
import { countSteps } from './settle-form';
import { skip, type SkippedRow } from './skipped-rows';

/** A new meter that starts higher leaps by many times the use on both sides of it. */
const LEAP_FACTOR = 10;

export const totalOf = ({ reading }: DatedRow): number =>
  reading.values.reduce((total, value) => total + Number(value), 0);

/** Oldest first. Rows of one day go by their times, or else by the direction in which the file runs. */
export function inTimeOrder<Row extends Pick<DatedRow, 'seconds'>>(
  rows: readonly Row[],
  dayOf: (row: Row) => string,
): Row[] {
  const { up, down } = countSteps(rows.map(dayOf));
  return (down > up ? [...rows].reverse() : [...rows]).sort(
    (a, b) => compareText(dayOf(a), dayOf(b)) || (a.seconds == null || b.seconds == null ? 0 : a.seconds - b.seconds),
  );
}

/** Whether the day before leads up to `old`, and the day after goes on from `fresh`. */
function isReplacement(old: number, fresh: number, before: readonly number[], after: readonly number[]): boolean {
  if (before.some((value) => value > old) || after.some((value) => value < fresh)) return false;
  const [previous, next] = [before.at(-1), after[0]];
  if (fresh * 2 < old) {
    return (
      (previous ?? next) !== undefined && before.every((value) => value > fresh) && after.every((value) => value < old)
    );
  }
  if (previous === undefined || next === undefined) return false;
  return fresh > old * 2 && fresh - old > (old - previous + next - fresh) * LEAP_FACTOR;
}

/** The old meter's last row and the new one's first, where a day has both. */
function replacementIn(day: DatedRow[], before: DatedRow[] = [], after: DatedRow[] = []): DatedRow[] {
  const pairs = [...successive(day), ...(day.length === 2 ? successive([...day].reverse()) : [])];
  const [earlier, later] = [before.map(totalOf), after.map(totalOf)];
  const rest = (fresh: DatedRow): number[] => (day.length > 2 ? day.slice(day.indexOf(fresh) + 1).map(totalOf) : []);
  const isLeap = ([a, b]: [DatedRow, DatedRow]): boolean => totalOf(a) > totalOf(b) * 2 || totalOf(b) > totalOf(a) * 2;
  const [leap, opposite] = pairs.filter(isLeap);
  return (
    [leap, opposite].find(
      (pair) => pair && isReplacement(totalOf(pair[0]), totalOf(pair[1]), earlier, [...rest(pair[1]), ...later]),
    ) ?? []
  );
}

/** Keeps each day's later row, oldest first. Two rows of a day that show a change of meter become one replacement. */
export function oneADay(
  rows: readonly DatedRow[],
  { findsReplacements = true } = {},
): { rows: DatedRow[]; skipped: SkippedRow[] } {
  const dayOf = ({ reading }: DatedRow): string => reading.takenOn;
  const days = grouped(inTimeOrder(rows, dayOf), dayOf);
  const skipped: SkippedRow[] = [];
  const kept = days.map((day, index): DatedRow => {
    if (day.length === 1) return day[0];
    const [old, fresh] = findsReplacements ? replacementIn(day, days[index - 1], days[index + 1]) : [];
    const last = day.filter((row) => row !== old).at(-1) as DatedRow;
    for (const other of day) if (![old, fresh, last].includes(other)) skipped.push(skip(other.row, 'same-date'));
    if (!old || !fresh || last.reading.event) return last;
    const replacement = { oldFinal: old.reading.values, newStart: fresh.reading.values };
    return { ...last, reading: { ...last.reading, event: { rollover: false, rolloverDigits: null, replacement } } };
  });
  return { rows: kept, skipped };
}
