import { useNavigation } from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { TabLayout } from '@/layouts/Tab.layout';
import { useAccount } from '@/stores/account';
import { useHousehold, useHouseholdLedgers } from '@/stores/household';
import { AccountNotice } from '../account/components/AccountNotice';
import { SignedOutNotice } from '../account/components/SignedOutNotice';
import { OneCopyNotice } from '../backup/components/OneCopyNotice';
import { HiddenWorkNotice } from '../deleted/components/HiddenWorkNotice';
import { SetAsideNotice } from '../settings/components/SetAsideNotice';
import { UpdateNotice } from '../settings/components/UpdateNotice';
import { OngoingUnusualUse } from '../statistics/components/UnusualUseNotices';
import { SupplierCards } from '../suppliers/components/SupplierCards';
import { ActionTiles } from './components/ActionTiles';
import { ArchivedMeters } from './components/ArchivedMeters';
import { HouseholdSwitcher } from './components/HouseholdSwitcher';
import { MeterCard } from './components/MeterCard';
import { MeterOrderButton } from './components/MeterOrderButton';
import { MonthSummary } from './components/MonthSummary';
import { SampleNotice } from './components/SampleNotice';
import { Welcome } from './components/Welcome';
import { useDrawnLedgers } from './hooks/useDrawnLedgers';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useAccount() !== undefined;
  const household = useHousehold();
  const ledgers = useHouseholdLedgers();
  const active = ledgers.filter(({ meter }) => !meter.archived);
  const drawn = useDrawnLedgers(ledgers);

  return (
    <TabLayout title={household ? <HouseholdSwitcher household={household} /> : t('home.title')}>
      <AccountNotice />
      <UpdateNotice />
      <SetAsideNotice dismissible />
      {isSignedIn && <HiddenWorkNotice />}
      <SampleNotice />
      <OneCopyNotice urgent />
      {!household && <SignedOutNotice />}
      {!household && <Welcome />}
      {household && ledgers.length > 0 && <MonthSummary householdId={household.id} />}
      {household && active.length === 0 && (
        <EmptyState
          icon={Gauge}
          title={t(ledgers.length > 0 ? 'home.noMeters.allArchived' : 'home.noMeters.title')}
          text={t('home.noMeters.text')}
        >
          <Button icon={Plus} label={t('meters.add')} onPress={() => navigation.navigate('MeterEditor')} />
          <Button label={t('csv.offer')} variant="secondary" onPress={() => navigation.navigate('ImportReadings')} />
        </EmptyState>
      )}
      {active.length > 0 && <ActionTiles />}
      <SupplierCards householdId={household?.id} />
      <OngoingUnusualUse ledgers={drawn} />
      {drawn.map((ledger) => (
        <MeterCard key={ledger.meter.id} ledger={ledger} />
      ))}
      {household && drawn.length > 1 && <MeterOrderButton householdId={household.id} />}
      <ArchivedMeters ledgers={ledgers.filter(({ meter }) => meter.archived)} />
      <OneCopyNotice />
    </TabLayout>
  );
}
