import { periodAround, stepPeriod, type Period, type Subject } from '@meters/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { blend } from '@/components/charts/colors';
import { RowBar } from '@/components/charts/RowBar';
import { Figure, Muted } from '@/components/Text';
import { useToday } from '@/lib/today';
import { usePalette } from '@/theme/usePalette';
import { ForecastSheet } from '../Forecast.sheet';
import { useForecast } from '../hooks/useForecast';
import { useSubject } from '../hooks/useSubject';
import { meterNames, shareOf, spanName } from '../text';
import { CardLink } from './CardLink';

interface ForecastCardProps {
  /** The card shows the first, and its sheet all. */
  subjects: readonly [Subject, ...Subject[]];
  shown: Period;
}

/** Where this year will end, or a billing year that is on show and not over. */
export function ForecastCard({ subjects, shown }: ForecastCardProps): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const { surface } = usePalette();
  const { color } = useSubject(subjects[0]);
  const { foresee, roughly } = useForecast(subjects[0]);
  const [open, setOpen] = useState(false);

  const year = shown.kind === 'range' && shown.to > today ? shown : periodAround('year', today);
  // Once a year's last reading is in, the next year is what is left to tell. A meter's first weeks tell only a month.
  let period = year;
  let forecast = foresee(period);
  if (!forecast || forecast.expected === forecast.actual) {
    period = forecast ? stepPeriod(year, 1) : periodAround('month', today);
    forecast = foresee(period);
  }
  if (!forecast || forecast.expected === forecast.actual) return null;

  const { actual, low, expected, high, leftOut } = forecast;
  return (
    <Card>
      <CardLink title={t('statistics.forecast.for', { period: spanName(period) })} onPress={() => setOpen(true)}>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Figure className="text-2xl">{`≈\u00a0${roughly(expected)}`}</Figure>
          <Muted>{t('statistics.forecast.range', { low: roughly(low), high: roughly(high) })}</Muted>
        </View>
        {actual >= 0n && low >= actual && (
          <RowBar
            parts={[
              { share: shareOf(actual, high), color },
              { share: shareOf(low - actual, high), color: blend(color, surface, 0.45) },
              { share: shareOf(high - low, high), color: blend(color, surface, 0.75) },
            ]}
          />
        )}
        {leftOut.length > 0 && (
          <Muted className="text-xs">{t('statistics.forecast.leftOut', { meters: meterNames(leftOut) })}</Muted>
        )}
      </CardLink>
      <ForecastSheet open={open} onClose={() => setOpen(false)} subjects={subjects} period={period} />
    </Card>
  );
}
