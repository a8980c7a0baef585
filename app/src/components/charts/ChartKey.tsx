import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';
import { usePalette } from '@/theme/usePalette';
import { Muted } from '../Text';
import type { Bar } from './bar-layout';

export const Swatch = ({ color }: { color: string }): ReactElement => (
  <View className="size-3 rounded-sm" style={{ backgroundColor: color }} />
);

export function KeyItem({ label, children }: { label: string; children: ReactElement }): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <View aria-hidden>{children}</View>
      <Muted className="shrink text-xs">{label}</Muted>
    </View>
  );
}

interface ChartKeyProps {
  bars: readonly Pick<Bar, 'parts' | 'estimated' | 'partial'>[];
  /** What the dashed line stands for. */
  line?: string;
}

/** Explains only the marks that the chart has. */
export function ChartKey({ bars, line }: ChartKeyProps): ReactElement | null {
  const { t } = useTranslation();
  const { muted, surface } = usePalette();
  const square = { x: 0.5, y: 0.5, width: 11, height: 11, rx: 2.5 };
  const marks: [string | false | undefined, ReactElement][] = [
    [line, <Line key="line" x1={0} x2={12} y1={6} y2={6} stroke={muted} strokeWidth={1.5} strokeDasharray="4.5 3" />],
    [
      bars.some(({ estimated }) => estimated) && t('statistics.estimated'),
      <>
        <Rect {...square} fill={muted} />
        <Path d="M0 6 6 0M0 12 12 0M6 12 12 6" stroke={surface} strokeWidth={1.3} />
      </>,
    ],
    [
      bars.some(({ partial }) => partial) && t('statistics.partial'),
      <Rect key="partial" {...square} fill={muted} fillOpacity={0.3} stroke={muted} strokeDasharray="3 2" />,
    ],
    [
      bars.some(({ parts }) => !parts) && t('statistics.noData'),
      <Circle key="none" cx={8} cy={6} r={1.5} fill={muted} />,
    ],
  ];
  const items = marks.flatMap(([label, mark]) =>
    label ? (
      <KeyItem key={label} label={label}>
        <Svg width={12} height={12}>
          {mark}
        </Svg>
      </KeyItem>
    ) : (
      []
    ),
  );
  return items.length === 0 ? null : <View className="flex-row flex-wrap gap-x-4 gap-y-1">{items}</View>;
}
