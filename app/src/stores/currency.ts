import { currencyOf, type Fixed, type RowsView } from '@meters/core';
import { createContext, use, useCallback } from 'react';
import { formatMoney } from '@/lib/format';
import { REGION_CURRENCY } from '@/lib/region';
import { useHousehold } from './household';
import { shownRows, useRows } from './shown-rows';

/** The home that a screen is about. A reminder or a link can open one for another home than the tabs show. */
export const ScreenHomeContext = createContext<string | undefined>(undefined);

/** The currency of every home that has none of its own. */
export const useDefaultCurrency = (): string => useRows(({ currency }) => currency ?? REGION_CURRENCY);

export const homeCurrency = (
  householdId: string | undefined,
  rows: Pick<RowsView, 'households' | 'currency'> = shownRows.getState(),
): string => currencyOf(rows, householdId) ?? REGION_CURRENCY;

/** The currency of a home: by default the screen's, or else the one that the tabs show. */
export function useCurrency(householdId?: string): string {
  const screenHomeId = use(ScreenHomeContext);
  const shownHomeId = useHousehold()?.id;
  return useRows((rows) => homeCurrency(householdId ?? screenHomeId ?? shownHomeId, rows));
}

export type MoneyFormat = (amount: Fixed) => string;

export function useMoney(householdId?: string): MoneyFormat {
  const currency = useCurrency(householdId);
  return useCallback((amount) => formatMoney(amount, currency), [currency]);
}
