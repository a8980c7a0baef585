import {
  balanceOf,
  dueOn,
  keepBothPayments,
  overpaidOn,
  payeeOf,
  possibleDoubleOf,
  standingsOfParts,
  sum,
  type Payment,
} from '@meters/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '@/components/commands/useCommand';
import { Notice } from '@/components/Notice';
import { describeDifference } from '@/components/payments/payment-text';
import { reportGone } from '@/components/payments/payment-wording';
import { formatDay } from '@/lib/format';
import { useMoney } from '@/stores/currency';

/** What is not in order about a payment, with the way to settle it. */
export function PaymentNotices({ payment }: { payment: Payment }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();
  const run = useCommand();

  const double = possibleDoubleOf(payment);
  if (double) {
    const keepBoth = (): void =>
      void run(keepBothPayments, { paymentId: payment.id }, { done: t('common.saved'), onRefusal: reportGone });
    const openOther = (): void => navigation.dispatch(StackActions.push('Payment', { paymentId: double.row.id }));
    return (
      <Notice
        kind="warning"
        title={t('payments.double.title')}
        text={t('payments.double.text', { sum: money(double.paid), day: formatDay(double.day) })}
        actions={[
          { label: t('payments.double.open'), onPress: openOther },
          { label: t('payments.double.keep'), onPress: keepBoth },
        ]}
      />
    );
  }

  const standings = standingsOfParts(payment.parts);
  const title = describeDifference(standings, money);
  if (!title) return null;
  const stillDue = standings.filter(({ due }) => due > 0n);
  if (stillDue.length === 0) {
    const overpaid = standings.filter((standing) => overpaidOn([standing]) > 0n);
    const isCredit = overpaid.some(({ ledger }) => balanceOf(payeeOf(ledger)).credit > 0n);
    return <Notice title={title} text={t(isCredit ? 'payments.surplus.credit' : 'payments.surplus.used')} />;
  }

  const due = dueOn(stillDue);
  const amount = sum(standings.map(({ entry }) => entry.amount ?? 0n));
  const readingIds = stillDue.map(({ entry }) => entry.reading.id);
  return (
    <Notice
      kind="warning"
      title={title}
      text={t('payments.due.settled', { settled: money(amount - due), amount: money(amount) })}
      actions={[{ label: t('payments.payRest'), onPress: () => navigation.navigate('Pay', { readingIds }) }]}
    />
  );
}
