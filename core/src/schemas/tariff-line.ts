import { z } from 'zod';
import { decimalSchema, MAX_NAME_LENGTH, MAX_ZONES, signedDecimalSchema } from './common';

export const MAX_TARIFF_LINES = 40;
export const MAX_PRICE_STEPS = 16;

/** What a fixed charge, or the limit of a price step, is quoted for. */
export const CHARGE_PERIODS = ['day', 'month', 'year', 'bill', 'month-by-days'] as const;
export type ChargePeriod = (typeof CHARGE_PERIODS)[number];

export const roundingSchema = z.object({ mode: z.enum(['half-up', 'down', 'up']), step: decimalSchema });
export type Rounding = z.output<typeof roundingSchema>;

/** Below zero for feed-in or a discount. */
const priceSchema = signedDecimalSchema;
const periodSchema = z.enum(CHARGE_PERIODS);
const indexesSchema = (count: number): z.ZodArray<z.ZodInt> => z.array(z.int().min(0).lt(count)).max(count);

const priceStepSchema = z.object({ upTo: decimalSchema.nullable(), price: priceSchema });
export type PriceStep = z.output<typeof priceStepSchema>;
const stepsSchema = z.array(priceStepSchema).max(MAX_PRICE_STEPS);

const everyLine = z.object({
  /** Empty where the user gave none. The app then names the line by its kind. */
  name: z.string().max(MAX_NAME_LENGTH),
  /** Left out, the tariff's `lineRounding` applies. Null leaves the line exact. */
  rounding: roundingSchema.nullish(),
});

const pricedLine = everyLine.extend({
  price: priceSchema.optional(),
  /** The whole quantity picks one price. */
  bands: stepsSchema.optional(),
  limitsPer: periodSchema.optional(),
  times: decimalSchema.optional(),
});

/** Only a line's shape. Whether it can be priced also depends on its meter and its neighbours: see `tariffProblem`. */
export const tariffLineSchema = z.discriminatedUnion('kind', [
  pricedLine.extend({
    kind: z.literal('unit'),
    /** Each slice of the quantity has its own price. */
    tiers: stepsSchema.optional(),
    zones: indexesSchema(MAX_ZONES).optional(),
    quantityRounding: roundingSchema.nullish(),
    /** The limits are for all zones together, and this line gets its zones' part of them. */
    sharedLimits: z.boolean().optional(),
  }),
  pricedLine.extend({ kind: z.literal('fixed'), per: periodSchema }),
  everyLine.extend({
    kind: z.literal('percent'),
    percent: priceSchema,
    /** Left out, it is every line above. */
    of: indexesSchema(MAX_TARIFF_LINES).optional(),
  }),
  everyLine.extend({ kind: z.literal('minimum'), price: priceSchema }),
]);

export type TariffLine = z.output<typeof tariffLineSchema>;
export type TariffLineOf<Kind extends TariffLine['kind']> = Extract<TariffLine, { kind: Kind }>;
