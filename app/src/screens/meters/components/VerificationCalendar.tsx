import { verificationMoment } from '@meters/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { typedDay } from '@/components/fields/typed-day-schema';
import { verificationWording } from '@/services/reminders/reschedule';
import { addToCalendar, CalendarSection } from '../../reminders/components/CalendarSection';
import type { MeterForm } from '../meter-form';

export function VerificationCalendar({ meterId }: { meterId: string }): ReactElement | null {
  const [name, verifyBy] = useWatch<MeterForm, ['name', 'verifyBy']>({ name: ['name', 'verifyBy'] });
  const moment = typedDay.safeParse(verifyBy).success && verificationMoment({ verifyBy, archived: false });
  if (!moment) return null;
  const entry = { id: meterId, when: moment.toISOString(), ...verificationWording({ name, verifyBy }) };
  return <CalendarSection onPress={() => addToCalendar(entry)} />;
}
