import {
  hasInstalments,
  photosOfReading,
  receiptHolder,
  sharesOn,
  standingOf,
  type Entry,
  type Ledger,
} from '@meters/core';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '@/stores/currency';
import { usePhotos } from '@/stores/photos';
import { usePalette } from '@/theme/usePalette';
import { ListRow, ListSection } from '../List';
import { describeDifference, paidWhen, sumPaid } from './payment-text';
import { ReceiptField } from './ReceiptField';

interface PaymentDetailsProps {
  ledger: Ledger;
  entry: Entry;
  onLeave: () => void;
}

/** A reading's payments and photos, inside its sheet. */
export function PaymentDetails({ ledger, entry, onLeave }: PaymentDetailsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();
  const photos = usePhotos();
  const { successText, warningText } = usePalette();
  const readingId = entry.reading.id;
  const standing = standingOf(ledger, entry);
  const { covered, due, deferred } = standing;
  const shares = sharesOn(standing);
  const latest = shares[shares.length - 1];

  const leaveFor = (go: () => void) => (): void => {
    onLeave();
    go();
  };

  return (
    <>
      {(latest || covered > 0n || due > 0n || deferred > 0n) && (
        <ListSection className="bg-fill">
          {shares.map((share) => (
            <ListRow
              key={share.row.id}
              leading={<CircleCheck size={22} color={successText} />}
              title={paidWhen(share)}
              description={share === latest && due === 0n ? describeDifference([standing], money) : null}
              value={sumPaid([share], money)}
              onPress={leaveFor(() => navigation.navigate('Payment', { paymentId: share.row.id }))}
            />
          ))}
          {covered > 0n && (
            <ListRow
              leading={<CircleCheck size={22} color={successText} />}
              title={t(hasInstalments(ledger.account) ? 'suppliers.instalment.covered' : 'payments.status.covered')}
              value={money(covered)}
            />
          )}
          {deferred > 0n && (
            <ListRow icon={Repeat} title={t('suppliers.instalment.deferred')} value={money(deferred)} />
          )}
          {due > 0n && (
            <ListRow
              leading={<Clock size={22} color={warningText} />}
              title={t(due === entry.amount ? 'payments.markPaid' : 'payments.payRest')}
              description={t('payments.amountDue', { amount: money(due) })}
              onPress={leaveFor(() => navigation.navigate('Pay', { readingIds: [readingId] }))}
            />
          )}
        </ListSection>
      )}
      <ReceiptField
        key={readingId}
        holder={latest ? receiptHolder(latest.row) : { ownerType: 'reading', ownerId: readingId }}
        saved={photosOfReading(photos, standing)}
        onLeave={onLeave}
      />
    </>
  );
}
