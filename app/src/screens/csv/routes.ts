import type { Routes } from '@/navigation/routes';
import { ImportScreen } from './Import.screen';

declare module '@/navigation/routes' {
  interface ScreenParams {
    ImportReadings: { meterId: string };
  }
}

export const csvRoutes = { ImportReadings: { screen: ImportScreen, path: 'import' } } satisfies Routes;
