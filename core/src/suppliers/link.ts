import type { Ledger } from '../ledger';
import { balanceOf, byReadingDate, shareOut, statedSum } from '../payments';
import type { RowReader, RowsView } from '../rows';
import {
  makeRow,
  type InstalmentPlan,
  type PaymentShare,
  type Row,
  type Supplier,
  type SupplierBill,
  type TableName,
} from '../schemas';
import { addDays, compareText, monthOf, toFixed, type Day, type Fixed } from '../values';
import {
  adjustedOverlap,
  AFTER_ALL,
  BEFORE_ALL,
  isInRange,
  isLiveAccount,
  type DayRange,
  type SupplierAccount,
  type Supply,
} from './account';
import { isEarlyDebit } from './instalments';

type Ledgers = RowsView['ledgers'];

interface LinkedHome {
  /** The rows and ledgers that it was made from. */
  inputs: readonly object[];
  accounts: SupplierAccount[];
  ledgers: Ledger[];
}

const CHILD_TABLES = ['instalmentPlan', 'supplierBill', 'settlement'] as const;
export const SUPPLIER_TABLES = ['supplier', ...CHILD_TABLES] as const;

/** Of two versions for one month, the one that counts is last. */
const byStart = (a: InstalmentPlan, b: InstalmentPlan): number =>
  compareText(monthOf(a.validFrom) + a.enteredAt + a.id, monthOf(b.validFrom) + b.enteredAt + b.id);

const byLastDay = (a: Row<'supplierBill' | 'settlement'>, b: typeof a): number =>
  compareText(a.lastDay + a.id, b.lastDay + b.id);

/** Two devices may each have entered and accepted one bill. Only the first then counts as accepted. */
function acceptedOnce(stored: readonly SupplierBill[]): SupplierBill[] {
  const bills: SupplierBill[] = [];
  for (const bill of stored) bills.push(adjustedOverlap(bills, bill) ? { ...bill, adjustments: null } : bill);
  return bills;
}

function openAccount(rows: RowReader, supplier: Supplier, payments: readonly PaymentShare[]): SupplierAccount {
  const { id, householdId, name, deletedAt } = supplier;
  const own = <T extends TableName>(table: T): Row<T>[] => (deletedAt ? [] : rows.liveWhere(table, 'supplierId', id));
  const meter = makeRow('meter', id, { householdId, name, utility: 'other', unit: '', zoneCount: 1, digitCapacity: 4 });
  const ledger: Ledger = { meter, tariffs: [], entries: [], payments: payments.filter((row) => row.supplierId === id) };
  return (ledger.account = {
    supplier,
    ledger,
    supplies: [],
    plans: own('instalmentPlan').sort(byStart),
    bills: acceptedOnce(own('supplierBill').sort(byLastDay)),
    settlements: own('settlement').sort(byLastDay),
    adjustments: [],
  });
}

/** A meter's time with each of these suppliers. Its time with any other goes to the one that follows. */
function suppliesOf(ledger: Ledger, accounts: readonly SupplierAccount[]): Supply[] {
  const { pastSuppliers, supplierId: current } = ledger.meter;
  let range: DayRange = { after: BEFORE_ALL, through: BEFORE_ALL };
  return [...pastSuppliers, { supplierId: current, through: AFTER_ALL }].flatMap(({ supplierId, through }) => {
    const account = accounts.find(({ supplier }) => supplier.id === supplierId);
    if (!account || through < range.through) return [];
    range = { after: range.through, through };
    return { ...range, account, ledger };
  });
}

/**
 * Gives a deleted supplier's payments to its meters, oldest dues first. No row changes for that, so neither restoring
 * the supplier nor an instalment that another device sends late can lose or double one.
 */
function passOnPayments(account: SupplierAccount, supplies: readonly Supply[]): void {
  const dues = supplies
    .flatMap((supply) =>
      balanceOf(supply.ledger.alone as Ledger)
        .dues.filter(({ entry }) => isInRange(entry.reading.takenOn, supply))
        .map(({ entry, due }) => ({ supply, entry, due })),
    )
    .sort(byReadingDate);
  const recipients: { supply: Supply; due: Fixed }[] =
    dues.length > 0 ? dues : supplies.slice(0, 1).map((supply) => ({ supply, due: 0n }));
  const sums = new Map<Supply, Fixed>();
  for (const [{ supply }, share] of shareOut(statedSum(account.ledger.payments), recipients, ({ due }) => due)) {
    sums.set(supply, (sums.get(supply) ?? 0n) + share);
  }
  for (const [{ ledger, after }, amount] of sums) {
    ledger.passedOn = [...(ledger.passedOn ?? []), { day: addDays(after, 1), amount }];
  }
}

