import type { Routes } from '@/navigation/routes';
import { OtherPaymentScreen } from './OtherPayment.screen';
import { PayScreen } from './Pay.screen';
import { PaymentScreen } from './Payment.screen';
import { PaymentEditorScreen } from './PaymentEditor.screen';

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
  Pay: { screen: PayScreen, path: { path: 'pay', parse: { readingIds: (ids: string) => ids.split(',') } } },
  OtherPayment: { screen: OtherPaymentScreen, path: 'other-payment' },
  Payment: { screen: PaymentScreen, path: 'payment/:paymentId' },
  PaymentEditor: { screen: PaymentEditorScreen, path: 'payment/:paymentId/edit' },
} satisfies Routes;
