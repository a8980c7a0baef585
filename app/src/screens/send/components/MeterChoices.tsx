import { localDay, type MessageReading } from '@meters/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckRow, ListSection } from '@/components/List';
import { UtilityIcon } from '@/components/TintedIcon';
import { formatDay, formatValues } from '@/lib/format';
import type { MeterChoice } from '../hooks/useMeterChoices';

export function MeterChoices({ choices }: { choices: readonly MeterChoice[] }): ReactElement {
  const { t } = useTranslation();
  const spansHouseholds = new Set(choices.map(({ meter }) => meter.householdId)).size > 1;

  function describe({ householdName, entry }: MessageReading): string {
    const { values, takenOn, submittedAt } = entry.reading;
    const lines = [
      spansHouseholds && householdName,
      t('send.reading', { values: formatValues(values), day: formatDay(takenOn) }),
      submittedAt && t('send.sentOn', { day: formatDay(localDay(new Date(submittedAt))) }),
    ];
    return lines.filter(Boolean).join('\n');
  }

  return (
    <ListSection title={t('send.meters')}>
      {choices.map(({ meter, reading, chosen, choose }) => (
        <CheckRow
          key={meter.id}
          leading={<UtilityIcon utility={meter.utility} />}
          title={meter.name}
          description={reading ? describe(reading) : t('send.noReading')}
          disabled={!reading}
          checked={chosen}
          onChange={choose}
        />
      ))}
    </ListSection>
  );
}
