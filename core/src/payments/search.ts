import type { Entry, Ledger } from '../ledger';
import { ledgersBehind, suppliersOf } from '../suppliers/account';
import type { SupplierDue } from '../suppliers/dues';
import {
  abs,
  foldForSearch,
  monthFromNumber,
  monthNumber,
  monthOf,
  onceEach,
  toMoney,
  type Day,
  type Fixed,
  type Month,
} from '../values';
import { noteOf, type Payment, type Share } from './listing';
import { compactSerial, readWords, type SearchLanguage, type Word } from './search-words';
import type { Standing } from './standing';

type Item = Standing | SupplierDue | Share;

/** Tests a due, or a share of `payment`. */
export type Search = (item: Item, payment?: Payment) => boolean;

/** Up to, not including, the day of the reading. */
function monthsCovered({ previous, reading }: Entry): Month[] {
  const month = monthOf(reading.takenOn);
  if (previous !== reading && previous?.takenOn.startsWith(month)) return [month];
  const read = monthNumber(month);
  const first = previous ? monthNumber(previous.takenOn) : read;
  const last = previous && reading.takenOn.endsWith('-01') ? read - 1 : read;
  return Array.from({ length: last - first + 1 }, (_, index) => monthFromNumber(first + index));
}

const startsLike = (figure: Fixed | null | undefined, { amounts }: Word): boolean =>
  figure != null && figure !== 0n && amounts.some((start) => toMoney(abs(figure)).startsWith(start));

function hasAmount(item: Item, payment: Payment | undefined, word: Word): boolean {
  if (word.amounts.length === 0) return false;
  if ('month' in item) return startsLike(item.amount, word);
  const others = [item.entry?.amount, 'due' in item ? item.due : payment?.total];
  return startsLike(item.paid, word) || others.some((figure) => figure !== item.paid && startsLike(figure, word));
}

/** The day paid, or for a due the day read, and the months in which the use fell. */
function datesOf(item: Item, withDayRead: boolean): (Day | Month)[] {
  if ('month' in item) return [item.day];
  const { entry } = item;
  const dates = ['day' in item ? item.day : item.entry.reading.takenOn, ...(entry ? monthsCovered(entry) : [])];
  if ('row' in item && item.row.instalment) dates.push(item.row.instalment);
  if (entry && withDayRead) dates.push(entry.reading.takenOn);
  return dates;
}

/** The meter's serial, those of the devices that it replaced, and its suppliers' customer numbers. */
const serialsOf = onceEach((ledger: Ledger): string[] =>
  [
    ledger.meter.serial,
    ...suppliersOf(ledger).map(({ customerNumber }) => customerNumber),
    ...ledger.entries.filter(({ reading }) => reading.replacement).map(({ reading }) => reading.replacement?.oldSerial),
  ].flatMap((serial) => (serial ? compactSerial(serial) : [])),
);

/** A short number or a year is somewhere in many a serial, so it counts only as the whole of one. */
const isPartOfSerial = (typed: string, serial: string): boolean =>
  typed === serial || (!/^(\d{0,3}|(19|20)\d\d)$/.test(typed) && serial.includes(typed));

/** Figures count from their start, so that "45" does not find the reference 1453. */
const isInNote = (note: string, { text }: Word): boolean =>
  note.includes(text) &&
  (!/^\d/.test(text) ||
    note
      .split(text)
      .slice(0, -1)
      .some((before) => !/\d$/.test(before)));

const mayBeDate = ({ months, year, dates, dayOfMonth }: Word): boolean =>
  months.length + dates.length > 0 || (year ?? dayOfMonth) !== null;

const isMeantBy = ({ months, year, dates, dayOfMonth }: Word, date: Day | Month): boolean =>
  months.includes(date.slice(5, 7)) ||
  year === date.slice(0, 4) ||
  dayOfMonth === date.slice(8) ||
  dates.some((pattern) => pattern.test(date));

/** A year or a day narrows the dates down for the other words: "March 2025" is that one month. */
function matchesDates(words: readonly Word[], dates: readonly (Day | Month)[]): boolean {
  const left = dates.filter((date) => words.every((word) => !(word.year ?? word.dayOfMonth) || isMeantBy(word, date)));
  return words.every((word) => left.some((date) => isMeantBy(word, date)));
}

/** Every word must match a meter or a supplier, a serial, an amount, the note or a date. */
export function compileSearch(query: string, language: SearchLanguage): Search | null {
  const words = readWords(query, language);
  if (words.length === 0) return null;
  const namesDay = words.some(
    ({ dayOfMonth, dates }) => dayOfMonth ?? dates.some(({ source }) => /-\d\d-/.test(source)),
  );
  const wordsLeft = new Map<Ledger, Word[]>();

  function wordsBeyondMeter(ledger: Ledger): Word[] {
    const meters = ledgersBehind(ledger).map(({ meter }) => language.describeMeter(meter));
    const described = foldForSearch([...meters, ...suppliersOf(ledger).map(({ name }) => name)].join(' '));
    const isSerial = (typed: string): boolean => serialsOf(ledger).some((serial) => isPartOfSerial(typed, serial));
    if (isSerial(compactSerial(query))) return [];
    return words.filter(
      ({ text, serial, dayOfMonth }) => dayOfMonth ?? !(described.includes(text) || isSerial(serial)),
    );
  }

  return (item, payment) => {
    let left = wordsLeft.get(item.ledger);
    if (!left) wordsLeft.set(item.ledger, (left = wordsBeyondMeter(item.ledger)));
    if (left.length === 0) return true;
    const typedNote = payment ? noteOf(payment) : '';
    const note = typedNote && foldForSearch(typedNote);
    const dateWords = left.filter((word) => !hasAmount(item, payment, word) && !isInNote(note, word));
    if (dateWords.length === 0) return true;
    // A reading of 1 April is March's, so its own date counts only where a day is asked for.
    return dateWords.every(mayBeDate) && matchesDates(dateWords, datesOf(item, namesDay));
  };
}
