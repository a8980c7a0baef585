import {
  addMonths,
  changeFee,
  daySchema,
  firstDayOf,
  fitsCounter,
  lastSoundEntry,
  MAX_ZONES,
  meterTable,
  monthOf,
  UTILITY_PRESETS,
  zoneNameSchema,
  type Day,
  type Fields,
  type Ledger,
  type Meter,
  type Utility,
} from '@meters/core';
import { t } from 'i18next';
import { z } from 'zod';
import { trimmed, trimmedOrNull } from '@/components/fields/text-schemas';
import { optionalTypedNumber } from '@/components/fields/typed-number-schema';
import { formatTyped } from '@/lib/format';
import { tariffFormOf, tariffSchema, type TariffFields, type TariffForm } from './tariff-form';

export interface MeterForm
  extends
    TariffForm,
    Pick<Meter, 'utility' | 'name' | 'unit' | 'zoneCount' | 'zoneNames' | 'digitCapacity' | 'feeBasis' | 'heats'> {
  serial: string;
  fixedFee: string;
  /** Whether a changed fee corrects every reading, or starts on `feeFrom`. */
  feeForAll: boolean;
  feeFrom: string;
}

export interface MeterFormResult {
  meter: Omit<Fields<'meter'>, 'householdId' | 'archived' | 'createdAt'>;
  tariff: TariffFields | null;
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
    feeBasis: meter?.feeBasis ?? null,
    heats: meter?.heats ?? null,
    feeForAll: false,
    feeFrom: today,
    // A year back, so that readings copied from recent bills get a price too.
    ...tariffFormOf(firstDayOf(addMonths(monthOf(today), -12))),
  };
}

/** The rules depend on what is typed: how many zones there are, and whether a first tariff is given. */
export function meterSchema(
  typed: MeterForm,
  ledger: Ledger | undefined,
  opened: Meter | undefined,
): z.ZodType<MeterFormResult, MeterForm> {
  const { shape } = meterTable.fields;
  const shownValues = (ledger && lastSoundEntry(ledger)?.reading.values) ?? [];
  const hasTariff = typed.tariff.zoneRates.slice(0, typed.zoneCount).some((rate) => rate.trim() !== '');
  const keepsHistory = !typed.feeForAll && Boolean(ledger?.entries.length);
  return z
    .object({
      utility: shape.utility,
      name: trimmed(shape.name),
      unit: trimmed(shape.unit),
      serial: trimmedOrNull(shape.serial),
      zoneCount: shape.zoneCount,
      zoneNames: z.array(trimmed(zoneNameSchema)),
      digitCapacity: shape.digitCapacity.refine(
        (digits) => shownValues.every((value) => fitsCounter(value, digits)),
        t('meters.tooFewDigits'),
      ),
      fixedFee: optionalTypedNumber(),
      feeBasis: shape.feeBasis,
      heats: shape.heats,
      feeForAll: z.boolean(),
      feeFrom: keepsHistory ? daySchema : z.string(),
      tariff: hasTariff ? tariffSchema(typed.zoneCount) : z.custom<TariffForm['tariff']>().transform(() => null),
    })
    .transform(({ tariff, feeFrom, feeForAll, fixedFee, zoneNames, ...fields }): MeterFormResult => {
      const history = { fixedFee: opened?.fixedFee ?? null, pastFees: opened?.pastFees ?? [] };
      const fees =
        fixedFee === history.fixedFee && !feeForAll
          ? history
          : changeFee(history, fixedFee, keepsHistory ? feeFrom : null);
      return {
        tariff,
        meter: { ...fields, ...fees, zoneNames: fields.zoneCount > 1 ? zoneNames.slice(0, fields.zoneCount) : [] },
      };
    });
}
