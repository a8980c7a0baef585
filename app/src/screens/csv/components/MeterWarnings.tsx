import type { PlannedEntry } from '@meters/core';
import type { MeterPreview } from '@meters/core/src/import';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Notice } from '@/components/Notice';
import { formatDay, formatValues } from '@/lib/format';
import { placeName } from '../import-text';

/** "Line 12: 40, after 410 on 3 May 2024." Either of the two may be the slip. */
function describeStep({ place, reading, previous }: PlannedEntry): string {
  return t('csv.preview.step', {
    place: placeName(place),
    value: formatValues(reading.values),
    previous: formatValues(previous?.values ?? []),
    day: formatDay((previous ?? reading).takenOn),
  });
}

export function MeterWarnings({ preview: { plan, file, amounts } }: { preview: MeterPreview }): ReactElement {
  const { drops, manyDrops, manyRepeats, leaps, entries } = plan;
  const replaced = entries.filter(({ reading }) => reading.replacement);
  const missingDays = file.use?.missingDays ?? 0;
  return (
    <>
      {manyRepeats && <Notice kind="warning" title={t('csv.preview.repeats')} text={t('csv.preview.repeatsText')} />}
      {leaps[0] && !file.use && (
        <Notice
          kind="warning"
          title={t('csv.preview.leaps', { count: leaps.length })}
          text={`${describeStep(leaps[0])} ${t('csv.preview.leapsText')}`}
        />
      )}
      {drops[0] && (
        <Notice
          kind="warning"
          title={t('csv.preview.drops', { count: drops.length })}
          text={`${describeStep(drops[0])} ${t(manyDrops ? 'csv.preview.manyDropsText' : 'csv.preview.dropsText')}`}
        />
      )}
      {missingDays > 0 && <Notice kind="warning" text={t('csv.use.missingDays', { count: missingDays })} />}
      {replaced[0] && (
        <Notice
          text={t('csv.preview.replaced', { count: replaced.length, day: formatDay(replaced[0].reading.takenOn) })}
        />
      )}
      {amounts && <Notice kind={amounts === 'kept' ? 'info' : 'warning'} text={t(`csv.preview.amounts.${amounts}`)} />}
    </>
  );
}
