import {
  chooseFeeBasis,
  consumptionOf,
  feeQuestionOf,
  hasEvent,
  isDayInBounds,
  meterOn,
  multiplied,
  repeatsReplacement,
  toFixed,
  traitsOf,
  type Entry,
  type Ledger,
  type Reading,
} from '@meters/core';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useMemo, type ReactElement } from 'react';
import { formatDay } from '@/lib/format';
import { today } from '@/lib/today';
import { useCommand } from '../commands/useCommand';
import { describeReading, formatConsumption } from '../meter-text';
import { Notice, type NoticeAction } from '../Notice';
import { KindNotices } from './KindNotices';

interface ReviewNoticeProps {
  ledger: Ledger;
  entry: Entry;
  onLeave?: () => void;
}

function whyUnderReview(ledger: Ledger, { reading, previous }: Entry): string {
  const meter = meterOn(ledger, reading.takenOn);
  const words = { reading: describeReading(reading), previous: previous ? describeReading(previous) : '' };
  if (reading.values.length !== meter.zoneCount)
    return t('readings.review.zones', { ...words, count: meter.zoneCount });
  if (repeatsReplacement(ledger, reading)) return t('readings.review.repeats', words);
  const use = previous && consumptionOf(meter, previous, reading);
  if (previous && !use) return t(traitsOf(meter).takesDeliveries ? 'kinds.tank.review' : 'readings.review.drop', words);
  if (!use || !hasEvent(reading)) return t('readings.review.waits', words);
  const consumption = formatConsumption(use, meter.unit);
  const confirmed = reading.confirmedUse
    ? formatConsumption(
        reading.confirmedUse.map((run) => multiplied(toFixed(run), meter.multiplier)),
        meter.unit,
      )
    : '';
  return t(confirmed ? 'readings.review.moreUse' : 'readings.review.unconfirmed', { ...words, consumption, confirmed });
}

/** Points to a drop and to the reading before it, since either may be the slip. */
export function ReviewNotice({ ledger, entry, onLeave }: ReviewNoticeProps): ReactElement {
  const { meter } = ledger;
  const { reading, previous } = entry;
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
      text={whyUnderReview(ledger, entry)}
      actions={dropFrom ? [check(reading), check(dropFrom)] : [check(reading)]}
    />
  );
}

/** Points to a stored reading or tariff whose year no date field would take. */
function StrayDateNotice({ ledger: { meter, entries, tariffs } }: { ledger: Ledger }): ReactElement | null {
  const navigation = useNavigation();
  const isStray = (day: string | undefined): boolean => day !== undefined && !isDayInBounds(day, today());
  const reading = [entries[0], entries.at(-1)].find(
    (entry) => !entry?.reading.isWorkedOut && isStray(entry?.reading.takenOn),
  )?.reading;
  const tariff = tariffs.find(({ validFrom }) => isStray(validFrom));
  const day = reading?.takenOn ?? tariff?.validFrom;
  if (!day) return null;
  const correct = (): void =>
    reading
      ? navigation.navigate('ReadingEditor', { meterId: meter.id, readingId: reading.id })
      : navigation.navigate('TariffEditor', { meterId: meter.id, tariffId: tariff?.id });
  return (
    <Notice
      kind="warning"
      text={t(reading ? 'readings.dates.strayReading' : 'readings.dates.strayTariff', { day: formatDay(day) })}
      actions={[{ label: t('readings.dates.correct'), onPress: correct }]}
    />
  );
}

/** What a meter is waiting for before all its amounts can be trusted. */
export function LedgerNotices({ ledger }: { ledger: Ledger }): ReactElement {
  const navigation = useNavigation();
  const run = useCommand();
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

  return (
    <>
      <StrayDateNotice ledger={ledger} />
      <KindNotices ledger={ledger} />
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
          text={t(traitsOf(ledger.meter).takesReadings ? 'readings.unpriced' : 'kinds.workedOut.unpriced', {
            count: unpriced,
          })}
          actions={[{ label: t('common.setTariff'), onPress: () => navigation.navigate('TariffEditor', { meterId }) }]}
        />
      )}
      {feeQuestion && (
        <Notice
          kind="warning"
          text={t('common.feeQuestion.title')}
          actions={[
            {
              label: t('readings.answerFee'),
              onPress: () => run(chooseFeeBasis, { meterId }, { done: t('common.saved') }),
            },
          ]}
        />
      )}
    </>
  );
}
