import { daysBetween, toFloat, type CoursePoint, type Day, type Fixed } from '@meters/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';
import { roundScale } from '@/components/charts/bar-layout';
import { KeyItem, Swatch } from '@/components/charts/ChartKey';
import { blend } from '@/components/charts/colors';
import { formatCompact } from '@/components/charts/format-compact';
import { Muted } from '@/components/Text';
import { PAGE_AND_CARD_PADDING } from '@/components/TotalFigure';
import { formatDay } from '@/lib/format';
import { usePalette } from '@/theme/usePalette';

const HEIGHT = 168;
const INSET = 8;
const SCALE_WIDTH = 44;
const TICK = { width: 40, height: 16, most: 4 };
const DASHES = '5 5';

function useCourseColors(): Record<'cost' | 'range' | 'paid', string> {
  const { utility, link, surface } = usePalette();
  return { cost: utility.heating, range: blend(utility.heating, surface, 0.8), paid: link };
}

type Spot = [day: Day, value: Fixed];

/** Two running totals. Each is solid as far as it is known, and dashed from there on. */
export function CourseChart({ label, points }: { label: string; points: readonly CoursePoint[] }): ReactElement {
  const colors = useCourseColors();
  const { separator, surface } = usePalette();
  const window = useWindowDimensions();
  const [measured, setMeasured] = useState<number>();
  const width = (measured ?? window.width - PAGE_AND_CARD_PADDING) - SCALE_WIDTH;

  const costs = (side: 'low' | 'expected' | 'high'): Spot[] =>
    points.flatMap(({ day, cost }): Spot[] => (cost ? [[day, cost[side]]] : []));
  const paid = points.map((point): Spot => [point.day, point.paid]);
  const values = [...costs('low'), ...costs('high'), ...paid].map(([, value]) => toFloat(value));
  const { top, bottom } = roundScale({ top: Math.max(1, ...values), bottom: Math.min(0, ...values) });
  const [first = '', last = ''] = [points[0]?.day, points.at(-1)?.day];
  const xOf = (day: Day): number =>
    INSET + (daysBetween(first, day) / (daysBetween(first, last) || 1)) * (width - 2 * INSET);
  const yOf = (value: number): number => INSET + ((top - value) / (top - bottom)) * (HEIGHT - 2 * INSET);
  const place = (spots: readonly Spot[]): string =>
    spots.map(([day, value]) => `${xOf(day)},${yOf(toFloat(value))}`).join(' ');

  function line(spots: readonly Spot[], knownCount: number, color: string): ReactElement {
    const lastKnown = spots[Math.max(knownCount - 1, 0)];
    const stroke = {
      fill: 'none',
      stroke: color,
      strokeWidth: 2.5,
      strokeLinecap: 'round',
      strokeLinejoin: 'round',
    } as const;
    return (
      <>
        {knownCount > 1 && <Polyline {...stroke} points={place(spots.slice(0, knownCount))} />}
        {spots.length > Math.max(knownCount, 1) && (
          <Polyline {...stroke} strokeDasharray={DASHES} points={place(spots.slice(Math.max(knownCount - 1, 0)))} />
        )}
        {lastKnown && (
          <Circle
            cx={xOf(lastKnown[0])}
            cy={yOf(toFloat(lastKnown[1]))}
            r={5}
            fill={color}
            stroke={surface}
            strokeWidth={2}
          />
        )}
      </>
    );
  }

  const ticksApart = Math.ceil((points.length - 1) / TICK.most);
  return (
    <View
      role="img"
      accessible
      aria-label={label}
      style={{ height: HEIGHT + TICK.height }}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setMeasured(layout.width)}
    >
      <Svg width={width} height={HEIGHT}>
        <Line x1={0} x2={width} y1={yOf(0)} y2={yOf(0)} stroke={separator} />
        {costs('high').length > 1 && (
          <Polygon fill={colors.range} points={place([...costs('high'), ...costs('low').reverse()])} />
        )}
        {line(paid, points.filter(({ isPaid }) => isPaid).length, colors.paid)}
        {line(costs('expected'), points.filter(({ cost }) => cost?.isExact).length, colors.cost)}
      </Svg>
      {[top, bottom || top / 2, 0].map((value) => (
        <Muted
          key={value}
          allowFontScaling={false}
          className="absolute right-0 text-xs"
          style={{ top: yOf(value) - TICK.height / 2 }}
        >
          {formatCompact(value)}
        </Muted>
      ))}
      {points
        .filter((_, index) => index > 0 && (points.length - 1 - index) % ticksApart === 0)
        .map(({ day }) => (
          <Muted
            key={day}
            allowFontScaling={false}
            className="absolute bottom-0 text-center text-xs"
            style={{ left: xOf(day) - TICK.width / 2, width: TICK.width }}
          >
            {formatDay(day, { month: 'short' })}
          </Muted>
        ))}
    </View>
  );
}

export function CourseKey({ points }: { points: readonly CoursePoint[] }): ReactElement {
  const { t } = useTranslation();
  const colors = useCourseColors();
  const { muted } = usePalette();
  const isForecast = points.some(({ cost }) => cost?.isExact === false);
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1">
      {(['cost', 'paid'] as const).map((series) => (
        <KeyItem key={series} label={t(`suppliers.figures.${series}`)}>
          <Swatch color={colors[series]} />
        </KeyItem>
      ))}
      {isForecast && (
        <KeyItem label={t('suppliers.chart.range')}>
          <Swatch color={colors.range} />
        </KeyItem>
      )}
      {(isForecast || points.some(({ isPaid }) => !isPaid)) && (
        <KeyItem label={t('suppliers.chart.ahead')}>
          <Svg width={15} height={12}>
            <Line x1={0} x2={15} y1={6} y2={6} stroke={muted} strokeWidth={2} strokeDasharray={DASHES} />
          </Svg>
        </KeyItem>
      )}
    </View>
  );
}
