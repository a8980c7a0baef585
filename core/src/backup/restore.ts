import { DELETED_FOR_GOOD, type Edit } from '../rows';
import { SETTINGS_ID, type StampedRow, type TableName } from '../schemas';
import { changesBeyond, mergeStates, otherVersionOf, withOwnCurrency, type RowState } from '../sync';

export type StateOnDevice = (table: TableName, id: string) => RowState | undefined;

export type RowCounts = Partial<Record<TableName, number>>;

/** What a backup's rows would do to a device's. */
export interface RestorePlan {
  /** The rows that have something which the device lacks or has older. */
  newer: StampedRow[];
  /** The edits that would bring back what was deleted after the backup was made. */
  revivals: Edit[];
  holds: RowCounts;
  deletedSince: RowCounts;
  /** What the device still shows, though it had been deleted where the backup was made. */
  going: RowCounts;
}

/** Counts what a user would: the shares of one transfer are one payment, and hidden rows are nothing. */
function countOf(rows: readonly StampedRow[]): RowCounts {
  const seen = new Map<TableName, Set<unknown>>();
  for (const { table, id, fields } of rows) {
    if ((table === 'payment' && !fields.paid) || (table === 'reading' && fields.isWorkedOut)) continue;
    seen.set(table, (seen.get(table) ?? new Set()).add((table === 'payment' && fields.paymentId) || id));
  }
  return Object.fromEntries([...seen].map(([table, ids]) => [table, ids.size]));
}

/** Deleting for good blanks a row's texts, so those come from the backup. Any other later edit stays. */
function revivalOf({ table, id, fields }: StampedRow, merged: RowState): Edit {
  const isBlank = ([name]: [string, unknown]): boolean => (merged.fields[name] ?? '') === '';
  const blanked = merged.deletedAt === DELETED_FOR_GOOD ? Object.entries(fields).filter(isBlank) : [];
  return { table, id, deleted: false, fields: Object.fromEntries(blanked) };
}

/** Amounts are never converted. So the device keeps its default currency, and the homes that are new to it keep theirs. */
function keepingCurrencies(rows: readonly StampedRow[], stateOnDevice: StateOnDevice): readonly StampedRow[] {
  const [theirs, ours] = [rows.find(({ table }) => table === 'settings'), stateOnDevice('settings', SETTINGS_ID)].map(
    (settings) => settings?.fields.currency as string | undefined,
  );
  if (!ours || theirs === ours) return rows;
  return rows
    .filter(({ table }) => table !== 'settings')
    .map((row) =>
      row.table === 'household' && !stateOnDevice(row.table, row.id)
        ? { ...row, ...withOwnCurrency(row, theirs) }
        : row,
    );
}

/** Merges as a sync does: field by field, the later edit wins. So restoring twice changes nothing. */
export function planRestore(rows: readonly StampedRow[], stateOnDevice: StateOnDevice): RestorePlan {
  const newer: StampedRow[] = [];
  const deletedSince: StampedRow[] = [];
  const going: StampedRow[] = [];
  const revivals: Edit[] = [];
  for (const row of keepingCurrencies(rows, stateOnDevice)) {
    const own = stateOnDevice(row.table, row.id);
    const otherText = own?.deletedAt ? undefined : otherVersionOf(row.table, row.id, own, row);
    const hasUnseenText = otherText && !stateOnDevice(row.table, otherText.id);
    if (!own || hasUnseenText || changesBeyond(row.table, row, own).length > 0) newer.push(row);
    if (!own || Boolean(own.deletedAt) === Boolean(row.deletedAt)) continue;
    const merged = mergeStates(row.table, own, row);
    if (!merged.deletedAt) continue;
    (row.deletedAt ? going : deletedSince).push(row);
    if (!row.deletedAt) revivals.push(revivalOf(row, merged));
  }
  return {
    newer,
    revivals,
    holds: countOf(rows.filter(({ deletedAt }) => !deletedAt)),
    deletedSince: countOf(deletedSince),
    going: countOf(going),
  };
}
