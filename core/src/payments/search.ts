import type { Ledger } from '../ledger';
import { ledgersBehind, suppliersOf } from '../suppliers/account';
import { foldForSearch, monthFromNumber, onceEach, onceEachValue, type Fixed } from '../values';
import { datesOf, dayReadOf, type Places, type Searched, type SearchedDate, type SearchIndex } from './search-index';
import { compactSerial, readWords, type AmountStart, type SearchLanguage, type Word } from './search-words';

function startsWith(figure: Fixed, { from, to, isWhole }: AmountStart): boolean {
  let start = figure;
  while (isWhole && start >= to) start /= 10n;
  return start >= from && start < to;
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

const monthText = onceEachValue(monthFromNumber);

function isMeantBy({ months, year, dates, dayOfMonth }: Word, searched: SearchedDate): boolean {
  const date = typeof searched === 'number' ? monthText(searched) : searched;
  return (
    months.includes(date.slice(5, 7)) ||
    year === date.slice(0, 4) ||
    dayOfMonth === date.slice(8) ||
    dates.some((pattern) => pattern.test(date))
  );
}

const narrowsDates = ({ year, dayOfMonth }: Word): boolean => (year ?? dayOfMonth) !== null;

/** A year or a day narrows the dates down for the other words: "March 2025" is that one month. */
function matchesDates(words: readonly Word[], dates: readonly SearchedDate[]): boolean {
  const left = dates.filter((date) => words.every((word) => !narrowsDates(word) || isMeantBy(word, date)));
  return words.every((word) => left.some((date) => isMeantBy(word, date)));
}

function describes(ledger: Ledger, word: Word, query: string, language: SearchLanguage): boolean {
  const meters = ledgersBehind(ledger).map(({ meter }) => language.describeMeter(meter));
  const described = foldForSearch([...meters, ...suppliersOf(ledger).map(({ name }) => name)].join(' '));
  const isSerial = (typed: string): boolean => serialsOf(ledger).some((serial) => isPartOfSerial(typed, serial));
  return (
    isSerial(compactSerial(query)) || (!word.dayOfMonth && (described.includes(word.text) || isSerial(word.serial)))
  );
}

const MATCH = { none: 0, byDateAlone: 1, other: 2 };

/** Every word must match a meter or a supplier, a serial, an amount, the note or a date. They keep their order. */
export function search<T extends Searched>(
  index: SearchIndex<T>,
  query: string,
  language: SearchLanguage,
): readonly T[] {
  const words = readWords(query, language);
  // A reading of 1 April is March's, so its own date counts only where a day is asked for.
  const namesDay = words.some(
    ({ dayOfMonth, dates }) => dayOfMonth ?? dates.some(({ source }) => /-\d\d-/.test(source)),
  );

  function matchesOf(word: Word): Uint8Array {
    const matches = new Uint8Array(index.list.length);
    function mark<Value>(values: Places<Value>, match: number, fits: (value: Value) => boolean): void {
      values.forEach((places, value) => fits(value) && places.forEach((place) => (matches[place] = match)));
    }
    if (mayBeDate(word)) mark(index.dates, MATCH.byDateAlone, (date) => isMeantBy(word, date));
    if (mayBeDate(word) && namesDay) mark(index.daysRead, MATCH.byDateAlone, (day) => isMeantBy(word, day));
    for (const start of word.amounts) mark(index.figures, MATCH.other, (figure) => startsWith(figure, start));
    mark(index.notes, MATCH.other, (note) => isInNote(foldForSearch(note), word));
    mark(index.ledgers, MATCH.other, (ledger) => describes(ledger, word, query, language));
    return matches;
  }

  const byWord = words.map(matchesOf);
  function matchesAll({ item }: T, place: number): boolean {
    if (byWord.some((matches) => matches[place] === MATCH.none)) return false;
    const dateWords = words.filter((_, word) => byWord[word]?.[place] === MATCH.byDateAlone);
    return dateWords.length < 2 || matchesDates(dateWords, datesOf(item).concat((namesDay && dayReadOf(item)) || []));
  }
  const [first, second] = byWord;
  return index.list.filter((one, place) => first?.[place] !== MATCH.none && (!second || matchesAll(one, place)));
}
