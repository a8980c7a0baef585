import { foldForSearch } from '../values';

/** The headings that an export writes and an import knows again. They are a file format, so never translated. */
export const HEADINGS = {
  date: 'Date',
  meter: 'Meter',
  reading: 'Reading',
  amount: 'Amount',
  paid: 'Paid',
  paidOn: 'Paid on',
  paidAmount: 'Paid amount',
  rolloverDigits: 'Rollover digits',
  oldFinal: 'Old meter final',
  newStart: 'New meter start',
  oldSerial: 'Old meter serial',
  oldCapacity: 'Old meter digits',
  reset: 'Counter reset',
  kind: 'Kind of meter',
  utility: 'Utility',
  exportZones: 'Feed-in zones',
  multiplier: 'Multiplier',
  oldMultiplier: 'Old meter multiplier',
  added: 'Added',
} as const;

/** In the Paid column: paid in full, whatever the amount comes to. */
export const SETTLED = 'settled';

/** Tests a folded heading. */
export const NOTE_HEADING = /\b(notes?|comments?|remarks?|memo|description|notiz(en)?|kommentar|bemerkung(en)?)\b/;

/** The words of a heading, whatever its case, accents and punctuation: `paidOn` and `PAID_ON` are `paid on`. */
export const foldHeading = (text: string): string =>
  foldForSearch(text.replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/[\s!-/:-@[-`{-~]+/g, ' ')
    .trim();

/** The first column with one of these headings, or −1. */
export function columnHeaded(header: readonly string[], ...headings: string[]): number {
  const wanted = headings.map(foldHeading);
  return header.findIndex((name) => wanted.includes(foldHeading(name)));
}
