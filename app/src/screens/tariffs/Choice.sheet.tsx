import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ListRow, ListSection } from '@/components/List';
import { Sheet } from '@/components/Sheet';

interface ChoiceSheetProps {
  open: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  choices: readonly { title: string; description: string; icon?: LucideIcon; onPress: () => void }[];
}

/** A few things to pick from. It closes on the first tap. */
export function ChoiceSheet({ choices, ...sheet }: ChoiceSheetProps): ReactElement {
  return (
    <Sheet {...sheet}>
      <ListSection className="bg-fill">
        {choices.map(({ onPress, ...row }) => (
          <ListRow
            key={row.title}
            {...row}
            onPress={() => {
              sheet.onClose();
              onPress();
            }}
          />
        ))}
      </ListSection>
    </Sheet>
  );
}
