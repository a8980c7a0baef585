import { sumOfAmounts, type SupplierDue } from '@meters/core';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/Button';
import { ListRow } from '@/components/List';
import { PayeeIcon } from '@/components/payments/PayeeIcon';
import { formatShortDay } from '@/components/payments/payment-text';
import { formatDay, formatMonth } from '@/lib/format';
import { useMoney } from '@/stores/currency';
import { ON_ACCENT } from '@/theme/palette';
import { usePayInstalments } from '../../suppliers/hooks/usePayInstalments';
import { useAmountInRow } from '../hooks/useAmountInRow';

const DUES_SHOWN = 3;

/** An instalment, which one tap marks as paid, or a settlement's shortfall. */
function SupplierDueRow({ due: { ledger, month, day, amount } }: { due: SupplierDue }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();
  const amountInRow = useAmountInRow();
  const pay = usePayInstalments();
  const { id: supplierId, name } = ledger.meter;
  const row = { leading: <PayeeIcon ledger={ledger} />, title: name, className: 'py-2' };
  if (!month) {
    return (
      <ListRow
        {...row}
        {...amountInRow(money(amount), t('suppliers.settle.purpose', { day: formatDay(day) }))}
        onPress={() => navigation.navigate('OtherPayment', { meterId: supplierId })}
      />
    );
  }
  const { description, trailing } = amountInRow(
    money(amount),
    t('suppliers.instalment.of', { day: formatShortDay(day) }),
  );
  return (
    <ListRow
      {...row}
      description={description}
      trailing={
        <>
          {trailing}
          <IconButton
            icon={Check}
            color={ON_ACCENT}
            label={t('suppliers.instalment.payLabel', { month: formatMonth(month), name })}
            onPress={() => pay(supplierId, [month])}
            className="bg-accent"
          />
        </>
      }
    />
  );
}

/** What is due to one supplier, oldest first. */
export function SupplierDues({ dues }: { dues: readonly SupplierDue[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();
  const amountInRow = useAmountInRow();
  const rest = dues.slice(DUES_SHOWN);
  const supplierId = rest[0]?.ledger.meter.id;
  return (
    <>
      {dues.slice(0, DUES_SHOWN).map((due) => (
        <SupplierDueRow key={due.day} due={due} />
      ))}
      {supplierId && (
        <ListRow
          title={t('payments.due.more', { count: rest.length })}
          {...amountInRow(money(sumOfAmounts(rest)))}
          onPress={() => navigation.navigate('PayInstalments', { supplierId })}
          className="py-2"
        />
      )}
    </>
  );
}
