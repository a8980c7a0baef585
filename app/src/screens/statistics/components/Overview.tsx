import {
  consumptionSubjects,
  costSubject,
  traitsOf,
  unusualUseIn,
  yearOf,
  type DataExtent,
  type Ledger,
  type Period,
  type Subject,
} from '@meters/core';
import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, ListSection } from '@/components/List';
import { Notice } from '@/components/Notice';
import { REGION_HEMISPHERE } from '@/lib/hemisphere';
import { Columns } from './Columns';
import { ConsumptionCard } from './ConsumptionCard';
import { CostCard } from './CostCard';
import { ForecastCard } from './ForecastCard';
import { MoneyCard } from './MoneyCard';
import { OfferRow } from './OfferRow';
import { UnusualUseNotices } from './UnusualUseNotices';
import { YearAgainstYearCard } from './YearAgainstYearCard';

interface OverviewProps {
  ledgers: readonly Ledger[];
  period: Period;
  extent: DataExtent;
}

/** The cards of one period. Without a tariff, consumption takes the place of cost. */
export function Overview({ ledgers, period, extent }: OverviewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The first card is painted first, and those below it a moment later.
  const showsAll = useDeferredValue(true, false);
  const cost = useMemo(() => costSubject(ledgers), [ledgers]);
  const utilities = useMemo(() => consumptionSubjects(ledgers), [ledgers]);
  const priced = cost.successions.flat().map(({ ledger }) => ledger);
  const inUse = ledgers.filter(
    (ledger) => priced.includes(ledger) && !ledger.meter.archived && traitsOf(ledger.meter).hasUse,
  );
  const isPriced = priced.length > 0;
  const [main = cost, ...others] = isPriced ? [cost, ...utilities] : utilities;
  const year = yearOf(period.from);

  const open = ({ key }: Subject): void => navigation.navigate('StatisticsDetail', { subject: key });
  const consumption = utilities.map((subject, index) => (
    <ConsumptionCard
      key={subject.key}
      subject={subject}
      period={period}
      isFull={utilities.length === 1 || (!isPriced && index === 0)}
      onOpen={() => open(subject)}
    />
  ));
  const meterId = main.sources[0]?.ledger.meter.id ?? '';
  const setTariff = { label: t('common.setTariff'), onPress: () => navigation.navigate('TariffEditor', { meterId }) };

  const first = (
    <>
      {isPriced ? <CostCard subject={cost} period={period} /> : consumption}
      {!isPriced && <Notice text={t('statistics.totals.noTariff')} actions={[setTariff]} />}
      {showsAll && <UnusualUseNotices found={unusualUseIn(ledgers, period, REGION_HEMISPHERE)} />}
      {showsAll && period.to > extent.lastUsed && <ForecastCard subjects={[main, ...others]} shown={period} />}
    </>
  );
  if (!showsAll) return <Columns runs={[first]} />;

  const use = isPriced ? consumption : <YearAgainstYearCard key={year} subject={main} year={year} extent={extent} />;
  const money = <MoneyCard subject={cost} period={period} />;
  const more = (
    <ListSection>
      <ListRow icon={CalendarDays} title={t('statistics.allYears.title')} onPress={() => open(main)} />
      {inUse.length > 0 && <OfferRow ledgers={inUse} />}
    </ListSection>
  );
  return <Columns runs={[first, use, money, more]} />;
}
