import type { Decimal } from '@meters/core';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatTyped } from '@/lib/format';
import { Notice } from '../Notice';
import { Muted } from '../Text';
import { TextField, type Bound, type TextFieldProps } from './TextField';
import { readNumber } from './typed-number-schema';

type NumberFieldProps = TextFieldProps & {
  /** Decides between the two senses of a number such as 12,345. */
  previous?: Decimal | null;
};

/** Holds the text as typed. Where it could mean two numbers, it says how it was read, or asks. */
export function NumberField<Form extends FieldValues, Output>({
  previous,
  ...props
}: Bound<Form, Output> & NumberFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control: props.control, name: props.name });
  const typed = readNumber(field.value ?? '', previous);
  return (
    <TextField inputMode="decimal" autoComplete="off" autoCorrect={false} maxLength={32} {...props}>
      {typed.kind === 'number' && typed.inferred && (
        <Muted tone="link" className="px-1">
          {t('common.number.readAs', { value: formatTyped(typed.value) })}
        </Muted>
      )}
      {typed.kind === 'ambiguous' && (
        <Notice
          text={t('common.number.which')}
          actions={typed.senses
            .map(formatTyped)
            .map((sense) => ({ label: sense, onPress: () => field.onChange(sense) }))}
        />
      )}
    </TextField>
  );
}
