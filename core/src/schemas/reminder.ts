import { z } from 'zod';
import { idSchema } from './common';
import { defineTable } from './define-table';

export const LAST_DAY_OF_MONTH = -1;

export const reminderTable = defineTable({
  fields: z.object({
    kind: z.enum(['enter', 'submit']),
    meterIds: z.array(idSchema).max(200),
    dayOfMonth: z.union([z.int().min(1).max(28), z.literal(LAST_DAY_OF_MONTH)]),
    time: z.iso.time({ precision: -1 }),
    enabled: z.boolean(),
  }),
  defaults: { enabled: true },
});
