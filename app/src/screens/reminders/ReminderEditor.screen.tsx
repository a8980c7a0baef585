import { zodResolver } from '@hookform/resolvers/zod';
import {
  canRemindOf,
  LAST_DAY_OF_MONTH,
  remindedMeters,
  reminderTable,
  saveReminder,
  type ReminderFields,
} from '@meters/core';
import Gauge from 'lucide-react-native/icons/gauge';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useCommand } from '@/components/commands/useCommand';
import { DeleteSection } from '@/components/DeleteSection';
import { EmptyState } from '@/components/EmptyState';
import { toast } from '@/components/feedback/toast';
import { ChipsField, SegmentedField } from '@/components/fields/ChoiceFields';
import { MomentField } from '@/components/fields/MomentField';
import { ListSection, SwitchRow } from '@/components/List';
import { useOpenedRow, useRowEditor, type OpenedRow } from '@/components/useRowEditor';
import { MissingLayout } from '@/layouts/Missing.layout';
import { PageLayout } from '@/layouts/Page.layout';
import type { ScreenProps } from '@/navigation/routes';
import { askForNotifications, reminderWording } from '@/services/reminders/reschedule';
import { useHousehold } from '@/stores/household';
import { shownRows } from '@/stores/shown-rows';
import { addToCalendar, CalendarSection } from './components/CalendarSection';
import { MeterChecklist } from './components/MeterChecklist';
import { useActiveMeters } from './hooks/useActiveMeters';

const KINDS = reminderTable.fields.shape.kind.options;
const DAYS = Array.from({ length: 28 }, (_, index) => ({ value: index + 1, label: String(index + 1) }));

function ReminderEditor({ opened }: { opened: OpenedRow<'reminder'> }): ReactElement {
  const { t } = useTranslation();
  const run = useCommand();
  // As it is listed, which is with the meters that other devices have ticked.
  const [listed] = useState(() => shownRows.getState().reminders.find(({ id }) => id === opened.id));
  const meters = useActiveMeters();
  const household = useHousehold();
  const meterIds = meters.filter(({ householdId }) => householdId === household?.id).map(({ id }) => id);
  const schema = reminderTable.fields
    .omit({ tickedMeterIds: true })
    .refine((fields) => remindedMeters(fields, meters).length > 0, {
      path: ['meterIds'],
      error: t('reminders.chooseMeter'),
    });
  const form = useForm<ReminderFields>({
    resolver: zodResolver(schema),
    defaultValues: listed ?? { kind: 'enter', meterIds, dayOfMonth: 25, time: '18:00', enabled: true },
  });
  const { control, formState, handleSubmit } = form;
  const { value: kind, onChange: setKind } = useController({ control, name: 'kind' }).field;
  const { value: day, onChange: setDay } = useController({ control, name: 'dayOfMonth' }).field;
  const { value: enabled, onChange: setEnabled } = useController({ control, name: 'enabled' }).field;
  const { leave, remove } = useRowEditor(opened, form);

  // The field at fault may be out of view.
  const pointToError = (): void => toast(t('reminders.checkForm'));

  const submit = handleSubmit(async (fields) => {
    const input = { id: opened.id, opened: listed, fields };
    if (!(await run(saveReminder, input, { done: t('common.saved'), undoable: false }))) return;
    leave();
    if (fields.enabled) void askForNotifications();
  }, pointToError);

  const toCalendar = handleSubmit(
    (fields) =>
      addToCalendar({ id: opened.id, when: fields, ...reminderWording(fields, remindedMeters(fields, meters)) }),
    pointToError,
  );

  return (
    <PageLayout
      title={t(opened.row ? 'reminders.edit' : 'reminders.add')}
      footer={meters.length > 0 && <Button label={t('common.save')} busy={formState.isSubmitting} onPress={submit} />}
    >
      {meters.length === 0 ? (
        <EmptyState icon={Gauge} title={t('reminders.noMeters.title')} text={t('reminders.noMeters.text')} />
      ) : (
        <>
          <Card>
            <SegmentedField
              label={t('reminders.kind')}
              options={KINDS.map((value) => ({ value, label: t(`reminders.kinds.${value}`) }))}
              value={kind}
              onChange={setKind}
            />
          </Card>
          <MeterChecklist control={control} meters={meters.filter((meter) => canRemindOf(kind, meter))} />
          <Card>
            <ChipsField
              label={t('reminders.day')}
              options={[...DAYS, { value: LAST_DAY_OF_MONTH, label: t('reminders.lastDay') }]}
              value={day}
              onChange={setDay}
            />
            <MomentField control={control} name="time" mode="time" label={t('reminders.time')} />
          </Card>
          <ListSection>
            <SwitchRow title={t('reminders.enabled')} checked={enabled} onChange={setEnabled} />
          </ListSection>
          <CalendarSection onPress={toCalendar} />
        </>
      )}
      {opened.row && <DeleteSection title={t('reminders.delete')} onPress={remove} />}
    </PageLayout>
  );
}

export function ReminderEditorScreen({ route }: ScreenProps<'ReminderEditor'>): ReactElement {
  const opened = useOpenedRow('reminder', route.params?.reminderId);
  return opened ? <ReminderEditor opened={opened} /> : <MissingLayout />;
}
