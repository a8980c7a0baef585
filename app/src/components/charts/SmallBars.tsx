import { averageOfBuckets, toFloat, type Bucket } from '@meters/core';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { placeBars, tightScale, type Bar } from './bar-layout';
import { AverageLine } from './AverageLine';

const SIZE = { width: 130, height: 72 };
const TALLEST_SHARE = 0.9;
const RADIUS = 2;

/** With one colour the bar is the total, and with more it is stacked by series. */
export function barOf({ figure }: Bucket, colors: readonly string[]): Bar {
  const values = figure && (colors.length > 1 ? figure.parts : [figure.total]);
  return {
    parts: values && colors.map((color, index) => ({ value: toFloat(values[index] ?? 0n), color })),
    estimated: figure?.estimated,
    partial: figure?.partial,
  };
}

function roundedBox(x: number, y: number, width: number, height: number): string {
  const r = Math.min(RADIUS, width / 2, height / 2);
  const corner = (right: number, down: number): string => `a${r} ${r} 0 0 1 ${r * right} ${r * down}`;
  return `M${x + r} ${y}H${x + width - r}${corner(1, 1)}V${y + height - r}${corner(-1, 1)}H${x + r}${corner(-1, -1)}V${y + r}${corner(1, -1)}`;
}

/**
 * Bare bars beside a card's figures. They decorate: a tap on the card leads to the full chart.
 * One path a colour, since a page draws many of these as it opens and gifted-charts mounts several touchables a bar.
 */
export function SmallBars({
  buckets,
  colors,
}: {
  buckets: readonly Bucket[];
  colors: readonly string[];
}): ReactElement | null {
  const average = averageOfBuckets(buckets);
  if (average === null) return null;

  const groups = buckets.map((bucket) => ({ bars: [barOf(bucket, colors)] }));
  const { top, bottom } = tightScale(groups);
  const layout = placeBars(groups, SIZE, { top: top / TALLEST_SHARE, bottom });
  const paths = new Map<string, { fill: string; fillOpacity: number; d: string }>();
  for (const bar of layout.bars) {
    const fillOpacity = bar.partial ? 0.4 : 1;
    let { y } = bar;
    for (const { value, color } of [...[...bar.above].reverse(), ...bar.below]) {
      const key = `${color} ${fillOpacity}`;
      const d = (paths.get(key)?.d ?? '') + roundedBox(bar.x, y, layout.barWidth, value);
      paths.set(key, { fill: color, fillOpacity, d });
      y += value;
    }
  }
  return (
    <Svg {...SIZE}>
      {[...paths].map(([key, path]) => (
        <Path key={key} {...path} />
      ))}
      <AverageLine layout={layout} value={toFloat(average)} />
    </Svg>
  );
}
