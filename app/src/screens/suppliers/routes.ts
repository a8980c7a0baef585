import { later } from '@/navigation/later';
import type { Routes } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface ScreenParams {
    Supplier: { supplierId: string };
    /** A new supplier starts with `meterId` ticked. */
    SupplierEditor: { supplierId?: string; meterId?: string } | undefined;
    /** `amount` is a sum to start a new version with. */
    InstalmentPlan: { supplierId: string; planId?: string; amount?: string };
    PayInstalments: { supplierId: string };
    BillEditor: { supplierId: string; billId?: string };
    BillCheck: { supplierId: string; billId: string };
    Settle: { supplierId: string };
    /** With no settlement, the year that is open. */
    BillingYear: { supplierId: string; settlementId?: string };
  }
}

export const supplierRoutes = {
  Supplier: { screen: later('SupplierScreen'), path: 'supplier/:supplierId' },
  SupplierEditor: { screen: later('SupplierEditorScreen'), path: 'edit-supplier' },
  InstalmentPlan: { screen: later('InstalmentPlanScreen'), path: 'supplier/:supplierId/plan' },
  PayInstalments: { screen: later('PayInstalmentsScreen'), path: 'supplier/:supplierId/instalments' },
  BillEditor: { screen: later('BillEditorScreen'), path: 'supplier/:supplierId/edit-bill' },
  BillCheck: { screen: later('BillCheckScreen'), path: 'supplier/:supplierId/bill/:billId' },
  Settle: { screen: later('SettleScreen'), path: 'supplier/:supplierId/settle' },
  BillingYear: { screen: later('BillingYearScreen'), path: 'supplier/:supplierId/year' },
} satisfies Routes;
