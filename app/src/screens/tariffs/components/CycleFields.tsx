import { CYCLE_MONTHS } from '@meters/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MomentField } from '@/components/fields/MomentField';
import { useTariffDraft } from '../useTariffDraft';
import { ChipsField } from './ChipsField';

export function CycleFields(): ReactElement {
  const { t } = useTranslation();
  const { control, typed, change } = useTariffDraft();
  return (
    <>
      <ChipsField
        label={t('tariffs.cycle.label')}
        options={CYCLE_MONTHS.map((count) => ({ value: count, label: t('tariffs.cycle.months', { count }) }))}
        value={typed.cycle.months}
        onChange={(months) => change({ cycle: { ...typed.cycle, months } })}
      />
      <MomentField
        control={control}
        name="tariff.cycle.billedOn"
        label={t('tariffs.cycle.billedOn')}
        hint={t('tariffs.cycle.billedOnHint')}
      />
    </>
  );
}
