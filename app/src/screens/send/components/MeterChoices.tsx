import { daysBetween, localDay, sentStatusOf, type Reading } from '@meters/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeCounterEvents } from '@/components/ledger/event-text';
import { describeEntry } from '@/components/ledger/kind-text';
import { CheckRow, ListSection } from '@/components/List';
import { MeterIcon } from '@/components/MeterIcon';
import { formatDay } from '@/lib/format';
import { useToday } from '@/lib/today';
import type { MeterChoice } from '../hooks/useMeterChoices';

export function MeterChoices({ choices }: { choices: readonly MeterChoice[] }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const spansHouseholds = new Set(choices.map(({ meter }) => meter.householdId)).size > 1;

  function describeDoubt(reading: Reading, doubt: MeterChoice['doubt']): string | null {
    const { takenOn, submittedAt } = reading;
    if (submittedAt && doubt !== 'needs-review') {
      const day = formatDay(localDay(new Date(submittedAt)));
      return t(sentStatusOf(reading) === 'changed' ? 'send.changed.since' : 'send.sentOn', { day });
    }
    if (doubt === 'old')
      return reading.isWorkedOut ? null : t('home.daysSince', { count: daysBetween(takenOn, today) });
    return doubt && t('readings.status.needs-review');
  }

  return (
    <ListSection title={t('send.meters')}>
      {choices.map(({ meter, reading, doubt, chosen, choose }) => (
        <CheckRow
          key={meter.id}
          leading={<MeterIcon meter={meter} />}
          title={meter.name}
          description={
            reading
              ? [
                  spansHouseholds && reading.householdName,
                  describeEntry(meter, reading.entry),
                  ...(reading.entry.reading.replacement ? describeCounterEvents(reading.ledger, reading.entry) : []),
                ]
                  .filter(Boolean)
                  .join('\n')
              : t('send.noReading')
          }
          warning={reading && describeDoubt(reading.entry.reading, doubt)}
          disabled={!reading}
          checked={chosen}
          onChange={choose}
        />
      ))}
    </ListSection>
  );
}
