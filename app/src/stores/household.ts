import type { Household, Ledger } from '@meters/core';
import { z } from 'zod';
import { useShallow } from 'zustand/react/shallow';
import { definePreference } from './preferences';
import { useRows } from './shown-rows';

export const chosenHouseholdId = definePreference('household', z.string().nullable(), null);

/** The household that the tabs show. None only while there is no household at all. */
export function useHousehold(): Household | undefined {
  const chosenId = chosenHouseholdId.useValue();
  return useRows(({ households }) => households.find(({ id }) => id === chosenId) ?? households[0]);
}

export const useLedger = (meterId: string | undefined): Ledger | undefined =>
  useRows(({ ledgers }) => (meterId === undefined ? undefined : ledgers.get(meterId)));

/** A household's ledgers, those of archived meters included, oldest meter first. */
export const useLedgersOf = (householdId: string | undefined): Ledger[] =>
  useRows(useShallow(({ ledgers }) => [...ledgers.values()].filter(({ meter }) => meter.householdId === householdId)));

export const useHouseholdLedgers = (): Ledger[] => useLedgersOf(useHousehold()?.id);
