import { cn } from 'heroui-native/utils';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useAlert } from '../feedback/announce';
import { Muted } from '../Text';

export interface FieldProps {
  label: string;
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

/** A control with its label above, and its error or hint below. The control itself carries the label for screen readers. */
export function Field({ label, hint, error, className, children }: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View className={cn('gap-1.5', className)}>
      <Muted aria-hidden tone="normal" className="px-1 font-medium">
        {label}
      </Muted>
      {children}
      {error ? (
        <FieldError label={label} error={error} className="px-1" />
      ) : hint ? (
        <Muted className="px-1">{hint}</Muted>
      ) : null}
    </View>
  );
}
