import { z } from 'zod';
import { idSchema, timestampSchema } from './common';
import { TABLE_NAMES, TABLES, type TableName } from './tables';

export const tableNameSchema = z.enum(TABLE_NAMES);

export type FieldValues = Record<string, unknown>;

/** One edit to one row: only the fields that changed. An ordinary edit has no `deletedAt`. */
export const changeSchema = z.object({
  table: tableNameSchema,
  id: idSchema,
  fields: z.record(z.string(), z.unknown()),
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullish(),
});
export type Change = z.output<typeof changeSchema>;

/** A row with the time of each field. One that `stamps` leaves out was set at `updatedAt`. */
export const stampedRowSchema = changeSchema.extend({
  deletedAt: timestampSchema.nullable(),
  stamps: z.record(z.string(), timestampSchema),
});
export type StampedRow = z.output<typeof stampedRowSchema>;

/** Checks the fields that a change does carry, and drops names that the table lacks. */
export const CHANGED_FIELDS = Object.fromEntries(
  TABLE_NAMES.map((table): [TableName, z.ZodType<FieldValues>] => [
    table,
    (TABLES[table].fields as z.ZodObject).partial(),
  ]),
) as Record<TableName, z.ZodType<FieldValues>>;
