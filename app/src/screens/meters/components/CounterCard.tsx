import { MAX_DIGITS, MAX_ZONES, METER_KINDS, MIN_DIGITS, monthsLater } from '@meters/core';
import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CountField } from '@/components/fields/CountField';
import { NumberField } from '@/components/fields/NumberField';
import { TextField } from '@/components/fields/TextField';
import { zoneName } from '@/components/meter-text';
import { today } from '@/lib/today';
import { SomeOfField } from '../../tariffs/components/SomeOfField';
import type { MeterForm } from '../meter-form';
import { useMeterSetup } from '../useMeterSetup';
import { OptionalDay } from './OptionalDay';

function RarerFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<MeterForm>();
  const isInUse = useWatch({ control, name: ['multiplier', 'verifyBy'] }).some(Boolean);
  const [shown, setShown] = useState(false);
  if (isInUse && !shown) setShown(true);
  if (!shown)
    return <Button variant="ghost" label={t('kinds.more')} onPress={() => setShown(true)} className="-my-2" />;
  return (
    <>
      <NumberField
        control={control}
        name="multiplier"
        label={t('kinds.multiplier.label')}
        hint={t('kinds.multiplier.hint')}
        placeholder="1"
      />
      <OptionalDay
        name="verifyBy"
        title={t('kinds.verification.switch')}
        label={t('kinds.verification.date')}
        hint={t('kinds.verification.hint')}
        start={monthsLater(today(), 12)}
      />
    </>
  );
}

export function CounterCard({ isNew, zonesLocked }: { isNew: boolean; zonesLocked: boolean }): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<MeterForm>();
  const { fitZones, chooseFeedIn } = useMeterSetup(isNew);
  const [kind, zoneCount, zoneNames, exportZones, digits] = useWatch({
    control,
    name: ['kind', 'zoneCount', 'zoneNames', 'exportZones', 'digitCapacity'],
  });
  const { feedsIn } = METER_KINDS[kind];
  const zones = Array.from({ length: zoneCount > 1 ? zoneCount : 0 }, (_, zone) => zone);
  return (
    <Card>
      <CountField
        control={control}
        name="zoneCount"
        min={feedsIn ? 2 : 1}
        onChosen={fitZones}
        max={MAX_ZONES}
        disabled={zonesLocked}
        label={t('meters.zones')}
        hint={t(zonesLocked ? 'meters.zonesLocked' : 'meters.zonesHint')}
      />
      {zones.map((zone) => (
        <TextField
          key={zone}
          control={control}
          name={`zoneNames.${zone}`}
          label={t('meters.zoneName', { number: zone + 1 })}
          placeholder={t('common.zone', { number: zone + 1 })}
        />
      ))}
      {feedsIn && (
        <SomeOfField
          label={t('kinds.solar.zones')}
          options={zones.map((zone) => ({ value: zone, label: zoneName({ zoneNames }, zone) }))}
          value={exportZones}
          // One zone must count use, so ticking the last of them turns the choice round.
          onChange={(chosen) => chooseFeedIn(chosen ?? zones.filter((zone) => !exportZones.includes(zone)))}
        />
      )}
      <CountField
        control={control}
        name="digitCapacity"
        min={MIN_DIGITS}
        max={MAX_DIGITS}
        label={t('meters.digits')}
        hint={t('meters.digitsHint', { highest: '9'.repeat(digits) })}
      />
      <RarerFields />
    </Card>
  );
}
