import { setStringAsync } from 'expo-clipboard';
import { t } from 'i18next';
import { askToConfirm } from '@/components/feedback/ask';
import { toast } from '@/components/feedback/toast';
import { APP_VERSION } from '@/lib/app-version';
import { composeMail } from '@/lib/composers';
import { httpApi } from '@/services/api/http-api';
import { chosenServer } from '@/stores/account';

async function supportAddress(): Promise<string | null> {
  const server = chosenServer.get();
  return process.env.EXPO_PUBLIC_SUPPORT_EMAIL || (server && (await httpApi(server).health()).supportEmail);
}

export async function writeByMail(body = ''): Promise<void> {
  const address = await supportAddress();
  if (!address) return toast(t('account.support.noAddress'), { isError: true });
  const subject = t('settings.version', { version: APP_VERSION });
  if ((await composeMail({ recipient: address, subject, body })) === 'opened') return;
  const copies = await askToConfirm({
    title: t('account.support.noMailApp'),
    text: t('account.support.writeTo', { address }),
    label: t('account.support.copyAddress'),
  });
  if (copies) await setStringAsync(address);
}
