import type { Ledger } from '../ledger';
import type { Share } from '../payments';
import type { RowsView } from '../rows';
import type { InstalmentPlan, Settlement, Supplier, SupplierBill } from '../schemas';
import type { Day, Fixed } from '../values';

export const BEFORE_ALL: Day = '0000-01-01';
export const AFTER_ALL: Day = '9999-12-31';

/** The days after one, up to and including another. */
export interface DayRange {
  after: Day;
  through: Day;
}

export interface DatedSum {
  day: Day;
  amount: Fixed;
}

/** The readings of one meter that count with one supplier. It ends at `AFTER_ALL` until the meter leaves. */
export interface Supply extends DayRange {
  account: SupplierAccount;
  ledger: Ledger;
}

/** One meter's part of the difference between an accepted bill and our amounts. */
export interface Adjustment {
  bill: SupplierBill;
  meterId: string;
  amount: Fixed;
}

/** A supplier with all that counts in its balance. Never changed once built, so its identity is a safe cache key. */
export interface SupplierAccount {
  /** It may be deleted. Its payments are then still listed, and have passed to its meters. */
  supplier: Supplier;
  /** Holds what was paid to the supplier itself, so that it is listed, searched and proven like any meter's. */
  ledger: Ledger;
  supplies: readonly Supply[];
  /** These three are oldest first. */
  plans: readonly InstalmentPlan[];
  bills: readonly SupplierBill[];
  settlements: readonly Settlement[];
  adjustments: readonly Adjustment[];
}

/** What the view adds to a ledger that has to do with a supplier. */
export interface SupplierLinks {
  /** Today's supplier. */
  account?: SupplierAccount;
  /** Oldest first. */
  supplies?: readonly Supply[];
  adjustments?: readonly Adjustment[];
  /** The meter's part of what was paid to suppliers that have been deleted. */
  passedOn?: readonly DatedSum[];
  /** The ledger without these links. */
  alone?: Ledger;
}

type Accounts = Pick<RowsView, 'accounts'>;

export const isInRange = (day: Day, { after, through }: DayRange): boolean => day > after && day <= through;

export const isLiveAccount = ({ supplier }: SupplierAccount): boolean => supplier.deletedAt === null;

export const findAccount = ({ accounts }: Accounts, supplierId: string | undefined): SupplierAccount | undefined =>
  accounts.find((account) => account.supplier.id === supplierId && isLiveAccount(account));

export const hasInstalments = (account: SupplierAccount | undefined): boolean => Boolean(account?.plans.length);

/** Whether it is a supplier's own ledger, which stands for no meter. */
export const isSupplierLedger = (ledger: Ledger): boolean => ledger.account?.ledger === ledger;

/** The ledger that holds a meter's credit and takes its advances: its supplier's, or else its own. */
export const payeeOf = (ledger: Ledger): Ledger => ledger.account?.ledger ?? ledger;

/** Every ledger that can have payments: the meters', and then the suppliers'. */
export const ledgersWithPayments = ({ ledgers, accounts }: Pick<RowsView, 'ledgers'> & Accounts): Ledger[] => [
  ...ledgers.values(),
  ...accounts.map(({ ledger }) => ledger),
];

/** The meters that the supplier has today. */
export const suppliedLedgers = ({ supplies }: SupplierAccount): Ledger[] =>
  supplies.flatMap(({ ledger, through }) => (through === AFTER_ALL ? ledger : []));

/** Those too that have left it. */
export const everSuppliedLedgers = ({ supplies }: SupplierAccount): Ledger[] => [
  ...new Set(supplies.map(({ ledger }) => ledger)),
];

/** The meters that a ledger's payments are for. */
export const ledgersBehind = (ledger: Ledger): Ledger[] =>
  ledger.account && isSupplierLedger(ledger) ? everSuppliedLedgers(ledger.account) : [ledger];

/** Today's and the earlier ones. */
export const suppliersOf = (ledger: Ledger): Supplier[] =>
  (ledger.supplies ?? [ledger]).flatMap(({ account }) => account?.supplier ?? []);

/** The supplier with which a payment counts. */
export const supplierOfShare = ({ ledger, entry, day }: Share): Supplier | undefined =>
  (ledger.supplies?.find((supply) => isInRange(entry?.reading.takenOn ?? day, supply)) ?? ledger).account?.supplier;

export const settledThrough = ({ settlements }: SupplierAccount): Day => settlements.at(-1)?.lastDay ?? BEFORE_ALL;

/** Another bill that adjusts some of the same amounts. One may start on the day on which the one before it ends. */
export const adjustedOverlap = (others: readonly SupplierBill[], bill: SupplierBill): SupplierBill | undefined =>
  others.find(
    (other) =>
      other.id !== bill.id &&
      other.adjustments?.length &&
      other.firstDay < bill.lastDay &&
      bill.firstDay < other.lastDay &&
      other.meters.some(({ meterId }) => bill.meters.some((meter) => meter.meterId === meterId)),
  );
