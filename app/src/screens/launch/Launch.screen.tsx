import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { logError } from '@/lib/error-log';
import { isDisplaced, onDisplaced, takeOver } from '@/lib/only-window';
import { applyLanguage } from '@/services/language';
import { NewerFormatError } from '@/stores/rows/load';
import { openStoredData } from '@/stores/scope';
import { StoppedPage } from './StoppedPage';

void preventAutoHideAsync();

type Stage = 'opening' | 'open' | 'failed' | 'newer';

/** Shows the app once its stored data is open, or says why it cannot be. */
export function Launch({ children }: { children: ReactNode }): ReactElement | null {
  const { t } = useTranslation();
  const [stage, setStage] = useState<Stage>('opening');
  const displaced = useSyncExternalStore(onDisplaced, isDisplaced);

  useEffect(() => {
    if (stage !== 'opening') return hideSplash();
    openStoredData()
      .finally(applyLanguage)
      .then(
        () => setStage('open'),
        (error: unknown) => {
          logError('open the stored data', error);
          setStage(error instanceof NewerFormatError ? 'newer' : 'failed');
        },
      );
  }, [stage]);

  if (stage === 'opening') return null;
  const problem = displaced ? 'displaced' : stage;
  if (problem === 'open') return <>{children}</>;
  const action = displaced
    ? { label: t('common.launch.useHere'), onPress: takeOver }
    : { label: t('common.tryAgain'), onPress: () => setStage('opening') };
  return (
    <StoppedPage
      title={t(`common.launch.${problem}.title`)}
      text={t(`common.launch.${problem}.text`)}
      action={action}
    />
  );
}
