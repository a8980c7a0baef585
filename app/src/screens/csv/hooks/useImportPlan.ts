import {
  planImport,
  readTableReadings,
  type ColumnChoice,
  type CsvAnswers,
  type CsvQuestion,
  type CsvReadings,
  type CsvTable,
  type ImportPlan,
  type Ledger,
} from '@meters/core';
import { useMemo } from 'react';
import { useToday } from '@/lib/today';

/** A file with all that the user has said about it. */
export interface ImportDraft {
  fileName: string;
  table: CsvTable;
  columns: ColumnChoice;
  answers: CsvAnswers;
  settle: boolean;
}

interface PlannedImport {
  /** Open and answered ones alike. */
  questions: CsvQuestion[];
  /** None until every column is chosen and every question answered. */
  plan: ImportPlan | null;
}

export function useImportPlan(ledger: Ledger, { table, columns, answers }: ImportDraft): PlannedImport {
  const today = useToday();
  const { unit } = ledger.meter;

  const file = useMemo((): CsvReadings | null => {
    const { dateColumn, filter: chosen } = columns;
    const zoneColumns = columns.zoneColumns.filter((column) => column !== null);
    if (dateColumn === null || zoneColumns.length < columns.zoneColumns.length || chosen?.value === null) return null;
    const filter = chosen && { column: chosen.column, value: chosen.value };
    return readTableReadings(table, { dateColumn, zoneColumns, filter, answers, unit, today });
  }, [table, columns, answers, unit, today]);

  const plan = useMemo(() => (file?.questions.length === 0 ? planImport(ledger, file) : null), [ledger, file]);
  return { plan, questions: file ? [...file.answered, ...file.questions].sort((a, b) => a.column - b.column) : [] };
}
