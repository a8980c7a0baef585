import {
  applyChange,
  daySchema,
  groupBy,
  idSchema,
  parentLinks,
  sameValue,
  TABLE_NAMES,
  TABLES,
  timestampSchema,
  type FieldValues,
  type KeyedRow,
  type Row,
  type RowChange,
  type RowState,
  type TableName,
} from '@meters/core';
import { z } from 'zod';

/** All that the device holds of one row, under one key. */
export interface StoredRecord {
  /** The row as the server is known to hold it. */
  synced?: RowState;
  /** Edits that the server has not confirmed, oldest first. They lie over `synced`. */
  queue?: RowChange[];
  /** Queued changes up to this stamp may be on other devices already, as when a server has lost them. */
  sharedUpTo?: string;
  /** The queue's last stamp before the clock leapt ahead. An edit that is stamped afresh must still beat it. */
  stampBeforeLeap?: string;
  /** Why the server last refused the queue. The next edit clears it. */
  refused?: { code: string; message: string };
  /** The row was already deleted when it came into this account's store. */
  joinedDeleted?: boolean;
  /** What never leaves the device, such as a reading's cached results or a photo's upload state. */
  local?: FieldValues;
}

/** A record with the row that it amounts to. */
export interface HeldRecord<T extends TableName = TableName> extends KeyedRow<T> {
  readonly record: StoredRecord;
  /** Whether its queue is to be sent. */
  awaitsPush: boolean;
}

const REQUIRED_FIELDS = new Map(
  TABLE_NAMES.map((table) => [
    table,
    Object.keys(TABLES[table].fields.shape).filter((field) => !(field in TABLES[table].defaults)),
  ]),
);

/**
 * Rows are copies of these. V8 turns an object that is given many fields one by one into a hash table, which takes ten
 * times as long to copy, but it does not do that to a parsed one.
 */
const BLANK_ROWS = new Map(
  TABLE_NAMES.map((table) => {
    const required = Object.fromEntries(REQUIRED_FIELDS.get(table)?.map((field) => [field, null]) ?? []);
    const row = { id: '', updatedAt: '', deletedAt: null, ...TABLES[table].defaults, ...required };
    return [table, JSON.parse(JSON.stringify(row)) as FieldValues];
  }),
);

export const recordKey = (table: TableName, id: string): string => `${table}/${id}`;

/** Records of one table, by their first parent: a meter's readings together. They are packed and pushed in these groups. */
export const byParent = (records: readonly HeldRecord[]): HeldRecord[][] => [
  ...groupBy(records, ({ table, row }) => (row as FieldValues | null)?.[parentLinks(table)[0]?.field ?? '']).values(),
];

/** What was deleted before sign-in stays on the device, until it is restored or the server turns out to have the row. */
const awaitsPush = ({ queue, synced, joinedDeleted }: StoredRecord, row: HeldRecord['row']): boolean =>
  Boolean(queue?.length) && !(joinedDeleted && !synced && row?.deletedAt);

export function stateOf(table: TableName, { synced, queue = [] }: StoredRecord): RowState | undefined {
  let state = synced;
  for (const change of queue) state = applyChange(table, state, change);
  return state;
}

function rowOf(table: TableName, id: string, state: RowState | undefined): Row<TableName> | null {
  if (!state || !REQUIRED_FIELDS.get(table)?.every((field) => field in state.fields)) return null;
  const { fields, updatedAt, deletedAt } = state;
  return { ...BLANK_ROWS.get(table), ...fields, id, updatedAt, deletedAt } as Row<TableName>;
}

/** Keeps the row's identity where only its bookkeeping changed, so that nothing is recomputed or redrawn. */
export function holdRecord(table: TableName, id: string, record: StoredRecord, before?: HeldRecord): HeldRecord {
  const row = rowOf(table, id, stateOf(table, record));
  return {
    table,
    id,
    record,
    awaitsPush: awaitsPush(record, row),
    row: before?.row && before.row.updatedAt === row?.updatedAt && sameValue(before.row, row) ? before.row : row,
  };
}

/** Each of these schemas is only its pattern, which is several times quicker to test without zod around it. */
const PATTERNS = new Map<unknown, RegExp | undefined>(
  [idSchema, daySchema, timestampSchema].map((schema) => [schema, schema.def.pattern]),
);

export function isValid(schema: z.ZodType, value: unknown): boolean {
  const { def } = schema as z.ZodNullable<z.ZodType> | z.ZodString;
  if (def.type === 'nullable') return value === null || isValid(def.innerType, value);
  const pattern = PATTERNS.get(schema);
  return pattern ? typeof value === 'string' && pattern.test(value) : z.validate(schema, value);
}

export function isSound(table: TableName, { fields, updatedAt, deletedAt, stamps }: RowState): boolean {
  const shape: Record<string, z.ZodType> = TABLES[table].fields.shape;
  for (const field in fields) {
    const schema = shape[field];
    if (schema && !isValid(schema, fields[field])) return false;
  }
  const isDeletionSound = deletedAt === null || isValid(timestampSchema, deletedAt);
  return typeof stamps === 'object' && isDeletionSound && isValid(timestampSchema, updatedAt);
}

/** It holds nothing of its row, as when a refused new row is discarded, and is not stored. */
export const isEmptyRecord = ({ record }: HeldRecord): boolean => !record.synced && !record.queue?.length;

/** Throws if the text is not a record of this table. */
export function parseRecord(table: TableName, id: string, text: string): HeldRecord {
  const record = JSON.parse(text) as StoredRecord;
  const state = stateOf(table, record);
  if (!state || !isSound(table, state)) throw new Error(`Not a ${table} record.`);
  return holdRecord(table, id, record);
}
