import { abs, type BillingYear } from '@meters/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Figure, Strong } from '@/components/Text';
import { useMoney } from '@/stores/currency';
import { FactRow } from '../../statistics/components/FactRow';
import { sideOrEven } from '../supplier-text';
import { yearRows } from '../year-rows';

/** A year's cost less its payments, down to what is left. */
export function YearSum({ year }: { year: BillingYear }): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  return (
    <View className="gap-2">
      {yearRows(year).map(({ label, amount }, index) => (
        <FactRow key={index} name={label} value={money(amount)} />
      ))}
      <View className="mt-1 flex-row flex-wrap items-center justify-between gap-x-3 border-t border-separator pt-3">
        <Strong>{t(`suppliers.year.closing.${sideOrEven(year.closing)}`)}</Strong>
        <Figure>{money(abs(year.closing))}</Figure>
      </View>
    </View>
  );
}
