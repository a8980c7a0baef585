import { useEffect, useEffectEvent } from 'react';

const closers: (() => void)[] = [];

// A browser without the Navigation API, or a Back that leaves the site, goes back as usual.
globalThis.navigation?.addEventListener('navigate', (event) => {
  const closeTopmost = closers.at(-1);
  if (!closeTopmost || event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
  event.preventDefault();
  closeTopmost();
});

/** Makes the browser's Back close an open sheet or dialog, and leave the screen under it alone. */
export function useBrowserBack(isOpen: boolean, close: () => void): void {
  const onBack = useEffectEvent(close);
  useEffect(() => {
    if (!isOpen) return;
    const closer = (): void => onBack();
    closers.push(closer);
    return () => void closers.splice(closers.indexOf(closer), 1);
  }, [isOpen]);
}
