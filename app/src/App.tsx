import '@/theme/styles';
import '@/locales/i18n';
import { StatusBar } from 'expo-status-bar';
import { HeroUINativeProvider, type HeroUINativeConfig } from 'heroui-native/provider';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { QuestionDialog } from '@/components/feedback/QuestionDialog';
import { Toaster } from '@/components/feedback/Toaster';
import { Root } from '@/navigation/Root';
import { CrashBoundary } from '@/screens/launch/CrashBoundary';
import { Launch } from '@/screens/launch/Launch.screen';
import { PaletteProvider } from '@/theme/usePalette';

// The library's toasts float over the page. Ours take room in it.
const HERO_CONFIG: HeroUINativeConfig = {
  devInfo: { stylingPrinciples: false },
  toast: false,
};

export function App(): ReactElement {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          {/* It is outside heroui, which draws dialogs beside the children of its provider. */}
          <PaletteProvider>
            <HeroUINativeProvider config={HERO_CONFIG}>
              <StatusBar style="auto" />
              <CrashBoundary>
                <Launch>
                  <Root />
                </Launch>
                <QuestionDialog />
                <Toaster />
              </CrashBoundary>
            </HeroUINativeProvider>
          </PaletteProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
