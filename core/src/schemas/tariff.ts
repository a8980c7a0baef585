import { z } from 'zod';
import { daySchema, decimalSchema, idSchema, MAX_ZONES, timestampSchema } from './common';
import { defineTable } from './define-table';
import { meterTable } from './meter';
import { MAX_TARIFF_LINES, roundingSchema, tariffLineSchema, type Rounding } from './tariff-line';

export * from './tariff-line';

export const CYCLE_MONTHS = [1, 2, 3, 4, 6, 12] as const;
export const MAX_FACTORS = 6;
export const TO_THE_CENT: Rounding = { mode: 'half-up', step: '0.01' };

/** `billedOn` is the last day of any one bill. */
const cycleSchema = z.object({ months: z.literal(CYCLE_MONTHS), billedOn: daySchema });
export type Cycle = z.output<typeof cycleSchema>;

const termsSchema = z.object({
  validFrom: daySchema,
  /** A plain version's price for each zone. */
  zoneRates: z.array(decimalSchema).max(MAX_ZONES),
  /** Whether a plain version leaves the days before its start to the plain version before it. */
  split: z.boolean(),
  /** They make a version itemised. A plain one ignores all the fields below. */
  lines: z.array(tariffLineSchema).max(MAX_TARIFF_LINES).nullable(),
  cycle: cycleSchema.nullable(),
  /** With `divisor`, they turn the meter's unit into `billedUnit`. */
  factors: z.array(decimalSchema).max(MAX_FACTORS),
  divisor: decimalSchema.nullable(),
  billedUnit: meterTable.fields.shape.unit.nullable(),
  quantityRounding: roundingSchema.nullable(),
  lineRounding: roundingSchema.nullable(),
  totalRounding: roundingSchema,
  /** Prices per unit and per day are typed and shown in hundredths. They are stored in whole units all the same. */
  inCents: z.boolean(),
});

/** All that the user decides about a version. */
export type TariffTerms = z.output<typeof termsSchema>;

const TERMS = termsSchema.keyof().options;

export const DEFAULT_TERMS: Omit<TariffTerms, 'validFrom'> = {
  zoneRates: [],
  split: false,
  lines: null,
  cycle: null,
  factors: [],
  divisor: null,
  billedUnit: null,
  quantityRounding: null,
  lineRounding: TO_THE_CENT,
  totalRounding: TO_THE_CENT,
  inCents: false,
};

export const tariffTable = defineTable({
  fields: termsSchema.extend({
    meterId: idSchema,
    /** When the date or prices were last saved. */
    enteredAt: timestampSchema.nullable(),
  }),
  defaults: { ...DEFAULT_TERMS, enteredAt: null },
  groups: [[...TERMS, 'enteredAt']],
  parents: [{ field: 'meterId', table: 'meter' }],
  entered: TERMS,
});
