import { splitText } from '../../csv/split-text';
import { isRefusal, MAX_FILE_BYTES, type CellSheet, type CsvRefusal } from '../../csv/table';
import type { Work } from '../work';

// Every engine that the app runs on has it, but the types of the language alone do not.
declare const TextDecoder: new () => { decode(bytes: Uint8Array): string };

/** How a zip starts, as xlsx and ods do, and how an xls or a locked xlsx does. */
const WORKBOOK_STARTS = ['80,75,3,4', '208,207,17,224'];

function* readText(bytes: Uint8Array): Work<CellSheet[] | CsvRefusal> {
  if (bytes.length > MAX_FILE_BYTES) return { cause: 'too-large' };
  yield 0;
  const sheet = splitText(new TextDecoder().decode(bytes));
  return isRefusal(sheet) ? sheet : [sheet];
}

/** Gives the task that gets a file's cells. The reader of workbooks is large, and is loaded only for one. */
export async function openFile(bytes: Uint8Array): Promise<Work<CellSheet[] | CsvRefusal>> {
  const isWorkbook = bytes.length <= MAX_FILE_BYTES && WORKBOOK_STARTS.includes(bytes.subarray(0, 4).join());
  return isWorkbook ? (await import('./read-workbook')).readWorkbook(bytes) : readText(bytes);
}
