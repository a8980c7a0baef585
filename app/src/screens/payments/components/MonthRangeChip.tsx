import { addMonths, monthFromNumber, yearOf, type Month, type MonthRange } from '@meters/core';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { Chip } from '@/components/fields/Chips';
import { Sheet } from '@/components/Sheet';
import { Strong } from '@/components/Text';
import { formatMonth } from '@/lib/format';
import { useToday } from '@/lib/today';

const wholeYear = (year: number): MonthRange => ({
  first: monthFromNumber(year * 12),
  last: monthFromNumber(year * 12 + 11),
});

/** "2025", "Mar 2025", "Mar – May 2025" or "Nov 2024 – Feb 2025". */
function describeRange({ first, last }: MonthRange): string {
  const isOneYear = yearOf(first) === yearOf(last);
  if (isOneYear && addMonths(first, 11) === last) return String(yearOf(first));
  const withYear = (month: Month): string => formatMonth(month, { month: 'short', year: 'numeric' });
  if (first === last) return withYear(last);
  return `${isOneYear ? formatMonth(first, { month: 'short' }) : withYear(first)} – ${withYear(last)}`;
}

interface MonthRangeChipProps {
  range: MonthRange | null;
  onChange: (range: MonthRange | null) => void;
  /** Those with something to find, newest first. */
  years: readonly number[];
}

/** One tap on a month chooses it, and a second tap stretches the choice to another. */
export function MonthRangeChip({ range, onChange, years }: MonthRangeChipProps): ReactElement {
  const { t } = useTranslation();
  const thisYear = yearOf(useToday());
  const [isOpen, setOpen] = useState(false);
  const [year, setYear] = useState(years[0] ?? thisYear);
  const [firstTapped, setFirstTapped] = useState<Month | null>(null);
  const earlier = years.find((other) => other < year);
  const later = years.filter((other) => other > year).pop();

  function close(): void {
    setOpen(false);
    setFirstTapped(null);
  }

  function choose(chosen: MonthRange | null): void {
    onChange(chosen);
    close();
  }

  function tap(month: Month): void {
    if (firstTapped)
      return choose(month < firstTapped ? { first: month, last: firstTapped } : { first: firstTapped, last: month });
    setFirstTapped(month);
    onChange({ first: month, last: month });
  }

  return (
    <>
      <Chip
        role="button"
        label={range ? describeRange(range) : t('payments.filter.months')}
        icon={Calendar}
        selected={range !== null}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={isOpen}
        onClose={close}
        title={t('payments.filter.months')}
        subtitle={t(firstTapped ? 'payments.filter.tapLast' : 'payments.filter.tapFirst')}
        footer={
          <View className="flex-row flex-wrap gap-2">
            <Button
              variant="secondary"
              label={t('payments.filter.allMonths')}
              onPress={() => choose(null)}
              className="grow"
            />
            <Button
              variant="secondary"
              label={t('payments.filter.wholeYear', { year })}
              onPress={() => choose(wholeYear(year))}
              className="grow"
            />
          </View>
        }
      >
        <View className="flex-row items-center justify-between">
          <IconButton
            icon={ChevronLeft}
            label={t('payments.filter.earlierYear')}
            disabled={!earlier}
            onPress={() => setYear(earlier ?? year)}
          />
          <Strong aria-live="polite" className="text-lg">
            {year}
          </Strong>
          <IconButton
            icon={ChevronRight}
            label={t('payments.filter.laterYear')}
            disabled={!later}
            onPress={() => setYear(later ?? year)}
          />
        </View>
        <View className="-mx-1 flex-row flex-wrap">
          {Array.from({ length: 12 }, (_, index) => addMonths(wholeYear(year).first, index)).map((month) => (
            <View key={month} className="w-1/3 p-1">
              <Chip
                role="checkbox"
                label={formatMonth(month, { month: 'short' })}
                selected={range !== null && month >= range.first && month <= range.last}
                onPress={() => tap(month)}
              />
            </View>
          ))}
        </View>
      </Sheet>
    </>
  );
}
