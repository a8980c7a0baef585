import { outlookOf, type Outlook, type SupplierAccount } from '@meters/core';
import { useMemo } from 'react';
import { REGION_HEMISPHERE } from '@/lib/hemisphere';
import { useToday } from '@/lib/today';

export function useOutlook(account: SupplierAccount): Outlook {
  const today = useToday();
  return useMemo(() => outlookOf(account, today, REGION_HEMISPHERE), [account, today]);
}
