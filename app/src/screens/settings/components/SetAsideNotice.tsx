import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { useRows } from '@/stores/shown-rows';

export function SetAsideNotice(): ReactElement | null {
  const { t } = useTranslation();
  const setAside = useRows((rows) => rows.setAside);
  const count = Object.keys(setAside).length;
  if (count === 0) return null;
  return <Notice kind="warning" title={t('settings.setAside.title', { count })} text={t('settings.setAside.text')} />;
}
