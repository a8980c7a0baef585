import { zodResolver } from '@hookform/resolvers/zod';
import { loginRequestSchema, phoneLinkUrl, type MailedLink } from '@meters/core';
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
import { confirmIfSignedIn, confirmWithoutPassword, signInByLink } from './spend-link';

type Props = ScreenProps<'MailedLink'>;

function LinkForm({ link, navigation }: { link: MailedLink } & Pick<Props, 'navigation'>): ReactElement {
  const { kind, token, server } = link;
  const { t } = useTranslation();
  const [failure, setFailure] = useState<string>();
  // The address whose confirmation waits for its password.
  const [unproven, setUnproven] = useState<string>();
  const oldPasswordField = unproven ? loginRequestSchema.shape.password : z.string();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ password: kind === 'reset' ? newPasswordField : oldPasswordField })),
    defaultValues: { password: '' },
  });

  const showFailure = (error: unknown): void => setFailure(describeFailure(error));
  const leave = (): void => void (navigation.isFocused() && navigation.popTo('Tabs'));

  async function spend(password: string): Promise<void> {
    if (kind === 'reset') {
      await httpApi(server).resetPassword(token, password);
      toast(t('account.link.passwordSet'));
      navigation.replace('SignIn');
      // The reset ended this device's sign-in too, if it is that account's.
      return void requestSync();
    }
    if (kind === 'sign-in') return signInByLink(link).then(leave);
    if (unproven) await httpApi(server).confirmAddress(token, password);
    else {
      const email = await confirmIfSignedIn(link);
      if (email) return setUnproven(email);
    }
    toast(t('account.link.confirmed'));
    leave();
  }

  const submit = handleSubmit(({ password }) => {
    setFailure(undefined);
    return spend(password).catch(showFailure);
  });

  return (
    <PageLayout title={t(`account.link.${kind}.title`)}>
      <Card>
        <Body>{t('account.link.from', { server })}</Body>
        {server !== chosenServer.get() && <Notice kind="warning" text={t('account.link.otherServer')} />}
        {kind === 'reset' && (
          <PasswordField control={control} name="password" label={t('account.newPassword')} isNew onSubmit={submit} />
        )}
        {unproven && (
          <>
            <Body>{t('account.link.passwordNeeded', { email: unproven })}</Body>
            <PasswordField
              control={control}
              name="password"
              label={t('account.password')}
              isNew={false}
              onSubmit={submit}
            />
          </>
        )}
        {failure && <Notice kind="danger" text={failure} />}
        <Button label={t(`account.link.${kind}.submit`)} busy={formState.isSubmitting} onPress={submit} />
      </Card>
      {unproven && (
        <Button
          variant="secondary"
          label={t('account.link.withoutPassword')}
          onPress={() => confirmWithoutPassword(link, unproven).then((done) => done && leave(), showFailure)}
        />
      )}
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
