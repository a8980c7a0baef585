import type {
  BillRefusal,
  DeleteBillQuestion,
  DeleteSupplierQuestion,
  MeterLeavesQuestion,
  PastQuestion,
  PaymentQuestion,
  Question,
  SettlingRefusal,
} from '@meters/core';
import { t } from 'i18next';
import { deletionDialog, type QuestionWording } from '@/components/commands/wording';
import { toast } from '@/components/feedback/toast';
import { formatDay } from '@/lib/format';
import { billPeriod } from './supplier-text';

type SupplierQuestion =
  | PastQuestion
  | MeterLeavesQuestion
  | DeleteSupplierQuestion
  | DeleteBillQuestion
  | Extract<PaymentQuestion, { kind: 'unusual-payment' }>
  | (Question<'delete'> & { kind: 'delete-plan' })
  | (Question<'reopen'> & { kind: 'reopen-year' });

const SUPPLIER_WORDING: QuestionWording<SupplierQuestion> = {
  'past-instalments': ({ choices, count, total, since }, money) => ({
    title: t('suppliers.past.title', { count, since: formatDay(since) }),
    text: t('suppliers.past.text', { total: money(total) }),
    choices: choices.map((value) => ({
      value,
      label: t(`suppliers.past.${value}`, { count }),
      variant: value === 'all' ? 'primary' : 'secondary',
    })),
  }),
  'earlier-dues': ({ count, total, through }, money) => ({
    title: t('suppliers.earlier.title', { through: formatDay(through) }),
    text: t('suppliers.earlier.text', { count, total: money(total) }),
    choices: [
      { value: 'paid', label: t('suppliers.earlier.paid') },
      { value: 'owed', label: t(total > 0n ? 'suppliers.earlier.owed' : 'suppliers.past.none'), variant: 'secondary' },
    ],
  }),
  'meter-leaves': ({ choices, meterName, supplierName, amount, through }, money) => ({
    title: t('suppliers.leaves.title', { meterName, supplierName }),
    text: t('suppliers.leaves.text', { amount: money(amount) }),
    choices: choices.map((value) => ({
      value,
      label: t(`suppliers.leaves.${value}`, { through: formatDay(through) }),
      detail: t(`suppliers.leaves.${value}Detail`),
    })),
  }),
  'unusual-payment': ({ sum, expected }, money) => ({
    title: t('suppliers.plan.slipTitle', { sum: money(sum) }),
    text: t('suppliers.plan.slipText', { expected: money(expected) }),
    choices: [{ value: 'save', label: t('payments.check.save') }],
    cancelLabel: t('payments.check.correct'),
  }),
  'delete-supplier': ({ name, payments, paid, bills }, money) =>
    deletionDialog(
      t('suppliers.deletion.title', { name }),
      t('suppliers.deletion.text'),
      payments > 0 && t('suppliers.deletion.payments', { count: payments, paid: money(paid) }),
      bills > 0 && t('suppliers.deletion.bills', { count: bills }),
    ),
  'delete-plan': () => deletionDialog(t('suppliers.plan.deleteTitle'), t('suppliers.plan.deleteText')),
  'delete-bill': ({ adjustment, files }, money) =>
    deletionDialog(
      t('suppliers.bill.deleteTitle'),
      adjustment !== 0n && t('suppliers.bill.adjustmentGoes', { amount: money(adjustment) }),
      files > 0 && t('suppliers.bill.filesGo', { count: files }),
    ),
  'reopen-year': () => ({
    title: t('suppliers.year.reopenTitle'),
    text: t('suppliers.year.reopenText'),
    choices: [{ value: 'reopen', label: t('suppliers.year.reopen') }],
  }),
};

export function reportRefusal(refusal: BillRefusal | SettlingRefusal): void {
  const figures = {
    period: 'firstDay' in refusal ? billPeriod(refusal) : '',
    day: 'lastDay' in refusal ? formatDay(refusal.lastDay) : '',
  };
  toast(t(`suppliers.refused.${refusal.kind}`, figures), { isError: true });
}

/** The field at fault may be out of view. */
export const pointToErrors = (): void => toast(t('suppliers.form.invalid'), { isError: true });

/** What `useCommand` needs to run any command of a supplier. */
export const SUPPLIER_DIALOGS = { questions: SUPPLIER_WORDING, onRefusal: reportRefusal };
