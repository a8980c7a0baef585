import type { ReactElement } from 'react';
import { TabLayout } from '@/layouts/Tab.layout';

// SLOT
export function HomeScreen(): ReactElement {
  return <TabLayout title="Home">{null}</TabLayout>;
}
