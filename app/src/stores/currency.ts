import { currencyOf, hasThousandths, type Fixed, type RowsView } from '@meters/core';
import { createContext, use, useCallback } from 'react';
import { formatMoney, moneyPlaces } from '@/lib/format';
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

/** The given home: by default the screen's, or else the one that the tabs show. */
function useHomeId(householdId: string | undefined): string | undefined {
  const screenHomeId = use(ScreenHomeContext);
  const shownHomeId = useHousehold()?.id;
  return householdId ?? screenHomeId ?? shownHomeId;
}

export function useCurrency(householdId?: string): string {
  const homeId = useHomeId(householdId);
  return useRows((rows) => homeCurrency(homeId, rows));
}

/** The most places that a home's sums show and take. */
export function useMoneyPlaces(householdId?: string): number {
  const homeId = useHomeId(householdId);
  return useRows((rows) => Math.max(moneyPlaces(homeCurrency(homeId, rows)), hasThousandths(rows, homeId) ? 3 : 0));
}

export type MoneyFormat = (amount: Fixed) => string;

export function useMoney(householdId?: string): MoneyFormat {
  const currency = useCurrency(householdId);
  const places = useMoneyPlaces(householdId);
  return useCallback((amount) => formatMoney(amount, currency, places), [currency, places]);
}
