import { z } from 'zod';
import { daySchema, decimalSchema, digitsSchema, idSchema, MAX_ZONES, nameSchema, timestampSchema } from './common';
import { defineTable } from './define-table';

export const UTILITIES = ['electricity', 'cold-water', 'hot-water', 'gas', 'heating', 'other'] as const;
export type Utility = (typeof UTILITIES)[number];

export const FEE_BASES = ['month', 'reading'] as const;
export type FeeBasis = (typeof FEE_BASES)[number];

export const serialSchema = z.string().max(60);
export const zoneNameSchema = z.string().max(40);

export const meterTable = defineTable({
  fields: z.object({
    householdId: idSchema,
    name: nameSchema,
    utility: z.enum(UTILITIES),
    unit: z.string().min(1).max(12),
    serial: serialSchema.nullable(),
    zoneCount: z.int().min(1).max(MAX_ZONES),
    zoneNames: z.array(zoneNameSchema).max(MAX_ZONES),
    digitCapacity: digitsSchema,
    fixedFee: decimalSchema.nullable(),
    /** Each fee applied to readings dated before its day. */
    pastFees: z.array(z.object({ before: daySchema, fee: decimalSchema.nullable() })).max(600),
    feeBasis: z.enum(FEE_BASES).nullable(),
    /** Whether its use follows the heating season. None leaves that to its utility. */
    heats: z.boolean().nullable(),
    archived: z.boolean(),
    createdAt: timestampSchema.nullable(),
  }),
  defaults: {
    serial: null,
    zoneNames: [],
    fixedFee: null,
    pastFees: [],
    feeBasis: null,
    heats: null,
    archived: false,
    createdAt: null,
  },
  groups: [
    ['fixedFee', 'pastFees', 'feeBasis'],
    ['zoneCount', 'zoneNames'],
  ],
  parents: [{ field: 'householdId', table: 'household' }],
});
