import type { z } from 'zod';
import { attachmentTable } from './attachment';
import type { Timestamp } from './common';
import { householdTable } from './household';
import { meterTable } from './meter';
import { noteTable } from './note';
import { paymentTable } from './payment';
import { readingTable } from './reading';
import { reminderTable, reminderTickTable } from './reminder';
import { settingsTable } from './settings';
import { instalmentPlanTable, settlementTable, supplierBillTable, supplierTable } from './supplier';
import { tariffTable } from './tariff';
import { templateTable } from './template';

/** Parents come before their children. */
export const TABLES = {
  settings: settingsTable,
  household: householdTable,
  supplier: supplierTable,
  instalmentPlan: instalmentPlanTable,
  supplierBill: supplierBillTable,
  settlement: settlementTable,
  meter: meterTable,
  tariff: tariffTable,
  reading: readingTable,
  payment: paymentTable,
  note: noteTable,
  attachment: attachmentTable,
  reminder: reminderTable,
  reminderTick: reminderTickTable,
  template: templateTable,
};

export type TableName = keyof typeof TABLES;
export const TABLE_NAMES = Object.keys(TABLES) as [TableName, ...TableName[]];

export type Fields<T extends TableName> = z.output<(typeof TABLES)[T]['fields']>;

/** What a new row must be given: every field that has no default. */
export type NewFields<T extends TableName> = Omit<Fields<T>, keyof (typeof TABLES)[T]['defaults']> & Partial<Fields<T>>;

export type Row<T extends TableName> = Fields<T> & { id: string; updatedAt: Timestamp; deletedAt: Timestamp | null };

export type Household = Row<'household'>;
export type Supplier = Row<'supplier'>;
export type InstalmentPlan = Row<'instalmentPlan'>;
export type SupplierBill = Row<'supplierBill'>;
export type Settlement = Row<'settlement'>;
export type Meter = Row<'meter'>;
export type Tariff = Row<'tariff'>;
export type Reading = Row<'reading'>;
export type PaymentShare = Row<'payment'>;
export type Attachment = Row<'attachment'>;
export type Note = Row<'note'>;
export type Reminder = Row<'reminder'>;
export type Template = Row<'template'>;
