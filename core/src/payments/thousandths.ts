import type { RowsView } from '../rows';
import type { PaymentShare, Tariff } from '../schemas';
import { ledgersWithPayments } from '../suppliers/account';
import { onceEach, type Decimal } from '../values';

const isFinerThanCents = (sum: Decimal | null): boolean => /\.\d\d0*[1-9]/.test(sum ?? '');

const roundsFiner = ({ lines, totalRounding }: Tariff): boolean =>
  lines !== null && isFinerThanCents(totalRounding.step);

const holdFinerSums = onceEach((payments: readonly PaymentShare[]) =>
  payments.some(({ paidAmount }) => isFinerThanCents(paidAmount)),
);

/** Whether a home's amounts or payments have a third place, as after a change from a currency that has one. */
export const hasThousandths = (view: RowsView, householdId: string | undefined): boolean =>
  ledgersWithPayments(view).some(
    ({ meter, tariffs, payments }) =>
      meter.householdId === householdId && (tariffs.some(roundsFiner) || (payments && holdFinerSums(payments))),
  );
