import type { NewFields } from '@meters/core';
import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MomentField } from '@/components/fields/MomentField';
import { ListSection, SwitchRow } from '@/components/List';
import { CalendarSection } from '../../reminders/components/CalendarSection';
import { PermissionBanner } from '../../reminders/components/PermissionBanner';
import type { NoteForm } from '../note-form';

interface DueSectionProps {
  control: Control<NoteForm, unknown, NewFields<'note'>>;
  onAddToCalendar: () => void;
}

export function DueSection({ control, onAddToCalendar }: DueSectionProps): ReactElement {
  const { t } = useTranslation();
  const { value: hasDue, onChange: setHasDue } = useController({ control, name: 'hasDue' }).field;
  const { value: reminds, onChange: setReminds } = useController({ control, name: 'reminderOn' }).field;
  const { value: done, onChange: setDone } = useController({ control, name: 'done' }).field;
  return (
    <>
      <ListSection>
        <SwitchRow icon={CalendarClock} title={t('notebook.hasDue')} checked={hasDue} onChange={setHasDue} />
        {hasDue && (
          <View className="flex-row flex-wrap gap-3 p-4">
            <MomentField control={control} name="dueDay" label={t('notebook.dueDay')} className="min-w-36 flex-1" />
            <MomentField
              control={control}
              name="dueTime"
              mode="time"
              label={t('notebook.dueTime')}
              className="min-w-36 flex-1"
            />
          </View>
        )}
        {hasDue && <SwitchRow icon={Bell} title={t('notebook.remind')} checked={reminds} onChange={setReminds} />}
        <SwitchRow icon={CircleCheck} title={t('notebook.done')} checked={done} onChange={setDone} />
      </ListSection>
      {hasDue && reminds && !done && <PermissionBanner />}
      {hasDue && !done && <CalendarSection onPress={onAddToCalendar} />}
    </>
  );
}
