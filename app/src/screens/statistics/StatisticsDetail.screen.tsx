import { consumptionSubjects, costSubject, dataExtent, yearOf, type DataExtent, type Subject } from '@meters/core';
import { useMemo, type ReactElement } from 'react';
import { MissingLayout } from '@/layouts/Missing.layout';
import { PageLayout } from '@/layouts/Page.layout';
import type { ScreenProps } from '@/navigation/routes';
import { useHouseholdLedgers } from '@/stores/household';
import { AllYearsCard } from './components/AllYearsCard';
import { ConsumptionCard } from './components/ConsumptionCard';
import { YearAgainstYearCard } from './components/YearAgainstYearCard';
import { CountingButton } from './Counting.sheet';
import { useFigureSheet } from './Figure.sheet';
import { useMeterFilter } from './hooks/useMeterFilter';
import { usePeriod } from './hooks/usePeriod';
import { spanTitle, subjectName } from './text';

function Detail({ subject, extent }: { subject: Subject; extent: DataExtent }): ReactElement {
  const { period } = usePeriod(extent);
  const [sheet, open] = useFigureSheet();
  const year = Math.min(yearOf(period.from), yearOf(extent.lastRead));
  return (
    <PageLayout title={subjectName(subject)} actions={<CountingButton />}>
      {subject.quantity && (
        <ConsumptionCard
          isFull
          title={spanTitle(period)}
          subject={subject}
          period={period}
          onOpen={() => open({ subject, span: period })}
        />
      )}
      <YearAgainstYearCard subject={subject} year={year} extent={extent} />
      <AllYearsCard subject={subject} />
      {sheet}
    </PageLayout>
  );
}

/** Cost or one utility over the years, for the meters and the period that the tab shows. */
export function StatisticsDetailScreen({ route: { params } }: ScreenProps<'StatisticsDetail'>): ReactElement {
  const { ledgers } = useMeterFilter(useHouseholdLedgers());
  const subjects = useMemo(() => [costSubject(ledgers), ...consumptionSubjects(ledgers)], [ledgers]);
  const subject = subjects.find(({ key }) => key === params?.subject);
  const extent = dataExtent(ledgers);
  return subject && extent ? <Detail subject={subject} extent={extent} /> : <MissingLayout />;
}
