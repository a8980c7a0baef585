import type { DateOrder } from './date-cell';
import type { DecimalMark } from './numbers';

/** The day on which a month with no day was read. */
export type DayOfMonth = 'first' | 'last';

/** `apart` and `joined` say whether `1012,5` in a comma-separated file is two cells or one. */
export type ColumnForm = DateOrder | DecimalMark | DayOfMonth | 'apart' | 'joined';

/** The form that the user chose for each question, by its `column`, or for all of one `kind`. */
export type CsvAnswers = Readonly<Partial<Record<number | CsvQuestion['kind'], ColumnForm>>>;

export interface CsvOption {
  form: ColumnForm;
  /** A cell of the file, and the day or number that this form makes of it. */
  example: { line: number; cell: string; value: string };
  /** Rows that another option reads and this one would leave out. */
  unread: number;
}

export interface CsvQuestion {
  kind: 'date-order' | 'day-of-month' | 'decimal-mark' | 'split-number';
  column: number;
  options: CsvOption[];
  answer: ColumnForm | null;
}
