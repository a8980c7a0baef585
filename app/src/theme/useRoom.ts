import { useWindowDimensions } from 'react-native';

const NARROW_BELOW = 360;
const CRAMPED_BELOW = 270;

/** How far text may grow in what does not scroll away, so that the content keeps most of the screen. */
export const PINNED_TEXT = { maxFontSizeMultiplier: 1.4 };

interface Room {
  /** A small phone or larger text: a row's value goes under its title. */
  isNarrow: boolean;
  /** Very large text: what stood side by side is stacked. */
  isCramped: boolean;
}

/** The screen's width, measured in the user's text size. */
export function useRoom(): Room {
  const { width, fontScale } = useWindowDimensions();
  return { isNarrow: width / fontScale < NARROW_BELOW, isCramped: width / fontScale < CRAMPED_BELOW };
}
