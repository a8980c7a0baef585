import type { Meter, ReminderFields } from '@meters/core';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldError } from '@/components/fields/Field';
import { CheckRow, ListSection } from '@/components/List';
import { MeterIcon } from '@/components/MeterIcon';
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
        {meters.map((meter) => (
          <CheckRow
            key={meter.id}
            leading={<MeterIcon meter={meter} size={32} />}
            title={meter.name}
            description={households.length > 1 ? households.find((home) => home.id === meter.householdId)?.name : null}
            checked={chosen.includes(meter.id)}
            onChange={(checked) =>
              onChange(checked ? [...chosen, meter.id] : chosen.filter((other) => other !== meter.id))
            }
          />
        ))}
      </ListSection>
      {fieldState.error?.message && (
        <FieldError label={t('reminders.meters')} error={fieldState.error.message} className="-mt-2 px-4" />
      )}
    </>
  );
}
