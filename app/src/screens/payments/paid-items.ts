import {
  groupPayments,
  hasReceipt,
  newestPaymentFirst,
  receiptsOf,
  type Attachment,
  type Payment,
  type PaymentGroup,
  type PhotosByHolder,
} from '@meters/core';

export const GRID_COLUMNS = 3;

export interface Receipt {
  payment: Payment;
  photo: Attachment;
  among: Attachment[];
}

/** One row of the list of what was paid. */
export type PaidItem =
  | { kind: 'month' | 'year'; group: PaymentGroup }
  | { kind: 'payment'; payment: Payment; isFirst: boolean; isLast: boolean }
  | { kind: 'receipts'; receipts: Receipt[] };

export function keyOfItem(item: PaidItem): string {
  if ('group' in item) return item.group.period;
  if (item.kind === 'payment') return item.payment.id;
  return item.receipts.map(({ payment, photo }) => payment.id + photo.id).join();
}

/** The first `wanted` rows. */
export function listItems(payments: readonly Payment[], wanted: number): PaidItem[] {
  const items: PaidItem[] = [];
  for (const group of groupPayments(payments, 'month')) {
    if (items.length >= wanted) break;
    items.push({ kind: 'month', group });
    newestPaymentFirst(group.payments).forEach((payment, index, all) =>
      items.push({ kind: 'payment', payment, isFirst: index === 0, isLast: index === all.length - 1 }),
    );
  }
  return items.slice(0, wanted);
}

/** By year, since a month seldom has receipts enough to fill a row. */
export const gridItems = (payments: readonly Payment[], photos: PhotosByHolder): PaidItem[] =>
  groupPayments(payments, 'year').flatMap((group): PaidItem[] => {
    const receipts = newestPaymentFirst(group.payments.filter((payment) => hasReceipt(photos, payment))).flatMap(
      (payment) => receiptsOf(photos, payment).map((photo, _, among) => ({ payment, photo, among })),
    );
    const rows = Array.from({ length: Math.ceil(receipts.length / GRID_COLUMNS) }, (_, row): PaidItem => ({
      kind: 'receipts',
      receipts: receipts.slice(row * GRID_COLUMNS, (row + 1) * GRID_COLUMNS),
    }));
    return rows.length > 0 ? [{ kind: 'year', group }, ...rows] : [];
  });
