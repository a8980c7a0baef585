import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

const TWO_COLUMNS_FROM = 740;

export function useTwoColumns(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= TWO_COLUMNS_FROM;
}

/** Two runs of cards: side by side on a wide screen, and one after the other on a phone. */
export function Columns({ first, second }: { first: ReactNode; second: ReactNode }): ReactElement {
  const isWide = useTwoColumns();
  const column = isWide ? 'flex-1 gap-4' : 'gap-4';
  return (
    <View className={isWide ? 'flex-row gap-4' : 'gap-4'}>
      <View className={column}>{first}</View>
      <View className={column}>{second}</View>
    </View>
  );
}
