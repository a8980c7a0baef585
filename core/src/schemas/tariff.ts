import { z } from 'zod';
import { daySchema, idSchema, timestampSchema, zoneDecimalsSchema } from './common';
import { defineTable } from './define-table';

export const tariffTable = defineTable({
  fields: z.object({
    meterId: idSchema,
    validFrom: daySchema,
    zoneRates: zoneDecimalsSchema,
    /** When the date or rates were last saved. */
    enteredAt: timestampSchema.nullable(),
  }),
  defaults: { enteredAt: null },
  groups: [['validFrom', 'zoneRates', 'enteredAt']],
  parents: [{ field: 'meterId', table: 'meter' }],
  entered: ['validFrom', 'zoneRates'],
});
