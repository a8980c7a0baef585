export interface Bar {
  /** Stacked from zero outwards, those below zero downwards. None where there is no data. */
  parts: { value: number; color: string }[] | null;
  estimated?: boolean;
  partial?: boolean;
  /** Its figures in words. */
  label?: string;
  onPress?: () => void;
}

/** One place on the axis, with its bars side by side. */
export interface BarGroup {
  tick?: string;
  bars: Bar[];
}

/** The values at a chart's upper and lower edge. `bottom` is 0 or below. */
export interface Scale {
  top: number;
  bottom: number;
}

/** A bar's parts on one side of zero, with their lengths in points. */
export type Stack = { value: number; color: string }[];

export interface PlacedBar extends Bar {
  x: number;
  y: number;
  height: number;
  above: Stack;
  below: Stack;
  /** The stretch that a tap on it may land in. */
  slot: { left: number; width: number };
}

export interface BarLayout {
  width: number;
  height: number;
  bars: PlacedBar[];
  barWidth: number;
  /** How far below the upper edge a value lies. */
  yOf: (value: number) => number;
}

const FILLED_SHARE = 0.68;
const MAX_BAR_WIDTH = 28;
const PAIR_GAP = 1.5;
/** Zero is a flat line, and the least use is taller than that. */
const ZERO_HEIGHT = 1.5;
const LEAST_HEIGHT = 3.5;
const ROUND_TOPS = [1, 1.2, 1.6, 2, 2.4, 3, 4, 5, 6, 8, 10];
/** The smaller side of zero gets at least this much of the larger, so that their labels stay apart. */
const LEAST_SIDE = 0.15;

const lengthOf = (stack: Stack): number => stack.reduce((total, { value }) => total + value, 0);

const sideOf = ({ parts }: Bar, sign: 1 | -1): Stack =>
  parts?.flatMap(({ value, color }) => (value * sign > 0 ? { value: value * sign, color } : [])) ?? [];

/** The scale that just holds every bar. */
export function tightScale(groups: readonly BarGroup[]): Scale {
  const longest = (sign: 1 | -1): number =>
    Math.max(0, ...groups.flatMap(({ bars }) => bars.map((bar) => lengthOf(sideOf(bar, sign)))));
  const [top, depth] = [longest(1), longest(-1)];
  return depth > 0 ? { top, bottom: -depth } : { top: top || 1, bottom: 0 };
}

/** The least round number, with a round half, that is not below `value`. */
function roundUp(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return (ROUND_TOPS.find((top) => top * magnitude >= value) ?? 10) * magnitude;
}

export const roundScale = ({ top, bottom }: Scale): Scale => ({
  top: roundUp(Math.max(top, -bottom * LEAST_SIDE)),
  bottom: bottom && -roundUp(Math.max(-bottom, top * LEAST_SIDE)),
});

export function placeBars(
  groups: readonly BarGroup[],
  size: { width: number; height: number },
  { top, bottom }: Scale,
): BarLayout {
  const pointsPerUnit = size.height / (top - bottom);
  const yOf = (value: number): number => (top - value) * pointsPerUnit;
  const inPoints = (stack: Stack): Stack =>
    stack.map(({ value, color }) => ({
      value: value * Math.max(pointsPerUnit, LEAST_HEIGHT / lengthOf(stack)),
      color,
    }));

  const groupWidth = size.width / groups.length;
  const perGroup = groups[0]?.bars.length ?? 1;
  const barWidth = Math.min(MAX_BAR_WIDTH, (groupWidth * FILLED_SHARE) / perGroup);
  const inset = (groupWidth - barWidth * perGroup - PAIR_GAP * (perGroup - 1)) / 2;
  const bars = groups.flatMap((group, groupIndex) =>
    group.bars.map((bar, index): PlacedBar => {
      const [above, below] = [inPoints(sideOf(bar, 1)), inPoints(sideOf(bar, -1))];
      if (bar.parts?.[0] && above.length + below.length === 0) above.push({ ...bar.parts[0], value: ZERO_HEIGHT });
      const left = groupIndex * groupWidth;
      return {
        ...bar,
        x: left + inset + index * (barWidth + PAIR_GAP),
        y: yOf(0) - lengthOf(above),
        height: lengthOf(above) + lengthOf(below),
        above,
        below,
        slot: { left: left + (index * groupWidth) / perGroup, width: groupWidth / perGroup },
      };
    }),
  );
  return { ...size, bars, barWidth, yOf };
}
