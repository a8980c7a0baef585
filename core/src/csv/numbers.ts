import { MAX_WHOLE_DIGITS, PLACES, toDecimal, toFixed, unitKey, type Decimal } from '../values';
import { bareValue } from './cell-text';
import { distinct } from './lists';
import { openSenses, type Sense } from './settle-form';

export type DecimalMark = '.' | ',';

/** Looks like a dot. A workbook's numbers are written with it, since their decimal mark is in no doubt. */
export const STORED_POINT = '\u2024';

const LOOKS_GROUPED = /^[1-9]\d{0,2}\.\d{3}$/;
const EXPONENT = /^(\d)(?:[.,](\d+))?e([-+]?\d\d?)$/i;
const USUAL_UNITS = ['kWh', 'm³'];

/** Groups are of three digits, or of two before the last as in India. A grouped number never starts with 0. */
const numberPattern = (decimal: string, grouping: string): RegExp =>
  new RegExp(
    `^\\+?(\\d*|[1-9]\\d{0,2}(?=([${grouping}\\s'’]))(?:\\2\\d{2,3})*\\2\\d{3})(?:[${decimal}${STORED_POINT}](\\d*))?$`,
  );

const PATTERNS: Record<DecimalMark, RegExp> = { '.': numberPattern('.', ','), ',': numberPattern(',', '.') };

/** A cell's figure, written out where it has an exponent. `1.23E+05` is not, since it has lost its last digits. */
export function plainFigure(cell: string): string {
  const text = bareValue(cell);
  const [, whole, fraction = '', exponent] = EXPONENT.exec(text) ?? [];
  if (!exponent || Number(exponent) > fraction.length) return text;
  return Number(`${whole}.${fraction}e${exponent}`).toFixed(PLACES).replace('.', STORED_POINT);
}

/** What follows the digits of a cell. */
export const suffixOf = (text: string): string => /^[\d\s.,\u2024'’+]+(.*)$/.exec(text)?.[1] ?? '';

/** Only an expected unit is dropped: `1.2 MWh` must not pass for 1.2 kWh. */
function withoutUnit(texts: readonly string[], units: readonly string[]): string[] {
  const keys = units.map(unitKey);
  const suffixes = texts.map(suffixOf);
  const expected = new Set(distinct(suffixes).filter((suffix) => suffix && keys.includes(unitKey(suffix))));
  return texts.map((text, row) => {
    const suffix = suffixes[row] ?? '';
    return expected.has(suffix) ? text.slice(0, -suffix.length).trimEnd() : text;
  });
}

/** Rounding at the last place that is kept turns a spreadsheet's 46.413999999999994 back into 46.414. */
const rounded = (whole: string, fraction: string): Decimal =>
  toDecimal(toFixed(`${whole}.${fraction.slice(0, PLACES)}`) + (fraction.charAt(PLACES) >= '5' ? 1n : 0n));

function readNumber(text: string, mark: DecimalMark): Decimal | null {
  const match = PATTERNS[mark].exec(text);
  if (!match || !(match[1] || match[3])) return null;
  const whole = match[1]?.replace(/^0+|\D/g, '') || '0';
  const fraction = match[3]?.replace(/0+$/, '') ?? '';
  const value = fraction.length > PLACES ? rounded(whole, fraction) : fraction ? `${whole}.${fraction}` : whole;
  return (value.includes('.') ? value.indexOf('.') : value.length) > MAX_WHOLE_DIGITS ? null : value;
}

/** The ways in which a column of numbers can be read: one, or two if nothing in it tells the decimal mark. */
export function numberSenses(cells: readonly string[], unit?: string): Sense<DecimalMark>[] {
  const texts = withoutUnit(cells.map(plainFigure), unit === undefined ? USUAL_UNITS : [unit]);
  const senseOf = (form: DecimalMark): Sense<DecimalMark> => ({
    form,
    values: texts.map((text) => readNumber(text, form)),
  });
  return openSenses(senseOf('.'), senseOf(','));
}

/** A loose test, for finding a file's layout. */
export const looksLikeNumber = (cell: string): boolean =>
  /^[-+]?[.,]?\d[\d\s.,\u2024'’]*(?:[a-zа-я]{1,7}[3³\ufffd]?)?$/i.test(plainFigure(cell));

/** Writes a number that reads one way only: 350.237 gains a zero, or it could be a grouped 350237. */
export function writeNumber(value: Decimal, mark: DecimalMark): string {
  if (!value.includes('.')) return value;
  const text = value.replace('.', mark);
  return LOOKS_GROUPED.test(value) ? `${text}0` : text;
}
