import { isToBeRead, type Household, type Ledger } from '@meters/core';
import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { showSample } from '@/stores/shown-rows';

/** Names the next step towards a first figure. */
export function NothingYet({
  household,
  ledgers,
}: {
  household?: Household;
  ledgers: readonly Ledger[];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const inUse = ledgers.filter(({ meter }) => isToBeRead(meter));
  const started = inUse.find(({ entries }) => entries.length > 0);
  const meterId = (started ?? inUse[0])?.meter.id;
  const state = !household ? 'noHousehold' : !meterId ? 'noMeter' : started ? 'baseline' : 'noReading';

  function takeStep(): void {
    if (!household) navigation.navigate('HouseholdEditor', {});
    else if (!meterId) navigation.navigate('MeterEditor', {});
    else navigation.navigate('ReadingEditor', { meterId });
  }
  return (
    <EmptyState
      icon={ChartColumn}
      title={t(`statistics.empty.${state}.title`)}
      text={t(`statistics.empty.${state}.text`)}
    >
      <Button label={t(`statistics.empty.${state}.action`)} onPress={takeStep} />
      {!household && (
        <Button variant="secondary" label={t('statistics.empty.sample')} onPress={() => showSample(true)} />
      )}
    </EmptyState>
  );
}
