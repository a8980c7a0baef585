import type { Fixed } from '@meters/core';
import type { ReactElement } from 'react';
import { Strong } from '@/components/Text';
import { useMoney } from '@/stores/currency';
import { useRoom } from '@/theme/useRoom';

type AmountInRow = (amount: Fixed, description?: string) => { description?: string; trailing?: ReactElement };

/** Puts a row's amount at its end, or under its title where that would leave the title no room. */
export function useAmountInRow(): AmountInRow {
  const money = useMoney();
  const { isNarrow } = useRoom();
  return (amount, description) =>
    isNarrow
      ? { description: [money(amount), description].filter(Boolean).join('\n') }
      : { description, trailing: <Strong>{money(amount)}</Strong> };
}
