import ChartColumn from 'lucide-react-native/icons/chart-column';
import Table from 'lucide-react-native/icons/table';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FigureTable, type TableData } from '@/components/charts/FigureTable';
import { LinkButton } from '@/components/LinkButton';
import { useScreenReader } from '@/lib/screen-reader';

interface ChartOrTableProps {
  label: string;
  chart: ReactNode;
  /** Explains the chart's marks. */
  chartKey: ReactNode;
  table: () => TableData;
}

/** With a screen reader on, it starts as the table. */
export function ChartOrTable({ label, chart, chartKey, table }: ChartOrTableProps): ReactElement {
  const { t } = useTranslation();
  const screenReader = useScreenReader();
  const [chosen, setChosen] = useState<boolean>();
  const asTable = chosen ?? screenReader;
  const other = t(asTable ? 'statistics.chart.asChart' : 'statistics.chart.asTable');
  return (
    <View className="-mb-3">
      {asTable ? <FigureTable label={label} {...table()} /> : chart}
      <View className="flex-row items-center gap-4">
        <View className="flex-1 py-2">{!asTable && chartKey}</View>
        <LinkButton
          icon={asTable ? ChartColumn : Table}
          label={other}
          spoken={`${other}: ${label}`}
          onPress={() => setChosen(!asTable)}
        />
      </View>
    </View>
  );
}
