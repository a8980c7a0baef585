import { Input } from 'heroui-native/input';
import { cn } from 'heroui-native/utils';
import type { ReactElement, ReactNode, Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useWindowDimensions, View, type TextInput, type TextInputProps } from 'react-native';
import { SELECT_ON_FOCUS } from '@/lib/select-on-focus';
import { usePalette } from '@/theme/usePalette';
import { Body } from '../Text';
import { Field, type FieldProps } from './Field';

export interface TextBoxProps extends FieldProps, Omit<TextInputProps, 'className'> {
  ref?: Ref<TextInput>;
  /** A unit, shown inside the box. */
  suffix?: string;
  inputClassName?: string;
  /** Sits between the box and its hint. */
  children?: ReactNode;
}

const MOST_SUFFIX_SCALE = 1.2;

function TextBox({
  label,
  hidesLabel,
  hint,
  error,
  className,
  suffix,
  inputClassName,
  children,
  selectTextOnFocus,
  ...input
}: TextBoxProps): ReactElement {
  const { muted } = usePalette();
  const suffixScale = Math.min(useWindowDimensions().fontScale, MOST_SUFFIX_SCALE);
  return (
    <Field label={label} hidesLabel={hidesLabel} hint={hint} error={error} className={className}>
      <View className="justify-center">
        <Input
          variant="secondary"
          aria-label={label}
          accessibilityHint={error ?? hint ?? undefined}
          isInvalid={Boolean(error)}
          placeholderTextColor={muted}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={cn('text-base', input.multiline && 'min-h-32 py-3', inputClassName)}
          style={suffix ? { paddingRight: 24 + suffix.length * 10 * suffixScale } : undefined}
          {...(selectTextOnFocus && SELECT_ON_FOCUS)}
          {...input}
        />
        {suffix ? (
          <Body
            aria-hidden
            tone="muted"
            maxFontSizeMultiplier={MOST_SUFFIX_SCALE}
            className="pointer-events-none absolute right-3"
          >
            {suffix}
          </Body>
        ) : null}
      </View>
      {children}
    </Field>
  );
}

/** Binds a field to a react-hook-form value, whatever its schema turns the form into. */
export interface Bound<Form extends FieldValues, Output> {
  control: Control<Form, unknown, Output>;
  name: FieldPath<Form>;
}

export interface TextFieldProps extends Omit<TextBoxProps, 'ref'> {
  /** Is given the input itself, to move the focus to it. */
  inputRef?: (input: TextInput | null) => void;
}

export function TextField<Form extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  inputRef,
  ...box
}: Bound<Form, Output> & TextFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  function handleChange(text: string): void {
    onChange(text);
    onChangeText?.(text);
  }
  return (
    <TextBox
      error={fieldState.error?.message}
      {...box}
      ref={(input) => {
        ref(input);
        inputRef?.(input);
      }}
      value={value ?? ''}
      onChangeText={handleChange}
      onBlur={onBlur}
    />
  );
}
