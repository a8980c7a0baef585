import { z } from 'zod';
import { idSchema, timestampSchema } from './common';
import { defineTable } from './define-table';

export const MAX_PHOTOS_PER_OWNER = 10;
export const MAX_PDF_PAGES = 100;
export const MAX_FILE_NAME_LENGTH = 120;
export const OWNER_TYPES = ['note', 'reading', 'payment', 'supplierBill'] as const;

const pixelsSchema = z.int().min(1).max(20_000);

export const attachmentTable = defineTable({
  fields: z.object({
    ownerType: z.enum(OWNER_TYPES),
    ownerId: idSchema,
    /** Makes it a receipt of the share with this id, or of all shares with this `paymentId`, whoever owns it. */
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
    createdAt: timestampSchema.nullable(),
  }),
  defaults: {
    paymentId: null,
    storagePath: null,
    pageCount: null,
    fileName: null,
    isDial: false,
    rotation: 0,
    createdAt: null,
  },
  groups: [['ownerType', 'ownerId', 'paymentId']],
  parents: [
    { field: 'ownerId', table: 'note' },
    { field: 'ownerId', table: 'reading' },
    { field: 'ownerId', table: 'payment' },
    { field: 'ownerId', table: 'supplierBill' },
    { field: 'paymentId', table: 'payment' },
    { field: 'paymentId', table: 'payment', key: 'paymentId' },
  ],
});
