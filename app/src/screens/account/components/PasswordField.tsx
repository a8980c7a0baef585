import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { TextField, type Bound } from '@/components/fields/TextField';
import { passwordHint } from '../sign-in-form';

interface PasswordFieldProps<Form extends FieldValues> extends Bound<Form, Form> {
  label: string;
  isNew: boolean;
  onSubmit: () => void;
}

const LABEL_HEIGHT = 20;

export function PasswordField<Form extends FieldValues>({
  isNew,
  onSubmit,
  ...field
}: PasswordFieldProps<Form>): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [shown, setShown] = useState(false);
  return (
    <View className="flex-row items-start gap-2">
      <TextField
        {...field}
        className="flex-1"
        hint={isNew ? passwordHint() : null}
        secureTextEntry={!shown}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        returnKeyType="go"
        onSubmitEditing={() => onSubmit()}
      />
      <View style={{ marginTop: LABEL_HEIGHT * fontScale + 8 }}>
        <IconButton
          icon={shown ? EyeOff : Eye}
          label={t(shown ? 'account.hidePassword' : 'account.showPassword')}
          onPress={() => setShown(!shown)}
        />
      </View>
    </View>
  );
}
