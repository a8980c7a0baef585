import { DELETED_FOR_GOOD, isShown, parentLinks, type RowReader } from '../rows';
import { TABLE_NAMES, type FieldValues, type Row, type TableName, type Timestamp } from '../schemas';
import { compareText, DAY_MS } from '../values';

export const RESTORABLE_DAYS = 30;
export const RESTORABLE_MS = RESTORABLE_DAYS * DAY_MS;

/** Format 1 read the clock anew for each row of one deletion, so a child's time can be this far after its parent's. */
const CASCADE_MS = 60_000;

export type TableRow = { [T in TableName]: { table: T; row: Row<T> } }[TableName];

/** All that went in one save. */
export interface Deletion {
  deletedAt: Timestamp;
  /** The rows that the user deleted, parents' tables first. The first one names the deletion. */
  chosen: [TableRow, ...TableRow[]];
  /** The rows that were deleted because their parent was. */
  children: TableRow[];
  /** Rows under these that the deleting device did not know of. They are live, but out of sight. */
  hidden: TableRow[];
  /** Other deletions that took a parent of the chosen rows, which cannot show again without it. */
  needs: Set<Deletion>;
}

export const keyOfDeletion = ({ chosen: [{ table, row }] }: Deletion): string => `${table}/${row.id}`;

export const rowsOfDeletion = ({ chosen, children, hidden }: Deletion): TableRow[] => chosen.concat(children, hidden);

interface GoneRow {
  row: Row<TableName>;
  deletion: Deletion;
}

const valueOf = (row: FieldValues, field: string): unknown => row[field];

/** Gives the parents, among the rows that are gone, of any row of one table. */
function goneParentsFinder(table: TableName, gone: Map<TableName, GoneRow[]>): (row: FieldValues) => GoneRow[] {
  const lookups = parentLinks(table).flatMap(({ field, table: parentTable, key = 'id' }) => {
    const byValue = new Map<unknown, GoneRow>();
    for (const parent of gone.get(parentTable) ?? []) {
      const value = valueOf(parent.row, key);
      const other = byValue.get(value);
      if (value !== null && (!other || byLatest(parent.deletion, other.deletion) < 0)) byValue.set(value, parent);
    }
    return byValue.size > 0 ? [{ field, byValue }] : [];
  });
  return (row) => lookups.flatMap(({ field, byValue }) => byValue.get(row[field]) ?? []);
}

const liveUnderGone = (rows: RowReader, table: TableName, gone: Map<TableName, GoneRow[]>): Row<TableName>[] =>
  parentLinks(table).flatMap(({ field, table: parentTable, key = 'id' }) =>
    (gone.get(parentTable) ?? []).flatMap(({ row }) => rows.liveWhere(table, field, valueOf(row, key))),
  );

const byLatest = (a: Deletion, b: Deletion): number => compareText(b.deletedAt, a.deletedAt);

function wentWith({ row }: TableRow, parent: GoneRow): boolean {
  const delay = Date.parse(row.deletedAt ?? '') - Date.parse(parent.deletion.deletedAt);
  return delay >= 0 && delay <= CASCADE_MS;
}

/** Every deletion, however old, the latest first. It reads only what is gone, and knows tables by their parents. */
export function allDeletions(rows: RowReader): Deletion[] {
  const deletions = new Map<string, Deletion>();
  const gone = new Map<TableName, GoneRow[]>();

  function addChosen(item: TableRow, deletedAt: Timestamp): Deletion {
    // All that is deleted for good has one time, which says nothing about what went together.
    const key = deletedAt === DELETED_FOR_GOOD ? `${item.table}/${item.row.id}` : deletedAt;
    const known = deletions.get(key);
    known?.chosen.push(item);
    const deletion = known ?? { deletedAt, chosen: [item], children: [], hidden: [], needs: new Set() };
    deletions.set(key, deletion);
    return deletion;
  }

  /** `parent` is the last of the row's parents to have gone, if any has. */
  function assign(item: TableRow, parent: GoneRow | undefined): Deletion | undefined {
    const { table, row } = item;
    const hasNoOther = parent && !isShown(rows, table, { ...row, deletedAt: null });
    if (row.deletedAt === null) {
      if (hasNoOther) parent.deletion.hidden.push(item);
      return hasNoOther ? parent.deletion : undefined;
    }
    if (parent && wentWith(item, parent)) {
      parent.deletion.children.push(item);
      return parent.deletion;
    }
    const deletion = addChosen(item, row.deletedAt);
    if (hasNoOther) deletion.needs.add(parent.deletion);
    return deletion;
  }

  for (const table of TABLE_NAMES) {
    const goneParentsOf = goneParentsFinder(table, gone);
    const goneHere: GoneRow[] = [];
    for (const row of new Set(rows.allDeleted(table).concat(liveUnderGone(rows, table, gone)))) {
      const [parent] = goneParentsOf(row).sort((a, b) => byLatest(a.deletion, b.deletion));
      const deletion = assign({ table, row } as TableRow, parent);
      if (deletion) goneHere.push({ row, deletion });
    }
    gone.set(table, goneHere);
  }
  return [...deletions.values()].sort(byLatest);
}

/** A row that was changed long after it was deleted shows that the deleting device's clock was behind. */
function isMisdated({ deletedAt, chosen, children }: Deletion): boolean {
  return chosen.concat(children).some(({ table, row }) => {
    // The server changes a photo's row when it erases the file.
    const changedAt = table === 'attachment' ? row.createdAt : row.updatedAt;
    return changedAt !== null && Date.parse(changedAt) - Date.parse(deletedAt) >= RESTORABLE_MS;
  });
}

const ageOf = ({ deletedAt }: Deletion, nowMs: number): number => nowMs - Date.parse(deletedAt);

/** Nobody knows how old a misdated deletion is, so it stays until it is deleted for good. */
const isRestorable = (deletion: Deletion, nowMs: number): boolean =>
  deletion.deletedAt !== DELETED_FOR_GOOD && (ageOf(deletion, nowMs) < RESTORABLE_MS || isMisdated(deletion));

export const recentDeletions = (rows: RowReader, nowMs: number): Deletion[] =>
  allDeletions(rows).filter((deletion) => isRestorable(deletion, nowMs));

/** A file that is still there this long after its deletion points to a wrong clock, then or now. */
const IMPLAUSIBLE_AGE_MS = 365 * DAY_MS;

/** The deleted attachments whose files a device may erase. */
export function erasableFileIds(rows: RowReader, nowMs: number): Set<string> {
  const isOver = (deletion: Deletion): boolean =>
    deletion.deletedAt === DELETED_FOR_GOOD ||
    (ageOf(deletion, nowMs) < IMPLAUSIBLE_AGE_MS && !isRestorable(deletion, nowMs));
  const items = allDeletions(rows).filter(isOver).flatMap(rowsOfDeletion);
  return new Set(items.flatMap(({ table, row }) => (table === 'attachment' && row.deletedAt ? row.id : [])));
}
