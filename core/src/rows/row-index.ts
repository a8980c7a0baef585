import { TABLE_NAMES, type FieldValues, type Row, type TableName } from '../schemas';

/** A row under its key. There is no row while sync has brought only some of its fields. */
export interface KeyedRow<T extends TableName = TableName> {
  table: T;
  id: string;
  row: Row<T> | null;
}

export interface RowReader {
  /** A row, also a deleted one. */
  stored<T extends TableName>(table: T, id: string): Row<T> | undefined;
  /** A row, unless it is deleted. Its parent may be deleted. */
  live<T extends TableName>(table: T, id: string): Row<T> | undefined;
  allStored<T extends TableName>(table: T): Row<T>[];
  allLive<T extends TableName>(table: T): Row<T>[];
  /** After the first call for a table, it reads only the rows that have been deleted. */
  allDeleted<T extends TableName>(table: T): Row<T>[];
  /** The live rows that have a value in a field. After the first call for a field, it reads only those rows. */
  liveWhere<T extends TableName>(table: T, field: string, value: unknown): Row<T>[];
}

/** For each value of a field, the items that have it, by id. */
type FieldIndex<T extends TableName = TableName> = Map<unknown, Map<string, KeyedRow<T>>>;

const isLive = <T extends TableName>(row: Row<T> | undefined): row is Row<T> => row?.deletedAt === null;

const valueIn = (item: KeyedRow | undefined, field: string): unknown => (item?.row as FieldValues | undefined)?.[field];

function addToIndex(index: FieldIndex, field: string, item: KeyedRow): void {
  const value = valueIn(item, field);
  if (value != null && !index.get(value)?.set(item.id, item)) index.set(value, new Map([[item.id, item]]));
}

/** Rows by key and by field. One made over a `base` holds changes that are not saved yet. */
export class RowIndex<Item extends KeyedRow = KeyedRow> implements RowReader {
  private readonly tables = Object.fromEntries(
    TABLE_NAMES.map((table) => [table, { items: new Map(), indexes: new Map() }]),
  ) as Record<TableName, { items: Map<string, Item>; indexes: Map<string, FieldIndex> }>;

  constructor(private readonly base?: RowReader) {}

  put(item: Item): void {
    const { items, indexes } = this.tables[item.table];
    for (const [field, index] of indexes) {
      const old = valueIn(items.get(item.id), field);
      if (old !== valueIn(item, field)) index.get(old)?.delete(item.id);
      addToIndex(index, field, item);
    }
    items.set(item.id, item);
  }

  /** What was put here, parents first. */
  own(): Item[] {
    return ([] as Item[]).concat(...TABLE_NAMES.map((table) => [...this.ownOf(table).values()]));
  }

  protected ownOf<T extends TableName>(table: T): ReadonlyMap<string, Item & KeyedRow<T>> {
    return this.tables[table].items as Map<string, Item & KeyedRow<T>>;
  }

  stored<T extends TableName>(table: T, id: string): Row<T> | undefined {
    const item = this.ownOf(table).get(id);
    return item ? (item.row ?? undefined) : this.base?.stored(table, id);
  }

  live<T extends TableName>(table: T, id: string): Row<T> | undefined {
    const row = this.stored(table, id);
    return isLive(row) ? row : undefined;
  }

  allStored<T extends TableName>(table: T): Row<T>[] {
    const own = this.ownOf(table);
    const rows = this.base?.allStored(table).filter(({ id }) => !own.has(id)) ?? [];
    for (const { row } of own.values()) if (row) rows.push(row);
    return rows;
  }

  allLive<T extends TableName>(table: T): Row<T>[] {
    return this.allStored(table).filter(isLive);
  }

  allDeleted<T extends TableName>(table: T): Row<T>[] {
    const ids = new Set(this.base?.allDeleted(table).map(({ id }) => id));
    for (const together of this.indexOf(table, 'deletedAt').values()) for (const id of together.keys()) ids.add(id);
    return [...ids].flatMap((id) => this.stored(table, id) ?? []).filter((row) => row.deletedAt !== null);
  }

  liveWhere<T extends TableName>(table: T, field: string, value: unknown): Row<T>[] {
    const own = this.ownOf(table);
    const below = this.base?.liveWhere(table, field, value) ?? [];
    const rows = own.size > 0 ? below.filter(({ id }) => !own.has(id)) : below;
    for (const { row } of this.indexOf(table, field).get(value)?.values() ?? []) {
      if (row?.deletedAt === null) rows.push(row);
    }
    return rows;
  }

  private indexOf<T extends TableName>(table: T, field: string): FieldIndex<T> {
    const { items, indexes } = this.tables[table];
    const index: FieldIndex = indexes.get(field) ?? new Map();
    if (!indexes.has(field)) for (const item of items.values()) addToIndex(index, field, item);
    indexes.set(field, index);
    return index as FieldIndex<T>;
  }
}
