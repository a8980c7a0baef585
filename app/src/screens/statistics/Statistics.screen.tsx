import type { ReactElement } from 'react';
import { TabLayout } from '@/layouts/Tab.layout';

// SLOT
export function StatisticsScreen(): ReactElement {
  return <TabLayout title="Statistics">{null}</TabLayout>;
}
