import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DeleteSection } from '@/components/DeleteSection';
import { toast } from '@/components/feedback/toast';
import { TextField } from '@/components/fields/TextField';
import { PhotoField } from '@/components/photos/PhotoField';
import { usePhotoDraft } from '@/components/photos/usePhotoDraft';
import { useOpenedRow, useRowEditor, type OpenedRow } from '@/components/useRowEditor';
import { MissingLayout } from '@/layouts/Missing.layout';
import { PageLayout } from '@/layouts/Page.layout';
import type { ScreenProps } from '@/navigation/routes';
import { askForNotifications, noteWording } from '@/services/reminders/reschedule';
import { usePhotos } from '@/stores/photos';
import { addToCalendar } from '../reminders/components/CalendarSection';
import { DueSection } from './components/DueSection';
import { noteFormOf, noteFormSchema } from './note-form';

function NoteEditor({ opened }: { opened: OpenedRow<'note'> }): ReactElement {
  const { t } = useTranslation();
  const draft = usePhotoDraft();
  const savedPhotos = usePhotos()(opened.id);
  const hasPhotos = draft.photos.length + savedPhotos.length > draft.removedIds.length;
  const form = useForm({
    resolver: zodResolver(noteFormSchema(opened.row, hasPhotos)),
    defaultValues: noteFormOf(opened.row),
  });
  const { control, formState, handleSubmit, trigger } = form;
  const { store, remove } = useRowEditor(opened, form, formState.isDirty || draft.hasChanges);

  // One field can settle another's error: a later date mends the time, and a body mends the missing title.
  const typed = useWatch({ control, disabled: !formState.isSubmitted });
  useEffect(() => {
    if (formState.isSubmitted) void trigger();
  }, [typed, hasPhotos, formState.isSubmitted, trigger]);

  const submit = handleSubmit(
    async (fields) => {
      const photos = await draft.edits({ ownerType: 'note', ownerId: opened.id });
      if ((await store(fields, photos)) && fields.reminderOn && !fields.done) void askForNotifications();
    },
    // A picker cannot take the focus as a text field does, so its error may be out of view.
    ({ dueDay, dueTime }) => (dueDay || dueTime) && toast(t('notebook.checkDue')),
  );

  const toCalendar = handleSubmit(async ({ dueAt, title = '', body = '' }) => {
    if (dueAt) await addToCalendar({ ...noteWording({ title, body }), body, id: opened.id, when: dueAt });
  });

  return (
    <PageLayout
      title={t(opened.row ? 'notebook.edit' : 'notebook.add')}
      footer={<Button label={t('common.save')} busy={formState.isSubmitting} onPress={submit} />}
    >
      <Card>
        <TextField control={control} name="title" label={t('notebook.title')} />
        <TextField control={control} name="body" label={t('notebook.body')} multiline inputClassName="min-h-44" />
      </Card>
      <DueSection control={control} onAddToCalendar={toCalendar} />
      <Card>
        <PhotoField draft={draft} label={t('notebook.photos')} hint={t('notebook.photosHint')} saved={savedPhotos} />
      </Card>
      {opened.row && <DeleteSection title={t('notebook.delete')} onPress={remove} />}
    </PageLayout>
  );
}

export function NoteEditorScreen({ route }: ScreenProps<'NoteEditor'>): ReactElement {
  const opened = useOpenedRow('note', route.params?.noteId);
  return opened ? <NoteEditor opened={opened} /> : <MissingLayout />;
}
