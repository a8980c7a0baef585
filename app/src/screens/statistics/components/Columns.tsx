import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

const TWO_COLUMNS_FROM = 740;

interface ColumnsProps {
  /** Runs of cards. On a wide screen they go to the left and the right column by turns. */
  runs: readonly ReactNode[];
}

export function Columns({ runs }: ColumnsProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const columns = width / fontScale >= TWO_COLUMNS_FROM ? [0, 1] : [0];
  return (
    <View className="flex-row gap-4">
      {columns.map((column) => (
        <View key={column} className="flex-1 gap-4">
          {runs.map((run, index) => index % columns.length === column && <Fragment key={index}>{run}</Fragment>)}
        </View>
      ))}
    </View>
  );
}
