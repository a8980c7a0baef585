import { comingInstalments, localMoment, type SupplierAccount } from '@meters/core';
import type { ReactElement } from 'react';
import { useToday } from '@/lib/today';
import { instalmentWording } from '@/services/reminders/reschedule';
import { addToCalendar, CalendarSection } from '../../reminders/components/CalendarSection';

/** Each instalment is an entry of its own, since sums change and a month may be skipped or paid already. */
export function InstalmentCalendar({ account }: { account: SupplierAccount }): ReactElement | null {
  const today = useToday();
  const { supplier } = account;
  const { remindAt } = supplier;
  if (!remindAt) return null;
  const [first, ...others] = comingInstalments(account, today).map(({ month, day, amount }) => ({
    id: `${supplier.id}-${month}`,
    when: localMoment(day, remindAt).toISOString(),
    ...instalmentWording(supplier, amount),
  }));
  return first ? <CalendarSection onPress={() => addToCalendar(first, ...others)} /> : null;
}
