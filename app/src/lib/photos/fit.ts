import type { Dimensions } from './types';

/** Never enlarges. */
function fitLongEdge({ width, height }: Dimensions, longEdge: number): Dimensions {
  const scale = Math.min(1, longEdge / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** The box that a picture fills once it is turned by so many degrees. */
export const turned = ({ width, height }: Dimensions, rotation: number): Dimensions =>
  rotation % 180 === 0 ? { width, height } : { width: height, height: width };

/**
 * The sizes through which to shrink a picture, ending with the fitted one. No step is longer than a half: one long
 * step skips pixels on Android, in Firefox and in Safari, and small print with them.
 */
export function shrinkingSteps(picture: Dimensions, longEdge: number): Dimensions[] {
  const steps: Dimensions[] = [];
  for (let edge = Math.max(picture.width, picture.height) / 2; edge > longEdge; edge /= 2) {
    steps.push(fitLongEdge(picture, edge));
  }
  return [...steps, fitLongEdge(picture, longEdge)];
}
