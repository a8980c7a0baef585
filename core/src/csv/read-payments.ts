import type { PaymentShare } from '../schemas';
import { foldForSearch } from '../values';
import type { ColumnReader } from './column-reader';
import { parseDateCell } from './date-cell';
import { columnHeaded, HEADINGS, SETTLED } from './headings';

export type CsvPayment = Pick<PaymentShare, 'paid' | 'paidOn' | 'paidAmount'>;

/** What a row says beside its values: nothing, something, or something that can't be understood. */
export type RowDetail<T> = (index: number) => T | undefined | 'unreadable';

const YES = new Set([SETTLED, 'yes', 'y', 'true', '1', 'x', '✓', '✔', 'paid', 'ja', 'wahr', 'oui', 'si', 'да']);
const NO = new Set(['no', 'n', 'false', '0', '-', 'unpaid', 'due', 'nein', 'nee', 'falsch', 'non', 'нет']);

const CURRENCY = /(?:[A-Z]{0,2}\$|[€£¥₽₴₹]|[A-Z]{3}|(?:zł|Kč|kr|Fr|руб|грн)\.?)/;
const CURRENCY_AT_AN_END = new RegExp(`^${CURRENCY.source}|${CURRENCY.source}$`);

const withoutDash = (cell: string): string => (/^[-–—]$/.test(cell) ? '' : cell);
const withoutCurrency = (cell: string): string => cell.replace(CURRENCY_AT_AN_END, '');

function findColumns(reader: ColumnReader, header: readonly string[]): Record<'flag' | 'day' | 'amount', number> {
  const flag = columnHeaded(header, HEADINGS.paid);
  const day = columnHeaded(header, HEADINGS.paidOn, 'Date paid', 'Paid date', 'Payment date');
  const amount = columnHeaded(header, HEADINGS.paidAmount, 'Amount paid', 'Payment amount');
  // People also head a column of dates or of sums with "Paid".
  const figure = reader.cells(flag).find((cell) => /\d.|[2-9]/.test(cell));
  if (figure !== undefined && parseDateCell(figure) && day < 0) return { flag: -1, day: flag, amount };
  if (figure !== undefined && amount < 0) return { flag: -1, day, amount: flag };
  return { flag, day, amount };
}

export function readPayments(reader: ColumnReader, header: readonly string[]): RowDetail<CsvPayment> {
  const columns = findColumns(reader, header);
  if (Object.values(columns).every((column) => column < 0)) return () => undefined;
  const flags = reader.cells(columns.flag).map(foldForSearch);
  const dayCells = reader.cells(columns.day).map(withoutDash);
  const owed = reader.cells(columnHeaded(header, HEADINGS.amount));
  // An export repeats the amount on a settled row, for sums in a spreadsheet. Such a payment goes on following it.
  const amountCells = reader
    .cells(columns.amount)
    .map((cell, index) => (flags[index] === SETTLED && cell === owed[index] ? '' : withoutCurrency(withoutDash(cell))));
  const days = reader.dates(columns.day);
  const amounts = reader.numbers(columns.amount, undefined, amountCells);

  return (index) => {
    const flag = flags[index] ?? '';
    const paidOn = days[index] ?? null;
    const paidAmount = amounts[index] ?? null;
    if (NO.has(flag)) return { paid: false, paidOn: null, paidAmount: null };
    if ((flag && !YES.has(flag)) || (dayCells[index] && !paidOn) || (amountCells[index] && !paidAmount)) {
      return 'unreadable';
    }
    if (!flag && !paidOn && !paidAmount) return undefined;
    return { paid: true, paidOn, paidAmount };
  };
}
