import { useIsFocused } from '@react-navigation/native';
import { cn } from 'heroui-native/utils';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { PINNED_TEXT } from '@/theme/useRoom';
import { Body, Strong } from '../Text';
import { hideToast, useLatestToast, type ToastMessage } from './toast';

function Bar({ text, isError, action, className }: ToastMessage & { className: string }): ReactElement {
  const textColor = isError ? 'text-white' : 'text-background';
  return (
    <View className={cn('w-full max-w-2xl self-center', className)}>
      <View
        role={isError ? 'alert' : 'status'}
        className={cn('flex-row items-center gap-3 rounded-2xl px-4', isError ? 'bg-danger' : 'bg-foreground')}
      >
        <Body {...PINNED_TEXT} className={cn('flex-1 py-2.5 font-medium', textColor)}>
          {text}
        </Body>
        {action && (
          <Pressable
            role="button"
            className="min-h-11 min-w-11 justify-center active:opacity-60"
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <Strong {...PINNED_TEXT} className={cn('underline', textColor)}>
              {action.label}
            </Strong>
          </Pressable>
        )}
      </View>
    </View>
  );
}

/**
 * A screen's place for the toast. It takes room under the scrolling content, so it covers nothing.
 * heroui's Toast floats: at the top it covers Back, and at the bottom it covers Save.
 */
export function ToastBar({ className }: { className?: string }): ReactElement | null {
  const { message } = useLatestToast();
  const isFocused = useIsFocused();
  return message && isFocused ? <Bar {...message} className={cn('bg-background px-4 py-2', className)} /> : null;
}

/** A sheet hides its screen's toast, so it repeats those that come while it is open. */
export function SheetToastBar(): ReactElement | null {
  const { message } = useLatestToast();
  const [earlier] = useState(message);
  return message && message !== earlier ? <Bar {...message} className="pt-3" /> : null;
}
