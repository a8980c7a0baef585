import { monthsOfYear, yearOf, yearPeriod, yearsOf, type DataExtent, type Period } from '@meters/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Chip } from '@/components/fields/Chips';
import { Strong } from '@/components/Text';
import { monthName, spanName } from '../text';

interface GridProps {
  extent: DataExtent;
  value: Period;
  /** A period that cannot be chosen. */
  taken?: Period;
  onChange: (period: Period) => void;
}

function Grid({
  label,
  periods,
  extent,
  value,
  taken,
  onChange,
}: GridProps & { label: string; periods: Period[] }): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="-m-1 flex-row flex-wrap">
      {periods.map((period) => (
        <View key={period.from} className="w-1/4 p-1">
          <Chip
            role="radio"
            label={period.kind === 'year' ? spanName(period) : monthName(period, 'short')}
            selected={period.kind === value.kind && period.from === value.from}
            disabled={period.to <= extent.first || period.from > extent.lastRead || period.from === taken?.from}
            onPress={() => onChange(period)}
          />
        </View>
      ))}
    </View>
  );
}

export function YearGrid(props: GridProps): ReactElement {
  const { t } = useTranslation();
  return <Grid {...props} label={t('statistics.period.year')} periods={yearsOf(props.extent).map(yearPeriod)} />;
}

/** The months of one year at a time. */
export function MonthGrid(props: GridProps): ReactElement {
  const { t } = useTranslation();
  const [year, setYear] = useState(yearOf(props.value.from));
  return (
    <View className="gap-2">
      <View className="flex-row items-center justify-between">
        <IconButton
          icon={ChevronLeft}
          className="bg-transparent"
          label={t('statistics.period.previous.year')}
          disabled={year <= yearOf(props.extent.first)}
          onPress={() => setYear(year - 1)}
        />
        <Strong aria-live="polite">{year}</Strong>
        <IconButton
          icon={ChevronRight}
          className="bg-transparent"
          label={t('statistics.period.next.year')}
          disabled={year >= yearOf(props.extent.lastRead)}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <Grid {...props} label={String(year)} periods={monthsOfYear(year)} />
    </View>
  );
}
