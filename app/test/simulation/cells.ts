import { fieldGroup } from '@meters/core';

// The merge rule once more, written apart from the app's so that the app can be held to it.
// A row is `{ field: { value, stamp } }`, with `deletedAt` among the fields.

export const PAYMENT_FIELDS = ['paid', 'paidOn', 'paidAmount', 'paymentId'];

export const cellsOf = ({ fields, deletedAt, updatedAt: stamp }) =>
  Object.fromEntries(
    Object.entries({ ...fields, deletedAt })
      .filter(([, value]) => value !== undefined)
      .map(([field, value]) => [field, { value, stamp }]),
  );

export const valuesOf = (cells) =>
  Object.fromEntries(Object.entries(cells).map(([field, { value }]) => [field, value]));

export const lastStampOf = (cells) =>
  Object.values(cells).reduce((last, { stamp }) => (stamp > last ? stamp : last), '');

/** The cells of `incoming` that count over those of `stored`. */
export function winningCells(table, stored, incoming) {
  const groupOf = (field) =>
    table === 'reading' && PAYMENT_FIELDS.includes(field) ? PAYMENT_FIELDS : fieldGroup(table, field);
  const textOf = (cells, field) =>
    groupOf(field)
      .map((name) => JSON.stringify(cells[name]?.value ?? null))
      .join();
  const wins = ([field, { stamp }]) =>
    stamp === stored[field]?.stamp
      ? textOf(incoming, field) > textOf(stored, field)
      : stamp > (stored[field]?.stamp ?? '');
  return Object.fromEntries(Object.entries(incoming).filter(wins));
}

/** Rows by `table/id`. */
export class CellRows extends Map {
  merge(key, cells) {
    const stored = this.get(key) ?? {};
    this.set(key, { ...stored, ...winningCells(key.split('/')[0], stored, cells) });
  }

  all(table) {
    return [...this]
      .filter(([key]) => key.startsWith(`${table}/`))
      .map(([key, cells]) => ({ id: key.split('/')[1], ...valuesOf(cells) }));
  }

  live(table) {
    return this.all(table).filter(({ deletedAt }) => !deletedAt);
  }
}

/** One change for each stamp, oldest first. */
export const changesOf = (cells) =>
  [...new Set(Object.values(cells).map(({ stamp }) => stamp))].sort().map((updatedAt) => {
    const { deletedAt, ...fields } = valuesOf(
      Object.fromEntries(Object.entries(cells).filter(([, { stamp }]) => stamp === updatedAt)),
    );
    return { fields, updatedAt, ...(deletedAt !== undefined && { deletedAt }) };
  });

export function stateOfCells(cells) {
  const { deletedAt = null, ...fields } = valuesOf(cells);
  const updatedAt = lastStampOf(cells);
  const stated = Object.entries(cells).filter(
    ([field, { stamp }]) => stamp < updatedAt || (field === 'deletedAt' && !deletedAt),
  );
  return {
    fields,
    updatedAt,
    deletedAt,
    stamps: Object.fromEntries(stated.map(([field, { stamp }]) => [field, stamp])),
  };
}
