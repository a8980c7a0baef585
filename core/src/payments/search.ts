import type { Entry } from '../ledger';
import type { Meter } from '../schemas';
import { foldForSearch, monthNumber, readTypedNumber, toFixed, toMoney, type Day, type Fixed } from '../values';
import type { Standing } from './balance';

export interface SearchLanguage {
  /** For January to December, every name by which the month may be typed. */
  monthNames: readonly (readonly string[])[];
  /** The words that find a meter: its name, its utility, its serial. */
  describeMeter: (meter: Meter) => string;
  groupingMark: string;
}

/** `payment` is what the reading was paid as a part of. */
export type Search = (standing: Standing, payment?: { day: Day; total: Fixed }) => boolean;

interface Word {
  text: string;
  /** The months, from 0, whose name starts with the word. */
  months: number[];
  year: number | null;
  /** What an amount, printed with two places, must start with. */
  amounts: string[];
}

function amountsMeantBy(text: string, groupingMark: string): string[] {
  const figure = text.replace(/^[^\d.,]+|[^\d.,]+$/g, '');
  const typed = readTypedNumber(figure, { groupingMark });
  if (typed.kind === 'refused') return [];
  if (typed.kind === 'ambiguous') return typed.senses;
  return [/[.,]\d\d$/.test(figure) ? toMoney(toFixed(typed.value)) : typed.value];
}

function readWords(query: string, { monthNames, groupingMark }: SearchLanguage): Word[] {
  const names = monthNames.map((forms) => forms.map(foldForSearch));
  return foldForSearch(query)
    .replace(/\b(\d{1,3})\s(?=\d{3}\b)/g, '$1')
    .split(/\s+/)
    .map((text) => text.replace(/['’]s$|[.,;]$|^[$€£¥₽₴₹]$/, ''))
    .filter((text) => text !== '')
    .map((text) => ({
      text,
      months: names.flatMap((forms, month) => (forms.some((form) => form.startsWith(text)) ? [month] : [])),
      year: /^\d{4}$/.test(text) ? Number(text) : null,
      amounts: amountsMeantBy(text, groupingMark),
    }));
}

/** The months in which the use fell: up to, not including, the day of the reading. */
function monthsCovered({ previous, reading }: Entry): number[] {
  const read = monthNumber(reading.takenOn);
  if (!previous) return [read];
  const first = monthNumber(previous.takenOn);
  const last = reading.takenOn.endsWith('-01') ? read - 1 : read;
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** Every word must match a meter, an amount, a month or a year. "March 2025" means that one month. */
export function compileSearch(query: string, language: SearchLanguage): Search | null {
  const words = readWords(query, language);
  if (words.length === 0) return null;
  const meterTexts = new Map<Meter, string>();

  return ({ ledger: { meter }, entry, paid, due }, payment) => {
    let meterText = meterTexts.get(meter);
    if (meterText === undefined) meterTexts.set(meter, (meterText = foldForSearch(language.describeMeter(meter))));
    const figures = [entry.amount, paid, due, payment?.total];
    const isAmount = ({ amounts }: Word): boolean =>
      amounts.some((start) => figures.some((figure) => figure && toMoney(figure).startsWith(start)));
    const dateWords = words.filter((word) => !meterText.includes(word.text) && !isAmount(word));
    if (dateWords.length === 0) return true;

    const months = [...monthsCovered(entry), monthNumber(payment?.day ?? entry.reading.takenOn)].filter((month) =>
      dateWords.every(({ year }) => year === null || year === Math.floor(month / 12)),
    );
    return dateWords.every((word) => months.some((month) => word.year !== null || word.months.includes(month % 12)));
  };
}
