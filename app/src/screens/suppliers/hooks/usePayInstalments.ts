import { payInstalments, type Month } from '@meters/core';
import { t } from 'i18next';
import { useCommand } from '@/components/commands/useCommand';
import { reportRefusal } from '../wording';

/** Gives whether they were saved. */
export function usePayInstalments(): (supplierId: string, months: readonly Month[]) => Promise<boolean> {
  const run = useCommand();
  return async (supplierId, months) => {
    const done = t('suppliers.instalment.saved', { count: months.length });
    return (await run(payInstalments, { supplierId, months }, { done, onRefusal: reportRefusal })) !== null;
  };
}
