import type { Trend } from '@meters/core';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Equal from 'lucide-react-native/icons/equal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Muted } from '@/components/Text';
import { formatShare, spanName } from '../text';

const LOOKS = {
  more: { icon: ArrowUp, tone: 'warning', feedInTone: 'success' },
  less: { icon: ArrowDown, tone: 'success', feedInTone: 'warning' },
  same: { icon: Equal, tone: 'muted', feedInTone: 'muted' },
} as const;

/** Spreading cents over days leaves changes this small where nothing changed. */
const NO_CHANGE = 0.0005;

/** "↑ 8% vs 2025". Where `brief`, only a screen reader hears what it is against. */
export function ChangeBadge({ trend, brief }: { trend: Trend; brief?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { total, against, limitedTo, pairs } = trend;
  const isLikeForLike = limitedTo !== null || pairs.some(({ now, before }) => now.days !== before.days);
  const ratio = total.ratio !== null && Math.abs(total.ratio) < NO_CHANGE ? 0 : total.ratio;
  const direction = ratio === 0 ? 'same' : total.now > total.before ? 'more' : 'less';
  const amount = ratio === null ? t('statistics.change.fromZero') : formatShare(Math.abs(ratio));
  const spoken = t(`statistics.change.${ratio === null ? 'fromNothing' : direction}`, {
    amount,
    period: spanName(against),
  });
  return (
    <View accessible role="img" aria-label={spoken} className="max-w-full flex-row flex-wrap items-center gap-x-1.5">
      <Badge
        label={amount}
        icon={LOOKS[direction].icon}
        tone={LOOKS[direction][trend.subject.quantity?.isFeedIn ? 'feedInTone' : 'tone']}
      />
      {!brief && (
        <Muted className="text-xs">
          {t(isLikeForLike ? 'statistics.change.againstSameDays' : 'statistics.change.against', {
            period: spanName(against, 'short'),
          })}
        </Muted>
      )}
    </View>
  );
}
