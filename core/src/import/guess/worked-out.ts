import { distinct, mostly, successive } from '../../csv/lists';
import { daysBetween, yearOf } from '../../values';
import type { Moment } from './date-columns';
import type { Figures } from './trend';

const isClose = ([a, b]: [number, number]): boolean => Math.abs(a - b) < 0.011;

/** The rows in which both have a figure. */
const paired = (a: Figures, b: Figures): [number, number][] =>
  a.flatMap((value, row): [number, number][] => (value === null || b[row] == null ? [] : [[value, b[row]]]));

function agree(a: Figures, b: Figures, fewest: number): boolean {
  const pairs = paired(a, b);
  return pairs.length >= fewest && mostly(pairs, isClose, pairs.length > 20 ? 0.9 : 0.7);
}

/** Each figure less the one before it. */
export function stepsOf(figures: Figures): Figures {
  let last: number | null = null;
  return figures.map((figure) => {
    const step = figure === null || last === null ? null : figure - last;
    last = figure ?? last;
    return step;
  });
}

/** How closely one list follows the other along a rising line, up to 1. Too few different figures show nothing. */
export function correlation(a: Figures, b: Figures): number {
  const pairs = paired(a, b);
  if (distinct(pairs.map(([x]) => x.toFixed(3))).length < 4) return 0;
  const mean = (of: (pair: [number, number]) => number): number =>
    pairs.reduce((total, pair) => total + of(pair), 0) / pairs.length;
  const [meanX, meanY] = [mean(([x]) => x), mean(([, y]) => y)];
  const spread = Math.sqrt(mean(([x]) => (x - meanX) ** 2) * mean(([, y]) => (y - meanY) ** 2));
  return spread === 0 ? 0 : mean(([x, y]) => (x - meanX) * (y - meanY)) / spread;
}

/** Whether figures only count the rows, the days or the years. */
export function countsRowsOrTime(figures: Figures, moments: readonly Moment[]): boolean {
  const steps = stepsOf(figures).map((step) => step && Math.abs(step));
  const between = (gap: (a: Moment, b: Moment) => number): Figures => [
    null,
    ...successive(moments).map(([a, b]) => Math.abs(gap(a, b)) || null),
  ];
  const years = moments.map(({ day }) => yearOf(day));
  return (
    agree(
      steps,
      between((a, b) => b.row.line - a.row.line),
      1,
    ) ||
    agree(
      steps,
      between((a, b) => daysBetween(a.day, b.day)),
      2,
    ) ||
    agree(figures, years, 1)
  );
}

/** Whether figures repeat a counter's from the row before, as a column of previous readings does. */
export const repeatsPrevious = (figures: Figures, counter: Figures): boolean =>
  agree(figures.slice(1), counter, 1) && !agree(figures, counter, 1);

/** Whether figures are a counter's use, or a price times it, in the row where the use ends or starts. */
export function followsUse(figures: Figures, counter: Figures): boolean {
  const steps = stepsOf(counter);
  return [steps, steps.slice(1)].some((use) => agree(figures, use, 2) || correlation(use, figures) > 0.9999);
}

export const isSumOf = (figures: Figures, parts: readonly Figures[]): boolean =>
  agree(
    figures,
    figures.map((_, row) => parts.reduce((total, part) => total + (part[row] ?? 0), 0) || null),
    1,
  );
