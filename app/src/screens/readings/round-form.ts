import { readingOn, type Day, type Decimal, type ReadingPlace } from '@meters/core';
import { z } from 'zod';
import { counterValue, floorOf, mostDigitsAt, readingDay } from './reading-form';

/** The list of a home's meters as typed: one date, and under each meter's id one text a zone. */
export interface RoundForm {
  takenOn: string;
  values: Record<string, (string | undefined)[] | undefined>;
}

export interface RoundFormResult {
  takenOn: Day;
  /** None for a meter that is skipped. */
  values: Record<string, Decimal[] | null>;
}

/** A meter is skipped while all its fields are blank, or if the date has its reading already. */
export function meterValuesSchema({ takenOn, values }: RoundForm, place: ReadingPlace): z.ZodType<Decimal[] | null> {
  const { meter, others } = place;
  if (!values[meter.id]?.some((text) => text?.trim()) || readingOn(others, takenOn))
    return z
      .unknown()
      .optional()
      .transform(() => null);
  const zones = Array.from({ length: meter.zoneCount }, (_, zone) =>
    counterValue(mostDigitsAt(place, takenOn), floorOf(place)[zone]).prefault(''),
  );
  return z.tuple(zones as [(typeof zones)[number]]);
}

export const roundSchema = (typed: RoundForm, places: readonly ReadingPlace[]): z.ZodType<RoundFormResult, RoundForm> =>
  z.object({
    takenOn: readingDay(),
    values: z.object(Object.fromEntries(places.map((place) => [place.meter.id, meterValuesSchema(typed, place)]))),
  }) as z.ZodType<RoundFormResult, RoundForm>;
