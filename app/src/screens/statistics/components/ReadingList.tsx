import type { MeterEntry } from '@meters/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ListRow, ListSection } from '@/components/List';
import { formatDay } from '@/lib/format';
import { useOpenReading } from '../hooks/useOpenReading';
import { DOT } from '../text';

export const PAGE_OF_READINGS = 20;

interface ReadingListProps {
  title?: string;
  readings: readonly (MeterEntry & { note: string; value?: string })[];
  /** How many there are in all. */
  count: number;
  onMore: () => void;
  /** Closes the sheet that the list is in, as a reading opens. */
  onLeave: () => void;
}

export function ReadingList({ title, readings, count, onMore, onLeave }: ReadingListProps): ReactElement {
  const { t } = useTranslation();
  const openReading = useOpenReading();
  return (
    <>
      <ListSection title={title} className="bg-fill">
        {readings.map(({ ledger, entry, note, value }) => (
          <ListRow
            key={entry.reading.id}
            title={formatDay(entry.reading.takenOn)}
            description={ledger.meter.name + DOT + note}
            value={value}
            onPress={() => {
              onLeave();
              openReading(entry);
            }}
          />
        ))}
      </ListSection>
      {count > readings.length && <Button variant="secondary" label={t('statistics.detail.more')} onPress={onMore} />}
    </>
  );
}
