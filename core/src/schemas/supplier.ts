import { z } from 'zod';
import {
  daySchema,
  decimalSchema,
  idSchema,
  nameSchema,
  signedDecimalSchema,
  timestampSchema,
  zoneDecimalsSchema,
} from './common';
import { defineTable } from './define-table';

const MOST_METERS_ON_A_BILL = 200;

export const supplierTable = defineTable({
  fields: z.object({
    householdId: idSchema,
    name: nameSchema,
    customerNumber: z.string().max(60).nullable(),
    /** The last day of a billing year. Later years end on its anniversaries. */
    settlesOn: daySchema.nullable(),
    /** With direct debit, instalments that fall due after this day are recorded without a tap. */
    debitedAfter: daySchema.nullable(),
    /** The time of the reminder on the day that an instalment falls due. */
    remindAt: z.iso.time({ precision: -1 }).nullable(),
    createdAt: timestampSchema.nullable(),
  }),
  defaults: { customerNumber: null, settlesOn: null, debitedAfter: null, remindAt: null, createdAt: null },
  parents: [{ field: 'householdId', table: 'household' }],
});

/** One version of a supplier's instalments. It holds from its month until that of the next version. */
export const instalmentPlanTable = defineTable({
  fields: z.object({
    supplierId: idSchema,
    /** When its first instalment is due. The others are due on the same day of their months. */
    validFrom: daySchema,
    /** 0 ends the instalments. */
    amount: decimalSchema,
    /** The month of each year, from 1, that has no instalment. */
    skippedMonth: z.int().min(1).max(12).nullable(),
    enteredAt: timestampSchema.nullable(),
  }),
  defaults: { skippedMonth: null, enteredAt: null },
  groups: [['validFrom', 'amount', 'skippedMonth', 'enteredAt']],
  parents: [{ field: 'supplierId', table: 'supplier' }],
  entered: ['validFrom', 'amount', 'skippedMonth'],
});

/** What a supplier's bill says. Its readings stay here, and never become the meters' own. */
export const supplierBillTable = defineTable({
  fields: z.object({
    supplierId: idSchema,
    firstDay: daySchema,
    lastDay: daySchema,
    meters: z
      .array(z.object({ meterId: idSchema, start: zoneDecimalsSchema.nullable(), end: zoneDecimalsSchema.nullable() }))
      .max(MOST_METERS_ON_A_BILL),
    /** The bill marks one of its readings as an estimate. */
    isEstimated: z.boolean(),
    /** What the period cost, before instalments are taken off. */
    total: signedDecimalSchema,
    /** What the total had beyond each meter's amounts when it was accepted. None until it is. */
    adjustments: z
      .array(z.object({ meterId: idSchema, amount: signedDecimalSchema }))
      .max(MOST_METERS_ON_A_BILL)
      .nullable(),
  }),
  defaults: { isEstimated: false, adjustments: null },
  // `adjustments` stays outside, so that accepting a total does not undo another device's correction of it.
  groups: [['firstDay', 'lastDay', 'meters']],
  parents: [{ field: 'supplierId', table: 'supplier' }],
});

/** Closes a billing year. The money that changed hands is a payment of its own. */
export const settlementTable = defineTable({
  fields: z.object({
    supplierId: idSchema,
    lastDay: daySchema,
    /** The settlement date that it stands for. A supplier may end the year some weeks off it. */
    plannedOn: daySchema,
    /** What is left goes into the next year's instalments, so a shortfall is not due. */
    isCarried: z.boolean(),
  }),
  defaults: { isCarried: false },
  parents: [{ field: 'supplierId', table: 'supplier' }],
});
