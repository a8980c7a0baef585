import {
  addMonths,
  compareText,
  firstDayOf,
  isSameFee,
  kindOf,
  MAX_ZONES,
  METER_KINDS,
  meterTable,
  monthOf,
  zoneNameSchema,
  type Day,
  type Decimal,
  type Meter,
  type MeterKind,
  type NewFields,
  type TariffTerms,
} from '@meters/core';
import { t } from 'i18next';
import { z } from 'zod';
import { trimmed, trimmedOrNull } from '@/components/fields/text-schemas';
import { typedDay } from '@/components/fields/typed-day-schema';
import { optionalTypedNumber, typedMultiplier } from '@/components/fields/typed-number-schema';
import { formatTyped } from '@/lib/format';
import { isFilledIn, isTyped } from '../tariffs/line-form';
import { tariffFormOf, tariffSchema, type TariffForm, type TariffMeter } from '../tariffs/tariff-form';
import { presetOf } from './presets';

export interface MeterForm
  extends
    TariffForm,
    Pick<
      Meter,
      | 'utility'
      | 'name'
      | 'unit'
      | 'zoneCount'
      | 'zoneNames'
      | 'digitCapacity'
      | 'pastFees'
      | 'feeBasis'
      | 'heats'
      | 'exportZones'
      | 'inputs'
    > {
  kind: MeterKind;
  serial: string;
  multiplier: string;
  /** None while its switch is off. */
  verifyBy: string | null;
  firstBillOn: string;
  lastBillOn: string | null;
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

export function meterFormOf(meter: Meter | undefined, today: Day): MeterForm {
  const { name, unit, digitCapacity } = meter ?? presetOf('electricity', 'counter');
  const usualZoneNames = meter && meter.zoneCount > 1 ? meter.zoneNames : [t('meters.dayZone'), t('meters.nightZone')];
  return {
    name,
    unit,
    digitCapacity,
    utility: meter?.utility ?? 'electricity',
    kind: meter ? kindOf(meter) : 'counter',
    exportZones: meter?.exportZones ?? [],
    inputs: meter?.inputs ?? [],
    multiplier: formatTyped(meter?.multiplier ?? ''),
    verifyBy: meter?.verifyBy ?? null,
    firstBillOn: meter?.firstBillOn ?? today,
    lastBillOn: meter?.lastBillOn ?? null,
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

/** The meter as the fields of its first tariff need it. */
export function typedMeter(
  typed: Pick<MeterForm, 'kind' | 'fixedFee' | 'utility' | 'unit' | 'zoneCount' | 'zoneNames' | 'exportZones'>,
): TariffMeter {
  return {
    ...typed,
    ...METER_KINDS[typed.kind].stored,
    fixedFee: typedFee(typed.fixedFee),
    pastFees: [],
    feeBasis: null,
  };
}

/** A field that the form does not show. */
const unused = <Typed>(): z.ZodType<null, Typed> => z.custom<Typed>().transform(() => null);

/** The rules depend on what is typed: the kind, how many zones there are, and whether a first tariff is given. */
export function meterSchema(typed: MeterForm, opened: Meter | undefined): z.ZodType<MeterFormResult, MeterForm> {
  const { shape } = meterTable.fields;
  const { stored, hasUse, hasDial, feedsIn } = METER_KINDS[typed.kind];
  const { isItemised, lines, zoneRates } = typed.tariff;
  const hasTariff = isItemised ? !feedsIn || lines.some(isFilledIn) : zoneRates.slice(0, typed.zoneCount).some(isTyped);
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
      fixedFee: isItemised ? unused<string>() : optionalTypedNumber(),
      pastFees: z.array(shape.pastFees.element.extend({ before: typedDay })),
      feeBasis: shape.feeBasis,
      heats: shape.heats,
      kind: unused<MeterKind>(),
      exportZones: shape.exportZones,
      inputs: shape.inputs,
      multiplier: hasDial ? typedMultiplier() : unused<string>(),
      verifyBy: hasDial ? typedDay.nullable() : unused<string | null>(),
      firstBillOn: hasUse ? unused<string>() : typedDay,
      lastBillOn: hasUse ? unused<string | null>() : typedDay.nullable(),
      feeForAll: z.boolean(),
      feeFrom: asksFeeFrom ? typedDay : z.string(),
      tariff: hasTariff ? tariffSchema(typed.zoneCount) : unused<TariffForm['tariff']>(),
    })
    .transform(
      ({
        tariff,
        feeFrom,
        feeForAll,
        zoneNames,
        kind: _kind,
        firstBillOn,
        lastBillOn,
        ...fields
      }): MeterFormResult => ({
        tariff: tariff && { ...tariff, validFrom: firstBillOn ?? tariff.validFrom },
        feeFrom: feeForAll ? null : feeFrom,
        fields: {
          ...fields,
          ...stored,
          ...(firstBillOn && { firstBillOn, lastBillOn }),
          zoneNames: fields.zoneCount > 1 ? zoneNames.slice(0, fields.zoneCount) : [],
        },
      }),
    );
}
