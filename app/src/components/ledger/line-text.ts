import {
  convertsUnit,
  isFeedIn,
  traitsOf,
  type Fixed,
  type KindFields,
  type Meter,
  type TariffLine,
  type TariffTerms,
} from '@meters/core';
import { t } from 'i18next';
import { formatQuantity, formatRate } from '@/lib/format';
import { zoneName } from '../meter-text';

export type NamedMeter = Pick<Meter, 'unit' | 'zoneCount' | 'zoneNames'> & KindFields;

/** What decides the name of a line that the user gave none. */
interface Unnamed {
  kind: TariffLine['kind'];
  zones?: readonly number[] | null;
  isCredit: boolean;
}

export function usualLineName(meter: NamedMeter, { kind, zones, isCredit }: Unnamed): string {
  const isByZone = kind === 'unit' && zones?.length && zones.length < meter.zoneCount;
  if (isFeedIn(meter, zones) && !zones?.some((zone) => meter.zoneNames[zone])) return t('kinds.solar.fedIn');
  if (kind === 'fixed' && !isCredit && !traitsOf(meter).hasUse) return t('kinds.service.line');
  if (isByZone) return zones.map((zone) => zoneName(meter, zone)).join(' + ');
  return t(`bill.lineName.${isCredit ? 'credit' : kind}`);
}

/** Every price that a line can charge. */
export function pricesOf(line: TariffLine): string[] {
  if (line.kind === 'percent') return [line.percent];
  if (line.kind === 'minimum') return [line.price];
  const steps = (line.kind === 'unit' && line.tiers) || line.bands;
  return steps ? steps.map(({ price }) => price) : [line.price ?? '0'];
}

export function isCreditLine(line: TariffLine): boolean {
  const prices = pricesOf(line).map(Number);
  return prices.some((price) => price < 0) && prices.every((price) => price <= 0);
}

/** The user's name for a line, or else one that follows from its kind. Takes a `BillLine` as it is. */
export function lineName(
  meter: NamedMeter,
  { source, tariff }: { source: TariffLine; tariff: Pick<TariffTerms, 'lines'> },
): string {
  if (source.name) return source.name;
  if (source.kind === 'fixed' && !tariff.lines) return t('bill.lineName.fee');
  return usualLineName(meter, { ...source, isCredit: isCreditLine(source) });
}

/** The unit that a version's prices are for. */
export const billedUnitOf = (
  { unit }: Pick<Meter, 'unit'>,
  terms: Pick<TariffTerms, 'lines' | 'factors' | 'divisor' | 'billedUnit'>,
): string => (convertsUnit(terms) ? (terms.billedUnit ?? t('bill.someUnit')) : unit);

/** Bills that use cents or pence do so for prices per unit and per day. */
export const canBeInCents = ({ kind, per }: { kind: TariffLine['kind']; per?: string }): boolean =>
  kind === 'unit' || (kind === 'fixed' && per === 'day');

const CENT_NAMES: Record<string, 'pence' | 'euro' | 'kopeck' | 'grosz'> = {
  GBP: 'pence',
  EUR: 'euro',
  BYN: 'kopeck',
  RUB: 'kopeck',
  UAH: 'kopeck',
  PLN: 'grosz',
};

export const centsText = (currency: string, form: 'name' | 'sign'): string =>
  t(`bill.cents.${CENT_NAMES[currency] ?? 'other'}.${form}`);

/** A line's price as its bill quotes it: "0.19349" or "19.349p". */
export const formatLinePrice = (price: Fixed, line: TariffLine, inCents: boolean, currency: string): string =>
  inCents && canBeInCents(line)
    ? t(`bill.cents.${CENT_NAMES[currency] ?? 'other'}.price`, { price: formatQuantity(price * 100n) })
    : formatRate(price, currency);
