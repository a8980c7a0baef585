import { Toast, useToast } from 'heroui-native/toast';
import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, Pressable } from 'react-native';
import { Body, Strong } from '../Text';
import { TapShield } from './TapShield';
import { useLatestToast, type ToastMessage } from './toast';

// On the web, Reanimated leaves an element that it has animated in at the wrong place.
const ANIMATION = Platform.OS === 'web' ? 'disable-all' : undefined;

const durationOf = ({ action, isError }: ToastMessage): number => (action || isError ? 8000 : 2500);

/** Shows what `toast` says. A toast often comes with a new screen under the finger, so each shields it. */
export function Toaster(): ReactElement | null {
  const { toast } = useToast();
  const [shown, setShown] = useState(0);
  useEffect(
    () =>
      useLatestToast.subscribe(({ message }) => {
        if (!message) return;
        const { text, isError, action } = message;
        // On a phone a role alone is not read out.
        AccessibilityInfo.announceForAccessibility(text);
        setShown((count) => count + 1);
        toast.hide('all');
        toast.show({
          duration: durationOf(message),
          component: (props) => (
            <Toast
              {...props}
              animation={ANIMATION}
              role={isError ? 'alert' : 'status'}
              className="pointer-events-auto w-full max-w-md flex-row items-center gap-3 self-center bg-default py-0"
            >
              <Body tone={isError ? 'danger' : 'normal'} className="flex-1 py-3 font-medium">
                {text}
              </Body>
              {action && (
                <Pressable
                  role="button"
                  className="min-h-11 min-w-11 justify-center active:opacity-60"
                  onPress={() => {
                    props.hide('all');
                    action.onPress();
                  }}
                >
                  <Strong tone="link">{action.label}</Strong>
                </Pressable>
              )}
            </Toast>
          ),
        });
      }),
    [toast],
  );
  return shown > 0 ? <TapShield key={shown} /> : null;
}
