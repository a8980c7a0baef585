import { later } from '@/navigation/later';
import type { Routes } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface ScreenParams {
    SignIn: undefined;
    MailedLink: undefined;
    SyncStatus: undefined;
    Support: undefined;
  }
}

export const accountRoutes = {
  SignIn: { screen: later('SignInScreen'), path: 'sign-in' },
  MailedLink: { screen: later('MailedLinkScreen'), path: 'link' },
  SyncStatus: { screen: later('SyncStatusScreen'), path: 'sync' },
  Support: { screen: later('SupportScreen'), path: 'support' },
} satisfies Routes;
