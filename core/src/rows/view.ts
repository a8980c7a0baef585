import type { Ledger } from '../ledger';
import { withTicks } from '../reminders/ticks';
import {
  SETTINGS_ID,
  type Attachment,
  type Household,
  type Note,
  type Reminder,
  type TableName,
  type Template,
} from '../schemas';
import type { SupplierAccount } from '../suppliers/account';
import { SUPPLIER_TABLES, withoutSuppliers, withSuppliers } from '../suppliers/link';
import { EARLIEST_DAY, type Day } from '../values';
import { oldestFirst, openLedgers, refreshLedgers, type StoredSummary } from './ledgers';
import type { KeyedRow, RowReader } from './row-index';

/** The live rows as screens read them. Each part keeps its identity until its own rows change. */
export interface RowsView {
  /** The day up to which services have their bills. */
  today: Day;
  currency: string | undefined;
  /** Oldest first. */
  households: readonly Household[];
  /** By meter id, in each home's order. Archived meters are here; those under a deleted household are not. */
  ledgers: ReadonlyMap<string, Ledger>;
  /** Each home's suppliers, oldest first. A deleted one is here while it has payments. */
  accounts: readonly SupplierAccount[];
  /** Not deleted themselves. Reach them from a visible owner or payment. */
  attachments: readonly Attachment[];
  notes: readonly Note[];
  reminders: readonly Reminder[];
  templates: readonly Template[];
}

export const EMPTY_VIEW: RowsView = {
  today: EARLIEST_DAY,
  currency: undefined,
  households: [],
  ledgers: new Map(),
  accounts: [],
  attachments: [],
  notes: [],
  reminders: [],
  templates: [],
};

function viewWith(
  before: RowsView,
  rows: RowReader,
  touches: (...names: TableName[]) => boolean,
  { today, ledgers, accounts }: Pick<RowsView, 'today' | 'ledgers' | 'accounts'>,
): RowsView {
  return {
    today,
    currency: rows.live('settings', SETTINGS_ID)?.currency,
    households: touches('household') ? oldestFirst(rows.allLive('household')) : before.households,
    ledgers,
    accounts,
    attachments: touches('attachment') ? oldestFirst(rows.allLive('attachment')) : before.attachments,
    notes: touches('note') ? rows.allLive('note') : before.notes,
    reminders: touches('reminder', 'reminderTick')
      ? rows.allLive('reminder').map((reminder) => withTicks(rows, reminder))
      : before.reminders,
    templates: touches('template') ? rows.allLive('template') : before.templates,
  };
}

/** The view at launch. `rows` may change afterwards only once `refreshView` has seen the change: see `openLedgers`. */
export const openView = (rows: RowReader, today: Day, storedSummary: StoredSummary = () => undefined): RowsView =>
  viewWith(EMPTY_VIEW, rows, () => true, {
    today,
    ...withSuppliers(EMPTY_VIEW, rows, openLedgers(rows, today, storedSummary), today),
  });

/** `changed` has each changed row, and what it was before. Only the meters among them are recomputed. */
export function refreshView(
  before: RowsView,
  rows: RowReader,
  changed: readonly KeyedRow[],
  today: Day = before.today,
): RowsView {
  const tables = new Set(changed.map(({ table }) => table));
  const touches = (...names: TableName[]): boolean => names.some((name) => tables.has(name));
  const { ledgers, accounts } =
    today !== before.today || touches('household', 'meter', 'tariff', 'reading', 'payment', ...SUPPLIER_TABLES)
      ? withSuppliers(before, rows, refreshLedgers(withoutSuppliers(before), rows, changed, today), today)
      : before;
  return viewWith(before, rows, touches, { today, ledgers, accounts });
}
