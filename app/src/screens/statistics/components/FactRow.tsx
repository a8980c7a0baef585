import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Body, Muted, Strong } from '@/components/Text';

interface FactRowProps {
  name: string;
  value: string;
  leading?: ReactNode;
  /** A short figure after the value, such as its share. */
  aside?: string;
}

/** A name and its figure, which drops to the next line when both do not fit. */
export function FactRow({ name, value, leading, aside }: FactRowProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-3">
      <View className="max-w-full grow flex-row items-center gap-2">
        {leading}
        <Body className="shrink">{name}</Body>
      </View>
      <View className="max-w-full flex-row items-center gap-2">
        <Strong className="shrink">{value}</Strong>
        {aside ? <Muted className="min-w-10 text-right">{aside}</Muted> : null}
      </View>
    </View>
  );
}

/** A quieter row. One that is not `isMain` is a part of the row above it. */
export function SmallFactRow({ name, value, isMain }: FactRowProps & { isMain?: boolean }): ReactElement {
  const tone = isMain ? 'normal' : 'muted';
  return (
    <View className={`flex-row justify-between gap-3 ${isMain ? '' : 'pl-4'}`}>
      <Muted tone={tone} className="shrink">
        {name}
      </Muted>
      <Muted tone={tone}>{value}</Muted>
    </View>
  );
}