/** The accounts and the ledgers are new, and are changed in place. */
function link(accounts: readonly SupplierAccount[], ledgers: readonly Ledger[]): void {
  const live = accounts.filter(isLiveAccount);
  const supplies = ledgers.flatMap((ledger) => suppliesOf(ledger, live));
  for (const account of live) {
    account.supplies = supplies.filter((supply) => supply.account === account);
    account.adjustments = account.bills
      .flatMap((bill) => (bill.adjustments ?? []).map((part) => ({ ...part, bill, amount: toFixed(part.amount) })))
      .filter(({ meterId }) => account.supplies.some(({ ledger }) => ledger.meter.id === meterId));
  }
  for (const ledger of ledgers) {
    ledger.supplies = supplies.filter((supply) => supply.ledger === ledger);
    ledger.account = ledger.supplies.find(({ through }) => through === AFTER_ALL)?.account;
    ledger.adjustments = live.flatMap((one) => one.adjustments.filter(({ meterId }) => meterId === ledger.meter.id));
  }
  const everySupply = ledgers.flatMap((ledger) => suppliesOf(ledger, accounts));
  for (const gone of accounts.filter((account) => !isLiveAccount(account))) {
    passOnPayments(
      gone,
      everySupply.filter(({ account }) => account === gone),
    );
  }
}

function linkHome(
  rows: RowReader,
  householdId: string,
  all: Ledgers,
  today: Day,
  before: LinkedHome | undefined,
): LinkedHome {
  const supplied = [...all.values()].filter(
    ({ meter }) => meter.householdId === householdId && (meter.supplierId || meter.pastSuppliers.length > 0),
  );
  // A supplier that was deleted before sign-in never reaches the other devices, but its payments do.
  const unknown = (id: string): Supplier => {
    const row = makeRow('supplier', id, { householdId, name: rows.live('household', householdId)?.name ?? '' });
    return { ...row, deletedAt: row.updatedAt };
  };
  const payments = rows.liveWhere('payment', 'householdId', householdId).filter((row) => !isEarlyDebit(row, today));
  const ids = new Set(rows.liveWhere('supplier', 'householdId', householdId).map(({ id }) => id));
  for (const { supplierId } of payments) if (supplierId) ids.add(supplierId);
  const suppliers = [...ids]
    .map((id) => rows.stored('supplier', id) ?? unknown(id))
    .sort((a, b) => compareText(a.createdAt + a.id, b.createdAt + b.id));

  const children = suppliers.flatMap(({ id }) =>
    CHILD_TABLES.flatMap((table) => rows.liveWhere(table, 'supplierId', id)),
  );
  const inputs = [...supplied, ...suppliers, ...children, ...payments];
  if (before?.inputs.length === inputs.length && inputs.every((input, at) => input === before.inputs[at]))
    return before;

  const accounts = suppliers.map((supplier) => openAccount(rows, supplier, payments));
  const ledgers = accounts.length > 0 ? supplied.map((alone): Ledger => ({ ...alone, alone })) : [];
  link(accounts, ledgers);
  return { inputs, accounts, ledgers };
}

const linkedHomes = new WeakMap<SupplierAccount, LinkedHome>();

export const withoutSuppliers = (view: RowsView): RowsView => ({
  ...view,
  ledgers: new Map([...view.ledgers].map(([meterId, ledger]) => [meterId, ledger.alone ?? ledger])),
});

/**
 * Joins meters and suppliers. Meters that share a balance get new ledgers together, so that whatever is cached for one
 * of them follows a payment or a reading of another.
 */
export function withSuppliers(
  before: RowsView,
  rows: RowReader,
  alone: Ledgers,
  today: Day,
): Pick<RowsView, 'ledgers' | 'accounts'> {
  const ledgers = new Map(alone);
  const accounts = rows.allLive('household').flatMap(({ id }) => {
    const known = before.accounts.find(({ supplier }) => supplier.householdId === id);
    const home = linkHome(rows, id, alone, today, known && linkedHomes.get(known));
    for (const ledger of home.ledgers) ledgers.set(ledger.meter.id, ledger);
    for (const account of home.accounts) linkedHomes.set(account, home);
    return home.accounts;
  });
  const isSame = accounts.length === before.accounts.length && accounts.every((one) => before.accounts.includes(one));
  return { ledgers, accounts: isSame ? before.accounts : accounts };
}
