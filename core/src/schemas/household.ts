import { z } from 'zod';
import { nameSchema, timestampSchema } from './common';
import { defineTable } from './define-table';
import { settingsTable } from './settings';

export const householdTable = defineTable({
  fields: z.object({
    name: nameSchema,
    addressLabel: z.string().max(200).nullable(),
    /** None follows the default in Settings. */
    currency: settingsTable.fields.shape.currency.nullable(),
    createdAt: timestampSchema.nullable(),
  }),
  defaults: { addressLabel: null, currency: null, createdAt: null },
});
