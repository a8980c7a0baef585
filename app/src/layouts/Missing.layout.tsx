import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { PageLayout } from './Page.layout';

/** Stands in for a screen whose row has been deleted, here or on another device. */
export function MissingLayout(): ReactElement {
  const { t } = useTranslation();
  return (
    <PageLayout title={t('common.missing.header')}>
      <EmptyState icon={SearchX} title={t('common.missing.title')} text={t('common.missing.text')} />
    </PageLayout>
  );
}
