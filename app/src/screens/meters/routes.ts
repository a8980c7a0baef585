import type { Routes } from '@/navigation/routes';
import { TariffEditorScreen } from '../tariffs/TariffEditor.screen';
import { HouseholdEditorScreen } from './HouseholdEditor.screen';
import { MeterEditorScreen } from './MeterEditor.screen';

declare module '@/navigation/routes' {
  interface ScreenParams {
    HouseholdEditor: { householdId?: string } | undefined;
    MeterEditor: { meterId?: string } | undefined;
    TariffEditor: { meterId: string; tariffId?: string; validFrom?: string };
  }
}

export const meterRoutes = {
  HouseholdEditor: { screen: HouseholdEditorScreen, path: 'household' },
  MeterEditor: { screen: MeterEditorScreen, path: 'meter' },
  TariffEditor: { screen: TariffEditorScreen, path: 'tariff' },
} satisfies Routes;
