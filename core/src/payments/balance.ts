import { indexFrom, type Entry, type Ledger } from '../ledger';
import type { PaymentShare } from '../schemas';
import { sum, toFixed, type Fixed } from '../values';

/** Where one reading stands. For a priced one, `amount - due` is settled. */
export interface Standing {
  ledger: Ledger;
  entry: Entry;
  /** The payment rows that name this reading. `sharesOn` gives those that are payments. */
  rows: readonly PaymentShare[];
  /** What was paid for this reading. */
  paid: Fixed;
  /** The part of its amount that the meter's credit covers. */
  covered: Fixed;
  due: Fixed;
}

export interface Balance {
  /** One for each of the ledger's entries, in their order. */
  standings: readonly Standing[];
  /** The standings with something due, oldest first. */
  dues: readonly Standing[];
  /** How far refunds exceed the credit. It is due, but on no reading. */
  overRefunded: Fixed;
  due: Fixed;
  /** The surplus that is left once every due is covered. */
  credit: Fixed;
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
const tallies = new WeakMap<readonly PaymentShare[], Map<string | null, Tally>>();

function talliesByReading(payments: readonly PaymentShare[]): ReadonlyMap<string | null, Tally> {
  let byReading = tallies.get(payments);
  if (byReading) return byReading;
  tallies.set(payments, (byReading = new Map<string | null, Tally>()));
  for (const row of payments) {
    let tally = byReading.get(row.readingId);
    if (!tally) byReading.set(row.readingId, (tally = { ...NOTHING_PAID, rows: [] }));
    tally.rows.push(row);
    if (!row.paid) continue;
    if (row.paidAmount === null) tally.following++;
    else tally.stated += toFixed(row.paidAmount);
  }
  return byReading;
}

/** Sets each reading against its own payments. The surplus is all that was paid beyond that, less refunds. */
function ownStandings(ledger: Ledger): { standings: Standing[]; surplus: Fixed } {
  const byReading = talliesByReading(ledger.payments ?? NO_ROWS);
  let surplus = 0n;
  for (const { stated } of byReading.values()) surplus += stated;
  const standings = ledger.entries.map((entry): Standing => {
    const { rows, stated, following } = byReading.get(entry.reading.id) ?? NOTHING_PAID;
    const paid = following === 0n ? stated : stated + following * (entry.amount ?? 0n);
    // A payment with no tariff waits for its price. Any other unpriced reading's use is billed on its neighbour.
    const owed = entry.status === 'no-tariff' ? paid : (entry.amount ?? 0n);
    surplus += (paid > owed ? paid - owed : 0n) - stated;
    return { ledger, entry, rows, paid, covered: 0n, due: paid < owed ? owed - paid : 0n };
  });
  return { standings, surplus };
}

/** `standings` are oldest first, and are changed in place. */
function coverDues(standings: Standing[], surplus: Fixed): Balance {
  const overRefunded = surplus < 0n ? -surplus : 0n;
  let credit = surplus + overRefunded;
  for (const standing of standings) {
    if (credit === 0n) break;
    standing.covered = standing.due < credit ? standing.due : credit;
    standing.due -= standing.covered;
    credit -= standing.covered;
  }
  const dues = standings.filter(({ due }) => due > 0n);
  return { standings, dues, overRefunded, due: dueOn(dues) + overRefunded, credit };
}

const balances = new WeakMap<Ledger, Balance>();

/** A meter's amounts against its payments: the one reckoning that every screen and document shows. */
export function balanceOf(ledger: Ledger): Balance {
  let balance = balances.get(ledger);
  if (!balance) {
    const { standings, surplus } = ownStandings(ledger);
    balances.set(ledger, (balance = coverDues(standings, surplus)));
  }
  return balance;
}

/** `entry` is one of the ledger's. */
export const standingOf = (ledger: Ledger, entry: Entry): Standing =>
  balanceOf(ledger).standings[ledger.entries.indexOf(entry, indexFrom(ledger, entry.reading.takenOn))] as Standing;

/** One meter's credit never covers another's dues: they are different bills. */
export const totalDue = (ledgers: readonly Ledger[]): Fixed => sum(ledgers.map((ledger) => balanceOf(ledger).due));

export const isInCredit = (ledger: Ledger): boolean => balanceOf(ledger).credit > 0n;

export const dueOn = (standings: readonly Standing[]): Fixed => sum(standings.map(({ due }) => due));

/** How much more than their amounts was paid for the readings. */
export const overpaidOn = (standings: readonly Standing[]): Fixed =>
  sum(
    standings.map(({ entry: { amount }, paid }) =>
      amount !== null && paid > 0n && paid > amount ? paid - amount : 0n,
    ),
  );

/** Whether any money has gone to the reading. */
export const isPaidAtAll = ({ rows, covered }: Standing): boolean => covered > 0n || rows.some(({ paid }) => paid);

export const isPaidInFull = (standing: Standing): boolean => standing.due === 0n && isPaidAtAll(standing);
