import { useNavigation } from '@react-navigation/native';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ask } from '@/components/feedback/ask';
import { ListRow, ListSection } from '@/components/List';
import { promptToInstall, useInstallWay } from '@/lib/web-app';
import type { InstallWay } from '@/lib/web-app.types';
import { useAccount } from '@/stores/account';
import { currentStore } from '@/stores/scope';

export function InstallSection(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useAccount() !== undefined;
  const way = useInstallWay();
  if (!way) return null;

  async function explain(byHand: Exclude<InstallWay, 'prompt'>): Promise<void> {
    // Apple gives an installed app a storage of its own, and every browser gives one to another address.
    const startsEmpty = byHand !== 'menu';
    const { households, notes } = currentStore().state.getState();
    const needsBackup = startsEmpty && !isSignedIn && households.length + notes.length > 0;
    const paragraphs = [
      needsBackup && t('settings.install.backUpFirst'),
      t(`settings.install.steps.${byHand}`),
      startsEmpty && isSignedIn && t('settings.install.signInThere'),
    ];
    const backsUp = await ask({
      title: t('settings.install.title'),
      text: paragraphs.filter(Boolean).join('\n\n'),
      choices: needsBackup ? [{ value: true, label: t('backup.oneCopy.backUp') }] : [],
      cancelLabel: t('common.close'),
    });
    if (backsUp) navigation.navigate('Backup');
  }

  return (
    <ListSection>
      <ListRow
        icon={Smartphone}
        title={t('settings.install.title')}
        description={t(way === 'insecure' ? 'settings.install.needsHttps' : 'settings.install.gain')}
        onPress={() => (way === 'prompt' ? promptToInstall() : explain(way))}
      />
    </ListSection>
  );
}
