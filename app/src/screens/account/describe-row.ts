import type { Row, TableName } from '@meters/core';
import { t } from 'i18next';
import { formatDay } from '@/lib/format';
import { navigation } from '@/navigation/navigation';
import type { HeldRecord } from '@/stores/rows/record';
import { currentStore } from '@/stores/scope';

const meterName = (id: string): string | undefined => currentStore().records.live('meter', id)?.name;

type Handling<T extends TableName> = (row: Row<T>) => { names: (string | undefined)[]; edit: () => void };

const HANDLING: { [T in TableName]: Handling<T> } = {
  settings: ({ currency }) => ({ names: [currency], edit: () => navigation.navigate('Settings') }),
  household: ({ id, name }) => ({
    names: [name],
    edit: () => navigation.navigate('HouseholdEditor', { householdId: id }),
  }),
  supplier: ({ id, name }) => ({
    names: [name],
    edit: () => navigation.navigate('SupplierEditor', { supplierId: id }),
  }),
  instalmentPlan: ({ id, supplierId, validFrom }) => ({
    names: [formatDay(validFrom)],
    edit: () => navigation.navigate('InstalmentPlan', { supplierId, planId: id }),
  }),
  supplierBill: ({ id, supplierId, lastDay }) => ({
    names: [formatDay(lastDay)],
    edit: () => navigation.navigate('BillEditor', { supplierId, billId: id }),
  }),
  settlement: ({ id, supplierId, lastDay }) => ({
    names: [formatDay(lastDay)],
    edit: () => navigation.navigate('BillingYear', { supplierId, settlementId: id }),
  }),
  meter: ({ id, name }) => ({ names: [name], edit: () => navigation.navigate('MeterEditor', { meterId: id }) }),
  tariff: ({ id, meterId, validFrom }) => ({
    names: [meterName(meterId), formatDay(validFrom)],
    edit: () => navigation.navigate('TariffEditor', { meterId, tariffId: id }),
  }),
  reading: ({ id, meterId, takenOn }) => ({
    names: [meterName(meterId), formatDay(takenOn)],
    edit: () => navigation.navigate('ReadingEditor', { meterId, readingId: id }),
  }),
  payment: ({ id, meterId, paidOn }) => ({
    names: [meterName(meterId ?? ''), paidOn ? formatDay(paidOn) : undefined],
    edit: () => navigation.navigate('PaymentEditor', { paymentId: id }),
  }),
  note: ({ id, title }) => ({ names: [title], edit: () => navigation.navigate('NoteEditor', { noteId: id }) }),
  attachment: ({ id }) => ({
    names: [],
    edit: () => navigation.navigate('PhotoViewer', { photoIds: [id], startId: id }),
  }),
  reminder: ({ id, time }) => ({
    names: [time],
    edit: () => navigation.navigate('ReminderEditor', { reminderId: id }),
  }),
  reminderTick: ({ reminderId }) => ({ names: [], edit: () => navigation.navigate('ReminderEditor', { reminderId }) }),
  template: ({ id, name }) => ({
    names: [name],
    edit: () => navigation.navigate('TemplateEditor', { templateId: id }),
  }),
};

/** What the user knows a row by, and how to open its editor unless it is deleted. */
export function describeRow<T extends TableName>({ table, row }: HeldRecord<T>): { title: string; edit?: () => void } {
  const handling = row && HANDLING[table](row);
  return {
    title: [t(`sync.table.${table as TableName}`), ...(handling?.names ?? [])].filter(Boolean).join(' · '),
    edit: row?.deletedAt ? undefined : handling?.edit,
  };
}
