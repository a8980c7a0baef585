import { buildLedger, withLostReplacements, type Ledger } from '../ledger';
import { withKeptFigures } from '../payments';
import { withTicks } from '../reminders/ticks';
import {
  SETTINGS_ID,
  type Attachment,
  type Household,
  type Note,
  type Reminder,
  type Row,
  type TableName,
  type Template,
} from '../schemas';
import { compareText } from '../values';
import { isShown } from './parents';
import type { KeyedRow, RowReader } from './row-index';

/** The live rows as screens read them. Each part keeps its identity until its own rows change. */
export interface RowsView {
  currency: string | undefined;
  /** Oldest first. */
  households: readonly Household[];
  /** By meter id, in each home's order. Archived meters are here; those under a deleted household are not. */
  ledgers: ReadonlyMap<string, Ledger>;
  /** Not deleted themselves. Reach them from a visible owner or payment. */
  attachments: readonly Attachment[];
  notes: readonly Note[];
  reminders: readonly Reminder[];
  templates: readonly Template[];
}

export const EMPTY_VIEW: RowsView = {
  currency: undefined,
  households: [],
  ledgers: new Map(),
  attachments: [],
  notes: [],
  reminders: [],
  templates: [],
};

const oldestFirst = <T extends Pick<Household, 'createdAt' | 'id'>>(rows: T[]): T[] =>
  rows.sort((a, b) => compareText(a.createdAt ?? '', b.createdAt ?? '') || compareText(a.id, b.id));

function inWalkingOrder(rows: RowReader, meters: Row<'meter'>[]): Row<'meter'>[] {
  function position({ id, householdId }: Row<'meter'>): number {
    const index = rows.live('household', householdId)?.meterOrder.indexOf(id) ?? -1;
    return index < 0 ? Number.MAX_SAFE_INTEGER : index;
  }
  return oldestFirst(meters).sort((a, b) => position(a) - position(b));
}

const meterIdOf = ({ row }: KeyedRow): unknown => row && 'meterId' in row && row.meterId;

function refreshLedgers(
  before: RowsView['ledgers'],
  rows: RowReader,
  changed: readonly KeyedRow[],
): RowsView['ledgers'] {
  const withNewEntries = new Set(changed.filter(({ table }) => table !== 'payment').map(meterIdOf));
  const withNewPayments = new Set(changed.filter(({ table }) => table === 'payment').map(meterIdOf));
  const meters = rows.allLive('meter').filter((meter) => isShown(rows, 'meter', meter));
  return new Map(
    inWalkingOrder(rows, meters).map((meter) => {
      const kept = before.get(meter.id);
      const own = <T extends TableName>(table: T): Row<T>[] => rows.liveWhere(table, 'meterId', meter.id);
      const readings = (): Row<'reading'>[] => withLostReplacements(meter, own('reading'), rows.allDeleted('reading'));
      const isBuilt = kept?.meter === meter && !withNewEntries.has(meter.id);
      const built = isBuilt ? kept : buildLedger(meter, own('tariff'), readings(), kept);
      const payments = kept && !withNewPayments.has(meter.id) ? kept.payments : own('payment').map(withKeptFigures);
      return [meter.id, built.payments === payments ? built : { ...built, payments }];
    }),
  );
}

/** `changed` has each changed row, and what it was before. Only the meters among them are recomputed. */
export function refreshView(before: RowsView, rows: RowReader, changed: readonly KeyedRow[]): RowsView {
  const tables = new Set(changed.map(({ table }) => table));
  const touches = (...names: TableName[]): boolean => names.some((name) => tables.has(name));
  return {
    currency: rows.live('settings', SETTINGS_ID)?.currency,
    households: touches('household') ? oldestFirst(rows.allLive('household')) : before.households,
    ledgers: touches('household', 'meter', 'tariff', 'reading', 'payment')
      ? refreshLedgers(before.ledgers, rows, changed)
      : before.ledgers,
    attachments: touches('attachment') ? oldestFirst(rows.allLive('attachment')) : before.attachments,
    notes: touches('note') ? rows.allLive('note') : before.notes,
    reminders: touches('reminder', 'reminderTick')
      ? rows.allLive('reminder').map((reminder) => withTicks(rows, reminder))
      : before.reminders,
    templates: touches('template') ? rows.allLive('template') : before.templates,
  };
}
