import type { Day } from '../values';
import { parseDateColumn } from './date-column';
import { dateSenses, monthSenses } from './dates';
import { numberSenses } from './numbers';
import { cellAt, type CsvRow } from './table';
import type { ColumnForm, CsvAnswers, CsvOption, CsvQuestion } from './questions';
import type { Sense } from './settle-form';

/** One value a row, or none where the cell is blank or does not fit the column's form. */
type ColumnValues = readonly (string | null)[];

/** Reads whole columns, each in one form, and gathers a question for each that has more than one. */
export class ColumnReader {
  readonly questions: CsvQuestion[] = [];

  constructor(
    readonly rows: readonly CsvRow[],
    private readonly answers: CsvAnswers = {},
    private readonly today?: Day,
  ) {}

  cells(column: number): string[] {
    return this.rows.map((row) => cellAt(row, column));
  }

  numbers(column: number, unit?: string, cells = this.cells(column)): ColumnValues {
    return this.settle('decimal-mark', column, numberSenses(cells, unit));
  }

  dates(column: number, cells = parseDateColumn(this.cells(column))): ColumnValues {
    return 'months' in cells
      ? this.settle('day-of-month', column, monthSenses(cells.months))
      : this.settle('date-order', column, dateSenses(cells.dates, this.today));
  }

  private settle(kind: CsvQuestion['kind'], column: number, senses: Sense<ColumnForm>[]): ColumnValues {
    const answer = this.answers[column] ?? this.answers[kind];
    const chosen = senses.length === 1 ? senses[0] : senses.find(({ form }) => form === answer);
    if (senses.length > 1 && !this.questions.some((question) => question.column === column)) {
      const options = senses.map((sense) => this.optionOf(column, sense, senses));
      this.questions.push({ kind, column, options, answer: chosen?.form ?? null });
    }
    return chosen?.values ?? [];
  }

  private optionOf(column: number, { form, values }: Sense<ColumnForm>, senses: Sense<ColumnForm>[]): CsvOption {
    const readings = (index: number): (string | null | undefined)[] => senses.map((sense) => sense.values[index]);
    const tellsApart = (index: number): boolean => new Set(readings(index)).size === senses.length;
    const [index = 0] = [
      values.findIndex((_, row) => tellsApart(row) && !readings(row).includes(null)),
      values.findIndex((value, row) => value !== null && new Set(readings(row)).size > 1),
      values.findIndex((value) => value !== null),
    ].filter((found) => found >= 0);
    const row = this.rows[index] as CsvRow;
    return {
      form,
      example: { line: row.line, cell: cellAt(row, column), value: values[index] ?? '' },
      unread: values.filter((value, other) => value === null && readings(other).some(Boolean)).length,
    };
  }
}
