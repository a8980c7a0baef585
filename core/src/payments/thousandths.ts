import type { Ledger } from '../ledger';
import type { PaymentShare, Tariff } from '../schemas';
import { onceEach, type Decimal } from '../values';

const isFinerThanCents = (sum: Decimal | null): boolean => /\.\d\d0*[1-9]/.test(sum ?? '');

const roundsFiner = ({ lines, totalRounding }: Tariff): boolean =>
  lines !== null && isFinerThanCents(totalRounding.step);

const holdFinerSums = onceEach((payments: readonly PaymentShare[]) =>
  payments.some(({ paidAmount }) => isFinerThanCents(paidAmount)),
);

/** Whether a meter's amounts or payments have a third place, as after a change from a currency that has one. */
export const usesThousandths = ({ tariffs, payments }: Ledger): boolean =>
  tariffs.some(roundsFiner) || (payments !== undefined && holdFinerSums(payments));
