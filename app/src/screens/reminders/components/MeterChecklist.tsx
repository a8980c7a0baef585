import type { Meter, ReminderFields } from '@meters/core';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldError } from '@/components/fields/Field';
import { CheckRow, ListSection } from '@/components/List';
import { UtilityIcon } from '@/components/TintedIcon';
import { useRows } from '@/stores/shown-rows';

export function MeterChecklist({
  control,
  meters,
}: {
  control: Control<ReminderFields>;
  meters: readonly Meter[];
}): ReactElement {
  const { t } = useTranslation();
  const households = useRows((rows) => rows.households);
  const { field, fieldState } = useController({ control, name: 'meterIds' });
  const { value: chosen, onChange } = field;
  return (
    <>
      <ListSection title={t('reminders.meters')}>
        {meters.map(({ id, name, utility, householdId }) => (
          <CheckRow
            key={id}
            leading={<UtilityIcon utility={utility} size={32} />}
            title={name}
            description={households.length > 1 ? households.find((home) => home.id === householdId)?.name : null}
            checked={chosen.includes(id)}
            onChange={(checked) => onChange(checked ? [...chosen, id] : chosen.filter((other) => other !== id))}
          />
        ))}
      </ListSection>
      {fieldState.error?.message && (
        <FieldError label={t('reminders.meters')} error={fieldState.error.message} className="-mt-2 px-4" />
      )}
    </>
  );
}
