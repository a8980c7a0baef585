import {
  CHANGED_FIELDS,
  fieldGroup,
  stampAfter,
  TABLES,
  type Fields,
  type FieldValues,
  type NewFields,
  type Row,
  type RowChange,
  type TableName,
  type Timestamp,
} from '@meters/core';
import { sameValue, stateOf, type StoredRecord } from './record';

/** One change that the user makes to one row. `deleted: false` undoes a deletion. */
export interface Edit {
  table: TableName;
  id: string;
  fields?: FieldValues;
  deleted?: boolean;
}

export const insert = <T extends TableName>(table: T, id: string, fields: NewFields<T>): Edit => ({
  table,
  id,
  fields,
});

/** Names only what differs from `seen`, so that a form left open does not undo what sync brought meanwhile. */
export function update<T extends TableName>(table: T, seen: Row<T>, fields: Partial<Fields<T>>): Edit {
  const differs = (field: string): boolean =>
    field in fields && !sameValue((fields as FieldValues)[field], (seen as FieldValues)[field]);
  const changed = Object.entries(fields).filter(([field]) => fieldGroup(table, field).some(differs));
  return { table, id: seen.id, fields: Object.fromEntries(changed) };
}

const MOVES_ENTERED_AT = ['takenOn', 'values', 'validFrom', 'zoneRates'];

function automaticFields(
  { table, fields = {}, deleted }: Edit,
  changed: readonly string[],
  isNew: boolean,
  at: Timestamp,
): FieldValues {
  return {
    ...(isNew && 'createdAt' in TABLES[table].defaults && !fields.createdAt && { createdAt: at }),
    ...(changed.some((field) => MOVES_ENTERED_AT.includes(field)) && !('enteredAt' in fields) && { enteredAt: at }),
    // Said with each deletion, so that an old mark never brings back a photo that the user removed on purpose.
    ...(table === 'attachment' && deleted && { orphaned: fields.orphaned ?? false }),
  };
}

/** Older changes give up what the new one replaces, so a queue stays no larger than its row. */
function enqueue(queue: readonly RowChange[], change: RowChange): RowChange[] {
  const remainders = queue.map(({ fields, updatedAt, deletedAt }): RowChange => ({
    fields: Object.fromEntries(Object.entries(fields).filter(([field]) => !(field in change.fields))),
    updatedAt,
    ...(deletedAt !== undefined && change.deletedAt === undefined && { deletedAt }),
  }));
  return [
    ...remainders.filter(({ fields, deletedAt }) => deletedAt !== undefined || Object.keys(fields).length > 0),
    change,
  ];
}

/** The record with the edit queued, and the edit that takes it back. None if it changes nothing. */
export function queueEdit(
  record: StoredRecord,
  edit: Edit,
  nowMs: number,
): { record: StoredRecord; undo: Edit } | null {
  const { table, id, fields: given = {} } = edit;
  const state = stateOf(table, record);
  const current: FieldValues = { ...TABLES[table].defaults, ...state?.fields };
  const changed = Object.keys(given).filter(
    (field) => given[field] !== undefined && !sameValue(given[field], current[field]),
  );
  const deleted = edit.deleted === Boolean(state?.deletedAt) ? undefined : edit.deleted;
  if (changed.length === 0 && (deleted === undefined || !state)) return null;

  const updatedAt = stampAfter(nowMs, state?.updatedAt);
  const values: FieldValues = automaticFields(edit, changed, !state, updatedAt);
  for (const field of changed) values[field] = given[field];
  // A new row leaves its defaults unsaid. An edit carries each group whole.
  const sent = state ? Object.keys(values).flatMap((field) => fieldGroup(table, field)) : Object.keys(values);
  const pick = (source: FieldValues): FieldValues => Object.fromEntries(sent.map((field) => [field, source[field]]));

  const change: RowChange = { fields: CHANGED_FIELDS[table].parse(pick({ ...current, ...values })), updatedAt };
  if (deleted !== undefined) change.deletedAt = deleted ? updatedAt : null;
  return {
    record: { ...record, refused: undefined, queue: enqueue(record.queue ?? [], change) },
    undo: state
      ? { table, id, fields: pick(current), ...(deleted !== undefined && { deleted: !deleted }) }
      : { table, id, deleted: true },
  };
}
