import { insert, SETTINGS_ID, type Edit, type Fixed } from '@meters/core';
import { useCallback } from 'react';
import { formatMoney } from '@/lib/format';
import { REGION_CURRENCY } from '@/lib/region';
import { useRows } from './shown-rows';

export const useCurrency = (): string => useRows(({ currency }) => currency ?? REGION_CURRENCY);

export const setCurrency = (currency: string): Edit => insert('settings', SETTINGS_ID, { currency });

export type MoneyFormat = (amount: Fixed) => string;

export function useMoney(): MoneyFormat {
  const currency = useCurrency();
  return useCallback((amount) => formatMoney(amount, currency), [currency]);
}
