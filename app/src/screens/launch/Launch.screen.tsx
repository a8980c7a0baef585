import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { useEffect, useState, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { COLUMN } from '@/layouts/column';
import { isDisplaced, onDisplaced, takeOver } from '@/lib/only-window';
import { NewerFormatError } from '@/stores/rows/load';
import { openStoredData } from '@/stores/scope';

void preventAutoHideAsync();

type Stage = 'opening' | 'open' | 'failed' | 'newer';

/** Shows the app once its stored data is open, or says why it cannot be. */
export function Launch({ children }: { children: ReactNode }): ReactElement | null {
  const { t } = useTranslation();
  const [stage, setStage] = useState<Stage>('opening');
  const displaced = useSyncExternalStore(onDisplaced, isDisplaced);

  useEffect(() => {
    if (stage !== 'opening') return hideSplash();
    openStoredData().then(
      () => setStage('open'),
      (error: unknown) => setStage(error instanceof NewerFormatError ? 'newer' : 'failed'),
    );
  }, [stage]);

  if (stage === 'opening') return null;
  const problem = displaced ? 'displaced' : stage;
  if (problem === 'open') return <>{children}</>;
  return (
    <View className="flex-1 justify-center bg-background">
      <View style={COLUMN}>
        <EmptyState
          icon={DatabaseZap}
          title={t(`common.launch.${problem}.title`)}
          text={t(`common.launch.${problem}.text`)}
        >
          <Button
            label={t(displaced ? 'common.launch.useHere' : 'common.tryAgain')}
            onPress={displaced ? takeOver : () => setStage('opening')}
          />
        </EmptyState>
      </View>
    </View>
  );
}
