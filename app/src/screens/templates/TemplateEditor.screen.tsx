import { zodResolver } from '@hookform/resolvers/zod';
import { templateTable } from '@meters/core';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DeleteSection } from '@/components/DeleteSection';
import { SegmentedField } from '@/components/fields/ChoiceFields';
import { TextField } from '@/components/fields/TextField';
import { useOpenedRow, useRowEditor, type OpenedRow } from '@/components/useRowEditor';
import { MissingLayout } from '@/layouts/Missing.layout';
import { PageLayout } from '@/layouts/Page.layout';
import type { ScreenProps } from '@/navigation/routes';
import { LivePreview } from './components/LivePreview';
import { WordingCard } from './components/WordingCard';
import { chosenTemplateId } from './hooks/useTemplates';
import { templateFormOf, templateFormSchema } from './template-form';

const CHANNELS = templateTable.fields.shape.channel.options;

function TemplateEditor({ opened }: { opened: OpenedRow<'template'> }): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(templateFormSchema), defaultValues: templateFormOf(opened.row) });
  const { control, formState } = form;
  const { value: channel, onChange: setChannel } = useController({
    control,
    name: 'channel',
    rules: { deps: 'recipient' },
  }).field;
  const { store, remove } = useRowEditor(opened, form);

  const submit = form.handleSubmit(async (fields) => {
    const stored = await store({ ...fields, subject: fields.subject || null });
    if (stored && !opened.row) chosenTemplateId.remember(opened.id);
  });

  return (
    <PageLayout
      title={t(opened.row ? 'templates.edit' : 'templates.add')}
      footer={<Button label={t('common.save')} busy={formState.isSubmitting} onPress={submit} />}
    >
      <Card>
        <TextField
          control={control}
          name="name"
          label={t('templates.name')}
          placeholder={t('templates.namePlaceholder')}
        />
        <SegmentedField
          label={t('templates.channel')}
          options={CHANNELS.map((value) => ({ value, label: t(`templates.channels.${value}`) }))}
          value={channel}
          onChange={setChannel}
        />
        <TextField
          control={control}
          name="recipient"
          label={t(`templates.recipient.${channel}`)}
          inputMode={channel === 'sms' ? 'tel' : 'email'}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
      </Card>
      <WordingCard form={form} hasSubject={channel === 'email'} />
      <LivePreview control={control} />
      {opened.row && <DeleteSection title={t('templates.delete')} onPress={remove} />}
    </PageLayout>
  );
}

export function TemplateEditorScreen({ route }: ScreenProps<'TemplateEditor'>): ReactElement {
  const opened = useOpenedRow('template', route.params?.templateId);
  return opened ? <TemplateEditor opened={opened} /> : <MissingLayout />;
}
