import type { z } from 'zod';

export interface TableDefinition<Schema extends z.ZodObject, Optional extends keyof z.output<Schema>> {
  fields: Schema;
  /** What a field means while nobody has set it. A field with no default is required. */
  defaults: Pick<z.output<Schema>, Optional>;
  /** Fields that only make sense together, so they are sent and merged as one. */
  groups?: readonly (readonly (keyof z.output<Schema> & string)[])[];
}

export const defineTable = <Schema extends z.ZodObject, Optional extends keyof z.output<Schema> = never>(
  definition: TableDefinition<Schema, Optional>,
): TableDefinition<Schema, Optional> => definition;
