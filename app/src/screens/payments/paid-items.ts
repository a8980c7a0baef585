import {
  groupByMonth,
  photosOfReadings,
  readingsOfParts,
  type Attachment,
  type Payment,
  type PaymentMonth,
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
  | { kind: 'month'; month: PaymentMonth }
  | { kind: 'payment'; payment: Payment; isFirst: boolean; isLast: boolean }
  | { kind: 'receipts'; receipts: Receipt[] };

export const firstReadingId = ({ parts }: Payment): string => parts[0].entry.reading.id;

export function keyOfItem(item: PaidItem): string {
  if (item.kind === 'month') return item.month.month;
  if (item.kind === 'payment') return firstReadingId(item.payment);
  return item.receipts.map(({ payment, photo }) => firstReadingId(payment) + photo.id).join();
}

export function listItems(payments: readonly Payment[]): PaidItem[] {
  const items: PaidItem[] = [];
  for (const month of groupByMonth(payments)) {
    items.push({ kind: 'month', month });
    month.payments.forEach((payment, index, all) =>
      items.push({ kind: 'payment', payment, isFirst: index === 0, isLast: index === all.length - 1 }),
    );
  }
  return items;
}

export const gridItems = (payments: readonly Payment[], photos: PhotosByHolder): PaidItem[] =>
  groupByMonth(payments).flatMap((month): PaidItem[] => {
    const receipts = month.payments.flatMap((payment) =>
      photosOfReadings(photos, readingsOfParts(payment.parts)).map((photo, _, among) => ({ payment, photo, among })),
    );
    const rows = Array.from({ length: Math.ceil(receipts.length / GRID_COLUMNS) }, (_, row): PaidItem => ({
      kind: 'receipts',
      receipts: receipts.slice(row * GRID_COLUMNS, (row + 1) * GRID_COLUMNS),
    }));
    return rows.length > 0 ? [{ kind: 'month', month }, ...rows] : [];
  });
