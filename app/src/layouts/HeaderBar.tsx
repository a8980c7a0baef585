import { cn } from 'heroui-native/utils';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Muted } from '@/components/Text';
import { PINNED_TEXT, useRoom } from '@/theme/useRoom';
import { COLUMN, WIDE_COLUMN } from './column';

export function HeaderBar({ isWide, children }: { isWide?: boolean; children: ReactNode }): ReactElement {
  const { isNarrow } = useRoom();
  return (
    <View className="rounded-b-3xl bg-surface" style={{ paddingTop: useSafeAreaInsets().top }}>
      <View
        className={cn('min-h-18 flex-row items-center', isNarrow ? 'gap-1.5' : 'gap-3')}
        style={[isWide ? WIDE_COLUMN : COLUMN, { paddingVertical: 8 }]}
      >
        {children}
      </View>
    </View>
  );
}

export function HeaderTitle({ subtitle, children }: { subtitle?: string; children: ReactNode }): ReactElement {
  return (
    <View className="flex-1">
      {children}
      {subtitle ? (
        <Muted {...PINNED_TEXT} numberOfLines={2}>
          {subtitle}
        </Muted>
      ) : null}
    </View>
  );
}
