import type { ReactElement } from 'react';
import { Line } from 'react-native-svg';
import { usePalette } from '@/theme/usePalette';
import type { BarLayout } from './bar-layout';

export function AverageLine({ layout: { width, yOf }, value }: { layout: BarLayout; value: number }): ReactElement {
  const y = yOf(value);
  return (
    <Line x1={0} x2={width} y1={y} y2={y} stroke={usePalette().foreground} strokeOpacity={0.6} strokeDasharray="4 4" />
  );
}
