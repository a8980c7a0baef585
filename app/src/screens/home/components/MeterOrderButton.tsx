import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { MeterOrderSheet } from '@/components/MeterOrder.sheet';

export function MeterOrderButton({ householdId }: { householdId: string }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button variant="ghost" icon={ArrowUpDown} label={t('readings.order.change')} onPress={() => setOpen(true)} />
      <MeterOrderSheet householdId={householdId} open={open} onClose={() => setOpen(false)} />
    </>
  );
}
