import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { applyUpdate, useIsUpdateReady } from '@/lib/web-app';

export function UpdateNotice(): ReactElement | null {
  const { t } = useTranslation();
  if (!useIsUpdateReady()) return null;
  return (
    <Notice text={t('settings.update.ready')} actions={[{ label: t('settings.update.now'), onPress: applyUpdate }]} />
  );
}
