import { dataExtent, type DataExtent, type Ledger } from '@meters/core';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useLayoutEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSyncRefreshControl } from '@/components/sync/useSyncRefreshControl';
import { WIDE_COLUMN } from '@/layouts/column';
import { TabLayout } from '@/layouts/Tab.layout';
import type { TabParams } from '@/navigation/routes';
import { useHousehold, useHouseholdLedgers } from '@/stores/household';
import { MeterChips } from './components/MeterChips';
import { NothingYet } from './components/NothingYet';
import { Overview } from './components/Overview';
import { PeriodBar } from './components/PeriodBar';
import { CountingButton } from './Counting.sheet';
import { meterFilter, useMeterFilter } from './hooks/useMeterFilter';
import { showLatest, usePeriod } from './hooks/usePeriod';

interface ReportProps {
  ledgers: readonly Ledger[];
  extent: DataExtent;
  chips: ReactElement;
}

function Report({ ledgers, extent, chips }: ReportProps): ReactElement {
  const choice = usePeriod(extent);
  const refreshControl = useSyncRefreshControl();
  return (
    <>
      <PeriodBar {...choice} />
      <ScrollView contentContainerStyle={[WIDE_COLUMN, { paddingTop: 4, gap: 12 }]} refreshControl={refreshControl}>
        {chips}
        <Overview ledgers={ledgers} period={choice.period} extent={extent} />
      </ScrollView>
    </>
  );
}

export function StatisticsScreen({ navigation, route }: BottomTabScreenProps<TabParams, 'Statistics'>): ReactElement {
  const { t } = useTranslation();
  const household = useHousehold();
  const all = useHouseholdLedgers();
  const { filter, ledgers } = useMeterFilter(all);
  const extent = useMemo(() => dataExtent(ledgers), [ledgers]);
  const chips = <MeterChips all={all} shown={ledgers} filter={filter} />;

  const { meterId, thisMonth } = route.params ?? {};
  useLayoutEffect(() => {
    if (!meterId && !thisMonth) return;
    meterFilter.remember(meterId ? [meterId] : 'all');
    if (thisMonth) showLatest('month');
    navigation.setParams({ meterId: undefined, thisMonth: undefined });
  }, [meterId, thisMonth, navigation]);

  return (
    <TabLayout
      isWide={extent !== null}
      title={t('common.tabs.Statistics')}
      subtitle={household?.name}
      actions={extent && <CountingButton />}
      scrolls={!extent}
    >
      {extent ? (
        <Report key={household?.id} ledgers={ledgers} extent={extent} chips={chips} />
      ) : (
        <>
          {chips}
          <NothingYet household={household} ledgers={ledgers} />
        </>
      )}
    </TabLayout>
  );
}
