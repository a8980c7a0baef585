import Papa from 'papaparse';
import type { Ledger } from '../ledger';
import { hasFigure, listPayments, noteOf, receiptsOf, type PhotosByHolder, type Share } from '../payments';
import { toMoney, type Fixed } from '../values';
import { defuseFormulas } from './cell-text';
import { BYTE_ORDER_MARK, DELIMITERS, distinctName, type ExportSettings } from './export-format';
import { writeNumber } from './numbers';

/** A file format, so never translated. */
const HEADINGS = ['Payment', 'Paid on', 'Meter', 'For', 'Reading date', 'Paid amount', 'Currency', 'Receipts', 'Note'];

function purposeOf({ entry, row, paid }: Share): string {
  if (row.readingId) return entry ? 'reading' : 'deleted reading';
  return paid < 0n ? 'refund' : 'advance';
}

/** One row a share, oldest first, so that the amounts add up to what was paid. Shares of one payment have one number. */
export function writePaymentsCsv(ledgers: readonly Ledger[], photos: PhotosByHolder, settings: ExportSettings): string {
  const { decimalMark, currency } = settings;
  const money = (value: Fixed): string => writeNumber(toMoney(value), decimalMark);
  const names = new Map(ledgers.map((ledger) => [ledger, defuseFormulas(distinctName(ledgers, ledger))]));
  const rows = listPayments(ledgers)
    .reverse()
    .flatMap((payment, index) => {
      const [receipts, note] = [receiptsOf(photos, payment).length, defuseFormulas(noteOf(payment))];
      return payment.parts.map((share) => [
        index + 1,
        payment.day,
        names.get(share.ledger),
        purposeOf(share),
        share.entry?.reading.takenOn,
        hasFigure(share) ? money(share.paid) : '',
        currency,
        receipts,
        note,
      ]);
    });
  return `${BYTE_ORDER_MARK}${Papa.unparse([HEADINGS, ...rows], { delimiter: DELIMITERS[decimalMark] })}\r\n`;
}
