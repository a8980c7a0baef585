import { DELETED_FOR_GOOD, type Edit } from '../rows';
import { SETTINGS_ID, type StampedRow, type TableName } from '../schemas';
import { changesBeyond, mergeStates, otherVersionOf, type RowState } from '../sync';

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
  /** Set where the two differ. Amounts are never converted. */
  currencies: { inBackup: string; onDevice: string; kept: string } | null;
}

/** Counts what a user would: the shares of one transfer are one payment, and an unmarked one is none. */
function countOf(rows: readonly StampedRow[]): RowCounts {
  const seen = new Map<TableName, Set<unknown>>();
  for (const { table, id, fields } of rows) {
    if (table === 'payment' && !fields.paid) continue;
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

function currenciesOf(rows: readonly StampedRow[], stateOnDevice: StateOnDevice): RestorePlan['currencies'] {
  const [theirs, ours] = [rows.find(({ table }) => table === 'settings'), stateOnDevice('settings', SETTINGS_ID)];
  if (!theirs || !ours) return null;
  const [inBackup, onDevice, kept] = [theirs, ours, mergeStates('settings', ours, theirs)].map(
    ({ fields }) => fields.currency as string | undefined,
  );
  return inBackup && onDevice && kept && inBackup !== onDevice ? { inBackup, onDevice, kept } : null;
}

/** Merges as a sync does: field by field, the later edit wins. So restoring twice changes nothing. */
export function planRestore(rows: readonly StampedRow[], stateOnDevice: StateOnDevice): RestorePlan {
  const newer: StampedRow[] = [];
  const deletedSince: StampedRow[] = [];
  const going: StampedRow[] = [];
  const revivals: Edit[] = [];
  for (const row of rows) {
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
    currencies: currenciesOf(rows, stateOnDevice),
  };
}
