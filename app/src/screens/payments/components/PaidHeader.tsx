import { totalPaid, type Payment } from '@meters/core';
import FileCheck from 'lucide-react-native/icons/file-check';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Chip } from '@/components/fields/Chips';
import { Heading, Muted } from '@/components/Text';
import { useMoney } from '@/stores/currency';
import { useRoom } from '@/theme/useRoom';
import { useProof } from '../proof/useProof';

export type PaidView = 'list' | 'grid';

interface PaidHeaderProps {
  payments: readonly Payment[];
  view: PaidView;
  onViewChange: (view: PaidView) => void;
}

export function PaidHeader({ payments, view, onViewChange }: PaidHeaderProps): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const proof = useProof(payments);
  const { isCramped } = useRoom();
  const otherView = view === 'list' ? 'grid' : 'list';
  return (
    <View className="flex-row flex-wrap items-center gap-2 pl-4 pt-2">
      <View className={isCramped ? 'w-full' : 'min-w-32 flex-1'}>
        <Heading className="text-2xl font-bold">{t('payments.paid.title')}</Heading>
        <Muted>{t('payments.paid.summary', { count: payments.length, total: money(totalPaid(payments)) })}</Muted>
      </View>
      <View className="flex-row items-center gap-2">
        {proof.busy && <ActivityIndicator aria-label={t('payments.proof.working')} />}
        <Chip
          role="button"
          icon={FileCheck}
          label={t('payments.proof.short')}
          disabled={proof.busy}
          onPress={proof.make}
        />
        <IconButton
          icon={otherView === 'grid' ? LayoutGrid : List}
          label={t(`payments.paid.${otherView}`)}
          onPress={() => onViewChange(otherView)}
        />
      </View>
    </View>
  );
}
