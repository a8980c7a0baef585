import { forecastOf, periodAround, toFloat, type Fixed, type Forecast, type Subject } from '@meters/core';
import { t as translate } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { formatCompact } from '@/components/charts/format-compact';
import { RowBar } from '@/components/charts/RowBar';
import { Muted, Strong } from '@/components/Text';
import { UtilityIcon } from '@/components/TintedIcon';
import { formatNumber } from '@/lib/format';
import { useToday } from '@/lib/today';
import { useCurrency, useMoney } from '@/stores/currency';
import { usePalette } from '@/theme/usePalette';
import { useRoom } from '@/theme/useRoom';
import { formatRounded, shareOf, spanName, subjectName } from '../text';

const KINDS = ['month', 'year'] as const;
/** Above this, a forecast's cents would claim more than it knows. */
const WHOLE_FROM = 20;
const COMPACT_FROM = 10_000;

const roughQuantity = (value: Fixed): string =>
  `≈\u00a0${toFloat(value) < COMPACT_FROM ? formatRounded(value) : formatCompact(toFloat(value))}`;

const names = (meters: readonly { name: string }[]): string => [...new Set(meters.map(({ name }) => name))].join(', ');

/** One sentence for each method in use, naming its meters where they differ. */
function restsOn(forecasts: readonly Forecast[]): string[] {
  const meters = new Map<string, { name: string }[]>();
  for (const { meter, basis } of forecasts.flatMap(({ bases }) => bases)) {
    const text = translate(`statistics.forecast.${basis.kind}`, {
      count: basis.kind === 'seasons' ? basis.years : basis.days,
    });
    meters.set(text, [...(meters.get(text) ?? []), meter]);
  }
  return [...meters].map(([text, using]) => (meters.size > 1 ? `${names(using)}: ${text}` : text));
}

function CostTile({ name, forecast }: { name: string; forecast: Forecast | null }): ReactElement {
  const { t } = useTranslation();
  const { link } = usePalette();
  const currency = useCurrency();
  const money = useMoney();
  const roughly = (amount: Fixed): string =>
    toFloat(amount) < WHOLE_FROM
      ? money(amount)
      : formatNumber(toFloat(amount), {
          style: 'currency',
          currency,
          minimumFractionDigits: 0,
          maximumFractionDigits: 0,
        });
  return (
    <View accessible className="min-w-[45%] max-w-full grow gap-1 rounded-2xl border border-dashed border-muted/50 p-3">
      <Muted className="font-medium">{name}</Muted>
      {forecast ? (
        <>
          <Strong maxFontSizeMultiplier={1.4} className="text-2xl font-bold tracking-tight">
            ≈ {roughly(forecast.expected)}
          </Strong>
          {forecast.actual > 0n && (
            <RowBar parts={[{ share: shareOf(forecast.actual, forecast.expected), color: link }]} />
          )}
          <Muted className="text-xs">
            {forecast.actual > 0n
              ? t('statistics.forecast.soFar', { amount: roughly(forecast.actual) })
              : t('statistics.forecast.allAhead')}
          </Muted>
        </>
      ) : (
        <Muted>{t('statistics.forecast.tooThin')}</Muted>
      )}
    </View>
  );
}

/** This month and this year, whichever period is on show. */
export const ForecastCard = memo(function ForecastCard({
  cost,
  utilities,
}: {
  cost: Subject;
  utilities: readonly Subject[];
}): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  // With very large text a name takes a line of its own, over its figures.
  const { isCramped } = useRoom();
  const nameColumn = isCramped ? 'w-full' : 'flex-3';
  const periods = KINDS.map((kind) => periodAround(kind, today));
  const foresee = (subject: Subject): (Forecast | null)[] =>
    periods.map((period) => forecastOf(subject, period, today));
  const rows = utilities
    .map((subject) => ({ subject, forecasts: foresee(subject) }))
    .filter(({ forecasts }) => forecasts.some(Boolean));
  if (rows.length === 0) return null;

  const costs = foresee(cost);
  const headings = periods.map((period) => spanName(period, 'short'));
  const everyPair = [costs, ...rows.map(({ forecasts }) => forecasts)];
  const leftOut = (index: number): { name: string }[] => everyPair.flatMap((pair) => pair[index]?.leftOut ?? []);
  const notes = [
    ...restsOn(rows.flatMap(({ forecasts }) => forecasts.filter((forecast) => forecast !== null))),
    ...(costs.some((forecast) => forecast?.usesNewTariff) ? [t('statistics.forecast.newTariff')] : []),
    ...headings
      .filter((_, index) => everyPair.some((pair) => pair[index]?.startsLate))
      .map((period) => t('statistics.forecast.startsLate', { period })),
    ...headings.flatMap((period, index) =>
      leftOut(index).length > 0 ? t('statistics.forecast.leftOut', { period, meters: names(leftOut(index)) }) : [],
    ),
  ];

  return (
    <Card title={t('statistics.forecast.title')} subtitle={t('statistics.forecast.subtitle')}>
      {costs.some(Boolean) && (
        <View className="flex-row flex-wrap gap-2">
          {headings.map((heading, index) => (
            <CostTile key={heading} name={heading} forecast={costs[index] ?? null} />
          ))}
        </View>
      )}
      <View role="table" aria-label={t('statistics.forecast.title')} className="gap-2.5">
        <View role="row" className="flex-row flex-wrap gap-x-2">
          {[t('statistics.forecast.consumption'), ...headings].map((heading, index) => (
            <View key={heading} role="columnheader" className={index === 0 ? nameColumn : 'flex-2 items-end'}>
              <Muted className="text-xs font-semibold">{heading}</Muted>
            </View>
          ))}
        </View>
        {rows.map(({ subject, forecasts }) => (
          <View key={subject.key} accessible role="row" className="flex-row flex-wrap items-center gap-x-2">
            <View role="rowheader" className={`${nameColumn} flex-row items-center gap-2`}>
              {subject.quantity && <UtilityIcon utility={subject.quantity.utility} size={28} />}
              <View className="flex-1">
                <Muted tone="normal">{subjectName(subject)}</Muted>
                <Muted className="text-xs">{subject.quantity?.unit}</Muted>
              </View>
            </View>
            {forecasts.map((forecast, index) => (
              <View key={index} role="cell" className="flex-2">
                <Strong className="text-right text-sm">{forecast ? roughQuantity(forecast.expected) : '–'}</Strong>
              </View>
            ))}
          </View>
        ))}
      </View>
      <View className="gap-1">
        {notes.map((note) => (
          <Muted key={note} className="text-xs">
            {note}
          </Muted>
        ))}
      </View>
    </Card>
  );
});
