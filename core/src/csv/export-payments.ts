import Papa from 'papaparse';
import type { Ledger } from '../ledger';
import { hasFigure, listPayments, noteOf, receiptsOf, type PhotosByHolder, type Share } from '../payments';
import { isSupplierLedger, supplierOfShare } from '../suppliers';
import { toMoney, type Fixed } from '../values';
import { defuseFormulas } from './cell-text';
import { BYTE_ORDER_MARK, DELIMITERS, distinctName, type ExportSettings } from './export-format';
import { writeNumber } from './numbers';

/** A file format, so never translated. */
const HEADINGS = ['Payment', 'Paid on', 'Meter', 'For', 'Reading date', 'Paid amount', 'Currency', 'Receipts', 'Note'];
const SUPPLIER_HEADINGS = ['Supplier', 'Customer number', 'Instalment month', 'Settles year to'];

function purposeOf({ entry, row, paid }: Share): string {
  if (row.readingId) return entry ? 'reading' : 'deleted reading';
  if (paid < 0n) return 'refund';
  return row.instalment ? 'instalment' : row.settles ? 'settlement' : 'advance';
}

function supplierCells(share: Share): (string | null)[] {
  const { name = '', customerNumber } = supplierOfShare(share) ?? {};
  return [defuseFormulas(name), defuseFormulas(customerNumber ?? ''), share.row.instalment, share.row.settles];
}

/** One row a share, oldest first, so that the amounts add up to what was paid. Shares of one payment have one number. */
export function writePaymentsCsv(ledgers: readonly Ledger[], photos: PhotosByHolder, settings: ExportSettings): string {
  const { decimalMark, currency } = settings;
  const money = (value: Fixed): string => writeNumber(toMoney(value), decimalMark);
  const meters = ledgers.filter((ledger) => !isSupplierLedger(ledger));
  const hasSuppliers = meters.length < ledgers.length;
  const names = new Map(meters.map((ledger) => [ledger, defuseFormulas(distinctName(meters, ledger))]));
  const rows = listPayments(ledgers)
    .reverse()
    .flatMap((payment, index) => {
      const [receipts, note] = [receiptsOf(photos, payment).length, defuseFormulas(noteOf(payment))];
      return payment.parts.map((share) => [
        index + 1,
        share.row.paidOn,
        names.get(share.ledger),
        purposeOf(share),
        share.entry?.reading.takenOn,
        hasFigure(share) ? money(share.paid) : '',
        currency,
        receipts,
        note,
        ...(hasSuppliers ? supplierCells(share) : []),
      ]);
    });
  const headings = hasSuppliers ? [...HEADINGS, ...SUPPLIER_HEADINGS] : HEADINGS;
  return `${BYTE_ORDER_MARK}${Papa.unparse([headings, ...rows], { delimiter: DELIMITERS[decimalMark] })}\r\n`;
}
