import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export function HeaderBar({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="rounded-b-3xl bg-surface" style={{ paddingTop: useSafeAreaInsets().top }}>
      <View className="min-h-18 w-full max-w-2xl flex-row items-center gap-3 self-center px-4 py-2">{children}</View>
    </View>
  );
}
