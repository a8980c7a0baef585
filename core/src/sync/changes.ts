import type { TableName, Timestamp } from '../schemas';
import { compareText } from '../values';
import { stampOf, winsField, type RowChange, type RowState } from './merge';

/** What `state` has that `known` lacks or has older: changes under their own stamps, oldest first. */
export function changesBeyond(table: TableName, state: RowState, known: RowState | undefined): RowChange[] {
  const changes = new Map<Timestamp, RowChange>();
  for (const field of [...Object.keys(state.fields), 'deletedAt']) {
    const updatedAt = stampOf(state, field);
    if (!updatedAt || (known && !winsField(table, state, known, field))) continue;
    const change = changes.get(updatedAt) ?? { fields: {}, updatedAt };
    if (field === 'deletedAt') change.deletedAt = state.deletedAt;
    else change.fields[field] = state.fields[field];
    changes.set(updatedAt, change);
  }
  return [...changes.values()].sort((a, b) => compareText(a.updatedAt, b.updatedAt));
}
