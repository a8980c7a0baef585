import { MAX_DIGITS, MIN_DIGITS, soundReadingBefore } from '@meters/core';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { CountField } from '@/components/fields/CountField';
import { NumberField } from '@/components/fields/NumberField';
import { TextField } from '@/components/fields/TextField';
import { zoneName } from '@/components/meter-text';
import { formatDay, formatTyped } from '@/lib/format';
import type { ReadingEditor } from '../hooks/useReadingEditor';

export function ReplacementCard({ editor: { form, typed, others } }: { editor: ReadingEditor }): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const { meter } = others;
  const previous = soundReadingBefore(others, typed.takenOn);
  const inZone = (label: string, zone: number): string =>
    meter.zoneCount > 1 ? `${label} (${zoneName(meter, zone)})` : label;
  return (
    <Card title={t('readings.replaced.title')} subtitle={t('readings.replaced.note')}>
      {typed.values.map((_, zone) => (
        <Fragment key={zone}>
          <NumberField
            control={control}
            name={`oldFinal.${zone}`}
            label={inZone(t('readings.replaced.oldFinal'), zone)}
            hint={
              previous &&
              t('readings.previous', {
                value: formatTyped(previous.values[zone] ?? ''),
                day: formatDay(previous.takenOn),
              })
            }
            previous={previous?.values[zone]}
            suffix={meter.unit}
          />
          <NumberField
            control={control}
            name={`newStart.${zone}`}
            label={inZone(t('readings.replaced.newStart'), zone)}
            suffix={meter.unit}
          />
        </Fragment>
      ))}
      <TextField
        control={control}
        name="serial"
        label={t('readings.replaced.serial')}
        hint={t('meters.optional')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <CountField control={control} name="digitCapacity" min={MIN_DIGITS} max={MAX_DIGITS} label={t('meters.digits')} />
    </Card>
  );
}
