import { readingOn, traitsOf, type Reading } from '@meters/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Card } from '@/components/Card';
import { MomentField } from '@/components/fields/MomentField';
import { zoneName } from '@/components/meter-text';
import { Notice } from '@/components/Notice';
import { useToday } from '@/lib/today';
import type { ReadingEditor } from '../hooks/useReadingEditor';
import { startingValues } from '../reading-form';
import { CounterField, previousHint } from './CounterField';

/** The date comes first, so that it stays in view however many zones follow. */
export function ValuesCard({
  editor: { form, typed, place, doubt, payment },
  onDone,
}: {
  editor: ReadingEditor;
  onDone: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { meter, others, previous, saved } = place;
  // The form's own `setFocus` waits for a timer, and a quick next digit would land in the zone before.
  const inputs = useRef<(TextInput | null)[]>([]);
  const from = startingValues(typed, place);
  const taken = typed.takenOn !== saved?.takenOn && readingOn(others, typed.takenOn);
  const edit = ({ meterId, id }: Reading): void =>
    navigation.dispatch(StackActions.replace('ReadingEditor', { meterId, readingId: id }));

  return (
    <Card>
      <MomentField control={form.control} name="takenOn" label={t('readings.date')} latestDay={useToday()} inline />
      {taken && (
        <Notice
          kind="warning"
          text={t('readings.taken.title')}
          actions={[{ label: t('readings.taken.edit'), onPress: () => edit(taken) }]}
        />
      )}
      {typed.values.map((text, zone) => {
        const isLast = zone === typed.values.length - 1;
        // Said once, under the last zone, so that a replacement's own fields stay in view.
        const changeHint = isLast && typed.change !== 'none' ? t(`readings.${typed.change}.valueHint`) : undefined;
        return (
          <CounterField
            key={zone}
            control={form.control}
            name={`values.${zone}`}
            label={
              meter.zoneCount > 1
                ? zoneName(meter, zone)
                : t(traitsOf(meter).takesDeliveries ? 'readings.level' : 'readings.value')
            }
            hint={typed.change === 'none' ? previousHint(previous, zone) : changeHint}
            previous={from[zone]}
            suffix={meter.unit}
            inputRef={(input) => (inputs.current[zone] = input)}
            autoFocus={zone === 0 && (typed.change === 'none' || !text)}
            isLast={isLast}
            onSubmitEditing={() => (isLast ? onDone() : inputs.current[zone + 1]?.focus())}
            {...doubt.about(meter.id, 'values', zone)}
          />
        );
      })}
      {payment.dialField}
    </Card>
  );
}
