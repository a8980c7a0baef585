import { TABLE_NAMES, TABLES, type FieldValues, type ParentLink, type Row, type TableName } from '../schemas';
import type { Edit } from './edit';
import type { RowReader } from './row-index';

type Link = ParentLink<string, TableName>;

export const parentLinks = (table: TableName): readonly Link[] => (TABLES[table].parents ?? []) as readonly Link[];

function liveParents(rows: RowReader, { field, table, key }: Link, child: FieldValues): Row<TableName>[] {
  const value = child[field];
  if (typeof value !== 'string') return [];
  return key ? rows.liveWhere(table, key, value) : [rows.live(table, value) ?? []].flat();
}

/** A row under a deleted parent is hidden, whichever of the two arrived first. */
export function isShown(rows: RowReader, table: TableName, row: Row<TableName>): boolean {
  const links = parentLinks(table);
  const showsIt = (link: Link): boolean =>
    liveParents(rows, link, row).some((parent) => isShown(rows, link.table, parent));
  return row.deletedAt === null && (links.length === 0 || links.some(showsIt));
}

/** The edits that delete rows of a table and all that would be left with no parent, parents first. */
export function deletionOf(rows: RowReader, table: TableName, ids: string | readonly string[]): Edit[] {
  const chosen = [ids].flat();
  const edits = chosen.map((id): Edit => ({ table, id, deleted: true }));
  const going = new Map([[table, new Set(chosen)]]);
  const keepsIt = (link: Link, row: FieldValues): boolean =>
    liveParents(rows, link, row).some(({ id }) => !going.get(link.table)?.has(id));

  for (const child of TABLE_NAMES.slice(TABLE_NAMES.indexOf(table) + 1)) {
    const links = parentLinks(child);
    const atRisk = links.flatMap(({ field, table: parent, key = 'id' }) =>
      [...(going.get(parent) ?? [])].flatMap((id) =>
        rows.liveWhere(child, field, (rows.stored(parent, id) as FieldValues | undefined)?.[key]),
      ),
    );
    const lost = new Set(atRisk.filter((row) => !links.some((link) => keepsIt(link, row))).map(({ id }) => id));
    going.set(child, lost);
    for (const id of lost) edits.push({ table: child, id, deleted: true });
  }
  return edits;
}
