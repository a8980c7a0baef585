import {
  addDays,
  everSuppliedLedgers,
  openYear,
  type BillTerms,
  type Day,
  type Decimal,
  type SupplierAccount,
  type SupplierBill,
} from '@meters/core';
import { t } from 'i18next';
import { z } from 'zod';
import { typedDay } from '@/components/fields/typed-day-schema';
import { optionalTypedNumber } from '@/components/fields/typed-number-schema';
import { formatTyped } from '@/lib/format';
import { typedMoney } from './supplier-form';

export interface BillForm {
  firstDay: Day;
  lastDay: Day;
  total: string;
  isCredit: boolean;
  isEstimated: boolean;
  meters: { meterId: string; isOnBill: boolean; start: string[]; end: string[] }[];
}

/** A new bill follows the last one, or else covers the open year. */
function likelyPeriod(account: SupplierAccount, today: Day): Pick<BillForm, 'firstDay' | 'lastDay'> {
  const { after, through } = openYear(account, today);
  const lastBilled = account.bills.at(-1)?.lastDay ?? after;
  const firstDay = addDays(lastBilled > after ? lastBilled : after, 1);
  return { firstDay, lastDay: through > firstDay && through < today ? through : today };
}

export function billFormOf(account: SupplierAccount, bill: SupplierBill | undefined, today: Day): BillForm {
  const { firstDay, lastDay } = bill ?? likelyPeriod(account, today);
  return {
    firstDay,
    lastDay,
    total: formatTyped(bill?.total.replace('-', '') ?? ''),
    isCredit: bill?.total.startsWith('-') ?? false,
    isEstimated: bill?.isEstimated ?? false,
    meters: everSuppliedLedgers(account).map(({ meter: { id: meterId, zoneCount } }) => {
      const listed = bill?.meters.find((one) => one.meterId === meterId);
      const typed = (values?: readonly Decimal[] | null): string[] =>
        Array.from({ length: zoneCount }, (_, zone) => formatTyped(values?.[zone] ?? ''));
      const wasSupplied = account.supplies.some(
        ({ ledger, through }) => ledger.meter.id === meterId && through > firstDay,
      );
      return {
        meterId,
        isOnBill: bill ? Boolean(listed) : wasSupplied,
        start: typed(listed?.start),
        end: typed(listed?.end),
      };
    }),
  };
}

export function billSchema(currency: string): z.ZodType<BillTerms, BillForm> {
  const values = z.array(optionalTypedNumber()).transform((zones, context) => {
    const filled = zones.filter((value) => value !== null);
    if (filled.length > 0 && filled.length < zones.length) {
      context.addIssue({ code: 'custom', message: t('suppliers.bill.allZones'), path: [zones.indexOf(null)] });
    }
    return filled.length > 0 ? filled : null;
  });
  return z
    .object({
      firstDay: typedDay,
      lastDay: typedDay,
      total: typedMoney(currency),
      isCredit: z.boolean(),
      isEstimated: z.boolean(),
      meters: z.array(z.object({ meterId: z.string(), isOnBill: z.boolean(), start: values, end: values })),
    })
    .refine(({ firstDay, lastDay }) => firstDay < lastDay, { path: ['lastDay'], error: t('suppliers.bill.order') })
    .refine(({ meters }) => meters.some(({ isOnBill }) => isOnBill), {
      path: ['meters', 0, 'isOnBill'],
      error: t('suppliers.form.noMeters'),
    })
    .transform(({ isCredit, total, meters, ...terms }) => ({
      ...terms,
      total: isCredit ? `-${total}` : total,
      meters: meters.flatMap(({ isOnBill, ...meter }) => (isOnBill ? meter : [])),
    }));
}
