import { bareValue } from './cell-text';
import { foldHeading, HEADINGS, NOTE_HEADING } from './headings';
import { looksLikeNumber } from './numbers';
import { cellAt, type CsvRow, type CsvTable } from './table';
import type { CsvQuestion } from './questions';
import { countSteps } from './settle-form';

/** The question about commas is not about one column, so its answer has a key of its own. */
export const WHOLE_FILE = -1;

const BEFORE_COMMA = /^\d[\d.\s'’]*$/;
/** A fraction, or the last group of `1,012.5`. */
const AFTER_COMMA = /^(?:\d{1,4}|\d{3}\.\d+)$/;
/** A column that only rises or only falls for this many steps is a counter, and not the decimals of its neighbour. */
const COUNTER_STEPS = 4;

/** A separator inside an unquoted cell, such as a decimal comma, moves every cell after it. */
export function overflows({ cells }: CsvRow, { header, delimiter }: CsvTable): boolean {
  if (cells.length <= header.length) return false;
  const headed = cells.slice(0, header.length);
  if (headed.some((cell) => /\s#/.test(cell))) return false;
  // Only a comma can split a figure, so what follows figures alone is a note without a heading.
  return delimiter === ',' || headed.some((cell) => /[^\d\s.,:/-]/.test(cell));
}

/** Whether a column has figures of its own, and not just the ends of its neighbour's. */
function holdsFigures(rows: readonly CsvRow[], column: number, heading: string, isRagged: boolean): boolean {
  if (NOTE_HEADING.test(foldHeading(heading))) return false;
  // Sums stand among words such as "cash" there.
  if (!isRagged && foldHeading(heading) === foldHeading(HEADINGS.paid)) return true;
  const cells = rows.map((row) => bareValue(cellAt(row, column))).filter(Boolean);
  const figures = cells.filter(looksLikeNumber);
  if (figures.length * 2 <= cells.length) return false;
  if ((heading !== '' && !isRagged) || figures.some((figure) => !AFTER_COMMA.test(figure))) return true;
  const { up, down } = countSteps(figures.map(Number));
  return Math.min(up, down) === 0 && Math.max(up, down) >= COUNTER_STEPS;
}

/** The columns before `end` at which a row has what may be the start of a split number. */
function splitsIn(row: CsvRow, end: number): number[] {
  return row.cells
    .slice(0, end)
    .flatMap((cell, column) =>
      BEFORE_COMMA.test(cell) && AFTER_COMMA.test(bareValue(cellAt(row, column + 1))) ? column : [],
    );
}

export interface SplitNumbers {
  question: Omit<CsvQuestion, 'answer'>;
  /** Each row in doubt with its number whole again, or none where more than one comma could be the number's. */
  joined: ReadonlyMap<CsvRow, CsvRow | null>;
}

/**
 * An unquoted `1012,5` still fits the header if the row leaves a later cell out.
 * It then pushes a figure into the first column after the values that has none of its own.
 */
export function findSplitNumbers(table: CsvTable, rows: readonly CsvRow[], lastValue: number): SplitNumbers | null {
  const { header, delimiter } = table;
  if (delimiter !== ',') return null;
  const isRagged = rows.some(({ cells }) => cells.length !== header.length);
  const overflowColumn = header.findIndex(
    (name, column) => column > lastValue && !holdsFigures(rows, column, name, isRagged),
  );
  const doubts = rows
    .filter((row) => !overflows(row, table) && looksLikeNumber(cellAt(row, overflowColumn)))
    .map((row) => ({ row, splits: splitsIn(row, overflowColumn) }))
    .filter(({ splits }) => splits.some((split) => split <= lastValue));
  const [first] = doubts;
  if (!first) return null;

  const numberAt = (row: CsvRow, split: number): string => `${cellAt(row, split)},${cellAt(row, split + 1)}`;
  const join = (row: CsvRow, split: number): CsvRow => ({
    line: row.line,
    cells: [...row.cells.slice(0, split), numberAt(row, split), ...row.cells.slice(split + 2)],
  });
  const split = first.splits[0] as number;
  const example = { line: first.row.line, cell: numberAt(first.row, split) };
  const unread = doubts.filter(({ splits }) => splits.length > 1).length;
  return {
    question: {
      kind: 'split-number',
      column: WHOLE_FILE,
      options: [
        { form: 'apart', example: { ...example, value: cellAt(first.row, split) }, unread: 0 },
        { form: 'joined', example: { ...example, value: example.cell }, unread },
      ],
    },
    joined: new Map(doubts.map(({ row, splits }) => [row, splits.length > 1 ? null : join(row, splits[0] as number)])),
  };
}
