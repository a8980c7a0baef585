import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';

export interface Progress {
  saved: number;
  total: number;
}

export function ImportProgress({ saved, total }: Progress): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('csv.progress.title')} subtitle={t('csv.progress.text', { saved, total })}>
      <View
        accessible
        role="progressbar"
        aria-label={t('csv.progress.title')}
        aria-valuemin={0}
        aria-valuemax={total}
        aria-valuenow={saved}
        className="h-2 overflow-hidden rounded-full bg-fill"
      >
        <View className="h-full rounded-full bg-accent" style={{ width: `${(saved / total) * 100}%` }} />
      </View>
    </Card>
  );
}
