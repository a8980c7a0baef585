import { indexFrom, type Entry, type Ledger } from '../ledger';
import { sum, toFixed, type Fixed } from '../values';

/** Where one reading stands. For a priced one, `amount - due` is settled. */
export interface Standing {
  ledger: Ledger;
  entry: Entry;
  /** What was paid on this reading. */
  paid: Fixed;
  /** The part of its amount that a surplus on other readings covers. */
  covered: Fixed;
  due: Fixed;
}

export interface Balance {
  /** One for each of the ledger's entries, in their order. */
  standings: readonly Standing[];
  /** The standings with something due, oldest first. */
  dues: readonly Standing[];
  due: Fixed;
  /** The surplus that is left once every due is covered. */
  credit: Fixed;
}

export function paidOnEntry({ reading, amount }: Entry): Fixed {
  if (!reading.paid) return 0n;
  return reading.paidAmount === null ? (amount ?? 0n) : toFixed(reading.paidAmount);
}

/** The amount now less what was paid. None where there is nothing to compare, or no difference. */
export function differenceOf({ entry, paid }: Standing): Fixed | null {
  return !entry.reading.paid || entry.amount === null || entry.amount === paid ? null : entry.amount - paid;
}

function settle(ledger: Ledger): Balance {
  let credit = 0n;
  const standings = ledger.entries.map((entry): Standing => {
    const paid = paidOnEntry(entry);
    // A payment with no tariff waits for its price. Any other unpriced reading's use is billed on its neighbour.
    const owed = entry.status === 'no-tariff' ? paid : (entry.amount ?? 0n);
    if (paid > owed) credit += paid - owed;
    return { ledger, entry, paid, covered: 0n, due: paid === 0n ? owed : paid < owed ? owed - paid : 0n };
  });

  const dues: Standing[] = [];
  let due = 0n;
  for (const standing of standings) {
    if (credit > 0n) {
      standing.covered = standing.due < credit ? standing.due : credit;
      standing.due -= standing.covered;
      credit -= standing.covered;
    }
    if (standing.due === 0n) continue;
    dues.push(standing);
    due += standing.due;
  }
  return { standings, dues, due, credit };
}

const balances = new WeakMap<Ledger, Balance>();

/** A meter's amounts against its payments. A surplus covers the oldest dues first. */
export function balanceOf(ledger: Ledger): Balance {
  let balance = balances.get(ledger);
  if (!balance) balances.set(ledger, (balance = settle(ledger)));
  return balance;
}

/** `entry` is one of the ledger's. */
export const standingOf = (ledger: Ledger, entry: Entry): Standing =>
  balanceOf(ledger).standings[ledger.entries.indexOf(entry, indexFrom(ledger, entry.reading.takenOn))] as Standing;

/** One meter's credit never covers another's dues: they are different bills. */
export const totalDue = (ledgers: readonly Ledger[]): Fixed => sum(ledgers.map((ledger) => balanceOf(ledger).due));

export const dueOn = (standings: readonly Standing[]): Fixed => sum(standings.map(({ due }) => due));

/** What the readings come to now. One with no price counts as what was paid on it. */
export const amountOfParts = (parts: readonly Standing[]): Fixed =>
  sum(parts.map(({ entry, paid }) => entry.amount ?? paid));
