import {
  comparisonOf,
  trendOf,
  yearFigures,
  yearOf,
  yearPeriod,
  type Bucket,
  type DataExtent,
  type Subject,
} from '@meters/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Card } from '@/components/Card';
import { ChartKey, Swatch } from '@/components/charts/ChartKey';
import { blend } from '@/components/charts/colors';
import { ColumnChart } from '@/components/charts/ColumnChart';
import type { TableData } from '@/components/charts/FigureTable';
import { Muted, Strong } from '@/components/Text';
import { usePalette } from '@/theme/usePalette';
import { useFigureSheet } from '../Figure.sheet';
import { useSubject } from '../hooks/useSubject';
import { useSubjectChoice } from '../hooks/useSubjectChoice';
import { PeriodSheet } from '../Period.sheet';
import { comparedDays, DOT, figureNotes, monthName } from '../text';
import { ChangeBadge } from './ChangeBadge';
import { ChartOrTable } from './ChartOrTable';
import { LeftOutNote } from './LeftOutNote';

interface YearTileProps {
  year: number;
  other: number;
  color: string;
  total: string;
  partial?: boolean;
  extent: DataExtent;
  onChange: (year: number) => void;
}

function YearTile({ year, other, color, total, partial, extent, onChange }: YearTileProps): ReactElement {
  const { t } = useTranslation();
  const { muted } = usePalette();
  const [choosing, setChoosing] = useState(false);
  const title = t('statistics.period.choose.year');
  const spoken = [
    t('statistics.years.total', { year, total }),
    ...(partial ? [t('statistics.partial')] : []),
    title,
  ].join(', ');
  return (
    <View className="min-w-[45%] max-w-full grow">
      <Pressable
        role="button"
        aria-label={spoken}
        onPress={() => setChoosing(true)}
        className="grow gap-0.5 rounded-2xl bg-fill p-3 active:opacity-60"
      >
        <View className="flex-row items-center gap-1.5">
          <Swatch color={color} />
          <Muted className="font-medium">{year}</Muted>
          <ChevronDown size={14} color={muted} />
        </View>
        <Strong className="text-lg">{total}</Strong>
        {partial && <Muted className="text-xs">{t('statistics.partial')}</Muted>}
      </Pressable>
      <PeriodSheet
        open={choosing}
        onClose={() => setChoosing(false)}
        title={title}
        extent={extent}
        value={yearPeriod(year)}
        taken={yearPeriod(other)}
        onChange={({ from }) => onChange(yearOf(from))}
      />
    </View>
  );
}

interface CardProps {
  subjects: readonly Subject[];
  /** The year on show, which is set against the one before it until the user picks two. */
  year: number;
  extent: DataExtent;
}

export const YearAgainstYearCard = memo(function YearAgainstYearCard({
  subjects,
  year,
  extent,
}: CardProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const title = t('statistics.years.title');
  const [subject, chips] = useSubjectChoice(title, subjects);
  const { name, color, counting, format, toBar } = useSubject(subject);
  const [sheet, open] = useFigureSheet();
  const [picked, setPicked] = useState<{ during: number; years: [number, number] }>();

  const neighbour = year === yearOf(extent.first) && year < yearOf(extent.lastRead) ? year + 1 : year - 1;
  const years = picked?.during === year ? picked.years : [year, neighbour];
  const [earlier, later] = [Math.min(...years), Math.max(...years)];
  const sides = [
    { ...yearFigures(subject, earlier, counting), color: blend(palette.muted, palette.surface, 0.4), other: later },
    { ...yearFigures(subject, later, counting), color, other: earlier },
  ] as const;
  const comparison = comparisonOf(subject, yearPeriod(later), (later - earlier) * 12, counting);
  const label = title + DOT + name;

  const months = sides[0].months.map((first, index) => {
    const pair = [first, sides[1].months[index] as Bucket] as const;
    const among = pair.map(({ span }) => span);
    return { pair, show: ({ span }: Bucket) => open({ subject, span, among }) };
  });
  const groups = months.map(({ pair, show }) => ({
    tick: monthName(pair[0].span, 'narrow'),
    bars: pair.map((bucket, side) => ({
      ...toBar(bucket, [sides[side]?.color ?? color]),
      onPress: () => show(bucket),
    })),
  }));
  const textOf = (figure: Bucket['figure']): string => (figure ? format(figure.total) : t('statistics.noData'));
  const table = (): TableData => ({
    columns: [t('statistics.period.month'), String(earlier), String(later)],
    rows: months.map(({ pair, show }) => ({
      name: monthName(pair[0].span, 'short'),
      note: [...new Set(pair.flatMap(({ figure }) => figureNotes(figure)))].join(DOT),
      cells: pair.map(({ figure }) => textOf(figure)),
      onPress: () => show(pair[1]),
    })),
  });
  const chart = (
    <View className="gap-2">
      <ColumnChart label={label} groups={groups} />
      <ChartKey bars={groups.flatMap(({ bars }) => bars)} />
    </View>
  );

  return (
    <Card title={title}>
      {chips}
      <View className="flex-row flex-wrap gap-2">
        {sides.map(({ total, months: _, ...side }, index) => (
          <YearTile
            key={index}
            {...side}
            total={textOf(total)}
            partial={total?.partial}
            extent={extent}
            onChange={(next) => setPicked({ during: year, years: [next, side.other] })}
          />
        ))}
      </View>
      <View className="-mt-1 gap-1">
        {comparison && <ChangeBadge movement={trendOf(comparison).total} against={comparison.against} />}
        {(!comparison || comparison.limitedTo) && (
          <Muted className="text-xs">
            {comparison ? comparedDays(comparison) : t('statistics.years.nothingShared')}
          </Muted>
        )}
      </View>
      <ChartOrTable label={label} subject={subject} chart={chart} table={table}>
        {[earlier, later].map((one) => (
          <LeftOutNote key={one} subject={subject} span={yearPeriod(one)} />
        ))}
      </ChartOrTable>
      {sheet}
    </Card>
  );
});
