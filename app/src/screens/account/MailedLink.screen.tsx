import { zodResolver } from '@hookform/resolvers/zod';
import { phoneLinkUrl, type MailedLink } from '@meters/core';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { toast } from '@/components/feedback/toast';
import { Notice } from '@/components/Notice';
import { Body } from '@/components/Text';
import { PageLayout } from '@/layouts/Page.layout';
import type { ScreenProps } from '@/navigation/routes';
import { useOpenedLink } from '@/services/account/links';
import { httpApi } from '@/services/api/http-api';
import { requestSync } from '@/services/sync/connection';
import { chosenServer } from '@/stores/account';
import { describeFailure } from './account-actions';
import { PasswordField } from './components/PasswordField';
import { newPasswordField } from './sign-in-form';
import { signInByLink } from './spend-link';

type Props = ScreenProps<'MailedLink'>;

function LinkForm({ link, navigation }: { link: MailedLink } & Pick<Props, 'navigation'>): ReactElement {
  const { kind, token, server } = link;
  const { t } = useTranslation();
  const [failure, setFailure] = useState<string>();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ password: kind === 'reset' ? newPasswordField : z.string() })),
    defaultValues: { password: '' },
  });

  async function spend(password: string): Promise<void> {
    if (kind === 'reset') {
      await httpApi(server).resetPassword(token, password);
      toast(t('account.link.passwordSet'));
      navigation.replace('SignIn');
      // The reset ended this device's sign-in too, if it is that account's.
      return void requestSync();
    }
    if (kind === 'sign-in') await signInByLink(link);
    else {
      await httpApi(server).confirmAddress(token);
      toast(t('account.link.confirmed'));
    }
    if (navigation.isFocused()) navigation.popTo('Tabs');
  }

  const submit = handleSubmit(({ password }) => {
    setFailure(undefined);
    return spend(password).catch((error: unknown) => setFailure(describeFailure(error)));
  });

  return (
    <PageLayout title={t(`account.link.${kind}.title`)}>
      <Card>
        <Body>{t('account.link.from', { server })}</Body>
        {server !== chosenServer.get() && <Notice kind="warning" text={t('account.link.otherServer')} />}
        {kind === 'reset' && (
          <PasswordField control={control} name="password" label={t('account.newPassword')} isNew onSubmit={submit} />
        )}
        {failure && <Notice kind="danger" text={failure} />}
        <Button label={t(`account.link.${kind}.submit`)} busy={formState.isSubmitting} onPress={submit} />
      </Card>
      {Platform.OS === 'web' && kind === 'sign-in' && (
        <Button
          variant="secondary"
          label={t('account.link.openInApp')}
          onPress={() => Linking.openURL(phoneLinkUrl(link))}
        />
      )}
    </PageLayout>
  );
}

export function MailedLinkScreen({ navigation }: Props): ReactElement {
  const { t } = useTranslation();
  const link = useOpenedLink();
  if (link) return <LinkForm key={link.token} link={link} navigation={navigation} />;
  return (
    <PageLayout title={t('account.title')}>
      <EmptyState icon={Mail} title={t('account.link.missingTitle')} text={t('account.link.missingText')} />
    </PageLayout>
  );
}
