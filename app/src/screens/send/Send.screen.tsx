import { markSent, parseRecipient, type Template } from '@meters/core';
import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/Button';
import { useCommand } from '@/components/commands/useCommand';
import { EmptyState } from '@/components/EmptyState';
import { CheckRow, ListRow, ListSection } from '@/components/List';
import { Notice } from '@/components/Notice';
import { PageLayout } from '@/layouts/Page.layout';
import type { ScreenProps } from '@/navigation/routes';
import { MessagePreview } from '../templates/components/MessagePreview';
import { useMessage } from '../templates/hooks/useMessage';
import { chosenTemplateId, describeTemplate, useTemplates } from '../templates/hooks/useTemplates';
import { MeterChoices } from './components/MeterChoices';
import { NothingChosen } from './components/NothingChosen';
import { useMeterChoices, type MeterChoice } from './hooks/useMeterChoices';
import { sendMessage } from './send-message';

function SendPage({ footer, children }: { footer?: ReactNode; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = (
    <IconButton icon={Bell} label={t('reminders.title')} onPress={() => navigation.navigate('Reminders')} />
  );
  return (
    <PageLayout title={t('send.title')} actions={actions} footer={footer}>
      {children}
    </PageLayout>
  );
}

interface SendFormProps {
  templates: readonly Template[];
  template: Template;
  choices: readonly MeterChoice[];
}

function SendForm({ templates, template, choices }: SendFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const run = useCommand();
  const [busy, setBusy] = useState(false);
  const chosen = choices.flatMap((choice) => (choice.chosen && choice.reading) || []);
  const message = useMessage(template, chosen);
  const { address, problem } = parseRecipient(template);

  async function send(): Promise<void> {
    if (!address) return;
    setBusy(true);
    const outgoing = { recipient: address, subject: message.subject.text, body: message.body.text };
    const readings = chosen.map(({ entry }) => entry.reading);
    const count = readings.length;
    const sent =
      (await sendMessage(template.channel, outgoing, count)) &&
      (await run(markSent, readings, { done: t('send.stamped', { count }) }));
    setBusy(false);
    if (sent && navigation.isFocused()) navigation.goBack();
  }

  const blocked = !address || chosen.length === 0;
  const editTemplate = (): void => navigation.navigate('TemplateEditor', { templateId: template.id });
  return (
    <SendPage
      footer={<Button icon={Send} label={t(`send.by.${template.channel}`)} disabled={blocked || busy} onPress={send} />}
    >
      <ListSection title={t('send.template')}>
        {templates.map((option) => (
          <CheckRow
            key={option.id}
            single
            {...describeTemplate(option)}
            checked={option === template}
            onChange={() => chosenTemplateId.remember(option.id)}
          />
        ))}
        <ListRow icon={FileText} title={t('send.manageTemplates')} onPress={() => navigation.navigate('Templates')} />
      </ListSection>
      {problem && (
        <Notice
          kind="danger"
          text={t(`templates.recipientProblem.${problem}`)}
          actions={[{ label: t('templates.edit'), onPress: editTemplate }]}
        />
      )}
      <MeterChoices choices={choices} />
      {chosen.length > 0 ? (
        <MessagePreview channel={template.channel} message={message} />
      ) : (
        <NothingChosen choices={choices} />
      )}
    </SendPage>
  );
}

export function SendScreen({ route, navigation }: ScreenProps<'Send'>): ReactElement {
  const { t } = useTranslation();
  const templates = useTemplates();
  const templateId = chosenTemplateId.useValue();
  const template = templates.find(({ id }) => id === templateId) ?? templates[0];
  const choices = useMeterChoices(route.params ?? {});

  if (!choices.some(({ reading }) => reading)) {
    return (
      <SendPage>
        <EmptyState icon={Send} title={t('send.nothing.title')} text={t('send.nothing.text')} />
      </SendPage>
    );
  }
  if (template) return <SendForm templates={templates} template={template} choices={choices} />;
  return (
    <SendPage>
      <EmptyState icon={FileText} title={t('send.noTemplate.title')} text={t('send.noTemplate.text')}>
        <Button icon={Plus} label={t('templates.add')} onPress={() => navigation.navigate('TemplateEditor')} />
      </EmptyState>
    </SendPage>
  );
}
