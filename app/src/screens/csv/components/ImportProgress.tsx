import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/ProgressCard';
import { Muted } from '@/components/Text';
import type { Progress } from '../hooks/useProgress';

/** Takes the main button's place. Cancel is at its end, where a double tap on that button does not land. */
export function ImportProgress({ progress, onCancel }: { progress: Progress; onCancel: () => void }): ReactElement {
  const { t } = useTranslation();
  const label = t(`csv.progress.${progress.stage}`);
  return (
    <View className="flex-row items-center gap-4">
      <View className="flex-1 gap-1.5">
        <Muted aria-hidden>{label}</Muted>
        <ProgressBar title={label} done={Math.round(progress.share * 100)} total={100} />
      </View>
      <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
    </View>
  );
}
