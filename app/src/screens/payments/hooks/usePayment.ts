import { findPayment, type Payment } from '@meters/core';
import { useMemo } from 'react';
import { useRows } from '@/stores/shown-rows';

export function usePayment(shareId: string): Payment | undefined {
  const ledgers = useRows((rows) => rows.ledgers);
  return useMemo(() => findPayment(ledgers.values(), shareId), [ledgers, shareId]);
}
