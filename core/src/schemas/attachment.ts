import { z } from 'zod';
import { idSchema, timestampSchema } from './common';
import { defineTable } from './define-table';

export const MAX_PHOTOS_PER_OWNER = 10;
export const MAX_PDF_PAGES = 100;
export const MAX_FILE_NAME_LENGTH = 120;
export const OWNER_TYPES = ['note', 'reading'] as const;

const pixelsSchema = z.int().min(1).max(20_000);

export const attachmentTable = defineTable({
  fields: z.object({
    ownerType: z.enum(OWNER_TYPES),
    ownerId: idSchema,
    /** Shows and keeps the photo while any live reading has this payment. */
    paymentId: idSchema.nullable(),
    /** Set once the server holds the file. */
    storagePath: z.string().max(200).nullable(),
    width: pixelsSchema,
    height: pixelsSchema,
    /** Set for a PDF, whose width and height are those of its first page. A photo has none. */
    pageCount: z.int().min(1).max(MAX_PDF_PAGES).nullable(),
    /** The name that a PDF came with, without its extension. */
    fileName: z.string().max(MAX_FILE_NAME_LENGTH).nullable(),
    /** A photo of the meter's dial, which is evidence of a reading and never a receipt. */
    isDial: z.boolean(),
    /** Degrees clockwise, applied when shown. */
    rotation: z.literal([0, 90, 180, 270]),
    /** Deleted only because no reading was left to show it. Sync brings it back if one turns up. */
    orphaned: z.boolean(),
    createdAt: timestampSchema.nullable(),
  }),
  defaults: {
    paymentId: null,
    storagePath: null,
    pageCount: null,
    fileName: null,
    isDial: false,
    rotation: 0,
    orphaned: false,
    createdAt: null,
  },
  groups: [['ownerType', 'ownerId', 'paymentId']],
  parents: [
    { field: 'ownerId', table: 'note' },
    { field: 'ownerId', table: 'reading' },
    { field: 'paymentId', table: 'reading', key: 'paymentId' },
  ],
  cascadeFlag: 'orphaned',
});
