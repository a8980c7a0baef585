import { EARLIEST_STAMP, type Timestamp } from './common';
import { TABLES, type NewFields, type Row, type TableName } from './tables';

/** A live row that has not been stored: a form's draft, a preview or sample data. */
export const makeRow = <T extends TableName>(
  table: T,
  id: string,
  fields: NewFields<T>,
  updatedAt: Timestamp = EARLIEST_STAMP,
): Row<T> => ({ ...TABLES[table].defaults, ...fields, id, updatedAt, deletedAt: null }) as Row<T>;
