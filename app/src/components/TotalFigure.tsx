import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Figure } from './Text';

/** The width inside a card is the screen's less this. */
export const PAGE_AND_CARD_PADDING = 64;
const DIGIT_WIDTH_IN_EM = 0.62;
const USUAL_SIZE = 36;
const MOST_SCALE = 1.4;

/** The largest font size at which a figure of this many characters fits the room. */
export const fittingSize = (length: number, room: number): number => room / (length * DIGIT_WIDTH_IN_EM);

/** A card's main figure. It shrinks where it would otherwise wrap. */
export function TotalFigure({ children }: { children: string }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const fontSize = Math.min(
    USUAL_SIZE * Math.min(fontScale, MOST_SCALE),
    fittingSize(children.length, width - PAGE_AND_CARD_PADDING),
  );
  return (
    <Figure allowFontScaling={false} style={{ fontSize, lineHeight: fontSize * 1.2 }}>
      {children}
    </Figure>
  );
}
