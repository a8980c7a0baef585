import { later } from '@/navigation/later';
import type { Routes } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface ScreenParams {
    /** Starts with these dues ticked, or with all of the household's. */
    Pay: { readingIds?: string[] } | undefined;
    OtherPayment: { meterId?: string; kind?: 'payment' | 'refund' } | undefined;
    /** A payment is reached through the id of any of its shares. */
    Payment: { paymentId: string };
    PaymentEditor: { paymentId: string };
  }
}

export const paymentRoutes = {
  Pay: { screen: later('PayScreen'), path: { path: 'pay', parse: { readingIds: (ids: string) => ids.split(',') } } },
  OtherPayment: { screen: later('OtherPaymentScreen'), path: 'other-payment' },
  Payment: { screen: later('PaymentScreen'), path: 'payment/:paymentId' },
  PaymentEditor: { screen: later('PaymentEditorScreen'), path: 'payment/:paymentId/edit' },
} satisfies Routes;
