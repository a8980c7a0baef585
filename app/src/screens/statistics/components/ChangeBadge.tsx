import type { Movement, Period } from '@meters/core';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Equal from 'lucide-react-native/icons/equal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Muted } from '@/components/Text';
import { usePalette } from '@/theme/usePalette';
import { formatShare, spanName } from '../text';

const LOOKS = {
  more: { icon: ArrowUp, tone: 'warning' },
  less: { icon: ArrowDown, tone: 'success' },
  same: { icon: Equal, tone: 'muted' },
} as const;

/** "↑ 8% vs 2025". Where `brief` it is plain text, and only a screen reader hears what it is against. */
export function ChangeBadge({
  movement: { ratio },
  against,
  brief,
}: {
  movement: Movement;
  against: Period;
  brief?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const direction = ratio === null || ratio > 0 ? 'more' : ratio < 0 ? 'less' : 'same';
  const { muted } = usePalette();
  const { icon: Icon, tone } = LOOKS[direction];
  const amount = ratio === null ? t('statistics.change.fromZero') : formatShare(Math.abs(ratio));
  const spoken = t(`statistics.change.${ratio === null ? 'upFromZero' : direction}`, {
    amount,
    period: spanName(against),
  });
  return (
    <View accessible role="img" aria-label={spoken} className="max-w-full flex-row flex-wrap items-center gap-x-1.5">
      {brief ? (
        <View className="flex-row items-center gap-0.5">
          <Icon size={12} color={muted} />
          <Muted className="text-xs">{amount}</Muted>
        </View>
      ) : (
        <Badge label={amount} icon={Icon} tone={tone} />
      )}
      {!brief && (
        <Muted className="text-xs">{t('statistics.change.against', { period: spanName(against, 'short') })}</Muted>
      )}
    </View>
  );
}
