import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { toastFailure } from '@/components/feedback/toast';
import { Notice } from '@/components/Notice';
import { shareFile } from '@/lib/share-file';
import { definePreference } from '@/stores/preferences';
import { useRows } from '@/stores/shown-rows';

const acknowledged = definePreference('set-aside-seen', z.number(), 0);

/** Reports records that could not be read. A `dismissible` one stays away until there are more. */
export function SetAsideNotice({ dismissible }: { dismissible?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const setAside = useRows((rows) => rows.setAside);
  const count = Object.keys(setAside).length;
  const seen = acknowledged.useValue();
  if (count === 0 || (dismissible && count === seen)) return null;

  const saveCopy = (): Promise<void> =>
    shareFile({
      name: 'unreadable-records.json',
      mimeType: 'application/json',
      content: JSON.stringify(setAside, null, 2),
    }).catch(toastFailure('share unreadable records', t('settings.setAside.copyFailed')));
  return (
    <Notice
      kind="warning"
      title={t('settings.setAside.title', { count })}
      text={t('settings.setAside.text')}
      actions={[
        { label: t('settings.setAside.saveCopy'), onPress: saveCopy },
        ...(dismissible
          ? [{ label: t('settings.setAside.dismiss'), onPress: () => acknowledged.remember(count) }]
          : []),
      ]}
    />
  );
}
