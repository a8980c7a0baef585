import { readingOn, type Reading } from '@meters/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import Replace from 'lucide-react-native/icons/replace';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MomentField } from '@/components/fields/MomentField';
import { ListSection, SwitchRow } from '@/components/List';
import { Notice } from '@/components/Notice';
import { useToday } from '@/lib/today';
import type { ReadingEditor } from '../hooks/useReadingEditor';

export function DateCard({
  editor: { form, typed, others },
  saved,
}: {
  editor: ReadingEditor;
  saved: Reading | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const taken = typed.takenOn !== saved?.takenOn && readingOn(others, typed.takenOn);
  const edit = ({ meterId, id }: Reading): void =>
    navigation.dispatch(StackActions.replace('ReadingEditor', { meterId, readingId: id }));
  return (
    <ListSection>
      <View className="gap-3 p-4">
        <MomentField control={form.control} name="takenOn" label={t('readings.date')} latestDay={today} />
        {taken && (
          <Notice
            kind="warning"
            text={t('readings.taken.title')}
            actions={[{ label: t('readings.taken.edit'), onPress: () => edit(taken) }]}
          />
        )}
      </View>
      {(others.entries.length > 0 || saved) && (
        <SwitchRow
          icon={Replace}
          title={t('readings.drop.replaced')}
          checked={typed.replaced}
          onChange={(replaced) => form.setValue('replaced', replaced, { shouldDirty: true })}
        />
      )}
    </ListSection>
  );
}
