import { listCredits, type Ledger } from '@meters/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '@/stores/currency';
import { Muted } from '../Text';

/** One line for each meter that is in credit. They are not added up, since a credit serves only its own meter. */
export function CreditLines({
  ledgers,
  className,
}: {
  ledgers: readonly Ledger[];
  className?: string;
}): ReactElement[] {
  const { t } = useTranslation();
  const money = useMoney();
  return listCredits(ledgers).map(({ meter, credit }) => (
    <Muted key={meter.id} tone="success" className={className}>
      {t('payments.due.credit', { meter: meter.name, amount: money(credit) })}
    </Muted>
  ));
}
