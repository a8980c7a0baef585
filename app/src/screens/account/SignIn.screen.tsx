import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { TextField } from '@/components/fields/TextField';
import { Notice } from '@/components/Notice';
import { PageLayout } from '@/layouts/Page.layout';
import type { ScreenProps } from '@/navigation/routes';
import { httpApi } from '@/services/api/http-api';
import { useSyncStatus } from '@/services/sync/connection';
import { chosenServer, useAccount } from '@/stores/account';
import { completeSignIn, describeFailure } from './account-actions';
import { PasswordField } from './components/PasswordField';
import { MODES, signInFormSchema, type Mode, type SignInForm } from './sign-in-form';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const hasEnded = useSyncStatus(({ problem }) => problem === 'unauthorized');
  const isGone = useSyncStatus(({ problem }) => problem === 'account-gone');
  const knownServer = account?.server ?? chosenServer.get() ?? '';
  const [mode, setMode] = useState<Mode>('password');
  const [showsServer, setShowsServer] = useState(!knownServer || (account !== undefined && !hasEnded));
  const [outcome, setOutcome] = useState<{
    link?: { email: string; status: 'mailed' | 'notMailed' };
    failure?: string;
  }>({});
  const { control, handleSubmit, setFocus, clearErrors, formState } = useForm<SignInForm, unknown, SignInForm>({
    resolver: zodResolver(signInFormSchema(mode)),
    defaultValues: { email: account?.email ?? '', password: '', server: knownServer },
  });
  const hasPassword = mode === 'password' || mode === 'register';

  async function send({ email, password, server }: SignInForm): Promise<void> {
    const api = httpApi(server);
    if (!hasPassword) {
      const { mails } = await api.health();
      await (mode === 'link' ? api.mailSignInLink(email) : api.mailResetLink(email));
      chosenServer.remember(server);
      return setOutcome({ link: { email, status: mails?.links === false ? 'notMailed' : 'mailed' } });
    }
    const signIn = await (mode === 'register' ? api.register({ email, password }) : api.login({ email, password }));
    // Another account's screens replace this one. The same account carries on where it was.
    if ((await completeSignIn(server, signIn)) && signIn.user.id === account?.id) navigation.goBack();
  }

  const submit = handleSubmit((form) => {
    setOutcome({});
    return send(form).catch((error: unknown) => setOutcome({ failure: describeFailure(error) }));
  });

  function switchTo(next: Mode): void {
    setMode(next);
    setOutcome({});
    clearErrors();
  }

  const { isSubmitting } = formState;
  const submitOnce = (): void => void (isSubmitting || submit());
  return (
    <PageLayout title={t(`account.mode.${mode}.title`)}>
      {hasEnded && <Notice kind="warning" title={t('account.ended.title')} text={t('account.ended.text')} />}
      {isGone && <Notice text={t('account.gone.signInHint')} />}
      <Card>
        <TextField
          control={control}
          name="email"
          label={t('account.email')}
          {...VERBATIM}
          inputMode="email"
          autoComplete="email"
          returnKeyType={hasPassword ? 'next' : 'go'}
          onSubmitEditing={hasPassword ? () => setFocus('password') : submitOnce}
        />
        {hasPassword && (
          <PasswordField
            control={control}
            name="password"
            label={t('account.password')}
            isNew={mode === 'register'}
            onSubmit={submitOnce}
          />
        )}
        {showsServer && (
          <TextField
            control={control}
            name="server"
            label={t('account.server')}
            hint={t('account.serverHint')}
            {...VERBATIM}
            inputMode="url"
            maxLength={100}
          />
        )}
        {outcome.failure && <Notice kind="danger" text={outcome.failure} />}
        {outcome.link && (
          <Notice
            isAlert
            kind={outcome.link.status === 'mailed' ? 'info' : 'warning'}
            title={t(`account.${outcome.link.status}.title`)}
            text={t(`account.${outcome.link.status}.text`, { email: outcome.link.email })}
          />
        )}
        <Button label={t(`account.mode.${mode}.submit`)} busy={isSubmitting} onPress={submitOnce} />
      </Card>
      <View className="gap-1">
        {MODES.filter((other) => other !== mode).map((other, index) => (
          <Button
            key={other}
            variant={index === 0 ? 'secondary' : 'ghost'}
            label={t(`account.mode.${other}.offer`)}
            disabled={isSubmitting}
            onPress={() => switchTo(other)}
          />
        ))}
        {!showsServer && (
          <Button
            variant="ghost"
            label={t('account.changeServer', { server: knownServer })}
            onPress={() => setShowsServer(true)}
          />
        )}
      </View>
      {!account && (
        <Button
          variant="secondary"
          label={t('account.withoutAccount')}
          disabled={isSubmitting}
          onPress={() => navigation.popTo('Tabs')}
        />
      )}
    </PageLayout>
  );
}
