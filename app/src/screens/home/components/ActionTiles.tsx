import { isToBeRead } from '@meters/core';
import { useNavigation } from '@react-navigation/native';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Caption } from '@/components/Text';
import { TintedIcon } from '@/components/TintedIcon';
import { useHouseholdLedgers } from '@/stores/household';

export function ActionTiles(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canRead = useHouseholdLedgers().some(({ meter }) => isToBeRead(meter));
  const tiles = [
    { icon: PencilLine, label: t('readings.add'), onPress: () => navigation.navigate('ReadingEditor') },
    { icon: Send, label: t('home.send'), onPress: () => navigation.navigate('Send', {}) },
    { icon: CirclePlus, label: t('meters.add'), onPress: () => navigation.navigate('MeterEditor') },
  ];
  return (
    <View className="flex-row gap-3">
      {tiles.slice(canRead ? 0 : 1).map(({ icon, label, onPress }) => (
        <Pressable
          key={label}
          role="button"
          aria-label={label}
          onPress={onPress}
          className="flex-1 items-center gap-2 rounded-3xl bg-surface px-1 py-4 active:opacity-60"
        >
          <TintedIcon icon={icon} />
          <Caption tone="normal" maxFontSizeMultiplier={1.3} className="text-center font-bold tracking-normal">
            {label}
          </Caption>
        </Pressable>
      ))}
    </View>
  );
}
