import ListChecks from 'lucide-react-native/icons/list-checks';
import ListX from 'lucide-react-native/icons/list-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRoom } from '@/theme/useRoom';
import { IconButton } from '../Button';
import { Chip } from '../fields/Chips';

/** For a page's header. On a small phone it is an icon, since the title and the sum need the room. */
export function TickAllButton({ allTicked, onPress }: { allTicked: boolean; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useRoom();
  const label = t(allTicked ? 'payments.pay.none' : 'payments.pay.all');
  return isNarrow ? (
    <IconButton icon={allTicked ? ListX : ListChecks} label={label} onPress={onPress} />
  ) : (
    <Chip role="button" label={label} onPress={onPress} />
  );
}
