import { linesIn, roundToPlaces, sum, type BillingYear, type Fixed, type MeterPeriod, type Share } from '@meters/core';
import { t } from 'i18next';
import { lineName } from '@/components/ledger/line-text';
import { billPeriod, sideOf } from './supplier-text';

export interface MoneyRow {
  label: string;
  amount: Fixed;
}

/** A meter's amounts over some days, line by line. The rows add up to them. */
export function lineRows(period: MeterPeriod): MoneyRow[] {
  const rows = linesIn(period).map(({ line, amount }) => ({
    label: lineName(period.ledger.meter, line),
    amount: roundToPlaces(amount, 2),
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
