import { CYCLE_MONTHS } from '@meters/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedField } from '@/components/fields/ChoiceFields';
import { MomentField } from '@/components/fields/MomentField';
import { useTariffDraft } from '../useTariffDraft';

export function CycleFields({ hasBillDates }: { hasBillDates: boolean }): ReactElement {
  const { t } = useTranslation();
  const { control, typed, change } = useTariffDraft();
  return (
    <>
      <SegmentedField
        label={t('tariffs.cycle.label')}
        options={CYCLE_MONTHS.map((months) => ({ value: months, label: String(months) }))}
        value={typed.cycle.months}
        onChange={(months) => change({ cycle: { ...typed.cycle, months } })}
      />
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
