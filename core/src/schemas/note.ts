import { z } from 'zod';
import { timestampSchema } from './common';
import { defineTable } from './define-table';
import { typedBodyDefaults, typedBodyFields } from './typed-body';

export const noteTable = defineTable({
  fields: z.object({
    title: z.string().max(120),
    body: z.string().max(10_000),
    dueAt: timestampSchema.nullable(),
    reminderOn: z.boolean(),
    done: z.boolean(),
    ...typedBodyFields,
  }),
  defaults: { body: '', dueAt: null, reminderOn: false, done: false, ...typedBodyDefaults },
  groups: [['body', 'replacedBodies']],
});
