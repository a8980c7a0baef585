import { MAX_WHOLE_DIGITS, PLACES, toDecimal, toFixed, type Decimal } from './decimal';

export type NumberRefusal = 'blank' | 'negative' | 'not-a-number' | 'marks' | 'too-precise' | 'too-long';

export type TypedNumber =
  /** `inferred` is set where the previous value chose between two senses. */
  | { kind: 'number'; value: Decimal; inferred: boolean }
  | { kind: 'ambiguous'; senses: [asDecimal: Decimal, asGrouped: Decimal] }
  | { kind: 'refused'; cause: NumberRefusal };

export interface TypingContext {
  /** The mark with which the device groups thousands. */
  groupingMark: string;
  previous?: Decimal | null;
}

const GROUPED = /^\d{1,3}(?:([.,])\d{2,3}(?:\1\d{2,3})*\1|[.,])\d{3}$/;

const refused = (cause: NumberRefusal): TypedNumber => ({ kind: 'refused', cause });
const withoutMarks = (text: string): string => text.replace(/[.,]/g, '');

/** Arabic and Persian number pads have their own digits and decimal mark. */
const toPlainDigits = (text: string): string =>
  text.replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16)).replace(/\u066b/g, '.');

function exact(whole: string, fraction: string): TypedNumber {
  if (/[1-9]/.test(fraction.slice(PLACES))) return refused('too-precise');
  if (whole.length > MAX_WHOLE_DIGITS) return refused('too-long');
  const places = fraction.slice(0, PLACES).replace(/0+$/, '');
  return { kind: 'number', value: (whole || '0') + (places && `.${places}`), inferred: false };
}

function chooseSense(whole: string, lastThree: string, previous: Decimal | null | undefined): TypedNumber {
  const senses: [Decimal, Decimal] = [toDecimal(toFixed(`${whole}.${lastThree}`)), whole + lastThree];
  const value = previous == null ? undefined : senses.find((sense) => toFixed(sense) >= toFixed(previous));
  return value === undefined ? { kind: 'ambiguous', senses } : { kind: 'number', value, inferred: true };
}

/** Reads a number as people type it, with a comma or a dot as the decimal mark in every locale. */
export function readTypedNumber(typed: string, { groupingMark, previous }: TypingContext): TypedNumber {
  const compact = toPlainDigits(typed).replace(/[\s'’]/g, '');
  if (compact === '') return refused('blank');
  if (/^[-−–]/.test(compact)) return refused('negative');
  if (!/^[\d.,]+$/.test(compact) || !/\d/.test(compact)) return refused('not-a-number');

  const text = compact.replace(/^0+/, '');
  const lastMark = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  if (lastMark < 0) return exact(text, '');

  const mark = text.charAt(lastMark);
  const before = text.slice(0, lastMark);
  const after = text.slice(lastMark + 1);
  if (before.includes(mark)) return GROUPED.test(text) ? exact(withoutMarks(text), '') : refused('marks');
  if (/[.,]/.test(before)) return GROUPED.test(before) ? exact(withoutMarks(before), after) : refused('marks');
  return mark === groupingMark && GROUPED.test(text) ? chooseSense(before, after, previous) : exact(before, after);
}
