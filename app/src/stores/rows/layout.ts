import { DELETED_FOR_GOOD, groupBy, TABLE_NAMES, type TableName } from '@meters/core';
import type { DiskWrite } from '@/lib/disk.types';
import { packText } from './pack-text';
import { byParent, isEmptyRecord, recordKey, type HeldRecord } from './record';
import type { RecordReader } from './record-index';

export const PACK_PREFIX = 'pack/';
const PACK_SIZE = 500;
const MOST_LOOSE = 99;
/** A few changes in each of many packs stay loose, or each page of a sync could rewrite the whole table. */
const MOST_REWRITTEN_PER_LOOSE = 20;
/** A parent with this many records gets packs of its own, so that a launch can read one meter without the others. */
const LEAST_OWN_PACK_SIZE = 12;

interface Pack {
  key: string;
  ids(): readonly string[];
}

interface TableLayout {
  packs: Pack[];
  /** The ids of the records under keys of their own. Such a record counts over an older copy in a pack. */
  loose: Set<string>;
}

/** Where each table's records are on the disk. */
export type Layout = Record<TableName, TableLayout>;

export const emptyLayout = (): Layout =>
  Object.fromEntries(
    TABLE_NAMES.map((table): [string, TableLayout] => [table, { packs: [], loose: new Set() }]),
  ) as Layout;

/** A packed copy would bring back a record whose own key is removed, and would keep text that was deleted for good. */
const allowsNoOlderCopy = (held: HeldRecord): boolean =>
  isEmptyRecord(held) || held.row?.deletedAt === DELETED_FOR_GOOD;

function evenParts(records: HeldRecord[]): HeldRecord[][] {
  const count = Math.ceil(records.length / PACK_SIZE);
  const edge = (part: number): number => Math.round((part * records.length) / count);
  return Array.from({ length: count }, (_, part) => records.slice(edge(part), edge(part + 1)));
}

function intoPacks(records: readonly HeldRecord[]): HeldRecord[][] {
  const groups = byParent(records);
  const isLarge = (group: HeldRecord[]): boolean => group.length >= LEAST_OWN_PACK_SIZE;
  return [...groups.filter(isLarge), groups.filter((group) => !isLarge(group)).flat()].flatMap(evenParts);
}

function planTable(
  table: TableName,
  before: TableLayout,
  changed: readonly HeldRecord[],
  records: RecordReader,
): [TableLayout, DiskWrite[]] {
  // A table with no pack may have been filled by an upgrade.
  if (changed.length === 0 && before.packs.length > 0) return [before, []];
  const loose = new Set([...before.loose, ...changed.map(({ id }) => id)]);
  const removes = before.packs.length > 0 && changed.some(allowsNoOlderCopy);
  const isCrowded = loose.size > MOST_LOOSE;
  const isOutdated = (ids: readonly string[]): boolean => ids.length < PACK_SIZE / 2 || ids.some((id) => loose.has(id));
  const outdated = new Set(removes || isCrowded ? before.packs.filter((pack) => isOutdated(pack.ids())) : []);
  const rewritten = [...outdated].flatMap((pack) => pack.ids());

  if (!removes && !(isCrowded && rewritten.length <= loose.size * MOST_REWRITTEN_PER_LOOSE)) {
    const textOf = (held: HeldRecord): string | null => (isEmptyRecord(held) ? null : JSON.stringify(held.record));
    return [{ packs: before.packs, loose }, changed.map((held) => [recordKey(table, held.id), textOf(held)])];
  }

  const members = [...new Set([...rewritten, ...loose])]
    .map((id) => records.held(table, id) as HeldRecord)
    .filter((held) => !isEmptyRecord(held));
  const packs = before.packs.filter((pack) => !outdated.has(pack));
  const writes = new Map<string, string | null>();
  for (const packed of intoPacks(members)) {
    const ids = packed.map(({ id }) => id);
    const key = PACK_PREFIX + recordKey(table, ids[0] as string);
    packs.push({ key, ids: () => ids });
    writes.set(key, packText(table, packed));
  }
  for (const { key } of outdated) if (!writes.has(key)) writes.set(key, null);
  for (const id of before.loose) writes.set(recordKey(table, id), null);
  return [{ packs, loose: new Set() }, [...writes]];
}

/** The writes that store the changed records, and the layout once the disk has taken them. */
export function planWrites(
  before: Layout,
  changed: readonly HeldRecord[],
  records: RecordReader,
): { layout: Layout; writes: DiskWrite[] } {
  const layout = { ...before };
  const byTable = groupBy(changed, ({ table }) => table);
  const writes = TABLE_NAMES.flatMap((table) => {
    const [after, tableWrites] = planTable(table, before[table], byTable.get(table) ?? [], records);
    layout[table] = after;
    return tableWrites;
  });
  return { layout, writes };
}
