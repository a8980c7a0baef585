import {
  addMonths,
  firstDayOf,
  makeDay,
  monthOf,
  nextSettlementDay,
  roundToPlaces,
  supplierTable,
  toFixed,
  yearOf,
  type Day,
  type Decimal,
  type PlanTerms,
  type SupplierAccount,
  type SupplierInput,
} from '@meters/core';
import { t } from 'i18next';
import { z } from 'zod';
import { trimmed, trimmedOrNull } from '@/components/fields/text-schemas';
import { typedDay } from '@/components/fields/typed-day-schema';
import { typedNumber } from '@/components/fields/typed-number-schema';
import { formatTyped, moneyPlaces } from '@/lib/format';

export function typedMoney(currency: string): z.ZodType<Decimal, string> {
  const places = moneyPlaces(currency);
  const fits = (sum: Decimal): boolean => toFixed(sum) === roundToPlaces(toFixed(sum), places);
  return typedNumber().pipe(z.string().refine(fits, t('payments.form.cents', { count: places })));
}

export interface TypedPlan extends Omit<PlanTerms, 'amount'> {
  amount: string;
}

export const planFormOf = (today: Day, { amount, validFrom, skippedMonth }: Partial<PlanTerms> = {}): TypedPlan => ({
  amount: formatTyped(amount ?? ''),
  validFrom: validFrom ?? firstDayOf(addMonths(monthOf(today), 1)),
  skippedMonth: skippedMonth ?? null,
});

export const planSchema = (amount: z.ZodType<Decimal, string>): z.ZodType<PlanTerms, TypedPlan> =>
  z.object({ amount, validFrom: typedDay, skippedMonth: z.number().nullable() });

export interface SupplierForm {
  name: string;
  customerNumber: string;
  meterIds: string[];
  /** Only a new supplier's form has a plan. A stored one's versions have an editor of their own. */
  hasPlan: boolean;
  plan: TypedPlan;
  isDebited: boolean;
  reminds: boolean;
  remindAt: string;
  settles: boolean;
  settlesOn: Day;
}

export interface SupplierFormResult extends Omit<SupplierInput['fields'], 'householdId'> {
  meterIds: string[];
  plan: PlanTerms | null;
  isDebited: boolean;
}

export function supplierFormOf(account: SupplierAccount | undefined, meterIds: string[], today: Day): SupplierForm {
  const { name = '', customerNumber, debitedAfter, remindAt } = account?.supplier ?? {};
  const settlesOn = account && nextSettlementDay(account);
  return {
    name,
    customerNumber: customerNumber ?? '',
    meterIds,
    hasPlan: !account,
    plan: planFormOf(today, { validFrom: makeDay(yearOf(today), 1, 1) }),
    isDebited: Boolean(debitedAfter),
    reminds: Boolean(remindAt),
    remindAt: remindAt ?? '09:00',
    settles: settlesOn !== null,
    settlesOn: settlesOn ?? makeDay(yearOf(today), 12, 31),
  };
}

/** Fields behind a switch that is off are not checked, and give none. */
export function supplierSchema(
  typed: SupplierForm,
  isNew: boolean,
  currency: string,
): z.ZodType<SupplierFormResult, SupplierForm> {
  const { shape } = supplierTable.fields;
  const onlyIf = <Out, In>(isOn: boolean, schema: z.ZodType<Out, In>): z.ZodType<Out | null, In> =>
    isOn ? schema : z.custom<In>().transform(() => null);
  const amount = typedMoney(currency).refine((sum) => sum !== '0', t('suppliers.plan.aboveZero'));
  return z.object({
    name: trimmed(shape.name),
    customerNumber: trimmedOrNull(shape.customerNumber),
    meterIds: z.array(z.string()).min(Number(isNew), t('suppliers.form.noMeters')),
    hasPlan: z.boolean(),
    plan: onlyIf(typed.hasPlan, planSchema(amount)),
    isDebited: z.boolean(),
    reminds: z.boolean(),
    remindAt: onlyIf(typed.reminds && !typed.isDebited, shape.remindAt.unwrap()),
    settles: z.boolean(),
    settlesOn: onlyIf(typed.settles, typedDay),
  });
}
