import { parseMailedLink, type MailedLink } from '@meters/core';
import { Linking } from 'react-native';
import { create } from 'zustand';
import { openingUrl } from '@/lib/opened-from';
import { parseServerAddress } from '@/lib/server-address';
import { navigation } from '@/navigation/navigation';

/** Held here and not in the route's parameters, which on the web would put the token in the address. */
export const useOpenedLink = create<MailedLink | null>(() => null);

function openLink(url: string | null): void {
  const link = parseMailedLink(url ?? '');
  const server = link && parseServerAddress(link.server);
  if (!server) return;
  useOpenedLink.setState({ ...link, server }, true);
  navigation.navigate('MailedLink');
}

/** Shows each mailed link that opens the app. Nothing is spent until the user presses a button. Returns how to stop. */
export function watchLinks(): () => void {
  void openingUrl().then(openLink);
  const subscription = Linking.addEventListener('url', ({ url }) => openLink(url));
  return () => subscription.remove();
}
