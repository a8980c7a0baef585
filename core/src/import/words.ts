import { foldHeading } from '../csv/headings';
import { foldForSearch, withoutUnits } from '../values';

/** A heading as its words, between spaces: `eDag1 (kWh)` is ` e dag 1 `. */
export const wordsOf = (text: string): string =>
  ` ${foldHeading(withoutUnits(text.slice(0, 200)))
    .replace(/([^\d ])(\d)/g, '$1 $2')
    .replace(/(\d)([^\d ])/g, '$1 $2')} `;

export interface Vocabulary {
  /** Whether a text has one of the words. */
  isIn(text: string): boolean;
  foundIn(text: string): string[];
  /** What is left of `wordsOf` a text without them. */
  without(words: string): string;
}

/** In the list, `*` stands for more letters, `_` for a space, and `.` for a letter that an encoding may have lost. */
export function vocabulary(list: string): Vocabulary {
  const words = foldForSearch(list).trim().split(/\s+/).join('|').replace(/_/g, ' ').replace(/\*/g, '[^ ]*');
  const pattern = new RegExp(` (?:${words})(?= )`, 'g');
  return {
    isIn: (text) => wordsOf(text).search(pattern) >= 0,
    foundIn: (text) => wordsOf(text).match(pattern) ?? [],
    without: (text) => text.replace(pattern, ''),
  };
}
