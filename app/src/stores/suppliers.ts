import { findAccount, isLiveAccount, ledgersWithPayments, type Ledger, type SupplierAccount } from '@meters/core';
import { useShallow } from 'zustand/react/shallow';
import { useRows } from './shown-rows';

export const useSupplier = (supplierId: string | undefined): SupplierAccount | undefined =>
  useRows((rows) => findAccount(rows, supplierId));

export const useSuppliersOf = (householdId: string | undefined): SupplierAccount[] =>
  useRows(
    useShallow(({ accounts }) =>
      accounts.filter((one) => isLiveAccount(one) && one.supplier.householdId === householdId),
    ),
  );

/** The ledgers of a home's meters and of its suppliers, which together have all of its payments and dues. */
export const usePayingLedgersOf = (householdId: string | undefined): Ledger[] =>
  useRows(useShallow((rows) => ledgersWithPayments(rows).filter(({ meter }) => meter.householdId === householdId)));
