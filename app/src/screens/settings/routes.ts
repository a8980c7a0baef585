import { later } from '@/navigation/later';
import type { Routes } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface ScreenParams {
    Settings: undefined;
  }
}

export const settingsRoutes = { Settings: { screen: later('SettingsScreen'), path: 'settings' } } satisfies Routes;
