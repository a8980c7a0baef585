import { SearchField } from 'heroui-native/search-field';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

interface SearchBoxProps {
  label: string;
  placeholder?: string;
  value: string;
  onChange: (text: string) => void;
  onFocus?: () => void;
}

export function SearchBox({ label, placeholder = label, value, onChange, onFocus }: SearchBoxProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SearchField value={value} onChange={onChange}>
      <SearchField.Group>
        <SearchField.SearchIcon />
        <SearchField.Input
          role="searchbox"
          accessibilityLabel={label}
          placeholder={placeholder}
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={200}
          onFocus={onFocus}
          className="min-w-0 rounded-3xl bg-default text-base"
        />
        <SearchField.ClearButton accessibilityLabel={t('common.clearSearch')} className="end-0.5 size-11" />
      </SearchField.Group>
    </SearchField>
  );
}
