import type { ReactElement } from 'react';
import { TabLayout } from '@/layouts/Tab.layout';

// SLOT
export function NotebookScreen(): ReactElement {
  return <TabLayout title="Notebook">{null}</TabLayout>;
}
