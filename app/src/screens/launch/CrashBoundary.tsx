import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { logFailure } from '@/lib/error-log';
import { restartApp } from '@/lib/restart';
import { StoppedPage } from './StoppedPage';

/** A screen that cannot be drawn would otherwise leave a blank page. It touches no stored data. */
export function CrashBoundary({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const restart = { label: t('common.crash.restart'), onPress: restartApp };
  return (
    <ErrorBoundary
      onError={logFailure('draw a screen')}
      fallback={<StoppedPage title={t('common.crash.title')} text={t('common.crash.text')} action={restart} />}
    >
      {children}
    </ErrorBoundary>
  );
}
