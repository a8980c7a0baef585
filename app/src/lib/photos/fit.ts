import type { Dimensions } from './types';

/** Never enlarges. */
export function fitLongEdge({ width, height }: Dimensions, longEdge: number): Dimensions {
  const scale = Math.min(1, longEdge / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
