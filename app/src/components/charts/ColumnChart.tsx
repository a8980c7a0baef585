import { useState, type ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Muted } from '../Text';
import { PAGE_AND_CARD_PADDING } from '../TotalFigure';
import { placeBars, roundScale, tightScale, type BarGroup } from './bar-layout';
import { Bars } from './Bars';
import { formatCompact } from './format-compact';

interface ColumnChartProps {
  label: string;
  groups: readonly BarGroup[];
  average?: number;
}

const HEIGHT = 148;
const TICK = { width: 32, height: 16, characterWidth: 7.5 };

const Tick = (props: Parameters<typeof Muted>[0]): ReactElement => (
  <Muted aria-hidden allowFontScaling={false} numberOfLines={1} className="absolute text-xs" {...props} />
);

/** Bars with their scale and ticks. Each bar is a button as tall as the chart. */
export function ColumnChart({ label, groups, average }: ColumnChartProps): ReactElement {
  const window = useWindowDimensions();
  const [measured, setMeasured] = useState<number>();
  const scale = roundScale(tightScale(groups));
  const marks = [scale.top, scale.bottom || scale.top / 2, 0].map((value) => ({ value, text: formatCompact(value) }));
  const scaleWidth = Math.max(...marks.map(({ text }) => text.length)) * TICK.characterWidth + 8;
  const width = (measured ?? window.width - PAGE_AND_CARD_PADDING) - scaleWidth;
  const placed = placeBars(groups, { width, height: HEIGHT }, scale);

  return (
    <View
      role="group"
      aria-label={label}
      className="mt-1"
      style={{ height: HEIGHT + TICK.height + 6 }}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && layout.width !== width + scaleWidth && setMeasured(layout.width)
      }
    >
      <Bars layout={placed} average={average} />
      {marks.map(({ value, text }) => (
        <Tick key={value} style={{ right: 0, top: placed.yOf(value) - TICK.height / 2 }}>
          {text}
        </Tick>
      ))}
      {groups.map(
        ({ tick }, index) =>
          tick && (
            <Tick
              key={index}
              style={{
                bottom: 0,
                left: ((index + 0.5) * width) / groups.length - TICK.width / 2,
                width: TICK.width,
                textAlign: 'center',
              }}
            >
              {tick}
            </Tick>
          ),
      )}
      {placed.bars.map(({ slot, label: figures, onPress }) => (
        <Pressable
          key={slot.left}
          role="button"
          aria-label={figures}
          onPress={onPress}
          className="absolute inset-y-0 rounded-md active:bg-foreground/10"
          style={slot}
        />
      ))}
    </View>
  );
}
