export interface Bar {
  /** From the bottom up. None where there is no data. */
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

export interface PlacedBar extends Bar {
  x: number;
  height: number;
  /** The stretch that a tap on it may land in. */
  slot: { left: number; width: number };
}

const FILLED_SHARE = 0.68;
const MAX_BAR_WIDTH = 28;
const PAIR_GAP = 1.5;
/** Zero is a flat line, and the least use is taller than that. */
const ZERO_HEIGHT = 1.5;
const LEAST_HEIGHT = 3.5;
const ROUND_TOPS = [1, 1.2, 1.6, 2, 2.4, 3, 4, 5, 6, 8, 10];

export const barTotal = ({ parts }: Bar): number => parts?.reduce((total, { value }) => total + value, 0) ?? 0;

export const tallestBar = (groups: readonly BarGroup[]): number =>
  Math.max(0, ...groups.flatMap(({ bars }) => bars.map(barTotal)));

/** The least round number, with a round half, that is not below `value`. */
export function axisTop(value: number): number {
  if (value <= 0) return 1;
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return (ROUND_TOPS.find((top) => top * magnitude >= value) ?? 10) * magnitude;
}

export function placeBars(
  groups: readonly BarGroup[],
  size: { width: number; height: number },
  top: number,
): { bars: PlacedBar[]; barWidth: number } {
  const groupWidth = size.width / groups.length;
  const perGroup = groups[0]?.bars.length ?? 1;
  const barWidth = Math.min(MAX_BAR_WIDTH, (groupWidth * FILLED_SHARE) / perGroup);
  const inset = (groupWidth - barWidth * perGroup - PAIR_GAP * (perGroup - 1)) / 2;
  const bars = groups.flatMap((group, groupIndex) =>
    group.bars.map((bar, index): PlacedBar => {
      const total = barTotal(bar);
      const left = groupIndex * groupWidth;
      return {
        ...bar,
        x: left + inset + index * (barWidth + PAIR_GAP),
        height: !bar.parts ? 0 : total === 0 ? ZERO_HEIGHT : Math.max(LEAST_HEIGHT, (total / top) * size.height),
        slot: { left: left + (index * groupWidth) / perGroup, width: groupWidth / perGroup },
      };
    }),
  );
  return { bars, barWidth };
}
