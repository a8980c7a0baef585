import { z } from 'zod';
import { idSchema } from './common';
import { defineTable } from './define-table';

export const LAST_DAY_OF_MONTH = -1;

const meterIdsSchema = z.array(idSchema).max(200);

export const reminderTable = defineTable({
  fields: z.object({
    kind: z.enum(['enter', 'submit']),
    meterIds: meterIdsSchema,
    /** `meterIds` as last saved along with ticks. Where the two differ, a client set the list alone, and it counts. */
    tickedMeterIds: meterIdsSchema.nullable(),
    dayOfMonth: z.union([z.int().min(1).max(28), z.literal(LAST_DAY_OF_MONTH)]),
    time: z.iso.time({ precision: -1 }),
    enabled: z.boolean(),
  }),
  defaults: { enabled: true, tickedMeterIds: null },
  groups: [['meterIds', 'tickedMeterIds']],
});

/** One meter ticked or unticked in a saved reminder. Of two devices' lists only one survives, but all their ticks do. */
export const reminderTickTable = defineTable({
  fields: z.object({ reminderId: idSchema, meterId: idSchema, ticked: z.boolean() }),
  defaults: {},
  parents: [{ field: 'reminderId', table: 'reminder' }],
});
