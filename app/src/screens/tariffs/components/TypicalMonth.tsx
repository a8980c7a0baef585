import { feeOn, makeRow, monthUnder, typicalMonth, type Ledger, type TariffTerms } from '@meters/core';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeUse } from '@/components/ledger/kind-text';
import { Notice } from '@/components/Notice';
import { useCurrency, useMoney } from '@/stores/currency';
import type { TariffMeter } from '../tariff-form';

interface TypicalMonthProps {
  meter: TariffMeter;
  ledger: Ledger | undefined;
  terms: TariffTerms;
}

/** What a month would cost at the typed prices, so that one in the wrong unit stands out. */
export function TypicalMonth({ meter, ledger, terms }: TypicalMonthProps): ReactElement | null {
  const { t } = useTranslation();
  const money = useMoney();
  const currency = useCurrency();
  const use = useMemo(() => typicalMonth(meter, ledger), [meter, ledger]);
  const charge = monthUnder(meter, makeRow('tariff', '', { ...terms, meterId: '' }), use);
  if (!charge) return null;
  const basis = terms.lines ? 'itemised' : feeOn(meter, terms.validFrom) > 0n ? 'withFee' : 'plain';
  return (
    <Notice
      title={t('tariffs.typical.title', { amount: money(charge.amount) })}
      text={t(`tariffs.typical.${basis}`, { use: describeUse(meter, use), currency })}
    />
  );
}
