import { daySchema, MAX_ZONES, type Day, type Decimal, type Tariff } from '@meters/core';
import { z } from 'zod';
import { typedNumber } from '@/components/fields/typed-number-schema';
import { formatTyped } from '@/lib/format';

/** The part of a form that `TariffFields` edits. It always has four rates, so a change of zones loses none. */
export interface TariffForm {
  tariff: { validFrom: string; zoneRates: string[] };
}

export type TariffFields = Pick<Tariff, 'validFrom' | 'zoneRates'>;

export const tariffFormOf = (validFrom: Day, zoneRates: readonly Decimal[] = []): TariffForm => ({
  tariff: { validFrom, zoneRates: Array.from({ length: MAX_ZONES }, (_, zone) => formatTyped(zoneRates[zone] ?? '')) },
});

export const tariffSchema = (zoneCount: number): z.ZodType<TariffFields, TariffForm['tariff']> =>
  z.object({
    validFrom: daySchema,
    zoneRates: z
      .array(z.string())
      .transform((rates) => rates.slice(0, zoneCount))
      .pipe(z.array(typedNumber())),
  });
