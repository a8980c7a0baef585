import type { CellObject } from '@e965/xlsx';
import { momentOfSerial } from '../../csv/date-column';
import { STORED_POINT } from '../../csv/numbers';
import { PLACES } from '../../values';

/** Workbooks from old Macs count their days from 1904. */
const DAYS_UNTIL_1904 = 1462;
const LAST_SERIAL = 2_958_465;

/** A number format without its quoted words, colours and locale. */
const codesOf = ({ z }: CellObject): string =>
  String(z ?? '').replace(/General|"[^"]*"|[\\_*].|\[(?![hms]+\])[^\]]*\]/gi, '');

const isDate = (cell: CellObject): boolean => cell.t === 'n' && /[ymdhs]/i.test(codesOf(cell));

/** Whether a date is shown as a month and a year alone. */
export const hidesDay = (cell: CellObject): boolean => isDate(cell) && /^(?=.*m)[^dhs]*$/i.test(codesOf(cell));

function momentText(serial: number, from1904: boolean): string {
  const { day, seconds } = momentOfSerial(serial + (from1904 ? DAYS_UNTIL_1904 : 0));
  const time = new Date(seconds * 1000).toISOString().slice(11, 19);
  return serial < 1 ? time : seconds === 0 ? day : `${day} ${time}`;
}

function numberText(value: number, format: string): string {
  const digits = value
    .toFixed(PLACES)
    .replace(/\.?0+$/, '')
    .replace('.', STORED_POINT);
  const currency = /\[\$([^\]-]+)/.exec(format)?.[1] ?? /[$€£¥₽₴₹]/.exec(format.replace(/\[[^\]]*\]/g, ''))?.[0];
  return currency ? `${digits} ${currency}` : format.includes('%') ? `${Math.round(value * 100)}%` : digits;
}

/** A cell as text that reads one way only. It goes by the stored type, however the workbook shows the cell. */
export function cellText(cell: CellObject | undefined, from1904: boolean): string {
  if (cell?.v === undefined || cell.t === 'e') return '';
  if (typeof cell.v !== 'number') return String(cell.v).trim();
  const isMoment = isDate(cell) && cell.v >= 0 && cell.v <= LAST_SERIAL;
  return isMoment ? momentText(cell.v, from1904) : numberText(cell.v, String(cell.z ?? ''));
}
