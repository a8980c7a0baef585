import { z } from 'zod';
import { nameSchema, timestampSchema } from './common';
import { defineTable } from './define-table';

export const householdTable = defineTable({
  fields: z.object({
    name: nameSchema,
    addressLabel: z.string().max(200).nullable(),
    createdAt: timestampSchema.nullable(),
  }),
  defaults: { addressLabel: null, createdAt: null },
});
