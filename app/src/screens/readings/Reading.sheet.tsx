import { daysBetween, deleteReading, dialPhotosOf, sentStatusOf, type Entry, type Ledger } from '@meters/core';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { useCommand } from '@/components/commands/useCommand';
import { deletionDialog, describeEffects } from '@/components/commands/wording';
import { toast } from '@/components/feedback/toast';
import { Calculation } from '@/components/ledger/Calculation';
import { describeCounterEvents, describeHandover } from '@/components/ledger/event-text';
import { describeInputs, describeQuantity } from '@/components/ledger/kind-text';
import { ReviewNotice } from '@/components/ledger/LedgerNotices';
import { describeReading } from '@/components/meter-text';
import { PaymentDetails } from '@/components/payments/PaymentDetails';
import { describeReadingDeletion } from '@/components/payments/payment-wording';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { Sheet } from '@/components/Sheet';
import { Muted } from '@/components/Text';
import { formatDay, formatMoment, formatValues } from '@/lib/format';
import { usePhotos } from '@/stores/photos';
import { SendAgainNotice } from '../send/components/SentStatus';
import { DuplicateNotice } from './components/DuplicateNotice';
import { PriceNotices } from './components/PriceNotices';
import { readingWording } from './reading-questions';

interface DetailsProps {
  ledger: Ledger;
  entry: Entry;
  onClose: () => void;
}

function Details({ ledger, entry, onClose }: DetailsProps): ReactElement {
  const { t } = useTranslation();
  const { reading, previous, status, consumption } = entry;
  const { submittedAt } = reading;
  const dialPhotos = dialPhotosOf(usePhotos(), reading.id);
  const facts = [
    describeInputs(ledger, entry),
    !reading.isWorkedOut &&
      previous &&
      consumption &&
      t('readings.since', {
        count: daysBetween(previous.takenOn, reading.takenOn),
        previous: describeReading(previous),
      }),
    ...describeCounterEvents(ledger, entry),
    submittedAt &&
      sentStatusOf(reading) === 'sent' &&
      t('readings.sentAt', {
        moment: formatMoment(new Date(submittedAt), { day: 'numeric', month: 'short', year: 'numeric' }),
      }),
  ].filter(Boolean);
  return (
    <>
      {facts.length > 0 && <Muted>{facts.join(' ')}</Muted>}
      <PhotoStrip photos={dialPhotos} thumbnailClassName="size-19 rounded-2xl" onLeave={onClose} />
      <SendAgainNotice reading={reading} onLeave={onClose} />
      {status === 'needs-review' && <ReviewNotice ledger={ledger} entry={entry} onLeave={onClose} />}
      {status === 'duplicate' && <DuplicateNotice ledger={ledger} reading={reading} onLeave={onClose} />}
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
  const run = useCommand();
  const { id: readingId, meterId } = entry.reading;

  function edit(): void {
    onClose();
    navigation.navigate('ReadingEditor', { meterId, readingId });
  }
  async function remove(): Promise<void> {
    onClose();
    await run(
      deleteReading,
      { meterId, readingId },
      {
        done: t('readings.deleted'),
        onRefusal: ({ kind }) => toast(t(`readings.refused.${kind}`), { isError: true }),
        questions: {
          ...readingWording(),
          deletion: (question, money) =>
            deletionDialog(
              t('readings.deleteTitle'),
              describeEffects(question.effects, money),
              describeHandover(ledger, entry),
              ...describeReadingDeletion(question),
            ),
        },
      },
    );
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
      subtitle={
        entry &&
        (entry.reading.isWorkedOut
          ? describeQuantity(ledger.meter, entry)
          : `${formatValues(entry.reading.values)} ${ledger.meter.unit}`)
      }
      footer={entry && !entry.reading.isWorkedOut && <Actions ledger={ledger} entry={entry} onClose={onClose} />}
    >
      {entry && <Details ledger={ledger} entry={entry} onClose={onClose} />}
    </Sheet>
  );
}
