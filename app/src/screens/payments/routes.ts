import type { Routes } from '@/navigation/routes';
import { PayScreen } from './Pay.screen';
import { PaymentScreen } from './Payment.screen';
import { PaymentEditorScreen } from './PaymentEditor.screen';

declare module '@/navigation/routes' {
  interface ScreenParams {
    /** Starts with these dues ticked, or with all of the household's. */
    Pay: { readingIds?: string[] } | undefined;
    /** A payment is reached through any of its readings. */
    Payment: { readingId: string };
    PaymentEditor: { readingId: string };
  }
}

export const paymentRoutes = {
  Pay: { screen: PayScreen, path: { path: 'pay', parse: { readingIds: (ids: string) => ids.split(',') } } },
  Payment: { screen: PaymentScreen, path: 'payment/:readingId' },
  PaymentEditor: { screen: PaymentEditorScreen, path: 'payment/:readingId/edit' },
} satisfies Routes;
