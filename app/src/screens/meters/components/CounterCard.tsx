import { MAX_DIGITS, MAX_ZONES, MIN_DIGITS } from '@meters/core';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { CountField } from '@/components/fields/CountField';
import { TextField } from '@/components/fields/TextField';
import type { MeterForm } from '../meter-form';

export function CounterCard({ zonesLocked }: { zonesLocked: boolean }): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<MeterForm>();
  const [zoneCount, digits] = useWatch({ control, name: ['zoneCount', 'digitCapacity'] });
  return (
    <Card>
      <CountField
        control={control}
        name="zoneCount"
        min={1}
        max={MAX_ZONES}
        disabled={zonesLocked}
        label={t('meters.zones')}
        hint={t(zonesLocked ? 'meters.zonesLocked' : 'meters.zonesHint')}
      />
      {Array.from({ length: zoneCount > 1 ? zoneCount : 0 }, (_, zone) => (
        <TextField
          key={zone}
          control={control}
          name={`zoneNames.${zone}`}
          label={t('meters.zoneName', { number: zone + 1 })}
          placeholder={t('common.zone', { number: zone + 1 })}
        />
      ))}
      <CountField
        control={control}
        name="digitCapacity"
        min={MIN_DIGITS}
        max={MAX_DIGITS}
        label={t('meters.digits')}
        hint={t('meters.digitsHint', { highest: '9'.repeat(digits) })}
      />
    </Card>
  );
}
