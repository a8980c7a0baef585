import type { CsvRow } from './parse-table';

/** Faults in the file first, then rows that are left out as a matter of course. */
export const SKIP_CAUSES = [
  'extra-cells',
  'bad-date',
  'future',
  'bad-number',
  'missing-zone',
  'too-many-digits',
  'bad-payment',
  'bad-event',
  'same-date',
  'already-there',
  'no-value',
  'filtered',
  'comment',
] as const;
export type SkipCause = (typeof SKIP_CAUSES)[number];

export interface SkippedRow {
  line: number;
  cause: SkipCause;
  /** The part of the row that is at fault. */
  text: string;
}

export const skip = ({ line, cells }: CsvRow, cause: SkipCause, text?: string): SkippedRow => ({
  line,
  cause,
  text: text || cells.filter(Boolean).join(' · '),
});
