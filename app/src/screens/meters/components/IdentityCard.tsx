import { METER_KINDS, meterHeats } from '@meters/core';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { UtilityField } from '@/components/fields/ChoiceFields';
import { TextField } from '@/components/fields/TextField';
import { SwitchRow } from '@/components/List';
import { useRoom } from '@/theme/useRoom';
import type { MeterForm } from '../meter-form';
import { useMeterSetup } from '../useMeterSetup';

export function IdentityCard({ isNew }: { isNew: boolean }): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<MeterForm>();
  const { isCramped } = useRoom();
  const { chooseUtility } = useMeterSetup(isNew);
  const [kind, utility, heats] = useWatch({ control, name: ['kind', 'utility', 'heats'] });
  const { takesReadings, takesDeliveries, hasUse } = METER_KINDS[kind];

  if (!takesReadings) {
    const placeholder = hasUse ? undefined : t('kinds.service.namePlaceholder');
    return (
      <Card>
        <TextField control={control} name="name" label={t('meters.name')} placeholder={placeholder} />
      </Card>
    );
  }
  return (
    <Card>
      <UtilityField label={t('meters.utility')} value={utility} onChange={chooseUtility} />
      <View className={isCramped ? 'gap-4' : 'flex-row gap-3'}>
        <TextField control={control} name="name" label={t('meters.name')} className={isCramped ? '' : 'flex-1'} />
        <TextField
          control={control}
          name="unit"
          label={t('meters.unit')}
          autoCapitalize="none"
          autoCorrect={false}
          className={isCramped ? '' : 'w-24'}
        />
      </View>
      <TextField
        control={control}
        name="serial"
        label={t('meters.serial')}
        hint={t('meters.optional')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {(!isNew || utility === 'gas' || takesDeliveries) && utility !== 'cold-water' && (
        <SwitchRow
          title={t('statistics.heats.title')}
          description={t('statistics.heats.text')}
          checked={meterHeats({ utility, heats })}
          onChange={(checked) => setValue('heats', checked, { shouldDirty: true })}
          className="-mx-4 -my-2"
        />
      )}
    </Card>
  );
}
