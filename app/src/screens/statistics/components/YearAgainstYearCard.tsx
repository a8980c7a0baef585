import { comparisonOf, trendOf, yearOf, yearPeriod, type DataExtent, type Subject } from '@meters/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Sheet } from '@/components/Sheet';
import { useSubject } from '../hooks/useSubject';
import { ChangeBadge } from './ChangeBadge';
import { PairedChart } from './PeriodCharts';
import { YearGrid } from './PeriodGrids';
import { PeriodTotal } from './PeriodTotal';

interface CardProps {
  subject: Subject;
  /** The year on show, which is set against the one before it until the user picks two. */
  year: number;
  extent: DataExtent;
}

export function YearAgainstYearCard({ subject, year, extent }: CardProps): ReactElement {
  const { t } = useTranslation();
  const { name, counting } = useSubject(subject);
  const [picked, setPicked] = useState<number[]>();
  const [choosing, setChoosing] = useState<{ year: number; other: number } | null>(null);

  const neighbour = year === yearOf(extent.first) && year < yearOf(extent.lastRead) ? year + 1 : year - 1;
  const years = picked ?? [year, neighbour];
  const [earlier, later] = [Math.min(...years), Math.max(...years)];
  // The change of the year on show already stands beside its total.
  const comparison = picked && comparisonOf(subject, yearPeriod(later), (later - earlier) * 12, counting);
  const choiceLabel = t('statistics.period.choose.year');

  return (
    <Card title={t('statistics.years.title')} subtitle={name} className="gap-3">
      {comparison && <ChangeBadge trend={trendOf(comparison)} />}
      <PairedChart subject={subject} period={yearPeriod(later)} earlier={yearPeriod(earlier)} />
      <View className="flex-row flex-wrap gap-2">
        {[earlier, later].map((one) => (
          <PeriodTotal
            key={one}
            subject={subject}
            span={yearPeriod(one)}
            isEarlier={one === earlier}
            choiceLabel={choiceLabel}
            onPress={() => setChoosing({ year: one, other: earlier + later - one })}
          />
        ))}
      </View>
      <Sheet open={choosing !== null} onClose={() => setChoosing(null)} title={choiceLabel}>
        {choosing && (
          <YearGrid
            extent={extent}
            value={yearPeriod(choosing.year)}
            taken={yearPeriod(choosing.other)}
            onChange={({ from }) => {
              setPicked([yearOf(from), choosing.other]);
              setChoosing(null);
            }}
          />
        )}
      </Sheet>
    </Card>
  );
}
