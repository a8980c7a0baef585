import { CYCLE_MONTHS } from '@meters/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/fields/Field';
import { MomentField } from '@/components/fields/MomentField';
import { Segmented } from '@/components/fields/Segmented';
import { useTariffDraft } from '../useTariffDraft';

export function CycleFields({ hasBillDates }: { hasBillDates: boolean }): ReactElement {
  const { t } = useTranslation();
  const { control, typed, change } = useTariffDraft();
  return (
    <>
      <Field label={t('tariffs.cycle.label')}>
        <Segmented
          label={t('tariffs.cycle.label')}
          options={CYCLE_MONTHS.map((months) => ({ value: months, label: String(months) }))}
          value={typed.cycle.months}
          onChange={(months) => change({ cycle: { ...typed.cycle, months } })}
        />
      </Field>
      {hasBillDates && (
        <MomentField
          control={control}
          name="tariff.cycle.billedOn"
          label={t('tariffs.cycle.billedOn')}
          hint={t('tariffs.cycle.billedOnHint')}
        />
      )}
    </>
  );
}
