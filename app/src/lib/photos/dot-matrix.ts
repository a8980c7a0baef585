import { bitmapOverWhite } from './image-bytes';
import type { Bytes, Dimensions } from './types';

const CHARACTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789.-*|!';

/** Five columns a character, each a byte in hex whose lowest bit is the top dot. `|` and `!` are a barcode's bars. */
const DOTS =
  '7e1111117e 7f49494936 3e41414122 7f4141221c 7f49494941 7f09090901 3e4149497a 7f0808087f 00417f4100 2040413f01 ' +
  '7f08142241 7f40404040 7f020c027f 7f0408107f 3e4141413e 7f09090906 3e4151215e 7f09192946 4649494931 01017f0101 ' +
  '3f4040403f 1f2040201f 3f4038403f 6314081463 0708700807 6151494543 3e5149453e 00427f4000 4261514946 2141454b31 ' +
  '1814127f10 2745454539 3c4a494930 0171090503 3649494936 064949291e 0060600000 0808080808 14083e0814 ffff00ff00 ' +
  'ff00ffffff';

export const SLIP_COLUMNS = 26;

const DOT = 3;
const CELL = { width: 6 * DOT, height: 11 * DOT };
const MARGIN = 14 * DOT;

/** Black at these strengths, over white, gives the paper and the ink. */
const PAPER = 12;
const INK = 225;

export const slipSize = (lineCount: number): Dimensions => ({
  width: SLIP_COLUMNS * CELL.width + 2 * MARGIN,
  height: lineCount * CELL.height + 2 * MARGIN,
});

/** Draws lines of capitals and digits as a till would print them. */
export function printSlip(lines: readonly string[]): Bytes {
  const size = slipSize(lines.length);
  const rgba = new Uint8Array(size.width * size.height * 4);
  new Uint32Array(rgba.buffer).fill(PAPER << 24);

  function printDot(left: number, top: number): void {
    for (let y = top; y < top + DOT; y++) {
      for (let x = left; x < left + DOT; x++) rgba[(y * size.width + x) * 4 + 3] = INK;
    }
  }

  function printCharacter(glyph: number, left: number, top: number): void {
    for (let column = 0; column < 5; column++) {
      const at = glyph * 11 + column * 2;
      const dots = parseInt(DOTS.slice(at, at + 2), 16);
      for (let row = 0; row < 11; row++) {
        if (dots === 0xff || dots & (1 << row)) printDot(left + column * DOT, top + row * DOT);
      }
    }
  }

  lines.forEach((line, row) => {
    [...line.toUpperCase().slice(0, SLIP_COLUMNS)].forEach((character, column) => {
      const glyph = CHARACTERS.indexOf(character);
      if (glyph >= 0) printCharacter(glyph, MARGIN + column * CELL.width, MARGIN + row * CELL.height);
    });
  });
  return bitmapOverWhite(rgba, size);
}
