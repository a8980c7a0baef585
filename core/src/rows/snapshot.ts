import { TABLES, type Row, type TableName, type Timestamp } from '../schemas';
import { stampAfter } from '../sync';
import { changedFields, deletedAtOf, fieldsToSave, type Edit } from './edit';
import { RowIndex, type KeyedRow, type RowReader } from './row-index';
import { refreshView, type RowsView } from './view';

/** Rows, with all that follows from them. */
export interface Snapshot {
  rows: RowReader;
  view: RowsView;
}

/** How things would stand if the edits were saved at `now`. It stores nothing, and rebuilds only what they touch. */
export function withEdits(before: Snapshot, edits: readonly Edit[], now: Timestamp): Snapshot & { rows: RowIndex } {
  const rows = new RowIndex(before.rows);
  const changed: KeyedRow[] = [];
  for (const edit of edits) {
    const { table, id, deleted } = edit;
    const old = rows.stored(table, id);
    const current = old ?? { ...TABLES[table].defaults, id, deletedAt: null };
    const fields = changedFields(edit, current);
    if (fields.length === 0 && (deleted === undefined || !old)) continue;

    const updatedAt = old ? stampAfter(Date.parse(now), old.updatedAt) : now;
    const row = { ...current, ...fieldsToSave(edit, fields, !old, updatedAt), updatedAt } as Row<TableName>;
    if (deleted !== undefined) row.deletedAt = deletedAtOf(edit, now);
    rows.put({ table, id, row });
    changed.push({ table, id, row }, { table, id, row: old ?? null });
  }
  return { rows, view: refreshView(before.view, rows, changed) };
}
