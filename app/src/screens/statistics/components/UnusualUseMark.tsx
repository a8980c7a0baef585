import { unusualUseOf, type MeterEntry } from '@meters/core';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { REGION_HEMISPHERE } from '@/lib/hemisphere';

export function UnusualUseMark({ ledger, entry }: MeterEntry): ReactElement | null {
  const { t } = useTranslation();
  const unusual = unusualUseOf(ledger, entry, REGION_HEMISPHERE);
  return (
    unusual && (
      <Badge
        tone="warning"
        icon={TrendingUp}
        label={t(unusual.mayBeLeak ? 'statistics.unusual.leakMark' : 'statistics.unusual.title')}
      />
    )
  );
}
