import { labelKey } from './cell-text';
import { cellAt, isComment, type CsvRow, type CsvTable } from './table';
import type { CsvAnswers, CsvQuestion } from './questions';
import { skip, type SkippedRow } from './skipped-rows';
import { findSplitNumbers, overflows, WHOLE_FILE } from './split-numbers';

export interface CsvFilter {
  column: number;
  value: string;
}

export interface RowChoice {
  /** Columns count from 0. */
  zoneColumns: readonly number[];
  /** Keeps only the rows in which a column has this value. */
  filter?: CsvFilter | null;
  answers?: CsvAnswers;
}

interface ChosenRows {
  rows: CsvRow[];
  skipped: SkippedRow[];
  questions: CsvQuestion[];
}

function filterTest({ column, value }: CsvFilter): (row: CsvRow) => boolean {
  const key = labelKey(value);
  return (row) => labelKey(cellAt(row, column)) === key;
}

/** The rows that may hold the meter's readings, each with its cells under their own headings. */
export function chooseRows(table: CsvTable, { zoneColumns, filter, answers }: RowChoice): ChosenRows {
  const skipped = [...table.titles, ...table.rows.filter(isComment)].map((row) => skip(row, 'comment'));
  const written = table.rows.filter((row) => !isComment(row));
  const split = findSplitNumbers(table, written, Math.max(...zoneColumns));
  const given = answers?.[WHOLE_FILE] ?? answers?.['split-number'];
  const answer = split?.question.options.find(({ form }) => form === given)?.form ?? null;
  const isWanted = filter && filterTest(filter);

  const rows: CsvRow[] = [];
  for (const asWritten of written) {
    const row = answer === 'joined' && split?.joined.has(asWritten) ? split.joined.get(asWritten) : asWritten;
    if (!row || overflows(row, table)) skipped.push(skip(asWritten, 'extra-cells'));
    else if (isWanted && !isWanted(row)) skipped.push(skip(row, 'filtered'));
    else rows.push(row);
  }
  return { rows, skipped, questions: split ? [{ ...split.question, answer }] : [] };
}
