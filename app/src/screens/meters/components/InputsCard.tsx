import { canBeInputOf, haveSameUnit, type Meter } from '@meters/core';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { SegmentedField } from '@/components/fields/ChoiceFields';
import { FieldError } from '@/components/fields/Field';
import { useLedgersOf } from '@/stores/household';
import type { MeterForm } from '../meter-form';
import { useMeterSetup } from '../useMeterSetup';

const SIGNS = [0, 1, -1] as const;

/** The meters from which a derived one is worked out. The first that is chosen gives it its utility and unit. */
export function InputsCard({ householdId, isNew }: { householdId: string; isNew: boolean }): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<MeterForm>();
  const { chooseUtility } = useMeterSetup(isNew);
  const { field, fieldState } = useController({ control, name: 'inputs' });
  const { value: inputs, onChange } = field;
  const signOf = ({ id }: Meter): (typeof SIGNS)[number] => inputs.find(({ meterId }) => meterId === id)?.sign ?? 0;
  const counters = useLedgersOf(householdId).flatMap(({ meter }) =>
    canBeInputOf({ householdId }, meter) ? meter : [],
  );
  const first = counters.find(signOf);

  function choose(meter: Meter, sign: (typeof SIGNS)[number]): void {
    const others = inputs.filter(({ meterId }) => meterId !== meter.id && counters.some(({ id }) => id === meterId));
    onChange(sign ? [...others, { meterId: meter.id, sign }] : others);
    if (first || !sign) return;
    chooseUtility(meter.utility);
    setValue('unit', meter.unit, { shouldDirty: true });
  }

  return (
    <Card
      title={t('kinds.derived.inputs')}
      subtitle={t(counters.length > 0 ? 'kinds.derived.inputsNote' : 'kinds.derived.noMeters')}
    >
      {counters
        .filter((meter) => !first || haveSameUnit(meter, first) || signOf(meter))
        .map((meter) => (
          <SegmentedField
            key={meter.id}
            label={meter.name}
            options={SIGNS.map((value) => ({ value, label: t(`kinds.derived.sign.${value}`) }))}
            value={signOf(meter)}
            onChange={(sign) => choose(meter, sign)}
          />
        ))}
      {fieldState.error?.message && <FieldError label={t('kinds.derived.inputs')} error={fieldState.error.message} />}
    </Card>
  );
}
