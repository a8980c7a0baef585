import {
  daySchema,
  dialOn,
  digitsSchema,
  fitsCounter,
  meterTable,
  soundReadingBefore,
  toFixed,
  type Day,
  type Decimal,
  type Dial,
  type Ledger,
  type Measurement,
  type Reading,
} from '@meters/core';
import { t } from 'i18next';
import { z } from 'zod';
import { trimmedOrNull } from '@/components/fields/text-schemas';
import { readNumber, typedNumber } from '@/components/fields/typed-number-schema';
import { formatTyped } from '@/lib/format';

/** The form as typed. Every list has one text a zone. */
export const readingFormSchema = z.object({
  takenOn: z.string(),
  values: z.array(z.string()),
  replaced: z.boolean(),
  oldFinal: z.array(z.string()),
  newStart: z.array(z.string()),
  serial: z.string(),
  digitCapacity: z.number(),
});
export type ReadingForm = z.output<typeof readingFormSchema>;

export interface ReadingFormResult {
  measurement: Measurement;
  /** The device in use from this reading on, where the form changes it. */
  dial: Dial | null;
}

export interface ReadingContext {
  /** The meter's ledger without the reading that is being edited. */
  others: Ledger;
  saved: Reading | undefined;
  today: Day;
}

export function readingFormOf({ others, saved }: ReadingContext, takenOn: Day): ReadingForm {
  const perZone = (values: readonly Decimal[] | undefined, blank = ''): string[] =>
    Array.from({ length: others.meter.zoneCount }, (_, zone) => formatTyped(values?.[zone] ?? blank));
  const { serial, digitCapacity } = dialOn(others, takenOn);
  return {
    takenOn,
    values: perZone(saved?.values),
    replaced: Boolean(saved?.replacement),
    oldFinal: perZone(saved?.replacement?.oldFinal),
    newStart: perZone(saved?.replacement?.newStart, '0'),
    serial: saved?.replacement ? (serial ?? '') : '',
    digitCapacity,
  };
}

/** What each zone's value counts up from: the previous reading, or the start of a new meter. */
export function startingValues({ replaced, newStart, takenOn }: ReadingForm, others: Ledger): (Decimal | undefined)[] {
  if (!replaced) return soundReadingBefore(others, takenOn)?.values ?? [];
  return newStart.map((text) => readNumber(text)).map((typed) => (typed.kind === 'number' ? typed.value : undefined));
}

function counterValue(digits: number, from: Decimal | undefined, whenLower?: string): z.ZodType<Decimal, string> {
  return typedNumber(from)
    .refine((value) => fitsCounter(value, digits), t('readings.tooManyDigits', { count: digits }))
    .refine((value) => !whenLower || toFixed(value) >= toFixed(from ?? '0'), whenLower);
}

/** The rules depend on what is typed: the date decides the previous values and which device was read. */
export function readingSchema(
  typed: ReadingForm,
  { others, saved, today }: ReadingContext,
): z.ZodType<ReadingFormResult, ReadingForm> {
  const inUse = dialOn(others, typed.takenOn);
  const old: Dial = saved?.replacement
    ? {
        serial: saved.replacement.oldSerial ?? null,
        digitCapacity: saved.replacement.oldCapacity ?? inUse.digitCapacity,
      }
    : inUse;
  const previous = soundReadingBefore(others, typed.takenOn)?.values;
  const from = startingValues(typed, others);
  const perZone = (schemaOf: (zone: number) => z.ZodType<Decimal, string>): z.ZodType<Decimal[], string[]> =>
    z.tuple(typed.values.map((_, zone) => schemaOf(zone)) as [z.ZodType<Decimal, string>]);
  // "Future" is judged at entry only: a saved date may be ahead of a device in another time zone.
  const takenOn = daySchema.refine((day) => day <= today || day === saved?.takenOn, t('readings.futureDate'));

  if (!typed.replaced) {
    const rollover = { rollover: saved?.rollover ?? false, rolloverDigits: saved?.rolloverDigits ?? null };
    return readingFormSchema
      .extend({ takenOn, values: perZone((zone) => counterValue(old.digitCapacity, from[zone])) })
      .transform((form) => ({
        measurement: { takenOn: form.takenOn, values: form.values, replacement: null, ...rollover },
        dial: saved?.replacement ? old : null,
      }));
  }
  return readingFormSchema
    .extend({
      takenOn,
      values: perZone((zone) => counterValue(typed.digitCapacity, from[zone], t('readings.replaced.belowStart'))),
      oldFinal: perZone((zone) => counterValue(old.digitCapacity, previous?.[zone], t('readings.lower'))),
      newStart: perZone(() => counterValue(typed.digitCapacity, undefined)),
      serial: trimmedOrNull(meterTable.fields.shape.serial),
      digitCapacity: digitsSchema,
    })
    .transform(({ values, oldFinal, newStart, serial, digitCapacity, ...form }) => ({
      measurement: {
        takenOn: form.takenOn,
        values,
        rollover: false,
        rolloverDigits: null,
        replacement: { oldFinal, newStart, oldSerial: old.serial, oldCapacity: old.digitCapacity },
      },
      dial: { serial, digitCapacity },
    }));
}
