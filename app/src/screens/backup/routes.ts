import { later } from '@/navigation/later';
import type { Routes } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface ScreenParams {
    Backup: undefined;
  }
}

export const backupRoutes = { Backup: { screen: later('BackupScreen'), path: 'backup' } } satisfies Routes;
