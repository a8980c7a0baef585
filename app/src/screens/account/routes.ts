import type { Routes } from '@/navigation/routes';
import { MailedLinkScreen } from './MailedLink.screen';
import { SignInScreen } from './SignIn.screen';
import { SupportScreen } from './Support.screen';
import { SyncStatusScreen } from './SyncStatus.screen';

declare module '@/navigation/routes' {
  interface ScreenParams {
    SignIn: undefined;
    MailedLink: undefined;
    SyncStatus: undefined;
    Support: undefined;
  }
}

export const accountRoutes = {
  SignIn: { screen: SignInScreen, path: 'sign-in' },
  MailedLink: { screen: MailedLinkScreen, path: 'link' },
  SyncStatus: { screen: SyncStatusScreen, path: 'sync' },
  Support: { screen: SupportScreen, path: 'support' },
} satisfies Routes;
