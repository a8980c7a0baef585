/** No date or number is this long, and the cap keeps every pattern's work small. */
const MAX_VALUE_LENGTH = 64;

const WRAPPING = /[#'=\u200e\u200f\uff01-\uff5e]/;
const DIRECTION_MARKS = /[\u200e\u200f]/g;
const FULL_WIDTH = /[\uff01-\uff5e]/g;
const FORMULA_START = /(^|[,;\t\r\n])(?=['"\s]*[=+\-@＝＋－＠])/g;
const DEFUSED_START = /(^|[,;\t\r\n])'(?=['"\s]*[=+\-@＝＋－＠])/g;

/** A cell without its trailing `# comment`, or the wrapping with which a spreadsheet keeps it as text. */
export function bareValue(cell: string): string {
  if (cell.length <= MAX_VALUE_LENGTH && !WRAPPING.test(cell)) return cell.trim();
  const comment = cell.search(/\s#/);
  return (comment < 0 ? cell : cell.slice(0, comment))
    .replace(DIRECTION_MARKS, '')
    .trim()
    .slice(0, MAX_VALUE_LENGTH)
    .replace(/^(?:'|="(.*)"$)/, '$1')
    .replace(FULL_WIDTH, (character) => character.normalize('NFKC'));
}

/** Whether a text has a letter that was not saved as UTF-8, and so is lost. */
export const isGarbled = (text: string): boolean => text.includes('\ufffd');

/** A cell as a filter compares it. */
export const labelKey = (cell: string): string => cell.normalize('NFKC').trim().toLowerCase();

/** Also guards what follows a separator, where a spreadsheet set to another locale would start a new cell. */
export const defuseFormulas = (text: string): string => text.replace(FORMULA_START, "$1'");

export const restoreDefused = (cell: string): string => cell.replace(DEFUSED_START, '$1');
