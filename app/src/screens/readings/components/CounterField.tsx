import type { Reading } from '@meters/core';
import { t } from 'i18next';
import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { NumberField } from '@/components/fields/NumberField';
import { formatDay, formatTyped } from '@/lib/format';

/** "Previous: 1000 on 20 Jul 2024" */
export const previousHint = (previous: Reading | null, zone: number): string | null =>
  previous &&
  t('readings.previous', { value: formatTyped(previous.values[zone] ?? ''), day: formatDay(previous.takenOn) });

/** What a counter shows, in large digits. The keyboard stays open when its Next is pressed. */
export function CounterField<Form extends FieldValues, Output>({
  isLast,
  ...props
}: ComponentProps<typeof NumberField<Form, Output>> & { isLast: boolean }): ReactElement {
  return (
    <NumberField
      enterKeyHint={isLast ? 'done' : 'next'}
      submitBehavior="submit"
      blurOnSubmit={false}
      maxFontSizeMultiplier={1.4}
      inputClassName="min-h-14 text-2xl font-semibold tabular-nums"
      {...props}
    />
  );
}
