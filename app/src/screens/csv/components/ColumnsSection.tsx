import { filterValues, guessColumns, sampleCells, type ColumnChoice, type CsvTable, type Meter } from '@meters/core';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListSection } from '@/components/List';
import { zoneName } from '@/components/meter-text';
import { columnName } from '../column-name';
import { ChoiceRow } from './ChoiceRow';

interface ColumnsSectionProps {
  table: CsvTable;
  meter: Meter;
  choice: ColumnChoice;
  onChange: (choice: ColumnChoice) => void;
}

const EXAMPLES = 3;
const ALL_ROWS = -1;

export function ColumnsSection({ table, meter, choice, onChange }: ColumnsSectionProps): ReactElement {
  const { t } = useTranslation();
  const { dateColumn, zoneColumns, filter } = choice;
  const columns = useMemo(
    () =>
      table.header
        .map((_, column) => ({
          value: column,
          title: columnName(table, column),
          description: sampleCells(table.rows, column, EXAMPLES).join(' · '),
          labels: filterValues(table, column),
        }))
        .filter(({ description }) => description !== ''),
    [table],
  );
  const filterColumns = columns.filter(
    ({ value, labels }) =>
      value === filter?.column || (labels.length > 1 && value !== dateColumn && !zoneColumns.includes(value)),
  );

  /** A column has one use, so taking it for a new one frees the old. */
  const without = (column: number): ColumnChoice => ({
    dateColumn: dateColumn === column ? null : dateColumn,
    zoneColumns: zoneColumns.map((other) => (other === column ? null : other)),
    filter: filter?.column === column ? null : filter,
  });

  function chooseZone(zone: number, column: number): void {
    const freed = without(column);
    onChange({ ...freed, zoneColumns: freed.zoneColumns.map((other, index) => (index === zone ? column : other)) });
  }

  function chooseLabel(column: number, value: string): void {
    // One meter's rows may make the columns plain where the whole file did not.
    const guess = guessColumns(table, meter, { column, value });
    onChange({ ...guess, dateColumn, ...(zoneColumns.some((chosen) => chosen !== null) && { zoneColumns }) });
  }

  return (
    <ListSection title={t('csv.columns.title')}>
      <ChoiceRow
        title={t('csv.columns.date')}
        hint={t('csv.columns.dateHint')}
        options={columns}
        value={dateColumn}
        onChange={(column) => onChange({ ...without(column), dateColumn: column })}
      />
      {zoneColumns.map((chosen, zone) => (
        <ChoiceRow
          key={zone}
          title={zoneColumns.length > 1 ? zoneName(meter, zone) : t('csv.columns.value')}
          hint={t('csv.columns.valueHint')}
          options={columns}
          value={chosen}
          onChange={(column) => chooseZone(zone, column)}
        />
      ))}
      {filterColumns.length > 0 && (
        <ChoiceRow
          title={t('csv.columns.filter')}
          hint={t('csv.columns.filterHint')}
          options={[{ value: ALL_ROWS, title: t('csv.columns.allRows') }, ...filterColumns]}
          value={filter?.column ?? ALL_ROWS}
          onChange={(column) => onChange({ ...choice, filter: column === ALL_ROWS ? null : { column, value: null } })}
        />
      )}
      {filter && (
        <ChoiceRow
          title={t('csv.columns.filterValue', { column: columnName(table, filter.column) })}
          options={(columns.find(({ value }) => value === filter.column)?.labels ?? []).map((value) => ({
            value,
            title: value,
          }))}
          value={filter.value}
          onChange={(value) => chooseLabel(filter.column, value)}
        />
      )}
    </ListSection>
  );
}
