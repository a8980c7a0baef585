import {
  CHANGED_FIELDS,
  changedFields,
  CLOCK_TOLERANCE_MS,
  deletedAtOf,
  fieldGroup,
  fieldsToSave,
  stampAfter,
  stampOf,
  TABLES,
  typedBodyUpkeep,
  type Edit,
  type FieldValues,
  type RowChange,
} from '@meters/core';
import { stateOf, type StoredRecord } from './record';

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
  const { table, id } = edit;
  const state = stateOf(table, record);
  const current: FieldValues = { ...TABLES[table].defaults, ...state?.fields };
  const changed = changedFields(edit, current);
  const deleted = state && !edit.forGood && edit.deleted === Boolean(state.deletedAt) ? undefined : edit.deleted;
  if (changed.length === 0 && (deleted === undefined || !state)) return null;

  const replaced = [
    ...changed.flatMap((field) => fieldGroup(table, field)),
    ...(deleted === undefined ? [] : ['deletedAt']),
  ];
  const updatedAt = edit.automatic
    ? stampAfter(
        0,
        state &&
          replaced
            .map((field) => stampOf(state, field))
            .sort()
            .pop(),
      )
    : stampAfter(nowMs, state?.updatedAt);
  const values = fieldsToSave(edit, changed, !state, updatedAt);
  if (state) Object.assign(values, typedBodyUpkeep(edit, changed, current));
  // A new row leaves its defaults unsaid. An edit carries each group whole.
  const sent = state ? Object.keys(values).flatMap((field) => fieldGroup(table, field)) : Object.keys(values);
  const pick = (source: FieldValues): FieldValues => Object.fromEntries(sent.map((field) => [field, source[field]]));

  const change: RowChange = { fields: CHANGED_FIELDS[table].parse(pick({ ...current, ...values })), updatedAt };
  if (deleted !== undefined) change.deletedAt = deletedAtOf(edit, new Date(nowMs).toISOString());
  const leap = record.queue &&
    state &&
    nowMs - Date.parse(state.updatedAt) > CLOCK_TOLERANCE_MS && { stampBeforeLeap: state.updatedAt };
  return {
    record: { ...record, ...leap, refused: undefined, queue: enqueue(record.queue ?? [], change) },
    undo: state
      ? { table, id, fields: pick(current), ...(deleted !== undefined && { deleted: !deleted }) }
      : { table, id, deleted: true },
  };
}
