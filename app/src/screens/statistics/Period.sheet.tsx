import { monthsOfYear, yearPeriod, yearsOf, type DataExtent, type Period } from '@meters/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/fields/Chips';
import { Sheet } from '@/components/Sheet';
import { Strong } from '@/components/Text';
import { monthName, spanName } from './text';

interface PeriodSheetProps {
  open: boolean;
  onClose: () => void;
  title: string;
  extent: DataExtent;
  value: Period;
  /** A period that cannot be chosen. */
  taken?: Period;
  onChange: (period: Period) => void;
}

function Choices({ extent, value, taken, onChange, onClose }: PeriodSheetProps): ReactElement {
  const grid = (label: string, periods: Period[]): ReactElement => (
    <View role="radiogroup" aria-label={label} className="-m-1 flex-row flex-wrap">
      {periods.map((period) => (
        <View key={period.from} className="w-1/4 p-1">
          <Chip
            role="radio"
            label={period.kind === 'year' ? spanName(period) : monthName(period, 'short')}
            selected={period.from === value.from}
            disabled={period.to <= extent.first || period.from > extent.lastRead || period.from === taken?.from}
            onPress={() => {
              onChange(period);
              onClose();
            }}
          />
        </View>
      ))}
    </View>
  );
  const years = yearsOf(extent);
  if (value.kind === 'year') return grid(spanName(value), years.map(yearPeriod));
  return (
    <>
      {years.map((year) => (
        <View key={year} className="gap-2">
          <Strong>{year}</Strong>
          {grid(String(year), monthsOfYear(year))}
        </View>
      ))}
    </>
  );
}

/** Every year, or every month, that has data. */
export function PeriodSheet(props: PeriodSheetProps): ReactElement {
  return (
    <Sheet open={props.open} onClose={props.onClose} title={props.title}>
      <Choices {...props} />
    </Sheet>
  );
}
