import { findPayment, ledgersWithPayments, type Payment } from '@meters/core';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useRows } from '@/stores/shown-rows';

export function usePayment(shareId: string): Payment | undefined {
  const ledgers = useRows(useShallow(ledgersWithPayments));
  return useMemo(() => findPayment(ledgers, shareId), [ledgers, shareId]);
}
