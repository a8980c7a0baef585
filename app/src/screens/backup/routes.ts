import type { Routes } from '@/navigation/routes';
import { BackupScreen } from './Backup.screen';

declare module '@/navigation/routes' {
  interface ScreenParams {
    Backup: undefined;
  }
}

export const backupRoutes = { Backup: { screen: BackupScreen, path: 'backup' } } satisfies Routes;
