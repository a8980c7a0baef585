import { listPayments, paymentOfReading, type Payment } from '@meters/core';
import { useMemo } from 'react';
import { useRows } from '@/stores/shown-rows';

/** The whole payment that a reading is a part of. */
export function usePayment(readingId: string): Payment | undefined {
  const ledgers = useRows((rows) => rows.ledgers);
  return useMemo(() => paymentOfReading(listPayments([...ledgers.values()]), readingId), [ledgers, readingId]);
}
