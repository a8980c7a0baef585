import { UTILITIES, type Meter, type Utility } from '@meters/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { iconOfMeter } from '../MeterIcon';
import { UTILITY_ICONS } from '../TintedIcon';
import { Chips, type ChoiceProps, type Option } from './Chips';
import { Field, type FieldProps } from './Field';
import { Segmented } from './Segmented';

type ChoiceFieldProps<T> = ChoiceProps<T> & Pick<FieldProps, 'hint'>;

export function ChipsField<T>({ hint, ...choice }: ChoiceFieldProps<T>): ReactElement {
  return (
    <Field label={choice.label} hint={hint}>
      <Chips {...choice} />
    </Field>
  );
}

export function SegmentedField<T>({ hint, ...choice }: ChoiceFieldProps<T>): ReactElement {
  return (
    <Field label={choice.label} hint={hint}>
      <Segmented {...choice} />
    </Field>
  );
}

export function UtilityField(props: Omit<ChoiceProps<Utility>, 'options'>): ReactElement {
  const { t } = useTranslation();
  const options = UTILITIES.map((value) => ({
    value,
    label: t(`common.utility.${value}`),
    icon: UTILITY_ICONS[value],
  }));
  return <ChipsField {...props} options={options} />;
}

export const meterOption = ({ meter }: { meter: Meter }): Option<string> => ({
  value: meter.id,
  label: meter.name,
  icon: iconOfMeter(meter),
});
