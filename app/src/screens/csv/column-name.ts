import type { CsvTable } from '@meters/core';
import { t } from 'i18next';

export const columnName = ({ header }: CsvTable, column: number): string =>
  header[column] || t('csv.columns.unnamed', { number: column + 1 });
