import { deletionOf, insert, update, type Edit, type RowsView } from '../rows';
import { SAMPLE_HOUSEHOLD_ID } from '../sample';
import { SETTINGS_ID, type Household } from '../schemas';
import { defineCommand, plainCommand, type CommandContext } from './command';
import { reviewDeletion } from './effects';

/** A home's own currency, or else the default. None until the first home sets that. */
export const currencyOf = (
  { households, currency }: Pick<RowsView, 'households' | 'currency'>,
  householdId: string | undefined,
): string | undefined => households.find(({ id }) => id === householdId)?.currency ?? currency;

const defaultCurrencyEdit = (currency: string): Edit => insert('settings', SETTINGS_ID, { currency });

export const setDefaultCurrency = plainCommand((_, currency: string) => [defaultCurrencyEdit(currency)]);

export interface NewHousehold {
  id: string;
  name: string;
  addressLabel?: string | null;
  currency: string;
}

/** The first home fixes the default currency, so that a device in another region shows the same one. */
export function newHouseholdEdits({ view }: CommandContext, { id, currency, ...fields }: NewHousehold): Edit[] {
  const isFirst = view.currency === undefined && view.households.every((home) => home.id === SAMPLE_HOUSEHOLD_ID);
  if (isFirst) return [defaultCurrencyEdit(currency), insert('household', id, fields)];
  return [insert('household', id, { ...fields, currency: currency === view.currency ? null : currency })];
}

export const createHousehold = plainCommand(newHouseholdEdits);

export interface HouseholdChange extends Pick<Household, 'name' | 'addressLabel'> {
  /** The home as the form was opened on it. */
  seen: Household;
  /** Only where the user chose one. Choosing the default makes the home follow it again. */
  currency?: string;
}

export const changeHousehold = plainCommand(({ view }, { seen, currency, ...fields }: HouseholdChange) => [
  update('household', seen, { ...fields, ...(currency && { currency: currency === view.currency ? null : currency }) }),
]);

export const deleteHousehold = defineCommand(function* (context, householdId: string) {
  return yield* reviewDeletion(context, deletionOf(context.rows, 'household', householdId));
});
