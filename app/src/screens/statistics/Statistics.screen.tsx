import { consumptionSubjects, costSubject, dataExtent, yearOf, type DataExtent, type Ledger } from '@meters/core';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSyncRefreshControl } from '@/components/sync/useSyncRefreshControl';
import { STACKED_COLUMN } from '@/layouts/column';
import { TabLayout } from '@/layouts/Tab.layout';
import { useHousehold, useHouseholdLedgers } from '@/stores/household';
import { AllYearsCard } from './components/AllYearsCard';
import { ConsumptionCard } from './components/ConsumptionCard';
import { ConsumptionTotals } from './components/ConsumptionTotals';
import { CostByMeterCard } from './components/CostByMeterCard';
import { CostChangeCard } from './components/CostChangeCard';
import { CostTotalCard } from './components/CostTotalCard';
import { ForecastCard } from './components/ForecastCard';
import { MeterChips } from './components/MeterChips';
import { NothingYet } from './components/NothingYet';
import { PeriodBar } from './components/PeriodBar';
import { UnusualUseCard } from './components/UnusualUseCard';
import { YearAgainstYearCard } from './components/YearAgainstYearCard';
import { useMeterFilter } from './hooks/useMeterFilter';
import { usePeriod } from './hooks/usePeriod';

function Report({
  ledgers,
  extent,
  chips,
}: {
  ledgers: readonly Ledger[];
  extent: DataExtent;
  chips: ReactElement;
}): ReactElement {
  const choice = usePeriod(extent);
  const { period } = choice;
  // The totals are painted first, and the charts below them a moment later.
  const showsCharts = useDeferredValue(true, false);
  const refreshControl = useSyncRefreshControl();
  const { cost, utilities, subjects } = useMemo(() => {
    const money = costSubject(ledgers);
    const used = consumptionSubjects(ledgers);
    const isPriced = money.sources.some(({ track }) => track.cover);
    return { cost: money, utilities: used, subjects: isPriced ? [money, ...used] : used };
  }, [ledgers]);

  return (
    <>
      <PeriodBar {...choice} extent={extent} />
      <ScrollView contentContainerStyle={[STACKED_COLUMN, { paddingTop: 4 }]} refreshControl={refreshControl}>
        {chips}
        <CostTotalCard subject={cost} period={period} />
        <ConsumptionTotals subjects={utilities} period={period} />
        <UnusualUseCard ledgers={ledgers} period={period} />
        <CostChangeCard subject={cost} period={period} />
        {showsCharts && (
          <>
            {utilities.map((subject) => (
              <ConsumptionCard key={subject.key} subject={subject} period={period} />
            ))}
            <CostByMeterCard subject={cost} ledgers={ledgers} period={period} />
            <YearAgainstYearCard subjects={subjects} year={yearOf(period.from)} extent={extent} />
            <ForecastCard cost={cost} utilities={utilities} />
            <AllYearsCard subjects={subjects} />
          </>
        )}
      </ScrollView>
    </>
  );
}

export function StatisticsScreen(): ReactElement {
  const { t } = useTranslation();
  const household = useHousehold();
  const all = useHouseholdLedgers();
  const { filter, ledgers } = useMeterFilter(all);
  const extent = useMemo(() => dataExtent(ledgers), [ledgers]);
  const chips = <MeterChips all={all} shown={ledgers} filter={filter} />;

  return (
    <TabLayout title={t('common.tabs.Statistics')} subtitle={household?.name} scrolls={!extent}>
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
