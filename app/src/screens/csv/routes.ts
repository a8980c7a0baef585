import { later } from '@/navigation/later';
import type { Routes } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface ScreenParams {
    /** With neither, it imports into the home that the tabs show, or creates the first. */
    ImportReadings: { meterId?: string; householdId?: string } | undefined;
  }
}

export const csvRoutes = { ImportReadings: { screen: later('ImportScreen'), path: 'import' } } satisfies Routes;
