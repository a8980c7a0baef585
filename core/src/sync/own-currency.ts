import { applyChange, stampAfter, stampOf, type RowState } from './merge';

/** Gives a home that followed the default currency its own, under the earliest stamp that counts. */
export const withOwnCurrency = (home: RowState, currency: string | undefined): RowState =>
  home.fields.currency || !currency
    ? home
    : applyChange('household', home, { fields: { currency }, updatedAt: stampAfter(0, stampOf(home, 'currency')) });
