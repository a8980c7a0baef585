import type { Ledger } from '../ledger';
import type { SupplierDue } from '../suppliers/dues';
import { abs, dayOfMonthOf, monthNumber, type Day, type Fixed } from '../values';
import type { Payment, Share } from './listing';
import type { Standing } from './standing';

type Item = Standing | SupplierDue | Share;

/** A due, or a share with its payment and that payment's note. */
export interface Searched {
  item: Item;
  payment?: Payment;
  note?: string;
}

/** A month is given by its `monthNumber`, which is quicker to make than its text. */
export type SearchedDate = Day | number;

/** For each value, the places in the list of those that have it. */
export type Places<Value> = Map<Value, number[]>;

/** Thousands of payments have few meters, sums and dates between them, so a word is tested against those. */
export interface SearchIndex<T extends Searched = Searched> {
  list: readonly T[];
  ledgers: Places<Ledger>;
  notes: Places<string>;
  /** Without their signs. */
  figures: Places<Fixed>;
  dates: Places<SearchedDate>;
  daysRead: Places<Day>;
}

/** The day paid, or for a due the day read, and the months in which the use fell: up to, not including, the day read. */
export function datesOf(item: Item): SearchedDate[] {
  if ('month' in item) return [item.day];
  const dates: SearchedDate[] = ['day' in item ? item.day : item.entry.reading.takenOn];
  if ('row' in item && item.row.instalment) dates.push(monthNumber(item.row.instalment));
  if (!item.entry) return dates;
  const { takenOn } = item.entry.reading;
  const since = item.entry.previous?.takenOn ?? takenOn;
  const last = monthNumber(takenOn) - Number(since !== takenOn && dayOfMonthOf(takenOn) === 1);
  for (let month = monthNumber(since); month <= last; month++) dates.push(month);
  return dates;
}

export const dayReadOf = (item: Item): Day | undefined => ('month' in item ? undefined : item.entry?.reading.takenOn);

const figuresOf = ({ item, payment }: Searched): (Fixed | null | undefined)[] =>
  'month' in item ? [item.amount] : [item.paid, item.entry?.amount, 'due' in item ? item.due : payment?.total];

export function indexForSearch<T extends Searched>(list: readonly T[]): SearchIndex<T> {
  const index = {
    list,
    ledgers: new Map(),
    notes: new Map(),
    figures: new Map(),
    dates: new Map(),
    daysRead: new Map(),
  };
  list.forEach((searched, place) => {
    function add<Value>(places: Places<Value>, value: Value | null | undefined): void {
      if (value && !places.get(value)?.push(place)) places.set(value, [place]);
    }
    add(index.ledgers, searched.item.ledger);
    add(index.notes, searched.note);
    add(index.daysRead, dayReadOf(searched.item));
    for (const date of datesOf(searched.item)) add(index.dates, date);
    figuresOf(searched).forEach(
      (figure, at, all) => figure !== all[at - 1] && add(index.figures, figure && abs(figure)),
    );
  });
  return index;
}
