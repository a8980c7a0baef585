import {
  TABLES,
  type Fields,
  type FieldValues,
  type NewFields,
  type Row,
  type TableName,
  type Timestamp,
  type TypedBody,
} from '../schemas';
import { bodiesReplaced, fieldGroup, hasTypedBody } from '../sync';

/** One change that the user makes to one row. `deleted: false` undoes a deletion. */
export interface Edit {
  table: TableName;
  id: string;
  fields?: FieldValues;
  deleted?: boolean;
  /** With `deleted`, also on a row that is deleted already: it is no longer offered for restoring, and its file goes. */
  forGood?: boolean;
  /** Made by the app itself. It takes the earliest stamp that counts, so any user's edit wins, and is not undone. */
  automatic?: boolean;
  /** Saves the fields that keep their value too, so that an edit of several rows wins or loses a race as one. */
  restates?: boolean;
  /** The text that the user had before them, where sync may have brought another since. */
  seenText?: TypedBody;
}

/** The `deletedAt` of a row that was deleted for good: so long ago that nothing keeps it, on any device. */
export const DELETED_FOR_GOOD: Timestamp = '1970-01-01T00:00:00.000Z';

/** All rows of one save get the same `deletedAt`, whatever their stamps. That is how they are restored together. */
export const deletedAtOf = ({ deleted, forGood }: Edit, savedAt: Timestamp): Timestamp | null =>
  deleted ? (forGood ? DELETED_FOR_GOOD : savedAt) : null;

export const sameValue = (a: unknown, b: unknown): boolean =>
  a === b || (typeof a === 'object' && JSON.stringify(a) === JSON.stringify(b));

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
  const seenText = 'replacedBodies' in seen && differs('body') && { seenText: seen as TypedBody };
  return { table, id: seen.id, fields: Object.fromEntries(changed), ...seenText };
}

/** The fields to which an edit gives another value than they have in `current`. */
export const changedFields = ({ fields = {}, restates }: Edit, current: FieldValues): string[] =>
  Object.keys(fields).filter(
    (field) => fields[field] !== undefined && (restates || !sameValue(fields[field], current[field])),
  );

/** What an edit of a stored note or template sets beside its own fields, so that sync can tell a race from a rewrite. */
export function typedBodyUpkeep(edit: Edit, changed: readonly string[], current: FieldValues): FieldValues {
  if (!hasTypedBody(edit.table)) return {};
  // A text that is deleted for good leaves no digest from which a short one could be guessed.
  if (edit.forGood) return { replacedBodies: null };
  const sendsBody = fieldGroup(edit.table, 'body').some((field) => changed.includes(field));
  return {
    ...(changed.length > 0 && current.isOtherVersion === true && { isOtherVersion: false }),
    ...(sendsBody && { replacedBodies: bodiesReplaced(edit.seenText ?? (current as TypedBody)) }),
  };
}

/** The changed fields of an edit, with those that its table sets by itself when such an edit is saved. */
export function fieldsToSave(
  { table, fields = {} }: Edit,
  changed: readonly string[],
  isNew: boolean,
  at: Timestamp,
): FieldValues {
  const { defaults, entered = [] } = TABLES[table];
  const values: FieldValues = {
    ...(isNew && 'createdAt' in defaults && !fields.createdAt && { createdAt: at }),
    ...(entered.some((field) => changed.includes(field)) && !('enteredAt' in fields) && { enteredAt: at }),
  };
  for (const field of changed) values[field] = fields[field];
  return values;
}
