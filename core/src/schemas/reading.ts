import { z } from 'zod';
import { daySchema, digitsSchema, idSchema, timestampSchema, zoneDecimalsSchema } from './common';
import { defineTable } from './define-table';
import { serialSchema } from './meter';

const replacementSchema = z.object({
  oldFinal: zoneDecimalsSchema,
  newStart: zoneDecimalsSchema,
  oldSerial: serialSchema.nullish(),
  oldCapacity: digitsSchema.nullish(),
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
    /**
     * The use that the user saw on saving. A rollover or a replacement never bills more. It is outside the group, since
     * an edit of a neighbour writes it too, and must not overrule another device's correction of the values.
     */
    confirmedUse: zoneDecimalsSchema.nullable(),
    /** When the date or values were last saved. */
    enteredAt: timestampSchema.nullable(),
    submittedAt: timestampSchema.nullable(),
    /** The figures that were sent, by which a later change shows. */
    submittedFigures: z.string().max(400).nullable(),
    /** The user has said that the high use up to this reading is no leak. */
    useExpected: z.boolean(),
    /** On a deleted reading, the device that its replacement had put in. Restoring gives it to the meter again. */
    removedDial: z.object({ serial: serialSchema.nullable(), digitCapacity: digitsSchema }).nullable(),
  }),
  defaults: {
    rollover: false,
    rolloverDigits: null,
    replacement: null,
    confirmedUse: null,
    enteredAt: null,
    submittedAt: null,
    submittedFigures: null,
    useExpected: false,
    removedDial: null,
  },
  groups: [['takenOn', 'values', 'rollover', 'rolloverDigits', 'replacement', 'enteredAt']],
  parents: [{ field: 'meterId', table: 'meter' }],
  entered: ['takenOn', 'values'],
});
