import { best, median, successive } from '../../csv/lists';
import { numberSenses, plainFigure } from '../../csv/numbers';
import { countSteps, type Sense } from '../../csv/settle-form';

/** One a row. Floats will do, since they only tell what a column is. */
export type Figures = readonly (number | null)[];

/** How a column's figures move in time. */
export interface Trend {
  rises: number;
  /** Without those at which a counter started again. */
  falls: number;
  level: number;
  /** The usual step as a share of the level: small for a counter, large for use. */
  pace: number;
  /** Stays the same for long and has few values, as a price does. */
  isStepwise: boolean;
  /** Climbs as a counter does, slips of the pen aside. */
  climbs: boolean;
  /** Drifts up and down by small steps, as a counter does that solar panels turn back. */
  drifts: boolean;
}

const FIGURE = /^([-−(]?)[^\d\s.,-]{0,3}\s?(-?)([.,]?\d[\d\s.,\u2024'’]*)(?:[^\d:/-]{1,8}3?)?$/;

export const knownFigures = (figures: Figures): number[] => figures.filter((figure) => figure !== null);

const fallsUnder = ({ values }: Sense<string>): number =>
  countSteps(values.filter((value) => value !== null).map(Number)).down;

/** The sign and digits of a cell, whatever currency or unit stands beside them. */
export function figureIn(cell: string): { sign: number; digits: string } {
  const [, before, after, digits = ''] = FIGURE.exec(plainFigure(cell)) ?? [];
  return { sign: before || after ? -1 : 1, digits: digits.trim() };
}

/** Reads a column loosely, with the decimal mark under which it reads most and falls least. */
export function figuresOf(cells: readonly string[]): Figures {
  const parts = cells.map(figureIn);
  const sense = best(
    numberSenses(parts.map(({ digits }) => digits)),
    (each) => each.values.filter(Boolean).length - fallsUnder(each) / cells.length,
  );
  return parts.map(({ sign }, row) => (sense?.values[row] ? sign * Number(sense.values[row]) : null));
}

export function trendOf(figures: Figures): Trend {
  const values = knownFigures(figures);
  // Rows made ahead often hold a formula's 0.
  while (values.at(-1) === 0) values.pop();
  const pairs = successive(values);
  const steps = pairs.map(([a, b]) => b - a).filter(Boolean);
  const ups = steps.filter((step) => step > 0);
  const usualRise = median(ups);
  const restarts = pairs.filter(([a, b]) => b >= 0 && b * 2 < a && a - b > usualRise * 10).length;
  const falls = steps.length - ups.length - Math.min(restarts, Math.ceil(ups.length / 10));
  const level = median(values);
  const usualStep = median(steps.map(Math.abs));
  const pace = level > 0 ? usualStep / level : Infinity;
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  return {
    rises: ups.length,
    falls,
    level,
    pace,
    isStepwise: steps.length * 2 < pairs.length && new Set(values).size <= 12,
    climbs: level > 0 && ups.length > 0 && (falls * 8 <= ups.length || (falls * 3 <= ups.length && pace < 0.15)),
    drifts: lowest > 0 && falls > 1 && pace < 0.05 && usualStep * 4 < highest - lowest,
  };
}
