import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { CheckRow, ListRow, ListSection } from '@/components/List';
import { Sheet } from '@/components/Sheet';

interface RowOption<T> {
  value: T;
  title: string;
  description?: string;
}

interface ChoiceRowProps<T> {
  title: string;
  options: readonly RowOption<T>[];
  value: T;
  onChange: (value: T) => void;
}

/** A row that shows the present choice, and opens the others in a sheet. */
export function ChoiceRow<T>({ title, options, value, onChange }: ChoiceRowProps<T>): ReactElement {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <ListRow title={title} value={chosen?.title} onPress={() => setOpen(true)} />
      <Sheet open={open} onClose={() => setOpen(false)} title={title}>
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
