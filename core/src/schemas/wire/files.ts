import { z } from 'zod';
import { OWNER_TYPES } from '../attachment';
import { idSchema } from '../common';
import { WIRE_LIMITS } from './limits';

/** The text parts of `POST /attachments`. The photo is the part named `file`. */
export const uploadFieldsSchema = z.object({ id: idSchema, ownerType: z.enum(OWNER_TYPES), ownerId: idSchema });
export type UploadFields = z.output<typeof uploadFieldsSchema>;

export const uploadResponseSchema = z.object({ storagePath: z.string() });

export const photoQuerySchema = z.object({ size: z.literal('thumb').optional() });

/** The text parts of `POST /support`. An image may follow as `screenshot`. A repeated `id` is stored once. */
export const supportFieldsSchema = z.object({
  id: idSchema,
  text: z
    .string()
    // Multipart encoders turn every line break into two characters.
    .overwrite((text) => text.replace(/\r\n/g, '\n'))
    .trim()
    .min(1)
    .max(WIRE_LIMITS.supportTextLength),
  appVersion: z.string().max(100),
});
export type SupportFields = z.output<typeof supportFieldsSchema>;
