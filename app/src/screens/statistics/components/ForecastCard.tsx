import { periodAround, stepPeriod, type Period, type Subject } from '@meters/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { KeyItem, Swatch } from '@/components/charts/ChartKey';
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
  const { forecastFor, formatRoughly } = useForecast(subjects[0]);
  const [open, setOpen] = useState(false);

  const year = shown.kind === 'range' && shown.to > today ? shown : periodAround('year', today);
  // Once a year's last reading is in, the next year is what is left to tell. A meter's first weeks tell only a month.
  let period = year;
  let forecast = forecastFor(period);
  if (!forecast || forecast.expected === forecast.actual) {
    period = forecast ? stepPeriod(year, 1) : periodAround('month', today);
    forecast = forecastFor(period);
  }
  if (!forecast || forecast.expected === forecast.actual) return null;

  const { actual, low, expected, high, leftOut } = forecast;
  const parts = (
    [
      { name: 'actual', value: actual, color },
      { name: 'coming', value: low - actual, color: blend(color, surface, 0.45) },
      { name: 'range', value: high - low, color: blend(color, surface, 0.72) },
    ] as const
  ).filter(({ value }) => value !== 0n);
  return (
    <Card>
      <CardLink title={t('statistics.forecast.for', { period: spanName(period) })} onPress={() => setOpen(true)}>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Figure className="text-2xl">{`≈\u00a0${formatRoughly(expected)}`}</Figure>
          <Muted>{t('statistics.forecast.range', { low: formatRoughly(low), high: formatRoughly(high) })}</Muted>
        </View>
        {parts.every(({ value }) => value > 0n) && (
          <>
            <RowBar parts={parts.map((part) => ({ share: shareOf(part.value, high), color: part.color }))} />
            <View aria-hidden className="flex-row flex-wrap gap-x-4 gap-y-1">
              {parts.map((part) => (
                <KeyItem key={part.name} label={t(`statistics.forecast.parts.${part.name}`)}>
                  <Swatch color={part.color} />
                </KeyItem>
              ))}
            </View>
          </>
        )}
        {leftOut.length > 0 && (
          <Muted className="text-xs">{t('statistics.forecast.leftOut', { meters: meterNames(leftOut) })}</Muted>
        )}
      </CardLink>
      <ForecastSheet open={open} onClose={() => setOpen(false)} subjects={subjects} period={period} />
    </Card>
  );
}
