import { z } from 'zod';
import { nameSchema } from './common';
import { defineTable } from './define-table';
import { typedBodyDefaults, typedBodyFields } from './typed-body';

export const templateTable = defineTable({
  fields: z.object({
    name: nameSchema,
    channel: z.enum(['sms', 'email']),
    recipient: z.string().max(254),
    subject: z.string().max(200).nullable(),
    body: z.string().max(2000),
    ...typedBodyFields,
  }),
  defaults: { subject: null, ...typedBodyDefaults },
  groups: [
    ['channel', 'recipient'],
    ['body', 'replacedBodies'],
  ],
});
