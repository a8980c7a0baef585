import { later } from '@/navigation/later';
import type { Routes } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface ScreenParams {
    HouseholdEditor: { householdId?: string } | undefined;
    MeterEditor: { meterId?: string } | undefined;
    TariffEditor: { meterId: string; tariffId?: string; validFrom?: string };
  }
}

export const meterRoutes = {
  HouseholdEditor: { screen: later('HouseholdEditorScreen'), path: 'household' },
  MeterEditor: { screen: later('MeterEditorScreen'), path: 'meter' },
  TariffEditor: { screen: later('TariffEditorScreen'), path: 'tariff' },
} satisfies Routes;
