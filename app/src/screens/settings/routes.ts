import type { Routes } from '@/navigation/routes';
import { SettingsScreen } from './Settings.screen';

declare module '@/navigation/routes' {
  interface ScreenParams {
    Settings: undefined;
  }
}

export const settingsRoutes = { Settings: { screen: SettingsScreen, path: 'settings' } } satisfies Routes;
