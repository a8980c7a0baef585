import { hasInstalments, overpaidOn, sharesOn, standingOf, type Entry, type Ledger } from '@meters/core';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '@/stores/currency';
import { Badge } from '../Badge';

/** Paid or due, with the figure wherever it is not the reading's amount. */
export function PaymentStatus({ ledger, entry }: { ledger: Ledger; entry: Entry }): ReactElement | null {
  const { t } = useTranslation();
  const money = useMoney();
  const standing = standingOf(ledger, entry);
  const { paid, covered, due } = standing;

  if (due > 0n) {
    const label =
      due === entry.amount ? t('payments.status.due') : t('payments.status.stillDue', { amount: money(due) });
    return <Badge tone="warning" icon={Clock} label={label} />;
  }
  if (standing.deferred > 0n || (covered > 0n && hasInstalments(ledger.account))) {
    return <Badge icon={Repeat} label={t('suppliers.instalment.status')} />;
  }
  if (sharesOn(standing).length > 0) {
    const differs = overpaidOn([standing]) > 0n;
    const label = differs ? t('payments.status.paidAmount', { amount: money(paid) }) : t('payments.status.paid');
    return <Badge tone="success" icon={Check} label={label} />;
  }
  return covered > 0n ? <Badge tone="success" icon={Check} label={t('payments.status.covered')} /> : null;
}
