import type { Meter } from '../schemas';
import { foldForSearch, ONE, readTypedNumber, toFixed, toMoney, twoDigits, type Fixed } from '../values';

export interface SearchLanguage {
  /** For January to December, every name by which the month may be typed. */
  monthNames: readonly (readonly string[])[];
  /** The words that find a meter, such as its name and its utility. */
  describeMeter: (meter: Meter) => string;
  groupingMark: string;
}

/** One word of a search, with everything that it could mean. */
export interface Word {
  text: string;
  /** The text as serials are compared. */
  serial: string;
  /** The months, as `MM`, whose name starts with the word. */
  months: string[];
  year: string | null;
  /** Patterns for a day's `YYYY-MM-DD`, where the word is a date in figures. */
  dates: RegExp[];
  /** As `DD`, for a small number beside a month's name. */
  dayOfMonth: string | null;
  amounts: AmountStart[];
}

/** The amounts that start with what was typed: from `from` up to `to`. With no decimal mark, more digits may follow. */
export interface AmountStart {
  from: Fixed;
  to: Fixed;
  isWhole: boolean;
}

function amountStart(typed: string): AmountStart {
  const from = toFixed(typed);
  const fraction = typed.split('.')[1];
  return { from, to: from + ONE / 10n ** BigInt(fraction?.length ?? 0), isWhole: fraction === undefined && from > 0n };
}

/** People type a serial with or without the gaps and dashes that its plate has. */
export const compactSerial = (text: string): string => foldForSearch(text).replace(/[\s/-]/g, '');

function amountsMeantBy(text: string, groupingMark: string): string[] {
  const figure = text.replace(/^[^\d.,]+|[^\d.,]+$/g, '');
  const typed = readTypedNumber(figure, { groupingMark });
  if (typed.kind === 'refused') return [];
  if (typed.kind === 'ambiguous') return typed.senses;
  return [/[.,]\d\d$/.test(figure) ? toMoney(toFixed(typed.value)) : typed.value];
}

/** `2026-04`, also while it is half typed, `04/2026`, and a day with its month on either side. */
function datePatternsOf(text: string): string[] {
  const [first = '', second = '', third = ''] = text.split(/[-./]/);
  if (/^\d{4}[-./]\d{1,2}[-./]\d{1,2}$/.test(text) && third !== '0') {
    return [`^${first}-${twoDigits(second)}-${twoDigits(third)}`];
  }
  if (/^\d{4}[-/](\d{1,2}([-/]0?)?)?$/.test(text)) return [`^${first}-${Number(second) ? twoDigits(second) : ''}`];
  if (/^\d{1,2}[-./]\d{4}$/.test(text)) return [`^${second}-${twoDigits(first)}`];
  if (!/^\d{1,2}(\/\d{1,2}|[-./]\d{1,2}[-./](\d\d){1,2})$/.test(text)) return [];
  const [a, b] = [first, second].map(twoDigits);
  return [`${third}-${a}-${b}$`, `${third}-${b}-${a}$`];
}

export function readWords(query: string, { monthNames, groupingMark }: SearchLanguage): Word[] {
  const names = monthNames.map((forms) => forms.map(foldForSearch));
  const monthsNamed = (text: string): string[] =>
    names.flatMap((forms, month) => (forms.some((form) => form.startsWith(text)) ? twoDigits(month + 1) : []));
  const texts = foldForSearch(query)
    .replace(/\b(\d{1,3})\s(?=\d{3}\b)/g, '$1')
    .split(/\s+/)
    .map((text) => text.replace(/['’]s$|[.,;]$|^[$€£¥₽₴₹]$/, ''))
    .filter((text) => text !== '');

  return texts.map((text, index) => {
    const day = /^(0?[1-9]|[12]\d|3[01])(st|nd|rd|th)?$/.exec(text)?.[1];
    const isBesideMonth = [texts[index - 1], texts[index + 1]].some((next) => next && monthsNamed(next).length > 0);
    return {
      text,
      serial: compactSerial(text),
      months: monthsNamed(text),
      year: /^\d{4}$/.test(text) ? text : null,
      dates: datePatternsOf(text).map((pattern) => new RegExp(pattern)),
      dayOfMonth: day && isBesideMonth ? twoDigits(day) : null,
      // "March 20" finds 20.50 in March, but not 204.
      amounts: (day && isBesideMonth ? (day === text ? [`${day}.`] : []) : amountsMeantBy(text, groupingMark)).map(
        amountStart,
      ),
    };
  });
}
