import { defaultZones, ONE, standardUnit, toDecimal, traitsOf, type Day, type Rounding } from '@meters/core';
import { t } from 'i18next';
import { currencyDigits, formatTyped } from '@/lib/format';
import { unitName } from '@/lib/unit-name';
import { blankLine, isTyped, stepsWith, type LineForm } from './line-form';
import type { TariffMeter, TypedTariff } from './tariff-form';

export type BillShape = 'daily' | 'monthly' | 'yearly' | 'steps' | 'gas' | 'water';

export const countsGasByVolume = ({ utility, unit }: TariffMeter): boolean =>
  utility === 'gas' && !/wh/i.test(standardUnit(unit));

/** The common bills of a meter's utility, its own first. */
export function shapesFor(meter: TariffMeter): BillShape[] {
  const own: BillShape[] = countsGasByVolume(meter) ? ['gas'] : meter.utility.endsWith('water') ? ['water'] : [];
  return [...own, 'daily', 'monthly', 'yearly', 'steps'];
}

const toSmallestUnit = (currency: string): Rounding => ({
  mode: 'half-up',
  step: toDecimal(ONE / 10n ** BigInt(currencyDigits(currency))),
});

/** The plain form as the lines of a common bill. It has no prices but those that the user already gave. */
export function withShape(
  typed: TypedTariff,
  shape: BillShape,
  meter: TariffMeter,
  currency: string,
  billedOn: Day,
): TypedTariff {
  const rates = typed.zoneRates.slice(0, meter.zoneCount);
  // British bills quote pence, and a standing charge by the day.
  const isBritish = currency === 'GBP';
  const isDaily = shape === 'daily' || (shape === 'gas' && isBritish);
  const per = isDaily ? 'day' : shape === 'yearly' ? 'year' : 'month';
  const keepsRates = shape !== 'gas' && shape !== 'steps' && rates.some(isTyped);

  const priceOf = (zone: number): LineForm['steps'] => stepsWith(keepsRates ? { price: rates[zone] } : {});
  const byZone = defaultZones(meter).map((zone, _, all) => ({
    zones: all.length > 1 ? [zone] : null,
    steps: priceOf(zone),
  }));
  const fee = per === 'month' ? formatTyped(meter.fixedFee ?? '') : '';
  const lines: Partial<LineForm>[] = [
    ...(shape === 'steps' ? [{ pricing: 'tiers' as const }] : byZone),
    ...(shape === 'water' ? [{ name: t('tariffs.sewage') }] : []),
    { kind: 'fixed', per, steps: stepsWith({ price: fee }) },
    { kind: 'percent' },
    // A tax falls on the lines above it, and a home's feed-in is seldom taxed.
    ...meter.exportZones.map((zone) => ({ zones: [zone], isCredit: true, steps: priceOf(zone) })),
  ];
  return {
    ...typed,
    isItemised: true,
    lines: lines.map((line, index) => blankLine(index, line)),
    inCents: isBritish && !keepsRates,
    cycle: { months: shape === 'yearly' ? 12 : 1, billedOn },
    converts: shape === 'gas',
    billedUnit: countsGasByVolume(meter) ? unitName('kWh') : '',
    lineRounding: toSmallestUnit(currency),
    totalRounding: toSmallestUnit(currency),
  };
}

/** The blank lines of a meter that has no plain tariffs. A service starts with one price for each bill. */
export function withFirstLines(typed: TypedTariff, meter: TariffMeter, currency: string, billedOn: Day): TypedTariff {
  const monthly = withShape(typed, 'monthly', meter, currency, billedOn);
  if (traitsOf(meter).hasUse) return monthly;
  return { ...monthly, inCents: false, lines: [blankLine(0, { kind: 'fixed', per: 'bill' })] };
}

/** What "Add a line" offers. */
export const NEW_LINES = {
  unit: {},
  steps: { pricing: 'tiers' },
  fixed: { kind: 'fixed' },
  tax: { kind: 'percent' },
  discount: { kind: 'percent', isCredit: true },
  minimum: { kind: 'minimum' },
} satisfies Record<string, Partial<LineForm>>;

export type NewLine = keyof typeof NEW_LINES;

export const newLinesFor = (meter: TariffMeter): NewLine[] =>
  traitsOf(meter).hasUse ? (Object.keys(NEW_LINES) as NewLine[]) : ['fixed', 'tax', 'discount'];

/** Bills list use first, then charges, tax and feed-in, so a new line goes where it most likely stands on the paper. */
export function placeFor(added: NewLine, lines: readonly LineForm[]): number {
  const isUse = added === 'unit' || added === 'steps';
  const staysAbove = ({ kind, isCredit }: LineForm): boolean =>
    kind === 'unit' ? !isCredit : !isUse && (added === 'tax' || kind !== 'percent' || isCredit);
  return lines.map(staysAbove).lastIndexOf(true) + 1;
}
