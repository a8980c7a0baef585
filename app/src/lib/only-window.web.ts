// Each tab holds the rows in memory, so only one may write. The newest wins, since mailed links open a new tab.
const channel = new BroadcastChannel('meters-window');
let displaced = false;

channel.addEventListener('message', () => (displaced = true));
channel.postMessage('opened');

// WebKit brings a page back from its back/forward cache without the messages that it missed, so its rows may be stale.
addEventListener('pageshow', ({ persisted }) => {
  if (!persisted) return;
  channel.dispatchEvent(new MessageEvent('message'));
  takeOver();
});

export const isDisplaced = (): boolean => displaced;

export function onDisplaced(listener: () => void): () => void {
  channel.addEventListener('message', listener);
  return () => channel.removeEventListener('message', listener);
}

export const takeOver = (): void => location.reload();
