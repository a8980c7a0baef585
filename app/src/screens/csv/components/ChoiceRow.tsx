import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { CheckRow, ListRow, ListSection } from '@/components/List';
import { Sheet } from '@/components/Sheet';

export interface RowOption<T> {
  value: T;
  title: string;
  description?: string;
}

interface ChoiceRowProps<T> {
  title: string;
  hint?: string;
  options: readonly RowOption<T>[];
  value: T | null;
  onChange: (value: T) => void;
}

/** A row that shows the present choice, and opens the others in a sheet. */
export function ChoiceRow<T>({ title, hint, options, value, onChange }: ChoiceRowProps<T>): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const missing = (
    <View>
      <Badge tone="link" label={t('csv.columns.choose')} />
    </View>
  );
  return (
    <>
      <ListRow title={title} value={chosen?.title} trailing={!chosen && missing} onPress={() => setOpen(true)} />
      <Sheet open={open} onClose={() => setOpen(false)} title={title} subtitle={hint}>
        <View role="radiogroup" aria-label={title}>
          <ListSection className="bg-fill">
            {options.map((option) => (
              <CheckRow
                key={String(option.value)}
                single
                title={option.title}
                description={option.description}
                checked={option === chosen}
                onChange={() => {
                  setOpen(false);
                  onChange(option.value);
                }}
              />
            ))}
          </ListSection>
        </View>
      </Sheet>
    </>
  );
}
