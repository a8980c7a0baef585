import {
  dialBefore,
  dialOf,
  dialOn,
  digitsSchema,
  fitsCounter,
  meterTable,
  traitsOf,
  type Day,
  type Decimal,
  type Ledger,
  type Reading,
  type ReadingPlace,
  type TypedReading,
} from '@meters/core';
import { t } from 'i18next';
import { z } from 'zod';
import { trimmedOrNull } from '@/components/fields/text-schemas';
import { typedDay } from '@/components/fields/typed-day-schema';
import { readNumber, typedMultiplier, typedNumber } from '@/components/fields/typed-number-schema';
import { changeOf } from '@/components/ledger/event-text';
import { formatTyped } from '@/lib/format';
import { today } from '@/lib/today';

/** The form as typed. Every list has one text a zone. */
const readingFormSchema = z.object({
  takenOn: z.string(),
  values: z.array(z.string()),
  change: z.enum(['none', 'replaced', 'reset', 'filled']),
  added: z.array(z.string()),
  oldFinal: z.array(z.string()),
  newStart: z.array(z.string()),
  serial: z.string(),
  digitCapacity: z.number(),
  multiplier: z.string(),
});
export type ReadingForm = z.output<typeof readingFormSchema>;

export type ReadingFormResult = Omit<TypedReading, 'meterId' | 'readingId'>;

/** A form that is carried in a route from the list of all meters. */
export const carriedFormSchema = z.object({ readingId: z.string(), typed: readingFormSchema });

export const carryForm = (readingId: string, typed: ReadingForm): string => JSON.stringify({ readingId, typed });

export function readingFormOf(ledger: Ledger, takenOn: Day, saved?: Reading): ReadingForm {
  const perZone = (values: readonly Decimal[] | undefined, blank = ''): string[] =>
    Array.from({ length: ledger.meter.zoneCount }, (_, zone) => formatTyped(values?.[zone] ?? blank));
  const { serial, digitCapacity, multiplier = '' } = dialOn(ledger, takenOn);
  const replacement = saved?.replacement;
  return {
    takenOn,
    values: perZone(saved?.values),
    change: (saved && changeOf(saved)) ?? 'none',
    added: perZone(saved?.added ?? undefined),
    oldFinal: perZone(replacement?.oldFinal),
    newStart: perZone(replacement?.newStart, '0'),
    serial: replacement ? (serial ?? '') : '',
    digitCapacity,
    multiplier: formatTyped(multiplier),
  };
}

/** The values that the next ones cannot be below. They settle whether 12,345 has a decimal mark. */
export const floorOf = ({ meter, previous }: ReadingPlace): Decimal[] =>
  (traitsOf(meter).onlyRises && previous?.values) || [];

/** What each zone's value counts up from: the previous reading, or the start of a new meter. */
export function startingValues({ change, newStart }: ReadingForm, place: ReadingPlace): (Decimal | undefined)[] {
  if (change === 'none') return floorOf(place);
  if (change !== 'replaced' || !traitsOf(place.meter).onlyRises) return [];
  return newStart.map((text) => readNumber(text)).map((typed) => (typed.kind === 'number' ? typed.value : undefined));
}

/** "Future" is judged at entry only: a saved date may be ahead of a device in another time zone. */
export const readingDay = (saved?: Reading): z.ZodType<Day, string> =>
  typedDay.refine((day) => day <= today() || day === saved?.takenOn, t('readings.futureDate'));

export const counterValue = (digits: number, from: Decimal | undefined): z.ZodType<Decimal, string> =>
  typedNumber(from).refine((value) => fitsCounter(value, digits), t('readings.tooManyDigits', { count: digits }));

/** A reading just before a recorded replacement may turn out to be from the new meter. */
export const mostDigitsAt = (place: ReadingPlace, day: Day): number =>
  Math.max(
    dialBefore(place, day).digitCapacity,
    place.next ? dialOn(place.others, place.next.takenOn).digitCapacity : 0,
  );

/** The rules depend on what is typed: the date decides the previous values and which device was read. */
export function readingSchema(typed: ReadingForm, place: ReadingPlace): z.ZodType<ReadingFormResult, ReadingForm> {
  const perZone = (digits: number, from: readonly (Decimal | undefined)[] = []): z.ZodType<Decimal[], string[]> =>
    z.tuple(typed.values.map((_, zone) => counterValue(digits, from[zone])) as [z.ZodType<Decimal, string>]);
  const digits = typed.change === 'replaced' ? typed.digitCapacity : mostDigitsAt(place, typed.takenOn);
  const plain = readingFormSchema.extend({
    takenOn: readingDay(place.saved),
    values: perZone(digits, startingValues(typed, place)),
  });
  if (typed.change === 'none') return plain.transform(({ takenOn, values }) => ({ takenOn, values }));
  if (typed.change === 'filled') {
    return plain
      .extend({ added: z.array(typedNumber()) })
      .transform(({ takenOn, values, added }) => ({ takenOn, values, added }));
  }

  const before = dialBefore(place, typed.takenOn);
  const ended = plain.extend({
    oldFinal: perZone(before.digitCapacity, floorOf(place)),
  });
  if (typed.change === 'reset') {
    return ended.transform(({ takenOn, values, oldFinal }) => ({
      takenOn,
      values,
      replacement: { oldFinal, newStart: oldFinal.map(() => '0'), reset: true as const },
    }));
  }
  return ended
    .extend({
      newStart: perZone(digits),
      serial: trimmedOrNull(meterTable.fields.shape.serial),
      digitCapacity: digitsSchema,
      // Blank is 1 where the old meter had one.
      multiplier: typedMultiplier().transform((typedOne) => typedOne ?? (before.multiplier ? '1' : null)),
    })
    .transform(({ takenOn, values, oldFinal, newStart, serial, digitCapacity, multiplier }) => ({
      takenOn,
      values,
      replacement: { oldFinal, newStart },
      newDial: dialOf({ serial, digitCapacity, multiplier }),
    }));
}
