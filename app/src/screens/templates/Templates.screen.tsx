import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListRow, ListSection } from '@/components/List';
import { UnsyncedMark } from '@/components/sync/UnsyncedMark';
import { PageLayout } from '@/layouts/Page.layout';
import type { ScreenProps } from '@/navigation/routes';
import { describeTemplate, useTemplates } from './hooks/useTemplates';

export function TemplatesScreen({ navigation }: ScreenProps<'Templates'>): ReactElement {
  const { t } = useTranslation();
  const templates = useTemplates();
  return (
    <PageLayout
      title={t('templates.title')}
      footer={<Button icon={Plus} label={t('templates.add')} onPress={() => navigation.navigate('TemplateEditor')} />}
    >
      {templates.length === 0 ? (
        <EmptyState icon={FileText} title={t('templates.empty.title')} text={t('templates.empty.text')} />
      ) : (
        <ListSection>
          {templates.map((template) => (
            <ListRow
              key={template.id}
              {...describeTemplate(template)}
              trailing={<UnsyncedMark table="template" id={template.id} />}
              onPress={() => navigation.navigate('TemplateEditor', { templateId: template.id })}
            />
          ))}
        </ListSection>
      )}
    </PageLayout>
  );
}
