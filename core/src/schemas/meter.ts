import { z } from 'zod';
import { daySchema, decimalSchema, digitsSchema, idSchema, MAX_ZONES, nameSchema, timestampSchema } from './common';
import { defineTable } from './define-table';

export const UTILITIES = ['electricity', 'cold-water', 'hot-water', 'gas', 'heating', 'other'] as const;
export type Utility = (typeof UTILITIES)[number];

export const FEE_BASES = ['month', 'reading'] as const;
export type FeeBasis = (typeof FEE_BASES)[number];

export const serialSchema = z.string().max(60);
export const zoneNameSchema = z.string().max(40);

const MAX_INPUTS = 20;
export const multiplierSchema = decimalSchema.regex(/[1-9]/);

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
    /** With `counts` and `exportZones`, this makes its kind: see `kindOf`. */
    source: z.enum(['counter', 'derived', 'none']),
    counts: z.enum(['up', 'both', 'down']),
    /** The zones that count what the home feeds in. */
    exportZones: z.array(z.int().min(0).lt(MAX_ZONES)).max(MAX_ZONES),
    /** Consumption is the counter's difference times this. */
    multiplier: multiplierSchema.nullable(),
    /** The meters whose use a derived meter adds or takes off. A deleted one stays listed, so that it can be restored. */
    inputs: z.array(z.object({ meterId: idSchema, sign: z.literal([1, -1]) })).max(MAX_INPUTS),
    /** The date of a service's first bill. */
    firstBillOn: daySchema.nullable(),
    /** A service, or an archived derived meter, has no entry after it. */
    lastBillOn: daySchema.nullable(),
    /** The day by which the device must be verified or exchanged. */
    verifyBy: daySchema.nullable(),
    /** It stays when that supplier is deleted, since the supplier's payments pass to the meter by it. */
    supplierId: idSchema.nullable(),
    /** Oldest first. Each keeps the readings up to its day in its balance. */
    pastSuppliers: z.array(z.object({ supplierId: idSchema, through: daySchema })).max(600),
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
    source: 'counter',
    counts: 'up',
    exportZones: [],
    multiplier: null,
    inputs: [],
    firstBillOn: null,
    lastBillOn: null,
    verifyBy: null,
    supplierId: null,
    pastSuppliers: [],
    archived: false,
    createdAt: null,
  },
  groups: [
    ['fixedFee', 'pastFees', 'feeBasis'],
    ['supplierId', 'pastSuppliers'],
    ['zoneCount', 'zoneNames'],
  ],
  parents: [{ field: 'householdId', table: 'household' }],
});
