import type { Entry, Ledger } from '../ledger';
import type { PaymentShare } from '../schemas';
import { compareText, sum, toFixed, type Day, type Fixed } from '../values';

/** Where one reading stands. For a priced one, `amount - due - deferred` is settled. */
export interface Standing {
  ledger: Ledger;
  entry: Entry;
  /** The payment rows that name this reading. `sharesOn` gives those that are payments. */
  rows: readonly PaymentShare[];
  /** What was paid for this reading. */
  paid: Fixed;
  /** The part of its amount that the credit of its meter, or of its supplier, covers. */
  covered: Fixed;
  due: Fixed;
  /** With instalments, what is open is not due but left to them and to the settlement. */
  deferred: Fixed;
}

/** Standings, oldest first, before any credit is used. The surplus is all that was paid beyond them, less refunds. */
export interface OwnStandings {
  standings: Standing[];
  surplus: Fixed;
}

interface Tally {
  rows: PaymentShare[];
  /** The sum of the payments that have one. */
  stated: Fixed;
  /** How many payments follow the amount. */
  following: bigint;
}

const NO_ROWS: PaymentShare[] = [];
const NOTHING_PAID: Tally = { rows: NO_ROWS, stated: 0n, following: 0n };

type Tallies = Map<string | null, Tally>;

const knownTallies = new WeakMap<readonly PaymentShare[], Tallies>();

function addTallies(byReading: Tallies, payments: readonly PaymentShare[]): Tallies {
  for (const row of payments) {
    let tally = byReading.get(row.readingId);
    if (tally) tally.rows.push(row);
    else byReading.set(row.readingId, (tally = { rows: [row], stated: 0n, following: 0n }));
    if (!row.paid) continue;
    if (row.paidAmount === null) tally.following++;
    else tally.stated += toFixed(row.paidAmount);
  }
  return byReading;
}

function talliesByReading(payments: readonly PaymentShare[]): Tallies {
  const tallies = knownTallies.get(payments) ?? addTallies(new Map(), payments);
  knownTallies.set(payments, tallies);
  return tallies;
}

/** A meter's payment rows with some taken out and others put in. Only the readings that those name are tallied again. */
export function changePayments(
  before: readonly PaymentShare[],
  removed: readonly PaymentShare[],
  added: readonly PaymentShare[],
): PaymentShare[] {
  const removedIds = new Set(removed.map(({ id }) => id));
  const changed = (rows: readonly PaymentShare[]): PaymentShare[] =>
    rows.filter(({ id }) => !removedIds.has(id)).concat(added);
  const tallies = new Map(talliesByReading(before));
  const untallied = [...removed, ...added].flatMap(({ readingId }) => {
    const { rows } = tallies.get(readingId) ?? NOTHING_PAID;
    tallies.delete(readingId);
    return rows;
  });
  const payments = changed(before);
  knownTallies.set(payments, addTallies(tallies, changed(untallied)));
  return payments;
}

/** A payment with no tariff waits for its price. Any other unpriced reading's use is billed on its neighbour. */
const owedOn = (entry: Entry, paid: Fixed): Fixed => (entry.status === 'no-tariff' ? paid : (entry.amount ?? 0n));

export function surplusOn({ entry, paid }: Standing): Fixed {
  const owed = owedOn(entry, paid);
  return paid > owed ? paid - owed : 0n;
}

/** Sets each reading against its own payments. */
export function ownStandings(ledger: Ledger): OwnStandings {
  const byReading = talliesByReading(ledger.payments ?? NO_ROWS);
  let surplus = 0n;
  const standings = ledger.entries.map((entry): Standing => {
    const { rows, stated, following } = byReading.get(entry.reading.id) ?? NOTHING_PAID;
    const paid = following === 0n ? stated : stated + following * (entry.amount ?? 0n);
    const owed = owedOn(entry, paid);
    const standing = { ledger, entry, rows, paid, covered: 0n, due: paid < owed ? owed - paid : 0n, deferred: 0n };
    surplus += surplusOn(standing);
    return standing;
  });
  return { standings, surplus: surplus + statedSum(looseRowsOf(ledger, standings)) };
}

/** The rows that were made for no reading, or for one that has been deleted. `standings` only save work. */
export function looseRowsOf(
  { entries, payments = NO_ROWS }: Ledger,
  standings: readonly Standing[] = [],
): PaymentShare[] {
  if (standings.reduce((count, { rows }) => count + rows.length, 0) === payments.length) return NO_ROWS;
  const readingIds = new Set<string | null>(entries.map(({ reading }) => reading.id));
  return payments.filter(({ readingId }) => !readingIds.has(readingId));
}

export const statedSum = (rows: readonly PaymentShare[] = NO_ROWS): Fixed =>
  sum(rows.map(({ paid, paidAmount }) => (paid && paidAmount ? toFixed(paidAmount) : 0n)));

/** The date paid or, where none was recorded, that of the reading. */
export const dayPaid = (row: PaymentShare, entry?: Entry | null): Day =>
  row.paidOn ?? entry?.reading.takenOn ?? row.updatedAt.slice(0, 10);

export const byReadingDate = (a: { entry: Entry | null }, b: { entry: Entry | null }): number =>
  compareText(a.entry?.reading.takenOn ?? '', b.entry?.reading.takenOn ?? '');
