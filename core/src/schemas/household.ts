import { z } from 'zod';
import { idSchema, nameSchema, timestampSchema } from './common';
import { defineTable } from './define-table';
import { settingsTable } from './settings';

export const householdTable = defineTable({
  fields: z.object({
    name: nameSchema,
    addressLabel: z.string().max(200).nullable(),
    /** None follows the default in Settings. */
    currency: settingsTable.fields.shape.currency.nullable(),
    /** Its meters as the user walks past them. Those that are not listed follow, oldest first. */
    meterOrder: z.array(idSchema).max(1000),
    createdAt: timestampSchema.nullable(),
  }),
  defaults: { addressLabel: null, currency: null, meterOrder: [], createdAt: null },
});
