import {
  changeSchema,
  checkPushedChange,
  EARLIEST_STAMP,
  type Change,
  type CheckedChange,
  type FieldValues,
  type StampedRow,
  type TableName,
} from '../schemas';
import { changesBeyond } from './changes';
import { applyChange, stampOf, type RowChange, type RowState } from './merge';

// Format 1 kept a payment in four fields of its reading. Format 2 keeps it in a row with the reading's id.
// Lifting keeps every stamp, so devices and servers may upgrade in any order and still merge to the same rows.

const PAYMENT_FIELDS = ['paid', 'paidOn', 'paidAmount', 'paymentId'];
const MOVED_OR_DROPPED: Partial<Record<TableName, string[]>> = { reading: PAYMENT_FIELDS, attachment: ['orphaned'] };

/** The format 2 rows that have the changed row's id. */
export type StoredStates = (table: TableName) => RowState | undefined;

const fieldsWhere = (fields: FieldValues, keeps: (name: string) => boolean): FieldValues =>
  Object.fromEntries(Object.entries(fields).filter(([name]) => keeps(name)));

const isEmpty = ({ fields, deletedAt }: Change): boolean => deletedAt === undefined && Object.keys(fields).length === 0;

/** A deletion goes along, because format 1 added a deleted reading's sum to the next reading. */
function paymentChanges(change: Change, stored: StoredStates): Change[] {
  const { id } = change;
  const table = 'payment';
  const moved: Change = {
    ...change,
    table,
    fields: fieldsWhere(change.fields, (name) => PAYMENT_FIELDS.includes(name)),
  };
  const changes: Change[] = isEmpty(moved)
    ? []
    : [{ table, id, fields: { readingId: id }, updatedAt: EARLIEST_STAMP }, moved];
  if (changes.length === 0 && !stored(table)) return [];

  const reading = applyChange('reading', stored('reading'), change);
  const { meterId } = reading.fields;
  return meterId ? [...changes, { table, id, fields: { meterId }, updatedAt: stampOf(reading, 'meterId') }] : changes;
}

/** The changes of format 2 that one of format 1 stands for. */
export function liftChange(change: Change, stored: StoredStates): Change[] {
  const gone = MOVED_OR_DROPPED[change.table];
  if (!gone) return [change];
  const rest = { ...change, fields: fieldsWhere(change.fields, (name) => !gone.includes(name)) };
  if (isEmpty(rest)) rest.updatedAt = EARLIEST_STAMP;
  return change.table === 'reading' ? [...paymentChanges(change, stored), rest] : [rest];
}

/** The rows of format 2 once a row's changes of format 1 are laid over `lifted`. */
export function liftChanges(
  table: TableName,
  id: string,
  changes: readonly RowChange[],
  lifted: readonly StampedRow[] = [],
): StampedRow[] {
  const rows = new Map(lifted.map((row) => [row.table, row]));
  for (const change of changes) {
    for (const part of liftChange({ table, id, ...change }, (name) => rows.get(name))) {
      rows.set(part.table, { table: part.table, id, ...applyChange(part.table, rows.get(part.table), part) });
    }
  }
  return [...rows.values()];
}

/** The rows of format 2 that one of format 1 becomes. It reads no clock and no other row. */
export const lift = (table: TableName, id: string, state: RowState): StampedRow[] =>
  liftChanges(table, id, changesBeyond(table, state, undefined));

export const needsLifting = (table: TableName): boolean => table in MOVED_OR_DROPPED;

/** `checkPushedChange` for a call that states no format. What it gives goes through `liftChange`. */
export function checkFormatOneChange(input: unknown): CheckedChange {
  const { data: change } = changeSchema.safeParse(input);
  if (!change) return checkPushedChange(input);
  if (change.table === 'payment') {
    return { error: { code: 'invalid-change', message: 'table: a call that changes payments must state its format' } };
  }
  const parts = liftChange(change, () => undefined).map(checkPushedChange);
  return parts.find(({ error }) => error || change.table !== 'reading') ?? { change };
}
