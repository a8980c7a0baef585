import { daysBetween, readingOn, update, type Entry, type Ledger, type Reading } from '@meters/core';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { save } from '@/components/feedback/save';
import { Calculation } from '@/components/ledger/Calculation';
import { confirmChange } from '@/components/ledger/confirm-change';
import { ReviewNotice } from '@/components/ledger/LedgerNotices';
import { describeReading } from '@/components/meter-text';
import { Notice } from '@/components/Notice';
import { PaymentDetails } from '@/components/payments/PaymentDetails';
import { planReadingDeletion } from '@/components/payments/reading-deletion';
import { Sheet } from '@/components/Sheet';
import { Muted } from '@/components/Text';
import { formatDay, formatMoment, formatValues } from '@/lib/format';
import { nowOrAfter } from '@/lib/today';
import { useMoney } from '@/stores/currency';
import { PriceNotices } from './components/PriceNotices';

interface DetailsProps {
  ledger: Ledger;
  entry: Entry;
  onClose: () => void;
}

function DuplicateNotice({ ledger, reading }: { ledger: Ledger; reading: Reading }): ReactElement | null {
  const { t } = useTranslation();
  const money = useMoney();
  const counting = readingOn(ledger, reading.takenOn);
  if (!counting) return null;

  async function makeItCount(rival: Reading): Promise<void> {
    const enteredAt = nowOrAfter(rival.enteredAt);
    const confirmed = await confirmChange(ledger, { readings: [{ ...reading, enteredAt }] }, money, {
      shownId: rival.id,
    });
    if (confirmed)
      await save([update('reading', reading, { enteredAt }), ...confirmed.feeEdits], { done: t('common.saved') });
  }

  return (
    <Notice
      kind="warning"
      title={t('readings.status.duplicate')}
      text={t('readings.duplicate.text', { value: formatValues(counting.values) })}
      actions={[{ label: t('readings.duplicate.use'), onPress: () => makeItCount(counting) }]}
    />
  );
}

function Details({ ledger, entry, onClose }: DetailsProps): ReactElement {
  const { t } = useTranslation();
  const { reading, previous, status, consumption } = entry;
  const { replacement, submittedAt } = reading;
  const facts = [
    previous &&
      consumption &&
      t('readings.since', {
        count: daysBetween(previous.takenOn, reading.takenOn),
        previous: describeReading(previous),
      }),
    reading.rollover && t('readings.rolledOver'),
    replacement &&
      t('readings.replaced.fact', {
        oldFinal: formatValues(replacement.oldFinal),
        newStart: formatValues(replacement.newStart),
      }),
    replacement?.oldSerial && t('readings.replaced.oldSerial', { serial: replacement.oldSerial }),
    submittedAt &&
      t('readings.sentAt', {
        moment: formatMoment(new Date(submittedAt), { day: 'numeric', month: 'short', year: 'numeric' }),
      }),
  ].filter(Boolean);
  return (
    <>
      {facts.length > 0 && <Muted>{facts.join(' ')}</Muted>}
      {status === 'needs-review' && <ReviewNotice ledger={ledger} entry={entry} onLeave={onClose} />}
      {status === 'duplicate' && <DuplicateNotice ledger={ledger} reading={reading} />}
      {consumption && (
        <View className="rounded-3xl bg-fill p-4">
          <Calculation ledger={ledger} entry={entry} />
        </View>
      )}
      <PriceNotices ledger={ledger} entry={entry} onLeave={onClose} />
      <PaymentDetails ledger={ledger} entry={entry} onLeave={onClose} />
    </>
  );
}

function Actions({ ledger, entry, onClose }: DetailsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();
  const { id: readingId, meterId } = entry.reading;

  function edit(): void {
    onClose();
    navigation.navigate('ReadingEditor', { meterId, readingId });
  }
  async function remove(): Promise<void> {
    onClose();
    const { edits, warning } = planReadingDeletion(ledger, entry);
    const confirmed = await confirmChange(ledger, { removedIds: [readingId] }, money, {
      deletion: { title: t('readings.deleteTitle'), warning },
    });
    if (confirmed) await save([...edits, ...confirmed.feeEdits], { done: t('readings.deleted'), undoable: true });
  }

  return (
    <View className="flex-row gap-2">
      <Button
        variant="danger-soft"
        icon={Trash}
        label={t('common.delete')}
        accessibilityLabel={t('readings.delete')}
        onPress={remove}
        className="flex-1"
      />
      <Button
        variant="secondary"
        icon={Pencil}
        label={t('common.edit')}
        accessibilityLabel={t('readings.edit')}
        onPress={edit}
        className="flex-1"
      />
    </View>
  );
}

export function ReadingSheet({
  ledger,
  entry,
  onClose,
}: Omit<DetailsProps, 'entry'> & { entry: Entry | undefined }): ReactElement {
  return (
    <Sheet
      open={entry !== undefined}
      onClose={onClose}
      title={entry ? formatDay(entry.reading.takenOn) : ''}
      subtitle={entry && `${formatValues(entry.reading.values)} ${ledger.meter.unit}`}
      footer={entry && <Actions ledger={ledger} entry={entry} onClose={onClose} />}
    >
      {entry && <Details ledger={ledger} entry={entry} onClose={onClose} />}
    </Sheet>
  );
}
