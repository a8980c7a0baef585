import {
  parentLinks,
  toFixed,
  type Deletion,
  type FieldValues,
  type Row,
  type TableName,
  type TableRow,
} from '@meters/core';
import { t } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import Building2 from 'lucide-react-native/icons/building-2';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import FileSearch from 'lucide-react-native/icons/file-search';
import FileText from 'lucide-react-native/icons/file-text';
import Gauge from 'lucide-react-native/icons/gauge';
import Hash from 'lucide-react-native/icons/hash';
import House from 'lucide-react-native/icons/house';
import Image from 'lucide-react-native/icons/image';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Repeat from 'lucide-react-native/icons/repeat';
import Tag from 'lucide-react-native/icons/tag';
import Wallet from 'lucide-react-native/icons/wallet';
import { describeReading } from '@/components/meter-text';
import { formatDay } from '@/lib/format';
import type { MoneyFormat } from '@/stores/currency';
import { currentStore } from '@/stores/scope';

type ListedTable = Exclude<TableName, 'settings' | 'reminderTick'>;
type ListedRow = Extract<TableRow, { table: ListedTable }>;

interface Look<T extends TableName> {
  icon: LucideIcon;
  /** Empty where the row has nothing to be known by. */
  name(row: Row<T>, money: MoneyFormat): string | null | undefined;
}

const LOOKS: { [T in ListedTable]: Look<T> } = {
  household: { icon: House, name: ({ name }) => name },
  supplier: { icon: Building2, name: ({ name }) => name },
  instalmentPlan: { icon: Repeat, name: ({ validFrom }) => t('deleted.planFrom', { day: formatDay(validFrom) }) },
  supplierBill: { icon: FileSearch, name: ({ lastDay }) => t('deleted.billTo', { day: formatDay(lastDay) }) },
  settlement: { icon: CalendarCheck, name: ({ lastDay }) => t('deleted.settlementOf', { day: formatDay(lastDay) }) },
  meter: { icon: Gauge, name: ({ name }) => name },
  tariff: { icon: Tag, name: ({ validFrom }) => t('deleted.tariffFrom', { day: formatDay(validFrom) }) },
  reading: { icon: Hash, name: (reading) => describeReading(reading) },
  payment: {
    icon: Wallet,
    name: ({ paidAmount }, money) => paidAmount && t('deleted.paymentOf', { amount: money(toFixed(paidAmount)) }),
  },
  note: { icon: NotebookPen, name: ({ title, body }) => title || body.trim().split('\n')[0]?.slice(0, 80) },
  attachment: { icon: Image, name: ({ fileName }) => fileName },
  reminder: { icon: Bell, name: ({ kind }) => t(`reminders.kinds.${kind}`) },
  template: { icon: FileText, name: ({ name }) => name },
};

/** Some rows are only bookkeeping, which the user never saw. */
export const isListed = (item: TableRow): item is ListedRow =>
  item.table in LOOKS &&
  (item.table !== 'reading' || !item.row.isWorkedOut) &&
  (item.table !== 'payment' || item.row.paid);

/** "1 meter · 12 readings · 3 photos" */
export function countRows(items: readonly TableRow[]): string {
  const ids = new Map<ListedTable, Set<string>>();
  for (const { table, row } of items.filter(isListed)) {
    // The shares of one transfer are one payment to the user.
    ids.set(table, (ids.get(table) ?? new Set<string>()).add((table === 'payment' && row.paymentId) || row.id));
  }
  return Array.from(ids, ([table, { size }]) => t(`deleted.count.${table}`, { count: size })).join(' · ');
}

export const nameOfRow = (item: TableRow, money: MoneyFormat): string =>
  (isListed(item) && (LOOKS[item.table] as Look<ListedTable>).name(item.row, money)) || countRows([item]);

export function nameOfDeletion({ chosen }: Deletion, money: MoneyFormat): string {
  const alike = chosen.filter(({ table }) => table === chosen[0].table);
  return alike.length === 1 ? nameOfRow(chosen[0], money) : countRows(alike);
}

export const iconOfDeletion = ({ chosen: [first] }: Deletion): LucideIcon | undefined =>
  isListed(first) ? LOOKS[first.table].icon : undefined;

/** The name of what the deleted rows belonged to, such as a reading's meter. */
export function placeOfDeletion({ chosen: [first] }: Deletion, money: MoneyFormat): string | undefined {
  const [parent] = parentLinks(first.table).flatMap(({ table, field }) => {
    const row = currentStore().records.stored(table, String((first.row as FieldValues)[field]));
    return row ? [{ table, row } as TableRow] : [];
  });
  return parent && nameOfRow(parent, money);
}
