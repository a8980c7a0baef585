import { isDateOrMonth, isYear } from './date-column';
import { best, distinct } from './lists';
import { looksLikeNumber } from './numbers';
import { cellAt, filledCells, isComment, type CsvRow } from './table';

const MOST_ROWS_BELOW = 2;

const isWord = (cell: string): boolean => isYear(cell) || !(looksLikeNumber(cell) || isDateOrMonth(cell));

function mainRow(above: readonly CsvRow[], width: number): CsvRow | undefined {
  const rows = [...above].reverse();
  const worded = rows.filter((row) => !isComment(row) && row.cells.every(isWord));
  const isAsWide = ({ cells }: CsvRow): boolean => cells.length === width;
  const plain = best(worded.filter(isAsWide), filledCells) ?? worded.find((row) => filledCells(row) > 1);
  if (plain && filledCells(plain) > 1) return plain;
  // Meters may be headed by their serial numbers, and a log's header is often a comment.
  const [last] = rows;
  return last && isAsWide(last) && filledCells(last) > 1 && !/\d/.test(cellAt(last, 0)) ? last : plain;
}

/** A row such as `,Gas,,Water,` over headings that would be alike or blank without it. */
function groupsHeadings(upper: CsvRow | undefined, main: CsvRow): upper is CsvRow {
  if (upper?.line !== main.line - 1 || isComment(upper) || !upper.cells.every(isWord)) return false;
  const names = main.cells.filter(Boolean);
  const isIndented = upper.cells.findIndex(Boolean) > main.cells.findIndex(Boolean);
  const fillsGap = upper.cells.some((cell, column) => cell && !cellAt(main, column));
  return isIndented || (filledCells(upper) > 1 && (fillsGap || distinct(names).length < names.length));
}

/** A merged cell is stored in its first column only, so a name also heads the blank columns after it. */
function fillMergedCells(row: CsvRow, below: CsvRow | undefined, length: number): string[] {
  let name = '';
  return Array.from({ length }, (_, column) => {
    name = cellAt(row, column) || (below && cellAt(below, column) ? name : '');
    return name;
  });
}

/** Tells the header from the titles, in the rows above the data. A header of several rows gives one name a column. */
export function findHeader(above: readonly CsvRow[], width: number): { names: string[]; titles: CsvRow[] } {
  const main = mainRow(above, width);
  if (!main) return { names: [], titles: [...above] };
  const index = above.indexOf(main);
  const upper = above[index - 1];
  const below = above
    .slice(index + 1, index + 1 + MOST_ROWS_BELOW)
    .filter((row) => !isComment(row) && row.cells.every(isWord) && row.cells.slice(1).some(Boolean));
  const rows = [...(groupsHeadings(upper, main) ? [upper] : []), main, ...below];
  const layers = rows.map((row, layer) => fillMergedCells(row, rows[layer + 1], main.cells.length));
  const nameOf = (column: number): string =>
    distinct(layers.map((layer) => layer[column]).filter(Boolean))
      .join(' ')
      .replace(/^#\s*(?=\D)/, '');
  return { names: main.cells.map((_, column) => nameOf(column)), titles: above.filter((row) => !rows.includes(row)) };
}
