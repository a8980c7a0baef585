import { zodResolver } from '@hookform/resolvers/zod';
import { supportFieldsSchema } from '@meters/core';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { toast } from '@/components/feedback/toast';
import { useLeaveGuard } from '@/components/feedback/useLeaveGuard';
import { TextField } from '@/components/fields/TextField';
import { Notice } from '@/components/Notice';
import { PhotoField } from '@/components/photos/PhotoField';
import { usePhotoDraft } from '@/components/photos/usePhotoDraft';
import { PageLayout } from '@/layouts/Page.layout';
import { APP_VERSION } from '@/lib/app-version';
import { newId } from '@/lib/ids';
import { photoFiles } from '@/lib/photos/photo-files';
import { exportPhoto } from '@/services/photos/find-photo';
import { queueSupportMessage, screenshotScope } from '@/services/support/outbox';
import { requestSync } from '@/services/sync/connection';
import { useAccount } from '@/stores/account';
import { currentScope } from '@/stores/scope';
import { reportFailure } from './account-actions';
import { ErrorLogOffer } from './components/ErrorLogOffer';
import { SignInOffer } from './components/SignInOffer';
import { SupportMessages } from './components/SupportMessages';
import { useMailsSupport } from './hooks/useMailsSupport';
import { writeByMail } from './write-by-mail';

const formSchema = supportFieldsSchema.pick({ text: true });

function SupportForm({ server }: { server: string }): ReactElement {
  const { t } = useTranslation();
  const mailsSupport = useMailsSupport(server);
  const draft = usePhotoDraft();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { text: '' },
  });
  const { control, handleSubmit, getValues, setValue, reset, formState } = form;
  useLeaveGuard(form, formState.isDirty || draft.hasChanges);

  async function send(text: string): Promise<void> {
    const { scope, store } = currentScope();
    const id = newId();
    const [photo] = await draft.finish();
    const screenshot = photo && (await exportPhoto(photo));
    if (screenshot) await photoFiles.write({ scope: screenshotScope(scope), id, size: 'full' }, screenshot);
    await queueSupportMessage(store, { id, text, appVersion: APP_VERSION }, screenshot ? id : null);
    reset();
    draft.clear();
    toast(t('account.support.queued'));
    void requestSync();
  }

  const submit = handleSubmit(({ text }) => send(text).catch(reportFailure));
  return (
    <PageLayout
      title={t('account.support.title')}
      footer={<Button label={t('account.support.send')} busy={formState.isSubmitting} onPress={submit} />}
    >
      {mailsSupport === false && <Notice text={t('account.support.notMailed')} />}
      <Card>
        <TextField control={control} name="text" label={t('account.support.message')} multiline />
        <PhotoField photosOnly draft={draft} label={t('account.support.screenshot')} limit={1} />
      </Card>
      <ErrorLogOffer onAdd={(log) => setValue('text', `${getValues('text')}\n\n${log}`, { shouldDirty: true })} />
      <SupportMessages isMailed={mailsSupport === true} />
    </PageLayout>
  );
}

export function SupportScreen(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  if (account) return <SupportForm server={account.server} />;
  return (
    <PageLayout title={t('account.support.title')}>
      <EmptyState icon={LifeBuoy} title={t('account.support.section')} text={t('account.support.needsAccount')}>
        <Button label={t('account.support.byMail')} onPress={() => writeByMail().catch(reportFailure)} />
        <SignInOffer />
      </EmptyState>
      <ErrorLogOffer onAdd={(log) => void writeByMail(log).catch(reportFailure)} />
    </PageLayout>
  );
}
