import { isToBeRead } from '@meters/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import type { MeterChoice } from '../hooks/useMeterChoices';

export function NothingChosen({ choices }: { choices: readonly MeterChoice[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (choices.some(({ reading, doubt }) => reading && !doubt) || !choices.some(({ meter }) => isToBeRead(meter)))
    return <Notice text={t('send.chooseMeter')} />;
  const addReading = (): void =>
    navigation.navigate('ReadingEditor', { meterIds: choices.map(({ meter }) => meter.id) });
  return <Notice text={t('send.nothingNew')} actions={[{ label: t('readings.add'), onPress: addReading }]} />;
}
