import { soundReadingBefore } from '@meters/core';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Card } from '@/components/Card';
import { NumberField } from '@/components/fields/NumberField';
import { zoneName } from '@/components/meter-text';
import { formatDay, formatTyped } from '@/lib/format';
import type { ReadingEditor } from '../hooks/useReadingEditor';
import { startingValues } from '../reading-form';

export function ValuesCard({
  editor: { form, typed, others },
  onDone,
}: {
  editor: ReadingEditor;
  onDone: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { meter } = others;
  // The form's own `setFocus` waits for a timer, and a quick next digit would land in the zone before.
  const inputs = useRef<(TextInput | null)[]>([]);
  const previous = soundReadingBefore(others, typed.takenOn);
  const from = startingValues(typed, others);

  function hintFor(zone: number): string | null {
    if (typed.replaced) return t('readings.replaced.valueHint');
    return (
      previous &&
      t('readings.previous', { value: formatTyped(previous.values[zone] ?? ''), day: formatDay(previous.takenOn) })
    );
  }

  return (
    <Card>
      {typed.values.map((_, zone) => {
        const isLast = zone === typed.values.length - 1;
        return (
          <NumberField
            key={zone}
            control={form.control}
            name={`values.${zone}`}
            label={meter.zoneCount > 1 ? zoneName(meter, zone) : t('readings.value')}
            hint={hintFor(zone)}
            previous={from[zone]}
            suffix={meter.unit}
            inputRef={(input) => (inputs.current[zone] = input)}
            autoFocus={zone === 0}
            enterKeyHint={isLast ? 'done' : 'next'}
            submitBehavior="submit"
            blurOnSubmit={false}
            onSubmitEditing={() => (isLast ? onDone() : inputs.current[zone + 1]?.focus())}
            maxFontSizeMultiplier={1.4}
            inputClassName="min-h-14 text-2xl font-semibold tabular-nums"
          />
        );
      })}
    </Card>
  );
}
