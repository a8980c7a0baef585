import type { Ledger, PaymentFilter } from '@meters/core';
import type { LucideIcon } from 'lucide-react-native';
import Gauge from 'lucide-react-native/icons/gauge';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipRow } from '@/components/fields/ChipRow';
import { Chip, type ChoiceProps } from '@/components/fields/Chips';
import { meterOption } from '@/components/fields/ChoiceFields';
import { SearchBox } from '@/components/fields/SearchBox';
import { CheckRow, ListSection } from '@/components/List';
import { Sheet } from '@/components/Sheet';
import { MonthRangeChip } from './MonthRangeChip';

/** A chip that names the choice, and opens a sheet to change it. */
function ChoiceChip<T>({
  label,
  icon,
  options,
  value,
  onChange,
}: ChoiceProps<T | null> & { icon: LucideIcon }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);

  function choose(next: T | null): void {
    setOpen(false);
    onChange(next);
  }

  return (
    <>
      <Chip
        role="button"
        label={chosen?.label ?? label}
        icon={chosen?.icon ?? icon}
        selected={value !== null}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title={label}>
        <ListSection className="bg-fill">
          {[{ value: null, label: t('payments.filter.all'), icon }, ...options].map((option) => (
            <CheckRow
              key={String(option.value)}
              single
              title={option.label}
              icon={option.icon ?? icon}
              checked={option.value === value}
              onChange={() => choose(option.value)}
            />
          ))}
        </ListSection>
      </Sheet>
    </>
  );
}

interface FiltersProps {
  filter: PaymentFilter;
  onChange: (filter: PaymentFilter) => void;
  ledgers: readonly Ledger[];
  years: readonly number[];
  onSearchFocus: () => void;
}

export function Filters({ filter, onChange, ledgers, years, onSearchFocus }: FiltersProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <SearchBox
        label={t('payments.filter.search')}
        placeholder={t('payments.filter.searchHint')}
        value={filter.query}
        onFocus={onSearchFocus}
        onChange={(query) => onChange({ ...filter, query })}
      />
      <ChipRow>
        <ChoiceChip
          label={t('payments.filter.meter')}
          icon={Gauge}
          options={ledgers.map(meterOption)}
          value={filter.meterId}
          onChange={(meterId) => onChange({ ...filter, meterId })}
        />
        <MonthRangeChip range={filter.months} onChange={(months) => onChange({ ...filter, months })} years={years} />
        <Chip
          role="checkbox"
          label={t('payments.filter.withoutReceipt')}
          icon={ImageOff}
          selected={filter.withoutReceipt}
          onPress={() => onChange({ ...filter, withoutReceipt: !filter.withoutReceipt })}
        />
      </ChipRow>
    </View>
  );
}
