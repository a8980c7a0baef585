import { feeQuestionOf, type Entry, type Ledger, type Reading } from '@meters/core';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDay } from '@/lib/format';
import { useMoney } from '@/stores/currency';
import { settleFeeBasis } from '../feedback/ledger-questions';
import { save } from '../feedback/save';
import { describeReading } from '../meter-text';
import { Notice, type NoticeAction } from '../Notice';

interface ReviewNoticeProps {
  ledger: Ledger;
  entry: Entry;
  onLeave?: () => void;
}

/** Points to a drop and to the reading before it, since either may be the slip. */
export function ReviewNotice({
  ledger: { meter },
  entry: { reading, previous },
  onLeave,
}: ReviewNoticeProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const check = ({ id, takenOn }: Reading): NoticeAction => ({
    label: t('readings.review.check', { day: formatDay(takenOn) }),
    onPress() {
      onLeave?.();
      navigation.navigate('ReadingEditor', { meterId: meter.id, readingId: id });
    },
  });
  const dropFrom = reading.values.length === meter.zoneCount ? previous : null;
  return (
    <Notice
      kind="warning"
      title={t('readings.status.needs-review')}
      text={
        dropFrom
          ? t('readings.review.drop', { reading: describeReading(reading), previous: describeReading(dropFrom) })
          : t('readings.review.zones', { reading: describeReading(reading), count: meter.zoneCount })
      }
      actions={dropFrom ? [check(reading), check(dropFrom)] : [check(reading)]}
    />
  );
}

/** What a meter is waiting for before all its amounts can be trusted. */
export function LedgerNotices({ ledger }: { ledger: Ledger }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();
  const meterId = ledger.meter.id;
  const { drop, duplicate, unpriced, feeQuestion } = useMemo(
    () => ({
      drop: ledger.entries.find(({ status }) => status === 'needs-review'),
      duplicate: ledger.entries.find(({ status }) => status === 'duplicate')?.reading,
      unpriced: ledger.entries.filter(({ status }) => status === 'no-tariff').length,
      feeQuestion: feeQuestionOf(ledger),
    }),
    [ledger],
  );

  async function chooseFeeBasis(): Promise<void> {
    const edits = await settleFeeBasis(ledger, feeQuestion, money);
    if (edits) await save(edits, { done: t('common.saved') });
  }

  return (
    <>
      {drop && <ReviewNotice ledger={ledger} entry={drop} />}
      {duplicate && (
        <Notice
          kind="warning"
          text={t('readings.duplicate.notice', { day: formatDay(duplicate.takenOn) })}
          actions={[
            {
              label: t('readings.duplicate.compare'),
              onPress: () => navigation.navigate('MeterHistory', { meterId, readingId: duplicate.id }),
            },
          ]}
        />
      )}
      {unpriced > 0 && (
        <Notice
          text={t('readings.unpriced', { count: unpriced })}
          actions={[{ label: t('common.setTariff'), onPress: () => navigation.navigate('TariffEditor', { meterId }) }]}
        />
      )}
      {feeQuestion && (
        <Notice
          kind="warning"
          text={t('common.feeQuestion.title')}
          actions={[{ label: t('readings.answerFee'), onPress: chooseFeeBasis }]}
        />
      )}
    </>
  );
}
