import type { Dimensions } from './types';

/** Never enlarges. */
export function fitLongEdge({ width, height }: Dimensions, longEdge: number): Dimensions {
  const scale = Math.min(1, longEdge / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** The box that a picture fills once it is turned by so many degrees. */
export const turned = ({ width, height }: Dimensions, rotation: number): Dimensions =>
  rotation % 180 === 0 ? { width, height } : { width: height, height: width };
