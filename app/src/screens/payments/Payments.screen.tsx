import type { ReactElement } from 'react';
import { TabLayout } from '@/layouts/Tab.layout';

// SLOT
export function PaymentsScreen(): ReactElement {
  return <TabLayout title="Payments">{null}</TabLayout>;
}
