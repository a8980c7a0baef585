import { isPayment, standingOf, type Entry, type Ledger } from '@meters/core';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '@/stores/currency';
import { usePalette } from '@/theme/usePalette';
import { ListRow, ListSection } from '../List';
import { describeDifference, paidWhen } from './payment-text';
import { ReceiptField } from './ReceiptField';

interface PaymentDetailsProps {
  ledger: Ledger;
  entry: Entry;
  onLeave: () => void;
}

/** A reading's payment and photos, inside its sheet. */
export function PaymentDetails({ ledger, entry, onLeave }: PaymentDetailsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();
  const { successText, warningText } = usePalette();
  const { reading } = entry;
  const standing = standingOf(ledger, entry);
  const { paid, covered, due } = standing;
  const showsPayment = isPayment(standing);

  function open(screen: 'Pay' | 'Payment'): void {
    onLeave();
    if (screen === 'Pay') navigation.navigate('Pay', { readingIds: [reading.id] });
    else navigation.navigate('Payment', { readingId: reading.id });
  }

  return (
    <>
      {(showsPayment || covered > 0n || due > 0n) && (
        <ListSection className="bg-fill">
          {showsPayment && (
            <ListRow
              leading={<CircleCheck size={22} color={successText} />}
              title={paidWhen([standing])}
              description={describeDifference([standing], money)}
              value={money(paid)}
              onPress={() => open('Payment')}
            />
          )}
          {covered > 0n && (
            <ListRow
              leading={<CircleCheck size={22} color={successText} />}
              title={t('payments.status.covered')}
              value={money(covered)}
            />
          )}
          {due > 0n && (
            <ListRow
              leading={<Clock size={22} color={warningText} />}
              title={t(reading.paid ? 'payments.payRest' : 'payments.markPaid')}
              description={t('payments.amountDue', { amount: money(due) })}
              onPress={() => open('Pay')}
            />
          )}
        </ListSection>
      )}
      <ReceiptField
        key={reading.id}
        reading={reading}
        screen="MeterHistory"
        params={{ meterId: reading.meterId, readingId: reading.id }}
        onLeave={onLeave}
      />
    </>
  );
}
