import { foldHeading } from '../../csv/headings';
import { distinct } from '../../csv/lists';
import { cellAt, type CsvRow, type CsvTable } from '../../csv/table';

/** A heading that occurs twice is two columns. */
function keysOf({ header }: CsvTable): string[] {
  const names = header.map(foldHeading);
  return names.map((name, column) => `${name} ${names.slice(0, column).filter((other) => other === name).length}`);
}

/** The rows of several tables as one, each cell under its own heading wherever that stood. */
export function joinTables(tables: readonly [CsvTable, ...CsvTable[]]): CsvTable {
  if (tables.length === 1) return tables[0];
  const allKeys = tables.flatMap(keysOf);
  const allNames = tables.flatMap(({ header }) => header);
  const keys = distinct(allKeys);
  const rowsOf = (table: CsvTable): readonly CsvRow[] => {
    const own = keysOf(table);
    const columns = keys.map((key) => own.indexOf(key));
    // Cells past the header stay there, so that a row which has too many is still noticed.
    const cellsOf = (row: CsvRow): string[] => [
      ...columns.map((at) => cellAt(row, at)),
      ...row.cells.slice(own.length),
    ];
    return table.rows.map((row) => ({ ...row, cells: cellsOf(row) }));
  };
  return {
    ...tables[0],
    header: keys.map((key) => allNames[allKeys.indexOf(key)] ?? ''),
    titles: distinct(tables.flatMap(({ titles }) => titles)),
    rows: tables.flatMap(rowsOf),
  };
}
