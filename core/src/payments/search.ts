import type { Entry, Ledger } from '../ledger';
import { ledgersBehind, suppliersOf } from '../suppliers/account';
import type { SupplierDue } from '../suppliers/dues';
import { abs, foldForSearch, monthFromNumber, monthNumber, toMoney, type Day, type Fixed, type Month } from '../values';
import { noteOf, type Payment, type Share } from './listing';
import { compactSerial, readWords, type SearchLanguage, type Word } from './search-words';
import type { Standing } from './standing';

type Item = Standing | SupplierDue | Share;

/** Tests a due, or a share of `payment`. */
export type Search = (item: Item, payment?: Payment) => boolean;

/** What a search compares, apart from the meter. */
interface Facts {
  figures: string[];
  note: string;
  /** The day paid, or for a due the day read, and the months in which the use fell. */
  dates: (Day | Month)[];
}

/** Up to, not including, the day of the reading. */
function monthsCovered({ previous, reading }: Entry): Month[] {
  const read = monthNumber(reading.takenOn);
  const first = previous ? monthNumber(previous.takenOn) : read;
  const last = previous && reading.takenOn.endsWith('-01') ? read - 1 : read;
  return Array.from({ length: last - first + 1 }, (_, index) => monthFromNumber(first + index));
}

// Kept from key to key. A share's facts include its payment's, so they last as long as that payment does.
const knownFacts = new WeakMap<Item, Facts & { payment?: Payment }>();

function factsOf(item: Item, payment: Payment | undefined): Facts {
  if ('month' in item) return { figures: [toMoney(item.amount)], note: '', dates: [item.day] };
  const known = knownFacts.get(item);
  if (known && known.payment === payment) return known;
  const { entry, paid } = item;
  const figures: (Fixed | null | undefined)[] = [entry?.amount, paid, 'due' in item ? item.due : payment?.total];
  const facts = {
    payment,
    figures: [...new Set(figures)].flatMap((figure) => (figure ? toMoney(abs(figure)) : [])),
    note: payment ? foldForSearch(noteOf(payment)) : '',
    dates: ['day' in item ? item.day : item.entry.reading.takenOn, ...(entry ? monthsCovered(entry) : [])],
  };
  if ('row' in item && item.row.instalment) facts.dates.push(item.row.instalment);
  knownFacts.set(item, facts);
  return facts;
}

const knownSerials = new WeakMap<Ledger, string[]>();

/** The meter's serial, those of the devices that it replaced, and its suppliers' customer numbers. */
function serialsOf(ledger: Ledger): string[] {
  let serials = knownSerials.get(ledger);
  if (!serials) {
    const all = [
      ledger.meter.serial,
      ...suppliersOf(ledger).map(({ customerNumber }) => customerNumber),
      ...ledger.entries.map(({ reading }) => reading.replacement?.oldSerial),
    ];
    knownSerials.set(ledger, (serials = all.flatMap((serial) => (serial ? compactSerial(serial) : []))));
  }
  return serials;
}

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
    const { figures, note, dates } = factsOf(item, payment);
    const isAmount = ({ amounts }: Word): boolean =>
      amounts.some((start) => figures.some((figure) => figure.startsWith(start)));
    const dateWords = left.filter((word) => !isAmount(word) && !isInNote(note, word));
    // A reading of 1 April is March's, so its own date counts only where a day is asked for.
    const readOn = namesDay && 'entry' in item && item.entry?.reading.takenOn;
    return matchesDates(dateWords, readOn ? [...dates, readOn] : dates);
  };
}
