import type { Meter } from '@meters/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MeterIcon } from '@/components/MeterIcon';
import { UnsyncedMark } from '@/components/sync/UnsyncedMark';
import { Heading, Muted } from '@/components/Text';
import { usePalette } from '@/theme/usePalette';
import { useRoom } from '@/theme/useRoom';

export function CardHeading({ meter, subtitle }: { meter: Meter; subtitle: string }): ReactElement {
  const { muted } = usePalette();
  const { isCramped } = useRoom();
  return (
    <View className="flex-row items-center gap-3">
      {!isCramped && <MeterIcon meter={meter} />}
      <View className="flex-1">
        <Heading numberOfLines={2}>{meter.name}</Heading>
        <Muted>{subtitle}</Muted>
      </View>
      <UnsyncedMark table="meter" id={meter.id} />
      <ChevronRight size={22} color={muted} />
    </View>
  );
}
