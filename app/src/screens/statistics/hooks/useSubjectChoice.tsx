import type { Subject } from '@meters/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/fields/Chips';
import { ChipRow } from '../components/ChipRow';
import { subjectName } from '../text';

/** Chips that choose between cost and each utility's consumption. `subjects` is not empty. */
export function useSubjectChoice(label: string, subjects: readonly Subject[]): [Subject, chips: ReactElement | null] {
  const [key, setKey] = useState<string>();
  const chosen = subjects.find((subject) => subject.key === key) ?? (subjects[0] as Subject);
  const chips = (
    <ChipRow>
      <View role="radiogroup" aria-label={label} className="flex-row gap-2">
        {subjects.map((subject) => (
          <Chip
            key={subject.key}
            role="radio"
            label={subjectName(subject)}
            selected={subject === chosen}
            onPress={() => setKey(subject.key)}
          />
        ))}
      </View>
    </ChipRow>
  );
  return [chosen, subjects.length > 1 ? chips : null];
}
