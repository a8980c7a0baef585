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
import { Launch } from '@/screens/launch/Launch.screen';

// Toasts sit clear of the tab bar and of a page's main buttons.
const HERO_CONFIG: HeroUINativeConfig = {
  devInfo: { stylingPrinciples: false },
  toast: { defaultProps: { placement: 'bottom' }, insets: { bottom: 120 } },
};

export function App(): ReactElement {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <HeroUINativeProvider config={HERO_CONFIG}>
            <StatusBar style="auto" />
            <Launch>
              <Root />
            </Launch>
            <QuestionDialog />
            <Toaster />
          </HeroUINativeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
