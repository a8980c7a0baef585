import type { ImportPlan, Meter, PlannedEntry } from '@meters/core';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { describeEffects } from '@/components/feedback/ledger-questions';
import { formatConsumption } from '@/components/meter-text';
import { Notice } from '@/components/Notice';
import { Body, Caption, Figure, Muted } from '@/components/Text';
import { formatDay, formatValues } from '@/lib/format';

const FIRST_ROWS = 4;

/** "Line 12 has 40, after 410 on 3 May 2024." Either of the two may be the slip. */
function describeStep({ line, reading, previous }: PlannedEntry): string {
  return t('csv.preview.step', {
    line,
    value: formatValues(reading.values),
    previous: formatValues(previous?.values ?? []),
    day: formatDay((previous ?? reading).takenOn),
  });
}

function Warnings({ plan }: { plan: ImportPlan }): ReactElement {
  const { drops, manyDrops, manyRepeats, leaps, change } = plan;
  const effects = describeEffects(change);
  return (
    <>
      {manyRepeats && <Notice kind="warning" title={t('csv.preview.repeats')} text={t('csv.preview.repeatsText')} />}
      {leaps[0] && (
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
      {effects !== '' && <Notice title={t('csv.preview.effects')} text={effects} />}
    </>
  );
}

export function PreviewCard({ meter, plan }: { meter: Meter; plan: ImportPlan }): ReactElement {
  const { readings, skipped, consumption } = plan;
  const [first] = readings;
  const last = readings[readings.length - 1];
  if (!first || !last) {
    const known = skipped.some(({ cause }) => cause === 'already-there');
    return <Notice kind={known ? 'info' : 'warning'} text={t(known ? 'csv.preview.allKnown' : 'csv.preview.none')} />;
  }
  const span = { from: formatDay(first.takenOn), to: formatDay(last.takenOn) };
  return (
    <Card title={t('csv.preview.title')} subtitle={first === last ? span.from : t('csv.preview.span', span)}>
      <View>
        <Figure>{formatConsumption(consumption, meter.unit)}</Figure>
        <Caption>{t('csv.preview.total')}</Caption>
      </View>
      <Warnings plan={plan} />
      <View className="gap-1.5">
        {readings.slice(0, FIRST_ROWS).map(({ takenOn, values }) => (
          <View key={takenOn} accessible className="flex-row justify-between gap-3">
            <Body tone="muted">{formatDay(takenOn)}</Body>
            <Body className="shrink text-right font-medium">{formatValues(values)}</Body>
          </View>
        ))}
        {readings.length > FIRST_ROWS && (
          <Muted>{t('csv.preview.more', { count: readings.length - FIRST_ROWS })}</Muted>
        )}
      </View>
    </Card>
  );
}
