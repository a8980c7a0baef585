import type { Subject } from '@meters/core';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Table from 'lucide-react-native/icons/table';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureTable, type TableData } from '@/components/charts/FigureTable';
import { useScreenReader } from '@/lib/screen-reader';
import { CountingFooter } from './CountingFooter';
import { LinkButton } from './LinkButton';

interface ChartOrTableProps {
  label: string;
  subject: Subject;
  chart: ReactNode;
  table: () => TableData;
  /** Shown under either. */
  children?: ReactNode;
}

/** The rest of a chart's card. With a screen reader on, it starts as the table. */
export function ChartOrTable({ label, subject, chart, table, children }: ChartOrTableProps): ReactElement {
  const { t } = useTranslation();
  const screenReader = useScreenReader();
  const [chosen, setChosen] = useState<boolean>();
  const asTable = chosen ?? screenReader;
  const other = t(asTable ? 'statistics.chart.asChart' : 'statistics.chart.asTable');
  return (
    <>
      {asTable ? <FigureTable label={label} {...table()} /> : chart}
      {children}
      <CountingFooter subject={subject}>
        <LinkButton
          icon={asTable ? ChartColumn : Table}
          label={other}
          spoken={`${other}: ${label}`}
          onPress={() => setChosen(!asTable)}
        />
      </CountingFooter>
    </>
  );
}
