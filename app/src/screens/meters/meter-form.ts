import {
  addMonths,
  compareText,
  firstDayOf,
  isSameFee,
  MAX_ZONES,
  meterTable,
  monthOf,
  UTILITY_PRESETS,
  zoneNameSchema,
  type Day,
  type Decimal,
  type Meter,
  type NewFields,
  type TariffTerms,
  type Utility,
} from '@meters/core';
import { t } from 'i18next';
import { z } from 'zod';
import { trimmed, trimmedOrNull } from '@/components/fields/text-schemas';
import { typedDay } from '@/components/fields/typed-day-schema';
import { optionalTypedNumber } from '@/components/fields/typed-number-schema';
import { formatTyped } from '@/lib/format';
import { isTyped } from '../tariffs/line-form';
import { tariffFormOf, tariffSchema, type TariffForm } from '../tariffs/tariff-form';

export interface MeterForm
  extends
    TariffForm,
    Pick<
      Meter,
      'utility' | 'name' | 'unit' | 'zoneCount' | 'zoneNames' | 'digitCapacity' | 'pastFees' | 'feeBasis' | 'heats'
    > {
  serial: string;
  fixedFee: string;
  /** Whether a changed fee corrects every reading, or starts on `feeFrom`. */
  feeForAll: boolean;
  feeFrom: string;
}

export interface MeterFormResult {
  fields: Omit<NewFields<'meter'>, 'householdId'>;
  feeFrom: Day | null;
  tariff: TariffTerms | null;
}

export const presetOf = (utility: Utility): Pick<MeterForm, 'name' | 'unit' | 'digitCapacity'> => ({
  name: utility === 'other' ? '' : t(`common.utility.${utility}`),
  unit: UTILITY_PRESETS[utility].unit,
  digitCapacity: UTILITY_PRESETS[utility].digitCapacity,
});

export function meterFormOf(meter: Meter | undefined, today: Day): MeterForm {
  const { name, unit, digitCapacity } = meter ?? presetOf('electricity');
  const usualZoneNames = meter && meter.zoneCount > 1 ? meter.zoneNames : [t('meters.dayZone'), t('meters.nightZone')];
  return {
    name,
    unit,
    digitCapacity,
    utility: meter?.utility ?? 'electricity',
    serial: meter?.serial ?? '',
    zoneCount: meter?.zoneCount ?? 1,
    zoneNames: Array.from({ length: MAX_ZONES }, (_, zone) => usualZoneNames[zone] ?? ''),
    fixedFee: formatTyped(meter?.fixedFee ?? ''),
    pastFees: [...(meter?.pastFees ?? [])].sort((a, b) => compareText(a.before, b.before)),
    feeBasis: meter?.feeBasis ?? null,
    heats: meter?.heats ?? null,
    feeForAll: false,
    feeFrom: today,
    // A year back, so that readings copied from recent bills get a price too.
    ...tariffFormOf(firstDayOf(addMonths(monthOf(today), -12))),
  };
}

/** The fee as it is typed so far. None while it is blank or not a number. */
export const typedFee = (text: string): Decimal | null => optionalTypedNumber().safeParse(text).data ?? null;

/** The rules depend on what is typed: how many zones there are, and whether a first tariff is given. */
export function meterSchema(typed: MeterForm, opened: Meter | undefined): z.ZodType<MeterFormResult, MeterForm> {
  const { shape } = meterTable.fields;
  const hasTariff = typed.tariff.isItemised || typed.tariff.zoneRates.slice(0, typed.zoneCount).some(isTyped);
  const asksFeeFrom = opened && !typed.feeForAll && !isSameFee(typedFee(typed.fixedFee), opened.fixedFee);
  return z
    .object({
      utility: shape.utility,
      name: trimmed(shape.name),
      unit: trimmed(shape.unit),
      serial: trimmedOrNull(shape.serial),
      zoneCount: shape.zoneCount,
      zoneNames: z.array(trimmed(zoneNameSchema)),
      digitCapacity: shape.digitCapacity,
      // An itemised first tariff lists its own charges, and the fee's field is hidden.
      fixedFee: typed.tariff.isItemised ? z.string().transform(() => null) : optionalTypedNumber(),
      pastFees: z.array(shape.pastFees.element.extend({ before: typedDay })),
      feeBasis: shape.feeBasis,
      heats: shape.heats,
      feeForAll: z.boolean(),
      feeFrom: asksFeeFrom ? typedDay : z.string(),
      tariff: hasTariff ? tariffSchema(typed.zoneCount) : z.custom<TariffForm['tariff']>().transform(() => null),
    })
    .transform(({ tariff, feeFrom, feeForAll, zoneNames, ...fields }): MeterFormResult => ({
      tariff,
      feeFrom: feeForAll ? null : feeFrom,
      fields: { ...fields, zoneNames: fields.zoneCount > 1 ? zoneNames.slice(0, fields.zoneCount) : [] },
    }));
}
