import { allYears, monthsOfYear, yearPeriod, type Bucket, type Subject } from '@meters/core';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChartKey } from '@/components/charts/ChartKey';
import type { TableData } from '@/components/charts/FigureTable';
import { HeatMap, type HeatCell } from '@/components/charts/HeatMap';
import { Muted, Strong } from '@/components/Text';
import { usePalette } from '@/theme/usePalette';
import { useFigureSheet } from '../Figure.sheet';
import { useSubject } from '../hooks/useSubject';
import { DOT, figureNotes, monthName, shareOf, spanName } from '../text';
import { ChartOrTable } from './ChartOrTable';
import { LeftOutNote } from './LeftOutNote';

const ALL_TIME = { from: '0001-01-01', to: '9999-12-31' };
const PAGE_OF_YEARS = 12;
const EXTREMES = [
  { name: 'highest', Icon: ArrowUp },
  { name: 'lowest', Icon: ArrowDown },
] as const;

export function AllYearsCard({ subject }: { subject: Subject }): ReactElement | null {
  const { t } = useTranslation();
  const { muted } = usePalette();
  const title = t('statistics.allYears.title');
  const { name, color, counting, format, describe } = useSubject(subject);
  const [sheet, open] = useFigureSheet();
  const [limit, setLimit] = useState(PAGE_OF_YEARS);
  const all = useMemo(() => allYears(subject, counting), [subject, counting]);
  if (!all) return null;

  const years = all.years.slice(0, limit);
  const least = all.lowest.figure.total;
  const range = all.highest.figure.total - least;
  const extremes = range > 0n ? EXTREMES : [];
  const calendar = monthsOfYear(2000);
  const label = title + DOT + name;

  const cellOf = (bucket: Bucket): HeatCell => ({
    heat: bucket.figure && (range > 0n ? Math.min(1, Math.max(0, shareOf(bucket.figure.total - least, range))) : 0.5),
    partial: bucket.figure?.partial,
    icon: extremes.find((extreme) => all[extreme.name] === bucket)?.Icon,
    label: describe(bucket),
    onPress: () => open({ subject, span: bucket.span }),
  });
  const rows = years.map(({ year, total, months }) => ({
    name: [year, ...figureNotes(total)].join(DOT),
    total: format(total?.total ?? 0n),
    cells: months.map(cellOf),
  }));
  const table = (): TableData => ({
    columns: [
      t('statistics.period.year'),
      t('statistics.total'),
      ...calendar.map((month) => monthName(month, 'short')),
    ],
    rows: years.map(({ year, total, months }) => ({
      name: String(year),
      note: figureNotes(total).join(DOT),
      cells: [total, ...months.map(({ figure }) => figure)].map((figure) =>
        figure ? format(figure.total) : t('statistics.noData'),
      ),
      onPress: () => open({ subject, span: yearPeriod(year) }),
    })),
  });
  const marks = rows.flatMap(({ cells }) =>
    cells.map(({ heat, partial }) => ({ parts: heat === null ? null : [], partial })),
  );
  const ticks = calendar.map((month) => monthName(month, 'narrow'));

  return (
    <Card title={title}>
      <ChartOrTable
        label={label}
        chart={<HeatMap label={label} color={color} ticks={ticks} rows={rows} />}
        chartKey={<ChartKey bars={marks} />}
        table={table}
      />
      {all.years.length > limit && (
        <Button
          variant="secondary"
          label={t('statistics.allYears.earlier')}
          onPress={() => setLimit(limit + PAGE_OF_YEARS)}
        />
      )}
      {extremes.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {extremes.map(({ name: extreme, Icon }) => (
            <Pressable
              key={extreme}
              role="button"
              onPress={() => open({ subject, span: all[extreme].span })}
              className="min-w-[45%] max-w-full grow gap-0.5 rounded-2xl bg-fill p-3 active:opacity-60"
            >
              <View className="flex-row items-center gap-1">
                <Icon size={14} strokeWidth={3} color={muted} />
                <Muted className="font-medium">{t(`statistics.allYears.${extreme}`)}</Muted>
              </View>
              <Strong className="text-lg">{format(all[extreme].figure.total)}</Strong>
              <Muted className="text-xs">{spanName(all[extreme].span)}</Muted>
            </Pressable>
          ))}
        </View>
      )}
      <LeftOutNote subject={subject} span={ALL_TIME} isAllYears />
      {sheet}
    </Card>
  );
}
