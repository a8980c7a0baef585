import type { DateOrder } from './date-cell';
import type { DecimalMark } from './numbers';

/** `apart` and `joined` say whether `1012,5` in a comma-separated file is two cells or one. */
export type ColumnForm = DateOrder | DecimalMark | 'apart' | 'joined';

/** The form that the user chose for each question, by its `column`. */
export type CsvAnswers = Readonly<Record<number, ColumnForm>>;

export interface CsvOption {
  form: ColumnForm;
  /** A cell of the file, and the day or number that this form makes of it. */
  example: { line: number; cell: string; value: string };
  /** Rows that another option reads and this one would leave out. */
  unread: number;
}

export interface CsvQuestion {
  kind: 'date-order' | 'decimal-mark' | 'split-number';
  column: number;
  options: CsvOption[];
  answer: ColumnForm | null;
}
