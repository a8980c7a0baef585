import { indexFrom, type Entry, type Ledger } from '../ledger';
import {
  AFTER_ALL,
  BEFORE_ALL,
  hasInstalments,
  isInRange,
  isLiveAccount,
  isSupplierLedger,
  type DayRange,
  type SupplierAccount,
} from '../suppliers/account';
import { onceEach, sum, type Fixed } from '../values';
import {
  byReadingDate,
  dayPaid,
  looseRowsOf,
  ownStandings,
  statedSum,
  surplusOn,
  type OwnStandings,
  type Standing,
} from './standing';

export interface Balance {
  /** One for each of the ledger's entries, in their order. */
  standings: readonly Standing[];
  /** The standings with something due, oldest first. */
  dues: readonly Standing[];
  /** How far refunds and a supplier's adjustments exceed the credit. It is due, but on no reading. */
  overRefunded: Fixed;
  due: Fixed;
  /** The surplus that is left once every due is covered. Under a supplier it is on the supplier's own ledger. */
  credit: Fixed;
}

/** Changes the standings in place. */
function coverDues({ standings, surplus }: OwnStandings): Balance {
  const overRefunded = surplus < 0n ? -surplus : 0n;
  let credit = surplus + overRefunded;
  for (const standing of standings) {
    if (credit === 0n) break;
    standing.covered = standing.due < credit ? standing.due : credit;
    standing.due -= standing.covered;
    credit -= standing.covered;
  }
  return balanceWith(standings, { overRefunded, credit });
}

function balanceWith(
  standings: Standing[],
  { overRefunded, credit }: Pick<Balance, 'overRefunded' | 'credit'>,
): Balance {
  const dues = standings.filter(({ due }) => due > 0n);
  return { standings, dues, overRefunded, due: dueOn(dues) + overRefunded, credit };
}

/** A supplier's meters all get new ledgers when one changes, so their standings are copied and not reckoned again. */
const ownStandingsOf: (ledger: Ledger) => OwnStandings = onceEach((ledger: Ledger) => {
  if (!ledger.alone) return ownStandings(ledger);
  const { standings, surplus } = ownStandingsOf(ledger.alone);
  const uncovered = ({ entry, rows, paid, covered, due }: Standing): Standing => ({
    ledger,
    entry,
    rows,
    paid,
    covered: 0n,
    due: covered === 0n ? due : due + covered,
    deferred: 0n,
  });
  return { standings: standings.map(uncovered), surplus };
});

export const passedOnIn = ({ passedOn = [] }: Ledger, range: DayRange): Fixed =>
  sum(passedOn.map(({ day, amount }) => (isInRange(day, range) ? amount : 0n)));

/** The part of a meter's standings and surplus that counts with one supplier, or with none. */
function ownStandingsIn(ledger: Ledger, range: DayRange): OwnStandings {
  const whole = ownStandingsOf(ledger);
  const passedOn = passedOnIn(ledger, range);
  if (range.after === BEFORE_ALL && range.through === AFTER_ALL) return { ...whole, surplus: whole.surplus + passedOn };
  if (range.after === AFTER_ALL) return { standings: [], surplus: 0n };
  const standings = whole.standings.filter(({ entry }) => isInRange(entry.reading.takenOn, range));
  const loose = looseRowsOf(ledger).filter((row) => isInRange(dayPaid(row), range));
  return { standings, surplus: sum(standings.map(surplusOn)) + statedSum(loose) + passedOn };
}

/** Covers the dues of all of a supplier's meters from one surplus, oldest first. */
const sharedBalanceOf = onceEach((account: SupplierAccount): Balance & { owed: Fixed } => {
  const parts = account.supplies.map((supply) => ownStandingsIn(supply.ledger, supply));
  const paid = isLiveAccount(account) ? statedSum(account.ledger.payments) : 0n;
  const { dues, due, credit, overRefunded } = coverDues({
    standings: parts.flatMap(({ standings }) => standings.filter((one) => one.due > 0n)).sort(byReadingDate),
    surplus: paid + sum(parts.map(({ surplus }) => surplus)) - sum(account.adjustments.map(({ amount }) => amount)),
  });
  const defers = hasInstalments(account);
  for (const standing of defers ? dues : []) [standing.deferred, standing.due] = [standing.due, 0n];
  return { ...balanceWith([], { overRefunded: defers ? 0n : overRefunded, credit }), owed: due - credit };
});

/** What follows a meter's last supplier, which is all of its history if it never had one. */
const ownBalanceOf = onceEach((ledger: Ledger): Balance =>
  coverDues(ownStandingsIn(ledger, { after: ledger.supplies?.at(-1)?.through ?? BEFORE_ALL, through: AFTER_ALL })),
);

/** A ledger's amounts against its payments: the one reckoning that every screen and document shows. */
export const balanceOf: (ledger: Ledger) => Balance = onceEach((ledger: Ledger): Balance => {
  const { account, supplies = [] } = ledger;
  if (account && isSupplierLedger(ledger)) return sharedBalanceOf(account);
  // Each supplier settles its own part of the standings, in place.
  for (const supply of supplies) sharedBalanceOf(supply.account);
  const own = ownBalanceOf(ledger);
  return supplies.length === 0 ? own : balanceWith(ownStandingsOf(ledger).standings, own);
});

/** Amounts and adjustments less payments, due or not: the supplier's, if there is one. A credit is below zero. */
export function netOwed(ledger: Ledger): Fixed {
  if (ledger.account) return sharedBalanceOf(ledger.account).owed;
  const { due, credit } = ownBalanceOf(ledger);
  return due - credit;
}

/** `entry` is one of the ledger's. */
export const standingOf = (ledger: Ledger, entry: Entry): Standing =>
  balanceOf(ledger).standings[ledger.entries.indexOf(entry, indexFrom(ledger, entry.reading.takenOn))] as Standing;

/** One meter's credit covers another's dues only under one supplier. Otherwise they are different bills. */
export const totalDue = (ledgers: readonly Ledger[]): Fixed => sum(ledgers.map((ledger) => balanceOf(ledger).due));

/** Instalments run ahead of the readings as a rule, and that is no credit to speak of. */
export const isInCredit = (ledger: Ledger): boolean => balanceOf(ledger).credit > 0n && !hasInstalments(ledger.account);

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

export const isPaidInFull = (standing: Standing): boolean =>
  standing.due === 0n && standing.deferred === 0n && isPaidAtAll(standing);
