import { bareValue, labelKey, restoreDefused } from '../../csv/cell-text';
import { isDateOrMonth, isYear } from '../../csv/date-column';
import { foldHeading, NOTE_HEADING } from '../../csv/headings';
import { best, distinct, grouped, mostly } from '../../csv/lists';
import { looksLikeNumber } from '../../csv/numbers';
import { cellAt, isComment, type CsvRow, type CsvTable } from '../../csv/table';
import { unitIn } from '../../values';
import { MONTH, TIME } from '../time-words';
import type { Moment } from './date-columns';
import { METER, MONEY, NUMBERING, READING } from './heading-words';
import { FEED_IN, utilityNamed } from './meter-words';
import { figuresOf, knownFigures, type Figures } from './trend';
import { stepsOf } from './worked-out';

/** The rows of one meter or zone. */
export interface RowGroup {
  table: CsvTable;
  /** What tells them from the other rows. Blank where the table is not split. */
  label: string;
}

interface Moves {
  rises: number;
  falls: number;
  /** How far the figures went, up and down together. */
  distance: number;
}

interface Disorder {
  groups: number;
  /** Rows whose moment another row of their group has too. */
  repeats: number;
  moves: Map<number, Moves>;
}

const MOST_METERS = 50;
const MOST_LABEL_COLUMNS = 3;

const keyOf = (row: CsvRow, columns: readonly number[]): string =>
  columns.map((column) => labelKey(cellAt(row, column))).join('\n');

/** Whether a column has one of a few names in nearly every row, and whether it says outright that they are meters. */
function labelKind(heading: string, cells: readonly string[]): 'meters' | 'perhaps' | null {
  const values = distinct(cells.filter(Boolean).map(labelKey));
  if (values.length < 2 || values.length > MOST_METERS || !mostly(cells, Boolean, 0.9)) return null;
  if (mostly(values, (value) => isDateOrMonth(value) || isYear(value) || /\d:\d\d/.test(value))) return null;
  if (NOTE_HEADING.test(foldHeading(heading)) || MONEY.isIn(heading) || MONTH.isIn(heading)) return null;
  if (!mostly(values, looksLikeNumber)) {
    const namesMeters = values.some(FEED_IN.isIn) || values.every((value) => utilityNamed(value) ?? unitIn(value));
    return namesMeters || (METER.isIn(heading) && !READING.isIn(heading)) ? 'meters' : 'perhaps';
  }
  const isNumbering = values.length * 2 <= cells.length && values.every((value) => /^\d+$/.test(value));
  if (!isNumbering || TIME.isIn(heading) || READING.isIn(heading)) return null;
  if (METER.isIn(heading) && NUMBERING.isIn(heading)) return 'meters';
  return METER.isIn(heading) || NUMBERING.isIn(heading) || values.length <= 8 ? 'perhaps' : null;
}

/** How the rows behave when each set of labels is taken as one meter. */
function disorderOf(
  moments: readonly Moment[],
  measured: readonly { index: number; figures: Figures }[],
  labels: readonly number[],
): Disorder {
  const groups = grouped([...moments.keys()], (at) => keyOf((moments[at] as Moment).row, labels));
  const times = groups.flatMap((group) => distinct(group.map((at) => `${moments[at]?.day} ${moments[at]?.seconds}`)));
  const movesOf = (figures: Figures): Moves => {
    const steps = groups.flatMap((group) => knownFigures(stepsOf(group.map((at) => figures[at] ?? null))));
    return {
      rises: steps.filter((step) => step > 0).length,
      falls: steps.filter((step) => step < 0).length,
      distance: steps.reduce((distance, step) => distance + Math.abs(step), 0),
    };
  };
  const others = measured.filter(({ index }) => !labels.includes(index));
  return {
    groups: groups.length,
    repeats: moments.length - times.length,
    moves: new Map(others.map(({ index, figures }) => [index, movesOf(figures)])),
  };
}

/**
 * The columns that tell meters apart. Mixed meters show as moments that occur twice, or as a column that keeps falling
 * and no longer does once its rows are sorted by meter.
 */
export function findLabelColumns({ header }: CsvTable, moments: readonly Moment[], dateColumn: number): number[] {
  const columns = header
    .map((heading, index) => ({ index, heading, cells: moments.map(({ row }) => cellAt(row, index)) }))
    .filter(({ index }) => index !== dateColumn)
    .map((column) => ({ ...column, kind: labelKind(column.heading, column.cells) }));
  const candidates = columns.filter(({ kind }) => kind !== null);
  if (candidates.length === 0) return [];
  const measured = columns
    .filter(({ cells }) => mostly(cells, looksLikeNumber))
    .map(({ index, cells }) => ({ index, figures: figuresOf(cells) }));

  const labels: number[] = [];
  while (labels.length < MOST_LABEL_COLUMNS) {
    const before = disorderOf(moments, measured, labels);
    const gains = candidates.flatMap(({ index, kind }) => {
      const after = disorderOf(moments, measured, [...labels, index]);
      const moves = [...after.moves].map(([column, now]) => ({ was: before.moves.get(column) ?? now, now }));
      if (after.groups === before.groups || after.groups > MOST_METERS || moves.length === 0) return [];
      const endsRepeats = before.repeats >= Math.max(2, moments.length / 6) && after.repeats * 10 <= before.repeats;
      // Estimates that run a little ahead of true readings cause falls too, but no long way up and down.
      const endsFalls = moves.some(
        ({ was, now }) =>
          was.falls > 1 &&
          now.rises > now.falls * 8 &&
          now.rises * 5 > moments.length &&
          was.distance > now.distance * 2,
      );
      const helps = after.repeats < before.repeats || moves.some(({ was, now }) => now.falls < was.falls);
      const gain = before.repeats - after.repeats + Number(endsFalls) + Number(kind === 'meters') / 2;
      return endsRepeats || endsFalls || (kind === 'meters' && helps) ? { index, gain } : [];
    });
    const chosen = best(gains, ({ gain }) => gain);
    if (!chosen) break;
    labels.push(chosen.index);
  }
  return labels.sort((a, b) => a - b);
}

export function splitByLabels(table: CsvTable, columns: readonly number[]): RowGroup[] {
  if (columns.length === 0) return [{ table, label: '' }];
  const textOf = (cell: string): string => (cell.startsWith('="') ? bareValue(cell) : restoreDefused(cell));
  const titles = [...table.titles, ...table.rows.filter(isComment)];
  const written = table.rows.filter((row) => !isComment(row));
  return grouped(written, (row) => keyOf(row, columns)).map((rows) => ({
    table: { ...table, titles, rows },
    label: columns
      .map((column) => textOf(cellAt(rows[0], column)))
      .join(' ')
      .trim(),
  }));
}
