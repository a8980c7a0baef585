import type { z } from 'zod';

type FieldOf<Schema extends z.ZodObject> = keyof z.output<Schema> & string;

/** A row's `field` holds the id of a row of `table`, or else the value that some rows of it have in `key`. */
export interface ParentLink<Field extends string = string, Table extends string = string> {
  field: Field;
  table: Table;
  key?: string;
}

export interface TableDefinition<Schema extends z.ZodObject, Optional extends keyof z.output<Schema>> {
  fields: Schema;
  /** What a field means while nobody has set it. A field with no default is required. */
  defaults: Pick<z.output<Schema>, Optional>;
  /** Fields that only make sense together, so they are sent and merged as one. */
  groups?: readonly (readonly FieldOf<Schema>[])[];
  /** A row is shown while any one of its parents is, and is deleted with the last of them. */
  parents?: readonly ParentLink<FieldOf<Schema>>[];
  /** Saving a change to one of these sets the row's `enteredAt`. */
  entered?: readonly FieldOf<Schema>[];
}

export const defineTable = <Schema extends z.ZodObject, Optional extends keyof z.output<Schema> = never>(
  definition: TableDefinition<Schema, Optional>,
): TableDefinition<Schema, Optional> => definition;
