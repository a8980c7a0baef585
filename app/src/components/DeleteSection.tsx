import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { ListRow, ListSection } from './List';

interface DeleteSectionProps {
  title: string;
  footnote?: string;
  onPress: () => void;
}

/** The last row of an editor, which deletes what it edits. */
export function DeleteSection({ footnote, ...row }: DeleteSectionProps): ReactElement {
  return (
    <ListSection footnote={footnote}>
      <ListRow danger icon={Trash} {...row} />
    </ListSection>
  );
}
