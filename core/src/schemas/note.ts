import { z } from 'zod';
import { timestampSchema } from './common';
import { defineTable } from './define-table';

export const noteTable = defineTable({
  fields: z.object({
    title: z.string().max(120),
    body: z.string().max(10_000),
    dueAt: timestampSchema.nullable(),
    reminderOn: z.boolean(),
    done: z.boolean(),
  }),
  defaults: { body: '', dueAt: null, reminderOn: false, done: false },
});
