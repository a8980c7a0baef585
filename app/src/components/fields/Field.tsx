import { cn } from 'heroui-native/utils';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useAlert } from '../feedback/announce';
import { Muted } from '../Text';

export interface FieldProps {
  label: string;
  /** Where a heading above already says the same. Screen readers still get the label. */
  hidesLabel?: boolean;
  hint?: string | null;
  error?: string;
  className?: string;
}

export function FieldError({ label, error, className }: FieldProps & { error: string }): ReactElement {
  useAlert(`${label}: ${error}`);
  return (
    <Muted role="alert" tone="danger" className={className}>
      {error}
    </Muted>
  );
}

interface FrameProps extends FieldProps {
  /** Puts a short control beside its label. */
  inline?: boolean;
  children: ReactNode;
}

/** A control with its label above, and its error or hint below. The control itself carries the label for screen readers. */
export function Field({ label, hidesLabel, hint, error, className, inline, children }: FrameProps): ReactElement {
  const caption = !hidesLabel && (
    <Muted aria-hidden tone="normal" className="px-1 font-medium">
      {label}
    </Muted>
  );
  return (
    <View className={cn('gap-1.5', className)}>
      {inline ? (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1.5">
          {caption}
          <View className="max-w-full">{children}</View>
        </View>
      ) : (
        <>
          {caption}
          {children}
        </>
      )}
      {error ? (
        <FieldError label={label} error={error} className="px-1" />
      ) : hint ? (
        <Muted className="px-1">{hint}</Muted>
      ) : null}
    </View>
  );
}
