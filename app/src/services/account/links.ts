import { parseMailedLink, type MailedLink } from '@meters/core';
import { Linking } from 'react-native';
import { create } from 'zustand';
import { openingUrl } from '@/lib/opened-from';
import { parseServerAddress } from '@/lib/server-address';

/** Held here and not in the route's parameters, which on the web would put the token in the address. */
export const useOpenedLink = create<MailedLink | null>(() => null);

function openLink(url: string | null, onOpened: () => void): void {
  const link = parseMailedLink(url ?? '');
  const server = link && parseServerAddress(link.server);
  if (!server) return;
  useOpenedLink.setState({ ...link, server }, true);
  onOpened();
}

/** Reports each mailed link that opens the app. Nothing is spent until the user presses a button. Returns how to stop. */
export function watchLinks(onOpened: () => void): () => void {
  void openingUrl().then((url) => openLink(url, onOpened));
  const subscription = Linking.addEventListener('url', ({ url }) => openLink(url, onOpened));
  return () => subscription.remove();
}
