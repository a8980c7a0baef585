import { TABLES, type Change, type FieldValues, type StampedRow, type TableName, type Timestamp } from '../schemas';
import { DAY_MS } from '../values';

/** A change without its row's key, as a row's own record queues it. */
export type RowChange = Omit<Change, 'table' | 'id'>;

/** A stamped row without its key. */
export type RowState = Omit<StampedRow, 'table' | 'id'>;

/** The fields that are sent and merged with this one, itself included. */
export function fieldGroup(table: TableName, field: string): readonly string[] {
  const groups: readonly (readonly string[])[] = TABLES[table].groups ?? [];
  return groups.find((group) => group.includes(field)) ?? [field];
}

/** When a field, or `deletedAt`, was last set. Empty if it never was. */
export function stampOf(state: RowState, field: string): Timestamp {
  const isSet = field === 'deletedAt' ? state.deletedAt !== null : field in state.fields;
  return state.stamps[field] ?? (isSet ? state.updatedAt : '');
}

export function stateOfChange({ fields, updatedAt, deletedAt }: RowChange): RowState {
  // An undo needs a stamp of its own, or it would read as "never deleted".
  return {
    fields,
    updatedAt,
    deletedAt: deletedAt ?? null,
    stamps: deletedAt === null ? { deletedAt: updatedAt } : {},
  };
}

/** A tie compares whole groups, so that it never pairs one edit's date with another's values. */
function winsTie(table: TableName, a: RowState, b: RowState, field: string): boolean {
  if (field === 'deletedAt') return JSON.stringify(a.deletedAt) > JSON.stringify(b.deletedAt);
  for (const name of fieldGroup(table, field)) {
    // Nearly every tie is between a change and its own copy from the server.
    if (a.fields[name] === b.fields[name]) continue;
    const [textA, textB] = [JSON.stringify(a.fields[name] ?? null), JSON.stringify(b.fields[name] ?? null)];
    if (textA !== textB) return textA > textB;
  }
  return false;
}

/** Whether `a` holds the value of this field, or of `deletedAt`, that counts over `b`'s. */
export function winsField(table: TableName, a: RowState, b: RowState, field: string): boolean {
  const stampA = stampOf(a, field);
  const stampB = stampOf(b, field);
  return stampA === stampB ? winsTie(table, a, b, field) : stampA > stampB;
}

/** The later stamp wins, field by field. Order and repetition do not matter. */
export function mergeStates(table: TableName, stored: RowState | null | undefined, incoming: RowState): RowState {
  if (!stored) return incoming;
  const updatedAt = incoming.updatedAt > stored.updatedAt ? incoming.updatedAt : stored.updatedAt;
  const winnerOf = (field: string): RowState => (winsField(table, incoming, stored, field) ? incoming : stored);
  const fields: FieldValues = { ...stored.fields, ...incoming.fields };
  const stamps: RowState['stamps'] = {};

  for (const field of Object.keys(fields)) {
    const winner = winnerOf(field);
    const stamp = stampOf(winner, field);
    fields[field] = winner.fields[field];
    if (stamp < updatedAt) stamps[field] = stamp;
  }

  const deletion = winnerOf('deletedAt');
  const deletionStamp = stampOf(deletion, 'deletedAt');
  if (deletionStamp && (deletionStamp < updatedAt || deletion.deletedAt === null)) stamps.deletedAt = deletionStamp;
  return { fields, updatedAt, deletedAt: deletion.deletedAt, stamps };
}

export const applyChange = (table: TableName, stored: RowState | null | undefined, change: RowChange): RowState =>
  mergeStates(table, stored, stateOfChange(change));

/** A stamp that beats `last` whatever the clock says. */
export const stampAfter = (nowMs: number, last: Timestamp | null | undefined): Timestamp =>
  new Date(last ? Math.max(nowMs, Date.parse(last) + 1) : nowMs).toISOString();

/** Clocks that are further apart than any wrong time zone explains count as wrong. */
export const CLOCK_TOLERANCE_MS = 2 * DAY_MS;
