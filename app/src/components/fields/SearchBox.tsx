import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { usePalette } from '@/theme/usePalette';
import { IconButton } from '../Button';

interface SearchBoxProps {
  label: string;
  placeholder?: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchBox({ label, placeholder = label, value, onChange }: SearchBoxProps): ReactElement {
  const { t } = useTranslation();
  const { muted } = usePalette();
  return (
    <View className="justify-center">
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={muted}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={200}
        className="min-h-12 rounded-3xl bg-default px-11 text-base text-foreground"
      />
      <View className="pointer-events-none absolute left-3.5">
        <Search size={20} color={muted} />
      </View>
      {value !== '' && (
        <IconButton
          icon={X}
          label={t('common.clearSearch')}
          color={muted}
          onPress={() => onChange('')}
          className="absolute right-0.5"
        />
      )}
    </View>
  );
}
