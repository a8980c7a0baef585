import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { showSample, useRows } from '@/stores/shown-rows';

export function SampleNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useRows(({ isSample }) => isSample)) return null;
  return (
    <Notice
      text={t('home.sample.text')}
      actions={[
        { label: t('common.sample.createOwn'), onPress: () => navigation.navigate('HouseholdEditor') },
        { label: t('home.sample.remove'), onPress: () => showSample(false) },
      ]}
    />
  );
}
