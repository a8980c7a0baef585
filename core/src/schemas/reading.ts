import { z } from 'zod';
import {
  daySchema,
  digitsSchema,
  idSchema,
  MAX_ZONES,
  signedDecimalSchema,
  timestampSchema,
  zoneDecimalsSchema,
} from './common';
import { defineTable } from './define-table';
import { multiplierSchema, serialSchema } from './meter';

const replacementSchema = z.object({
  oldFinal: zoneDecimalsSchema,
  newStart: zoneDecimalsSchema,
  oldSerial: serialSchema.nullish(),
  oldCapacity: digitsSchema.nullish(),
  /** It applies to the old part, and to the readings before. Left out, it is the same as the new meter's. */
  oldMultiplier: multiplierSchema.nullish(),
  /** The same device started again from zero, as a heat cost allocator does each year. */
  reset: z.literal(true).optional(),
});
export type Replacement = z.output<typeof replacementSchema>;

export const readingTable = defineTable({
  fields: z.object({
    meterId: idSchema,
    takenOn: daySchema,
    values: zoneDecimalsSchema,
    rollover: z.boolean(),
    rolloverDigits: digitsSchema.nullable(),
    replacement: replacementSchema.nullable(),
    /** What was put into a tank since the reading before. */
    added: zoneDecimalsSchema.nullable(),
    /**
     * The use that the user saw on saving. A rollover, a replacement or a delivery never bills more. It is outside the
     * group, since an edit of a neighbour writes it too, and must not overrule another device's correction of the values.
     * Below zero where a net meter ran backwards.
     */
    confirmedUse: z.array(signedDecimalSchema).min(1).max(MAX_ZONES).nullable(),
    /** When the date or values were last saved. */
    enteredAt: timestampSchema.nullable(),
    submittedAt: timestampSchema.nullable(),
    /** The figures that were sent, by which a later change shows. */
    submittedFigures: z.string().max(400).nullable(),
    /** The user has said that the high use up to this reading is no leak. */
    useExpected: z.boolean(),
    /** On a deleted reading, the device that its replacement had put in. Restoring gives it to the meter again. */
    removedDial: z
      .object({ serial: serialSchema.nullable(), digitCapacity: digitsSchema, multiplier: multiplierSchema.optional() })
      .nullable(),
    /** Nobody read this: it stands for an entry of a derived meter or a service, and holds its photos and marks. */
    isWorkedOut: z.boolean(),
  }),
  defaults: {
    rollover: false,
    rolloverDigits: null,
    replacement: null,
    added: null,
    confirmedUse: null,
    enteredAt: null,
    submittedAt: null,
    submittedFigures: null,
    useExpected: false,
    removedDial: null,
    isWorkedOut: false,
  },
  groups: [['takenOn', 'values', 'rollover', 'rolloverDigits', 'replacement', 'enteredAt', 'added']],
  parents: [{ field: 'meterId', table: 'meter' }],
  entered: ['takenOn', 'values'],
});
