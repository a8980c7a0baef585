import {
  billedUseIn,
  linesIn,
  measuredIn,
  pricedSlice,
  roundToPlaces,
  sum,
  toFloat,
  traitsOf,
  type BillingYear,
  type BillLine,
  type Fixed,
  type LineTotal,
  type Meter,
  type MeterPeriod,
  type Share,
} from '@meters/core';
import { t } from 'i18next';
import { describeUse as describeZones } from '@/components/ledger/kind-text';
import { billedUnitOf, formatLinePrice, lineName } from '@/components/ledger/line-text';
import { formatNumber, formatQuantity } from '@/lib/format';
import { homeCurrency } from '@/stores/currency';
import { billPeriod, sideOf } from './supplier-text';

export interface MoneyRow {
  label: string;
  amount: Fixed;
}

/** "25.73 ct/kWh", "10.00/month" or "19%". */
function describePrice(meter: Meter, { price, source, tariff }: BillLine): string {
  if (source.kind === 'percent')
    return formatNumber(toFloat(price) / 100, { style: 'percent', maximumFractionDigits: 4 });
  const figure = formatLinePrice(price, source, tariff.inCents, homeCurrency(meter.householdId));
  if (source.kind === 'unit') return `${figure}/${billedUnitOf(meter, tariff)}`;
  return source.kind === 'fixed' && tariff.lines ? `${figure}/${t(`tariffs.per.${source.per}`)}` : figure;
}

/** With its price, unless that changed within the days or goes in steps. */
function describeLine(meter: Meter, { line, steadyTerms }: LineTotal): string {
  const name = lineName(meter, line);
  if (!steadyTerms || line.kind === 'minimum') return name;
  return t('suppliers.bill.lineAt', { name, price: describePrice(meter, line) });
}

const SHARED_USE_PLACES = 3;

export function describeUse(period: MeterPeriod): string | null {
  const { meter } = period.ledger;
  const zones = measuredIn(period.ledger, period)?.use.map((used) => roundToPlaces(used, SHARED_USE_PLACES));
  if (!zones) return null;
  const use = describeZones(meter, zones);
  const used = traitsOf(meter).feedsIn ? use : t('suppliers.bill.used', { use });
  const slice = pricedSlice(period.ledger, period);
  const billed = slice && billedUseIn([slice]);
  if (!billed) return used;
  return `${used} · ${t('statistics.consumption.billed', { value: formatQuantity(billed.quantity, SHARED_USE_PLACES), unit: billed.unit })}`;
}

/** A meter's amounts over some days, line by line. The rows add up to them. */
export function lineRows(period: MeterPeriod): MoneyRow[] {
  const rows = linesIn(period).map((total) => ({
    label: describeLine(period.ledger.meter, total),
    amount: roundToPlaces(total.amount, 2),
  }));
  const rounding = period.amount - sum(rows.map(({ amount }) => amount));
  return rounding === 0n ? rows : [...rows, { label: t('bill.rounding'), amount: rounding }];
}

const PAYMENT_KINDS = ['instalments', 'others', 'settling', 'refunds'] as const;

function kindOfShare({ paid, row }: Share): (typeof PAYMENT_KINDS)[number] {
  if (paid < 0n) return 'refunds';
  return row.instalment ? 'instalments' : row.settles ? 'settling' : 'others';
}

/** From what a year started with to what it leaves. The rows add up to its closing balance. */
export function yearRows({ opening, meters, adjustments, shares }: BillingYear): MoneyRow[] {
  return [
    ...(opening === 0n ? [] : [{ label: t(`suppliers.year.opening.${sideOf(opening)}`), amount: opening }]),
    ...meters.map(({ ledger, amount }) => ({ label: ledger.meter.name, amount })),
    ...[...new Set(adjustments.map(({ bill }) => bill))].map((bill) => ({
      label: t('suppliers.bill.adjustmentFor', { period: billPeriod(bill) }),
      amount: sum(adjustments.map((part) => (part.bill === bill ? part.amount : 0n))),
    })),
    ...PAYMENT_KINDS.flatMap((kind) => {
      const sums = shares.filter((share) => kindOfShare(share) === kind).map(({ paid }) => -paid);
      return sums.length > 0 ? { label: t(`suppliers.year.${kind}`, { count: sums.length }), amount: sum(sums) } : [];
    }),
  ];
}
