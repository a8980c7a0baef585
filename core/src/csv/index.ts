export type { ColumnForm, CsvAnswers, CsvOption, CsvQuestion } from './column-reader';
export * from './export';
export * from './guess-columns';
export * from './import-rows';
export type { DecimalMark } from './numbers';
export { isRefusal, MAX_CSV_BYTES, MAX_CSV_ROWS, parseCsvTable, refuseFile } from './parse-table';
export type { CsvRefusal, CsvTable } from './parse-table';
export * from './plan-import';
export * from './read-readings';
