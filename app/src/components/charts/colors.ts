import { colorKit } from 'heroui-native/utils';
import type { Palette } from '@/theme/palette';

/** `color` moved `share` of the way to `towards`. */
export const blend = (color: string, towards: string, share: number): string =>
  colorKit.blend(color, towards, share * 100).hex();

/** Shades of one colour, strongest first. More than two need the room on both sides of it. */
export function shadesOf(color: string, count: number, { surface, foreground }: Palette): string[] {
  const [first, last] = count > 2 ? [-0.45, 0.66] : [0, 0.5];
  return Array.from({ length: count }, (_, index) => {
    const share = first + ((last - first) * index) / Math.max(count - 1, 1);
    return share < 0 ? blend(color, foreground, -share) : blend(color, surface, share);
  });
}

/** The grey of what a figure is compared with. */
export const earlierColor = ({ muted, surface }: Palette): string => blend(muted, surface, 0.5);
