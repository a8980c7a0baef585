import { abs, leftFromSettlement, sumOfAmounts, unpaidInstalments, type Day, type SupplierAccount } from '@meters/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { useMoney } from '@/stores/currency';
import { sideOf } from '../supplier-text';

export function UnpaidNotice({ account, through }: { account: SupplierAccount; through: Day }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();
  const unpaid = unpaidInstalments(account, through);
  if (unpaid.length === 0) return null;
  const onPress = (): void => navigation.navigate('PayInstalments', { supplierId: account.supplier.id });
  return (
    <Notice
      kind="warning"
      text={t('suppliers.instalment.unpaid', { count: unpaid.length, total: money(sumOfAmounts(unpaid)) })}
      actions={[{ label: t('suppliers.instalment.tickTitle'), onPress }]}
    />
  );
}

/** The shortfall or the refund of the last settled year, until it is recorded. */
export function LeftOverNotice({ account }: { account: SupplierAccount }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();
  const left = leftFromSettlement(account);
  if (left === 0n) return null;
  const onPress = (): void =>
    navigation.navigate('OtherPayment', { meterId: account.supplier.id, kind: left < 0n ? 'refund' : 'payment' });
  return (
    <Notice
      kind={left > 0n ? 'warning' : 'info'}
      text={t(`suppliers.year.left.${sideOf(left)}`, { amount: money(abs(left)) })}
      actions={[{ label: t(`suppliers.year.record.${sideOf(left)}`), onPress }]}
    />
  );
}
