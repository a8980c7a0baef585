import type { CsvRow, RowPlace } from './table';

/** Faults in the file first, then rows that are left out as a matter of course. */
export const SKIP_CAUSES = [
  'garbled',
  'extra-cells',
  'bad-date',
  'future',
  'bad-number',
  'missing-zone',
  'too-many-digits',
  'bad-payment',
  'bad-event',
  'worked-out',
  'unfinished',
  'same-date',
  'already-there',
  'no-value',
  'filtered',
  'comment',
] as const;
export type SkipCause = (typeof SKIP_CAUSES)[number];

export interface SkippedRow extends RowPlace {
  cause: SkipCause;
  /** The part of the row that is at fault. */
  text: string;
}

export const skip = ({ cells, ...place }: CsvRow, cause: SkipCause, text?: string): SkippedRow => ({
  ...place,
  cause,
  text: text || cells.filter(Boolean).join(' · '),
});
