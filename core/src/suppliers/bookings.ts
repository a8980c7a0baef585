import type { Ledger } from '../ledger';
import { sharesOf, type Share } from '../payments';
import { compareText, firstIndexWhere, onceEach, sum, type Day, type Fixed } from '../values';
import { AFTER_ALL, BEFORE_ALL, type DayRange, type SupplierAccount } from './account';
import { yearCut } from './cut';
import { instalmentIn } from './instalments';

/** The day that decides a payment's billing year. That need not be the day on which it was made. */
function countsOn({ ledger: { account }, row: { settles, instalment }, entry, day }: Share): Day {
  const dueOn = account && instalment ? instalmentIn(account, instalment)?.day : undefined;
  return settles ?? dueOn ?? entry?.reading.takenOn ?? day;
}

interface Booking {
  share: Share;
  day: Day;
  /** The total of this one and all before it. */
  paidSoFar: Fixed;
}

/** A payment that still waits for its reading's price is in no balance yet. */
const bookingsOf = onceEach((ledger: Ledger): Booking[] => {
  let paidSoFar = 0n;
  return sharesOf(ledger)
    .filter(({ entry }) => entry?.status !== 'no-tariff')
    .map((share) => ({ share, day: countsOn(share) }))
    .sort((a, b) => compareText(a.day, b.day))
    .map(({ share, day }) => ({ share, day, paidSoFar: (paidSoFar += share.paid) }));
});

/** Each ledger's bookings, with the indexes between which they count in the range and with this supplier. */
function bookedIn(account: SupplierAccount, range: DayRange): { bookings: Booking[]; start: number; end: number }[] {
  return [{ ...range, ledger: account.ledger }, ...account.supplies].map(({ ledger, after, through }) => {
    // Without its links a ledger stays the same object when an instalment is paid.
    const bookings = bookingsOf(ledger.alone ?? ledger);
    const indexAfter = (last: Day): number => firstIndexWhere(bookings, ({ day }) => day > last);
    // A reading of the next morning can close a year, and what was paid for it belongs to that year too.
    const endOf = (day: Day): Day =>
      day === BEFORE_ALL || day === AFTER_ALL ? day : yearCut(account, ledger, day).day;
    const start = Math.max(indexAfter(after), indexAfter(endOf(range.after)));
    return { bookings, start, end: Math.max(start, Math.min(indexAfter(through), indexAfter(endOf(range.through)))) };
  });
}

/** What was paid to a supplier or for its meters, less refunds. */
export const paidIn = (account: SupplierAccount, range: DayRange): Fixed =>
  sum(
    bookedIn(account, range).map(
      ({ bookings, start, end }) => (bookings[end - 1]?.paidSoFar ?? 0n) - (bookings[start - 1]?.paidSoFar ?? 0n),
    ),
  );

/** Oldest first. */
export const sharesIn = (account: SupplierAccount, range: DayRange): Share[] =>
  bookedIn(account, range)
    .flatMap(({ bookings, start, end }) => bookings.slice(start, end).map(({ share }) => share))
    .sort((a, b) => compareText(a.day, b.day));
