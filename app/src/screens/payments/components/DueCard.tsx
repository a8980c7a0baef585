import {
  balanceOf,
  dueOn,
  hasInstalments,
  isInCredit,
  sumOfAmounts,
  totalDue,
  type Ledger,
  type Standing,
  type SupplierDue,
} from '@meters/core';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/List';
import { MeterIcon } from '@/components/MeterIcon';
import { CreditLines } from '@/components/payments/CreditLines';
import { PayeeIcon } from '@/components/payments/PayeeIcon';
import { describeDue } from '@/components/payments/payment-text';
import { Caption, Heading, Muted } from '@/components/Text';
import { TintedIcon } from '@/components/TintedIcon';
import { TotalFigure } from '@/components/TotalFigure';
import { useMoney } from '@/stores/currency';
import { usePalette } from '@/theme/usePalette';
import { useAmountInRow } from '../hooks/useAmountInRow';
import { rowsShown } from './PagedSection';
import { SupplierDues } from './SupplierDues';

/** The rest are a tap away, so that what was paid stays within reach. */
const DUES_SHOWN = 4;

export function OtherPaymentButton({ className }: { className?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="ghost"
      label={t('payments.other.open')}
      onPress={() => navigation.navigate('OtherPayment')}
      className={className}
    />
  );
}

interface DueCardProps {
  dues: readonly Standing[];
  supplierDues: readonly SupplierDue[];
  ledgers: readonly Ledger[];
  isFiltered: boolean;
}

export function DueCard({ dues, supplierDues, ledgers, isFiltered }: DueCardProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();
  const amountInRow = useAmountInRow();
  const { successText } = usePalette();
  const pay = (chosen: readonly Standing[]): void =>
    navigation.navigate('Pay', { readingIds: chosen.map(({ entry }) => entry.reading.id) });
  const payAll = (): void => (isFiltered ? pay(dues) : navigation.navigate('Pay'));

  const total = (isFiltered ? dueOn(dues) : totalDue(ledgers)) + sumOfAmounts(supplierDues);
  const shown = rowsShown(dues.length, DUES_SHOWN);
  const balances = isFiltered ? [] : ledgers.map((ledger) => ({ ledger, ...balanceOf(ledger) }));

  if (total === 0n) {
    return isFiltered ? null : (
      <Card className="gap-1 pb-1">
        <View className="flex-row items-center gap-3">
          <TintedIcon icon={CircleCheck} color={successText} size={48} />
          <View className="flex-1">
            <Heading>{t('payments.due.none')}</Heading>
            {ledgers.some(isInCredit) ? (
              <CreditLines ledgers={ledgers} />
            ) : (
              <Muted>
                {t(
                  ledgers.some(({ account }) => hasInstalments(account))
                    ? 'suppliers.instalment.allPaid'
                    : 'payments.due.noneText',
                )}
              </Muted>
            )}
          </View>
        </View>
        <OtherPaymentButton />
      </Card>
    );
  }
  return (
    <Card className="gap-2 px-0">
      <View className="gap-0.5 px-4">
        <Caption role="heading">{t(isFiltered ? 'payments.due.matching' : 'payments.due.total')}</Caption>
        <TotalFigure>{money(total)}</TotalFigure>
        {!isFiltered && <CreditLines ledgers={ledgers} />}
      </View>
      <View>
        {[...new Set(supplierDues.map(({ ledger }) => ledger))].map((ledger) => (
          <SupplierDues key={ledger.meter.id} dues={supplierDues.filter((due) => due.ledger === ledger)} />
        ))}
        {dues.slice(0, shown).map((due) => (
          <ListRow
            key={due.entry.reading.id}
            leading={<MeterIcon meter={due.ledger.meter} />}
            title={due.ledger.meter.name}
            {...amountInRow(money(due.due), describeDue(due, money))}
            onPress={() => pay([due])}
            className="py-2"
          />
        ))}
        {dues.length > shown && (
          <ListRow
            title={t('payments.due.more', { count: dues.length - shown })}
            {...amountInRow(money(dueOn(dues.slice(shown))))}
            onPress={payAll}
            className="py-2"
          />
        )}
        {balances
          .filter(({ overRefunded }) => overRefunded > 0n)
          .map(({ ledger, overRefunded }) => (
            <ListRow
              key={ledger.meter.id}
              leading={<PayeeIcon ledger={ledger} />}
              title={ledger.meter.name}
              {...amountInRow(
                money(overRefunded),
                t(ledger.account ? 'suppliers.beyondReadings' : 'payments.due.overRefunded'),
              )}
              onPress={() => navigation.navigate('OtherPayment', { meterId: ledger.meter.id })}
              className="py-2"
            />
          ))}
      </View>
      {dues.length > 0 && (
        <Button label={t('payments.due.pay', { count: dues.length })} onPress={payAll} className="mx-4" />
      )}
      {!isFiltered && <OtherPaymentButton className="mx-4 -mb-3 -mt-1" />}
    </Card>
  );
}
