import { z } from 'zod';
import { CHANGED_FIELDS, changeSchema, stampedRowSchema, type Change, type FieldValues } from '../change';
import { timestampSchema } from '../common';
import { SETTINGS_ID } from '../settings';
import { describeIssue, receivedErrorSchema, type ApiErrorBody } from './errors';
import { WIRE_LIMITS } from './limits';

const markSchema = z.string().regex(/^\d{1,15}(\.[\w-]{1,40})?$/);
const seenSchema = markSchema
  .optional()
  .describe('The last `mark` that the caller got, or 0. Only a call with it gets a `mark`');

/** Each change is checked by itself, with `checkPushedChange`, so that a bad one blocks no other. */
export const pushRequestSchema = z.object({
  changes: z.array(z.unknown()).max(WIRE_LIMITS.changesPerPush),
  seen: seenSchema,
});

const refusalSchema = receivedErrorSchema.extend({ index: z.int() });
export type Refusal = z.output<typeof refusalSchema>;

export const pushResponseSchema = z.object({ refused: z.array(refusalSchema), mark: markSchema.optional() });
export type PushResponse = z.output<typeof pushResponseSchema>;

export const pullQuerySchema = z.object({
  since: timestampSchema.optional(),
  seen: seenSchema,
  wait: z.coerce
    .number()
    .min(0)
    .max(WIRE_LIMITS.pullWaitSeconds)
    .optional()
    .describe('Seconds to wait for a change, if there is none yet'),
});
export type PullQuery = z.output<typeof pullQuerySchema>;

export const pullResponseSchema = z.object({
  rows: z.array(stampedRowSchema),
  lastSyncAt: timestampSchema,
  more: z.boolean(),
  epoch: z.string(),
  mark: markSchema.optional(),
  serverTime: timestampSchema.optional(),
});
export type PullResponse = z.output<typeof pullResponseSchema>;

export const lostFilesSchema = z.object({ ids: z.array(z.string()) });

export type CheckedChange = { change: Change; error?: undefined } | { change?: undefined; error: ApiErrorBody };

/** Later edits need room for later stamps. */
const LATEST_STAMP = '9000';

const invalid = (message: string): CheckedChange => ({ error: { code: 'invalid-change', message } });

/** The path of the first name, at any depth, that parsing dropped. */
function droppedName(sent: unknown, kept: unknown): string | undefined {
  if (!sent || !kept || typeof sent !== 'object' || typeof kept !== 'object') return undefined;
  for (const [name, value] of Object.entries(sent)) {
    if (!Object.hasOwn(kept, name)) return name;
    const inner = droppedName(value, (kept as FieldValues)[name]);
    if (inner !== undefined) return `${name}.${inner}`;
  }
  return undefined;
}

/** A change as the server stores it, or why it is refused. It may carry any of its table's fields, or none. */
export function checkPushedChange(input: unknown): CheckedChange {
  const { data: change, error } = changeSchema.safeParse(input);
  if (error) return invalid(describeIssue(error));
  if (change.updatedAt > LATEST_STAMP) return invalid('updatedAt: too far in the future');
  if (change.table === 'settings' && change.id !== SETTINGS_ID) return invalid('id: settings have the nil UUID');

  const fields = CHANGED_FIELDS[change.table].safeParse(change.fields);
  if (fields.error) return invalid(describeIssue(fields.error));
  const unknown = droppedName(change.fields, fields.data);
  if (unknown !== undefined) return invalid(`${unknown.slice(0, 100)}: this server does not know the field`);
  // Only the server knows whether it holds a file. After a restore, a device's word for it would hide a lost photo.
  if (change.table === 'attachment') delete fields.data.storagePath;
  change.fields = fields.data;
  return { change };
}
