import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { create } from 'zustand';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ToastBar } from '@/components/feedback/ToastBar';
import { COLUMN } from '@/layouts/column';
import { logError } from '@/lib/error-log';
import type { LaterScreens } from './later';

// React's `lazy` would show its fallback at the first tap even when the script has long arrived.
const useLoaded = create<{ screens?: LaterScreens; hasFailed: boolean }>(() => ({ hasFailed: false }));

export function loadLaterScreens(): void {
  if (useLoaded.getState().screens) return;
  useLoaded.setState({ hasFailed: false });
  import('./later-screens').then(
    (screens) => useLoaded.setState({ screens }),
    (error: unknown) => {
      logError('load the screens', error);
      useLoaded.setState({ hasFailed: true });
    },
  );
}

function Waiting(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasFailed = useLoaded((loaded) => loaded.hasFailed);
  useEffect(() => loadLaterScreens(), []);
  return (
    <View className="flex-1 bg-background">
      <View className="flex-1 justify-center" style={COLUMN}>
        {hasFailed ? (
          <EmptyState icon={CloudOff} title={t('settings.notLoaded.title')} text={t('settings.notLoaded.text')}>
            <Button label={t('common.tryAgain')} onPress={loadLaterScreens} />
            <Button label={t('common.back')} variant="secondary" onPress={() => navigation.goBack()} />
          </EmptyState>
        ) : (
          <ActivityIndicator size="large" aria-label={t('settings.notLoaded.loading')} />
        )}
      </View>
      <ToastBar />
    </View>
  );
}

export const later = (name: keyof LaterScreens): ComponentType =>
  function LaterScreen(props) {
    const Screen = useLoaded(({ screens }) => screens?.[name]) as ComponentType | undefined;
    return Screen ? <Screen {...props} /> : <Waiting />;
  };
