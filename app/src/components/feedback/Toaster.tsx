import { useEffect, useState, type ReactElement } from 'react';
import { useOpenScope } from '@/stores/scope';
import { announce } from './announce';
import { TapShield } from './TapShield';
import { hideToast, useLatestToast, type ToastMessage } from './toast';

const durationOf = ({ action, isError }: ToastMessage): number => (action || isError ? 8000 : 2500);

/** Announces and ends each toast. A toast often comes with a new screen, so each also blocks a second tap on that. */
export function Toaster(): ReactElement | null {
  const [shown, setShown] = useState(0);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stops = [
      useLatestToast.subscribe(({ message }) => {
        clearTimeout(timer);
        if (!message) return;
        timer = setTimeout(hideToast, durationOf(message));
        announce(message.text);
        setShown((count) => count + 1);
      }),
      // A toast, and its Undo above all, is about the account that was open.
      useOpenScope.subscribe(hideToast),
    ];
    return () => {
      hideToast();
      stops.forEach((stop) => stop());
    };
  }, []);

  return shown > 0 ? <TapShield key={shown} /> : null;
}
