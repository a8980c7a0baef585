import { z } from 'zod';
import { daySchema, idSchema, signedDecimalSchema, timestampSchema } from './common';
import { defineTable } from './define-table';

export const MAX_PAYMENT_NOTE_LENGTH = 500;

/** A row is one reading's share of a payment. Most payments have a single share. */
export const paymentTable = defineTable({
  fields: z.object({
    /** None for a payment to a supplier. That names its home and the supplier, which is no parent. */
    meterId: idSchema.nullable(),
    householdId: idSchema.nullable(),
    supplierId: idSchema.nullable(),
    /** The month whose instalment it is. */
    instalment: z
      .string()
      .regex(/^\d{4}-(0[1-9]|1[0-2])$/)
      .nullable(),
    /** The last day of the billing year whose last payment or refund it is. */
    settles: daySchema.nullable(),
    /** The reading that it was made for. It is no parent: the payment stays when the reading goes. */
    readingId: idSchema.nullable(),
    /** Off where format 1 marked the reading as not paid. Such a row is no payment, but its stamp outvotes older ones. */
    paid: z.boolean(),
    /** None means the day of the reading. */
    paidOn: daySchema.nullable(),
    /** Below zero for a refund. None means that it follows the reading's amount. */
    paidAmount: signedDecimalSchema.nullable(),
    /** The same in all shares of one transfer for several readings. */
    paymentId: idSchema.nullable(),
    note: z.string().max(MAX_PAYMENT_NOTE_LENGTH),
    /** Known to be a payment of its own: not another one recorded again, and not a baseline marked as settled. */
    isSeparate: z.boolean(),
    /** What the day and the sum came to before the reading changed, and whether they came to no payment at all. */
    keptOn: daySchema.nullable(),
    keptAmount: signedDecimalSchema.nullable(),
    keptAsNone: z.boolean(),
    createdAt: timestampSchema.nullable(),
  }),
  defaults: {
    householdId: null,
    supplierId: null,
    instalment: null,
    settles: null,
    readingId: null,
    paid: false,
    paidOn: null,
    paidAmount: null,
    paymentId: null,
    note: '',
    isSeparate: false,
    keptOn: null,
    keptAmount: null,
    keptAsNone: false,
    createdAt: null,
  },
  // In the order of format 1, so that a tie has the same winner before and after an upgrade.
  groups: [['paid', 'paidOn', 'paidAmount', 'paymentId']],
  parents: [
    { field: 'meterId', table: 'meter' },
    { field: 'householdId', table: 'household' },
  ],
});
