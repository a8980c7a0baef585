import { setDefaultCurrency } from '@meters/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '@/components/commands/useCommand';
import { CurrencyRow } from '@/components/CurrencyRow';
import { ListSection } from '@/components/List';
import { Muted } from '@/components/Text';
import { PageLayout } from '@/layouts/Page.layout';
import { APP_VERSION } from '@/lib/app-version';
import { useDefaultCurrency } from '@/stores/currency';
import { AccountSection } from '../account/components/AccountSection';
import { SupportSection } from '../account/components/SupportSection';
import { BackupRow } from '../backup/components/BackupRow';
import { RecentlyDeletedRow } from '../deleted/components/RecentlyDeletedRow';
import { RemindersSection } from '../reminders/components/RemindersSection';
import { SuppliersSection } from '../suppliers/components/SuppliersSection';
import { InstallSection } from './components/InstallSection';
import { LanguageRow } from './components/LanguageRow';
import { SetAsideNotice } from './components/SetAsideNotice';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const run = useCommand();
  const currency = useDefaultCurrency();
  return (
    <PageLayout title={t('settings.title')}>
      <SetAsideNotice />
      <AccountSection />
      <ListSection title={t('settings.general')}>
        <LanguageRow />
        <CurrencyRow
          value={currency}
          onChange={(chosen) => run(setDefaultCurrency, chosen, { done: t('common.saved') })}
        />
        <BackupRow />
        <RecentlyDeletedRow />
      </ListSection>
      <InstallSection />
      <SuppliersSection />
      <RemindersSection />
      <SupportSection />
      <Muted className="text-center">{t('settings.version', { version: APP_VERSION })}</Muted>
    </PageLayout>
  );
}
